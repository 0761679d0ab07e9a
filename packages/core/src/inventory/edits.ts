import { Failure } from "../protocol";
import { formatAmount } from "../units";
import { mergeInto, slotOf } from "./additions";
import type { ItemEdit } from "./item-form";
import { type Kitchen, type KitchenItem, keysOf } from "./kitchen";

const twinOf = (kitchen: Kitchen, item: KitchenItem): KitchenItem | undefined =>
  kitchen.items.find((other) => other.id !== item.id && slotOf(other) === slotOf(item));

const replace = (kitchen: Kitchen, item: KitchenItem): Kitchen => ({
  ...kitchen,
  items: kitchen.items.map((other) => (other.id === item.id ? item : other)),
});

export const removeItem = (kitchen: Kitchen, id: string): Kitchen => ({
  ...kitchen,
  items: kitchen.items.filter((item) => item.id !== id),
});

/** Undoes a delete. If the same thing has been added since, the two merge. */
export const restoreItem = (kitchen: Kitchen, item: KitchenItem): Kitchen => {
  const others = removeItem(kitchen, item.id);
  const twin = twinOf(others, item);
  return twin
    ? replace(others, mergeInto(twin, item).after)
    : { ...others, items: [...others.items, item] };
};

/** Renaming an item to another's name merges the two, unless that would lose a quantity. */
export const editItem = (kitchen: Kitchen, id: string, edit: ItemEdit, now: string): Kitchen => {
  const before = kitchen.items.find((item) => item.id === id);
  if (!before) throw new Failure("not_found", { message: "That is no longer in your kitchen." });

  const { quantity, unit } = edit;
  const isRecounted = quantity !== before.quantity || unit !== before.unit;
  const item: KitchenItem = {
    ...before,
    ...edit,
    ...keysOf({ ...before, ...edit }),
    ...(isRecounted && { countedAt: quantity === undefined ? undefined : now }),
  };
  const twin = twinOf(kitchen, item);
  if (!twin) return replace(kitchen, item);

  const { after, outcome } = mergeInto(twin, item);
  if (outcome === "kept" && item.countedAt && quantity) {
    const message = `You already have ${twin.name} (${formatAmount(twin)}). Use the same unit to merge the two.`;
    throw new Failure("bad_request", { message });
  }
  return replace(removeItem(kitchen, id), after);
};

/** "Need it anyway", and its undoing. It holds for every recipe, since the jar is empty for all. */
export const markNeeded = (kitchen: Kitchen, ids: string[], needed: boolean): Kitchen => ({
  ...kitchen,
  items: kitchen.items.map((item) =>
    ids.includes(item.id) ? { ...item, needed: needed || undefined } : item,
  ),
});
