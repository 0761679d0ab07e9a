import { tagSentence, tagsOf } from "../foods";
import type { Sourced } from "./ledger";
import {
  asLabel,
  countWords,
  endsSentence,
  isChatter,
  isCountedFood,
  isProse,
  isTool,
  type Line,
  namesFood,
} from "./line";
import { isAssistantTalk } from "./talk";

const LONGEST_TITLE = 150;

type Known = { title: boolean; listFollows: boolean };

export type Lead = {
  title?: Sourced;
  /** What stands above the recipe. Only its sentences describe the dish. */
  above: { line: Line; describes: boolean }[];
  rest: Line[];
};

const isTitleCase = (text: string): boolean => !/ \p{Ll}\p{L}{3}|\d ?\p{Ll}/u.test(text);

/** Two measured foods in a row are a list, heading or not. */
export const endsInList = (lines: Line[]): boolean =>
  lines.length >= 2 && lines.slice(-2).every(isCountedFood) && !canBeTitle(lines.at(-2));

/** A sentence that gives amounts is the recipe itself, however it opens. */
const measuresFoods = (line: Line): boolean =>
  isProse(line) && tagsOf(tagSentence(line.text), "amount").filter(({ of }) => of).length >= 2;

const canBeTitle = (line: Line | undefined): boolean => {
  if (!line || line.marker || line.text === "" || line.text.length > LONGEST_TITLE) return false;
  if (measuresFoods(line) || /https?:/.test(line.text)) return false;
  if (line.prominent) return !/^for the /i.test(line.text);
  // "7 Layer Dip" and "15 Bean Soup" are dishes; "2 eggs" is not.
  if (line.shape === "measured") return isTitleCase(line.text) && countWords(line.text) >= 4;
  if (line.shape === "label") return !/^(?:for|to) /i.test(line.text);
  if (line.text.endsWith(":")) return false;
  return !endsSentence(line.text) || (line.shape === "phrase" && !line.text.endsWith("."));
};

const findTitle = (lines: Line[], { listFollows }: Known): Line | undefined => {
  const isRecipe = (line: Line): boolean =>
    !canBeTitle(line) && (isCountedFood(line) || line.shape === "instruction");
  const end = listFollows ? -1 : lines.findIndex(isRecipe);
  const candidates = (end < 0 ? lines : lines.slice(0, end)).filter(canBeTitle);
  // Above the list's own heading, even "5 spice chicken" is no ingredient.
  const numbered = listFollows && lines[0]?.shape === "measured" ? lines[0] : undefined;
  const prominent = candidates.find(
    (line) => line.prominent && (listFollows || line === candidates[0]),
  );
  return prominent ?? candidates[0] ?? numbered;
};

/** "Rice 320 g", as many languages put it. */
const endsInAmount = (line: Line | undefined): boolean =>
  line?.shape === "phrase" &&
  /\p{L}[ :–-]{0,3}\d[\d.,/–-]{0,6} ?\p{L}{0,5}(?: \([^()]*\))?$/u.test(line.text);

const belongsToList = (line: Line): boolean =>
  line.marker === "bullet" ||
  line.shape === "label" ||
  (line.shape === "phrase" &&
    !isChatter(line) &&
    !isTool(line) &&
    (namesFood(line.text) || endsInAmount(line) || !/[\d.!?]/.test(line.text)));

/** Where the recipe starts among lines that no heading introduced. */
const findStart = (lines: Line[], from: number): number => {
  const opens = (line: Line): boolean =>
    (line.shape === "measured" && !isTool(line)) || line.marker !== undefined;
  const first = (test: (line: Line, index: number) => boolean): number =>
    lines.findIndex((line, index) => index >= from && test(line, index));
  const pairs = (line: Line, index: number): boolean =>
    endsInAmount(line) && endsInAmount(lines[index + 1]);
  const candidates = [
    first((line, index) => opens(line) || (pairs(line, index) && namesFood(line.text))),
    first(pairs),
    first((line) => line.shape === "instruction"),
    first(measuresFoods),
  ];
  let start = candidates.find((index) => index >= 0) ?? lines.length;
  // A line with a gap on both sides is no part of a close list below it.
  const isGap = (at: number): boolean =>
    lines[at]?.afterBlank === true &&
    lines[at + 1]?.afterBlank === false &&
    lines[at]?.shape === "measured" &&
    lines[at - 1]?.shape === "phrase" &&
    lines[at - 1]?.afterBlank === true;
  while (start > from && !isGap(start) && belongsToList(lines[start - 1] as Line)) start -= 1;
  return start;
};

/** "Here's the stew that Gran made every Sunday, …" says more than hello. */
const tellsStory = ({ text }: Line): boolean => countWords(text) >= 12 && !isAssistantTalk(text);

/**
 * Reads what stands above the first heading. Unless that heading opens the ingredients, the recipe
 * may start among these lines; those come back as `rest`.
 */
export const readLead = (all: Line[], known: Known): Lead => {
  const lines = all.filter((line) => !isChatter(line));
  const title = known.title ? undefined : findTitle(lines, known);
  const from = title ? lines.indexOf(title) + 1 : 0;
  const start = known.listFollows ? lines.length : findStart(lines, from);
  const describes = (line: Line): boolean =>
    !line.text.endsWith(":") && !isChatter(line) && (isProse(line) || endsSentence(line.text));
  const end = lines[start] ? all.indexOf(lines[start]) : all.length;
  return {
    title: title && asLabel(title),
    above: all
      .slice(0, end)
      .filter((line) => line !== title && (!isChatter(line) || tellsStory(line)))
      .map((line) => ({ line, describes: describes(line) })),
    rest: lines.slice(start),
  };
};
