import {
  alternativesOf,
  describeName,
  descriptorNamed,
  type Food,
  findFoods,
  isSmallWord,
  kinKeys,
  wordsOf,
} from "../foods";
import { RECENT_LINES, remember } from "../remember";
import { findUnit } from "../units";

/** What is known of a name, or of any of several. `food` is the first one's. */
export type Known = { keys: string[]; kin: Set<string>; words: string[]; food?: Food };

const know = (names: string[]): Known => {
  const described = names.map(describeName);
  return {
    keys: described.map(({ foodKey }) => foodKey).filter(Boolean),
    kin: new Set(described.flatMap((description) => [...kinKeys(description)])),
    words: names.flatMap(wordsOf),
    food: described[0]?.food,
  };
};

export const knowSaid = remember(RECENT_LINES, (name) => know(alternativesOf(name)));

export const knowListed = remember(RECENT_LINES, (name) =>
  know(alternativesOf(name).flatMap((choice) => choice.split(/ (?:and|&) /i))),
);

export const knowFoodsIn = remember(RECENT_LINES, (text) =>
  know(findFoods(text).map(({ name }) => name)),
);

/** Whether a word can stand for the name that holds it. "Fresh", "cup" and "with" cannot. */
export const isTelling = (word: string): boolean =>
  !isSmallWord(word) && !descriptorNamed(word) && !findUnit(word)?.size;
