import { describeAmountOf, isPartOf, isTrueStandIn, normName } from "../foods";
import type { Kitchen } from "../inventory";
import { joinNeeds, type Need, type NeedSource, needsOf } from "../to-buy";
import { findUnit } from "../units";

const describe = ({
  choices: [choice],
  name,
  amounts,
}: Need): ReturnType<typeof describeAmountOf> & { name: string } => ({
  ...describeAmountOf(choice?.name ?? name, amounts[0]),
  name: choice?.name ?? name,
});

const serves = (need: Need, other: Need): boolean => {
  const [wanted, bought] = [describe(need), describe(other)];
  const isPart = wanted.food && bought.food && isPartOf(wanted.food, bought.food);
  // A count says how much is bought, and nothing of what.
  const traits = bought.traits.filter((trait) => trait !== "whole");
  return (
    !isPart && isTrueStandIn(wanted, { ...bought, traits }, findUnit(need.amounts[0]?.unit)?.name)
  );
};

/** A teaspoon of thyme comes from the spice rack and a bunch from the greengrocer: two things to buy. */
const isSameState = (one: Need, other: Need): boolean =>
  describe(one).food?.shelf !== "herb" ||
  (findUnit(one.amounts[0]?.unit)?.name === "tsp") ===
    (findUnit(other.amounts[0]?.unit)?.name === "tsp");

/** What some recipes call for in all. Scallions in one and spring onions in another are one need. */
export const sumNeeds = (recipes: NeedSource[], { answers }: Kitchen): Need[] => {
  const refused = new Set(answers.filter(({ use }) => !use).map(({ need }) => normName(need)));
  const byKey = new Map<string, Need>();
  for (const need of recipes.flatMap(needsOf)) {
    const earlier = byKey.get(need.key);
    byKey.set(need.key, earlier ? joinNeeds(earlier, need) : need);
  }

  const summed: Need[] = [];
  const byFood = new Map<string, number[]>();
  for (const need of byKey.values()) {
    const [choice, other] = need.choices;
    if (!choice || other || refused.has(choice.normName)) {
      summed.push(need);
      continue;
    }
    const { food, foodKey } = describe(need);
    const family = `${need.kind} ${food?.usualFor[0]?.id ?? foodKey}`;
    const places = byFood.get(family) ?? [];
    const twin = places.find((at) => {
      const earlier = summed[at] as Need;
      return serves(need, earlier) && serves(earlier, need) && isSameState(need, earlier);
    });
    if (twin === undefined) byFood.set(family, [...places, summed.push(need) - 1]);
    else summed[twin] = joinNeeds(summed[twin] as Need, need);
  }
  return summed;
};
