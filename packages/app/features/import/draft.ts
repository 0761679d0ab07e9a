import { toFailure } from "@recipe-writer/core/protocol";
import { LIMITS, type NewId, type RecipeBody } from "@recipe-writer/core/schemas";
import {
  buildBody,
  type PutBack,
  putBack,
  type SortedPaste,
  sortPaste,
  toolsInProse,
} from "@recipe-writer/core/sorting";

export type ImportDraft = {
  /** The id it will be saved under, so that a double tap makes one file. */
  id: string;
  body: RecipeBody;
  sorted: SortedPaste;
  /** Lines that were left out, and that the cook wants after all. */
  restored: PutBack[];
};

export type Reading = { draft: ImportDraft; problem?: never } | { draft?: never; problem: string };

/** Room for every list at its longest, and for a whole page copied around them. */
const MOST_LINES = 3_000;

const isTooLong = (text: string): boolean =>
  text.length > LIMITS.textChars || (text.match(/\S.*/g)?.length ?? 0) > MOST_LINES;

/** The draft with just these lines put back. */
export const redraft = (draft: Omit<ImportDraft, "body">, newId: NewId): Reading => {
  try {
    const body = buildBody(
      putBack(draft.sorted, draft.restored),
      { title: "Imported recipe" },
      newId,
    );
    const tools = draft.sorted.recipe.tools.length > 0 ? [] : toolsInProse(body.steps);
    return {
      draft: {
        ...draft,
        body: { ...body, tools: [...new Set([...body.tools, ...tools])].slice(0, LIMITS.tools) },
      },
    };
  } catch (error) {
    return { problem: toFailure(error).message };
  }
};

/** Sorts a page's text or pasted text by the rules, which every device has. */
export const readDraft = (text: string, newId: NewId): Reading => {
  if (isTooLong(text)) return { problem: "That is too long for one recipe" };
  const sorted = sortPaste(text);
  const missing = (["ingredients", "steps"] as const).filter(
    (part) => sorted.recipe[part].length === 0,
  );
  if (missing.length > 0) {
    return { problem: `Couldn't find any ${missing.join(" or ")}. Put each on a line of its own` };
  }
  return redraft({ id: newId(), sorted, restored: [] }, newId);
};
