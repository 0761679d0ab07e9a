import type { Amount } from "./measure";
import { withoutDust } from "./numbers";
import { findUnit, unitForCount } from "./table";

const countedAs = (unit = ""): string =>
  findUnit(unit)?.name ?? unitForCount(unit.trim().toLowerCase(), 1);

/** Undefined when the units do not compare, as grams and cups do not. No unit is a count. */
export const convertQuantity = (
  quantity: number,
  from?: string,
  to?: string,
): number | undefined => {
  const source = findUnit(from);
  const target = findUnit(to);
  if (source?.size && target?.size && source.kind === target.kind) {
    return withoutDust((quantity * source.size) / target.size);
  }
  return countedAs(from) === countedAs(to) ? quantity : undefined;
};

/** Applies one change to both ends of an amount. A range whose ends meet stops being one. */
export const mapAmount = (amount: Amount, change: (quantity: number) => number): Amount => {
  if (amount.quantity === undefined) return amount;
  const quantity = change(amount.quantity);
  const top = amount.quantityMax === undefined ? 0 : change(amount.quantityMax);
  return { quantity, quantityMax: top > quantity ? top : undefined, unit: amount.unit };
};
