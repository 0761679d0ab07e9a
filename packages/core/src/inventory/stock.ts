import { type Amount, convertQuantity, withoutDust } from "../units";
import type { KitchenItem } from "./kitchen";

/** How much of an item there is, and how well that is known. */
export type Stock = Pick<KitchenItem, "quantity" | "unit" | "countedAt">;

/** What became of an added amount: it is now the stock, was added to it, or was left out. */
export type Outcome = "set" | "summed" | "kept";

export const stockOf = ({ quantity, unit, countedAt }: Stock): Stock => ({
  quantity,
  unit,
  countedAt,
});

/** The amount in another unit, if it has a quantity and the two units compare. */
export const quantityIn = ({ quantity, unit }: Amount, target?: string): number | undefined =>
  quantity === undefined ? undefined : convertQuantity(quantity, unit, target);

/** In the first amount's unit, unless the other reads better: 0.5 kg and 250 g make 750 g. */
export const sumAmounts = (first: Amount, second: Amount): Amount | undefined => {
  const added = quantityIn(second, first.unit);
  if (first.quantity === undefined || added === undefined) return undefined;
  const sum = { quantity: withoutDust(first.quantity + added), unit: first.unit };
  const other = quantityIn(sum, second.unit) ?? 0;
  return sum.quantity < 1 && other >= 1 ? { quantity: other, unit: second.unit } : sum;
};

export const mergeStock = (held: Stock, added: Stock): { stock: Stock; outcome: Outcome } => {
  if (held.quantity === 0) return { stock: stockOf(added), outcome: "set" };
  const sum = sumAmounts(held, added);
  if (sum) return { stock: { ...stockOf(held), ...sum }, outcome: "summed" };
  // A quantity that the cook typed is better than none, and better than a tick's.
  return added.countedAt && added.quantity && !held.countedAt
    ? { stock: stockOf(added), outcome: "set" }
    : { stock: stockOf(held), outcome: "kept" };
};
