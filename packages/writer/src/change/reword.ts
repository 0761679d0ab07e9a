import { oneLine } from "@recipe-writer/core/recipe";
import { applyRewording, otherServingsOf, stepsToReword } from "@recipe-writer/core/scaling";
import type { RecipeBody, Step } from "@recipe-writer/core/schemas";
import {
  findMeasures,
  findUnit,
  formatAmount,
  mapAmount,
  roundQuantity,
} from "@recipe-writer/core/units";
import type { ChatModel } from "../chat/model";
import { readLines } from "../chat/read-lines";
import { grammarOf, literal } from "../gbnf";
import { conversation, NUMBERED_STEP, OPENINGS } from "../prompt";

const SYSTEM = `A recipe's servings have changed. Copy each numbered step word for word, but with the new amounts listed under it. Keep an old number that is a time, a heat, a size or an amount per piece.`;

const EXAMPLE = [
  `${OPENINGS.reword}\n2. Beat 1 egg with 50 g sugar for 2 minutes, then cut into 3 cm squares.\n(1 → 3; 50 g → 150 g)`,
  "2. Beat 3 eggs with 150 g sugar for 2 minutes, then cut into 3 cm squares.",
];

const NOT_AN_AMOUNT = /^[ -]?(?:[°%]|sec|min|hour|hr|degree|[CF]\b)/i;

type Measure = ReturnType<typeof findMeasures>[number];
type Task = { step: Step; number: number; swaps: [Measure, Measure][] };

/** Code does the arithmetic. The model only judges where it applies, and mends the grammar. */
const swapsFor = (step: Step, servings: number): Task["swaps"] => {
  const ratio = servings / (otherServingsOf(step, servings) ?? servings);
  return findMeasures(step.text)
    .filter(
      ({ index, text, unit }) =>
        findUnit(unit)?.kind !== "length" &&
        !NOT_AN_AMOUNT.test(step.text.slice(index + text.length)),
    )
    .map((old) => {
      const scaled = mapAmount(old, (quantity) => roundQuantity(quantity * ratio, old.unit));
      return [old, { ...old, ...scaled, text: formatAmount(scaled) }];
    });
};

const show = ({ step, number, swaps }: Task): string =>
  `${number}. ${oneLine(step.text)}\n(${swaps.map(([old, scaled]) => `${old.text} → ${scaled.text}`).join("; ")})`;

/** Every number in the new wording must be the one that stood there, or that one scaled. */
const isFaithful = ({ step, swaps }: Task, text: string): boolean => {
  const [before, after] = [findMeasures(step.text), findMeasures(text)];
  const scaledFrom = new Map(swaps.map(([old, scaled]) => [old.text, scaled.quantity]));
  return (
    before.length === after.length &&
    before.every((old, at) =>
      [old.quantity, scaledFrom.get(old.text)].some(
        (allowed = Number.NaN) => Math.abs(allowed - (after[at]?.quantity ?? 0)) < 0.01,
      ),
    )
  );
};

/** Brings the amounts in a scaled recipe's steps into line. A step that comes back wrong stays. */
export const rewordSteps = async (
  model: ChatModel,
  body: RecipeBody,
  signal: AbortSignal,
): Promise<RecipeBody> => {
  const tasks = stepsToReword(body).map((step) => ({
    step,
    number: body.steps.indexOf(step) + 1,
    swaps: swapsFor(step, body.servings),
  }));
  if (tasks.length === 0) return body;

  const asked = [OPENINGS.reword, ...tasks.map(show)].join("\n");
  const root = tasks
    .map(({ number }) => String.raw`${literal(`${number}. `)} [^\n]+`)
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
    const task = tasks.find((each) => each.number === Number(number));
    if (task && isFaithful(task, text)) textByStepId[task.step.id] = text;
  }
  return applyRewording(body, textByStepId);
};
