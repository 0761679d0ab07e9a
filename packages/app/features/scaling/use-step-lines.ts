import { formatIngredient } from "@recipe-writer/core/lines";
import type { Ingredient, Step } from "@recipe-writer/core/schemas";
import { useAtomValue } from "jotai";
import { settingsAtom } from "../../atoms/settings";

/** What a step uses, at the recipe's current servings and in the cook's units. */
export const useStepLines = (
  ingredients: Ingredient[],
  step: Step,
): { id: string; text: string }[] => {
  const { units } = useAtomValue(settingsAtom);
  return ingredients
    .filter(({ id }) => step.ingredientIds.includes(id))
    .map((line) => ({ id: line.id, text: formatIngredient(line, units) }));
};
