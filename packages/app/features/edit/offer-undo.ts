import type { Recipe } from "@recipe-writer/core/schemas";
import { showError, showToast } from "@recipe-writer/ui";
import { updateRecipe } from "../../library";

/** Says what was done to a recipe's text, with a way to put the text back. */
export const offerUndo = (message: string, before: Recipe, after: Recipe): void =>
  showToast(message, {
    label: "Undo",
    onPress: () =>
      updateRecipe(after.id, { type: "changed", base: after, body: before, request: "Undo" }).catch(
        showError,
      ),
  });
