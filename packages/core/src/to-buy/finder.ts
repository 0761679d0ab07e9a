import {
  formsAsked,
  freezesWell,
  isCutUp,
  isFit,
  isPartOf,
  isTrueStandIn,
  traitsAllow,
} from "../foods";
import { answerKey, type Kitchen, type KitchenItem, type Question } from "../inventory";
import type { ItemKind } from "../schemas";
import { findUnit } from "../units";
import type { Choice } from "./choices";
import { describeChoice, describeItem, type Wanted } from "./described";
import type { Need } from "./needs";

/** An item that may serve for a need. */
export type Match = {
  item: KitchenItem;
  /** The question that lets it stand in, if it does not match by name. */
  standIn?: Question;
  /** Another name for the same thing, or the whole of a plain part: a Yes given in advance. */
  isSettled?: boolean;
  /** The need's name, where the item only gives it: yolks, for eggs. */
  part?: string;
};

export type Kin = Match & { standIn: Question };

export type Kindred = { accepted: Kin[]; declined: Kin[]; unasked: Kin[] };

/** What one kitchen holds for any need. It remembers, so a thousand recipes ask little of it. */
export type Finder = {
  /** Items with the same `normName` and kind, in a form that the recipe asks for. */
  same(need: Need): Match[];
  /** All other items that might do, nearest first, by what the cook has said of them. */
  kindred(need: Need): Kindred;
};

const groupBy = (
  items: KitchenItem[],
  field: "normName" | "foodKey",
): Map<string, KitchenItem[]> => {
  const groups = new Map<string, KitchenItem[]>();
  for (const item of items) {
    const group = groups.get(item[field]);
    if (group) group.push(item);
    else groups.set(item[field], [item]);
  }
  return groups;
};

/** Whatever a tick would store is among the forms asked, so that a ticked row is always met. */
const fits = (item: KitchenItem, { forms, amounts }: Need, { name }: Choice): boolean => {
  if (item.form === "") return true;
  const named = formsAsked([name, ...amounts.map(({ unit }) => findUnit(unit)?.name)].join());
  const { food } = describeItem(item);
  const thawed = food && freezesWell(food) && !named.includes("fresh") ? ["frozen"] : [];
  return isFit(item.form, [...forms, ...named, ...thawed]);
};

type Candidate = Kin & { key: string };

const createFinder = ({ items, answers }: Kitchen): Finder => {
  const [byName, byFood] = [groupBy(items, "normName"), groupBy(items, "foodKey")];
  const said = new Map(answers.map((answer) => [answer.key, answer]));
  const known = new Map<Wanted, Candidate[]>();

  const search = (kind: ItemKind, choice: Choice, wanted: Wanted): Candidate[] =>
    wanted.kin
      .flatMap((key) => byFood.get(key) ?? [])
      .flatMap((item) => {
        const held = describeItem(item);
        if (!traitsAllow(wanted, held)) return [];
        const needForm = item.form || wanted.food?.shelf === "herb" ? wanted.implied : undefined;
        const standIn = {
          kind,
          need: choice.name,
          have: held.name,
          form: item.form || undefined,
          needForm,
        };
        const isPart = wanted.food && held.food && isPartOf(wanted.food, held.food);
        return {
          item,
          standIn,
          key: answerKey(standIn, choice.normName, item.normName),
          isSettled: item.kind === kind && isTrueStandIn(wanted, held, wanted.unit),
          part: isPart ? choice.name : undefined,
        };
      });

  const candidates = (need: Need, choice: Choice): Candidate[] => {
    const wanted = describeChoice(need, choice);
    const found = known.get(wanted) ?? search(need.kind, choice, wanted);
    known.set(wanted, found);
    return found;
  };

  const isSame = (item: KitchenItem, need: Need, choice: Choice): boolean =>
    item.normName === choice.normName && item.kind === need.kind && fits(item, need, choice);

  return {
    same: (need) => {
      const matches: Match[] = [];
      for (const choice of need.choices) {
        for (const item of byName.get(choice.normName) ?? []) {
          if (isSame(item, need, choice)) matches.push({ item });
        }
      }
      return matches;
    },
    kindred: (need) => {
      const kindred: Kindred = { accepted: [], declined: [], unasked: [] };
      for (const choice of need.choices) {
        for (const candidate of candidates(need, choice)) {
          const { item } = candidate;
          if (need.choices.some((other) => isSame(item, need, other))) continue;
          const answer = said.get(candidate.key);
          const isCut = item.form !== "" && isCutUp(item.form) && !fits(item, need, choice);
          const kin: Kin =
            item.form === ""
              ? candidate
              : {
                  ...candidate,
                  isSettled: candidate.isSettled && fits(item, need, choice),
                  standIn: { ...candidate.standIn, ...(isCut && { recipeIds: need.recipeIds }) },
                };
          const holds = !isCut || need.recipeIds.every((id) => answer?.recipeIds?.includes(id));
          if (answer && holds) kindred[answer.use ? "accepted" : "declined"].push(kin);
          else kindred[kin.isSettled ? "accepted" : "unasked"].push(kin);
        }
      }
      return kindred;
    },
  };
};

const finders = new WeakMap<Kitchen, Finder>();

export const finderOf = (kitchen: Kitchen): Finder => {
  const finder = finders.get(kitchen) ?? createFinder(kitchen);
  finders.set(kitchen, finder);
  return finder;
};
