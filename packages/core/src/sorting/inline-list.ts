import { isSmallWord, tagSentence } from "../foods";
import { countWords, isMeasured, namesFood } from "./line";

const OUTSIDE_BRACKETS = "(?![^()]{0,200}\\))";
const COMMA = new RegExp(`[,;] ${OUTSIDE_BRACKETS}(?:and )?`);
const COMMA_OR_AND = new RegExp(`(?:[,;] (?:and )?| and )${OUTSIDE_BRACKETS}`);
const AND_AN_AMOUNT = /(?<=\p{L}) and (?=[\d¼-¾⅐-⅞]|an? )/u;
const CONTINUES = /^(?:or|plus|such as|like|for|to|with|preferably|about) /i;
const NOTHING = /^(?:none|n\/a|nothing|no special)\b/i;

/** "Oxo cube" is a thing that the tables lack, where "cut into cubes" and "beaten" are notes. */
const namesUnknownThing = (part: string): boolean => {
  const [first] = tagSentence(part);
  return (
    first?.kind === "word" &&
    !isSmallWord(first.word) &&
    !/(?:ly|ed|ing)$|^(?:optional|approx|any|more|not)$/.test(first.word) &&
    countWords(part) <= 3
  );
};

/** "2 eggs, beaten, 100 g flour and a lemon": a comma before no food only adds a note. */
export const splitIngredients = (text: string): string[] => {
  const items: string[][] = [];
  const parts = text.replace(/\.$/, "").split(COMMA);
  for (const part of parts.flatMap((between) => between.split(AND_AN_AMOUNT))) {
    const opens =
      isMeasured(part) || (!CONTINUES.test(part) && (namesFood(part) || namesUnknownThing(part)));
    const open = items.at(-1);
    if (open && !opens) open.push(part);
    else items.push([part]);
  }
  return items.map((item) => item.join(", "));
};

/** Whether a line of the list is itself a list. "1 tin tomatoes, 400 g" is not. */
export const holdsSeveral = (text: string): boolean =>
  text.split(COMMA).filter((part) => isMeasured(part) && namesFood(part)).length >= 3;

export const splitTools = (text: string): string[] =>
  text.includes(",") ? text.split(COMMA_OR_AND) : [text];

export const toolName = (text: string): string | undefined =>
  NOTHING.test(text) ? undefined : text.replace(/^(?:an?|1) (?=\p{L})(?!x )|\.$/giu, "").trim();
