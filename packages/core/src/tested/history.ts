import type { Recipe } from "../schemas";

export type HistoryEntry = {
  kind: "created" | "revised" | "cooked";
  at: string;
  title: string;
  detail?: string;
};

/** Revisions and cookings in the order they happened, whatever their clocks said. */
export const historyOf = ({ createdAt, revisions, cookings = [] }: Recipe): HistoryEntry[] => {
  const revised = revisions.map(({ at, request, summary }, index) => ({
    place: index + 0.5,
    entry: { kind: "revised", at, title: request, detail: summary } as const,
  }));
  const cooked = cookings.map(({ at, servings, note, afterRevisions }) => ({
    place: afterRevisions,
    entry: { kind: "cooked", at, title: `Cooked for ${servings}`, detail: note } as const,
  }));
  return [
    { kind: "created", at: createdAt, title: "Added" },
    ...[...revised, ...cooked].sort((a, b) => a.place - b.place).map(({ entry }) => entry),
  ];
};
