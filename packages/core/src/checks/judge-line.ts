import { readIngredientLine } from "../lines";
import type { RecipeBody } from "../schemas";
import { classifyLine, type Section } from "../sorting";
import { editedText, type Finding } from "./edits";
import type { DishContext, Fault } from "./fault";
import { type Reading, type Rule, readRecipe } from "./reading";
import { isHouseholdProduct, LINE_RULES, LIST_RULES, STEP_RULES } from "./rules";
import { faultOf } from "./settle";

/** One line of a reply, with or without its list marker. `group` is the sub-heading above it. */
export type WrittenLine = { section: Section; text: string; group?: string };

/** A mended line comes without a list marker. */
export type LineVerdict =
  | { verdict: "keep" }
  | { verdict: "drop" }
  | { verdict: "mend"; text: string; section?: Section }
  | { verdict: "again"; fault: Fault };

const apply = (rules: Rule[], reading: Reading): Finding[] =>
  rules.flatMap((rule) => rule(reading));

/** If the model does no better, what `settle` can mend is no reason to give up. */
const again = (finding: Finding | undefined): LineVerdict =>
  finding
    ? {
        verdict: "again",
        fault: { ...faultOf(finding), blocking: finding.blocking && !finding.edits },
      }
    : { verdict: "keep" };

const judgeIngredient = (soFar: RecipeBody, { text, group }: WrittenLine): LineVerdict => {
  const items = readIngredientLine(text).map((fields) => ({ id: "", ...fields, group }));
  const reading = readRecipe({
    ...soFar,
    ingredients: [...soFar.ingredients, ...items],
    steps: [],
  });
  const findings = apply(LINE_RULES, reading).filter(({ subject }) =>
    items.some(({ name }) => name === subject),
  );
  const edits = findings.flatMap(({ edits: own = [] }) => own);
  const isDropped = items.every((item) =>
    edits.some((edit) => edit.kind === "dropLine" && edit.item === item),
  );
  const tool = edits.find((edit) => edit.kind === "addTool");
  if (!isDropped || items.length === 0)
    return again(findings.find(({ kind, edits: own }) => !own || kind === "implausible_amount"));
  return tool ? { verdict: "mend", text: tool.text, section: "tools" } : { verdict: "drop" };
};

const judgeStep = (soFar: RecipeBody, { text, group }: WrittenLine): LineVerdict => {
  const at = soFar.steps.length;
  const reading = readRecipe({
    ...soFar,
    steps: [...soFar.steps, { id: "", text, group, ingredientIds: [], timers: [] }],
  });
  const findings = apply(STEP_RULES, reading).filter(({ fromStep }) => fromStep === at);
  // A model that is let loop goes on looping. A blemish is left for the end, where more is known.
  const fault = findings.find(
    ({ kind, blocking, edits }) => kind === "repeated_step" || (blocking && !edits),
  );
  const mended = editedText(
    text,
    at,
    findings.flatMap(({ edits = [] }) => edits),
  );
  if (fault || mended === text) return again(fault);
  return mended ? { verdict: "mend", text: mended } : { verdict: "drop" };
};

/** What to do with a line that has just ended, before it is shown. */
export const judgeLine = (
  soFar: RecipeBody,
  line: WrittenLine,
  { title }: DishContext,
): LineVerdict => {
  const { text } = classifyLine(line.text);
  if (line.section === "tools") return { verdict: isHouseholdProduct(text) ? "drop" : "keep" };
  return (line.section === "steps" ? judgeStep : judgeIngredient)(
    { ...soFar, title },
    { ...line, text },
  );
};

/** What the finished list lacks. Each message tells a model what to add. An amount that code can put right waits for `settle`. */
export const judgeIngredients = (soFar: RecipeBody, { title }: DishContext): Fault[] =>
  apply(LIST_RULES, readRecipe({ ...soFar, title, steps: [] }, title))
    .filter(({ edits }) => !edits)
    .map(faultOf);
