import { readIngredientLine } from "../lines";
import { oneLine } from "./one-line";
import type { OutlinedSection } from "./outline";

const LIST_MARKER = /^([-*•▢]|\d+[.)]) /;
const MARKDOWN_HEADING = /^#+ (.+?):?$/;
const LABEL = /^([^:.]+) ?:$/;
/** "For the topping", alone or with the first line under it after a colon. */
const PURPOSE = /^(for (?:the )?[^:.,\d]+?)(?: ?: (.+))?$/i;
const MOST_HEADING_WORDS = 6;

/** Each line of what was typed. A pasted list brings its bullets and step numbers along. */
export const entriesOf = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map((line) => oneLine(line).replace(LIST_MARKER, ""))
    .filter(Boolean);

const isShort = (text: string): boolean => text.split(" ").length <= MOST_HEADING_WORDS;

const hasAmount = (text: string): boolean =>
  readIngredientLine(text).some(({ quantity }) => quantity !== undefined);

type Typed = { heading?: string; rest?: string };

/** Tells a heading from a line. "Topping:" is one, but "2 eggs:" is still two eggs. */
export const readEntry = (entry: string, section: OutlinedSection): Typed => {
  const marked = MARKDOWN_HEADING.exec(entry)?.[1];
  if (marked) return { heading: marked };

  const label = LABEL.exec(entry)?.[1]?.trim();
  if (label && (section === "steps" ? isShort(label) : !hasAmount(label)))
    return { heading: label };

  const [, purpose, rest] = PURPOSE.exec(entry) ?? [];
  // A step may well begin "For a crisper top: grill it".
  const heads = purpose && isShort(purpose) && (section === "ingredients" || rest === undefined);
  return heads ? { heading: purpose, rest } : { rest: entry };
};
