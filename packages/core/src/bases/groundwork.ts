import { breachesOf, type Rule } from "../diets";
import { findFoods, standInsFor, wordsOf } from "../foods";
import { readIngredientLine } from "../lines";
import { rememberEach } from "../remember";
import type { Base } from "./base";

export const linesOf = ({ ingredients }: Base): string[] => ingredients.split("; ");

export const stepsOf = ({ steps }: Base): string[] => steps.trim().split(/\s*\n\s*/);

/** Whether a text names one of the foods that are the example's alone. */
export const namesOwnFood = ({ own }: Pick<Base, "own">, text: string): boolean => {
  const said = ` ${wordsOf(text).join(" ")} `;
  return own.some((food) => said.includes(` ${wordsOf(food).join(" ")} `));
};

/** The foods that every dish of the technique shares: a pilaf's onion, rice and stock. */
export const groundworkOf = rememberEach((base: Base): string[] =>
  linesOf(base)
    .filter((line) => !namesOwnFood(base, line))
    .flatMap((line) => readIngredientLine(line).map(({ name }) => name)),
);

/** A text with a stand-in for each food that is ruled out and has one. */
export const withStandIns = (text: string, rules: readonly Rule[]): string =>
  (rules.length > 0 ? findFoods(text) : []).reduceRight((swapped, { name, food, start, end }) => {
    const isAllowed = (choice: string): boolean => breachesOf(rules, choice).length === 0;
    const standIn = isAllowed(name) ? undefined : standInsFor(food)?.find(isAllowed);
    return standIn ? swapped.slice(0, start) + standIn + swapped.slice(end) : swapped;
  }, text);
