import { bodyOf, type Recipe } from "../schemas";

/** Every field of a recipe that the mark owns. They are set and cleared together. */
export type Mark = Pick<
  Recipe,
  | "tested"
  | "testedAt"
  | "testedServings"
  | "testedCopy"
  | "testedBySender"
  | "testedVerdict"
  | "changedSinceTested"
  | "cookings"
>;

export const NO_MARK: Mark = {
  tested: false,
  testedAt: undefined,
  testedServings: undefined,
  testedCopy: undefined,
  testedBySender: undefined,
  testedVerdict: undefined,
  changedSinceTested: undefined,
  cookings: undefined,
};

/** A file may say `tested` with no copy. Unless it says otherwise, it speaks for its present text. */
export const markOf = (recipe: Recipe): Mark => ({
  tested: recipe.tested,
  testedAt: recipe.testedAt,
  testedServings: recipe.testedServings,
  testedCopy:
    recipe.tested && !recipe.changedSinceTested ? (recipe.testedCopy ?? bodyOf(recipe)) : undefined,
  testedBySender: recipe.testedBySender,
  testedVerdict: recipe.testedVerdict,
  changedSinceTested: recipe.changedSinceTested,
  cookings: recipe.cookings,
});
