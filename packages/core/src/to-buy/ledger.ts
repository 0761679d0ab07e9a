import {
  isJarOf,
  isLowerBound,
  isRunningLow,
  isSomePack,
  type KitchenItem,
  type Lot,
  lotsOf,
  ONE_PACK,
  shareOf,
} from "../inventory";
import type { Match } from "./finder";
import { roughShare } from "./rough-share";

/** One of an item's amounts, and what the rows so far have taken of it. */
export type Account = {
  lot: Lot;
  /** What unconfirmed cooking has left of it. Less than the lot, it is a guess. */
  held: number;
  taken: number;
  /** Parts do not compete: one egg gives a yolk and a white. */
  parts: Map<string, number>;
  /** Rough weights went into `taken`, so no figure from it is shown. */
  isRough: boolean;
};

/** The accounts of each item that a list has drawn on. An item that was never counted has none. */
export type Ledger = Map<KitchenItem, Account[]>;

const LAST_OF_A_PACK: Lot = { quantity: 0.05, unit: "pack" };
/** 453 g is not short of a pound. */
const NEAR_ENOUGH = 0.005;

const isVague = (item: KitchenItem): boolean => isSomePack(item) || isRunningLow(item);

const lotsToDrawOn = (item: KitchenItem): Lot[] => {
  if (isRunningLow(item)) return [LAST_OF_A_PACK];
  return isSomePack(item) ? [ONE_PACK] : lotsOf(item);
};

const accountsOf = (ledger: Ledger, item: KitchenItem): Account[] => {
  const accounts =
    ledger.get(item) ??
    lotsToDrawOn(item).map((lot) => {
      const used = (item.used ?? []).reduce((sum, one) => sum + (shareOf(one, lot) ?? 0), 0);
      const isRough = used > 0 || isVague(item);
      return { lot, held: Math.max(0, lot.quantity - used), taken: 0, parts: new Map(), isRough };
    });
  ledger.set(item, accounts);
  return accounts;
};

export const takenFrom = ({ taken, parts }: Account): number =>
  taken + Math.max(0, ...parts.values());

type Source = { match: Match; account: Account };

const spareIn = ({ match: { part }, account }: Source): number =>
  account.held - (part ? account.taken + (account.parts.get(part) ?? 0) : takenFrom(account));

const take = ({ match: { part }, account }: Source, quantity: number): void => {
  if (part) account.parts.set(part, (account.parts.get(part) ?? 0) + quantity);
  else account.taken += quantity;
};

/** Only a count of a part compares with its whole: 3 yolks take 3 eggs, but 50 g of yolk is not 50 g of egg. */
const exactShare = (amount: Lot, { match, account: { lot } }: Source): number | undefined =>
  isVague(match.item) || (match.part && amount.unit) ? undefined : shareOf(amount, lot);

const likelyShare = (amount: Lot, source: Source): number | undefined => {
  const { match, account } = source;
  const share = exactShare(amount, source) ?? roughShare(amount, match, account.lot);
  // A jar that was bought for a spoonful holds any other spoonful.
  const isBoughtPack =
    account.lot.unit === ONE_PACK.unit && !account.lot.each && isLowerBound(match.item);
  const isFromJar = isBoughtPack && isJarOf(match.item.name, amount);
  return isFromJar ? Math.min(share ?? 1, 1 / 2) : share;
};

export type Drawn = {
  /** The share of each amount that is not surely there. All are 0 when the need is met. */
  lacking: number[];
  /** An item that may hold what is lacking, though no one can tell. */
  unsure?: Match;
  /** The lot that was drawn on exactly, whose unit says what there is. */
  counted?: Lot;
};

/** Takes a need's amounts from its matches: what compares first, and then what is plainly there. */
export const draw = (ledger: Ledger, amounts: Lot[], matches: Match[]): Drawn => {
  const sources = matches.flatMap((match) =>
    accountsOf(ledger, match.item).map((account) => ({ match, account })),
  );
  const drawn: Drawn = { lacking: [] };

  const exactly = (amount: Lot): number => {
    let lacking = 1;
    for (const source of sources) {
      const share = lacking > NEAR_ENOUGH && !source.account.isRough && exactShare(amount, source);
      if (!share) continue;
      const quantity = Math.max(0, Math.min(spareIn(source), share * lacking));
      take(source, quantity);
      lacking -= quantity / share;
      drawn.counted ??= source.account.lot;
    }
    return lacking > NEAR_ENOUGH ? lacking : 0;
  };

  const roughly = (amount: Lot, lacking: number): number => {
    const offers = sources.flatMap((source) => {
      const share = likelyShare(amount, source);
      return share ? { source, share, covers: Math.max(0, spareIn(source)) / share } : [];
    });
    if (offers.reduce((sum, { covers }) => sum + covers, 0) < lacking - NEAR_ENOUGH) return lacking;
    let rest = lacking;
    for (const { source, share, covers } of offers.filter((offer) => offer.covers > 0)) {
      if (rest <= 0) break;
      take(source, Math.min(rest, covers) * share);
      source.account.isRough = true;
      rest -= covers;
    }
    return 0;
  };

  drawn.lacking = amounts
    .map(exactly)
    .map((lacking, at) => lacking && roughly(amounts[at] as Lot, lacking));
  if (drawn.lacking.some(Boolean)) {
    drawn.unsure = sources.find((source) => source.account.isRough || spareIn(source) > 0)?.match;
  }
  return drawn;
};

/** The cook says that these hold enough, which may take all of them. */
export const drawAll = (ledger: Ledger, matches: Match[]): void => {
  for (const match of matches) {
    for (const account of accountsOf(ledger, match.item)) {
      take({ match, account }, Math.max(0, spareIn({ match, account })));
      account.isRough = true;
    }
  }
};
