import { PHRASES } from "../foods";
import { findUnit, measureAtStart, smallerPartAtStart, unitAtStart, unitForCount } from "../units";
import { atStart, BRACKETED, type Draft, moveBefore, type Stage, skip } from "./draft";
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
const takeSize = (draft: Draft): { size: string; rest: string } => {
  const rest = draft.rest.replace(TIMES, "");
  if (draft.quantity === undefined) return { size: "", rest };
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
export const readPlainUnit: Stage = (draft) => {
  const qualifiers = QUALIFIERS.exec(draft.rest)?.[0] ?? "";
  const text = skip(draft.rest, qualifiers);
  const found = unitAtStart(text);
  if (!found || NAME_LIKE_UNIT.test(text)) return draft;
  const rest = skip(text, found.text).replace(/^\(e?s\) /, "");
  const { name, size } = found.unit;
  const isLoose = draft.quantity === undefined;
  const hasName = NAME_FOLLOWS.test(rest) || (size !== undefined && /^[,:–-] ./.test(rest));
  if (!hasName || (isLoose && size !== undefined && !/^of /i.test(rest))) return draft;

  // A tin stays a tin and a packet a packet: only abbreviations are spelled out.
  const written = found.text.toLowerCase().replace(".", "");
  const word = size !== undefined || /^p[ck]/.test(written) ? name : written;
  const unit =
    qualifiers.replace(/\b(?!U\.?[SK]\b)[A-Z]\w*/g, (each) => each.toLowerCase()) +
    (isLoose || word === name ? word : unitForCount(word, 1));
  return { ...draft, unit, rest: rest.replace(/^[,:–-] /, "") };
};

/** The 6 of "1 box of 6 eggs" is the size of the box. */
const withCountInPack: Stage = (draft) => {
  const [words, count] = /^of (\d{1,3}) (?=[a-zà-ž])/i.exec(draft.rest) ?? [];
  const isCount = words && findUnit(draft.unit)?.kind === "pack" && !isWeighed(draft.rest.slice(3));
  return isCount ? moveBefore(draft, words, `of ${count}`) : draft;
};

/** "1 lb 4 oz" is one weight. */
export const readSmallerPart: Stage = (draft) => {
  const text = ` ${draft.rest}`;
  const part = draft.quantityMax ? undefined : smallerPartAtStart(text, draft.unit);
  const rest = part && skip(text, part.text);
  return rest && draft.quantity
    ? { ...draft, quantity: draft.quantity + part.quantity, rest }
    : draft;
};

export const readUnit: Stage = (draft) => {
  const { size, rest } = takeSize(draft);
  const read = readPlainUnit({ ...draft, rest });
  if (!size) return withCountInPack(read);
  const remark = draft.quantity === 1 || /\beach\b/.test(size) ? `(${size})` : `(${size} each)`;
  return read.unit
    ? { ...read, before: [...read.before, remark] }
    : { ...read, after: [remark, ...read.after] };
};

/** The same amount in other units ("150g/5oz"), or more of it ("1 cup plus 2 tbsp"). */
export const readSecondMeasure: Stage = (draft) => {
  if (!draft.unit) return draft;
  const join = /^\/ ?/.exec(draft.rest)?.[0] ?? EXTRA.exec(draft.rest)?.[0] ?? "";
  const text = draft.rest.slice(join.length);
  const measures = measuresAtStart(text);
  const second = findUnit(measureAtStart(text)?.unit);
  if (!measures || !skip(text, measures)) return draft;
  if (!join && second?.kind === "length") return draft;

  const isEquivalent = !join || join.startsWith("/");
  const shownAs = isEquivalent ? `(${spaced(measures)})` : join + measures;
  const read = moveBefore(draft, join + measures, shownAs);
  return read.before.length < MOST_MEASURES ? readSecondMeasure(read) : read;
};
