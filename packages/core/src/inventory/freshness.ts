import { changeItems, isRunOut, type Kitchen, type KitchenItem } from "./kitchen";
import { remarksOf } from "./notes";
import { timeOfUseBy } from "./use-by";

export const DAY_MS = 86_400_000;
const SOON_DAYS = 2;
/** How long a look vouches for something that keeps for months but is past its date. */
const LONGEST_REPRIEVE_DAYS = 30;

export const stockedTime = (item: KitchenItem): number =>
  Date.parse(item.stockedAt ?? item.addedAt);

const workOut = (item: KitchenItem): number => {
  const { keeps, note, checkedAt, countedAt = "", stockedAt = item.addedAt } = item;
  if (!keeps && !note) return Number.POSITIVE_INFINITY;
  const dates = remarksOf(note).flatMap((remark) => timeOfUseBy(remark, stockedAt) ?? []);
  const own = Math.min(
    ...(dates.length > 0 ? dates : [stockedTime(item) + (keeps ?? Infinity) * DAY_MS]),
  );
  // Counting it again is a look too.
  const seenAt = checkedAt ?? (countedAt > stockedAt ? countedAt : undefined);
  const reprieve = keeps ? Math.max(SOON_DAYS, keeps / 2) : LONGEST_REPRIEVE_DAYS;
  return seenAt ? Math.max(own, Date.parse(seenAt) + reprieve * DAY_MS) : own;
};

const known = new WeakMap<KitchenItem, number>();

/** When an item comes into doubt: at the date in its note, or else when its kind stops keeping. */
export const goodUntil = (item: KitchenItem): number => {
  const time = known.get(item) ?? workOut(item);
  known.set(item, time);
  return time;
};

export const isOld = (item: KitchenItem, now: number): boolean => now > goodUntil(item);

/** What is at hand and will not keep more than two days, soonest first. What is old is left out. */
export const itemsToUseSoon = ({ items }: Pick<Kitchen, "items">, now: number): KitchenItem[] =>
  items
    .filter((item) => !isRunOut(item) && !isOld(item, now) && isOld(item, now + SOON_DAYS * DAY_MS))
    .sort((a, b) => goodUntil(a) - goodUntil(b));

/** What is older than it keeps, and has not been said to be gone. */
export const itemsInDoubt = ({ items }: Pick<Kitchen, "items">, now: number): KitchenItem[] =>
  items.filter((item) => !isRunOut(item) && isOld(item, now));

/** A Yes to "Still have it?" */
export const markStillGood = (kitchen: Kitchen, ids: string[], now: string): Kitchen =>
  changeItems(kitchen, ids, (item) => ({ ...item, checkedAt: now }));
