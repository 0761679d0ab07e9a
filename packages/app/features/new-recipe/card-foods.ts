import { normName } from "@recipe-writer/core/foods";
import type { Suggestion } from "@recipe-writer/core/schemas";

export type CardFoods = { have: string[]; toBuy: string[] };

/**
 * The writer knows only the ticked items, and none with "Use my kitchen" off. So what it says that
 * a dish needs is held against the whole kitchen, given as each item's `normName`.
 */
export const cardFoods = (
  { uses = [], needs = [] }: Suggestion,
  kitchen: ReadonlySet<string>,
): CardFoods => {
  const isThere = (name: string): boolean => kitchen.has(normName(name));
  return {
    have: [...new Set([...uses, ...needs.filter(isThere)])],
    toBuy: needs.filter((name) => !isThere(name)),
  };
};
