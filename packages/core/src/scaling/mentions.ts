import { wordsOf } from "../foods";
import type { Ingredient } from "../schemas";
import { findMeasures, findUnit } from "../units";

/** A "2 litre dish" is a size, and "2 tbsp at a time" or "per pancake" a portion: neither scales. */
const SIZE_OR_PORTION =
  /^ (?:[a-zà-ž]+ ){0,2}?(?:pan|saucepan|pot|dish|casserole|bowl|basin|jug|mould|mold|measure|balls?|portions?|capacity|at a time|per|each)\b/i;
const NOT_A_COUNT = /^ ?(?:[°%x×]|sec|min|hour|hr|day|degree|more min|times)/i;
const CUT_INTO = /\binto $/i;
const NEXT_WORDS = /^(?: (?:of the )?[a-zà-ž-]+){1,3}/i;

/** Whether a step's own words give an amount of something that scales, as "add 200 g rice" does. */
export const namesAnAmount = (text: string, linked: Ingredient[]): boolean => {
  const scalable = linked.filter((line) => line.scalable && line.quantity !== undefined);
  if (scalable.length === 0) return false;
  const nouns = new Set(scalable.map(({ name }) => wordsOf(name).at(-1)));
  return findMeasures(text).some(({ index: start, end, unit }) => {
    const ahead = text.slice(end, end + 80);
    if (CUT_INTO.test(text.slice(Math.max(0, start - 6), start))) return false;
    if (unit) return findUnit(unit)?.kind !== "length" && !SIZE_OR_PORTION.test(ahead);
    const words = wordsOf(NEXT_WORDS.exec(ahead)?.[0] ?? "");
    return !NOT_A_COUNT.test(ahead) && words.some((word) => nouns.has(word));
  });
};
