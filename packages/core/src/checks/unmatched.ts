import { describeName, isOnlyTraits, normName, wordsOf } from "../foods";
import type { Ingredient, RecipeBody } from "../schemas";
import { createLinker, type FoodUse, findFoodUses } from "../sorting";
import type { Fault } from "./fault";
import { findUnused, isUnknown } from "./lists";
import { canBeMade, createMadeTest } from "./made-from";

/** So many good recipes leave these off the list that it is no reason to refuse one. */
const STAPLE =
  /^(?:(?:sea|kosher|table|flaky) )?salt$|^(?:black )?pepper$|^(?:(?:cooking|olive|vegetable|canola|neutral) )?oil$|spray$/;

export const isStaple = ({ name }: FoodUse): boolean => STAPLE.test(wordsOf(name).join(" "));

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

const ANIMAL = /\b(?:beef|pork|lamb|veal|chicken|turkey|duck)\b/i;

/** Whether a line that no step seems to use may be this food, under a name that we do not connect. */
const mayStandFor = ({ name }: Ingredient, use: FoodUse): boolean => {
  const { food, traits } = describeName(name);
  if (!food) return true;
  // A writer who says "olive oil" here and "sesame oil" there can tell the two apart.
  const said = wordsOf(use.name);
  const areRivals =
    wordsOf(name).some((word) => said.includes(word)) ||
    [name, use.name].every((text) => ANIMAL.test(text));
  if (areRivals || food.id === "egg") return false;
  const isOfUnknownKind = traits.length > 0 && !isOnlyTraits(traits.join(" "));
  return food.shelf === use.shelf || isOfUnknownKind || canBeMade({ name, shelf: food.shelf });
};

const isCooked = (use: FoodUse): boolean => use.role === "cooked" && !isStaple(use);

/**
 * Each unlisted food prompts a repair, since To buy would miss it. It refuses the recipe only when it
 * is plainly cooked with, and can be neither a line of the list nor something that a step made.
 */
const unlistedFault = (uses: FoodUse[], unused: Ingredient[]): Fault[] =>
  uses.slice(0, 1).map(({ name }) => ({
    kind: "unlisted_food",
    message: `A step uses ${name}, which is not among the ingredients.`,
    blocking: uses.some(
      (use) => isCooked(use) && !canBeMade(use) && !unused.some((item) => mayStandFor(item, use)),
    ),
    subject: name,
  }));

const unusedFault = ({ name }: Ingredient): Fault => ({
  kind: "unused_ingredient",
  message: `No step uses the ${name}.`,
  // Good recipes say "the dry ingredients" too.
  blocking: false,
  subject: name,
});

/** Foods that steps use and the list lacks, and lines of the list that no step uses. */
export const unmatchedFoods = (body: RecipeBody): Fault[] => {
  const [unlisted, unused] = [findUnlisted(body), findUnused(body)];
  // "Roosters" that no step uses are "the potatoes" that no line lists. A repair would double them.
  const strangers = unused.filter(isUnknown);
  const renamed = unlisted.filter(
    (uses) => uses.some(isCooked) && !uses.some(({ measured }) => measured),
  );
  const arePaired = renamed.length > 0 && renamed.length <= strangers.length;
  return [
    ...unlisted
      .filter((uses) => !(arePaired && renamed.includes(uses)))
      .flatMap((uses) => unlistedFault(uses, unused)),
    ...unused.filter((item) => !(arePaired && strangers.includes(item))).map(unusedFault),
  ];
};
