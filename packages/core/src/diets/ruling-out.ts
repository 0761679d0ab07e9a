// The phrases of a wish that rule foods out.
import type { Nearness } from "../foods";
import { FREE, listFrom, withoutWishAfter, withoutWishBefore } from "./lists";
import {
  ABOUT_THE_METHOD,
  AFTER,
  ALLERGY,
  BARE_COMPLAINT,
  BEFORE,
  REPLACING,
  SWAP,
  TAKING_OUT,
} from "./phrases";
import {
  ALLERGIC,
  closing,
  FILLED,
  isAllergen,
  isDenied,
  isFood,
  lengthAt,
  lengthBefore,
  opening,
  spell,
  type Token,
} from "./tokens";

const LEAD_IN = closing(`${BEFORE}${FILLED}`);
/** "No spicy food or nuts". */
const FAR_LEAD_IN = closing(`${BEFORE}(?: [a-z]+){1,2} n?or${FILLED}`);
const TAKING_OUT_LEAD_IN = closing(`${TAKING_OUT}${FILLED}`);
const REPLACING_LEAD_IN = closing(`${REPLACING}${FILLED}`);
const SWAP_START = closing(`(?:${SWAP}(?: out)?|(?:substitute|sub) (?:@ )+for)${FILLED}`);
const SWAP_END = opening("(?:for|with|to|by|into|out|[.,])");
const PARTED_START = closing(`(?:leave|take|cut|keep|substitute|sub)${FILLED}`);
const PARTED_END = opening("(?:out|off|with (?:\\w+ )?@)");
const METHOD = opening(ABOUT_THE_METHOD);
export const WANTING = closing("(?:use|using|add|for|with|to|try)(?: \\w+){0,2}");
const USING = closing("(?:use|using|add)(?: up)?(?: the| some| my)?");
const CLAIMING = /^(?:no|non|without|free from)$/;
const LEAD_OUT = opening(`(?:(?:products?|protein) )?${AFTER}`);
const ANY_ALLERGY = opening(ALLERGY);
const COMPLAINT = opening(BARE_COMPLAINT);

/** The tokens `from` to `to` rule out the foods at these places. */
export type Phrase = {
  foods: number[];
  from: number;
  to: number;
  isClaim?: boolean;
  nearness?: Nearness;
};

/** "Nut-free", "egg and sesame allergy". Nothing at all for "no nut allergy". */
const phraseAfter = (tokens: Token[], list: number[]): Phrase | "denied" | undefined => {
  const last = list.at(-1) ?? 0;
  // "Dairy's out" reads as a plural.
  const isOut =
    isAllergen(tokens[last]) && tokens[last]?.isPlural && tokens[last + 1]?.text === "out";
  const length = isOut && !tokens[last + 2] ? 1 : lengthAt(LEAD_OUT, tokens, last + 1);
  if (length === 0) return undefined;
  const foods = withoutWishBefore(list, tokens);
  const [from = last] = foods;
  const isClaim = lengthAt(FREE, tokens, last + 1) > 0;
  // "No nuts allergy" is a rule with its reason run on, and "no eggs, nut allergy" is two rules.
  const isOneDenial = /^@(?: or @)*$/.test(spell(tokens.slice(list[0], last + 1)));
  const isRunOn = tokens[from - 1]?.text === "no" && (isClaim || tokens[from]?.isPlural);
  if (isOneDenial && isDenied(tokens, from) && !isRunOn) return "denied";
  return { foods, from, to: last + length, isClaim };
};

