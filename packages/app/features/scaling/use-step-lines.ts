import { formatIngredient } from "@recipe-writer/core/lines";
import type { RecipeBody, Step } from "@recipe-writer/core/schemas";
import { useAtomValue } from "jotai";
import { settingsAtom } from "../../atoms/settings";

/** What a step uses, at the recipe's current servings and in the cook's units. */
export const useStepLines = (recipe: RecipeBody, step: Step): { id: string; text: string }[] => {
  const { units } = useAtomValue(settingsAtom);
  return recipe.ingredients
    .filter(({ id }) => step.ingredientIds.includes(id))
    .map((line) => ({ id: line.id, text: formatIngredient(line, units) }));
};
