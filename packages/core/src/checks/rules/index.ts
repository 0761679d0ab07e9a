import type { Rule } from "../reading";
import { overSeasoned, repeatedLines, unlikelyAmounts } from "./amounts";
import { strandedFoods } from "./assembly";
import { beansOfNoState, uncookedFoods } from "./cooking";
import { wrongDish } from "./dish";
import { missingCues, servedRare, unsafeHeats } from "./doneness";
import { inTheMicrowave, keptWithoutAir, leftWarm, rawMarinade } from "./hazards";
import { householdProducts, misplacedTools, poisonousPlants } from "./not-food";
import {
  dryBatter,
  liquidForRice,
  missingCooking,
  missingRaising,
  ovenHeat,
  soupWithoutLiquid,
  unrisenDough,
} from "./technique";
import { chatter, cutOffSteps, emptySections, loopingSteps } from "./text";
import { unlistedFoods } from "./unlisted";
import { unusedLines } from "./unused";

export { isHouseholdProduct } from "./not-food";

/** What can be known of an ingredient as soon as it is written. */
export const LINE_RULES: Rule[] = [
  householdProducts,
  poisonousPlants,
  misplacedTools,
  repeatedLines,
  unlikelyAmounts,
];

/** What can be known once the list has ended. */
export const LIST_RULES: Rule[] = [
  wrongDish,
  missingRaising,
  dryBatter,
  liquidForRice,
  soupWithoutLiquid,
];

/** What can be known of a step as soon as it is written. */
export const STEP_RULES: Rule[] = [
  chatter,
  cutOffSteps,
  loopingSteps,
  householdProducts,
  poisonousPlants,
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
    ...LIST_RULES,
    unusedLines,
    overSeasoned,
    missingCues,
    uncookedFoods,
    beansOfNoState,
    strandedFoods,
    unrisenDough,
    missingCooking,
    ovenHeat,
  ]),
];
