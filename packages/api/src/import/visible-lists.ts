import { LIMITS } from "@recipe-writer/core/schemas";
import { classifyLine, type LineClass, type ListedLine } from "@recipe-writer/core/sorting";
import type { PageLine } from "./page-lines";

export type SeenLine = PageLine & LineClass;

/** The lines of one list on the page. `end` is the index of the line after it. */
export type VisibleList = { lines: ListedLine[]; start: number; end: number; path: string };

export type ListRules = {
  /** A line that proves where the list is. */
  anchors(line: SeenLine): boolean;
  ends(line: SeenLine): boolean;
};

/** How far below its heading a list may start: switches for units and servings come between. */
export const REACH = 10;
/** How many other lines, such as an advert or a sub-heading, may interrupt a list. */
const GAP = 2;

/** A paragraph too long to be a step is only prose, and is not read. */
const classify = (text: string): LineClass =>
  text.length > LIMITS.stepChars
    ? { text, shape: "sentence", namesFood: false }
    : classifyLine(text);

export const seeLines = (lines: PageLine[]): SeenLine[] =>
  lines.map((line) => ({ ...line, ...classify(line.text) })).filter(({ text }) => text !== "");

const isSubheading = (line: SeenLine): boolean =>
  line.shape === "label" || (line.prominent && line.shape !== "measured" && line.text.length < 60);

/** A list with no heading of its own may stand under a sub-heading, which the page's title is not. */
const groupAbove = (line: SeenLine | undefined): string | undefined =>
  line && !line.heading && isSubheading(line) && !line.path.endsWith(" h1")
    ? line.text.replace(/:$/, "")
    : undefined;

/** Reads the list that starts at or soon after `from`: the lines laid out like its anchor. */
export const readList = (lines: SeenLine[], from: number, rules: ListRules): VisibleList => {
  const anchor = lines.slice(from, from + REACH).find(rules.anchors);
  const list: VisibleList = { lines: [], start: from, end: from, path: anchor?.path ?? "" };
  if (!anchor) return list;
  let group = lines[from] === anchor ? groupAbove(lines[from - 1]) : undefined;

  for (let index = from; index < lines.length; index += 1) {
    const line = lines[index] as SeenLine;
    const started = list.lines.length > 0;
    if (started && (rules.ends(line) || index - list.end > GAP)) break;
    if (line.heading === "clutter") break;
    if (line.heading && !started) continue;
    if (isSubheading(line)) group = line.text.replace(/:$/, "");
    else if (line.path.startsWith(anchor.path)) {
      list.lines.push({ text: line.text, group });
      list.end = index + 1;
    }
  }
  return list;
};
