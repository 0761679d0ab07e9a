import { findFoods, isTapWater, listedFood, normName, wordsOf } from "../foods";
import { formatIngredient } from "../lines";
import type { Ingredient, RecipeBody } from "../schemas";
import { createLinker, type FoodUse, findFoodUses } from "../sorting";
import type { Fault } from "./fault";
import { createMadeTest } from "./made-from";

/** So many good recipes leave these off the list that it is no reason to refuse one. */
const STAPLE =
  /^(?:(?:sea|kosher|table|flaky) )?salt$|^(?:black )?pepper$|^(?:(?:cooking|olive|vegetable|canola|neutral) )?oil$|spray$/;

export const isStaple = ({ name }: FoodUse): boolean => STAPLE.test(wordsOf(name).join(" "));

export const isUnknown = ({ name }: Ingredient): boolean => findFoods(name).length === 0;

export const emptySections = (body: RecipeBody): Fault[] =>
  (["ingredients", "tools", "steps"] as const)
    .filter((section) => body[section].length === 0)
    .map((section) => ({
      kind: "empty_section",
      message: `The recipe has no ${section}.`,
      blocking: section !== "tools",
      subject: section,
    }));

const findUnused = ({ ingredients, steps }: RecipeBody): Ingredient[] => {
  const used = new Set(steps.flatMap(createLinker(ingredients).usedBy));
  return steps.length === 0
    ? []
    : ingredients.filter((item) => !used.has(item) && !isTapWater(item.name));
};

export const unusedIngredients = (body: RecipeBody): Fault[] =>
  findUnused(body).map(({ name }) => ({
    kind: "unused_ingredient",
    message: `No step uses the ${name}.`,
    // Good recipes say "the dry ingredients" too.
    blocking: false,
    subject: name,
  }));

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

/** What is scattered on in the last step is a garnish. Any earlier, it is cooked with the rest. */
const usesIn = ({ steps }: RecipeBody): FoodUse[] =>
  steps.flatMap(({ text }, at) =>
    findFoodUses(text).map(
      (use): FoodUse =>
        use.role === "scattered"
          ? { ...use, role: at === steps.length - 1 ? "served" : "cooked" }
          : use,
    ),
  );

/** Every use of a food that is not on the list, by food. */
export const findUnlisted = (body: RecipeBody): FoodUse[][] => {
  const linker = createLinker(body.ingredients);
  const isMade = createMadeTest(body);
  const byFood = new Map<string, FoodUse[]>();
  for (const use of usesIn(body)) {
    if (linker.meaning(use).length > 0 || isMade(use)) continue;
    const uses = byFood.get(normName(use.name)) ?? [];
    uses.push(use);
    byFood.set(normName(use.name), uses);
  }
  return [...byFood.values()];
};

export const unlistedFoods = (body: RecipeBody): Fault[] => {
  const unlisted = findUnlisted(body);
  if (unlisted.length === 0) return [];
  // "The cheese" may be a line whose name we do not know, and which no step seems to use.
  const unknown = findUnused(body).filter(isUnknown).length;
  const isCooked = (use: FoodUse): boolean => use.role === "cooked" && !isStaple(use);
  const areAllUnknown = unlisted.filter((uses) => uses.some(isCooked)).length <= unknown;
  const mayBeListed = ({ name, measured }: FoodUse): boolean =>
    unknown > 0 && ((areAllUnknown && !measured) || Boolean(listedFood(name)?.kinds.length));
  const isNeeded = (use: FoodUse): boolean => isCooked(use) && !mayBeListed(use);
  return unlisted.flatMap((uses) =>
    uses.slice(0, 1).map(({ name }) => ({
      kind: "unlisted_food",
      message: `A step uses ${name}, which is not among the ingredients.`,
      blocking: uses.some(isNeeded),
      subject: name,
    })),
  );
};
