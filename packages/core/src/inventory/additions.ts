import { Failure } from "../protocol";
import { LIMITS } from "../schemas";
import { type Amount, withoutDust } from "../units";
import type { Entry } from "./entries";
import { type Kitchen, type KitchenItem, keysOf, type Stamp } from "./kitchen";
import { mergeStock, type Outcome, quantityIn, stockOf } from "./stock";

/** The record of one addition, which is all that taking it back needs. */
export type Addition = {
  /** Absent when the item is new. */
  before?: KitchenItem;
  after: KitchenItem;
  amount: Amount;
  outcome: Outcome;
};

export type Added = { kitchen: Kitchen; additions: Addition[] };

/** Typed quantities are what the cook has; bought ones are only what a recipe asked for. */
type Source = "typed" | "bought";

export const mergeInto = (before: KitchenItem, added: KitchenItem): Addition => {
  const { stock, outcome } = mergeStock(before, added);
  const after = { ...before, ...stock, note: added.note ?? before.note, needed: undefined };
  return { before, after, amount: { quantity: added.quantity, unit: added.unit }, outcome };
};

export const slotOf = ({ kind, normName, form }: KitchenItem): string =>
  `${kind} ${normName} ${form}`;

/** Adds each entry, merging it with an item of the same `normName` and form. */
export const addEntries = (
  kitchen: Kitchen,
  entries: Entry[],
  source: Source,
  { now, newId }: Stamp,
): Added => {
  const items = [...kitchen.items];
  const places = new Map(items.map((item, at) => [slotOf(item), at]));

  const additions = entries.map((entry): Addition => {
    const countedAt = source === "typed" && entry.quantity !== undefined ? now : undefined;
    const item: KitchenItem = { ...entry, ...keysOf(entry), id: newId(), addedAt: now, countedAt };
    // A typed entry's kind is a guess, which yields to the kind that the cook has corrected.
    const otherKind = { ...item, kind: item.kind === "tool" ? "ingredient" : "tool" } as const;
    const at =
      places.get(slotOf(item)) ??
      (source === "typed" ? places.get(slotOf(otherKind)) : undefined) ??
      items.length;
    const before = items[at];
    const addition: Addition = before
      ? mergeInto(before, item)
      : { after: item, amount: { quantity: item.quantity, unit: item.unit }, outcome: "set" };
    items[at] = addition.after;
    places.set(slotOf(addition.after), at);
    return addition;
  });

  if (items.length > Math.max(LIMITS.kitchenItems, kitchen.items.length)) {
    const message = `A kitchen holds up to ${LIMITS.kitchenItems} items. Delete some first.`;
    throw new Failure("too_large", { message });
  }
  return { kitchen: { ...kitchen, items }, additions };
};

const without = (item: KitchenItem, addition: Addition): KitchenItem | undefined => {
  const { before, after, amount, outcome } = addition;
  // The cook has counted it since, and that count is not ours to change.
  if (item.countedAt !== after.countedAt) return item;
  if (item.quantity === after.quantity && item.unit === after.unit) {
    return before && { ...item, ...stockOf(before), note: before.note, needed: before.needed };
  }
  const share = outcome === "kept" ? 0 : (quantityIn(amount, item.unit) ?? 0);
  if (item.quantity === undefined || share === 0) return item;
  const left = Math.max(0, withoutDust(item.quantity - share));
  return left > 0 || item.countedAt ? { ...item, quantity: left } : undefined;
};

/** Takes back exactly these additions, whatever else has been added since. */
export const takeBack = (kitchen: Kitchen, additions: Addition[]): Kitchen => {
  const items = new Map(kitchen.items.map((item) => [item.id, item]));
  for (const addition of [...additions].reverse()) {
    const item = items.get(addition.after.id);
    const rest = item && without(item, addition);
    if (rest) items.set(rest.id, rest);
    else items.delete(addition.after.id);
  }
  return { ...kitchen, items: [...items.values()] };
};
