// A wish as tokens, and phrases matched against them.
import {
  type Avoidable,
  descriptorNamed,
  isSlipOf,
  isSmallWord,
  type WishWord,
  wishWordsOf,
  withSingleLetters,
} from "../foods";
import { ALLERGIC_TO, DENIAL, FILLER, OFTEN_MISTYPED, WITHIN_DENIAL } from "./phrases";

/** A word or a mark of a wish. `text` is "@" for a food and "#" for a diet, so that phrases can be matched around it. */
export type Token = Pick<WishWord, "start" | "end" | "thing" | "leavesOut"> & {
  text: string;
  isPlural?: boolean;
};

const markIn = (gap: string): string | undefined => {
  if (/[.!?;\n]/.test(gap)) return ".";
  if (/[,()\u2013\u2014]| -|- /.test(gap)) return ",";
  return /[:/]/.exec(gap)?.[0];
};

const mended = (word: string): string =>
  OFTEN_MISTYPED.includes(word)
    ? word
    : (OFTEN_MISTYPED.find((meant) =>
        isSlipOf(withSingleLetters(word), withSingleLetters(meant)),
      ) ?? word);

const wordTokensOf = (text: string): Token[] =>
  wishWordsOf(text).flatMap(({ plain, gap, ...word }, at, all) => {
    // "No salted peanuts" is taken for no peanuts at all, which is the safe reading.
    const isDetail =
      all[at + 1]?.thing?.kind === "allergen" &&
      plain !== "low" &&
      descriptorNamed(plain) !== undefined;
    const spelled = isDetail ? "any" : mended(plain);
    const token = { ...word, text: word.thing ? (word.leavesOut ? "#" : "@") : spelled };
    const mark = at > 0 ? markIn(gap) : undefined;
    return mark ? [{ text: mark, start: word.start, end: word.start }, token] : [token];
  });

/** No phrase is longer, which keeps reading linear. */
const REACH = 9;

export const spell = (tokens: Token[]): string => tokens.map(({ text }) => text).join(" ");

export const opening = (source: string): RegExp => new RegExp(`^${source}(?= |$)`);
export const closing = (source: string): RegExp => new RegExp(`(?:^| )(${source})$`);

/** How many tokens from `at` on a phrase takes up. */
export const lengthAt = (phrase: RegExp, tokens: Token[], at: number): number =>
  phrase.exec(spell(tokens.slice(at, at + REACH)))?.[0].split(" ").length ?? 0;

/** How many tokens before `at` a phrase takes up. */
export const lengthBefore = (phrase: RegExp, tokens: Token[], at: number): number =>
  phrase.exec(spell(tokens.slice(Math.max(0, at - REACH), at)))?.[1]?.split(" ").length ?? 0;

export const FILLED = `(?: ${FILLER})*`;
const DENIED = closing(`${DENIAL}(?: ${WITHIN_DENIAL})*`);
export const ALLERGIC = closing(`${ALLERGIC_TO}${FILLED}`);

/** Two denials cancel: "nothing that isn't vegan". */
export const isDenied = (tokens: Token[], at: number): boolean => {
  const length = lengthBefore(DENIED, tokens, at);
  return length > 0 && !isDenied(tokens, at - length);
};

export const isFood = (token: Token | undefined): boolean => token?.text === "@";
export const isAllergen = (token: Token | undefined): boolean => token?.thing?.kind === "allergen";

export const isGroup = (token: Token | undefined): boolean =>
  isAllergen(token) || token?.thing?.kind === "family";

const NOT_FOODS = /^(?:anything|nothing|everything|something|things|both|either|cooking|effort)$/;

/** "Allergic to annona" is a rule though the tables lack the food. */
const unlistedAllergen = (token: Token, at: number, tokens: Token[]): Avoidable | undefined => {
  const length = /^[a-z]{3,}$/.test(token.text) ? lengthBefore(ALLERGIC, tokens, at) : 0;
  const isWord = length > 0 && !isSmallWord(token.text) && !NOT_FOODS.test(token.text);
  const isLast = /^(?:[.,]|and|or|so|but|)$/.test(tokens[at + 1]?.text ?? "");
  return isWord && isLast ? { name: token.text, kind: "food", covers: [] } : undefined;
};

export const tokensOf = (text: string): Token[] =>
  wordTokensOf(text).map((token, at, all) => {
    const thing = unlistedAllergen(token, at, all);
    return thing ? { ...token, thing, text: "@" } : token;
  });
