import { describeName, isSeasoning, isSpoon, saysRunningLow } from "../foods";
import { isOld } from "./freshness";
import { type Addition, isRunOut, type KitchenItem } from "./kitchen";
import { addLot, contentOf, type Lot, lotOf, shareOf, sumLots } from "./lots";
import { mergeNotes, withoutSize } from "./notes";

/** All that says how much of an item there is, how well that is known, and since when. */
type Stock = Pick<
  KitchenItem,
  | "quantity"
  | "unit"
  | "note"
  | "countedAt"
  | "isToppedUp"
  | "besides"
  | "boughtFor"
  | "used"
  | "verdicts"
  | "stockedAt"
  | "checkedAt"
  | "needed"
>;

export const stockOf = (item: KitchenItem): Stock => ({
  quantity: item.quantity,
  unit: item.unit,
  note: item.note,
  countedAt: item.countedAt,
  isToppedUp: item.isToppedUp,
  besides: item.besides,
  boughtFor: item.boughtFor,
  used: item.used,
  verdicts: item.verdicts,
  stockedAt: item.stockedAt,
  checkedAt: item.checkedAt,
  needed: item.needed,
});

/** Whether there may be more than the quantity says, since a tick adds only what a recipe took. */
export const isLowerBound = (item: KitchenItem): boolean =>
  !item.countedAt || item.isToppedUp === true;

/** Whether all that is known is that a jar or a pack was bought. A ticked spoonful says no more. */
export const isSomePack = (item: KitchenItem): boolean =>
  item.quantity === undefined
    ? item.boughtFor !== undefined
    : !item.countedAt && item.quantity > 0 && isSpoon(item.unit) && isJarOf(item.name, item as Lot);

/** Whether an item that was never counted says in its note that little is left. */
export const isRunningLow = ({ quantity, note }: KitchenItem): boolean =>
  quantity === undefined && note !== undefined && saysRunningLow(note);

export const ONE_PACK: Lot = { quantity: 1, unit: "pack" };

const MOST_SPOONFULS: Lot = { quantity: 8, unit: "tbsp" };

/** Whether a recipe's amount is so small that the cook buys a jar for it. */
export const isJarOf = (name: string, amount: Lot): boolean =>
  isSpoon(amount.unit) &&
  (shareOf(amount, MOST_SPOONFULS) ?? 0) <= MOST_SPOONFULS.quantity &&
  isSeasoning(describeName(name));

/** The amounts that an item holds. None if it was never counted. */
export const lotsOf = (item: KitchenItem): Lot[] => {
  const { quantity, unit, note, besides = [] } = item;
  return quantity === undefined ? [] : [lotOf({ quantity, unit, note }), ...besides];
};

/** The item holding just these amounts. A pack's size stays in the note only with its pack. */
export const withLots = (item: KitchenItem, lots: Lot[]): KitchenItem => {
  const [own] = lotsOf(item);
  const kept = lots.filter(({ quantity }) => quantity > 0);
  const [next = { quantity: 0, unit: item.unit, each: own?.each }, ...besides] = kept;
  const staysPacked = JSON.stringify(next.each) === JSON.stringify(own?.each);
  const { quantity, unit } = staysPacked ? next : contentOf(next);
  return {
    ...item,
    quantity,
    unit,
    note: staysPacked ? item.note : withoutSize(item.note),
    besides: besides.length > 0 ? besides : undefined,
    verdicts: undefined,
  };
};

const isCookedAway = (item: KitchenItem): boolean =>
  item.used !== undefined &&
  lotsOf(item).every((lot) => item.used?.some((used) => (shareOf(used, lot) ?? 0) >= lot.quantity));

/** Whether what is added takes the place of the stock, and does not join it. */
const startsAfresh = (held: KitchenItem, added: KitchenItem): boolean => {
  if (isRunOut(held) || isRunOut(added) || isSomePack(held) || isCookedAway(held)) return true;
  if (isRunningLow(held)) return true;
  // Whoever buys spinach again, with the old in doubt, has thrown the old away.
  if (isOld(held, Date.parse(added.addedAt)) && !(held.countedAt && added.countedAt)) return true;
  const [own, other] = [lotsOf(held)[0], lotsOf(added)[0]];
  if (isSomePack(added)) return isSpoon(added.boughtFor) && !!own && isJarOf(held.name, own);
  // A quantity that the cook typed is better than none, and better than a tick's in another unit.
  return !!added.countedAt && !held.countedAt && !(own && other && sumLots(own, other));
};

/** Adds one item's stock to another's. */
export const mergeInto = (before: KitchenItem, added: KitchenItem): Addition => {
  if (startsAfresh(before, added)) {
    const stockedAt = added.stockedAt ?? added.addedAt;
    // The jar that was bought for a spoonful is still there, beside the litre bought since.
    const keepsJar =
      isSpoon(before.boughtFor) &&
      !before.used &&
      !isRunOut(before) &&
      !isOld(before, Date.parse(stockedAt));
    const besides = keepsJar && added.quantity && !added.countedAt ? [ONE_PACK] : added.besides;
    return {
      before,
      added,
      after: { ...before, ...stockOf(added), besides, stockedAt },
      outcome: "set",
    };
  }
  const held = lotsOf(before);
  const more = isSpoon(added.boughtFor) ? [ONE_PACK] : lotsOf(added);
  const note = mergeNotes(before, added, before);
  if (held.length === 0) {
    return { before, added, after: { ...before, note, stockedAt: added.addedAt }, outcome: "kept" };
  }
  const isBought = isSomePack(added) || (more.length > 0 && isLowerBound(added));
  const after: KitchenItem = {
    ...withLots({ ...before, note }, more.reduce(addLot, held)),
    isToppedUp: (before.countedAt && isBought) || before.isToppedUp ? true : undefined,
  };
  const isSummed = held[0] && more[0] && sumLots(held[0], more[0]);
  return { before, added, after, outcome: isSummed ? "summed" : "kept" };
};
