import { readsTheSame } from "../diff";
import { scaleBody, withWrittenSteps } from "../scaling";
import { bodyOf, LIMITS, type Recipe, type RecipeBody, type RecipeSource } from "../schemas";

export type TestedState =
  | { kind: "untested"; source: RecipeSource }
  | { kind: "tested" | "changed"; at?: string; servings?: number; bySender: boolean };

type Comparison = { before: RecipeBody; after: RecipeBody };

/** The cooked and the present version at the same servings, if they differ. */
export const changeSinceTested = (recipe: Recipe): Comparison | undefined => {
  const cooked = recipe.testedCopy;
  if (!recipe.tested || !cooked) return undefined;
  if (JSON.stringify(bodyOf(cooked)) === JSON.stringify(bodyOf(recipe))) return undefined;
  // Rounding can hide an edit at few servings, so the most servings get a look too.
  for (const servings of [cooked.servings, LIMITS.maxServings]) {
    const before = withWrittenSteps(scaleBody(cooked, servings));
    const after = withWrittenSteps(scaleBody(recipe, servings));
    if (!readsTheSame(before, after)) return { before, after };
  }
  return undefined;
};

export const testedState = (recipe: Recipe): TestedState =>
  recipe.tested
    ? {
        kind: changeSinceTested(recipe) ? "changed" : "tested",
        at: recipe.testedAt,
        servings: recipe.testedServings,
        bySender: recipe.testedBySender ?? false,
      }
    : { kind: "untested", source: recipe.source };
