import { numericQuantity } from "numeric-quantity";

const GLYPH = "[¼-¾⅐-⅞]";
const FRACTION = String.raw`(?:${GLYPH}|\d{1,2}/[1-9]\d?(?!\d))`;
const MIXED = String.raw`[1-9]\d{0,2}(?: ?${GLYPH}|(?:[ -]| and | & )${FRACTION})`;
const THOUSANDS = String.raw`[1-9]\d{0,2}(?:,\d| 0)\d\d(?!\d)`;
const DECIMAL = String.raw`(?:[1-9]\d{0,6}|0)(?:[.,]\d{1,9})?(?!\d)|\.\d{1,9}`;

/** Regex source for a number in digits: 2, 0.75, 0,75, 1,000, 1 000, 3/4, 1½, 1 1/2 or 1-1/2. */
export const NUMBER = `(?:${MIXED}|${FRACTION}|${THOUSANDS}|${DECIMAL})`;

const SMALL = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");

/** Regex source for one to ninety-nine in words. */
export const NUMBER_WORD = String.raw`(?:(?:${TENS.join("|")})(?:[ -](?:${SMALL.slice(0, 9).join("|")})\b)?|${SMALL.join("|")})\b`;

/** Regex source for what joins the two ends of a range. */
export const RANGE_JOIN = "(?:-? ?(?:to|or)[ -]?| ?[-–—] ?)";

const wordValue = (word: string): number =>
  TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : SMALL.indexOf(word) + 1;

/** The value of a text that `NUMBER` or `NUMBER_WORD` matched. */
export const readNumber = (text: string): number => {
  if (/^\d+$/.test(text)) return Number(text);
  if (/^[a-z]/i.test(text)) {
    const words = text.toLowerCase().split(/[ -]/);
    return words.reduce((sum, word) => sum + wordValue(word), 0);
  }
  const isThousands = /^[1-9]\d*[, ]\d{3}$/.test(text);
  const plain = isThousands
    ? text.replace(/\D/, "")
    : text.replace(",", ".").replace(/-| and | & /i, " ");
  return numericQuantity(plain, { round: 4 });
};

/** Sheds the dust that binary arithmetic leaves on a quantity. */
export const withoutDust = (value: number): number => Number(value.toPrecision(12));

const FRACTIONS: [value: number, text: string][] = [
  [1 / 16, " 1/16"],
  [1 / 8, "⅛"],
  [1 / 4, "¼"],
  [1 / 3, "⅓"],
  [3 / 8, "⅜"],
  [1 / 2, "½"],
  [5 / 8, "⅝"],
  [2 / 3, "⅔"],
  [3 / 4, "¾"],
  [7 / 8, "⅞"],
];

export const formatDecimal = (value: number): string => String(Number(value.toFixed(4)));

/** "4½" for a value that is a kitchen fraction, and otherwise undefined. */
export const formatFraction = (value: number): string | undefined => {
  const whole = Math.floor(value);
  const fraction = FRACTIONS.find(([part]) => Math.abs(value - whole - part) < 0.001);
  return fraction && `${whole || ""}${fraction[1]}`.trim();
};
