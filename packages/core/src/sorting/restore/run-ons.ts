import { readField } from "../headings";
import { type Line, namesFood } from "../line";
import { readLine } from "../read-line";

const SECTION =
  "(?:Ingredients|INGREDIENTS|Method|METHOD|Directions|DIRECTIONS|Instructions|INSTRUCTIONS|Steps):";
/** After a word it may only be the end of a label: "Oven Method:", "Mix the dry Ingredients:". */
const HEADING_AFTER_STOP = new RegExp(`(?<=\\D[.!)]|\\p{So}) (?=${SECTION})`, "u");
const ANY_HEADING = new RegExp(` (?=${SECTION})`);
const HAS_BOTH_HEADINGS = /ingredients:.*(?:method|directions|instructions|steps):/i;
const NEXT_BULLET = /(?<=\S) (?=[•▢] ?[\p{L}\d¼-¾])/u;
const NEXT_NUMBER = /(?<=[\p{L}.!:)]) (?=(?:\d{1,2}[.)]|Step \d{1,2}[:.]) \p{L})/u;

/** Bullets part a list, but also facts: "Serves 4 • Prep 10 min". */
const splitAtBullets = (text: string): string[] => {
  const parts = text.split(NEXT_BULLET);
  const isList = /^[•▢]|: [•▢]/.test(text) || parts.filter(namesFood).length > 2;
  return parts.length > 1 && isList ? parts : [text];
};

/** Only numbers that count up from 1 part steps: "gas 4. Grease" does not. */
const splitAtNumbers = (text: string): string[] => {
  const steps: string[] = [];
  let next = 1;
  for (const piece of text.split(NEXT_NUMBER)) {
    const opens = Number(/^(?:Step )?(\d+)[.):]/.exec(piece)?.[1]) === next;
    if (opens) next += 1;
    steps.push(opens || steps.length === 0 ? piece : `${steps.pop()} ${piece}`);
  }
  return next > 2 ? steps : [text];
};

/** A caption or a message that lost its line breaks: "Ingredients: • … • … Method: 1. … 2. …". */
export const splitRunOns = (lines: Line[]): Line[] =>
  lines.flatMap((line) => {
    if (readField(line.text)?.[0] === "summary") return [line];
    const parts = line.raw
      .trim()
      .split(HAS_BOTH_HEADINGS.test(line.text.slice(0, 2_000)) ? ANY_HEADING : HEADING_AFTER_STOP)
      .flatMap(splitAtBullets)
      .flatMap(splitAtNumbers);
    if (parts.length < 2) return [line];
    return parts.map((part, at) =>
      readLine(part, { ...line, afterBlank: at === 0 && line.afterBlank }),
    );
  });
