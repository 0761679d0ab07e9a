import { quantityIn, sumAmounts } from "../inventory";
import type { IngredientFields } from "../schemas";
import { type Amount, findMeasures, findUnit, measureAtStart, withoutDust } from "../units";

const EXTRA = /\bplus (?:about |another |an extra |an additional )?(.*)/i;

/** The line's own amount, and the "1 tbsp" of "plus 1 tbsp to finish". */
export const amountsOf = ({ quantity, quantityMax, unit, note }: IngredientFields): Amount[] => {
  if (!quantity) return [];
  const own = { quantity, quantityMax, unit };
  const rest = note && EXTRA.exec(note)?.[1];
  const extra = rest && measureAtStart(rest);
  return extra ? [own, { quantity: extra.quantity, unit: findUnit(extra.unit)?.name }] : [own];
};

/** The "400 g" of "1 tin (400 g)". */
export const packSizeOf = ({ unit, note }: IngredientFields): Amount | undefined =>
  note && findUnit(unit)?.kind === "pack"
    ? findMeasures(note).find((measure) => findUnit(measure.unit)?.size)
    : undefined;

export const upperEnd = ({ quantity, quantityMax, unit }: Amount): Amount => ({
  quantity: quantityMax ?? quantity,
  unit,
});

const sumRanges = (first: Amount, second: Amount): Amount | undefined => {
  const sum = sumAmounts(first, second);
  if (!sum || !(first.quantityMax || second.quantityMax)) return sum;
  const top = (amount: Amount): number => quantityIn(upperEnd(amount), sum.unit) ?? 0;
  return { ...sum, quantityMax: withoutDust(top(first) + top(second)) };
};

/** Adds to the amount that it compares with, or else stands beside the others. */
export const addAmount = (amounts: Amount[], added: Amount): Amount[] => {
  const sums = amounts.map((amount) => sumRanges(amount, added));
  return sums.some(Boolean) ? amounts.map((amount, at) => sums[at] ?? amount) : [...amounts, added];
};
