import { baseFor, GENERAL, keepsRules, withoutRuledOut, withStandIns } from "../bases";
import { breachesOf, type Rule } from "../diets";
import { namedDish, withMeatRaw } from "../foods";
import { type Casting, cast } from "./cast";
import { foodsFor, isUnderstood } from "./dish-foods";
import { withExtrasPlaced } from "./extras";
import { type Provision, readProvisions } from "./provisions";
import { readWish } from "./wish";

type Card = {
  title: string;
  description?: string;
  uses?: string[];
  query?: string;
  inventory: string[];
};

/** All that a model is shown in order to write one dish. */
export type DishPlan = Casting & {
  /** Whether the base has been fitted to the dish. Otherwise it only shows the way. */
  isNear: boolean;
  /** The kitchen items that the card promised to use. */
  uses: string[];
  /** What the base's method would not teach. */
  tip?: string;
  kitchen: Provision[];
};

export const planDish = (card: Card, rules: readonly Rule[]): DishPlan => {
  const { description, query = "" } = card;
  const title = withMeatRaw(card.title);
  const kitchen = readProvisions(card.inventory, rules);
  const uses = readProvisions(card.uses ?? [], rules);
  const foods = foodsFor({ title, description, uses, kitchen }, rules);
  const tools = readWish(query).tools.map(({ name }) => name);
  const near = baseFor(
    { title: [...tools, title].join(" "), description, foods: foods.map(({ name }) => name) },
    (base) => keepsRules(base, rules),
  );
  const { classic } = namedDish(title) ?? {};
  const [tip, ending] = [classic?.tip, classic?.ending]
    .map((words) => words && withStandIns(words, rules))
    .map((words) => (words && breachesOf(rules, words).length === 0 ? words : undefined));
  const casting =
    near && isUnderstood(title) && cast(withoutRuledOut(near, rules), foods, title, rules);
  return {
    ...(casting
      ? { ...casting, base: withExtrasPlaced(casting, title, { tip, ending }) }
      : { base: near ?? GENERAL, foods, parts: new Map() }),
    isNear: !!casting,
    uses: uses.map(({ name }) => name),
    tip,
    kitchen,
  };
};
