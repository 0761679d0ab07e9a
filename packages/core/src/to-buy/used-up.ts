import { isSpoon, isStaple } from "../foods";
import {
  addLot,
  changeItems,
  isLowerBound,
  type Kitchen,
  type KitchenItem,
  keysOf,
  type Lot,
  settleTicksOf,
  withLots,
} from "../inventory";
import { withoutDust } from "../units";
import { inPlainUnit } from "./amounts";
import { describeItem } from "./described";
import type { Match } from "./finder";
import { type Account, drawAll, type Ledger, takenFrom } from "./ledger";
import { type Need, type NeedSource, needsOf } from "./needs";
import { type Standing, standingsOf } from "./rows";

/** What one cooking took of one item. */
export type Use = {
  item: KitchenItem;
  /** What would be left, where that is known and is not nothing. Otherwise a tick means all gone. */
  left?: Lot[];
  /** Staples are not asked about. */
  isOffered: boolean;
  startsTicked: boolean;
  taken: Lot[];
};

const PERISHABLE_DAYS = 14;
/** Less than this share of a lot is the dust of converting units. */
const DUST = 0.005;
/** A cooking is no time to ask whether the spinach was old. */
const ANY_TIME = 0;

const matchesIn = (standing: Standing): Match[] => {
  if (standing.status === "have") return standing.matches;
  if (standing.status === "short") return [standing.match];
  return standing.status === "ask" && standing.doubt.about !== "kin" ? [standing.doubt] : [];
};

/** Half a pack of 500 g reads well, but three fifths of one reads better as 300 g. */
const readable = (item: KitchenItem, lot: Lot): Lot => {
  if (!lot.each || (Number.isInteger(lot.quantity * 2) && lot.each.unit)) return lot;
  if (Number.isInteger(lot.quantity)) return lot;
  const loose = { quantity: withoutDust(lot.quantity * lot.each.quantity), unit: lot.each.unit };
  const [before, after] = [item, keysOf({ ...item, ...loose })];
  return before.normName === after.normName && before.form === after.form ? loose : lot;
};

const leftIn = (item: KitchenItem, accounts: Account[]): Lot[] =>
  accounts.flatMap((account) => {
    const { lot, held } = account;
    const quantity = held - takenFrom(account);
    if (quantity <= lot.quantity * DUST) return [];
    const left = readable(item, { ...lot, quantity });
    return inPlainUnit({ ...left, quantity: withoutDust(left.quantity) });
  });

const describeUse = (item: KitchenItem, needs: Need[], accounts: Account[] = []): Use => {
  const left = leftIn(item, accounts);
  const taken = accounts.map((account) => ({ ...account.lot, quantity: takenFrom(account) }));
  const isKnown =
    taken.some(({ quantity }) => quantity > 0) && accounts.every(({ isRough }) => !isRough);
  const isLittle = needs.every(
    ({ amounts, optional }) => optional || amounts.every(({ unit }) => isSpoon(unit)),
  );
  const isPerishable = (item.keeps ?? Infinity) <= PERISHABLE_DAYS;
  const { food } = describeItem(item);
  // A lemon or a tin that was ticked for one recipe is gone, but most of a bag of rice is left.
  const isBoughtToMeasure = item.keeps !== undefined || item.aisle === "Tins and jars";
  const isSure = isKnown && (left.length > 0 || !isLowerBound(item) || isBoughtToMeasure);
  return {
    item,
    left: isKnown && left.length > 0 ? left : undefined,
    isOffered: !(food && isStaple(food)) && item.aisle !== "Herbs and spices",
    startsTicked: isSure || (isPerishable && !isLittle && left.length === 0),
    taken: taken.filter(({ quantity }) => quantity > 0),
  };
};

/** Each ingredient of the kitchen that cooking a recipe draws on, in the recipe's order. */
export const usesOf = (recipe: NeedSource, kitchen: Kitchen): Use[] => {
  const needs = needsOf(recipe).filter(({ kind }) => kind === "ingredient");
  const ledger: Ledger = new Map();
  const wanted = new Map<KitchenItem, Need[]>();
  standingsOf(needs, kitchen, ANY_TIME, ledger).forEach((standing, at) => {
    const matches = matchesIn(standing);
    // With no telling whether it was enough, it may all have gone.
    const isUnsure = standing.status === "short" ? standing.isJudged : standing.status === "ask";
    const hasSpare = matches.some(({ item }) =>
      ledger.get(item)?.some((one) => one.isRough || takenFrom(one) < one.held),
    );
    if (isUnsure && hasSpare) drawAll(ledger, matches);
    for (const { item } of matches.slice(0, 1))
      wanted.set(item, [...(wanted.get(item) ?? []), needs[at] as Need]);
  });
  for (const [item, accounts] of ledger) {
    if (!wanted.has(item) && accounts.some(takenFrom)) wanted.set(item, needs);
  }
  return [...wanted].map(([item, own]) => describeUse(item, own, ledger.get(item)));
};

const afterUse = (item: KitchenItem, { left, taken }: Use, isTicked: boolean): KitchenItem => {
  if (!isTicked) {
    // Its quantity stays as the cook gave it, but no longer vouches for the next recipe.
    const used = taken.reduce(addLot, item.used ?? []);
    return used.length > 0 ? { ...item, used, verdicts: undefined } : item;
  }
  if (left) return withLots(item, left);
  return item.quantity === undefined
    ? { ...item, needed: true }
    : { ...withLots(item, []), used: undefined };
};

/** The kitchen after a cooking. Only what is ticked is deducted. */
export const confirmUses = (
  kitchen: Kitchen,
  uses: Use[],
  tickedIds: ReadonlySet<string>,
): Kitchen => {
  const byId = new Map(uses.map((use) => [use.item.id, use]));
  const ids = [...byId.keys()];
  const cooked = changeItems(kitchen, ids, (item) =>
    afterUse(item, byId.get(item.id) as Use, tickedIds.has(item.id)),
  );
  return settleTicksOf(cooked, ids);
};
