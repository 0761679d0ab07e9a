import { type Base, baseFor, GENERAL, keepsRules } from "../bases";
import { breachesOf, type Rule, withoutRules } from "../diets";
import {
  classicFoods,
  isFlavouring,
  isProtein,
  isRaw,
  isStaple,
  isVagueFood,
  normName,
  standInsFor,
  styleFoods,
} from "../foods";
import { itemsNamedIn, type Provision, provisionNamed, readProvisions } from "./provisions";
import { takesPlaceOf } from "./supplies";
import { foodsOfDish, readWish } from "./wish";

type Card = {
  title: string;
  description?: string;
  uses?: string[];
  query?: string;
  inventory: string[];
};

/** All that a model is shown in order to write one dish. */
export type DishPlan = {
  base: Base;
  /** Whether the base is of the dish's own technique. */
  isNear: boolean;
  /** The kitchen items that the card promised to use. */
  uses: string[];
  /** Those, and the other foods that make it this dish. */
  foods: Provision[];
  kitchen: Provision[];
};

const isMainFood = ({ roles }: Provision): boolean =>
  roles.some((role) => isProtein(role) || role === "bean");

/** A classic's or a style's foods, but for those that the card replaces: a tofu pad thai needs no prawns. */
const classicsBeside = (title: string, named: Provision[], rules: readonly Rule[]): Provision[] => {
  const isAllowed = (name: string): boolean => breachesOf(rules, name).length === 0;
  const classics = classicFoods(title);
  return (classics.length > 0 ? classics : styleFoods(title))
    .map(provisionNamed)
    .filter((one, place) => !(place === 0 && one.roles.some(isProtein) && named.some(isMainFood)))
    .flatMap((one) => {
      const choices = [one.name, ...((one.food && standInsFor(one.food)) ?? [])];
      return choices.filter(isAllowed).slice(0, 1).map(provisionNamed);
    });
};

export const planDish = (card: Card, rules: readonly Rule[]): DishPlan => {
  const { title, description, query = "" } = card;
  const provisions = readProvisions(card.inventory, rules);
  const uses = readProvisions(card.uses ?? [], rules);
  // A made thing in a title, such as caramel or a pie crust, may be what the recipe is to make.
  const [described = ""] = (description ?? "").split(/\bserved?\b/i);
  const titled = [title, described]
    .flatMap((text) => foodsOfDish(withoutRules(text)))
    // "Vegetable curry" needs some, but "a vegetable-packed pilaf" only has what its card lists.
    .filter(({ name }) => uses.length === 0 || !isVagueFood(normName(name)))
    .filter(
      ({ name, roles, food }) =>
        (roles.length > 0 || isRaw(name) || (food && isStaple(food))) &&
        breachesOf(rules, name, [title]).length === 0,
    );
  // "Chocolate cake" is made with the cocoa that its card uses.
  const isCovered = ({ name, roles }: Provision): boolean =>
    uses.some(
      (used) =>
        takesPlaceOf(used, name) ||
        used.roles.some((role) => isFlavouring(role) && roles[0] === role),
    );
  const named = [
    ...uses,
    ...titled
      .filter((one) => !isCovered(one))
      .map((one) => itemsNamedIn(one.name, provisions)[0] ?? one),
  ];
  const foods = [...named, ...classicsBeside(title, named, rules)].filter(
    (one, at, all) => all.findIndex((other) => takesPlaceOf(other, one.name)) === at,
  );

  const tools = readWish(query).tools.map(({ name }) => name);
  const dish = {
    title: [...tools, title].join(" "),
    description,
    foods: foods.map(({ name }) => name),
  };
  const near = baseFor(dish, (base) => keepsRules(base, rules));
  return {
    base: near ?? GENERAL,
    isNear: near !== undefined,
    uses: uses.map(({ name }) => name),
    foods,
    kitchen: provisions,
  };
};
