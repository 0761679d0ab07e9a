import { LIMITS, type RecipeBody, servingsSchema } from "../schemas";
import { scaleIngredient } from "./ingredients";
import { scaleStep } from "./steps";

/** The recipe for another number of people, always worked out from the amounts as written. */
export const scaleBody = <Body extends RecipeBody>(body: Body, servings: number): Body => {
  if (!servingsSchema.safeParse(servings).success) {
    throw new RangeError(
      `A recipe serves a whole number from ${LIMITS.minServings} to ${LIMITS.maxServings}`,
    );
  }
  if (servings === body.servings) return body;
  return {
    ...body,
    servings,
    ingredients: body.ingredients.map((line) => scaleIngredient(line, body.servings, servings)),
    steps: body.steps.map((step) => scaleStep(step, body.ingredients, body.servings, servings)),
  };
};
