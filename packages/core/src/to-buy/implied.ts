import { type Description, describeName, listedFood } from "../foods";
import { type Amount, findUnit } from "../units";

const SPOONED = /^(tsp|tbsp|pinch)$/;

/** A name, with what its amount implies: "1 chicken" is whole, and a bunch of thyme is fresh. */
export const describeAmountOf = (name: string, amount: Amount | undefined): Description => {
  const plain = describeName(name);
  if (!amount || plain.traits.length > 0) return plain;
  const shelf = plain.food?.shelf;
  if (shelf === "herb") {
    const isFresh = amount.unit && !SPOONED.test(findUnit(amount.unit)?.name ?? "");
    return isFresh ? { ...plain, traits: ["fresh"] } : plain;
  }
  if (amount.unit) return plain;
  if (shelf !== "meat") return { ...plain, traits: ["whole"] };
  return listedFood(`whole ${name}`) ? describeName(`whole ${name}`) : plain;
};
