import { readsTheSame } from "../diff";
import { applyRewording, scaleBody } from "../scaling";
import type { NewId, Recipe, RecipeBody, Verdict } from "../schemas";
import {
  addCooking,
  isSameVersion,
  type KnownCooking,
  type Mark,
  markOf,
  OWN_REQUESTS,
  putBackCookings,
  removeCookings,
  withNote,
  withOutsideMark,
  withVerdict,
} from "../tested";
import { applyHandWork, type HandWork } from "./hand-work";
import type { Editable } from "./outline";
import { revise } from "./revision";

/** Bodies, cookings and marks are as the cook saw them, which the file may since have left behind. */
export type RecipeAction =
  | HandWork
  | { type: "changed"; base: RecipeBody; body: RecipeBody; request: string }
  | { type: "restored" }
  | { type: "undone"; before: Editable; after: RecipeBody }
  | { type: "scaled"; servings: number }
  | { type: "reworded"; servings: number; textByStepId: Parameters<typeof applyRewording>[1] }
  | { type: "iconDrawn"; iconPng: string }
  | { type: "marked"; cooked: RecipeBody; cookingId?: string }
  | { type: "judged"; cooking: KnownCooking; verdict: Verdict | undefined }
  | { type: "noted"; cooking: KnownCooking; note: string }
  | { type: "unmarked"; cookings: KnownCooking[]; backTo?: Mark }
  | { type: "markPutBack"; cookings: KnownCooking[]; mark: Mark };

const assertStill = (recipe: Recipe, seen: RecipeBody): void => {
  if (!isSameVersion(seen, recipe))
    throw new Error("The recipe has changed in the meantime, so it was left as it is");
};

/** An earlier text comes back at the servings that the cook has set since. */
const goBackTo = (recipe: Recipe, body: Editable, request: string, now: Date): Recipe =>
  isSameVersion(body, recipe)
    ? recipe
    : revise(recipe, scaleBody(body, recipe.servings), request, now);

const nextVersion = (recipe: Recipe, action: RecipeAction, now: Date, newId: NewId): Recipe => {
  switch (action.type) {
    case "edited":
    case "moved":
    case "linePutBack":
      return applyHandWork(recipe, action, now, newId);
    case "changed": {
      const { base, body, request } = action;
      assertStill(recipe, base);
      if (readsTheSame(base, body)) return recipe;
      const servings = body.servings === base.servings ? recipe.servings : body.servings;
      const { emptyHeadings } = recipe;
      const next = revise(recipe, { ...scaleBody(body, servings), emptyHeadings }, request, now);
      return { ...next, changedByAi: true };
    }
    case "restored":
      return goBackTo(recipe, markOf(recipe).testedCopy ?? recipe, OWN_REQUESTS.restored, now);
    case "undone":
      assertStill(recipe, action.after);
      return goBackTo(recipe, action.before, OWN_REQUESTS.undone, now);
    case "scaled":
      return action.servings === recipe.servings ? recipe : scaleBody(recipe, action.servings);
    case "reworded":
      return action.servings === recipe.servings
        ? { ...recipe, ...applyRewording(recipe, action.textByStepId) }
        : recipe;
    case "iconDrawn":
      return { ...recipe, iconPng: action.iconPng };
    case "marked":
      return addCooking(recipe, action.cookingId ?? newId(), action.cooked, now);
    case "judged": {
      // As a note does, a verdict brings back a cooking that was removed elsewhere.
      const { cooking, verdict } = action;
      return withVerdict(putBackCookings(recipe, verdict ? [cooking] : []), cooking.id, verdict);
    }
    case "noted":
      return withNote(recipe, action.cooking, action.note);
    case "unmarked": {
      const unmarked = removeCookings(recipe, action.cookings);
      return action.backTo ? withOutsideMark(unmarked, action.backTo) : unmarked;
    }
    case "markPutBack":
      return withOutsideMark(putBackCookings(recipe, action.cookings), action.mark);
  }
};

/** Every write to a recipe goes through here. It gives back the same object when nothing changes. */
export const applyAction = (
  recipe: Recipe,
  action: RecipeAction,
  now: Date,
  newId: NewId,
): Recipe => {
  const next = nextVersion(recipe, action, now, newId);
  return next === recipe ? recipe : { ...next, updatedAt: now.toISOString() };
};
