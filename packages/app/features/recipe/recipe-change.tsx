import type { Recipe } from "@recipe-writer/core/schemas";
import { useIsFocused } from "expo-router";
import { useAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { ChangeSheet } from "../change/change-sheet";
import { noteToFixAtom } from "../tested/fix-from-note";

type RecipeChangeProps = { recipe: Recipe; open: boolean; onClose: () => void };

/** The Change sheet, opened by its button or by "Fix it from my note" on any of the recipe's screens. */
export const RecipeChange = ({ recipe, open, onClose }: RecipeChangeProps): ReactElement | null => {
  const [toFix, setToFix] = useAtom(noteToFixAtom);
  const note = useIsFocused() && toFix?.recipeId === recipe.id ? toFix.note : undefined;
  const isOpen = open || note !== undefined;
  // Once opened, the sheet stays mounted: it holds typed words and a change under way.
  const [wasOpened, setOpened] = useState(false);
  if (isOpen && !wasOpened) setOpened(true);

  const close = (): void => {
    setToFix(undefined);
    onClose();
  };
  return wasOpened ? (
    <ChangeSheet recipe={recipe} open={isOpen} request={note} onClose={close} />
  ) : null;
};
