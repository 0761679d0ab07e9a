import { describeName, type Food, isSpoon, roughGrams } from "../foods";
import { contentOf, type Lot } from "../inventory";
import { findUnit } from "../units";
import { describeItem } from "./described";
import type { Match } from "./finder";

/** How far out a rough weight may be. The tables' packs are small ones already. */
const SLACK = { mass: 1, volume: 1.1, pack: 1.25, length: 1.4, piece: 1.4 };
/** Of a food that the tables lack, a pack is taken to hold this many spoonfuls. */
const SPOONFULS_IN_PACK = 20;

const weigh = (food: Food | undefined, lot: Lot): { grams: number; slack: number } | undefined => {
  const content = contentOf(lot);
  const grams = food && roughGrams(food, content);
  return grams ? { grams, slack: SLACK[findUnit(content.unit)?.kind ?? "piece"] } : undefined;
};

/** The most of a lot's units that an amount in other units could take, going by rough weights. */
export const roughShare = (amount: Lot, match: Match, lot: Lot): number | undefined => {
  const held = describeItem(match.item).food;
  const part = match.part === undefined ? undefined : describeName(match.part).food;
  // Pasta weighs what the penne that stands in for it does.
  const wanted = weigh(part ?? held, amount);
  // For a part, one of the whole is weighed by what it gives.
  const isCounted = part && findUnit(lot.unit)?.kind !== "pack" && !findUnit(lot.unit)?.size;
  const one = isCounted ? weigh(part, { quantity: 1 }) : weigh(held, { ...lot, quantity: 1 });
  if (!wanted || !one) {
    return isSpoon(amount.unit) && findUnit(lot.unit)?.kind === "pack"
      ? 1 / SPOONFULS_IN_PACK
      : undefined;
  }
  const share = (wanted.grams * wanted.slack * one.slack) / one.grams;
  if (!part || isCounted) return share;
  const [whole, given] = [weigh(held, { quantity: 1 }), weigh(part, { quantity: 1 })];
  return whole && given ? (share * whole.grams) / given.grams : share;
};
