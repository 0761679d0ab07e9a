import { does, isStaple, isWord, playsPart, says, usualAmountOf, wordsOf } from "../../foods";
import { formatIngredient, nameForCount } from "../../lines";
import { createLinker, type FoodUse, findFoodUses } from "../../links";
import { type Finding, insertAt } from "../edits";
import { isInWater, type Line, namesPart, playing, type Reading, type Rule } from "../reading";
import { isPudding } from "./dish";
import {
  canBeMade,
  createMadeTest,
  isOtherName,
  mayStandFor,
  unnamedLines,
  withoutCovered,
} from "./other-names";
import { isFloury } from "./yardstick";

type StepUse = FoodUse & { step: number };

/** "Scandinavian stuffing: replace the…" is another version of the dish, and no step of this one. */
const isVariation = (step: string, dish: string): boolean => {
  const [label = "", rest] = step.split(": ", 2);
  const isNamedLikeTheDish =
    wordsOf(label).length > 2 &&
    wordsOf(label).includes(wordsOf(dish).at(-1) ?? "") &&
    !says(label, "partHeading");
  return rest !== undefined && label.length < 80 && (says(step, "variation") || isNamedLikeTheDish);
};

/** What is scattered on in the last step is a garnish. Any earlier, it is cooked with the rest. */
const usesIn = ({ body: { steps }, dish }: Reading): StepUse[] =>
  steps.flatMap(({ text }, step) =>
    (isVariation(text, dish) ? [] : findFoodUses(text)).map((use): StepUse => {
      const scattered = step === steps.length - 1 ? "served" : "cooked";
      return { ...use, step, role: use.role === "scattered" ? scattered : use.role };
    }),
  );

const isTakenForGranted = ({ food }: FoodUse): boolean =>
  playsPart(food, "seasoning") || playsPart(food, "oil");

const isCooked = (use: FoodUse): boolean => use.role === "cooked" && !isTakenForGranted(use);

/** A sauce that is not always bought may come of any earlier step, and a stock of simmered meat. */
const followsItsMaking = (use: StepUse, { heats }: Reading): boolean => {
  if (use.measured || use.role !== "cooked" || use.step === 0 || !canBeMade(use)) return false;
  if (!playsPart(use.food, "stock")) return says(use.name, "madeSauce");
  return heats.some(
    (heat) =>
      heat.move.step < use.step &&
      isInWater(heat) &&
      heat.move.sentence.lines.some(({ food }) => food?.shelf === "meat"),
  );
};

/** "Strain the broth" speaks of what is already there. No step can make a carrot, but one can make a cheese. */
const turnsUp = (use: FoodUse): boolean =>
  use.isAtHand &&
  !use.measured &&
  (canBeMade(use) || use.shelf === "dairy" || use.shelf === "drink");

const groupUnlisted = (reading: Reading): StepUse[][] => {
  const isMade = createMadeTest(reading);
  const made: FoodUse[] = [];
  const byFood = new Map<string, StepUse[]>();
  for (const use of usesIn(reading)) {
    if (reading.linker.meaning(use).length > 0 || createLinker(made).meaning(use).length > 0)
      continue;
    const uses = byFood.get(use.food.id) ?? [];
    if (isMade(use) || followsItsMaking(use, reading) || (uses.length === 0 && turnsUp(use)))
      made.push(use);
    // An option is called for only with its amount.
    else if (use.role !== "optional" || use.measured || isTakenForGranted(use))
      byFood.set(use.food.id, [...uses, use]);
  }
  return [...byFood.values()];
};

/**
 * Foods that steps use and the list lacks, each with all its uses, and lines that no step uses.
 * "Roosters" that no step uses are "the potatoes" that no line lists, so each such pair is left out.
 */
export const findUnmatched = (reading: Reading): { unlisted: StepUse[][]; unused: Line[] } => {
  const unused = withoutCovered(unnamedLines(reading), reading);
  const unlisted = groupUnlisted(reading).filter((uses) => {
    if (uses.some((use) => use.measured || isTakenForGranted(use))) return true;
    const at = unused.findIndex((line) =>
      uses.some((use) => (isCooked(use) || !line.food) && isOtherName(line, use)),
    );
    const other = unused[at];
    // An unknown line may be several foods at once, as "trinity" is.
    if (other?.food) unused.splice(at, 1);
    return !other;
  });
  return { unlisted, unused };
};

