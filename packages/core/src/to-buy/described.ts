import { type Described, describeAmountOf, describeName, kinKeys } from "../foods";
import { type KitchenItem, purchaseName } from "../inventory";
import { findUnit } from "../units";
import type { Choice } from "./choices";
import { leadAmount, type Need } from "./needs";

// Items and choices outlive a tick, so each name is taken apart once and not at every tick.
const items = new WeakMap<KitchenItem, Described>();
const choices = new WeakMap<Choice, Map<string | undefined, Wanted>>();

export const describeItem = (item: KitchenItem): Described => {
  let described = items.get(item);
  if (!described) {
    const name = purchaseName(item);
    const plain = describeName(name);
    const isTinned = findUnit(item.unit)?.name === "can" && item.form !== "";
    described = { ...plain, name, traits: isTinned ? [...plain.traits, "canned"] : plain.traits };
    items.set(item, described);
  }
  return described;
};

/** One choice of a need, with what its amount makes of it. */
export type Wanted = Described & {
  unit?: string;
  /** The traits that only the amount gives it: a bunch is fresh. */
  implied?: string;
  /** The `foodKey` of all that might serve for it. */
  kin: string[];
};

export const describeChoice = (need: Need, choice: Choice): Wanted => {
  const amount = leadAmount(need);
  const byUnit = choices.get(choice) ?? new Map<string | undefined, Wanted>();
  const key = amount && (amount.unit ?? "");
  let wanted = byUnit.get(key);
  if (!wanted) {
    const described = describeAmountOf(choice.name, amount);
    const isImplied = described.traits.length > describeName(choice.name).traits.length;
    wanted = {
      ...described,
      name: choice.name,
      unit: findUnit(amount?.unit)?.name,
      implied: isImplied ? described.traits.join(" ") : undefined,
      kin: [...kinKeys(described)],
    };
    choices.set(choice, byUnit.set(key, wanted));
  }
  return wanted;
};
