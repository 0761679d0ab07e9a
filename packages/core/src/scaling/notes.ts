import { nameForCount } from "../lines";
import { canonicalUnit, findMeasures, findUnit, formatAmount, type Measure } from "../units";
import { isAmountUnit, scaleAmount } from "./amounts";

type Found = Measure & { index: number };

const REACH = 60;
const CLAUSE_BEHIND = /[^,;()]*$/;
const CLAUSE_AHEAD = /^[^,;()]*/;

const PER_ITEM = /\b(?:each|apiece|per)\b/i;
/** "Cut into 4 slices", "rolled to 3 mm" and "at least 70%" hold for any number of people. */
const A_SHAPE = /\b(?:into|to fit|in a|holds?)\b/i;
const IN_ADDITION = /\b(?:plus|total|in all|or|with)\b|\+/i;
const BEFORE_A_COUNT =
  /(?:^|\b(?:about|approx\.?|approximately|around|roughly|from|plus|or|and|with|of|use) )$/i;
const NOT_COUNTED =
  /^(?:count|ct|percent|proof|degree|sec|min|hour|hr|day|week|month|year|time|x\b|by\b|a\b|an\b|of\b|that|with|is\b|for\b|[cf]\b)/i;

/** "2lb 4oz" is one weight, so it is scaled as one. */
const joinPoundsAndOunces = (measures: Found[], note: string): Found[] =>
  measures.flatMap((measure, position) => {
    const isPair = (pounds?: Found, ounces?: Found): boolean =>
      canonicalUnit(pounds?.unit ?? "") === "lb" &&
      canonicalUnit(ounces?.unit ?? "") === "oz" &&
      ounces?.index === (pounds?.index ?? 0) + (pounds?.text.length ?? 0) + 1;
    const next = measures[position + 1];
    if (isPair(measures[position - 1], measure)) return [];
    if (!next || !isPair(measure, next)) return [measure];
    const text = note.slice(measure.index, next.index + next.text.length);
    return [{ ...measure, text, quantity: measure.quantity + next.quantity / 16 }];
  });

const growsWithServings = (measure: Found, note: string, lineUnit: string | undefined): boolean => {
  const end = measure.index + measure.text.length;
  const behind =
    CLAUSE_BEHIND.exec(note.slice(Math.max(0, measure.index - REACH), measure.index))?.[0] ?? "";
  const ahead = CLAUSE_AHEAD.exec(note.slice(end, end + REACH))?.[0] ?? "";
  const clause = `${behind} ${ahead}`;
  if (PER_ITEM.test(clause) && !/\b(?:use|or) /i.test(behind)) return false;
  if (A_SHAPE.test(behind) || /^\) each/i.test(note.slice(end, end + 6))) return false;
  // In "1 can (400 g)" the weight is the can's, however many cans there are.
  if (findUnit(lineUnit)?.kind === "pack" && !IN_ADDITION.test(clause)) return false;
  if (!measure.unit)
    return (
      BEFORE_A_COUNT.test(behind.trimStart()) &&
      /^ \p{L}/u.test(ahead) &&
      !NOT_COUNTED.test(ahead.trim())
    );
  const isPackSize =
    /-\p{L}+\.?$/u.test(measure.text) || findUnit(/^ (\p{L}+)/u.exec(ahead)?.[1])?.kind === "pack";
  return isAmountUnit(measure.unit) && !isPackSize;
};

/** What is counted after a bare number: the "yolk" of "plus 1 yolk for glazing". */
const COUNTED =
  /^ (?:(?!for\b|to\b|and\b|cut\b)[\p{L}-]+ ?){1,3}?(?=$|[,;()]|\b(?:for|to|and|cut)\b)/u;
const ONLY_A_SIZE = /\b(?:small|medium|large|more|extra|whole|total)\s*$/i;

/** The note with every amount in it scaled, so that "1 cup (240 ml)" never becomes "2 cups (240 ml)". */
export const scaleNote = (note: string, ratio: number, lineUnit: string | undefined): string => {
  let end = 0;
  const pieces = joinPoundsAndOunces(findMeasures(note), note)
    .filter((measure) => growsWithServings(measure, note, lineUnit))
    .map((measure) => {
      const before = note.slice(end, measure.index);
      end = measure.index + measure.text.length;
      const unit = findUnit(measure.unit)?.size ? canonicalUnit(measure.unit ?? "") : measure.unit;
      const scaled = scaleAmount({ ...measure, unit }, ratio);
      const counted = unit ? "" : (COUNTED.exec(note.slice(end, end + REACH))?.[0] ?? "");
      if (ONLY_A_SIZE.test(counted)) return before + formatAmount(scaled);
      end += counted.length;
      const things = counted.replace(/\S.*\S/, (name) =>
        nameForCount(name, scaled.quantityMax ?? scaled.quantity ?? 1),
      );
      return before + formatAmount(scaled) + things;
    });
  return pieces.join("") + note.slice(end);
};
