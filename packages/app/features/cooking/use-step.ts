import type { Recipe } from "@recipe-writer/core/schemas";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { z } from "zod";
import { appStore } from "../../atoms/store";
import { storedAtom } from "../../atoms/stored-atom";
import { startCooking } from "../used-up/offer";

/** Long enough for a dough to rise overnight. After that, Cook begins a new cooking. */
const RESUMES_FOR_MS = 18 * 60 * 60 * 1000;

const bookmarkSchema = z.object({
  recipeId: z.string(),
  stepId: z.string(),
  /** Stands in when the step has since been deleted or rewritten by a change. */
  number: z.int(),
  at: z.number(),
});

type Bookmark = z.infer<typeof bookmarkSchema>;

const bookmarksAtom = storedAtom<Bookmark[]>({
  key: "cooking steps",
  version: 1,
  schema: z.array(bookmarkSchema),
  initial: [],
});

const isFresh = ({ at }: Bookmark): boolean => Date.now() - at < RESUMES_FOR_MS;

/** With no number, the cooking is over. */
const bookmark = ({ id, steps }: Recipe, number = 0): void => {
  const step = steps[number - 1];
  const own = step ? [{ recipeId: id, stepId: step.id, number, at: Date.now() }] : [];
  try {
    appStore.set(bookmarksAtom, (all) => [
      ...all.filter((other) => other.recipeId !== id && isFresh(other)),
      ...own,
    ]);
  } catch {
    // On a full device the page must still turn.
  }
};

/** A mark made since the bookmark ended that cooking. */
const resumedStep = ({ id, steps, testedAt }: Recipe): number => {
  const left = appStore.get(bookmarksAtom).find(({ recipeId }) => recipeId === id);
  if (!left || !isFresh(left) || Date.parse(testedAt ?? "") > left.at) return 1;
  return steps.findIndex((step) => step.id === left.stepId) + 1 || left.number;
};

type CookingStep = { number: number; goTo(number: number): void; finish(): void };

/** The step that the cook is at: where they left off, or the one that a timer asks for by address. */
export const useStep = (recipe: Recipe): CookingStep => {
  const asked = Number.parseInt(useLocalSearchParams<{ step?: string }>().step ?? "", 10);
  const [number, setNumber] = useState(() => asked || resumedStep(recipe));
  const [isNewCooking] = useState(number === 1 && !asked);
  useEffect(() => {
    if (isNewCooking) startCooking(recipe.id);
  }, [isNewCooking, recipe.id]);

  useEffect(() => {
    if (!asked) return;
    setNumber(asked);
    bookmark(recipe, asked);
    // Left in the address, it would pull the cook back at the next reload.
    router.setParams({ step: undefined });
  }, [asked, recipe]);

  return {
    number: Math.max(1, Math.min(number, recipe.steps.length)),
    goTo: (next) => {
      setNumber(next);
      bookmark(recipe, next);
    },
    finish: () => bookmark(recipe),
  };
};
