import { Failure } from "../protocol";
import { LIMITS } from "../schemas";
import { withoutDust } from "../units";
import type { Entry } from "./entries";
import { type Addition, type Kitchen, type KitchenItem, keysOf, type Stamp } from "./kitchen";
import { type Lot, quantityIn, sumLots } from "./lots";
import { lotsOf, mergeInto, stockOf, withLots } from "./stock";

export type Added = { kitchen: Kitchen; additions: Addition[] };

/** Typed quantities are what the cook has; bought ones are only what a recipe asked for. */
type Source = "typed" | "bought";

/** An entry that a tick makes. */
export type Purchase = Entry & Pick<KitchenItem, "boughtFor">;

export const slotOf = ({ kind, normName, form }: KitchenItem): string =>
  `${kind} ${normName} ${form}`;

/** Adds each item, merging it with one of the same `normName` and form. */
export const addItems = (kitchen: Kitchen, added: KitchenItem[], source: Source): Added => {
  const items = [...kitchen.items];
  const names = new Set(added.map(({ normName }) => normName));
  const places = new Map<string, number>();
  items.forEach((item, at) => {
    if (names.has(item.normName)) places.set(slotOf(item), at);
  });

  const additions = added.map((item): Addition => {
    // A typed entry's kind is a guess, which yields to the kind that the cook has corrected.
    const otherKind = { ...item, kind: item.kind === "tool" ? "ingredient" : "tool" } as const;
    const at =
      places.get(slotOf(item)) ??
      (source === "typed" ? places.get(slotOf(otherKind)) : undefined) ??
      items.length;
    const before = items[at];
    const addition: Addition = before
      ? mergeInto(before, item)
      : { added: item, after: item, outcome: "set" };
    const after = before ? { ...addition.after, ...keysOf(addition.after) } : item;
    items[at] = after;
    places.set(slotOf(after), at);
    return { ...addition, after };
  });

  if (items.length > Math.max(LIMITS.kitchenItems, kitchen.items.length)) {
    const message = `A kitchen holds up to ${LIMITS.kitchenItems} items. Delete some first.`;
    throw new Failure("too_large", { message });
  }
  return { kitchen: { ...kitchen, items }, additions };
};

export const addEntries = (
  kitchen: Kitchen,
  entries: Purchase[],
  source: Source,
  { now, newId }: Stamp,
): Added => {
  const items = entries.map((entry): KitchenItem => {
    const countedAt = source === "typed" && entry.quantity !== undefined ? now : undefined;
    return { ...entry, ...keysOf(entry), id: newId(), addedAt: now, countedAt };
  });
  return addItems(kitchen, items, source);
};

const lessOf = (lots: Lot[], taken: Lot): Lot[] =>
  lots.map((lot) =>
    sumLots(lot, taken)
      ? { ...lot, quantity: withoutDust(lot.quantity - (quantityIn(taken, lot.unit) ?? 0)) }
      : lot,
  );

const amountsIn = (item: KitchenItem): string => JSON.stringify([lotsOf(item), item.boughtFor]);

const without = (
  item: KitchenItem,
  { before, added, after }: Addition,
): KitchenItem | undefined => {
  // The cook has counted it since, and that count is not ours to change.
  if (item.countedAt !== after.countedAt) return item;
  if (amountsIn(item) === amountsIn(after)) {
    const restored = before && { ...item, ...stockOf(before) };
    // That it has run out since stays true.
    return restored && { ...restored, ...keysOf(restored), needed: item.needed ?? before.needed };
  }
  if (item.quantity === undefined) return item;
  const rest = withLots(item, lotsOf(added).reduce(lessOf, lotsOf(item)));
  return rest.quantity || before ? rest : undefined;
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
