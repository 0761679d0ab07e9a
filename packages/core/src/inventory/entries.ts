import { findFoods, guessKind, isOnlyTraits, isPlural, isRaw, listedFood, wordsOf } from "../foods";
import { readIngredientLine, splitNote } from "../lines";
import { Failure } from "../protocol";
import { type IngredientFields, type ItemKind, LIMITS } from "../schemas";
import { findMeasures, findUnit, measureAtStart } from "../units";
import { isCutUnit } from "./form";

/** One thing to put in the kitchen. */
export type Entry = {
  name: string;
  kind: ItemKind;
  quantity?: number;
  unit?: string;
  note?: string;
};

const LIST_MARK = /^\s*(?:[-*•] ?)?(?:\d{1,3}[.)] |\[[ x]?\] ?)?/i;
/** A comma between items: not in "0,75 l", nor inside brackets. */
const LIST_COMMA = /,(?!\d+(?:\D|$)(?<=\d,\d+\D?))(?![^()]{0,80}\))/;
const ASIDE =
  /\b(?:(?:un)?open(?:ed)?|use|best before|exp\w*|bought|left|fridge|freezer|pantry|cupboard|shelf|running|nearly|almost|half|for|from|in the|until|by|organic|about)\b|^low$|\d[/.-]\d/i;

/** Such an aside with nothing to set it off: "spinach use by Friday". */
const BARE_DATE = /(?<=[^,(]) (?=(?:use by|best before|exp(?:ires|iry)?|opened|bought)\b)/i;

const USED_UP =
  /^(?:none(?: left)?|(?:run |ran |all )?out|empty|finished|(?:all )?gone|used up|expired|(?:gone )?off|mou?ldy)$/i;

const isAmount = (remark: string): boolean =>
  !remark.includes("%") && measureAtStart(remark.replace(/^x ?/i, "")) !== undefined;

/** "From oats" and "half and half" only sound like asides. */
const saysWhatOf = (remark: string): boolean =>
  listedFood(remark.replace(/^(?:made )?from /i, "")) !== undefined;

/** Says how much, when or where, and not what. */
const isAside = (remark: string): boolean =>
  (ASIDE.test(remark) && !saysWhatOf(remark)) ||
  USED_UP.test(remark) ||
  isAmount(remark) ||
  findUnit(remark)?.kind === "pack";

const saysNoThing = (piece: string): boolean =>
  isOnlyTraits(piece) ||
  USED_UP.test(piece) ||
  measureAtStart(piece)?.text === piece ||
  (ASIDE.test(piece) && findFoods(piece).length === 0);

const FLAVOURED =
  /^(?:tea|soup|jam|jelly|yogh?urt|juice|syrup|cordial|sauce|stock|oil|vinegar|crisps|ice cream)s?$/i;

/** The "almond" of "almond 1 l". An amount that stands first begins another item. */
const withoutAmount = (piece: string): string => piece.replace(/ [(x×]?\d.*/i, "");

/** "Flour, rice" and "tea, peach" may name one thing with its kind last, as an index would. */
const isKindLast = (pieces: string[]): boolean => {
  if (pieces.length < 2 || !pieces.slice(2).every(saysNoThing)) return false;
  const [thing = "", kind = ""] = [pieces[0], withoutAmount(pieces[1] ?? "")];
  const isFlavour = FLAVOURED.test(thing) && !isAmount(kind) && isRaw(kind) && !isPlural(kind);
  return isFlavour || listedFood(`${thing}, ${kind}`) !== undefined;
};

const piecesOf = (line: string): string[] =>
  line.split(LIST_COMMA).map((piece) => piece.trim().replace(/^and /i, ""));

/** "Eggs, milk, 2 lemons" is three items, but "mustard, Dijon" and "peas, frozen" are one. */
const splitAtCommas = (line: string): string[] => {
  const pieces = piecesOf(line);
  if (isKindLast(pieces)) return [line];
  const items: string[] = [];
  for (const piece of pieces.filter(Boolean)) {
    const belongsBefore = items.length > 0 && saysNoThing(piece) && !listedFood(piece);
    items.push(belongsBefore ? `${items.pop()}, ${piece}` : piece);
  }
  return items;
};

const remarksIn = (text: string): string[] =>
  text
    .split(/[,;()]/)
    .map((remark) => remark.trim())
    .filter(Boolean);

/** A remark stays in the name unless it is plainly an aside: "Milk (oat)" must not pass for milk. */
const toEntry = (fields: IngredientFields, text: string): Entry => {
  const { lead, tail } = splitNote(fields);
  const [before, after] = [remarksIn(lead), remarksIn(tail)];
  const kinds = after.filter((remark) => !isAside(remark)).join(", ");
  const name = [...before.filter((remark) => !isAside(remark)), fields.name, kinds && `(${kinds})`]
    .join(" ")
    .trim();
  const kind = guessKind(fields.name);
  // The size of a tool is part of its name, and no amount.
  const isSized = findMeasures(text).some(({ unit }) => findUnit(unit)?.kind === "length");
  // Nor are the "cubes" of "cubes of beef".
  const isCut =
    fields.quantity === undefined &&
    isCutUnit(fields.unit) &&
    findUnit(fields.unit)?.kind === "piece";
  if ((kind === "tool" && isSized) || isCut) return { name: text, kind };

  if (after.some((remark) => USED_UP.test(remark))) return { name, kind, quantity: 0 };

  // "Tin of peaches" is one tin.
  const { unit, quantity = findUnit(unit)?.kind === "pack" ? 1 : undefined } = fields;
  const note = [...before, ...after].filter(isAside).join(", ");
  return { name, kind, ...(quantity !== undefined && { quantity, unit }), ...(note && { note }) };
};

const readEntry = (text: string): Entry[] => {
  const entries = readIngredientLine(text.replace(BARE_DATE, ", ")).map((fields) =>
    toEntry(fields, text),
  );
  if (entries.every(({ name }) => name.length <= LIMITS.nameChars)) return entries;
  const message = `“${text.slice(0, 30)}…” is too long for a name. Put one item on each line.`;
  throw new Failure("too_large", { message });
};

const tooLong = (): Failure =>
  new Failure("too_large", { message: "That list is too long. Add it in parts." });

/** Reads what a cook types or pastes: "6 eggs", "Red lentils 500g", or a whole list of such. */
export const readEntries = (text: string): Entry[] => {
  if (text.length > LIMITS.textChars) throw tooLong();
  const items = text
    .split(/[\n\r;]+/)
    .map((line) => line.replace(LIST_MARK, "").trim())
    .filter((line) => !line.endsWith(":"))
    .flatMap(splitAtCommas);
  if (items.length > LIMITS.kitchenItems) throw tooLong();
  return items.filter((item) => wordsOf(item).some((word) => /\D/.test(word))).flatMap(readEntry);
};

/** "Flour, rice" is read as one item. This is the other reading, where both are foods. */
export const entriesApart = (text: string): Entry[] | undefined => {
  const pieces = piecesOf(text);
  const isInDoubt = isKindLast(pieces) && pieces.map(withoutAmount).every(listedFood);
  return isInDoubt ? pieces.flatMap(readEntry) : undefined;
};
