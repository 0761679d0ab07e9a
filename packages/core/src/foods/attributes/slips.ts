import { allFoods, keyOf } from "../vocabulary";
import { allWithRows, type Known, knownAs } from "./lexicon";

/** Whether `typed` is `word` with one letter after the first added, dropped, changed or swapped. */
export const isSlipOf = (typed: string, word: string): boolean => {
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > 1) return false;
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at += 1;
  const [rest, wanted] = [typed.slice(at), word.slice(at)];
  return (
    rest.slice(1) === wanted.slice(1) ||
    rest.slice(1) === wanted ||
    rest === wanted.slice(1) ||
    `${rest[1]}${rest[0]}${rest.slice(2)}` === wanted
  );
};

export const withSingleLetters = (word: string): string => word.replace(/(.)\1+/g, "$1");

/** Shorter words are too often one slip from another word: "better", "button". */
const SHORTEST_DOUBLED = 6;
const SHORTEST_SLIPPED = 8;
const INFLECTED = /(?:ed|ing|ly)$/;

type Spelling = { key: string; singled: string };

let byInitial: Map<string, Spelling[]> | undefined;

const spellingsByInitial = (): Map<string, Spelling[]> => {
  const spellings = new Map<string, Spelling[]>();
  const foods = allFoods().filter(({ shelf }) => shelf !== "tool");
  for (const key of new Set(
    [...foods, ...allWithRows()].flatMap(({ names }) => names.map(keyOf)),
  )) {
    if (key.length < SHORTEST_DOUBLED) continue;
    const same = spellings.get(key.charAt(0)) ?? [];
    same.push({ key, singled: withSingleLetters(key) });
    spellings.set(key.charAt(0), same);
  }
  return spellings;
};

/** The food that an unknown word is a misspelling of: "wallnut", "mozarella", "taramosalata". */
export const knownButMisspelt = (typed: string): Known | undefined => {
  if (typed.length < SHORTEST_DOUBLED || INFLECTED.test(typed)) return undefined;
  byInitial ??= spellingsByInitial();
  const singled = withSingleLetters(typed);
  const meant = byInitial
    .get(typed.charAt(0))
    ?.find(
      ({ key, singled: other }) =>
        other === singled || (key.length >= SHORTEST_SLIPPED && isSlipOf(typed, key)),
    );
  return meant && knownAs([meant.key]);
};
