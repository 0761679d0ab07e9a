import type { RecipeAction } from "@recipe-writer/core/recipe";
import { showError, showToast } from "@recipe-writer/ui";
import { updateRecipe } from "../../library";

/** Says what was done to a recipe, with the action that takes it back. */
export const offerUndo = (message: string, recipeId: string, undo: RecipeAction): void =>
  showToast(message, {
    label: "Undo",
    onPress: () => updateRecipe(recipeId, undo).catch(showError),
  });
