import { isHouseholdProduct } from "../checks";
import { breachesOf, type Rule } from "../diets";
import {
  type Description,
  describeName,
  findFoods,
  isProtein,
  isTapWater,
  isVagueFood,
  kinKeys,
  nameByAmount,
  type Role,
  rolesOf,
  says,
} from "../foods";
import { readIngredientLine } from "../lines";
import { oneLine } from "../recipe";

const NAME_CHARS = 60;

/** Something to cook with, by the cook's own name for it. */
export type Provision = Description & { name: string; roles: readonly Role[] };

export const provisionNamed = (name: string): Provision => {
  const description = describeName(name);
  const roles = rolesOf(description.food);
  // Tinned salmon is not for frying.
  const isReady = roles.includes("fish") && says(name, "tinned");
  return { ...description, name, roles: isReady ? ["tinnedFish"] : roles };
};

export const isMeatOrFish = ({ roles }: Provision): boolean => roles.some(isProtein);

const withoutCount = (entry: string): string =>
  (/^(?:\d|half |an? |dozen )/i.test(entry) && readIngredientLine(entry)[0]?.name) || entry;

/** What a model may be told of a kitchen: each food once, and nothing inedible or ruled out. */
export const readProvisions = (
  inventory: readonly string[],
  rules: readonly Rule[],
): Provision[] => {
  const provisions = new Map<string, Provision>();
  for (const entry of inventory) {
    const name = withoutCount(oneLine(entry).slice(0, NAME_CHARS));
    const provision = provisionNamed(nameByAmount(name, {}) ?? name);
    if (provisions.has(provision.foodKey) || isHouseholdProduct(entry) || isTapWater(entry))
      continue;
    if (breachesOf(rules, entry).length === 0) provisions.set(provision.foodKey, provision);
  }
  return [...provisions.values()];
};

/** Whether one is a kind of the other: "chicken" and "chicken thighs". */
export const isSameFood = (one: string, other: string): boolean => {
  const [first, second] = [describeName(one), describeName(other)];
  return kinKeys(first).has(second.foodKey) || kinKeys(second).has(first.foodKey);
};

/** For each food that a text names, the nearest provision that would serve. */
export const itemsNamedIn = (text: string, provisions: readonly Provision[]): Provision[] => {
  const byKey = new Map(provisions.map((provision) => [provision.foodKey, provision]));
  const nearest = findFoods(text)
    .filter(({ normName }) => !isVagueFood(normName))
    .flatMap(({ name }) =>
      [...kinKeys(describeName(name))].flatMap((key) => byKey.get(key) ?? []).slice(0, 1),
    );
  return [...new Set(nearest)];
};
