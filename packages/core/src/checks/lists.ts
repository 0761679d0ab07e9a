import { isTapWater, normName, wordsOf } from "../foods";
import { formatIngredient } from "../lines";
import type { Ingredient, RecipeBody } from "../schemas";
import { createLinker, type FoodUse, findFoodUses } from "../sorting";
import type { Fault } from "./fault";

/** So many good recipes leave these off the list that it is no reason to refuse one. */
const STAPLE =
  /^(?:(?:sea|kosher|table|flaky) )?salt$|^(?:black )?pepper$|^(?:cooking )?oil$|spray$/;

export const isStaple = ({ name }: FoodUse): boolean => STAPLE.test(wordsOf(name).join(" "));

export const emptySections = (body: RecipeBody): Fault[] =>
  (["ingredients", "tools", "steps"] as const)
    .filter((section) => body[section].length === 0)
    .map((section) => ({
      kind: "empty_section",
      message: `The recipe has no ${section}.`,
      blocking: section !== "tools",
      subject: section,
    }));

export const unusedIngredients = ({ ingredients, steps }: RecipeBody): Fault[] => {
  if (steps.length === 0) return [];
  const linker = createLinker(ingredients);
  const used = new Set(steps.flatMap(linker.usedBy));
  return ingredients
    .filter((item) => !used.has(item) && !isTapWater(item.name))
    .map(({ name }) => ({
      kind: "unused_ingredient",
      message: `No step uses the ${name}.`,
      // Good recipes say "the dry ingredients" too.
      blocking: false,
      subject: name,
    }));
};

export const lineKey = (item: Ingredient): string =>
  `${item.group}/${formatIngredient(item).toLowerCase()}`;

export const repeatedIngredients = ({ ingredients }: RecipeBody): Fault[] => {
  const keys = ingredients.map(lineKey);
  return ingredients
    .filter((item, at) => keys.indexOf(lineKey(item)) < at)
    .map(({ name }) => ({
      kind: "repeated_ingredient",
      message: `The ${name} is listed twice.`,
      blocking: false,
      subject: name,
    }));
};

/** Every use of a food that is not on the list, by food. */
export const findUnlisted = (body: RecipeBody): FoodUse[][] => {
  const linker = createLinker(body.ingredients);
  // "Dip the pierogi" speaks of the dish, and "spread the frosting" of a part of it.
  const parts = [...body.ingredients, ...body.steps].map(({ group }) => group ?? "");
  const made = new Set([wordsOf(body.title).at(-1), ...parts.flatMap(wordsOf)]);
  const byFood = new Map<string, FoodUse[]>();
  for (const use of body.steps.flatMap(({ text }) => findFoodUses(text))) {
    if (linker.meaning(use).length > 0 || made.has(wordsOf(use.name).at(-1))) continue;
    const uses = byFood.get(normName(use.name)) ?? [];
    uses.push(use);
    byFood.set(normName(use.name), uses);
  }
  return [...byFood.values()];
};

export const unlistedFoods = (body: RecipeBody): Fault[] =>
  findUnlisted(body).flatMap((uses) =>
    uses.slice(0, 1).map((first) => ({
      kind: "unlisted_food",
      message: `A step uses ${first.name}, which is not among the ingredients.`,
      blocking: !isStaple(first) && uses.some(({ isExtra }) => !isExtra),
      subject: first.name,
    })),
  );
