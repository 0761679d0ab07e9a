import { createLinker } from "../links";
import { Failure } from "../protocol";
import { RECENT_LINES, remember } from "../remember";
import { LIMITS, type NewId, type RecipeBody, recipeBodySchema } from "../schemas";
import { findTimers } from "../timers";
import type { SortedRecipe } from "./sorted-recipe";

type Defaults = { title: string; summary?: string; servings?: number };

const USUAL_SERVINGS = 4;

const timersIn = remember(RECENT_LINES, findTimers);

/** Derives every step's ingredients and timers from its text again, and keeps all else. */
export const relink = <Body extends Pick<RecipeBody, "ingredients" | "steps">>(
  body: Body,
): Body => {
  const linker = createLinker(body.ingredients);
  const steps = body.steps.map((step) => ({
    ...step,
    ingredientIds: linker.usedBy(step).map(({ id }) => id),
    timers: timersIn(step.text),
  }));
  return { ...body, steps };
};

/** Gives a sorted recipe its ids, links and timers. Refuses one beyond `LIMITS`, cutting no line. */
export const buildBody = (sorted: SortedRecipe, defaults: Defaults, newId: NewId): RecipeBody => {
  const body: RecipeBody = {
    title: (sorted.title ?? defaults.title).slice(0, LIMITS.titleChars),
    summary: sorted.summary ?? defaults.summary ?? "",
    servings: sorted.servings ?? defaults.servings ?? USUAL_SERVINGS,
    ingredients: sorted.ingredients.map((fields) => ({ id: newId(), ...fields })),
    tools: sorted.tools,
    steps: sorted.steps.map((step) => ({ id: newId(), ...step, ingredientIds: [], timers: [] })),
  };
  const { error } = recipeBodySchema.safeParse(body);
  if (error?.issues.some(({ code }) => code === "too_big")) {
    throw new Failure("too_large", { message: "That is too long for one recipe", cause: error });
  }
  return relink(body);
};
