import { readsTheSame } from "../diff";
import { scaleBody, withWrittenSteps } from "../scaling";
import { bodyOf, LIMITS, type RecipeBody } from "../schemas";

export type Comparison = { before: RecipeBody; after: RecipeBody };

/** Two versions at the same servings, if they differ there. */
export const compareVersions = (earlier: RecipeBody, later: RecipeBody): Comparison | undefined => {
  if (JSON.stringify(bodyOf(earlier)) === JSON.stringify(bodyOf(later))) return undefined;
  // Rounding can hide an edit at few servings, so the most servings get a look too.
  for (const servings of [earlier.servings, LIMITS.maxServings]) {
    const before = withWrittenSteps(scaleBody(earlier, servings));
    const after = withWrittenSteps(scaleBody(later, servings));
    if (!readsTheSame(before, after)) return { before, after };
  }
  return undefined;
};

/** Whether two bodies are one recipe, whatever servings each is set to. */
export const isSameVersion = (one: RecipeBody, other: RecipeBody): boolean =>
  compareVersions(one, other) === undefined;
