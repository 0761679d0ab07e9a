import { isSmallWord } from "../language/nouns";
import { LONGEST_NAME_WORDS } from "../vocabulary";
import { wordSet } from "../word-set";
import { type Known, knownAs, knownNamed } from "./lexicon";
import { isAmong, isNumber, joinedAt, joinedBefore, type Word } from "./phrase-words";
import { knownButMisspelt } from "./slips";
import { TELLING_ENDINGS, TELLING_WORDS } from "./tables/context-words";

/** A known name over the words `from` to `to`, both included. */
export type Sighting = { known: Known; from: number; to: number };

/** After a number these measure: "200 gram flour" is wheat flour, and "1 cup cake flour" no cupcake. */
const ALSO_UNITS = wordSet("g gram grams cup cups pound pounds");

const SHORTEST_HALF = 3;

/**
 * A name of one word is not made of a scrap and a word: "50 g oats" is no goat, though "V8" is V8.
 * And a small word starts only a name that is spelled with it: "all purpose flour".
 */
const isChanceJoin = ({ names }: Known, [first, ...rest]: Word[]): boolean => {
  if (!first || rest.every(({ gap }) => gap === "")) return false;
  if (isSmallWord(first.plain)) return !names.some((name) => name.startsWith(`${first.plain} `));
  const hasScrap = [first, ...rest].some(({ plain }) => plain.length < SHORTEST_HALF);
  return hasScrap && !names.some((name) => name.includes(" "));
};

/** The longest name that starts at a word. Spacing does not count, but "be an" is no bean. */
export const longestFrom = (words: Word[], from: number): Sighting | undefined => {
  const first = words[from];
  if (!first || (isNumber(words[from - 1]) && isAmong(first, ALSO_UNITS))) return undefined;
  const [keys, plains]: [string[], string[]] = [[], []];
  let longest: Sighting | undefined;
  for (let to = from; to < from + LONGEST_NAME_WORDS; to++) {
    const word = to === from ? first : joinedAt(words, to);
    if (!word) break;
    keys.push(word.key);
    plains.push(word.plain);
    // Spelled apart, "cous cous" would lose an "s" from each half.
    const known = isSmallWord(word.plain) ? undefined : (knownAs(keys) ?? knownAs(plains));
    if (known && !isChanceJoin(known, words.slice(from, to + 1))) longest = { known, from, to };
  }
  return longest;
};

const LONGEST_COMPOUND = 24;

/** The foods in a word that no table lists: "prawnburger", "almondy", "wallnut". */
const foodsInWord = ({ key }: Word, before: Word | undefined): Known[] => {
  const misspelt =
    knownButMisspelt(key) ??
    (before && key.length > SHORTEST_HALF * 2 ? knownButMisspelt(before.key + key) : undefined);
  if (misspelt) return [misspelt];
  for (
    let cut = Math.min(key.length, LONGEST_COMPOUND) - SHORTEST_HALF;
    cut >= SHORTEST_HALF;
    cut--
  ) {
    const [first, second] = [knownAs([key.slice(0, cut)]), knownAs([key.slice(cut)])];
    if (first && second) return [first, second];
  }
  const told =
    TELLING_WORDS.find((name) => key.includes(name)) ??
    TELLING_ENDINGS.find((name) => key.endsWith(name));
  return told ? [knownNamed(told)] : [];
};

/**
 * Every name that lies within no longer one. Names that overlap both count, so "almond milk
 * chocolate" is almond milk and milk chocolate.
 */
export const sightingsIn = (words: Word[]): Sighting[] => {
  const sightings: Sighting[] = [];
  let reached = -1;
  words.forEach((word, at) => {
    const longest = longestFrom(words, at);
    if (longest && longest.to > reached) {
      sightings.push(longest);
      reached = longest.to;
    } else if (at > reached) {
      sightings.push(
        ...foodsInWord(word, joinedBefore(words, at)).map((known) => ({ known, from: at, to: at })),
      );
    }
  });
  return sightings;
};
