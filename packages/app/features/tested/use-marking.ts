import type { RecipeAction } from "@recipe-writer/core/recipe";
import type { Recipe } from "@recipe-writer/core/schemas";
import { type Mark, markOf } from "@recipe-writer/core/tested";
import { showError } from "@recipe-writer/ui";
import { useRef, useState } from "react";
import { haptics } from "../../device/haptics";
import { updateRecipe } from "../../library";

export type Marking = {
  /** True from a stored mark until the cook moves on: the time for Undo and a note. */
  justMarked: boolean;
  mark(): Promise<void>;
  undo(): Promise<void>;
  finish(): void;
};

export const useMarking = (recipe: Recipe): Marking => {
  const [markBefore, setMarkBefore] = useState<Mark>();
  const saving = useRef(false);

  // A double tap is one cooking.
  const store = async (action: RecipeAction, onStored: () => void): Promise<void> => {
    if (saving.current) return;
    saving.current = true;
    await updateRecipe(recipe.id, action).then(onStored, showError);
    saving.current = false;
  };

  const finish = (): void => setMarkBefore(undefined);

  return {
    justMarked: markBefore !== undefined && recipe.tested,
    mark: () =>
      store({ type: "marked", cooked: recipe }, () => {
        haptics.success();
        setMarkBefore(markOf(recipe));
      }),
    undo: async () => markBefore && store({ type: "markPutBack", mark: markBefore }, finish),
    finish,
  };
};
