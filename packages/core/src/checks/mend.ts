import { readIngredientLine } from "../lines";
import { LIMITS, type NewId, type RecipeBody } from "../schemas";
import { type FoodUse, relink, toolsInProse } from "../sorting";
import { isHouseholdProduct, productIn } from "./household";
import { lineKey } from "./lists";
import { findRepeats } from "./steps";
import { createHeatCheck } from "./temperatures";
import { findUnmatched, isStaple } from "./unmatched";

/** A product that no step touches was only copied from the kitchen list. */
const dropIdleProducts = (body: RecipeBody): RecipeBody => {
  const tools = body.tools.filter((tool) => !isHouseholdProduct(tool));
  if (body.steps.some(({ text }) => productIn(text))) return { ...body, tools };
  const ingredients = body.ingredients.filter(({ name }) => !isHouseholdProduct(name));
  return { ...body, ingredients, tools };
};

const dropRepeats = (body: RecipeBody): RecipeBody => {
  const repeats = findRepeats(body.steps).flatMap(({ step, exact }) => (exact ? [step] : []));
  const keys = body.ingredients.map(lineKey);
  return {
    ...body,
    // Lines further apart may be two uses of one food.
    ingredients: body.ingredients.filter((_, at) => keys[at] !== keys[at - 1]),
    steps: body.steps.filter((step) => !repeats.includes(step)),
  };
};

/** A reading on a probe has one safe value. An oven that is too cool has no such mend. */
const raiseReadings = (body: RecipeBody): RecipeBody => {
  const findUnsafe = createHeatCheck(body);
  const steps = body.steps.map((step) => {
    const text = findUnsafe(step.text)
      .filter(({ isInternal }) => isInternal)
      .sort((a, b) => b.index - a.index)
      .reduce(
        (mended, { index, text, safe }) =>
          mended.slice(0, index) + safe + mended.slice(index + text.length),
        step.text,
      );
    return { ...step, text };
  });
  return { ...body, steps };
};

/** The line for an unlisted food, if it needs no amount or its one use gives one. */
const certainLine = ([use, ...later]: FoodUse[]): string[] => {
  if (!use) return [];
  if (use.measured) return later.some(({ measured }) => measured) ? [] : [use.measured];
  const name = use.name.toLowerCase();
  if (isStaple(use)) return [/salt|pepper/.test(name) ? `${name}, to taste` : name];
  const isOnly = (only: FoodUse["role"]): boolean =>
    [use, ...later].every(({ role }) => role === only);
  if (isOnly("greasing"))
    return [`${name}, for ${/flour|meal|semolina/.test(name) ? "dusting" : "greasing"}`];
  return isOnly("served") ? [`${name}, to serve`] : [];
};

const listWhatStepsUse = (body: RecipeBody, newId: NewId): RecipeBody => {
  const added = findUnmatched(body)
    .unlisted.flatMap(certainLine)
    .flatMap((line) => readIngredientLine(line))
    .map((fields) => ({ id: newId(), ...fields }));
  return {
    ...body,
    ingredients: [...body.ingredients, ...added].slice(0, LIMITS.ingredients),
    tools: body.tools.length > 0 ? body.tools : toolsInProse(body.steps).slice(0, LIMITS.tools),
  };
};

/** Mends the faults that have just one right mend, and leaves the rest for `findFaults`. */
export const mendBody = (body: RecipeBody, newId: NewId): RecipeBody =>
  relink(listWhatStepsUse(raiseReadings(dropRepeats(dropIdleProducts(body))), newId));
