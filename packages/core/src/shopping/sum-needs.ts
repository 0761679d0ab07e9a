import { isFromSpiceRack, isPartOf, isTrueStandIn, normName } from "../foods";
import type { Kitchen } from "../inventory";
import { describeChoice, joinNeeds, type Need, type NeedSource, needsOf } from "../to-buy";

type Wanted = ReturnType<typeof describeChoice>;
type Answers = Kitchen["answers"];

const serves = (wanted: Wanted, bought: Wanted): boolean => {
  const isPart = wanted.food && bought.food && isPartOf(wanted.food, bought.food);
  // A count says how much is bought, and nothing of what.
  const traits = bought.implied === "whole" ? [] : bought.traits;
  return !isPart && isTrueStandIn(wanted, { ...bought, traits }, wanted.unit);
};

const sumByKey = (needs: Need[]): Need[] => {
  const byKey = new Map<string, Need>();
  for (const need of needs) {
    const earlier = byKey.get(need.key);
    byKey.set(need.key, earlier ? joinNeeds(earlier, need) : need);
  }
  return [...byKey.values()];
};

/** Scallions in one recipe and spring onions in another are one need, unless the cook said they differ. */
const sumSynonyms = (needs: Need[], answers: Answers): Need[] => {
  const refused = new Set(answers.filter(({ use }) => !use).map(({ need }) => normName(need)));
  const sums: { need: Need; wanted?: Wanted }[] = [];
  const families = new Map<string, typeof sums>();
  for (const need of needs) {
    const [choice, other] = need.choices;
    if (!choice || other || refused.has(choice.normName)) {
      sums.push({ need });
      continue;
    }
    const wanted = describeChoice(need, choice);
    const { food, foodKey, name, unit } = wanted;
    const key = `${need.kind} ${food?.usualFor[0]?.id ?? foodKey} ${isFromSpiceRack(name, unit)}`;
    const family = families.get(key) ?? [];
    const twin = family.find(
      (sum) => sum.wanted && serves(wanted, sum.wanted) && serves(sum.wanted, wanted),
    );
    if (twin) twin.need = joinNeeds(twin.need, need);
    else {
      const sum = { need, wanted };
      sums.push(sum);
      families.set(key, [...family, sum]);
    }
  }
  return sums.map(({ need }) => need);
};

// The items change at every tick, while the recipes and the answers stay the same objects.
const known = new WeakMap<NeedSource[], { answers: Answers; needs: Need[] }>();

/** What some recipes call for in all. */
export const sumNeeds = (recipes: NeedSource[], { answers }: Kitchen): Need[] => {
  const earlier = known.get(recipes);
  if (earlier?.answers === answers) return earlier.needs;
  const needs = sumSynonyms(sumByKey(recipes.flatMap(needsOf)), answers);
  known.set(recipes, { answers, needs });
  return needs;
};
