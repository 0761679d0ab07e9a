import {
  type AmountTag,
  describeName,
  does,
  isSmallWord,
  isWord,
  type Tag,
  tagSentence,
  tagsAfter,
  wordsOf,
} from "../foods";
import type { Ingredient } from "../schemas";
import { findUnit } from "../units";
import { type Swap, scaleFigure } from "./swaps";

type Line = Pick<Ingredient, "name" | "unit" | "quantity">;

const MOST_WORDS_TO_NOUN = 3;

/** The measured lines that the words after a number name: "2 large roosters", "2 cm of ginger". */
const linesNamedAfter = (tags: readonly Tag[], at: number, lines: Line[]): Line[] => {
  const after = tagsAfter(tags, at, "clause")
    .filter(({ kind, text }) => kind !== "descriptor" && !/^(?:of|the|piece)$/i.test(text))
    .slice(0, MOST_WORDS_TO_NOUN);
  const end = after.findIndex(
    (tag) => tag.kind !== "food" && (tag.kind !== "word" || isSmallWord(tag.word)),
  );
  const last = (end < 0 ? after : after.slice(0, end)).at(-1);
  return lines.filter(
    ({ name, quantity }) =>
      last !== undefined &&
      quantity !== undefined &&
      (last.kind === "food"
        ? describeName(name).food === last.food
        : wordsOf(name).at(-1) === wordsOf(last.text).join()),
  );
};

/** "A tablespoon of oil" is an amount. "A pinch" and "a lemon" are only where the list counts them. */
const isMeant = ({ isImplied, unit }: AmountTag, named: () => Line[]): boolean =>
  !isImplied ||
  (unit !== undefined && !findUnit(unit)?.isLoose) ||
  named().some((line) => findUnit(line.unit) === findUnit(unit));

const grows = (tags: readonly Tag[], at: number, lines: Line[]): boolean => {
  const tag = tags[at];
  const named = (): Line[] => linesNamedAfter(tags, at, lines);
  if (tag?.kind === "amount") return tag.role !== "each" && isMeant(tag, named);
  // The list may count a food that the vocabulary lacks, or measure one by its length.
  if (tag?.kind === "number")
    return tag.isUnknownCount === true && named().some(({ unit }) => !unit);
  return (
    tag?.kind === "size" &&
    findUnit(tag.unit)?.kind === "length" &&
    named().some(({ unit }) => findUnit(unit)?.kind === "length")
  );
};

/** "Lay one tortilla in the pan, and top with 30 g cheese. Repeat." is for one piece of several. */
const isForOnePiece = (tags: readonly Tag[], lines: Line[]): boolean => {
  const repeats = tags.some((tag) => does(tag, "repeats"));
  return tags.some(
    (tag, at) =>
      tag.kind === "amount" &&
      /^(?:an?|one)$/i.test(tag.text) &&
      (repeats || tagsAfter(tags, at, "clause").some((each) => isWord(each, "on", "onto"))) &&
      linesNamedAfter(tags, at, lines).some(({ quantity = 0, unit }) => quantity > 1 && !unit),
  );
};

/** What changes in a step for `ratio` times as many people. Heat, times and sizes never do. */
export const swapsIn = (text: string, lines: Line[], ratio: number): Swap[] => {
  const tags = tagSentence(text);
  if (isForOnePiece(tags, lines)) return [];
  return tags.flatMap((tag, at) =>
    "quantity" in tag && grows(tags, at, lines) ? scaleFigure(text, tags, at, tag, ratio) : [],
  );
};

/** Whether a step's own words give an amount that scales, as "add 200 g rice" does. */
export const namesAnAmount = (text: string, lines: Line[]): boolean =>
  swapsIn(text, lines, 2).length > 0;
