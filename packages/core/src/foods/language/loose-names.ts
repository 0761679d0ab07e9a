import { foodAttribute } from "../attributes/attribute";
import type { Food } from "../vocabulary";
import {
  ANIMALS,
  COLLECTIVES,
  FLAVOURED,
  MIXTURES,
  NEVER_SHORT_FOR,
  PACKING,
  PARTICULARS,
  TAKE_IN_DRIED_HERBS,
} from "./tables/loose-names";

/** How a step may speak of a listed food. Each name here is given as its folded, singular words. */
type Words = readonly string[];

const pairs = (table: ReadonlyMap<string, string[]>, said: Words, listed: Words): boolean =>
  table.get(said.join(" "))?.some((word) => listed.includes(word)) ?? false;

const isAnotherAnimal = (said: Words, listed: Words): boolean =>
  ANIMALS.has(said.join(" ")) && listed.some((word) => ANIMALS.has(word));

/** Whether `said` is a loose word for a listed food, as "the sausage" is for kielbasa. */
export const isLooseNameFor = (said: Words, listed: Words): boolean =>
  pairs(PARTICULARS, said, listed) && !isAnotherAnimal(said, listed);

/** "The butter" is never the peanut butter, though "the milk" may be the coconut milk. */
export const isNeverShortFor = (said: Words, listed: Words): boolean =>
  pairs(NEVER_SHORT_FOR, said, listed);

export const isOnlyFlavoured = (name: Words): boolean => name.some((word) => FLAVOURED.has(word));

export const isMixture = (name: Words): boolean => name.some((word) => MIXTURES.has(word));

export const comesPackedIn = (listed: Words, [food, form = ""]: Words): boolean =>
  PACKING.has(form) && listed.join(" ").endsWith(` in ${food}`);

const TAKEN_IN = new Map(
  COLLECTIVES.flatMap(([words, foods]) => {
    const isAmong = foodAttribute([[true, foods]]);
    return words.split(" ").map((word) => [word, isAmong] as const);
  }),
);

export const isCollective = (word: string): boolean => TAKEN_IN.has(word);

/** Whether a singular word takes in this food among others, as "the spices" do cumin. */
export const takesIn = (word: string, food: Food, listed: Words): boolean => {
  const isDriedHerb = food.shelf === "herb" && listed.includes("dried");
  return TAKEN_IN.get(word)?.(food) ?? (isDriedHerb && TAKE_IN_DRIED_HERBS.has(word));
};
