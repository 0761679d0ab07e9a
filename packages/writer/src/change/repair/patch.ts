import { type RecipeBody, recipeBodySchema } from "@recipe-writer/core/schemas";
import type { ChatMessage } from "../../chat/model";
import { grammarOf } from "../../gbnf";
import { OPENINGS, type Prompt } from "../../prompt";
import type { Blank } from "./blanks";
import { badness, type Problem, type Verdict } from "./problem";

const TOKENS_A_BLANK = 200;
const STILL_BLANK = /<[a-z][^>]*>/;

/**
 * Asks for the faulty lines alone. It carries on the conversation that ended in the recipe, so a
 * model that still holds that has only the question to read.
 */
export const patchPrompt = (
  history: ChatMessage[],
  problems: Problem[],
  blanks: Blank[],
): Prompt => {
  const content = [
    OPENINGS.repair,
    ...problems.map(({ message }) => message),
    "Reply with only these lines, filled in:",
    ...blanks.map(({ shown }) => shown),
  ].join("\n");
  return {
    messages: [...history, { role: "user", content }],
    maxTokens: TOKENS_A_BLANK * (blanks.length + 1),
    temperature: 0,
    grammar: grammarOf({ root: blanks.map(({ rule }) => rule).join(String.raw` "\n" `) }),
  };
};

/** Takes a line of the reply only if it answers a blank and leaves the recipe better. */
export const applyPatch = (
  start: RecipeBody,
  reply: string,
  blanks: Blank[],
  judge: (body: RecipeBody) => Verdict,
): Verdict => {
  let body = start;
  let best = judge(body);
  for (const line of reply.split("\n").filter((each) => !STILL_BLANK.test(each))) {
    for (const blank of blanks) {
      const filled = blank.fill(body, line);
      if (!filled || !recipeBodySchema.safeParse(filled).success) continue;
      const verdict = judge(filled);
      if (badness(verdict.problems) < badness(best.problems)) [body, best] = [filled, verdict];
    }
  }
  return best;
};
