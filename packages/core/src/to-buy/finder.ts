import { describeName, kinKeys, traitsAllow } from "../foods";
import {
  answerKey,
  isRunOut,
  type Kitchen,
  type KitchenItem,
  purchaseName,
  type Question,
} from "../inventory";
import type { Choice } from "./choices";
import { describeAmountOf } from "./implied";
import type { Need } from "./needs";

/** Something in the kitchen that might do for a need, and the question that settles it. */
export type Kin = { item: KitchenItem; question: Question };

export type Found = {
  /** Items with the same `normName` and kind. */
  same: KitchenItem[];
  accepted: Kin[];
  declined: Kin[];
  /** The nearest kin that the cook has not been asked about. */
  offer?: Kin;
};

const groupBy = (items: KitchenItem[], key: "normName" | "foodKey"): Map<string, KitchenItem[]> => {
  const groups = new Map<string, KitchenItem[]>();
  for (const item of items) {
    const group = groups.get(item[key]);
    if (group) group.push(item);
    else groups.set(item[key], [item]);
  }
  return groups;
};

/** Indexes a kitchen once, so that each need costs a few look-ups however much there is in it. */
export const createFinder = ({ items, answers }: Kitchen): ((need: Need) => Found) => {
  const byName = groupBy(items, "normName");
  const byFood = groupBy(items, "foodKey");
  const said = new Map(answers.map((answer) => [answer.key, answer.use]));

  const addKin = (found: Found, { kind, amounts }: Need, choice: Choice): void => {
    const needed = describeAmountOf(choice.name, amounts[0]);
    for (const foodKey of kinKeys(needed)) {
      for (const item of byFood.get(foodKey) ?? []) {
        const use = said.get(answerKey(kind, choice.normName, item.normName));
        if (use === undefined && (found.offer || isRunOut(item))) continue;
        const kin = { item, question: { kind, need: choice.name, have: purchaseName(item) } };
        if (use !== undefined) found[use ? "accepted" : "declined"].push(kin);
        else if (traitsAllow(needed, describeName(kin.question.have))) found.offer = kin;
      }
    }
  };

  return (need) => {
    const same = need.choices
      .flatMap((choice) => byName.get(choice.normName) ?? [])
      .filter((item) => item.kind === need.kind);
    const found: Found = { same, accepted: [], declined: [] };
    if (same.every(isRunOut)) for (const choice of need.choices) addKin(found, need, choice);
    return found;
  };
};
