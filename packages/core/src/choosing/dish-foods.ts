import { BASES, namesOwnFood } from "../bases";
import { breachesOf, type Rule, withoutRules } from "../diets";
import {
  asideOf,
  familyOf,
  findTools,
  hasOnlyWords,
  isFlavouring,
  isRaw,
  isStaple,
  isStyleWord,
  isVagueFood,
  lineageOf,
  meantInTitle,
  type NamedDish,
  namedDish,
  normName,
  playsPart,
  portionOf,
  readOccasion,
  standInsFor,
  styleFoods,
  wordsOf,
} from "../foods";
import { readIngredientLine } from "../lines";
import type { IngredientFields } from "../schemas";
import { isMeatOrFish, itemsNamedIn, type Provision, provisionNamed } from "./provisions";
import { takesPlaceOf } from "./supplies";
import { foodsOfDish } from "./wish";

/** A food of one dish. A classic gives it a line, and may say which of the base's foods it replaces or joins. */
export type DishFood = Provision & { line?: IngredientFields; replaces?: string; beside?: string };

type Naming = { title: string; description?: string; uses: Provision[]; kitchen: Provision[] };

export const isVague = ({ name }: Provision): boolean => isVagueFood(normName(name));

export const isInAside = ({ name }: Provision, title: string): boolean => {
  const aside = asideOf(title).split(" ");
  return wordsOf(name).some((word) => aside.includes(word));
};

/** A made thing in a title, such as caramel or a pie crust, may be what the recipe is to make. */
const isIngredient = ({ name, roles, food }: Provision): boolean =>
  roles.length > 0 || isRaw(name) || (!!food && (isStaple(food) || !!portionOf(food)));

const isBlend = ({ name, food }: Provision): boolean =>
  playsPart(food, "fat") && !playsPart(food, "oil") && isRaw(name.split(" ")[0] ?? "");

/** A classic knows better than its own name: pumpkin pie is made with puree. */
const foodsInTitle = (title: string): Provision[] => {
  const { classic, words = [] } = namedDish(title) ?? {};
  const isInName = ({ name, roles }: Provision): boolean =>
    !!classic &&
    (roles.includes("wrap") || !["protein", "carrier"].includes(familyOf(roles))) &&
    hasOnlyWords(name, words);
  return (
    foodsOfDish(withoutRules(title))
      .filter((one) => !isInName(one))
      .map(({ name }) => provisionNamed(meantInTitle(name)))
      // Garlic butter is made of the foods in its name.
      .flatMap((one) =>
        isIngredient(one) && !isBlend(one) ? one : one.name.split(" ").map(provisionNamed),
      )
  );
};

/** A description may run on. This many of its foods go into the dish. */
const MOST_DESCRIBED = 3;

const namedOnCard = (
  { title, description = "", uses, kitchen }: Naming,
  rules: readonly Rule[],
): Provision[] => {
  const foods = [...uses];
  // "Chocolate cake" is made with the cocoa that its card uses.
  const isCovered = ({ name, roles }: Provision): boolean =>
    foods.some((food) => takesPlaceOf(food, name)) ||
    uses.some((used) => used.roles.some((role) => isFlavouring(role) && roles[0] === role));
  const add = (one: Provision): void => {
    if (isIngredient(one) && !isCovered(one) && breachesOf(rules, one.name, [title]).length === 0)
      foods.push(itemsNamedIn(one.name, kitchen)[0] ?? one);
  };
  // "Vegetable curry" needs some, but "a vegetable-packed pilaf" only has what its card lists.
  for (const one of foodsInTitle(title)) if (uses.length === 0 || !isVague(one)) add(one);
  const most = foods.length + MOST_DESCRIBED;
  const [described = ""] = description.split(/\bserved?\b/i);
  for (const one of foodsOfDish(withoutRules(described))) {
    // "Sweet, roasted potatoes" are the card's sweet potatoes.
    const isEcho = foods.some(({ name }) => wordsOf(name).at(-1) === normName(one.name));
    if (
      foods.length < most &&
      !isEcho &&
      !isVague(one) &&
      !(isMeatOrFish(one) && foods.some(isMeatOrFish))
    )
      add(one);
  }
  return foods;
};

