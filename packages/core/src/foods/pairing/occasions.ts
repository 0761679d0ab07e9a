import { wordsOf } from "../words";
import type { Cuisine } from "./cuisines";

export type Meal =
  | "breakfast"
  | "lunch"
  | "dinner"
  | "packed"
  | "side"
  | "snack"
  | "pudding"
  | "cake"
  | "baking"
  | "drink";

const MEALS: Record<Meal, string> = {
  packed: "packed, lunchbox, picnic",
  breakfast: "breakfast, brunch, morning",
  lunch: "lunch, light, starter",
  dinner: "dinner, supper, tonight, main, weeknight, evening",
  side: "side",
  snack: "snack, nibble",
  cake: "cake",
  pudding: "pudding, dessert, pud, afters, sweet, treat",
  baking: "baking",
  drink: "drink",
};

const CUISINES: Record<Cuisine, string> = {
  european: "european",
  middleEastern: "lebanese, turkish, moroccan, persian",
  southAsian: "indian, pakistani",
  eastAsian: "chinese, asian",
  latin: "mexican",
};

const QUICK = "quick, quickly, fast, speedy, hurry, rush, minute, min";

/** Words of a wish that ask for nothing in particular. */
const FILLERS = `a, an, the, some, something, anything, any, i, im, we, me, my, our, us, it, is, am, are, has, have,
  got, want, need, would, like, can, could, to, for, of, with, and, or, in, on, from, up, use, using, make, cook, eat,
  please, what, that, dish, meal, food, recipe, idea, easy, simple, nice, good, tasty, family, people, kid, leftover,
  left, over, today, under, one, two, three, four, five, six, son, daughter, wife, husband, partner`;

const wordsIn = (list: string): Set<string> => new Set(wordsOf(list));

const keyFor = <Key extends string>(table: Record<Key, string>, words: string[]): Key | undefined =>
  (Object.keys(table) as Key[]).find((key) => words.some((word) => wordsIn(table[key]).has(word)));

export type Occasion = {
  meal?: Meal;
  cuisine?: Cuisine;
  isQuick: boolean;
  /** Whether it says more than these, which only a model can make sense of. */
  saysMore: boolean;
};

/** When and how the cook wants to eat, from the words of a wish that name no food, tool or dish. */
export const readOccasion = (text: string): Occasion => {
  const words = wordsOf(text).filter((word) => !/^\d+$/.test(word));
  const known = wordsIn(
    [FILLERS, QUICK, ...Object.values(MEALS), ...Object.values(CUISINES)].join(),
  );
  return {
    meal: keyFor(MEALS, words),
    cuisine: keyFor(CUISINES, words),
    isQuick: words.some((word) => wordsIn(QUICK).has(word)),
    saysMore: words.some((word) => !known.has(word)),
  };
};
