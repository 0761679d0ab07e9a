import { readsTheSame } from "../diff";
import { applyRewording, scaleBody, withWrittenSteps } from "../scaling";
import { bodyOf, type NewId, type Recipe, type RecipeBody } from "../schemas";
import { type Mark, markOf, NO_MARK, withCooking, withNote } from "../tested";
import { editBody, type LineEdit, lineText } from "./line-edit";
import { summariseRevision } from "./revision-summary";

/** `base` and `cooked` are what the cook was looking at, which the file may since have left behind. */
export type RecipeAction =
  | { type: "edited"; base: RecipeBody; edit: LineEdit }
  | { type: "changed"; base: RecipeBody; body: RecipeBody; request: string }
  | { type: "restored" }
  | { type: "scaled"; servings: number }
  | { type: "reworded"; servings: number; textByStepId: Parameters<typeof applyRewording>[1] }
  | { type: "iconDrawn"; iconPng: string }
  | { type: "marked"; cooked: RecipeBody }
  | { type: "noted"; note: string }
  | { type: "unmarked" }
  | { type: "markPutBack"; mark: Mark };

/** The line that the cook edited was also changed by someone else. */
export class EditConflict extends Error {}

const revise = (recipe: Recipe, body: RecipeBody, request: string, now: Date): Recipe => {
  if (readsTheSame(recipe, body)) return recipe;
  const revision = { at: now.toISOString(), request, summary: summariseRevision(recipe, body) };
  return {
    ...recipe,
    ...markOf(recipe),
    ...bodyOf(body),
    revisions: [...recipe.revisions, revision],
  };
};

const nextVersion = (recipe: Recipe, action: RecipeAction, now: Date, newId: NewId): Recipe => {
  switch (action.type) {
    case "edited": {
      const { base, edit } = action;
      const written = (body: RecipeBody): string | undefined =>
        lineText(withWrittenSteps(body), edit);
      if (written(base) !== written(recipe)) throw new EditConflict();
      return revise(recipe, editBody(recipe, edit, newId), "Edited by hand", now);
    }
    case "changed":
      if (!readsTheSame(withWrittenSteps(action.base), withWrittenSteps(recipe))) {
        throw new Error("The recipe has changed in the meantime, so it was left as it is");
      }
      return revise(recipe, action.body, action.request, now);
    case "restored":
      return revise(
        recipe,
        markOf(recipe).testedCopy ?? recipe,
        "Went back to the tested version",
        now,
      );
    case "scaled":
      return action.servings === recipe.servings ? recipe : scaleBody(recipe, action.servings);
    case "reworded":
      return action.servings === recipe.servings
        ? { ...recipe, ...applyRewording(recipe, action.textByStepId) }
        : recipe;
    case "iconDrawn":
      return { ...recipe, iconPng: action.iconPng };
    case "marked":
      return withCooking(recipe, action.cooked, now);
    case "noted":
      return withNote(recipe, action.note);
    case "unmarked":
      return { ...recipe, ...NO_MARK };
    case "markPutBack":
      return { ...recipe, ...action.mark };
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