/** How many tokens lead in to a list, and how widely they mean it. */
const leadInTo = (tokens: Token[], list: number[]): { length: number; nearness?: Nearness } => {
  const [first = 0, end = 0] = [list[0], (list.at(-1) ?? 0) + 1];
  const between = (before: RegExp, after: RegExp): number =>
    end === tokens.length || lengthAt(after, tokens, end) > 0
      ? lengthBefore(before, tokens, first)
      : 0;
  const replacing = lengthBefore(REPLACING_LEAD_IN, tokens, first) || between(SWAP_START, SWAP_END);
  if (replacing > 0) return { length: replacing, nearness: "itself" };

  if (tokens[first - 1]?.text === "low" && isAllergen(tokens[first])) return { length: 1 };

  const length = lengthBefore(LEAD_IN, tokens, first) || lengthBefore(FAR_LEAD_IN, tokens, first);
  const isOneFood =
    tokens[first - 1]?.text === "the" && lengthBefore(ALLERGIC, tokens, first) === 0;
  if (length > 0) return { length, nearness: isOneFood ? "by name" : undefined };
  const parted = end < tokens.length ? between(PARTED_START, PARTED_END) : 0;
  return { length: lengthBefore(TAKING_OUT_LEAD_IN, tokens, first) || parted, nearness: "by name" };
};

/** "No nuts or eggs", "swap the pork for tofu". */
const phraseBefore = (tokens: Token[], list: number[]): Phrase | undefined => {
  const { length, nearness } = leadInTo(tokens, list);
  const from = (list[0] ?? 0) - length;
  // "Don't want no nuts" wants none.
  if (length === 0 || (tokens[from]?.text !== "no" && isDenied(tokens, from))) return undefined;
  const foods = withoutWishAfter(list, tokens);
  const to = foods.at(-1) ?? from;
  if (nearness && lengthAt(METHOD, tokens, to + 1) > 0) return undefined;
  return { foods, from, to, nearness, isClaim: CLAIMING.test(spell(tokens.slice(from, list[0]))) };
};

/** "Use vegan mayo" and "swap the butter for vegan butter" put nobody on a diet. */
const describesOneFood = (tokens: Token[], at: number, earlier: Phrase[]): boolean => {
  const isSwap = earlier.some(({ nearness }) => nearness === "itself");
  return (
    tokens[at]?.thing?.kind === "diet" &&
    tokens[at + 1]?.thing !== undefined &&
    lengthBefore(isSwap ? WANTING : USING, tokens, at) > 0
  );
};

const statedIn = (tokens: Token[]): Phrase[] => {
  const phrases: Phrase[] = [];
  for (let at = 0; at < tokens.length; at++) {
    if (tokens[at]?.leavesOut && !isDenied(tokens, at) && !describesOneFood(tokens, at, phrases)) {
      phrases.push({ foods: [at], from: at, to: at, isClaim: true });
    }
    if (!isFood(tokens[at])) continue;
    const list = listFrom(tokens, at);
    const after = phraseAfter(tokens, list);
    if (after !== "denied") {
      phrases.push(...[phraseBefore(tokens, list), after].filter((phrase) => phrase !== undefined));
    }
    at = list.at(-1) ?? at;
  }
  return phrases;
};

/**
 * With nothing else to go on, a complaint is about the food before it ("Prawns? I'm allergic"), and
 * an allergy about every allergen that is named ("Allergy (peanuts)").
 */
const complaintIn = (tokens: Token[]): Phrase[] => {
  const placeOf = (phrase: RegExp): number =>
    tokens.findIndex((_, at) => lengthAt(phrase, tokens, at) > 0 && !isDenied(tokens, at));
  const food = tokens.slice(0, Math.max(0, placeOf(COMPLAINT))).findLastIndex(isFood);
  const hasAllergy = placeOf(ANY_ALLERGY) >= 0 && !tokens.some((_, at) => isDenied(tokens, at));
  const isMeant = (token: Token, at: number): boolean =>
    food >= 0 && tokens[food]?.thing?.kind !== "dish"
      ? at === food
      : isFood(token) && isAllergen(token) && hasAllergy;
  return tokens.flatMap((token, at) =>
    isMeant(token, at) ? { foods: [at], from: at, to: at } : [],
  );
};

export const phrasesIn = (tokens: Token[]): Phrase[] => {
  const stated = statedIn(tokens);
  return stated.length > 0 ? stated : complaintIn(tokens);
};
