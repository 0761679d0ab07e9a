import { BASES, type Base, baseFor, groundworkOf, keepsRules } from "../bases";
import { breachesOf, type Rule } from "../diets";
import {
  type Cuisine,
  cuisinesOf,
  describeName,
  essentialsOf,
  isProtein,
  isStaple,
  isStarchy,
  keepsDays,
  type Role,
  wordsOf,
} from "../foods";
import { isMeatOrFish, isSameFood, itemsNamedIn, type Provision } from "./provisions";
import { suitsWish } from "./suits-wish";
import { lacksFor } from "./supplies";
import { namedInTitle, titleOf } from "./title";
import type { Wish } from "./wish";

/** A dish for a model to describe: a technique, and a few foods that suit it and each other. */
export type Idea = { base: Base; title: string; foods: Provision[] };

export type Choice = {
  wish: Wish;
  provisions: readonly Provision[];
  rules: readonly Rule[];
  /** Names of what will not keep. */
  useSoon: readonly string[];
  /** Titles that the cook has already been shown. */
  seen: readonly string[];
  random: () => number;
};

const PERISHABLE_DAYS = 7;
/** When the best foods make no new dish, the next best are tried this often. */
const SPARE_TURNS = 3;

/** What moves a food or an idea up or down. Chance is small enough to break only near ties. */
const WEIGHT = {
  wished: 20,
  forTheMeal: 8,
  useSoon: 2,
  perishable: 0.4,
  onAnotherCard: -3,
  seenBefore: -1.5,
  dishSeenBefore: -0.75,
  filled: 0.5,
  lack: -1.5,
  lackedStaple: -0.5,
  sameDish: -4,
  chance: 1.5,
};

/** Where every one of these is at home; undefined is everywhere. */
const sharedHomes = (homes: Cuisine[] | undefined, { food }: Provision): Cuisine[] | undefined => {
  const own = food && cuisinesOf(food);
  return own && homes ? homes.filter((home) => own.includes(home)) : (own ?? homes);
};

/** The best food for each of a base's places. None, if its main food cannot be had. */
const fill = (base: Base, ranked: readonly Provision[]): Provision[] => {
  const foods: Provision[] = [];
  let homes = base.offer?.cuisines;
  const fits = (roles: Role[], one: Provision): boolean =>
    one.roles.some((role) => roles.includes(role)) &&
    !foods.includes(one) &&
    !(isMeatOrFish(one) && foods.some(isMeatOrFish)) &&
    sharedHomes(homes, one)?.length !== 0;
  for (const [place, roles] of base.takes.entries()) {
    const best = ranked.find((one) => fits(roles, one));
    if (!best && place === 0) return [];
    if (!best) continue;
    foods.push(best);
    homes = sharedHomes(homes, best);
  }
  return foods;
};

/** Halloumi cooks like tofu, but does not make a scramble. */
const hasEssentials = ({ base, title, foods }: Idea): boolean => {
  const names = [...foods.map(({ name }) => name), ...groundworkOf(base)];
  return essentialsOf(title).every((any) =>
    any.some((needed) => names.some((name) => isSameFood(name, needed.name))),
  );
};

