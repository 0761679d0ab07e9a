import { PHRASES } from "../foods";
import { findUnit, measureAtStart, smallerPartAtStart, unitAtStart, unitForCount } from "../units";
import { atStart, BRACKETED, type LineReading, moveBefore, type Stage, skip } from "./line-reading";
import { UNIT_ORIGIN, UNIT_QUALIFIER } from "./words";

const BRACKET = atStart(BRACKETED);
const TIMES = atStart(String.raw`[x×](?: |(?=\d))`);
const QUALIFIERS = atStart(`(?:(?:${UNIT_QUALIFIER}|${UNIT_ORIGIN}),? ){0,2}`);
const NAME_LIKE_UNIT = atStart(PHRASES.NOT_A_UNIT);
const NAME_FOLLOWS = atStart(String.raw`(?:${BRACKETED},? ?)?[^,;:()\[\]–—-]`);
const ALTERNATIVE = atStart(" ?/ ?| (?=[\\d¼-¾⅐-⅞])|[-–]");
const EXTRA = atStart("(?:plus|and|minus|less|or) ");
const MOST_MEASURES = 8;

/** A run of measures, as in "400g/14oz" or "2lb 4oz". Empty if the text starts with none. */
export const measuresAtStart = (text: string, most = MOST_MEASURES): string => {
  const measure = measureAtStart(text);
  if (!measure?.unit) return "";
  const after = text.slice(measure.text.length);
  const join = ALTERNATIVE.exec(after)?.[0];
  const more = join && most > 1 ? measuresAtStart(after.slice(join.length), most - 1) : "";
  return more ? measure.text + join + more : measure.text;
};

/** "400g" and "8-ounce" as "400 g" and "8 ounce". */
const spaced = (measures: string): string =>
  measures.replace(/-(?= )/g, "").replace(/-(?=[a-z])|(?<=[\d¼-¾⅐-⅞])(?=[a-z])|(?<=to)-/gi, " ");

const isWeighed = (text: string): boolean =>
  findUnit(measureAtStart(text)?.unit)?.size !== undefined;

/** The size of each thing counted: the 400 g of "2 x 400 g cans" or "2 (400 g) cans". */
const takeSize = (reading: LineReading): { size: string; rest: string } => {
  const rest = reading.rest.replace(TIMES, "");
  if (reading.quantity === undefined) return { size: "", rest };
  const plain = isWeighed(rest) ? measuresAtStart(rest) : "";
  const bracket = BRACKET.exec(skip(rest, plain))?.[0] ?? "";
  if (!plain && !isWeighed(bracket.slice(1))) return { size: "", rest };
  const size = [plain, bracket.slice(1, -1)].filter(Boolean).join("/");
  return {
    size: spaced(size),
    rest: skip(skip(rest, plain), bracket),
  };
};

/** Reads a unit with its qualifiers, provided that a name is left: "5 cloves" is the spice. */
export const readPlainUnit: Stage = (reading) => {
  const qualifiers = QUALIFIERS.exec(reading.rest)?.[0] ?? "";
  const text = skip(reading.rest, qualifiers);
  const found = unitAtStart(text);
  if (!found || NAME_LIKE_UNIT.test(text)) return reading;
  const rest = skip(text, found.text).replace(/^\(e?s\) /, "");
  const { name, size } = found.unit;
  const isLoose = reading.quantity === undefined;
  const hasName = NAME_FOLLOWS.test(rest) || (size !== undefined && /^[,:–-] ./.test(rest));
  if (!hasName || (isLoose && size !== undefined && !/^of /i.test(rest))) return reading;

  // A tin stays a tin and a packet a packet: only abbreviations are spelled out.
  const written = found.text.toLowerCase().replace(".", "");
  const word = size !== undefined || /^p[ck]/.test(written) ? name : written;
  const unit =
    qualifiers.replace(/\b(?!U\.?[SK]\b)[A-Z]\w*/g, (each) => each.toLowerCase()) +
    (isLoose || word === name ? word : unitForCount(word, 1));
  return { ...reading, unit, rest: rest.replace(/^[,:–-] /, "") };
};

/** The 6 of "1 box of 6 eggs" is the size of the box. */
const withCountInPack: Stage = (reading) => {
  const [words, count] = /^of (\d{1,3}) (?=[a-zà-ž])/i.exec(reading.rest) ?? [];
  const isCount =
    words && findUnit(reading.unit)?.kind === "pack" && !isWeighed(reading.rest.slice(3));
  return isCount ? moveBefore(reading, words, `of ${count}`) : reading;
};

/** "1 lb 4 oz" is one weight. */
export const readSmallerPart: Stage = (reading) => {
  const text = ` ${reading.rest}`;
  const part = reading.quantityMax ? undefined : smallerPartAtStart(text, reading.unit);
  const rest = part && skip(text, part.text);
  return rest && reading.quantity
    ? { ...reading, quantity: reading.quantity + part.quantity, rest }
    : reading;
};

export const readUnit: Stage = (reading) => {
  const { size, rest } = takeSize(reading);
  const read = readPlainUnit({ ...reading, rest });
  if (!size) return withCountInPack(read);
  const remark = reading.quantity === 1 || /\beach\b/.test(size) ? `(${size})` : `(${size} each)`;
  return read.unit
    ? { ...read, before: [...read.before, remark] }
    : { ...read, after: [remark, ...read.after] };
};

/** The same amount in other units ("150g/5oz"), or more of it ("1 cup plus 2 tbsp"). */
export const readSecondMeasure: Stage = (reading) => {
  if (!reading.unit) return reading;
  const join = /^\/ ?/.exec(reading.rest)?.[0] ?? EXTRA.exec(reading.rest)?.[0] ?? "";
  const text = reading.rest.slice(join.length);
  const measures = measuresAtStart(text);
  const second = findUnit(measureAtStart(text)?.unit);
  if (!measures || !skip(text, measures)) return reading;
  if (!join && second?.kind === "length") return reading;

  const isEquivalent = !join || join.startsWith("/");
  const shownAs = isEquivalent ? `(${spaced(measures)})` : join + measures;
  const read = moveBefore(reading, join + measures, shownAs);
  return read.before.length < MOST_MEASURES ? readSecondMeasure(read) : read;
};
