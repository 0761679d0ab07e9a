import { findFoods, isProtein, listedFood, namedDish, type Role, rolesOf, wordsOf } from "../foods";
import type { Base } from "./base";
import { lineFor } from "./fit";
import { BASES } from "./shelf";
import { GENERAL } from "./shelf/general";

export { GENERAL };

type Dish = {
  title: string;
  description?: string;
  /** Foods that it is known to be made with. */
  foods?: readonly string[];
};

const rolesIn = (text: string): Role[] =>
  // A made food such as banana bread plays no part, but a word of its name may.
  findFoods(text).flatMap(({ name, food }) =>
    rolesOf(food).length > 0
      ? rolesOf(food)
      : wordsOf(name).flatMap((word) => rolesOf(listedFood(word))),
  );

const READY_TO_EAT: Role[] = ["tofu", "tinnedFish"];

/** Meat and fish set a dish's times, so they count most, for and against. */
const likeness = ({ takes: [main = [], ...others] }: Base, roles: Role[]): number => {
  const shared = main.filter((role) => roles.includes(role));
  const hasMeat = roles.some((role) => isProtein(role) && !READY_TO_EAT.includes(role));
  const fit = others.filter((slot) => slot.some((role) => roles.includes(role))).length;
  if (shared.some(isProtein))
    return 8 - roles.findIndex((role) => shared.includes(role)) / 100 + fit / 1000;
  const isForMeat = main.length > 0 && main.every(isProtein);
  // An egg salad without the eggs is no guide to anything.
  if (main[0] === "egg" && shared.length === 0) return fit - 3;
  return (shared.length > 0 ? 3 : 0) + fit - (isForMeat !== hasMeat && roles.length > 0 ? 2 : 0);
};

/** The nearest base for a dish, if its technique is known. One that `suits` comes before all others. */
export const baseFor = (
  { title, description = "", foods = [] }: Dish,
  suits: (base: Base) => boolean = () => true,
): Base | undefined => {
  const { techniques = [], classic } = namedDish(title) ?? namedDish(description) ?? {};
  const roles = rolesIn([...foods, title, description].join(", "));
  const swaps = classic?.changes.flatMap((change) => change.split(" > ").slice(0, -1)) ?? [];
  const takesSwaps = (base: Base): boolean => swaps.every((food) => lineFor(base, food));
  return techniques
    .flatMap((technique) => BASES.filter((base) => base.technique === technique))
    .map((base) => ({
      base,
      score:
        likeness(base, roles) +
        (takesSwaps(base) ? 4 : 0) +
        (suits(base) ? 100 : 0) -
        techniques.indexOf(base.technique) / 2,
    }))
    .sort((a, b) => b.score - a.score)[0]?.base;
};
