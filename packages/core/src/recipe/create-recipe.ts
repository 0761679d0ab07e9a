import { bodyOf, RECIPE_SCHEMA_VERSION, type Recipe, type RecipeBody } from "../schemas";

export type Origin = Pick<Recipe, "id" | "source" | "sourceUrl" | "pasted">;

/** Takes only the body, so that no model, page or sample can bring a mark or a history. */
export const createRecipe = (
  body: RecipeBody,
  { id, source, sourceUrl, pasted, now }: Origin & { now: Date },
): Recipe => ({
  id,
  ...bodyOf(body),
  source,
  sourceUrl,
  pasted,
  tested: false,
  revisions: [],
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
  schemaVersion: RECIPE_SCHEMA_VERSION,
});
