import { isTapWater, normName, wordsOf } from "../foods";
import { formatIngredient } from "../lines";
import type { Ingredient, RecipeBody } from "../schemas";
import { createLinker, type FoodUse, findFoodUses } from "../sorting";
import type { Fault } from "./fault";

/** So many good recipes leave these off the list that it is no reason to refuse one. */
const STAPLE =
  /^(?:(?:sea|kosher|table|flaky) )?salt$|^(?:black )?pepper$|^(?:cooking )?oil$|spray$/;

const ALWAYS_BOUGHT =
  /\b(?:rice|pasta|spaghetti|penne|noodle|oat|flour|sugar|honey|oil|vinegar|miso|chocolate|peanut butter)$/;
const MADE_FRESH =
  /^(?:chill?i|dal|hummus|lemonade|coffee|tea|(?:ice |whipped )cream|sausage|yogurt)$/;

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

/** Whether a food in a step is the dish, a part of it, or what a listed food gives off. */
const createMadeTest = ({ title, ingredients, steps }: RecipeBody): ((use: FoodUse) => boolean) => {
  const groups = [...ingredients, ...steps].map(({ group = "" }) => group);
  const named = new Set([title, ...groups].flatMap(wordsOf));
  return ({ name, shelf }) => {
    const words = wordsOf(name);
    if (/^(?:grease|fat|dripping)$/.test(words.at(-1) ?? "")) return true;
    // Hummus makes its hummus, but pork dumplings do not make their pork.
    const canBeMade = shelf === "grain" || shelf === "pantry" || MADE_FRESH.test(words.join(" "));
    return (
      canBeMade && !ALWAYS_BOUGHT.test(words.join(" ")) && words.every((word) => named.has(word))
    );
  };
};

/** Every use of a food that is not on the list, by food. */
export const findUnlisted = (body: RecipeBody): FoodUse[][] => {
  const linker = createLinker(body.ingredients);
  const isMade = createMadeTest(body);
  const byFood = new Map<string, FoodUse[]>();
  for (const use of body.steps.flatMap(({ text }) => findFoodUses(text))) {
    if (linker.meaning(use).length > 0 || isMade(use)) continue;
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
      blocking: !isStaple(first) && uses.some(({ role }) => role === "cooked"),
      subject: first.name,
    })),
  );
