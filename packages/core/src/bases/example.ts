import type { Rule } from "../diets";
import { formatIngredient } from "../lines";
import { scaleBody } from "../scaling";
import type { UnitSystem } from "../schemas";
import { buildBody, layOutRecipe, type RecipeLines, sortText } from "../sorting";
import { showTemperatures } from "../units";
import type { Base } from "./base";
import { linesOf, withStandIns } from "./groundwork";

type Fit = { servings: number; units: UnitSystem; rules: readonly Rule[] };

const ANY_ID = "00000000-0000-4000-8000-000000000000";

/** A base as the cook would want it. A small model copies amounts far better than it works them out. */
export const exampleOf = (base: Base, { servings, units, rules }: Fit): RecipeLines => {
  const fitted = (text: string): { text: string } => ({ text: withStandIns(text.trim(), rules) });
  const steps = base.steps
    .trim()
    .split("\n")
    .map((step) => fitted(showTemperatures(step, units)));
  const listed = layOutRecipe({
    servings: base.serves,
    ingredients: linesOf(base).map(fitted),
    tools: [],
    steps: [],
  });
  const { ingredients } = scaleBody(
    buildBody(sortText(listed), base, () => ANY_ID),
    servings,
  );
  return {
    servings,
    ingredients: ingredients.map((line) => ({ text: formatIngredient(line, units) })),
    tools: base.tools,
    steps,
  };
};
