import { guessKind } from "../foods";
import { readIngredientLine } from "../lines";
import type { RecipeBody } from "../schemas";
import { classifyLine, type Section } from "../sorting";
import { implausibleAmounts } from "./amounts";
import { wrongDish } from "./dish";
import type { DishContext, Fault } from "./fault";
import { householdProducts, isHouseholdProduct } from "./household";
import { lineKey } from "./lists";
import { cutOffSteps, repeatedSteps } from "./steps";
import { unmatchedFoods } from "./unmatched";

/** One line of a reply, with or without its list marker. */
export type WrittenLine = { section: Section; text: string };

/** A mended line comes without a list marker. */
export type LineVerdict =
  | { verdict: "keep" }
  | { verdict: "drop" }
  | { verdict: "mend"; text: string; section?: Section }
  | { verdict: "again"; fault: Fault };

const verdictOn = ([fault]: Fault[]): LineVerdict =>
  fault ? { verdict: "again", fault } : { verdict: "keep" };

const judgeIngredient = (soFar: RecipeBody, text: string): LineVerdict => {
  const ingredients = readIngredientLine(text).map((fields) => ({ id: "", ...fields }));
  const [item] = ingredients;
  if (!item || isHouseholdProduct(text)) return { verdict: "drop" };
  if (guessKind(item.name) === "tool")
    return { verdict: "mend", text: item.name, section: "tools" };
  if (soFar.ingredients.map(lineKey).includes(lineKey(item))) return { verdict: "drop" };
  return verdictOn(implausibleAmounts({ ...soFar, ingredients }));
};

const judgeStep = (soFar: RecipeBody, text: string): LineVerdict => {
  const body = {
    ...soFar,
    steps: [...soFar.steps, { id: "", text, ingredientIds: [], timers: [] }],
  };
  const blockingIn = (checked: RecipeBody): Fault[] =>
    [householdProducts, cutOffSteps, repeatedSteps, unmatchedFoods]
      .flatMap((check) => check(checked))
      .filter(({ blocking }) => blocking);
  const known = blockingIn(soFar).map(({ message }) => message);
  return verdictOn(blockingIn(body).filter(({ message }) => !known.includes(message)));
};

/** What to do with a line that has just ended, before it is shown. */
export const judgeLine = (
  soFar: RecipeBody,
  line: WrittenLine,
  { title }: DishContext,
): LineVerdict => {
  const { text } = classifyLine(line.text);
  if (line.section === "ingredients") return judgeIngredient({ ...soFar, title }, text);
  if (line.section === "steps") return judgeStep({ ...soFar, title }, text);
  return { verdict: isHouseholdProduct(text) ? "drop" : "keep" };
};

/** What the finished list lacks. Each message tells a model what to add. */
export const judgeIngredients = (soFar: RecipeBody, { title }: DishContext): Fault[] =>
  wrongDish({ ...soFar, title }, title);
