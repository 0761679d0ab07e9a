import { findFoods, findTools, isOnlyTraits, listedFood } from "../../foods";
import { findUnit, measureAtStart, unitAtStart } from "../../units";
import { readStatus } from "./lack";

const ASIDE =
  /\b(?:(?:un)?open(?:ed)?|sealed|use|best before|bbe?|exp\w*|bought|left|fridge|freezer|pantry|cupboard|shelf|shop|market|running|nearly|almost|half|for|from|in the|until|by|organic|going|getting|i|we|about|approx|a (?:few|bit|little|lot))\b|\d[/.-]\d\d?[/.-]\d|\d(?:st|nd|rd|th)? (?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)/i;
const PRICE = /^[$£€] ?\d[\d.,]*$|^\d[\d.,]* ?[$£€]$/;
const COUNTED = /^(?:each|ea|units?|items?|count|ct|no\.?|pcs?)$/i;

export const namesThing = (text: string): boolean =>
  findFoods(text).length > 0 || findTools(text).length > 0;

/** "1 pack of 6", "box of 12" */
export const isPackOfSome = (text: string): boolean =>
  findUnit(/^(?:\d+ |an? )?(\p{L}+) of \d+$/iu.exec(text)?.[1])?.kind === "pack";

export const isPrice = (text: string): boolean => PRICE.test(text);

/** A cell such as "kg" or "each", which goes with the number beside it. "Cloves" may be the spice. */
export const isUnitWord = (text: string): boolean =>
  COUNTED.test(text) || (unitAtStart(text)?.text === text && text !== "in");

/** No one weighs to a thousandth of a gram, so "1.000" beside "g" is a thousand. */
export const withUnit = (amount: string, unit = ""): string => {
  const number = /^(?:g|ml)$/i.test(unit) ? amount.replace(/^([1-9])\.(\d{3})$/, "$1$2") : amount;
  return COUNTED.test(unit) ? amount : `${number} ${unit}`.trim();
};

/** The amount in a remark that is nothing more: "2 kg", "x6", "about 3 left". */
export const amountIn = (remark: string): string | undefined => {
  const bare = remark.replace(
    /^(?:[x×] ?|qty:? ?|only |about |approx\.? |~)|(?: ?[x×]| left| remaining)$/gi,
    "",
  );
  return measureAtStart(bare)?.text === bare ? bare : undefined;
};

const opensWithAmount = (remark: string): boolean =>
  !remark.includes("%") && measureAtStart(remark.replace(/^(?:x ?|of )/i, "")) !== undefined;

/** "From oats" and "half and half" only sound like asides. */
const saysWhatOf = (remark: string): boolean =>
  listedFood(remark.replace(/^(?:made )?from /i, "")) !== undefined;

/** Says how much, when or where, and not what. */
export const isAside = (remark: string): boolean =>
  (ASIDE.test(remark) && !saysWhatOf(remark)) ||
  readStatus(remark) !== undefined ||
  opensWithAmount(remark) ||
  findUnit(remark)?.kind === "pack";

/** Whether a piece of a list only says more about the thing before it. */
export const saysNoThing = (piece: string): boolean =>
  !listedFood(piece) &&
  (isOnlyTraits(piece) ||
    amountIn(piece) !== undefined ||
    isPackOfSome(piece) ||
    readStatus(piece) !== undefined ||
    (!namesThing(piece) &&
      (ASIDE.test(piece) ||
        /^[\d\W]+$|^\d+ ?[x×] ?\d/i.test(piece) ||
        findUnit(piece)?.kind === "pack")));