/** Up to `count` ideas that keep the wish and the rules, each as unlike the others as the kitchen allows. */
export const chooseIdeas = (choice: Choice, count: number): Idea[] => {
  const { wish, provisions, rules, random } = choice;
  const wished = wish.foods.map((food) => itemsNamedIn(food.name, provisions)[0] ?? food);
  const foods = [...new Set([...wished, ...provisions])].filter(
    ({ roles }) =>
      roles.length > 0 &&
      !(wish.leaning === "lowStarch" && roles.some(isStarchy)) &&
      !(wish.isMild && roles.includes("chilli")) &&
      !(wish.meal === "side" && roles.some(isProtein)),
  );
  if (foods.length === 0) return [];
  const useSoon = new Set(choice.useSoon);
  const worth = new Map(
    foods.map((one) => {
      const days = (one.food && keepsDays(one.food)) ?? Infinity;
      const isWished =
        wished.includes(one) || (wish.leaning === "spicy" && one.roles.includes("chilli"));
      const urgency = useSoon.has(one.name)
        ? WEIGHT.useSoon
        : days <= PERISHABLE_DAYS
          ? WEIGHT.perishable
          : 0;
      return [one, urgency + (isWished ? WEIGHT.wished : 0) + random() * WEIGHT.chance];
    }),
  );
  const worthOf = (one: Provision): number => worth.get(one) ?? 0;
  const mark = (used: Provision[], by: number): void => {
    for (const one of used) worth.set(one, worthOf(one) + by);
  };
  for (const title of choice.seen) mark(itemsNamedIn(title, foods), WEIGHT.seenBefore);

  const seenWords = choice.seen.map((title) => wordsOf(title));
  const appeal = (base: Base): number => {
    const lacks = lacksFor(base, provisions).map((name) => describeName(name).food);
    const cost = lacks.map((food) => (food && isStaple(food) ? WEIGHT.lackedStaple : WEIGHT.lack));
    const dishWord = wordsOf(base.offer?.as ?? "").at(-1) ?? "";
    const timesSeen = seenWords.filter((words) => words.includes(dishWord)).length;
    const isForMeal = !!wish.meal && base.offer?.meals.includes(wish.meal);
    return (
      (isForMeal ? WEIGHT.forTheMeal : 0) +
      sum(cost) +
      timesSeen * WEIGHT.dishSeenBefore +
      random() * WEIGHT.chance
    );
  };
  const hasAppliance = (base: Base): boolean =>
    !base.offer?.appliance ||
    [...wish.tools, ...provisions].some(({ name }) =>
      isSameFood(name, base.offer?.appliance ?? ""),
    );
  const bases = BASES.filter(
    (base) => suitsWish(base, wish) && hasAppliance(base) && keepsRules(base, rules),
  ).map((base) => ({
    base,
    appeal: appeal(base),
  }));

  /** A card lists what it uses from the kitchen. Any other food has to be in its title. */
  const isPromised = (one: Provision, chosen: Provision[]): boolean =>
    (provisions.includes(one) ? chosen : namedInTitle(chosen)).includes(one);

  const ideas: Idea[] = [];
  const titles = new Set(choice.seen);
  /** A card is written from its title, which therefore has to lead back to its base. */
  const holdsUp = ({ base, title, foods }: Idea): boolean =>
    !titles.has(title) &&
    hasEssentials({ base, title, foods }) &&
    breachesOf(rules, title).every(({ isDish }) => isDish) &&
    !rules.some(({ kind, name }) => kind === "food" && wordsOf(title).includes(name)) &&
    baseFor({ title, foods: foods.map(({ name }) => name) }, (one) => keepsRules(one, rules)) ===
      base;
  for (let turn = 0; ideas.length < count && turn < count + SPARE_TURNS; turn++) {
    const ranked = foods.toSorted((a, b) => worthOf(b) - worthOf(a));
    const candidates = bases
      .map(({ base, appeal }) => ({ base, appeal, foods: fill(base, ranked) }))
      .filter(({ foods }) => foods.length > 0)
      .filter(({ foods }) => wished.length === 0 || wished.some((one) => isPromised(one, foods)))
      .map(({ base, appeal, foods }) => {
        const repeats = ideas.filter((idea) => idea.base.technique === base.technique).length;
        const score =
          appeal +
          sum(foods.map((one) => worthOf(one) + WEIGHT.filled)) +
          repeats * WEIGHT.sameDish;
        return { score, idea: { base, title: titleOf(base.offer?.as ?? "", foods), foods } };
      })
      .sort((a, b) => b.score - a.score)
      .map(({ idea }) => idea);
    const best = candidates.find(holdsUp);
    mark(best?.foods ?? candidates[0]?.foods.slice(0, 1) ?? [], WEIGHT.onAnotherCard);
    if (!best) continue;
    ideas.push(best);
    titles.add(best.title);
  }
  return ideas;
};

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
