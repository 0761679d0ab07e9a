import type { Recipe } from "@recipe-writer/core/schemas";
import { cookingsOf, type KnownCooking, type Mark, markOf } from "@recipe-writer/core/tested";
import { showError, showWarning } from "@recipe-writer/ui";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { haptics } from "../../device/haptics";
import { updateRecipe } from "../../library";

export type Marking = {
  label: string;
  /** The cooking that this screen marked, until the cook moves on: the time to say how it went. */
  cooking?: KnownCooking;
  mark(): Promise<void>;
  undo(): Promise<void>;
  finish(): void;
};

type JustMarked = { cooking: KnownCooking; markBefore: Mark };

const findCooking = (recipe: Recipe, id: string): KnownCooking | undefined =>
  cookingsOf(recipe).find((cooking) => cooking.id === id);

export const useMarking = (recipe: Recipe): Marking => {
  const [justMarked, setJustMarked] = useState<JustMarked>();
  // Taps that come before the first is stored name the same cooking.
  const nextId = useRef<string>(undefined);
  // If it is removed elsewhere it stays on this screen, where a note may be half typed.
  const cooking = justMarked && (findCooking(recipe, justMarked.cooking.id) ?? justMarked.cooking);
  const finish = (): void => setJustMarked(undefined);

  const mark = async (): Promise<void> => {
    const cookingId = nextId.current ?? randomUUID();
    nextId.current = cookingId;
    const stored = await updateRecipe(recipe.id, { type: "marked", cooked: recipe, cookingId });
    nextId.current = undefined;
    haptics.success();
    const marked = findCooking(stored, cookingId);
    setJustMarked(marked && { cooking: marked, markBefore: markOf(recipe) });
  };

  const undo = async (): Promise<void> => {
    if (!cooking) return;
    const backTo = justMarked?.markBefore;
    const stored = await updateRecipe(recipe.id, { type: "unmarked", cookings: [cooking], backTo });
    if (findCooking(stored, cooking.id))
      showWarning("It has a new note from elsewhere, so it stays");
    else finish();
  };

  return {
    label: recipe.tested && !recipe.testedBySender ? "Cooked it again" : "Mark as tested",
    cooking,
    mark: () => mark().catch(showError),
    undo: () => undo().catch(showError),
    finish,
  };
};
