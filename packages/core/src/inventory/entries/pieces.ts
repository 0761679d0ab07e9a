// Parts a line that lists several things.
import { describeName, findFoods, isOnlyTraits, isPlural, listedFood } from "../../foods";
import { isKindOf, opensWithPair } from "../../foods/listing";
import { readIngredientLine } from "../../lines";
import { measureAtStart } from "../../units";
import { amountIn, isPrice, isUnitWord, namesThing, saysNoThing, withUnit } from "./remarks";

const OUTSIDE_BRACKETS = String.raw`(?![^()]{0,80}\))`;
/** Not the comma of "0,75 l", nor the dash of "2 - 3 leeks". */
const SEPARATOR = new RegExp(
  String.raw`(?:,(?!(?<=\d,)\d{1,3}(?![\d/.-]))|[;•·]| [/|=] |(?<=\p{L}) \+ (?=\p{L})|(?<!\d) [-–—] | [-–—] (?!\d)|(?<=\p{L})[–—](?=\S)|\.{3,40}|…)${OUTSIDE_BRACKETS}`,
  "u",
);
const AND = new RegExp(` (?:and|&|\\+|plus) ${OUTSIDE_BRACKETS}`, "i");
const OPENS_ITEM = /^(?:an?|some|half|no|lots|loads|plenty|the|leftover) (?!half$|and )/i;
/** More than this in one piece are prose, and would only cost time. */
const MOST_JOINED = 40;

export const piecesOf = (text: string): string[] =>
  text
    .split(SEPARATOR)
    .map((piece) => piece.trim().replace(/^(?:and|&|plus) /i, ""))
    .filter(Boolean);

/** The "almond" of "almond 1 l". An amount that stands first begins another item. */
export const withoutAmount = (piece: string): string => piece.replace(/ [(x×]?\d.*/i, "");

/** "Flour, rice" and "tea, peach" may name one thing with its kind last, as an index would. */
export const isKindLast = ([thing, kind, ...rest]: string[]): boolean =>
  thing !== undefined &&
  kind !== undefined &&
  rest.every((piece) => saysNoThing(piece) || isUnitWord(piece)) &&
  !saysNoThing(kind) &&
  isKindOf(withoutAmount(kind), thing);

const nameOf = (text: string): string => readIngredientLine(text)[0]?.name ?? "";

/** "Onion pasties" may be the end of "cheese and onion pasties". */
const isCalledAfterFood = (name: string): boolean =>
  !listedFood(name) &&
  findFoods(name).some(({ start, end }) => start === 0 && end < name.length) &&
  describeName(name).food !== listedFood(name.split(" ")[0] ?? "");

const areTwoThings = (left: string, right: string): boolean => {
  if (
    amountIn(left) ||
    amountIn(right) ||
    (/^a (?:half|quarter)\b/i.test(right) && /\d$|^one$/i.test(left))
  )
    return false;
  if (measureAtStart(right) || OPENS_ITEM.test(right)) return !saysNoThing(right);
  const [first, second] = [nameOf(left), nameOf(right)];
  const both = `${first} and ${second}`;
  if (opensWithPair(both) || listedFood(both) || saysNoThing(right) || isOnlyTraits(first))
    return false;
  // The line reader knows what the two share, as in "ground cumin and coriander".
  if (readIngredientLine(`${left} and ${right}`).length > 1) return false;
  const isBrand = !namesThing(first) && /^\p{Lu}/u.test(first) && /^\p{Lu}/u.test(second);
  return namesThing(both) && !isBrand && (isPlural(first) || !isCalledAfterFood(second));
};

/** "2 onions and 3 carrots" is two things, and "sweet and sour sauce" is one. */
const splitAtAnd = (piece: string): string[] => {
  const [first = "", ...others] = piece.split(AND);
  if (others.length === 0 || others.length > MOST_JOINED) return [piece];
  const things = [first];
  others.forEach((other, at) => {
    const isApart = areTwoThings(others[at - 1] ?? first, other);
    things.push(isApart ? other : `${things.pop()} and ${other}`);
  });
  return things.length > 1 ? things : [piece];
};

/** "Eggs milk butter", as it is dictated. "Chicken mushroom pie" is too few and too singular. */
const splitAtSpaces = (piece: string): string[] => {
  const names = findFoods(piece).map(({ name }) => name);
  const isList = names.length >= 4 || (names.length === 3 && names.slice(0, -1).some(isPlural));
  return isList && names.join(" ") === piece ? names : [piece];
};

/** A spreadsheet gives a number and its unit a cell each, and may add a price. */
const joinUnits = (pieces: string[]): string[] =>
  pieces.flatMap((piece, at) => {
    const isNumber = (text = ""): boolean => /^[\d.,/ ¼-¾]+$/.test(text);
    if (isPrice(piece) || (isUnitWord(piece) && isNumber(pieces[at - 1]))) return [];
    const next = pieces[at + 1] ?? "";
    return isNumber(piece) && isUnitWord(next) ? withUnit(piece, next) : piece;
  });

/**
 * Gathers pieces into things: "eggs, milk, 2 lemons" is three, and "peas, frozen" is one. In a row
 * of a table, any cell that names nothing is about the row's thing.
 */
export const thingsIn = (all: string[], isRow = false): string[] => {
  const pieces = joinUnits(all);
  if (isKindLast(pieces)) return [pieces.join(", ")];
  const things: string[][] = [];
  const waiting: string[] = [];
  const amountsLead =
    amountIn(pieces[0] ?? "") !== undefined &&
    !pieces.slice(-2).some((piece, at) => at > 0 && amountIn(piece));
  for (const piece of pieces) {
    const open = things.at(-1);
    const isRemark = saysNoThing(piece) || (isRow && open !== undefined && !namesThing(piece));
    if (amountsLead && amountIn(piece) && !isRow) waiting.push(piece);
    else if (isRemark && (open || amountIn(piece))) (open ?? waiting).push(piece);
    else {
      for (const thing of splitAtAnd(piece).flatMap(splitAtSpaces)) things.push([thing]);
      // A number that leads a row with an amount of its own only counts the rows.
      const leading = waiting.splice(0);
      if (amountsLead) things.at(-1)?.push(...leading.slice(0, 1));
    }
  }
  return things.map((thing) => thing.join(", "));
};
