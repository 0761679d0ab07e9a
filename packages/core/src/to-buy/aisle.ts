import { type Aisle, goodsOf } from "../foods";
import { describeChoice } from "./described";
import type { Need } from "./needs";

/** Where the first choice of a need is found, in the state that its amount implies. */
export const aisleFor = (need: Need): Aisle => {
  const [choice] = need.choices;
  if (need.kind === "tool" || !choice) return need.kind === "tool" ? "Tools" : "Other";
  const wanted = describeChoice(need, choice);
  const { unit = "", food } = wanted;
  const saysState = unit === "tsp" || (unit === "can" && food?.shelf !== "drink");
  return goodsOf(wanted, saysState ? unit : "").aisle;
};
