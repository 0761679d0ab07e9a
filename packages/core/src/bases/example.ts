import type { Rule } from "../diets";
import { formatIngredient, readIngredientLine } from "../lines";
import { scaleIngredient } from "../scaling";
import type { UnitSystem } from "../schemas";
import type { RecipeLines } from "../sorting";
import { showTemperatures } from "../units";
import type { Base } from "./base";
import { linesOf, stepsOf, withStandIns } from "./groundwork";

type Fit = { servings: number; units: UnitSystem; rules: readonly Rule[] };

/** A base as the cook would want it. A small model copies amounts far better than it works them out. */
export const exampleOf = (base: Base, { servings, units, rules }: Fit): RecipeLines => {
  const fitted = (text: string): { text: string } => ({ text: withStandIns(text, rules) });
  const steps = stepsOf(base).map((step) => fitted(showTemperatures(step, units)));
  const ingredients = linesOf(base)
    .flatMap((line) => readIngredientLine(withStandIns(line, rules)))
    .map((line) => scaleIngredient({ id: "", ...line }, base.serves, servings));
  return {
    servings,
    ingredients: ingredients.map((line) => ({ text: formatIngredient(line, units) })),
    tools: base.tools,
    steps,
  };
};
