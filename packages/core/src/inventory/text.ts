import type { UnitSystem } from "../schemas";
import { formatAmount } from "../units";
import { DAY_MS, goodUntil, stockedTime } from "./freshness";
import type { Addition, KitchenItem } from "./kitchen";
import { isMeasured, type Lot } from "./lots";

/** "2 tbsp + 60 g", "2 tins (400 g)", "4 (150 g each)". */
export const lotsText = (lots: Lot[], system?: UnitSystem): string =>
  lots
    .map(({ each, ...amount }) => {
      const text = formatAmount(amount, system);
      if (!each || isMeasured(amount)) return text;
      const size = formatAmount(each, system);
      return each.unit
        ? `${text} (${size}${amount.unit || amount.quantity === 1 ? "" : " each"})`
        : `${text} of ${size}`;
    })
    .join(" + ");

/** What the cook typed stays in their units; what a tick added reads as the list showed it. */
export const stockText = (item: KitchenItem, system?: UnitSystem): string => {
  const { quantity, unit, besides = [], countedAt } = item;
  if (quantity === undefined) return "";
  return lotsText([{ quantity, unit }, ...besides], countedAt ? undefined : system);
};

/** "eggs (6)", or just "salt". */
export const itemText = (item: KitchenItem, system?: UnitSystem): string =>
  item.quantity === undefined ? item.name : `${item.name} (${stockText(item, system)})`;

const daysText = (days: number): string => {
  if (days < 14) return days === 1 ? "1 day" : `${days} days`;
  return days < 60 ? `${Math.floor(days / 7)} weeks` : `${Math.floor(days / 30)} months`;
};

/** "from 9 days ago", or "past its date" for an item that is in doubt by its note alone. */
export const ageText = (item: KitchenItem, now: number): string => {
  const days = Math.floor((now - stockedTime(item)) / DAY_MS);
  const isByDate = now > goodUntil(item) && days < (item.keeps ?? Number.POSITIVE_INFINITY);
  if (isByDate) return "past its date";
  return days < 1 ? "from today" : `from ${daysText(days)} ago`;
};

const wasLeftOut = ({ outcome, added, after }: Addition): boolean =>
  outcome === "kept" && Boolean(added.quantity) && after.quantity !== undefined;

/** Says which quantities could not be added to, if any. */
export const keptText = (additions: Addition[], system?: UnitSystem): string | undefined => {
  const [first, ...others] = additions.filter(wasLeftOut);
  if (!first) return undefined;
  const { name } = first.after;
  return others.length === 0
    ? `The units differ, so ${name} is kept as ${stockText(first.after, system)}.`
    : `The units differ, so ${name} and ${others.length} more are kept as two amounts.`;
};

/** What adding came to, in a sentence or two. */
export const additionsText = (additions: Addition[], system?: UnitSystem): string => {
  const kept = keptText(additions, system);
  const [only] = additions;
  if (!only || additions.length > 1) return `Added ${additions.length} items. ${kept ?? ""}`.trim();
  if (only.after.quantity === 0) return `Marked ${only.after.name} as run out`;
  const item = itemText(only.after, system);
  if (!only.before) return `Added ${item}`;
  return kept ?? (only.outcome === "kept" ? `You already have ${item}` : `You now have ${item}`);
};
