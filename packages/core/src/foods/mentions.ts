import { RECENT_LINES, RECENT_WORDS, remember } from "../remember";
import { findUnit } from "../units";
import { normName } from "./norm-name";
import type { Shelf } from "./tables";
import { type Food, foodNamed, LONGEST_NAME_WORDS, respell } from "./vocabulary";
import { wordSet } from "./word-set";
import { LETTER, wordsOf } from "./words";

/** A food or tool in a text. `name` is `text.slice(start, end)`. */
export type Mention = {
  name: string;
  normName: string;
  food: Food;
  shelf: Shelf;
  start: number;
  end: number;
};

/** `word` is folded, singular and respelled. */
export type Token = { word: string; start: number; end: number; endsPhrase: boolean };

const TOKEN = new RegExp(`[${LETTER}][${LETTER}'\u2019]*|&`, "g");
const JOINS_WORDS = /^[ \u00a0\u2010\u2011-]/;
/** Spacing does not count within a name, but "be an" is no bean and "so up" no soup. */
const SMALL_WORDS = wordSet("a an and at be in it me of on or so the to up");

const spell = remember(RECENT_WORDS, (written): string => respell(wordsOf(written).join("")));
const normOf = remember(RECENT_WORDS, normName);

export const tokensOf = (text: string): Token[] =>
  Array.from(text.matchAll(TOKEN), ({ 0: written, index: start }) => {
    const end = start + written.length;
    return { word: spell(written), start, end, endsPhrase: !JOINS_WORDS.test(text.charAt(end)) };
  });

const longestAt = (tokens: Token[], from: number): { food: Food; to: number } | undefined => {
  const words: string[] = [];
  let longest: { food: Food; to: number } | undefined;
  for (const { word, endsPhrase } of tokens.slice(from, from + LONGEST_NAME_WORDS)) {
    words.push(word);
    const isSmall = SMALL_WORDS.has(word);
    if (isSmall && words.length === 1) break;
    const food = isSmall ? undefined : foodNamed(words);
    if (food) longest = { food, to: from + words.length - 1 };
    if (endsPhrase) break;
  }
  return longest;
};

/** The "g" of "50 g oats" opens no goat, and the "gram" of "200 gram flour" no gram flour. */
const isMeasure = ({ word, start }: Token, text: string): boolean =>
  /[\d¼-¾⅐-⅞]/.test(text.charAt(start - 2)) &&
  findUnit(word)?.size !== undefined &&
  text.charAt(start + word.length) !== "-";

/** One pass finds foods and tools, so that a rice cooker is not also rice. */
export const mentionsAmong = (tokens: Token[], text: string): Mention[] => {
  const mentions: Mention[] = [];
  let taken = -1;
  tokens.forEach((token, at) => {
    const match = at > taken && !isMeasure(token, text) ? longestAt(tokens, at) : undefined;
    if (!match) return;
    taken = match.to;
    const { start } = token;
    const end = tokens[taken]?.end ?? start;
    const name = text.slice(start, end);
    const { food } = match;
    mentions.push({ name, normName: normOf(name), food, shelf: food.shelf, start, end });
  });
  return mentions;
};

const findMentions = remember(RECENT_LINES, (text) => mentionsAmong(tokensOf(text), text));

/** The foods that a text mentions, in order. The longest name wins: peanut butter is not butter. */
export const findFoods = (text: string): Mention[] =>
  findMentions(text).filter(({ shelf }) => shelf !== "tool");

export const findTools = (text: string): Mention[] =>
  findMentions(text).filter(({ shelf }) => shelf === "tool");
