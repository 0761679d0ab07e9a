import { bodyOf, type Recipe, type RecipeBody } from "../schemas";

/** Every field of a recipe that the mark owns. They are set and cleared together. */
export type Mark = Pick<
  Recipe,
  "tested" | "testedAt" | "testedServings" | "testedCopy" | "testedBySender" | "cookings"
>;

export const NO_MARK: Mark = {
  tested: false,
  testedAt: undefined,
  testedServings: undefined,
  testedCopy: undefined,
  testedBySender: undefined,
  cookings: undefined,
};

/** A file from another program may say `tested` with no copy; it then speaks for its present text. */
export const markOf = (recipe: Recipe): Mark => ({
  tested: recipe.tested,
  testedAt: recipe.testedAt,
  testedServings: recipe.testedServings,
  testedCopy: recipe.tested ? (recipe.testedCopy ?? bodyOf(recipe)) : undefined,
  testedBySender: recipe.testedBySender,
  cookings: recipe.cookings,
});

export const withCooking = (recipe: Recipe, cooked: RecipeBody, now: Date): Recipe => {
  const at = now.toISOString();
  const cooking = { at, servings: cooked.servings, afterRevisions: recipe.revisions.length };
  return {
    ...recipe,
    tested: true,
    testedAt: at,
    testedServings: cooked.servings,
    testedCopy: bodyOf(cooked),
    testedBySender: undefined,
    cookings: [...(recipe.cookings ?? []), cooking],
  };
};

/** Sets the private note of the latest cooking. */
export const withNote = (recipe: Recipe, note: string): Recipe => {
  const { cookings = [] } = recipe;
  const latest = cookings.at(-1);
  if (!latest) throw new Error("Mark the recipe as tested before adding a note");
  return {
    ...recipe,
    cookings: [...cookings.slice(0, -1), { ...latest, note: note.trim() || undefined }],
  };
};
