import { foodAttribute } from "../attributes/attribute";
import {
  COMPONENT_WORDS,
  GREASED,
  GREASES,
  MADE_THINGS,
  NAMED_AFTER_A_FOOD,
  NOT_POURED,
  POURED,
  VAGUE_FOODS,
} from "./tables/nouns";
import { CONJUNCTIONS, DETERMINERS, PREPOSITIONS, PRONOUNS } from "./tables/small-words";

/** Whether a lower-case word names a part of a dish, and so may head its lines: "filling". */
export const isDishPart = (word: string): boolean => COMPONENT_WORDS.has(word);

/** Whether a singular word names what a recipe makes on the way: "batter". */
export const isMadeThing = (word: string): boolean => MADE_THINGS.has(word);

/** Whether a singular word, alone, points back at foods already named: "the juice". */
export const isVagueFood = (word: string): boolean => VAGUE_FOODS.has(word);

/** Whether a food before this singular word only says which one it is: the "mixture" of "egg mixture". */
export const isNamedAfterAFood = (word: string): boolean => NAMED_AFTER_A_FOOD.has(word);

export const isGrease = foodAttribute([[true, GREASES]]);

export const isPoured = foodAttribute([
  [true, POURED],
  [false, NOT_POURED],
]);

export const isGreased = (word: string): boolean => GREASED.has(word);

/** Whether a lower-case word is only grammar: "the", "with", "and", "them". */
export const isSmallWord = (word: string): boolean =>
  [DETERMINERS, PREPOSITIONS, CONJUNCTIONS, PRONOUNS].some((words) => words.has(word));
