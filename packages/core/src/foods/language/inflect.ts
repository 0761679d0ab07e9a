import { pairsOf } from "../word-set";
import {
  F_TO_VES,
  IRREGULAR_WORDS,
  KEEP_E,
  MAY_TAKE_ES,
  SINGULARS_IN_S,
  TAKE_ES,
  UNCHANGING,
} from "./tables/plurals";

const endingIn = (words: Iterable<string>, suffix = ""): RegExp =>
  new RegExp(`(${[...words].join("|")})${suffix}$`);

const PLURAL_OF = new Map(pairsOf(IRREGULAR_WORDS));
const SINGULAR_OF = new Map([...PLURAL_OF].map(([one, several]) => [several, one]));
const ALREADY_SINGULAR = endingIn(SINGULARS_IN_S);
const HISSES = "ch|sh|x|ss|tz";
const IN_US_OR_IS = [...SINGULARS_IN_S].filter((word) => /[ui]s$/.test(word));
const stemOf = (word: string): string => word.replace(/fe?$/, "");

/** The first that fits applies. They look only at endings, so "bayleaves" works like "leaves". */
type Rules = [ending: RegExp, replacement: string][];

const TO_SINGULAR: Rules = [
  [endingIn([...TAKE_ES, ...MAY_TAKE_ES], "es"), "$1"],
  [endingIn(KEEP_E, "s"), "$1"],
  [/ies$/, "y"],
  ...[...F_TO_VES].map((word): Rules[number] => [endingIn([stemOf(word)], "ves"), word]),
  [endingIn(["o", HISSES, ...IN_US_OR_IS], "es"), "$1"],
  [/s$/, ""],
];

const TO_PLURAL: Rules = [
  [endingIn(UNCHANGING), "$1"],
  [endingIn([...TAKE_ES, HISSES]), "$1es"],
  [endingIn([...F_TO_VES].map(stemOf), "fe?"), "$1ves"],
  [/([^aeiou])y$/, "$1ies"],
  [/([^s])$/, "$1s"],
];

const byRules = (word: string, rules: Rules): string => {
  const rule = rules.find(([ending]) => ending.test(word));
  return rule ? word.replace(...rule) : word;
};

/** The singular of one lower-case word. General libraries give "chilly", "cooky" and "molass". */
export const singular = (word: string): string => {
  const irregular = SINGULAR_OF.get(word);
  if (irregular) return irregular;
  if (word.length < 3 || !word.endsWith("s") || ALREADY_SINGULAR.test(word)) return word;
  // Most plurals end here, and are spared the rules.
  if (!word.endsWith("es")) return word.endsWith("ss") ? word : singular(word.slice(0, -1));
  return singular(byRules(word, TO_SINGULAR));
};

/** The plural of one lower-case word, which may be plural already. */
export const plural = (word: string): string =>
  singular(word) === word ? (PLURAL_OF.get(word) ?? byRules(word, TO_PLURAL)) : word;

/** A word as it reads after a count, in the case that it was written in. */
export const wordForCount = (word: string, count: number): string => {
  const lower = word.toLowerCase();
  const form = count > 1 ? plural(lower) : singular(lower);
  const kept = [...form].findIndex((letter, at) => letter !== lower[at]);
  const stem = word.slice(0, kept < 0 ? form.length : kept);
  const ending = form.slice(stem.length);
  return stem + (word === word.toUpperCase() ? ending.toUpperCase() : ending);
};
