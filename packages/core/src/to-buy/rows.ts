import { isTapWater } from "../foods";
import {
  contentOf,
  isLowerBound,
  isOld,
  isRunningLow,
  isRunOut,
  type Kitchen,
  type KitchenItem,
  type Lot,
  lotsOf,
  quantityIn,
  shareOf,
} from "../inventory";
import { findUnit, withoutDust } from "../units";
import { inPlainUnit, roundedUp } from "./amounts";
import { type Finder, finderOf, type Kin, type Match } from "./finder";
import { type Drawn, draw, drawAll, type Ledger } from "./ledger";
import { type Need, type NeedSource, needsOf } from "./needs";

/** What only the cook can settle: whether kin will do, there is enough, or it is still good. */
export type Doubt = ({ about: "kin" } & Kin) | ({ about: "amount" | "age" } & Match);

export type Standing =
  /** `runOut` would match, had the cook not said that it is used up. */
  | { status: "missing"; toBuy: Lot[]; runOut?: Match; declined?: Kin }
  /** `isJudged` where it is the cook's No, and not a count, that says so. */
  | { status: "short"; toBuy: Lot[]; match: Match; have: Lot[]; isJudged: boolean }
  | { status: "ask"; toBuy: Lot[]; doubt: Doubt }
  /** `matches` is empty where the line accepts tap water. */
  | { status: "have"; matches: Match[]; judged?: KitchenItem };

export type Row = Need & Standing;
export type OpenRow = Exclude<Row, { status: "have" }>;

export const isOpen = (row: Row): row is OpenRow => row.status !== "have";

const isUncounted = ({ item }: Match): boolean =>
  item.quantity === undefined && item.boughtFor === undefined && !isRunningLow(item);

const covers = (larger: Lot[], smaller: Lot[]): boolean =>
  smaller.every((amount) =>
    larger.some((lot) => (shareOf(amount, lot) ?? Infinity) <= lot.quantity),
  );

/** A Yes holds for a need that is no greater, and a No for one that is no smaller. */
const verdictOn = ({ key, amounts }: Need, { verdicts }: KitchenItem): boolean | undefined =>
  verdicts?.find(
    (said) =>
      said.need === key &&
      (said.enough ? covers(said.amounts, amounts) : covers(amounts, said.amounts)),
  )?.enough;

const lackOf = (amounts: Lot[], { lacking }: Drawn): Lot[] =>
  amounts.flatMap((amount, at) => {
    const share = lacking[at] ?? 1;
    if (share === 0 || share === 1) return share ? amount : [];
    const lack = {
      ...amount,
      quantity: withoutDust(amount.quantity * share),
      quantityMax: undefined,
    };
    return amount.each || findUnit(amount.unit)?.kind === "pack"
      ? roundedUp(lack)
      : inPlainUnit(lack);
  });

/** What there is for a need, in the unit that it is kept in, or else all that the item holds. */
const haveOf = ({ amounts: [amount, ...others] }: Need, drawn: Drawn, { item }: Match): Lot[] => {
  if (!amount || others.length > 0 || !drawn.counted) return lotsOf(item);
  const met = {
    ...amount,
    quantityMax: undefined,
    quantity: amount.quantity * (1 - (drawn.lacking[0] ?? 1)),
  };
  const { unit } = contentOf(drawn.counted);
  const quantity = quantityIn(contentOf(met), unit);
  return [
    quantity === undefined
      ? { ...met, quantity: withoutDust(met.quantity) }
      : { quantity: withoutDust(quantity), unit },
  ];
};

const drawOn = (need: Need, matches: Match[], first: Match, ledger: Ledger): Standing => {
  const uncounted = matches.find(isUncounted);
  // What is known by name alone takes the whole need, so counted kin is left for other rows.
  if (uncounted && (uncounted === first || need.choices.length > 1))
    return { status: "have", matches: [uncounted] };
  const drawn = draw(ledger, need.amounts, matches);
  if (!drawn.lacking.some(Boolean)) return { status: "have", matches };
  if (uncounted)
    return {
      status: "have",
      matches: [uncounted, ...matches.filter((other) => other !== uncounted)],
    };

  const toBuy = lackOf(need.amounts, drawn);
  const unsure = drawn.unsure ?? matches.find(({ item }) => isLowerBound(item));
  const isEnough = unsure && verdictOn(need, unsure.item);
  if (unsure && isEnough === undefined)
    return { status: "ask", toBuy, doubt: { about: "amount", ...unsure } };
  if (unsure && isEnough) {
    drawAll(ledger, matches);
    return { status: "have", matches, judged: unsure.item };
  }
  const match = unsure ?? first;
  return {
    status: "short",
    toBuy,
    match,
    have: haveOf(need, drawn, match),
    isJudged: unsure !== undefined,
  };
};

const standingOf = (need: Need, finder: Finder, ledger: Ledger, now: number): Standing => {
  if (need.choices.length > 1 && need.choices.some(({ name }) => isTapWater(name))) {
    return { status: "have", matches: [] };
  }
  const isAtHand = ({ item }: Match): boolean => !isRunOut(item) && !isOld(item, now);
  const same = finder.same(need);
  const plain = same.find((match) => isUncounted(match) && isAtHand(match));
  if (plain) return { status: "have", matches: [plain] };

  const { accepted, declined, unasked } = finder.kindred(need);
  const all = [
    ...same,
    ...accepted.filter(({ part }) => !part),
    ...accepted.filter(({ part }) => part),
  ];
  // Two choices can lead to one item, which must not be spent twice.
  const matches = all.filter(
    (match, at) => isAtHand(match) && all.findIndex(({ item }) => item === match.item) === at,
  );
  if (matches[0]) return drawOn(need, matches, matches[0], ledger);

  const toBuy = need.amounts;
  const old = all.find(({ item }) => !isRunOut(item));
  if (old) return { status: "ask", toBuy, doubt: { about: "age", ...old } };
  const offer = unasked.find(isAtHand);
  if (offer) return { status: "ask", toBuy, doubt: { about: "kin", ...offer } };
  return { status: "missing", toBuy, runOut: all[0], declined: declined.find(isAtHand) };
};

/** How the kitchen stands for each need. The ledger is left with what they take of it. */
export const standingsOf = (
  needs: Need[],
  kitchen: Kitchen,
  now: number,
  ledger: Ledger = new Map(),
): Standing[] => {
  const finder = finderOf(kitchen);
  const standings: Standing[] = [];
  // "Butter" draws on the butter first, since "butter or margarine" has somewhere else to go.
  for (const hasChoice of [false, true]) {
    needs.forEach((need, at) => {
      if (need.choices.length > 1 === hasChoice)
        standings[at] = standingOf(need, finder, ledger, now);
    });
  }
  return standings;
};

export const rowsOf = (needs: Need[], kitchen: Kitchen, now: number): Row[] =>
  standingsOf(needs, kitchen, now).map((standing, at) => ({ ...(needs[at] as Need), ...standing }));

/** Each thing that a recipe calls for, in its order, and how the kitchen stands for it at that time. */
export const toBuyRows = (recipe: NeedSource, kitchen: Kitchen, now = 0): Row[] =>
  rowsOf(needsOf(recipe), kitchen, now);
