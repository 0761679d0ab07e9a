import { RECENT_LINES, remember } from "../remember";
import type { ItemKind } from "../schemas";
import { TOOL_ENDINGS } from "./tables/tools";
import { isPiece, isPieceOf, isTrait } from "./traits";
import { type Food, foodNamed, LONGEST_NAME_WORDS, respell } from "./vocabulary";
import { nameWords } from "./words";

/** A name taken apart: "organic cod fillets" is cod, with the traits "organic" and "fillet". */
export type Description = {
  /** The same for every name of one food, listed or not. */
  foodKey: string;
  food?: Food;
  traits: string[];
};

const spelledWords = (name: string): string[] => nameWords(name).map(respell);

/** Joins "low fat" into one trait, and gives a flavour its one name: aubergine dip, eggplant dip. */
const traitsOf = (words: string[]): string[] => {
  const traits: string[] = [];
  for (const word of words) {
    const pair = `${traits.at(-1)}${word}`;
    if (isTrait(pair)) traits[traits.length - 1] = pair;
    else if (!/^(and|but)$/.test(word))
      traits.push(isTrait(word) ? word : (foodNamed([word])?.id ?? word));
  }
  return traits;
};

/** English puts the thing itself last, so the longest listed ending is the food. */
const splitAtFood = (words: string[]): { food?: Food; before: string[] } => {
  for (let at = Math.max(0, words.length - LONGEST_NAME_WORDS); at < words.length; at++) {
    const food = foodNamed(words.slice(at));
    if (food) return { food, before: words.slice(0, at) };
  }
  return { before: words };
};

const describeWords = (words: string[]): Description => {
  const { food, before } = splitAtFood(words);
  const last = words.at(-1) ?? "";
  if (words.length > 1 && before.length >= words.length - 1 && isPiece(last)) {
    const whole = describeWords(words.slice(0, -1));
    const isNamed = whole.food !== undefined || (food === undefined && whole.foodKey !== "");
    if (isNamed && isPieceOf(last, whole.food?.shelf)) {
      return { ...whole, traits: [...whole.traits, last] };
    }
  }
  const traits = traitsOf(before);
  // "Coriander (cilantro)" only says it twice.
  if (food) return { foodKey: food.id, food, traits: traits.filter((trait) => trait !== food.id) };
  return {
    foodKey: traits.filter((trait) => !isTrait(trait)).join(""),
    traits: traits.filter(isTrait),
  };
};

/** "Tuna in oil" is tuna, and "leg of lamb" is lamb leg. */
const thingLast = (words: string[]): string[] => {
  if (splitAtFood(words).before.every(isTrait)) return words;
  const end = words.findIndex((word, at) => at > 0 && /^(in|with|for|from)$/.test(word));
  const kept = end > 0 && !isTrait(`${words[end - 1]}in`) ? words.slice(0, end) : words;
  const of = kept.indexOf("of");
  if (of < 1) return kept;
  return [...kept.slice(0, of - 1), ...kept.slice(of + 1), ...kept.slice(of - 1, of)];
};

/** Names run to a dozen words; more is prose, and would only cost time. */
const MOST_WORDS = 16;

export const describeName = remember(
  RECENT_LINES,
  (name): Description => describeWords(thingLast(spelledWords(name).slice(0, MOST_WORDS))),
);

/** The food that the vocabulary lists under just this name. */
export const listedFood = (name: string): Food | undefined => foodNamed(spelledWords(name));

export const guessKind = (name: string): ItemKind => {
  const { food } = describeName(name);
  const isTool = food ? food.shelf === "tool" : TOOL_ENDINGS.has(nameWords(name).at(-1) ?? "");
  return isTool ? "tool" : "ingredient";
};

/** Whether a text only says what a food is like, as "low-fat" and "red, dried" do. */
export const isOnlyTraits = (text: string): boolean => traitsOf(spelledWords(text)).every(isTrait);
