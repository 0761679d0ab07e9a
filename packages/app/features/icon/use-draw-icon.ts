import { garnishesOf } from "@recipe-writer/core/icon";
import type { Recipe } from "@recipe-writer/core/schemas";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useAiClient } from "../../ai";
import { updateRecipe } from "../../library";

const DRAWING = ["draw-icon"];

/** Starts drawing a recipe's icon. A failure leaves the letter, and is silent without `onError`. */
export const useDrawIcon = (onError?: (error: Error) => void): ((recipe: Recipe) => void) => {
  const client = useAiClient();
  return useMutation({
    mutationKey: DRAWING,
    mutationFn: async (recipe: Recipe) => {
      const iconPng = await client.icon({ title: recipe.title, garnishes: garnishesOf(recipe) });
      await updateRecipe(recipe.id, { type: "iconDrawn", iconPng });
    },
    onError,
  }).mutate;
};

/** True whichever screen started the drawing. */
export const useIsDrawingIcon = (recipeId: string): boolean =>
  useIsMutating({
    mutationKey: DRAWING,
    predicate: ({ state }) => (state.variables as Recipe).id === recipeId,
  }) > 0;
