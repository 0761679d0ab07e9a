import { DAIRY } from "./dairy";
import { DRINKS } from "./drinks";
import { FRUIT, NUTS } from "./fruit";
import { GRAINS, PULSES } from "./grains";
import { MEAT, SEAFOOD } from "./meat";
import { PANTRY } from "./pantry";
import { HERBS, SPICES } from "./seasonings";
import { TOOLS } from "./tools";
import { LEAVES, VEGETABLES } from "./vegetables";

/**
 * The vocabulary of foods and tools, and how they are kin. Names are lower case with no accents or
 * punctuation, and a line that ends in a comma goes on, indented, on the next.
 *
 *     okra/bhindi, kohlrabi          two foods; the first has two names
 *     pasta > penne, fusilli         kinds: penne serves for pasta, and "penne pasta" is penne
 *     flour > *plain _, bread _      _ is the heading; * marks what the heading alone usually means
 *     egg => _ yolk, _ white         what can be had from the heading
 *     sauce: fish _, oyster _        a shared word, and no kinship
 *
 * A food stays on the shelf that names it first. Substitutes (lime for lemon) are not kin.
 */
export const SHELVES = [
  ["herb", HERBS],
  ["spice", SPICES],
  ["leaf", LEAVES],
  ["vegetable", VEGETABLES],
  ["fruit", FRUIT],
  ["nut", NUTS],
  ["pulse", PULSES],
  ["meat", MEAT],
  ["seafood", SEAFOOD],
  ["dairy", DAIRY],
  ["grain", GRAINS],
  ["pantry", PANTRY],
  ["drink", DRINKS],
  ["tool", TOOLS],
] as const;

export type Shelf = (typeof SHELVES)[number][0];
