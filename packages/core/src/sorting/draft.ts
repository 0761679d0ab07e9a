import type { IngredientFields } from "../schemas";
import type { SortedRecipe, SortedStep } from "./sorted-recipe";

/** The recipe so far. Its lists only ever grow at the end, so lines on screen never move. */
export type Draft = {
  title?: string;
  servings?: number;
  remarks: string[];
  ingredients: IngredientFields[];
  tools: string[];
  steps: SortedStep[];
};

export const emptyDraft = (): Draft => ({ remarks: [], ingredients: [], tools: [], steps: [] });

export const inGroup = <Item extends object>(
  item: Item,
  group: string | undefined,
): Item & { group?: string } => (group ? { ...item, group } : item);

export const snapshot = (draft: Draft): SortedRecipe => ({
  ...(draft.title && { title: draft.title }),
  ...(draft.remarks.length > 0 && { summary: draft.remarks.join("\n") }),
  ...(draft.servings && { servings: draft.servings }),
  ingredients: [...draft.ingredients],
  tools: [...draft.tools],
  steps: [...draft.steps],
});
