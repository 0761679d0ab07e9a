import { guessKind } from "@recipe-writer/core/foods";
import type { Entry, KitchenList } from "@recipe-writer/core/inventory";
import { LIMITS } from "@recipe-writer/core/schemas";

export type Standing = "ingredient" | "tool" | "lacking" | "leftOut";

export type ReviewItem = { entry: Entry; standing: Standing };
export type ReviewHeading = { title: string; detail?: string };
export type ReviewRow = ReviewItem | ReviewHeading;

const HEADINGS: Record<Standing, ReviewHeading> = {
  ingredient: { title: "Ingredients" },
  tool: { title: "Tools" },
  lacking: {
    title: "Not in stock",
    detail:
      "Your list says that these are lacking, so any in your kitchen will be marked as run out. Tick what you do have.",
  },
  leftOut: { title: "Left out", detail: "These don't read as items. Tick any that is one." },
};

export const isItem = (row: ReviewRow): row is ReviewItem => "entry" in row;

export const startsTicked = ({ standing }: ReviewItem): boolean =>
  standing === "ingredient" || standing === "tool";

export const reviewRows = ({ listed, leftOut }: KitchenList): ReviewRow[] => {
  const items = [
    ...listed.map(
      ({ entry, isLacking }): ReviewItem => ({
        entry,
        standing: isLacking ? "lacking" : entry.kind,
      }),
    ),
    ...leftOut.map((text): ReviewItem => {
      const name = text.slice(0, LIMITS.nameChars);
      return { entry: { name, kind: guessKind(name) }, standing: "leftOut" };
    }),
  ];
  return Object.entries(HEADINGS).flatMap(([standing, heading]) => {
    const group = items.filter((item) => item.standing === standing);
    return group.length > 0
      ? [{ ...heading, title: `${heading.title} (${group.length})` }, ...group]
      : [];
  });
};
