import { describeName, kinKeys, traitsAllow } from "../foods";
import {
  answerKey,
  formsAsked,
  isFit,
  isRunOut,
  type Kitchen,
  type KitchenItem,
  purchaseName,
  type Question,
} from "../inventory";
import { findUnit } from "../units";
import type { Choice } from "./choices";
import { describeAmountOf } from "./implied";
import type { Need } from "./needs";

/** Something in the kitchen that might do for a need, and the question that settles it. */
export type Kin = { item: KitchenItem; question: Question };

export type Found = {
  need: Need;
  /** Items with the same `normName` and kind, in a form that the recipe asks for. */
  same: KitchenItem[];
  accepted: Kin[];
  declined: Kin[];
  /** The nearest kin that the cook has not been asked about. */
  offer?: Kin;
};

/** The items under each of these keys. One pass, with no work for the many that no one wants. */
const itemsBy = (
  items: KitchenItem[],
  field: "normName" | "foodKey",
  keys: string[],
): Map<string, KitchenItem[]> => {
  const groups = new Map<string, KitchenItem[]>(keys.map((key) => [key, []]));
  for (const item of items) groups.get(item[field])?.push(item);
  return groups;
};

/** Whatever a tick would store is among these, so that a ticked row is always met. */
const formsFor = ({ forms, amounts }: Need, { name }: Choice): string[] => [
  ...forms,
  ...formsAsked([name, ...amounts.map(({ unit }) => findUnit(unit)?.name)].join()),
];

/** What a kitchen holds for each need, in the same order. */
export const findAll = ({ items, answers }: Kitchen, needs: Need[]): Found[] => {
  const names = needs.flatMap(({ choices }) => choices.map(({ normName }) => normName));
  const byName = itemsBy(items, "normName", names);
  const searches = needs.map((need) => {
    const { kind, choices, amounts } = need;
    const same = choices.flatMap((choice) =>
      (byName.get(choice.normName) ?? []).filter(
        (item) => item.kind === kind && isFit(item.form, formsFor(need, choice)),
      ),
    );
    const lacking = (same.every(isRunOut) ? choices : []).map((choice) => {
      const needed = describeAmountOf(choice.name, amounts[0]);
      return { choice, needed, kin: [...kinKeys(needed)] };
    });
    return { need, same, lacking };
  });
  const kinWanted = searches.flatMap(({ lacking }) => lacking.flatMap(({ kin }) => kin));
  const byFood = itemsBy(items, "foodKey", kinWanted);
  const said = new Map(answers.map((answer) => [answer.key, answer.use]));

  return searches.map(({ need, same, lacking }) => {
    const { kind } = need;
    const found: Found = { need, same, accepted: [], declined: [] };
    for (const { choice, needed, kin: keys } of lacking) {
      for (const item of keys.flatMap((key) => byFood.get(key) ?? [])) {
        const form = (item.normName === choice.normName && item.form) || undefined;
        const use = said.get(answerKey(kind, choice.normName, item.normName, form));
        if (use === undefined && (found.offer || isRunOut(item))) continue;
        const kin = { item, question: { kind, need: choice.name, have: purchaseName(item), form } };
        if (use !== undefined) found[use ? "accepted" : "declined"].push(kin);
        else if (traitsAllow(needed, describeName(kin.question.have))) found.offer = kin;
      }
    }
    return found;
  });
};
