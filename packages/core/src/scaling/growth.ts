import { findUnit, type Mention } from "../units";

const REACH = 60;
const CLAUSE_BEHIND = /[^,;()]*$/;
/** It runs on over an equivalent in brackets, to see the "each" of "10 oz (280 g) each". */
const CLAUSE_AHEAD = /^(?: \([^()]*\)|\)(?= each))?[^,;()]*/;

const PER_ITEM = /\b(?:each|apiece|per)\b/i;
const SUBSTITUTE = /\b(?:use|or)\b/i;
const SHAPE = /\b(?:into|to fit|in a|holds?)\b/i;
const IN_ADDITION = /\b(?:plus|total|in all|or|with)\b/i;
const BEFORE_A_COUNT =
  /(?:^ ?|\b(?:about|approx\.?|approximately|around|roughly|from|plus|or|and|with|of|use) )$/i;
const NOT_COUNTED =
  /^ (?:percent|proof|degree|sec|min(?:ute|s?\b)|hour|hr|day|week|month|year|time|(?:count|ct|x|by|an?|of|that|with|is|for|[cf])\b)/i;

/** Whether a number in a line's note is an amount of food, and not a size, a time or a pack's weight. */
export const growsWithServings = (
  { index: start, end, text, unit: unitText }: Mention,
  note: string,
  lineUnit: string | undefined,
): boolean => {
  const behind = CLAUSE_BEHIND.exec(note.slice(Math.max(0, start - REACH), start))?.[0] ?? "";
  const ahead = CLAUSE_AHEAD.exec(note.slice(end, end + REACH))?.[0] ?? "";
  const clause = `${behind} ${ahead}`;
  const lineKind = findUnit(lineUnit)?.kind;
  const unit = findUnit(unitText);

  if (SHAPE.test(behind) || (PER_ITEM.test(clause) && !SUBSTITUTE.test(behind))) return false;
  // In "1 can (400 g)" the weight is the can's, however many cans there are.
  if (lineKind === "pack" && !IN_ADDITION.test(clause)) return false;
  if (!unit)
    return BEFORE_A_COUNT.test(behind) && /^ [a-zà-ž]/i.test(ahead) && !NOT_COUNTED.test(ahead);
  // A length is a size, unless the line itself is measured in it: "2 cm (1 in) ginger".
  if (unit.kind === "length") return lineKind === "length" && start === 1;
  const isHyphenated = /-[a-zà-ž]+\.?$/i.test(text);
  return !isHyphenated && findUnit(/^ ([a-zà-ž]+)/i.exec(ahead)?.[1])?.kind !== "pack";
};
