import { oneLine } from "@recipe-writer/core/recipe";
import { applyRewording, stepsToReword, swapsFor } from "@recipe-writer/core/scaling";
import type { RecipeBody, Step } from "@recipe-writer/core/schemas";
import type { ChatModel } from "../chat/model";
import { readLines } from "../chat/read-lines";
import { grammarOf, literal } from "../gbnf";
import { conversation, NUMBERED_STEP, OPENINGS } from "../prompt";

const SYSTEM = `A recipe's servings have changed. Copy each numbered step word for word, but with the new amounts listed under it. Keep every other number.`;

const EXAMPLE = [
  `${OPENINGS.reword}\n2. Beat 1 egg with 50 g sugar for 2 minutes, then cut into 3 cm squares.\n(1 egg → 3 eggs; 50 g → 150 g)`,
  "2. Beat 3 eggs with 150 g sugar for 2 minutes, then cut into 3 cm squares.",
];

/** Code does the arithmetic. The model only mends the grammar. */
const show = (step: Step, body: RecipeBody): string => {
  const swaps = swapsFor(step, body).map(({ was, now }) => `${was} → ${now}`);
  return `${body.steps.indexOf(step) + 1}. ${oneLine(step.text)}\n(${swaps.join("; ")})`;
};

/** Brings the amounts in a scaled recipe's steps into line. A step that comes back wrong stays. */
export const rewordSteps = async (
  model: ChatModel,
  body: RecipeBody,
  signal: AbortSignal,
): Promise<RecipeBody> => {
  const steps = stepsToReword(body);
  if (steps.length === 0) return body;

  const asked = [OPENINGS.reword, ...steps.map((step) => show(step, body))].join("\n");
  const root = steps
    .map((step) => String.raw`${literal(`${body.steps.indexOf(step) + 1}. `)} [^\n]+`)
    .join(String.raw` "\n" `);
  const lines = readLines(model, {
    messages: conversation(SYSTEM, ...EXAMPLE, asked),
    maxTokens: asked.length,
    temperature: 0,
    grammar: grammarOf({ root }),
    signal,
  });
  const textByStepId: Record<string, string> = {};
  for await (const line of lines) {
    const [, number, text = ""] = NUMBERED_STEP.exec(line) ?? [];
    const step = body.steps[Number(number) - 1];
    if (step) textByStepId[step.id] = text;
  }
  return applyRewording(body, textByStepId);
};
