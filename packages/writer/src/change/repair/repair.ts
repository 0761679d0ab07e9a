import type { NewId, RecipeBody } from "@recipe-writer/core/schemas";
import { bodyToText } from "@recipe-writer/core/sorting";
import { type ChatModel, Overrun } from "../../chat/model";
import { readReply } from "../../chat/read-lines";
import type { Prompt } from "../../prompt";
import { blanksFor } from "./blanks";
import { applyPatch, patchPrompt } from "./patch";
import { badness, type Verdict } from "./problem";

/** How one recipe is asked for, read and judged. */
export type Commission = {
  prompt: Prompt;
  read(text: string): RecipeBody;
  judge(body: RecipeBody): Verdict;
  /** Asks for the whole recipe afresh, given what was wrong with it. */
  askAgain(problems: string): Prompt;
  newId: NewId;
};

/** The model's reply to a commission's prompt, as text and as read. */
type Attempt = { text: string; body: RecipeBody };

/** The whole recipe is judged again for each line of a patch, so a patch must stay short. */
const MOST_BLANKS = 20;

const IS_WHOLE_RECIPE = /^\W{0,5}ingredients\W*$/im;

/**
 * The best that comes of a reply: mended in code, and then by one question to the model if anything
 * is left. A repair never makes a recipe worse, and one that fails costs a usable recipe nothing.
 */
export const repairAttempt = async (
  model: ChatModel,
  commission: Commission,
  { text, body }: Attempt,
  signal: AbortSignal,
): Promise<Verdict> => {
  const first = commission.judge(body);
  const { problems } = first;
  if (problems.length === 0) return first;

  const blanks = blanksFor(problems, first.body, commission.newId);
  const afresh = blanks.length > MOST_BLANKS || problems.some(({ remedy }) => remedy === "rewrite");
  // Steps are asked for by number, so the model must see them as code has left them.
  const isRenumbered = first.body.steps.length !== body.steps.length;
  const shown = isRenumbered ? bodyToText({ ...first.body, summary: "" }) : text;
  const prompt = afresh
    ? commission.askAgain(problems.map(({ message }) => message).join(" "))
    : patchPrompt(
        [...commission.prompt.messages, { role: "assistant", content: shown }],
        problems,
        blanks,
      );
  try {
    const reply = await readReply(model, { ...prompt, signal });
    const second =
      afresh || IS_WHOLE_RECIPE.test(reply)
        ? commission.judge(commission.read(reply))
        : applyPatch(first.body, reply, blanks, commission.judge);
    return badness(second.problems) < badness(problems) ? second : first;
  } catch (error) {
    const isUsable = !problems.some(({ blocking }) => blocking);
    if (!signal.aborted && (isUsable || error instanceof Overrun)) return first;
    throw error;
  }
};
