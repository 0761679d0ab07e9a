import { Failure } from "../protocol";
import { slotOf } from "./additions";
import type { ItemEdit } from "./item-form";
import { changeItems, type Kitchen, type KitchenItem, keysOf } from "./kitchen";
import { mergeInto } from "./stock";

const twinOf = (kitchen: Kitchen, item: KitchenItem): KitchenItem | undefined =>
  kitchen.items.find((other) => other.id !== item.id && slotOf(other) === slotOf(item));

const replace = (kitchen: Kitchen, item: KitchenItem): Kitchen =>
  changeItems(kitchen, [item.id], () => item);

export const removeItem = (kitchen: Kitchen, id: string): Kitchen => ({
  ...kitchen,
  items: kitchen.items.filter((item) => item.id !== id),
});

/** The kitchen with an item merged into its twin, if it has one. */
const mergeWithTwin = (kitchen: Kitchen, item: KitchenItem): Kitchen | undefined => {
  const twin = twinOf(kitchen, item);
  if (!twin) return undefined;
  const others = removeItem(kitchen, item.id);
  // What has run out adds nothing, and must not empty its twin.
  return item.needed || item.quantity === 0 ? others : replace(others, mergeInto(twin, item).after);
};

/** Undoes a delete. If the same thing has been added since, the two merge. */
export const restoreItem = (kitchen: Kitchen, item: KitchenItem): Kitchen =>
  mergeWithTwin(kitchen, item) ?? {
    ...kitchen,
    items: [...removeItem(kitchen, item.id).items, item],
  };

/** A quantity that the cook types is all there is, and they have just seen it. */
const recount = (
  { quantity }: ItemEdit,
  before: KitchenItem,
  now: string,
): Partial<KitchenItem> => ({
  countedAt: quantity === undefined ? undefined : now,
  checkedAt: now,
  isToppedUp: undefined,
  besides: undefined,
  boughtFor: undefined,
  used: undefined,
  verdicts: undefined,
  ...(before.quantity === 0 && { stockedAt: now }),
});

/** Renaming an item to another's name merges the two. */
export const editItem = (kitchen: Kitchen, id: string, edit: ItemEdit, now: string): Kitchen => {
  const before = kitchen.items.find((item) => item.id === id);
  if (!before) throw new Failure("not_found", { message: "That is no longer in your kitchen." });

  const isRecounted = edit.quantity !== before.quantity || edit.unit !== before.unit;
  const edited = { ...before, ...edit, ...(isRecounted && recount(edit, before, now)) };
  const item = { ...edited, ...keysOf(edited) };
  return mergeWithTwin(kitchen, item) ?? replace(kitchen, item);
};

/** Marks items as run out, or takes that back. It holds for every recipe: the jar is empty for all. */
export const markNeeded = (kitchen: Kitchen, ids: string[], needed: boolean): Kitchen =>
  changeItems(kitchen, ids, (item) => ({ ...item, needed: needed || undefined }));

/** Undoes a change that altered items or settled ticks, for each item that nothing has altered since. */
export const undoChange = (kitchen: Kitchen, before: Kitchen, after: Kitchen): Kitchen => {
  const altered = new Map(
    before.items.flatMap((item, at) => (item === after.items[at] ? [] : [[item.id, at] as const])),
  );
  const restored = changeItems(kitchen, [...altered.keys()], (item) => {
    const at = altered.get(item.id) ?? -1;
    return item === after.items[at] ? (before.items[at] ?? item) : item;
  });
  const settled = before.ticks.filter((tick) => !after.ticks.includes(tick));
  const others = kitchen.ticks.filter(({ id }) => !settled.some((tick) => tick.id === id));
  return { ...restored, ticks: [...settled, ...others] };
};
