import { normName } from "@recipe-writer/core/foods";
import { formatIngredient } from "@recipe-writer/core/lines";
import { oneLine } from "@recipe-writer/core/recipe";
import { scaleBody } from "@recipe-writer/core/scaling";
import type { Ingredient, RecipeBody } from "@recipe-writer/core/schemas";
import { relink } from "@recipe-writer/core/sorting";

/** For each new line, the place of the old one with the same key. Each old line is matched once. */
const matcher = <Line>(
  old: Line[],
  keyOf: (line: Line) => string,
  taken: Set<number>,
): ((line: Line) => number) => {
  const keys = old.map(keyOf);
  return (line) => {
    const wanted = keyOf(line);
    const at = keys.findIndex((key, place) => key === wanted && !taken.has(place));
    taken.add(at);
    return at;
  };
};

const lineKey = (line: Ingredient): string => oneLine(formatIngredient(line)).toLowerCase();

/**
 * A model's copy of a recipe, with the original's own lines wherever it says the same. A line with
 * a new amount keeps its id. If the model changed the servings and not an amount, code scales it.
 */
export const keepUnchanged = (original: RecipeBody, copy: RecipeBody): RecipeBody => {
  const scaled = scaleBody(original, copy.servings);
  const taken = new Set<number>();
  const sameLines = copy.ingredients.map(matcher(original.ingredients, lineKey, taken));
  const sameFood = matcher(original.ingredients, ({ name }) => normName(name), taken);
  const sameStep = matcher(original.steps, ({ text }) => oneLine(text), new Set());
  const regroup = <Line extends { group?: string }>(
    old: Line | undefined,
    { group }: Line,
  ): Line | undefined => (old && old.group !== group ? { ...old, group } : old);
  return relink({
    ...copy,
    ingredients: copy.ingredients.map(
      (line, at) =>
        regroup(scaled.ingredients[sameLines[at] ?? -1], line) ?? {
          ...line,
          id: original.ingredients[sameFood(line)]?.id ?? line.id,
        },
    ),
    steps: copy.steps.map((step) => regroup(scaled.steps[sameStep(step)], step) ?? step),
  });
};
