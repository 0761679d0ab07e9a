import { singular } from "../language/inflect";
import { respell } from "../vocabulary";
import { foldText, LETTER } from "../words";

/** A word, with what parts it from the one before. */
export type Word = {
  /** Folded. */
  plain: string;
  /** Also singular. */
  single: string;
  /** Also respelled, as names are keyed. */
  key: string;
  start: number;
  end: number;
  gap: string;
  /** Only a space or a hyphen stands before it. */
  isJoined: boolean;
};

const WORD = new RegExp(
  `\\d+|[${LETTER.replace("0-9", "")}](?:[${LETTER.replace("0-9", "")}\\u0300-\\u036f'\u2019\u00ad\u200b])*|[&+]`,
  "g",
);
const INVISIBLE = /[\u00ad\u200b]/g;
const JOINS = /^(?:[ \t\u00a0*_"\u201c\u201d]*|[\u2010\u2011-])$/;

export const wordsIn = (text: string): Word[] => {
  let last = 0;
  return Array.from(text.matchAll(WORD), ({ 0: written, index: start }, at) => {
    const plain = /^[&+]$/.test(written) ? "and" : foldText(written.replace(INVISIBLE, ""));
    const single = singular(plain);
    const gap = text.slice(last, start);
    last = start + written.length;
    const isJoined = at > 0 && JOINS.test(gap);
    return { plain, single, key: respell(single), start, end: last, gap, isJoined };
  });
};

/** The word at `at`, if it is in the same phrase as the one before it. */
export const joinedAt = (words: Word[], at: number): Word | undefined =>
  words[at]?.isJoined ? words[at] : undefined;

/** The word before the one at `at`, if they are in one phrase. */
export const joinedBefore = (words: Word[], at: number): Word | undefined =>
  words[at]?.isJoined ? words[at - 1] : undefined;

export const isAmong = (word: Word | undefined, set: ReadonlySet<string>): boolean =>
  word !== undefined && set.has(word.plain);

export const isNumber = (word: Word | undefined): boolean => /^\d/.test(word?.plain ?? "");
