import type { NewId, RecipeBody } from "@recipe-writer/core/schemas";
import { type ChatModel, Overrun } from "../chat/model";
import { readReply } from "../chat/read-lines";
import type { Prompt } from "../prompt";
import { blanksFor } from "./blanks";
import { applyPatch, patchPrompt } from "./patch";
import { badness, OVERRAN, type Verdict } from "./problem";

/** How one recipe is asked for, read and judged. */
export type Draft = {
  prompt: Prompt;
  read(text: string): RecipeBody;
  judge(body: RecipeBody): Verdict;
  /** Asks for the whole recipe afresh, given what was wrong with it. */
  askAgain(problems: string): Prompt;
  newId: NewId;
};

/** The model's reply to a draft's prompt, as text and as read, and whether it had to be stopped. */
type Attempt = { text: string; body: RecipeBody; overran?: boolean };

/** The whole recipe is judged again for each line of a patch, so a patch must stay short. */
const MOST_BLANKS = 20;

const IS_WHOLE_RECIPE = /^\W{0,5}ingredients\W*$/im;

/**
 * The best that comes of a draft: mended in code, and then by one question to the model if anything
 * is left. A repair never makes a recipe worse, and one that fails costs a usable recipe nothing.
 */
export const repairDraft = async (
  model: ChatModel,
  draft: Draft,
  { text, body, overran }: Attempt,
  signal: AbortSignal,
): Promise<Verdict> => {
  const judged = draft.judge(body);
  const first = overran ? { ...judged, problems: [OVERRAN] } : judged;
  const { problems } = first;
  if (problems.length === 0) return first;

  const blanks = blanksFor(problems, body, draft.newId);
  const afresh = blanks.length > MOST_BLANKS || problems.some(({ remedy }) => remedy === "rewrite");
  const prompt = afresh
    ? draft.askAgain(problems.map(({ message }) => message).join(" "))
    : patchPrompt(
        [...draft.prompt.messages, { role: "assistant", content: text }],
        problems,
        blanks,
      );
  try {
    const reply = await readReply(model, { ...prompt, signal });
    const second =
      afresh || IS_WHOLE_RECIPE.test(reply)
        ? draft.judge(draft.read(reply))
        : applyPatch(body, reply, blanks, draft.judge);
    return badness(second.problems) < badness(problems) ? second : first;
  } catch (error) {
    const isUsable = !problems.some(({ blocking }) => blocking);
    if (!signal.aborted && (isUsable || error instanceof Overrun)) return first;
    throw error;
  }
};
