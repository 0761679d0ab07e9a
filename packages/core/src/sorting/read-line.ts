import { readMarks, tidySpacing } from "../markup";
import { findUnit } from "../units";
import { describeLine, type Line, mayOpenStep } from "./line";

const RULE = /^(?:[-_*=—+~] ?){3,}$/;
const STEP_NUMBER =
  /^step ?#?(?:\d{1,3}(?!\d)|(?:one|two|three|four|five|six|seven|eight|nine|ten)\b)(?: of \d{1,3})?(?: ?[.:)–—-])? ?/i;
const BARE_NUMBER = /^\d{1,2} (?:[–—-] )?(?=(\p{Lu}\p{Ll}+),? (?!of ).{12})/u;

/** "2 Stir in the rice" is the second step, but "2 Tablespoons butter" is an amount. */
const countsAStep = (text: string): boolean => {
  const word = BARE_NUMBER.exec(text)?.[1]?.toLowerCase() ?? "";
  return mayOpenStep(word) && !findUnit(word);
};

type Origin = Pick<Line, "sources" | "afterBlank">;

/** One line by itself, without its markup and its number. */
export const readLine = (
  raw: string,
  { sources, afterBlank }: Origin = { sources: [], afterBlank: false },
): Line => {
  const isRule = RULE.test(tidySpacing(raw));
  const marks = readMarks(isRule ? "" : raw);
  const namesStep = STEP_NUMBER.test(marks.text);
  const isCounted = !marks.marker && countsAStep(marks.text);
  const rest = marks.text.replace(isCounted ? BARE_NUMBER : STEP_NUMBER, "");
  const numbered = rest !== marks.text && { text: readMarks(rest).text, marker: "number" as const };
  return describeLine({ ...marks, ...numbered, raw, namesStep, isRule, sources, afterBlank });
};

export const hasWords = ({ text }: { text: string }): boolean => /[\p{L}\p{N}]/u.test(text);

/** Returns a function that takes each raw line in turn, and gives those that hold something. */
export const createLineReader = (): ((raw: string) => Line | undefined) => {
  let source = -1;
  let afterBlank = false;
  let count = 0;
  /** "Step 2" on a line of its own numbers the next one. */
  let numbering: Line | undefined;

  return (raw) => {
    source += 1;
    if (raw.trim() === "") {
      afterBlank = true;
      return undefined;
    }
    let line = readLine(raw, { sources: [source], afterBlank });
    if (line.marker === "number") {
      const figure = Number(/\d+/.exec(raw)?.[0] ?? count + 1);
      // "15." after step 2 is the end of a wrapped sentence.
      const isStray = !hasWords(line) && !line.namesStep && figure > count + 1;
      if (isStray) line = describeLine({ ...line, text: tidySpacing(raw), marker: undefined });
      else count = figure;
    }
    if (!hasWords(line) && !line.isRule && !raw.includes("|")) {
      if (line.marker === "number") numbering = line;
      // A tick box often has a line to itself, and parts nothing.
      else afterBlank ||= !line.marker;
      return undefined;
    }
    const number = numbering;
    [afterBlank, numbering] = [line.isRule, undefined];
    if (!number) return line;
    const { marker, namesStep, sources } = number;
    return describeLine({ ...line, marker, namesStep, sources: [...sources, source] });
  };
};
