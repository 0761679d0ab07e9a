import { normName } from "@recipe-writer/core/foods";
import { readIngredientLine } from "@recipe-writer/core/lines";
import { oneLine } from "@recipe-writer/core/recipe";
import type { NewId, RecipeBody } from "@recipe-writer/core/schemas";
import { literal, STEP_RULE } from "../../gbnf";
import { NUMBERED_STEP } from "../../prompt";
import type { Problem, Remedy } from "./problem";

/** One line that a repair asks for. */
export type Blank = {
  /** As the model is shown it. */
  shown: string;
  /** As a grammar rule. */
  rule: string;
  /** The recipe with a line of the reply in place, if that line answers this blank. */
  fill(body: RecipeBody, line: string): RecipeBody | undefined;
};

const QUANTITY_RULE = '[1-9] [0-9]{0,3} ("/" [2-8])?';
const UNITS = ["g", "ml", "tsp", "tbsp", "cup", "cups", "oz", "lb"];

const anyOf = (texts: string[]): string => `(${texts.map(literal).join(" | ")})`;

const withStepText = (body: RecipeBody, number: number, text: string): RecipeBody => ({
  ...body,
  steps: body.steps.map((step, at) =>
    at + 1 === number ? { ...step, text, asWritten: undefined } : step,
  ),
});

/** The answer joins the list, or takes the place of every line of that name. */
const amountBlank = (name: string, { ingredients }: RecipeBody, newId: NewId): Blank => {
  const same = ingredients.filter((item) => normName(item.name) === normName(name));
  const [first] = same;
  // What was weighed may not come back as a bare count.
  const unitRule = first?.unit ? `" " ${anyOf([first.unit, ...UNITS])}` : `(" " ${anyOf(UNITS)})?`;
  return {
    shown: `- <amount, such as 1 tbsp> ${name}`,
    rule: `"- " ${QUANTITY_RULE} ${unitRule} ${literal(` ${name}`)}`,
    fill: (body, line) => {
      const [fields] = /^[-*•] /.test(line) ? readIngredientLine(line.slice(2)) : [];
      if (!fields || !normName(fields.name).includes(normName(name))) return undefined;
      const { id = newId(), note, group } = first ?? { group: ingredients.at(-1)?.group };
      const placed = { id, note, ...fields, group };
      const others = body.ingredients.filter((item) => !same.slice(1).includes(item));
      return {
        ...body,
        ingredients: first
          ? others.map((item) => (item === first ? placed : item))
          : [...others, placed],
      };
    },
  };
};

const stepBlank = (number: number): Blank => ({
  shown: `${number}. <this step, corrected>`,
  rule: `${literal(`${number}. `)} ${STEP_RULE}`,
  fill: (body, line) => {
    const [, answered, text = ""] = NUMBERED_STEP.exec(line) ?? [];
    return Number(answered) === number ? withStepText(body, number, text) : undefined;
  },
});

export const blanksFor = (problems: Problem[], body: RecipeBody, newId: NewId): Blank[] => {
  const subjects = (wanted: Remedy): string[] => [
    ...new Set(
      problems.flatMap(({ remedy, subject = "" }) => (remedy === wanted ? oneLine(subject) : [])),
    ),
  ];
  const faulty = subjects("step");
  return [
    ...subjects("amount").map((name) => amountBlank(name, body, newId)),
    ...body.steps.flatMap(({ text }, at) =>
      faulty.includes(oneLine(text)) ? stepBlank(at + 1) : [],
    ),
  ];
};
