import { type Aisle, describeAmountOf, goodsOf } from "../foods";
import { findUnit } from "../units";
import type { Need } from "./needs";

/** Where the first choice of a need is found, in the state that its amount implies. */
export const aisleFor = ({ kind, name, choices, amounts: [amount] }: Need): Aisle => {
  if (kind === "tool") return "Tools";
  const described = describeAmountOf(choices[0]?.name ?? name, amount);
  const unit = findUnit(amount?.unit)?.name;
  const saysState = unit === "tsp" || (unit === "can" && described.food?.shelf !== "drink");
  return goodsOf(described, saysState ? unit : "").aisle;
};
