import { nameForCount } from "../lines";
import { canonicalUnit, findMeasures, findUnit, formatAmount, type Mention } from "../units";
import { scaleAmount } from "./amounts";
import { growsWithServings } from "./growth";

const isPoundsThenOunces = (first?: Mention, second?: Mention): boolean =>
  canonicalUnit(first?.unit ?? "") === "lb" &&
  canonicalUnit(second?.unit ?? "") === "oz" &&
  second?.index === (first?.end ?? 0) + 1;

/** "2lb 4oz" is one weight, so it is scaled as one. */
const joinPoundsAndOunces = (measures: Mention[]): Mention[] =>
  measures.flatMap((measure, at) => {
    const next = measures[at + 1];
    if (isPoundsThenOunces(measures[at - 1], measure)) return [];
    if (!next || !isPoundsThenOunces(measure, next)) return measure;
    return { ...measure, end: next.end, quantity: measure.quantity + next.quantity / 16 };
  });

/** What a bare number counts: the "yolk" of "plus 1 yolk for glazing". */
const COUNTED = /^(?: [a-zà-ž-]+){1,3}?(?=$|[,;)]| (?:\(|(?:for|to|and|cut)\b))/i;
const ONLY_A_SIZE = /\b(?:small|medium|large|more|extra|whole|total)$/i;

/** Scales the amounts in a note, so that "1 cup (240 ml)" never becomes "2 cups (240 ml)". */
export const scaleNote = (note: string, ratio: number, lineUnit: string | undefined): string => {
  let copied = 0;
  const pieces = joinPoundsAndOunces(findMeasures(note))
    .filter((measure) => growsWithServings(measure, note, lineUnit))
    .map((measure) => {
      const known = findUnit(measure.unit);
      const scaled = scaleAmount(
        { ...measure, unit: known?.size ? known.name : measure.unit },
        ratio,
      );
      const counted = known
        ? ""
        : (COUNTED.exec(note.slice(measure.end, measure.end + 80))?.[0] ?? "");
      const count = scaled.quantityMax ?? scaled.quantity ?? 1;
      const things = ONLY_A_SIZE.test(counted) ? counted : nameForCount(counted, count);
      const before = note.slice(copied, measure.index);
      copied = measure.end + counted.length;
      return before + formatAmount(scaled) + things;
    });
  return pieces.join("") + note.slice(copied);
};
