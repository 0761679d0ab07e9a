import { RECENT_LINES, remember } from "../remember";
import { singular } from "./language/inflect";

const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`\u00b4\u2018\u2019\u02bc]/g;
/** Letters that carry no separable accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};
const SPECIAL_LETTERS = /[ßæœøłđı]/g;

/** Letters and digits of any script; emoji and punctuation fall between the ranges. */
export const LETTER = "a-zA-Z0-9\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff";
const WORD = new RegExp(`[${LETTER}]+`, "g");

/** Lower case, with no accents or apostrophes. */
export const foldText = (text: string): string => {
  const bare = text.replace(APOSTROPHES, "");
  if (!NOT_ASCII.test(bare)) return bare.toLowerCase();
  return bare
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(APOSTROPHES, "")
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
};

/** The folded, singular words of a text: "Goat's Cheeses" gives "goat" and "cheese". */
export const wordsOf = (text: string): string[] =>
  (foldText(text).replaceAll("&", " and ").match(WORD) ?? []).map(singular);

/** The same for a name, in spoken order: "mustard, Dijon" and "Milk (oat)" put the kind last. */
export const nameWords = remember(RECENT_LINES, (name): readonly string[] => {
  const cut = name.search(name.trimEnd().endsWith(")") ? /[,(]/ : /,/);
  return wordsOf(cut < 0 ? name : `${name.slice(cut)} ${name.slice(0, cut)}`);
});

export const hasOnlyWords = (text: string, words: readonly string[]): boolean =>
  wordsOf(text).every((word) => words.includes(word));

export const isPlural = (name: string): boolean => {
  const last = foldText(name).match(WORD)?.at(-1) ?? "";
  return singular(last) !== last;
};

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
