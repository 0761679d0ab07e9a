import { isWord, type Tag, tagSentence, tagsAfter, tagsBefore } from "../foods";
import { packNamedBy } from "../lines";
import type { Ingredient } from "../schemas";
import { findUnit } from "../units";
import { scaleFigure, withSwaps } from "./swaps";

type Line = Pick<Ingredient, "unit" | "note" | "noteLeads">;

const LEADS_TO_A_COUNT = [
  "about",
  "approx",
  "approximately",
  "around",
  "from",
  "plus",
  "or",
  "and",
  "with",
  "of",
  "use",
];
const COUNTS_NO_FOOD = ["proof", "count", "ct", "x", "by", "that", "with", "is", "for", "times"];
const IN_ADDITION = ["plus", "total", "all", "or", "with"];

/** Whether a number in a line's note is an amount of food, and not a size or a pack's weight. */
const grows = (tags: readonly Tag[], at: number, line: Line): boolean => {
  const tag = tags[at];
  const [before, after] = [tagsBefore(tags, at, "clause"), tagsAfter(tags, at, "clause")];
  const lineKind = findUnit(line.unit)?.kind;
  const says = (words: string[]): boolean =>
    [...before, ...after].some((each) => isWord(each, ...words));

  // In "1 can (400 g)" the weight is the can's, however many cans there are.
  if ((lineKind === "pack" || packNamedBy(line)) && !says(IN_ADDITION)) return false;
  // A length is a size, unless the line itself is measured in it: "2 cm (1 in) ginger".
  if (tag?.kind === "size") return lineKind === "length" && tag.start === 1;
  if (tag?.kind === "amount") return tag.role !== "each" && !tag.isImplied;
  // The count of "about 2 large" is of the line's own food.
  return (
    tag?.kind === "number" &&
    tag.isUnknownCount === true &&
    (before.length === 0 ||
      isWord(before[0], ...LEADS_TO_A_COUNT) ||
      /^roughly$/i.test(before[0]?.text ?? "")) &&
    (tag.unit !== undefined ||
      (after[0]?.start === tag.end + 1 && !isWord(after[0], ...COUNTS_NO_FOOD)))
  );
};

/** Scales the amounts in a note, so that "1 cup (240 ml)" never becomes "2 cups (240 ml)". */
export const scaleNote = (line: Line & { note: string }, ratio: number): string => {
  const tags = tagSentence(line.note);
  const swaps = tags.flatMap((tag, at) =>
    "quantity" in tag && grows(tags, at, line) ? scaleFigure(line.note, tags, at, tag, ratio) : [],
  );
  return withSwaps(line.note, swaps);
};
