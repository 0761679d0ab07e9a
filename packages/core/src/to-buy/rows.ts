import { isTapWater } from "../foods";
import { isRunOut, type Kitchen, type KitchenItem, type Question, quantityIn } from "../inventory";
import { type Amount, withoutDust } from "../units";
import { type Found, findAll, type Kin } from "./finder";
import { type Need, type NeedSource, needsOf } from "./needs";

export type Match = {
  item: KitchenItem;
  /** The answer that lets this item stand in, if it does not match by name. */
  standIn?: Question;
};

type Standing =
  /** `runOut` is the item that would match, had the cook not said that it is used up. */
  | { status: "missing"; runOut?: KitchenItem; offer?: Kin; declined?: Kin }
  | ({ status: "short"; have: Amount; need: Amount; shortfall: Amount } & Match)
  /** `matches` is empty where the line accepts tap water. */
  | { status: "have"; matches: Match[] };

export type Row = Need & Standing;

/** 453 g is not short of a pound. */
const NEAR_ENOUGH = 0.995;

/** What earlier rows have left of each counted item, in the item's unit. */
type Left = Map<string, number>;

/** The need's amount in the item's unit, if the cook counted the item and the units compare. */
const claimOn = (item: KitchenItem, need: Need): { amount: Amount; taken: number } | undefined => {
  if (!item.countedAt) return undefined;
  for (const amount of need.amounts) {
    const taken = quantityIn(amount, item.unit);
    if (taken !== undefined) return { amount, taken };
  }
  return undefined;
};

const drawOn = (matches: Match[], first: Match, need: Need, left: Left): Standing => {
  const heldOf = (item: KitchenItem): number => left.get(item.id) ?? item.quantity ?? 0;
  const isEnough = ({ item }: Match): boolean =>
    heldOf(item) >= (claimOn(item, need)?.taken ?? -Infinity) * NEAR_ENOUGH;

  const match = matches.find(isEnough) ?? first;
  const { item } = match;
  const claim = claimOn(item, need);
  const held = heldOf(item);
  if (!claim || isEnough(match)) {
    if (claim) left.set(item.id, held - claim.taken);
    return { status: "have", matches: [match, ...matches.filter((other) => other !== match)] };
  }

  left.set(item.id, 0);
  const { unit, quantity = 0 } = claim.amount;
  const lacking = quantity - (quantityIn({ quantity: held, unit: item.unit }, unit) ?? 0);
  return {
    status: "short",
    ...match,
    have: { quantity: Math.max(0, withoutDust(held)), unit: item.unit },
    need: { quantity, unit },
    shortfall: { quantity: withoutDust(lacking), unit },
  };
};

const standingOf = ({ need, same, accepted, declined, offer }: Found, left: Left): Standing => {
  if (need.choices.length > 1 && need.choices.some(({ name }) => isTapWater(name))) {
    return { status: "have", matches: [] };
  }
  const all: Match[] = [
    ...same.map((item) => ({ item })),
    ...accepted.map(({ item, question }) => ({ item, standIn: question })),
  ];
  const matches = all.filter(({ item }) => !isRunOut(item));
  return matches[0]
    ? drawOn(matches, matches[0], need, left)
    : { status: "missing", runOut: all[0]?.item, offer, declined: declined[0] };
};

/** Each thing that a recipe calls for, in its order, and how the kitchen stands for it. */
export const toBuyRows = (recipe: NeedSource, kitchen: Kitchen): Row[] => {
  const left: Left = new Map();
  const rows: Row[] = [];
  // "Butter" draws on the butter first, since "butter or margarine" has somewhere else to go.
  const inTurn = [...findAll(kitchen, needsOf(recipe)).entries()].sort(
    ([, a], [, b]) => a.need.choices.length - b.need.choices.length,
  );
  for (const [place, found] of inTurn) rows[place] = { ...found.need, ...standingOf(found, left) };
  return rows;
};

export const isOpen = (row: Row): boolean => row.status !== "have";
