import { baseFor, withStandIns } from "@recipe-writer/core/bases";
import {
  doesWorkOf,
  type Idea,
  itemsNamedIn,
  lacksFor,
  type Provision,
  planDish,
  supplyOf,
} from "@recipe-writer/core/choosing";
import {
  type Breach,
  breachesOf,
  claimsOf,
  type Rule,
  withoutRules,
} from "@recipe-writer/core/diets";
import type { Suggestion } from "@recipe-writer/core/schemas";
import type { CardsWanted } from "./prompt";

const MOST_NEEDS = 4;

/** What on a card breaks the cook's rules, or its own claims. */
export const breachesOnCard = (
  rules: readonly Rule[],
  { title, description }: Suggestion,
): Breach[] => {
  const kept = [...rules, ...claimsOf(`${title}. ${description}`)];
  return [...breachesOf(kept, title), ...breachesOf(kept, description, [title])];
};

/** A dish that is only usually made with what is ruled out says so: "Nut-free pad thai". */
export const withClaims = (rules: readonly Rule[], card: Suggestion): Suggestion => {
  const broken = breachesOf(rules, card.title).filter(({ isDish }) => isDish);
  if (broken.length === 0) return card;
  const claims = [...new Set(broken.map(({ rule }) => rule.claim))].join(", ");
  const isTitleCase = / \p{Lu}/u.test(card.title);
  const title = `${claims} ${isTitleCase ? card.title : card.title.toLowerCase()}`;
  return { ...card, title: title.charAt(0).toUpperCase() + title.slice(1) };
};

/** Adds what a cook chooses by: a rough time, what it uses from the kitchen and what it needs bought. */
export const withFacts = (
  card: Suggestion,
  { rules, ideas }: CardsWanted,
  provisions: readonly Provision[],
): Suggestion => {
  const base = baseFor(card);
  const named = itemsNamedIn(withoutRules(`${card.title}. ${card.description}`), provisions);
  // "Kale pasta" does not say which pasta, nor "brownies" that they use the cocoa, but its idea did.
  const [idea] = ideas
    .filter((one) => one.base.technique === base?.technique)
    .toSorted((a, b) => sharedWith(named, b) - sharedWith(named, a));
  const uses = (idea?.foods ?? named).filter((one) => provisions.includes(one));
  const plan = planDish({ ...card, uses: uses.map(({ name }) => name), inventory: [] }, rules);
  const groundwork = plan.isNear ? lacksFor(plan.base, provisions) : [];
  const needs = [
    ...plan.foods.map(({ name }) => name).filter((name) => !supplyOf(name, provisions)),
    ...groundwork
      .filter((name) => !plan.foods.some((food) => doesWorkOf(food, name)))
      .map((name) => withStandIns(name, rules)),
  ].map((name) => name.toLowerCase());
  const kitchen = provisions.length > 0 && { uses: plan.uses, needs: needs.slice(0, MOST_NEEDS) };
  return { ...card, ...kitchen, minutes: plan.isNear ? plan.base.minutes : undefined };
};

const sharedWith = (named: Provision[], { foods }: Idea): number =>
  foods.filter((food) => named.includes(food)).length;
