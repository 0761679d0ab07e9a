import type { Recipe } from "@recipe-writer/core/schemas";
import { usesOf } from "@recipe-writer/core/to-buy";
import { atom } from "jotai";
import { z } from "zod";
import { appStore } from "../../atoms/store";
import { storedAtom } from "../../atoms/stored-atom";
import { kitchenAtom } from "../inventory/kitchen-atom";

/** Finishing Cooking mode and marking the recipe after dinner are one cooking. */
const ONE_COOKING_MS = 12 * 3_600_000;

/** When the question was last answered for each recipe. Stored, so that a restart deducts nothing twice. */
export const answeredAtom = storedAtom({
  key: "recent cookings",
  version: 1,
  schema: z.record(z.string(), z.number()),
  initial: {},
});

/** The recipe that "Used these up?" is open for. */
export const offeredAtom = atom<Recipe | undefined>(undefined);

export const isSameCooking = (answeredAt: number | undefined, now: number): boolean =>
  answeredAt !== undefined && Math.abs(now - answeredAt) < ONE_COOKING_MS;

/** Records that this cooking has been asked about, or that it has not. */
export const setAnswered = (recipeId: string, isAnswered: boolean): void => {
  const now = Date.now();
  try {
    appStore.set(answeredAtom, (answered) => {
      const others = Object.entries(answered).filter(
        ([id, at]) => id !== recipeId && isSameCooking(at, now),
      );
      return Object.fromEntries(isAnswered ? [...others, [recipeId, now]] : others);
    });
  } catch {
    // On a full device the worst that follows is one question too many.
  }
};

/** Cooking a recipe from its first step again is a new cooking. */
export const startCooking = (recipeId: string): void => {
  if (recipeId in appStore.get(answeredAtom)) setAnswered(recipeId, false);
};

/** Opens "Used these up?", unless there is nothing to ask or this cooking has been asked about. */
export const offerUsedUp = (recipe: Recipe): void => {
  if (isSameCooking(appStore.get(answeredAtom)[recipe.id], Date.now())) return;
  if (usesOf(recipe, appStore.get(kitchenAtom)).some(({ isOffered }) => isOffered)) {
    appStore.set(offeredAtom, recipe);
  }
};
