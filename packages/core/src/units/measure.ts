import { NUMBER, NUMBER_WORD, RANGE_JOIN, readNumber, withoutDust } from "./numbers";
import { findUnit, type Unit, unitSpelled } from "./table";

/** An amount as a recipe stores it. No unit means a count. */
export type Amount = { quantity?: number; quantityMax?: number; unit?: string };

/** An amount found in a text. `unit` is as it was spelled there. */
export type Measure = Amount & { quantity: number; text: string };

/** A measure with its place in running text. */
export type Mention = Measure & { index: number; end: number };

const ANY_NUMBER = `(${NUMBER}|${NUMBER_WORD})`;
const QUANTITY = new RegExp(`^${ANY_NUMBER}(?:${RANGE_JOIN}${ANY_NUMBER})?`, "i");
const UNIT_WORD = /^(?:fl(?:uid)?\.? ?|dessert )?[a-z]+(?![a-zà-ž'’]|-[a-zà-ž])\.?/i;
const LARGE_UNIT = /^ ?(?:kg|kilo|l\b|lit|ltr|lb|pound)/i;
const NUMBER_START = new RegExp(
  String.raw`(?<![a-zà-ž\d.,])(?:[\d¼-¾⅐-⅞]|\.\d|${NUMBER_WORD})`,
  "gi",
);

/** The number or range that the text starts with. */
export const quantityAtStart = (text: string): Measure | undefined => {
  const [whole, low, high] = QUANTITY.exec(text) ?? [];
  if (whole === undefined || low === undefined) return undefined;
  // No one cooks with "1,250 kg": there the comma is a decimal point.
  const isLarge = LARGE_UNIT.test(text.slice(whole.length, whole.length + 8));
  const read = (number: string): number => readNumber(isLarge ? number.replace(",", ".") : number);
  const quantity = read(low);
  const quantityMax = high === undefined ? 0 : read(high);
  return quantityMax > quantity ? { quantity, quantityMax, text: whole } : { quantity, text: low };
};

const COUNTS_IN_WORDS: [pattern: RegExp, quantity: number][] = [
  [/^(?:an? )?half[ -](?:an? )?dozen\b/i, 6],
  [/^(?:an? |one )?dozen\b/i, 12],
  [/^(?:an? |one[ -])?half(?: of)?(?: an?)?(?=[ -])/i, 1 / 2],
  [/^(?:(?:an? |one[ -])quarter(?: of)?(?: an?)?|quarter(?: of)? an?)(?=[ -])/i, 1 / 4],
  [/^three[ -]quarters(?: of)?(?: an?)?(?= )/i, 3 / 4],
  [/^(?:an? |one[ -])third(?: of an?|(?= of| cup))(?= )/i, 0.3333],
  [/^two[ -]thirds(?: of)?(?: an?)?(?= )/i, 0.6667],
];
/** The article of "a ½ cup of milk" counts nothing. */
const BEFORE_A_FRACTION = /^a (?=(?:[¼-¾⅐-⅞]|\d\/\d) [a-z.]+ of )/i;
const AFTER_A_NUMBER = /^(?:( and a half)|( dozen)|(?: of)? an?)(?= )/i;

/** As `quantityAtStart`, but also as people say it: "half a", "2 and a half", "a dozen". */
export const countAtStart = (text: string): Measure | undefined => {
  for (const [pattern, quantity] of COUNTS_IN_WORDS) {
    const words = pattern.exec(text)?.[0];
    if (words) return { quantity, text: words };
  }
  const article = BEFORE_A_FRACTION.exec(text)?.[0] ?? "";
  const number = quantityAtStart(text.slice(article.length));
  if (!number) return undefined;
  const [words = "", half, dozen] =
    AFTER_A_NUMBER.exec(text.slice(article.length + number.text.length)) ?? [];
  const times = dozen ? 12 : 1;
  return {
    quantity: (number.quantity + (half ? 0.5 : 0)) * times,
    ...(number.quantityMax && { quantityMax: number.quantityMax * times }),
    text: article + number.text + words,
  };
};

/** The unit that the text starts with, and the words that spell it. */
export const unitAtStart = (text: string): { unit: Unit; text: string } | undefined => {
  const words = UNIT_WORD.exec(text)?.[0] ?? "";
  const unit = unitSpelled(words);
  return unit && { unit, text: words };
};

/** The number that the text starts with, and its unit if it has one: "400g", "2 cups", "8-ounce". */
export const measureAtStart = (text: string): Measure | undefined => {
  const number = quantityAtStart(text);
  if (!number) return undefined;
  const after = text.slice(number.text.length);
  const gap = /^[ -]?/.exec(after)?.[0] ?? "";
  const unit = unitAtStart(after.slice(gap.length))?.text;
  return unit ? { ...number, unit, text: number.text + gap + unit } : number;
};

const PART_UNITS: Record<string, string | undefined> = { lb: "oz", kg: "g", l: "ml" };

/** The " 4 oz" of "1 lb 4 oz" or the " 200 g" of "1 kg 200 g", as a part of the larger unit. */
export const smallerPartAtStart = (text: string, unit: string | undefined): Measure | undefined => {
  const whole = findUnit(unit);
  const part = text.startsWith(" ") ? measureAtStart(text.slice(1)) : undefined;
  const smaller = findUnit(part?.unit);
  if (!part || !whole?.size || !smaller?.size || PART_UNITS[whole.name] !== smaller.name)
    return undefined;
  const quantity = withoutDust((part.quantity * smaller.size) / whole.size);
  return quantity < 1 ? { quantity, text: ` ${part.text}` } : undefined;
};

/** Every number in running text, with its unit if it has one. */
export const findMeasures = (text: string): Mention[] => {
  let end = 0;
  return [...text.matchAll(NUMBER_START)].flatMap(({ index }) => {
    const measure = index < end ? undefined : measureAtStart(text.slice(index, index + 60));
    if (!measure) return [];
    end = index + measure.text.length;
    return [{ ...measure, index, end }];
  });
};
