import type { RecipeBody } from "@recipe-writer/core/schemas";
import type { ChatMessage } from "../chat/model";
import { grammarOf, literal } from "../gbnf";
import { OPENINGS, oneLine, type Prompt } from "../prompt";
import { STEP_RULE } from "../write/prompt";
import type { Problem, Remedy } from "./problem";

/** One line that is asked for: as the model is shown it, and as a grammar rule. */
type Blank = { shown: string; rule: string };

const MOST_STEPS_FOR_UNUSED = 3;
const TOKENS_A_LINE = 120;

const RULES = {
  amount: '[1-9] [0-9]{0,3} ("/" [2-8])? (" " unit)?',
  unit: '"g" | "ml" | "tsp" | "tbsp" | "cup" | "cups" | "oz" | "lb" | "cloves" | "slices" | "sprigs"',
  step: STEP_RULE,
};

const blanksFor = (problems: Problem[], { steps }: RecipeBody): Blank[] => {
  const subjects = (wanted: Remedy): string[] => [
    ...new Set(
      problems.flatMap(({ remedy, subject = "" }) => (remedy === wanted ? oneLine(subject) : [])),
    ),
  ];
  const numbers = steps.map((_, at) => `${at + 1}. `);
  const faulty = numbers.filter((_, at) =>
    subjects("step").includes(oneLine(steps[at]?.text ?? "")),
  );
  const unused = subjects("use");
  const anyStep = `(${numbers.map(literal).join(" | ")}) step`;
  const moreSteps = Math.min(unused.length, MOST_STEPS_FOR_UNUSED) - 1;
  return [
    ...subjects("amount").map((name) => ({
      shown: `- <amount> ${name}`,
      rule: `"- " amount ${literal(` ${name}`)}`,
    })),
    ...subjects("tool").map(() => ({
      shown: "Tool: <the main tool>",
      rule: String.raw`"Tool: " [^\n]{3,30}`,
    })),
    ...faulty.map((number) => ({
      shown: `${number}<this step, corrected>`,
      rule: `${literal(number)} step`,
    })),
    ...unused.slice(0, 1).map(() => ({
      shown: `<number>. <the step where it belongs, in full, now also using the ${unused.join(", ")}>`,
      rule: String.raw`${anyStep} ("\n" ${anyStep}){0,${moreSteps}}`,
    })),
  ];
};

/**
 * Asks for the faulty lines alone. It carries on the conversation that ended in the recipe, so a
 * model that still holds that has only the question to read.
 */
export const patchPrompt = (
  history: ChatMessage[],
  body: RecipeBody,
  problems: Problem[],
): Prompt => {
  const blanks = blanksFor(problems, body);
  const content = [
    OPENINGS.repair,
    ...problems.map(({ message }) => message),
    "Reply with only these lines, filled in:",
    ...blanks.map(({ shown }) => shown),
  ].join("\n");
  return {
    messages: [...history, { role: "user", content }],
    maxTokens: TOKENS_A_LINE * (blanks.length + MOST_STEPS_FOR_UNUSED),
    temperature: 0,
    grammar: grammarOf({ root: blanks.map(({ rule }) => rule).join(String.raw` "\n" `), ...RULES }),
  };
};
