import type { Recipe, Revision } from "../schemas";
import { cookingsOf, type KnownCooking } from "./cookings";

export type HistoryEntry =
  | { kind: "created"; at: string }
  | ({ kind: "revised"; number: number } & Revision)
  | { kind: "cooked"; at: string; cooking: KnownCooking };

/** Revisions and cookings in the order they happened, whatever their clocks said. */
export const historyOf = (recipe: Recipe): HistoryEntry[] => {
  const revised = recipe.revisions.map((revision, number) => ({
    place: number + 0.5,
    entry: { ...revision, kind: "revised", number } as const,
  }));
  const cooked = cookingsOf(recipe).map((cooking) => ({
    place: cooking.afterRevisions,
    entry: { kind: "cooked", at: cooking.at, cooking } as const,
  }));
  return [
    { kind: "created", at: recipe.createdAt },
    ...[...revised, ...cooked].sort((a, b) => a.place - b.place).map(({ entry }) => entry),
  ];
};

/** A cooking with no note does not hide what the cook wrote the time before. */
export const lastNoted = (recipe: Recipe): KnownCooking | undefined =>
  cookingsOf(recipe)
    .filter(({ note }) => note)
    .at(-1);
