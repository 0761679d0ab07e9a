import { toFailure } from "@recipe-writer/core/protocol";
import { LIMITS, type NewId, type RecipeBody } from "@recipe-writer/core/schemas";
import { buildBody, sortText, toolsInProse } from "@recipe-writer/core/sorting";

export type Draft = {
  /** The id it will be saved under, so that a double tap makes one file. */
  id: string;
  body: RecipeBody;
  statesServings: boolean;
};

export type Reading = { draft: Draft; problem?: never } | { draft?: never; problem: string };

/** Room for every list at its longest, and as many lines again around them. */
const MOST_LINES = 2 * (LIMITS.ingredients + LIMITS.tools + LIMITS.steps);

const isTooLong = (text: string): boolean =>
  text.length > LIMITS.textChars || (text.match(/\S.*/g)?.length ?? 0) > MOST_LINES;

/** Sorts a page's text or pasted text by the rules, which every device has. */
export const readDraft = (text: string, newId: NewId): Reading => {
  if (isTooLong(text)) return { problem: "That is too long for one recipe" };
  const sorted = sortText(text);
  const missing = (["ingredients", "steps"] as const).filter((part) => sorted[part].length === 0);
  if (missing.length > 0) {
    return { problem: `Couldn't find any ${missing.join(" or ")}. Put each on a line of its own` };
  }
  const tools = sorted.tools.length > 0 ? sorted.tools : toolsInProse(sorted.steps);
  try {
    const body = buildBody({ ...sorted, tools }, { title: "Imported recipe" }, newId);
    return { draft: { id: newId(), body, statesServings: sorted.servings !== undefined } };
  } catch (error) {
    return { problem: toFailure(error).message };
  }
};
