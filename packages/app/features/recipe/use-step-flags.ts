import { breachesOf } from "@recipe-writer/core/diets";
import { formatIngredient } from "@recipe-writer/core/lines";
import type { Ingredient, Step } from "@recipe-writer/core/schemas";
import { flagsOf, useSavedRules } from "../diets";

/** A step is flagged for what the list does not show, as in "Serve with naan". */
export const useStepFlags = (ingredients: Ingredient[]): ((step: Step) => string[]) => {
  const rules = useSavedRules();
  if (rules.length === 0) return () => [];

  const lines = ingredients.map((line) => formatIngredient(line));
  const listed = new Set(lines.flatMap((line) => breachesOf(rules, line)).map(({ food }) => food));
  return ({ text }) =>
    flagsOf(breachesOf(rules, text, lines).filter(({ food }) => !listed.has(food)));
};
