import type { UnitSystem } from "../schemas";
import { formatAmount } from "../units";
import type { Addition } from "./additions";
import type { KitchenItem } from "./kitchen";

/** What the cook typed stays in their units; what a tick added reads as the list showed it. */
export const stockText = (item: KitchenItem, system?: UnitSystem): string =>
  formatAmount(item, item.countedAt ? undefined : system);

/** "eggs (6)", or just "salt". */
export const itemText = (item: KitchenItem, system?: UnitSystem): string =>
  item.quantity === undefined ? item.name : `${item.name} (${stockText(item, system)})`;

const wasLeftOut = ({ outcome, amount, after }: Addition): boolean =>
  outcome === "kept" && Boolean(amount.quantity) && after.quantity !== undefined;

/** Says which quantities could not be added to, if any. */
export const keptText = (additions: Addition[], system?: UnitSystem): string | undefined => {
  const [first, ...others] = additions.filter(wasLeftOut);
  if (!first) return undefined;
  const { name } = first.after;
  return others.length === 0
    ? `The units differ, so ${name} stays at ${stockText(first.after, system)}.`
    : `The units differ, so ${name} and ${others.length} more keep their quantities.`;
};

/** What adding came to, in a sentence or two. */
export const additionsText = (additions: Addition[], system?: UnitSystem): string => {
  const kept = keptText(additions, system);
  const [only] = additions;
  if (!only || additions.length > 1) return `Added ${additions.length} items. ${kept ?? ""}`.trim();
  const item = itemText(only.after, system);
  if (!only.before) return `Added ${item}`;
  return kept ?? (only.outcome === "kept" ? `You already have ${item}` : `You now have ${item}`);
};
