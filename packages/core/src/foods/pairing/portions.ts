import { foodAttribute } from "../attributes/attribute";
import type { Role } from "./roles";

/** How much of a food that is not the main one goes into a dish for four. Flavourings come first. */
// biome-ignore format: a row for each amount
const PORTIONS: [quantity: number, unit: string, roles: Role[]][] = [
  [0.5, "tsp", ["chilli"]],
  [2, "tbsp", ["softHerb"]],
  [1, "tsp", ["herb", "spice", "sweetSpice"]],
  [1, "tbsp", ["dressing"]],
  [3, "", ["egg"]],
  [50, "g", ["nut", "bakingNut", "driedFruit", "oats"]],
  [100, "g", ["meltingCheese", "crumblyCheese", "ham", "cured"]],
  [150, "g", ["greens", "quickVegetable", "saladVegetable", "soupVegetable", "softFruit"]],
  [250, "g", ["roastingVegetable", "root", "bean", "tofu"]],
];

export const PORTION_SERVES = 4;

export const portionOf = (
  roles: readonly Role[],
): { quantity: number; unit: string } | undefined => {
  const row = PORTIONS.find(([, , some]) => some.some((role) => roles.includes(role)));
  return row && { quantity: row[0], unit: row[1] };
};

/** Tablespoons, for four, of a paste that a dish takes its whole flavour from. */
export const spoonsOfPaste = foodAttribute([
  [4, "miso, pesto"],
  [3, "curry paste, laksa paste"],
  [2, "tamarind paste, chilli bean paste"],
]);
