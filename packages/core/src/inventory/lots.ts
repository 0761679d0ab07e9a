import { z } from "zod";
import { countedIn } from "../foods";
import { packSizeOf } from "../lines";
import { type IngredientFields, maybe, quantitySchema } from "../schemas";
import { type Amount, convertQuantity, findUnit, withoutDust } from "../units";

const sizeSchema = z.object({ quantity: quantitySchema, unit: maybe(z.string()) });

/** An amount, with what each of it holds where that is known: 2 tins of 400 g each. */
export const lotSchema = sizeSchema.extend({
  quantityMax: maybe(quantitySchema),
  each: maybe(sizeSchema),
});

export type Lot = z.infer<typeof lotSchema>;

/** The amount of a line or an item, with the pack size that its note gives. */
export const lotOf = (
  line: Pick<IngredientFields, "quantityMax" | "unit" | "note" | "noteLeads"> & {
    quantity: number;
  },
): Lot => {
  const { quantity, quantityMax, unit, note } = line;
  const size = note ? packSizeOf(line) : undefined;
  const each = size?.quantity ? { quantity: size.quantity, unit: size.unit } : undefined;
  return {
    quantity,
    ...(quantityMax && { quantityMax }),
    ...(unit && { unit }),
    ...(each && { each }),
  };
};

/** The amount in another unit, if it has a quantity and the two units compare. */
export const quantityIn = ({ quantity, unit }: Amount, target?: string): number | undefined => {
  if (quantity === undefined || unit === target) return quantity;
  const converted = convertQuantity(quantity, unit, target);
  return converted ?? (countedIn(unit) === countedIn(target) ? quantity : undefined);
};

/** What a lot holds in all: 800 g, for 2 tins of 400 g. */
export const contentOf = (lot: Lot): Lot =>
  lot.each ? { quantity: withoutDust(lot.quantity * lot.each.quantity), unit: lot.each.unit } : lot;

/** How many of a lot's units an amount takes, if that is known for sure. Pack sizes count first. */
export const shareOf = (amount: Lot, lot: Lot): number | undefined => {
  const content = quantityIn(contentOf(amount), (lot.each ?? lot).unit);
  return content === undefined ? quantityIn(amount, lot.unit) : content / (lot.each?.quantity || 1);
};

export const upperEnd = ({ quantityMax, ...lot }: Lot): Lot => ({
  ...lot,
  quantity: quantityMax ?? lot.quantity,
});

/** Whether a lot is weighed or poured. Its `each`, if any, is then only what one cup or spoon weighs. */
export const isMeasured = ({ unit }: Lot): boolean => findUnit(unit)?.size !== undefined;

/** Tins of two sizes have no one size, and a wrong one would mislead in the shop. */
const isSameSize = (one: Lot, other: Lot): boolean =>
  one.each && other.each
    ? quantityIn(other.each, one.each.unit) === one.each.quantity
    : one.each === other.each;

/** In the first lot's unit, unless the other reads better: 0.5 kg and 250 g make 750 g. */
export const sumLots = (first: Lot, second: Lot): Lot | undefined => {
  const added = quantityIn(second, first.unit);
  const isAlike =
    isSameSize(first, second) && (!first.each || first.unit === second.unit || !isMeasured(first));
  if (added === undefined || !(isAlike || isMeasured(first))) return undefined;
  const { each: _, ...plain } = first;
  const sum = { ...(isAlike ? first : plain), quantity: withoutDust(first.quantity + added) };
  const other = quantityIn(sum, second.unit) ?? 0;
  const lot = sum.quantity < 1 && other >= 1 ? { quantity: other, unit: second.unit } : sum;
  if (!first.quantityMax && !second.quantityMax) return lot;
  const top = (part: Lot): number => quantityIn(upperEnd(part), lot.unit) ?? 0;
  return { ...lot, quantityMax: withoutDust(top(first) + top(second)) };
};

/** Adds to the lot that it compares with, or else stands beside the others. */
export const addLot = (lots: Lot[], added: Lot): Lot[] => {
  for (const [at, lot] of lots.entries()) {
    const sum = sumLots(lot, added);
    if (sum) return lots.map((other, place) => (place === at ? sum : other));
  }
  return [...lots, added];
};
