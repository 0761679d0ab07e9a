import type { RecipeBody } from "../schemas";
import { implausibleAmounts } from "./amounts";
import { wrongDish } from "./dish";
import { undercookedMeat } from "./doneness";
import type { Fault } from "./fault";
import { householdProducts } from "./household";
import { emptySections, repeatedIngredients } from "./lists";
import { cutOffSteps, repeatedSteps } from "./steps";
import { unsafeTemperatures } from "./temperatures";
import { unmatchedFoods } from "./unmatched";

/** All that is wrong with a recipe, gravest first. `title` is the dish that was asked for. */
export const findFaults = (body: RecipeBody, { title }: { title?: string } = {}): Fault[] => [
  ...householdProducts(body),
  ...unsafeTemperatures(body),
  ...undercookedMeat(body),
  ...emptySections(body),
  ...wrongDish(body, title),
  ...cutOffSteps(body),
  ...repeatedSteps(body),
  ...unmatchedFoods(body),
  ...implausibleAmounts(body),
  ...repeatedIngredients(body),
];
