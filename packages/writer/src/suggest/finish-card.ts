import { withStandIns } from "@recipe-writer/core/bases";
import {
  doesWorkOf,
  type Idea,
  isSameFood,
  itemsNamedIn,
  lacksFor,
  type Provision,
  planDish,
  supplyOf,
} from "@recipe-writer/core/choosing";
import { breachesOf, type Rule, withoutRules } from "@recipe-writer/core/diets";
import { capitalised } from "@recipe-writer/core/foods";
import type { Suggestion } from "@recipe-writer/core/schemas";
import type { CardsWanted } from "./prompt";

const MOST_NEEDS = 4;

/** A dish that is only usually made with what is ruled out says so: "Nut-free pad thai". */
export const withClaims = (rules: readonly Rule[], card: Suggestion): Suggestion => {
  const broken = breachesOf(rules, card.title).filter(({ isDish }) => isDish);
  if (broken.length === 0) return card;
  const claims = [...new Set(broken.map(({ rule }) => rule.claim))].join(", ");
  const isTitleCase = / \p{Lu}/u.test(card.title);
  const title = `${claims} ${isTitleCase ? card.title : card.title.toLowerCase()}`;
  return { ...card, title: capitalised(title) };
};

export const ideaOf = ({ title }: Suggestion, { ideas }: CardsWanted): Idea | undefined =>
  ideas.find((idea) => title.toLowerCase().endsWith(idea.title.toLowerCase()));

/** Adds what a cook chooses by: a rough time, what it uses from the kitchen and what it needs bought. */
export const withFacts = (
  card: Suggestion,
  wanted: CardsWanted,
  provisions: readonly Provision[],
): Suggestion => {
  const { rules } = wanted;
  const named = itemsNamedIn(withoutRules(`${card.title}. ${card.description}`), provisions);
  // "Kale pasta" does not say which pasta, nor "brownies" that they use the cocoa, but its idea did.
  const idea = ideaOf(card, wanted);
  const offered = (idea?.foods ?? named)
    .filter((one) => provisions.includes(one))
    .map(({ name }) => name);
  const plan = planDish({ ...card, uses: idea && offered, inventory: offered }, rules);
  const uses = offered.filter((name) => plan.foods.some((food) => isSameFood(food.name, name)));
  const groundwork = plan.isNear ? lacksFor(plan.base, provisions) : [];
  const needs = [
    ...plan.foods.map(({ name }) => name).filter((name) => !supplyOf(name, provisions)),
    ...groundwork
      .filter((name) => !plan.foods.some((food) => doesWorkOf(food, name)))
      .map((name) => withStandIns(name, rules)),
  ].map((name) => name.toLowerCase());
  const kitchen = provisions.length > 0 && { uses, needs: needs.slice(0, MOST_NEEDS) };
  return { ...card, ...kitchen, minutes: plan.isNear ? plan.base.minutes : undefined };
};