/** An entry of a classic or a style, or its stand-in where it is ruled out. */
const readEntry = (entry: string, rules: readonly Rule[]): DishFood[] => {
  const [swap = "", beside] = entry.split(" < ");
  const [text = "", replaces] = swap.split(" > ").reverse();
  return readIngredientLine(text).flatMap((line) => {
    const { food } = provisionNamed(line.name);
    const name = [line.name, ...((food && standInsFor(food)) ?? [])].find(
      (choice) => breachesOf(rules, choice).length === 0,
    );
    return name ? { ...provisionNamed(name), line: { ...line, name }, replaces, beside } : [];
  });
};

/** A tofu pad thai needs no prawns, nor a mushroom stroganoff any beef. */
const givesWay = (usual: DishFood, named: Provision[], { techniques }: NamedDish): boolean => {
  if (named.some((one) => takesPlaceOf(one, usual.name))) return false;
  const family = familyOf(usual.roles);
  if (family !== "protein")
    return family === "fruit" && named.some(({ roles }) => familyOf(roles) === "fruit");
  const isAnotherMain = ({ roles }: Provision): boolean =>
    ["protein", "pulse", "vegetable", "cheese"].includes(familyOf(roles));
  const isOutOfPlace =
    usual.roles.includes("tofu") &&
    !BASES.some(
      ({ technique, takes }) => techniques.includes(technique) && takes[0]?.includes("tofu"),
    );
  return isOutOfPlace || named.some(isAnotherMain);
};

/** Whether code knows all that a title asks for. An Eccles cake is no plain cake, and only a model can say how not. */
export const isUnderstood = (title: string): boolean => {
  const { classic, words = [], beside = [] } = namedDish(title) ?? {};
  const text = withoutRules(title);
  const known = [
    ...foodsInTitle(title).filter(isIngredient),
    ...foodsOfDish(text).filter(isIngredient),
    ...findTools(text),
  ];
  const explained = [
    ...words,
    ...beside,
    ...wordsOf(asideOf(title)),
    ...known.flatMap(({ name }) => wordsOf(name)),
  ];
  return (
    !!classic ||
    wordsOf(text).every(
      (word) => explained.includes(word) || isStyleWord(word) || !readOccasion(word).saysMore,
    )
  );
};

/** What makes a dish this dish: the foods on its card, then those of its classic or its style. */
export const foodsFor = (naming: Naming, rules: readonly Rule[]): DishFood[] => {
  const { title, uses, kitchen } = naming;
  const dish = namedDish(title);
  const named = namedOnCard(naming, rules);
  const entries =
    dish?.classic?.changes.filter((change) => !change.startsWith("-")) ?? styleFoods(title);
  const implied = entries.flatMap((entry) => readEntry(entry, rules));
  const [usual, ...others] = implied;
  const titled = foodsInTitle(title).filter((one) => !isInAside(one, title));
  const mains = [...titled, ...named].filter((one) =>
    isMeatOrFish(one) ? !others.some(({ name }) => takesPlaceOf(one, name)) : titled.includes(one),
  );
  const kept = usual && dish && givesWay(usual, mains, dish) ? others : implied;

  // The cook's own food keeps its name. A title's "beef" is the classic's beef mince.
  const merged = kept.map((food): DishFood => {
    const same = named.find((one) => takesPlaceOf(one, food.name));
    if (!same || !food.line) return food;
    const isGeneral = food.food && same.food && lineageOf(food.food).includes(same.food);
    const isCooks = uses.includes(same) || kitchen.includes(same);
    return isGeneral && !isCooks
      ? food
      : { ...food, ...same, line: { ...food.line, name: same.name } };
  });
  const rest = named.filter(
    (one) =>
      !kept.some(({ name }) => takesPlaceOf(one, name) || namesOwnFood({ own: [one.name] }, name)),
  );
  return [...merged, ...rest];
};
