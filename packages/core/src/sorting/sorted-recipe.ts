import type { IngredientFields } from "../schemas";

export type Section = "ingredients" | "tools" | "steps";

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
