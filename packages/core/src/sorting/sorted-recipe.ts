import type { IngredientFields } from "../schemas";

export const SECTION_NAMES = ["ingredients", "tools", "steps"] as const;

export type Section = (typeof SECTION_NAMES)[number];

export type SortedStep = { text: string; group?: string };

/** A recipe as read from text, before it has ids, links and timers. */
export type SortedRecipe = {
  title?: string;
  summary?: string;
  servings?: number;
  ingredients: IngredientFields[];
  tools: string[];
  steps: SortedStep[];
};