/** The line for an unlisted food, if its one use gives an amount or a cook needs none. */
const sureLine = (uses: FoodUse[], { body, lines }: Reading): string | undefined => {
  const [use, ...later] = uses;
  if (!use || later.some(({ measured }) => measured)) return undefined;
  const { food, measured } = use;
  const name = use.name.toLowerCase();
  const isOnly = (role: FoodUse["role"]): boolean => uses.every((each) => each.role === role);
  if (measured) return measured;
  if (isOnly("greasing")) return `${name}, for ${food.shelf === "grain" ? "dusting" : "greasing"}`;
  if (playsPart(food, "seasoning")) return `${name}, to taste`;
  if (isOnly("served") && !playsPart(food, "oil")) return `${name}, to serve`;
  // In a bake, the fat and the sugar have to be measured.
  if (playsPart(food, "oil") || (playsPart(food, "fat") && !isFloury(lines))) return name;
  if (playsPart(food, "stock")) return `${name}, as needed`;
  const [forFour, unit] = usualAmountOf(food) ?? [];
  if (forFour) {
    const quantity = Math.max(1, Math.round((forFour * body.servings) / 4));
    return formatIngredient({ quantity, unit, name: unit ? name : nameForCount(name, quantity) });
  }
  const isFlavouring =
    food.shelf === "herb" ||
    playsPart(food, "acid") ||
    (isStaple(food) && !playsPart(food, "structure"));
  return isFlavouring ? `${name}, to taste` : undefined;
};

/** Listing the fish sauce would not put a sponge right. */
const isForeign = ({ role, food }: FoodUse, reading: Reading): boolean =>
  role === "cooked" && playsPart(food, "clashesWithSweet") && isPudding(reading);

/** A food spoils the recipe only when it is plainly cooked with, and can be neither a line of the list nor made by a step. */
export const unlistedFoods: Rule = (reading) => {
  const unnamed = unnamedLines(reading);
  const isPlainlyLacking = (use: FoodUse): boolean =>
    isCooked(use) &&
    !canBeMade(use) &&
    reading.lines.every(({ food, isWater }) => food || isWater) &&
    (playsPart(use.food, "main") || !unnamed.some((line) => mayStandFor(line, use)));
  return findUnmatched(reading).unlisted.flatMap((uses) =>
    uses.slice(0, 1).map(({ name, step }): Finding => {
      const isStray = uses.some((use) => isForeign(use, reading));
      const text = isStray ? undefined : sureLine(uses, reading);
      return {
        kind: "unlisted_food",
        message: `Step ${step + 1} uses ${name.toLowerCase()}, which is not among the ingredients.`,
        blocking: isStray || uses.some(isPlainlyLacking),
        subject: name,
        fromStep: step,
        edits: text ? [{ kind: "addLine", text }] : undefined,
      };
    }),
  );
};

/** Prawns in a dry wok stick and burn. Nuts and spices are toasted in one. */
export const fryingWithoutFat: Rule = ({ asked, lines, heats, moves }) => {
  const hasFat = lines.some(
    ({ food, isWater }) =>
      playsPart(food, "fat") || playsPart(food, "fatty") || (!food && !isWater),
  );
  const fry = heats.find(
    ({ method, move }) => method === "fry" && playing(move.sentence.lines, "savoury").length > 0,
  )?.move;
  if (
    asked === undefined ||
    hasFat ||
    !fry ||
    moves.some((move) => says(move.text, "dryPan") || namesPart(move, "fat"))
  )
    return [];
  const verb = fry.tags.findIndex((tag) => does(tag, "heats"));
  const next = fry.tags.findIndex((tag, at) => at > verb && isWord(tag, "for", "until", "over"));
  const end =
    fry.tags.slice(0, next < 0 ? undefined : next).findLast((tag) => !isWord(tag, "and", "then"))
      ?.end ?? fry.end;
  return [
    {
      kind: "wrong_technique",
      message: `Step ${fry.step + 1} fries, and the ingredients have no oil.`,
      blocking: false,
      subject: "oil",
      edits: [
        { kind: "addLine", text: "1 tbsp vegetable oil" },
        insertAt(fry.step, end, " in the oil"),
      ],
    },
  ];
};
