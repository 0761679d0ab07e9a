import { findUnit } from "../units";
import { STEP_OPENERS, STEP_VERBS } from "./cooking-words";

/** A line's words, and what its layout said about them. */
export type PlainLine = {
  text: string;
  marker?: "bullet" | "number";
  /** A Markdown heading, or bold from end to end. */
  prominent: boolean;
  /** "Step 2", which only a method says. */
  namesStep: boolean;
};

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const TERMINAL_COLOUR = /\p{Cc}\[[\d;]{0,20}m/gu;
const SPACING = /[\s\p{Cc}]+/gu;
const QUOTED = /^(?:> ?)+/;
const HEADING = /^#{1,6}(?: |(?=\p{L}))/u;
const BULLET =
  /^(?:[-*+–—] |[*-](?=[\p{L}\d¼-¾][^*]*$)|[•◦▪▫‣⁃·●○■□▢☐☑✓✔✅➤►→][\ufe0f ]*|\[[ xX]?\] )+/u;
const STEP_NUMBER = /^step ?#?\d{1,3}(?!\d)(?: of \d{1,3})?(?: ?[.:)–—-])? ?/i;
const NUMBER =
  /^(?:\d{1,3}(?:\.\)|[.):])(?: |$|(?=\p{L}))|\(\d{1,3}\) (?=\p{Lu}\p{Ll})|\d\ufe0f?\u20e3 ?)/u;
const BARE_NUMBER = /^\d{1,2} (?:[–—-] )?(?=(\p{Lu}\p{Ll}+) (?!of ).{12})/u;
const LINK = /!?\[([^[\]]{0,300})\]\([^()\s]{0,2000}\)/g;
const EMPHASIS = /(^|[ (])[*_]([^*_ ](?:[^*_]{0,300}[^*_ ])?)[*_](?=$|[ .,:;!?)])/g;
const BOLD_THROUGHOUT = /^(\*\*|__)[^*_]+\1:?$/;
const TABLE_HEAD = /^(?:(?:ingredients?|items?|amounts?|quantity|qty|units?|notes?) ?){2,}$/i;
const PICTOGRAPHS = /^(?:[\u2600-\u27bf\u{1f300}-\u{1faff}]\ufe0f?\u200d? ?)+/u;

const withoutTable = (text: string): string => {
  if (!text.startsWith("|")) return text;
  const cells = text.split("|").map((cell) => cell.trim());
  const row = cells.filter((cell) => /[^:-]/.test(cell)).join(" ");
  return TABLE_HEAD.test(row) ? "" : row;
};

const withoutEmphasis = (text: string): string =>
  text
    .replace(LINK, (link, words: string) => (link.startsWith("!") ? "" : words))
    .replace(/\*\*|__|`/g, "")
    .replace(EMPHASIS, "$1$2")
    .trim();

/** "2 Stir in the rice" is the second step, but "2 Tablespoons butter" is an amount. */
const countsAStep = (text: string): boolean => {
  const word = BARE_NUMBER.exec(text)?.[1]?.toLowerCase() ?? "";
  return (STEP_VERBS.has(word) || STEP_OPENERS.has(word)) && !findUnit(word);
};

export const tidySpacing = (text: string): string =>
  text
    .replace(TERMINAL_COLOUR, "")
    .replace(INVISIBLE, "")
    .replace(SPACING, " ")
    .trim()
    .normalize("NFC");

/** Takes off Markdown, list markers and invisible characters. */
export const stripMarkup = (raw: string): PlainLine => {
  let text = withoutTable(tidySpacing(raw).replace(QUOTED, ""));
  const take = (pattern: RegExp): boolean => {
    const before = text;
    text = text.replace(pattern, "");
    return text !== before;
  };

  if (text.startsWith("```")) text = "";
  const heading = take(HEADING);
  const bulleted = take(BULLET);
  const bold = BOLD_THROUGHOUT.test(text.replace(NUMBER, ""));
  text = withoutEmphasis(text);
  const listed = take(NUMBER);
  const namesStep = take(STEP_NUMBER);
  // Pages often number a list whose lines carry their own numbers.
  const numbered = take(NUMBER) || listed || namesStep || (countsAStep(text) && take(BARE_NUMBER));
  take(BULLET);
  take(PICTOGRAPHS);

  const marker = numbered ? "number" : bulleted ? "bullet" : undefined;
  return { text: text.trim(), marker, prominent: heading || bold, namesStep };
};
