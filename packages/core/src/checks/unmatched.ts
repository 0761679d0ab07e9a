import { wordsOf } from "../foods";
import type { Ingredient, RecipeBody } from "../schemas";
import { createLinker, type FoodUse, findFoodUses } from "../sorting";
import type { Fault } from "./fault";
import { findUnused, isUnknown } from "./lists";
import { canBeMade, createMadeTest, isAlwaysBought } from "./made-from";
import { isOtherName, mayStandFor, withoutCovered, withoutRenamed } from "./other-names";

/** So many good recipes leave these off the list that it is no reason to refuse one. */
const STAPLE =
  /^(?:(?:sea|kosher|table|flaky) )?salt$|^(?:black )?pepper$|^(?:(?:cooking|olive|vegetable|canola|neutral) )?oil$|spray$/;

export const isStaple = ({ name }: FoodUse): boolean => STAPLE.test(wordsOf(name).join(" "));

type StepUse = FoodUse & { step: number };

/** What is scattered on in the last step is a garnish. Any earlier, it is cooked with the rest. */
const usesIn = ({ steps }: RecipeBody): StepUse[] =>
  steps.flatMap(({ text }, step) =>
    findFoodUses(text).map((use): StepUse => {
      const scattered = step === steps.length - 1 ? "served" : "cooked";
      return { ...use, step, role: use.role === "scattered" ? scattered : use.role };
    }),
  );

const isCooked = (use: FoodUse): boolean => use.role === "cooked" && !isStaple(use);

const MADE_SAUCE = /(?:sauce|salsa|butterscotch|toffee|chutney|relish)$/i;
const SIMMERED =
  /\b(?:poach|simmer)\b[^.]{0,40}\b(?:bones?|bird|chicken|carcass|shells|pork|beef|ham)\b/i;

/** No step can make a carrot, but it can make a cheese. */
const MADE_SHELVES = /^(?:dairy|grain|pantry|drink)$/;

/** Whether a use says that the cook must have the food. An option does so only with its amount. */
const isCalledFor = (use: FoodUse): boolean =>
  use.role !== "optional" || use.measured !== undefined || isStaple(use);

/** A sauce that is not always bought may come of any earlier step, and a stock of a simmer. */
const followsItsMaking = (use: StepUse, { steps }: RecipeBody): boolean => {
  if (use.measured || use.role !== "cooked" || use.step === 0 || !canBeMade(use)) return false;
  if (MADE_SAUCE.test(use.name)) return true;
  return (
    /(?:stock|broth)$/i.test(use.name) &&
    steps.slice(0, use.step).some(({ text }) => SIMMERED.test(text))
  );
};

const groupUnlisted = (body: RecipeBody): FoodUse[][] => {
  const linker = createLinker(body.ingredients);
  const isMade = createMadeTest(body);
  const made: FoodUse[] = [];
  const byFood = new Map<string, FoodUse[]>();
  for (const use of usesIn(body)) {
    if (linker.meaning(use).length > 0 || createLinker(made).meaning(use).length > 0) continue;
    const uses = byFood.get(use.normName) ?? [];
    const turnsUp =
      uses.length === 0 && use.isAtHand && !use.measured && MADE_SHELVES.test(use.shelf);
    if (isMade(use) || followsItsMaking(use, body) || (turnsUp && !isAlwaysBought(use)))
      made.push(use);
    else if (isCalledFor(use)) {
      uses.push(use);
      byFood.set(use.normName, uses);
    }
  }
  return [...byFood.values()];
};

/**
 * Foods that steps use and the list lacks, each with all its uses, and lines that no step uses.
 * "Roosters" that no step uses are "the potatoes" that no line lists, so each such pair is left out:
 * a repair would double the food.
 */
export const findUnmatched = (
  body: RecipeBody,
): { unlisted: FoodUse[][]; unused: Ingredient[] } => {
  const unused = withoutCovered(findUnused(body), body);
  const unlisted = groupUnlisted(body).filter((uses) => {
    if (uses.some((use) => use.measured || isStaple(use))) return true;
    const at = unused.findIndex((item) =>
      uses.some((use) => (isCooked(use) || isUnknown(item)) && isOtherName(item, use)),
    );
    const other = unused[at];
    // An unknown line may be several foods at once, as "trinity" is.
    if (other && !isUnknown(other)) unused.splice(at, 1);
    return !other;
  });
  return { unlisted, unused };
};

/**
 * An unlisted food refuses the recipe only when it is plainly cooked with, and can be neither a line
 * of the list nor something that a step made.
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
  blocking: false,
  subject: name,
});

/** A repair takes seconds and can do harm, so a mismatch that the recipe may explain is no fault. */
export const unmatchedFoods = (body: RecipeBody): Fault[] => {
  const { unlisted, unused } = findUnmatched(body);
  const unnamed = unlisted.length > 0 ? findUnused(body) : [];
  return [
    ...unlisted.flatMap((uses) => unlistedFault(uses, unnamed)),
    ...withoutRenamed(unused, body).map(unusedFault),
  ];
};
