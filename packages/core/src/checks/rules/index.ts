import type { Rule } from "../reading";
import { overSeasoned, repeatedLines, secondAmounts, unlikelyAmounts } from "./amounts";
import { forgottenMeat, neverAdded, servedTwice, strandedFoods } from "./assembly";
import {
  beansOfNoState,
  overcookedFoods,
  uncookedFoods,
  undrainedFoods,
  unsoakedGrains,
} from "./cooking";
import { clashingFoods, wrongDish } from "./dish";
import { missingCues, servedRare, unsafeHeats } from "./doneness";
import { inTheMicrowave, keptWithoutAir, leftWarm, rawMarinade, rawRemainder } from "./hazards";
import { householdProducts, misplacedTools, poisonousPlants } from "./not-food";
import { bakingTime, impossibleHeats, missingOvenHeat } from "./oven";
import {
  dryBatter,
  dryPot,
  liquidForRice,
  missingRaising,
  runnyBatter,
  unsweetened,
} from "./proportions";
import { icedRaw, missingCooking, unrisenDough, unsetPudding } from "./stages";
import { chatter, cutOffSteps, emptySections, loopingSteps, signOffs } from "./text";
import { fryingWithoutFat, unlistedFoods } from "./unlisted";
import { unpouredWater, unusedLines } from "./unused";

export { isHouseholdProduct } from "./not-food";

/** What can be known of an ingredient as soon as it is written. */
export const LINE_RULES: Rule[] = [
  householdProducts,
  poisonousPlants,
  misplacedTools,
  clashingFoods,
  repeatedLines,
  unlikelyAmounts,
];

/** What can be known once the list has ended. */
export const LIST_RULES: Rule[] = [
  wrongDish,
  missingRaising,
  unsweetened,
  dryBatter,
  liquidForRice,
  dryPot,
];

/** What can be known of a step as soon as it is written. */
export const STEP_RULES: Rule[] = [
  chatter,
  signOffs,
  cutOffSteps,
  loopingSteps,
  householdProducts,
  poisonousPlants,
  impossibleHeats,
  unsafeHeats,
  keptWithoutAir,
  leftWarm,
  inTheMicrowave,
  unlistedFoods,
];

/** Every rule, in the order of mending: the text, then the list, then the cooking. */
export const ALL_RULES: Rule[] = [
  ...new Set([
    emptySections,
    ...LINE_RULES,
    ...STEP_RULES,
    servedRare,
    rawMarinade,
    rawRemainder,
    ...LIST_RULES,
    secondAmounts,
    unusedLines,
    unpouredWater,
    overSeasoned,
    runnyBatter,
    bakingTime,
    missingCues,
    uncookedFoods,
    unsoakedGrains,
    undrainedFoods,
    overcookedFoods,
    beansOfNoState,
    strandedFoods,
    forgottenMeat,
    neverAdded,
    servedTwice,
    unrisenDough,
    unsetPudding,
    icedRaw,
    missingCooking,
    missingOvenHeat,
    fryingWithoutFat,
  ]),
];
