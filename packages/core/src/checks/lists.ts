import { findFoods, isTapWater } from "../foods";
import { formatIngredient } from "../lines";
import type { Ingredient, RecipeBody } from "../schemas";
import { createLinker, SECTION_NAMES } from "../sorting";
import type { Fault } from "./fault";

export const isUnknown = ({ name }: Ingredient): boolean => findFoods(name).length === 0;

export const emptySections = (body: RecipeBody): Fault[] =>
  SECTION_NAMES.filter((section) => body[section].length === 0).map((section) => ({
    kind: "empty_section",
    message: `The recipe has no ${section}.`,
    blocking: section !== "tools",
    subject: section,
  }));

export const findUnused = ({ ingredients, steps }: RecipeBody): Ingredient[] => {
  const used = new Set(steps.flatMap(createLinker(ingredients).usedBy));
  return steps.length === 0
    ? []
    : ingredients.filter((item) => !used.has(item) && !isTapWater(item.name));
};

export const lineKey = (item: Ingredient): string =>
  `${item.group}/${formatIngredient(item).toLowerCase()}`;

export const repeatedIngredients = ({ ingredients }: RecipeBody): Fault[] => {
  const keys = ingredients.map(lineKey);
  return ingredients
    .filter((_, at) => keys.indexOf(keys[at] ?? "") < at)
    .map(({ name }) => ({
      kind: "repeated_ingredient",
      message: `The ${name} is listed twice.`,
      blocking: false,
      subject: name,
    }));
};
