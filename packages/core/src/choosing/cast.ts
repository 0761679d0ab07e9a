import {
  type Base,
  groundworkOf,
  isHeated,
  lineFor,
  namesOwnFood,
  swapped,
  without,
  withSides,
} from "../bases";
import { breachesOf, type Rule } from "../diets";
import {
  cutFor,
  familyOf,
  flavourInBatter,
  isCarrier,
  isProtein,
  MIXED_VEGETABLES,
  mostMinutesFor,
  namedDish,
  needsHeat,
  type Role,
  USUAL_FOOD,
} from "../foods";
import { readIngredientLine } from "../lines";
import { condimentsFor, sidesFor } from "./accompaniments";
import { type DishFood, isInAside, isVague } from "./dish-foods";
import { provisionNamed } from "./provisions";
import { doesWorkOf, isMadeInto, takesPlaceOf } from "./supplies";

/** A base fitted to one dish, and the food that stands in for each of the base's own. */
export type Casting = { base: Base; foods: DishFood[]; parts: Map<string, DishFood> };

/** With this many grams of it, a food is what the dish is made of. */
const BULK_GRAMS = 400;

const withVegetablesNamed = ({ takes }: Base, foods: DishFood[]): DishFood[] => {
  const vegetables = foods.filter(({ roles }) => familyOf(roles) === "vegetable");
  const mixed =
    takes
      .flat()
      .map((role) => MIXED_VEGETABLES[role])
      .find(Boolean) ?? [];
  const more = mixed.filter(
    (name) => !foods.some((one) => !isVague(one) && takesPlaceOf(one, name)),
  );
  const wanted = more.slice(vegetables.length - 1).map(provisionNamed);
  return foods.flatMap((one) => (vegetables.includes(one) && isVague(one) ? wanted : one));
};

const isWhatItMakes = ({ needs }: Base, { roles }: DishFood): boolean =>
  !!needs?.yeast && roles.includes("bread");

const withCut = (base: Base, food: DishFood): DishFood => {
  const flavour = food.food && flavourInBatter(food.food);
  const isBatter = flavour && (base.needs?.raising || groundworkOf(base).includes(flavour));
  const name = isBatter ? flavour : cutFor(food.name, base.takes[0] ?? []);
  return name
    ? { ...food, ...provisionNamed(name), line: food.line && { ...food.line, name } }
    : food;
};

/** A classic's changes to what every dish of the technique shares. */
const withGroundworkFor = (base: Base, foods: DishFood[], title: string): Base => {
  const omitted =
    namedDish(title)?.classic?.changes.filter((change) => change.startsWith("-")) ?? [];
  return foods.reduce(
    (fitted, food) => {
      const old = food.replaces ?? groundworkOf(base).find((name) => takesPlaceOf(food, name));
      const line = old && lineFor(fitted, old);
      return line && food.line && !namesOwnFood(base, line)
        ? swapped(fitted, line, food.line)
        : fitted;
    },
    omitted.reduce((fitted, change) => without(fitted, change.slice(1)) ?? fitted, base),
  );
};

/** Ricotta on the cream cheese's line has to be in its steps too. */
const withWorkHandedOver = (base: Base, foods: DishFood[]): Base =>
  foods.reduce((fitted, food) => {
    const old = groundworkOf(fitted).find((name) => isOnLineOf(food, name));
    if (!old || isMadeInto(food, old) || foods.some((one) => takesPlaceOf(one, old))) return fitted;
    const line = lineFor(fitted, old);
    return line ? swapped(fitted, line, { name: food.name.toLowerCase(), scalable: true }) : fitted;
  }, base);

export const rolesOfOwn = (base: Base, own: string): readonly Role[] =>
  [readIngredientLine(lineFor(base, own) ?? own)[0]?.name ?? own, ...own.split(" ")]
    .map((name) => provisionNamed(name).roles)
    .find((roles) => roles.length > 0) ?? [];

/** Whether a food is what a line of the groundwork calls for. One with an amount of its own is only itself. */
export const isOnLineOf = (food: DishFood, name: string): boolean =>
  food.name === name ||
  (!food.line && isMadeInto(food, name)) ||
  (food.line?.quantity ? takesPlaceOf : doesWorkOf)(food, name);

/** The surest matches are made first. */
const partsOf = (base: Base, foods: DishFood[]): Map<string, DishFood> => {
  const isFree = (food: DishFood): boolean =>
    !(food.beside && !food.line) && !groundworkOf(base).some((name) => isOnLineOf(food, name));
  const sharesSlot = ({ roles }: DishFood, own: string): boolean =>
    !roles.some(isCarrier) &&
    (familyOf(roles) === "flavouring") === (familyOf(rolesOfOwn(base, own)) === "flavouring") &&
    base.takes.some((slot) =>
      [roles, rolesOfOwn(base, own)].every((some) => some.some((role) => slot.includes(role))),
    );
  const getsCooked = ({ roles, replaces }: DishFood, own: string): boolean =>
    !!replaces ||
    !needsHeat(roles) ||
    needsHeat(rolesOfOwn(base, own)) ||
    roles.some((role) => base.takes.flat().includes(role)) ||
    isHeated(base, lineFor(base, own) ?? "");
  const tests: ((food: DishFood, own: string) => boolean)[] = [
    ({ replaces }, own) => !!replaces && lineFor(base, replaces) === lineFor(base, own),
    (food, own) => takesPlaceOf(food, own),
    (food, own) => isFree(food) && sharesSlot(food, own),
    (food, own) =>
      isFree(food) &&
      familyOf(food.roles) === familyOf(rolesOfOwn(base, own)) &&
      (food.roles.length > 0 || rolesOfOwn(base, own).length === 0),
    (food, own) =>
      isFree(food) &&
      familyOf(rolesOfOwn(base, own)) === "vegetable" &&
      ["protein", "pulse"].includes(familyOf(food.roles)),
  ];
  const parts = new Map<string, DishFood>();
  for (const fits of tests) {
    for (const own of base.own.filter((one) => !parts.has(one))) {
      const food = foods.find(
        (one) => ![...parts.values()].includes(one) && fits(one, own) && getsCooked(one, own),
      );
      if (food) parts.set(own, food);
    }
  }
  return parts;
};

/** Whether a dish needs something in the place of this own food, though its name gives nothing. */
const isWanted = ({ base, foods }: Casting, own: string, title: string): boolean => {
  const roles = rolesOfOwn(base, own);
  const families = foods.map((food) => familyOf(food.roles));
  if (base.takes[0]?.some((role) => roles.includes(role))) {
    const [line] = readIngredientLine(lineFor(base, own) ?? "");
    const isBulk = (line?.quantity ?? 0) >= BULK_GRAMS && !families.includes("vegetable");
    return (roles.some(isProtein) || isBulk) && !families.includes(familyOf(roles));
  }
  // A beef stew has a vegetable in it, and baked chicken has none.
  const { classic, isPlain } = namedDish(title) ?? {};
  return !classic && !isPlain && familyOf(roles) === "vegetable" && !families.includes("vegetable");
};

/** An own food that nothing stands in for leaves the example, or else gets the usual food of its kind. */
const withPartSettled = (
  casting: Casting,
  own: string,
  title: string,
  rules: readonly Rule[],
): Casting => {
  const { base, foods, parts } = casting;
  const roles = rolesOfOwn(base, own);
  const pruned = without(base, own);
  if (pruned && !isWanted(casting, own, title)) return { ...casting, base: pruned };
  const usual = base.takes
    .flat()
    .filter((role) => roles.includes(role) || (isProtein(role) && roles.some(isProtein)))
    .flatMap((role) => USUAL_FOOD[role] ?? [])
    .find((name) => breachesOf(rules, name).length === 0);
  if (!usual || (roles.some(isProtein) && foods.some((food) => food.roles.some(isProtein))))
    return { ...casting, base: pruned ?? base };
  const food = withCut(base, provisionNamed(usual));
  return { base, foods: [...foods, food], parts: new Map(parts).set(own, food) };
};

/** An own food that is ruled out would otherwise get a stand-in, which is not the food that has its part. */
const withRuledOutReplaced = (casting: Casting, rules: readonly Rule[]): Casting => {
  const steps = [...casting.parts]
    .filter(([own]) => breachesOf(rules, own).length > 0)
    .reduce(
      (text, [own, { name }]) => text.replaceAll(own, () => name.toLowerCase()),
      casting.base.steps,
    );
  return { ...casting, base: { ...casting.base, steps } };
};

/** Prawns would be rubber by the time that the example's turkey was done. */
const withTimesCut = (casting: Casting): Casting => {
  const steps = [...casting.parts].reduce((text, [own, { roles }]) => {
    const most = mostMinutesFor(roles);
    if (!most || mostMinutesFor(rolesOfOwn(casting.base, own))) return text;
    const alone = new RegExp(
      `(the ${own}(?: and (?:simmer|fry|cook))? for )\\d+(?: to \\d+)?(?= minutes[,.])`,
    );
    return text.replace(alone, `$1${most}`);
  }, casting.base.steps);
  return { ...casting, base: { ...casting.base, steps } };
};

/** A small model copies what it is shown, so the example gets a place for each food, and no spare one. */
export const cast = (
  near: Base,
  named: DishFood[],
  title: string,
  rules: readonly Rule[],
): Casting => {
  const condiments = condimentsFor(near, title, rules);
  const [, sauce] = condiments.find(([{ tool }]) => tool) ?? [];
  // The mint of "with mint yoghurt" goes into the yoghurt.
  const isInSauce = (food: DishFood): boolean =>
    !!sauce && !food.line && familyOf(food.roles) === "flavouring" && isInAside(food, title);
  const foods = withVegetablesNamed(near, named)
    .filter((food) => !isWhatItMakes(near, food))
    .map((food) => (isInSauce(food) ? { ...food, beside: sauce } : withCut(near, food)));
  const fitted = withWorkHandedOver(withGroundworkFor(near, foods, title), foods);
  const base = withSides(fitted, [...sidesFor(fitted, foods, title), ...condiments]);
  const parts = partsOf(base, foods);
  const settled = base.own
    .filter((own) => !parts.has(own))
    .reduce((casting, own) => withPartSettled(casting, own, title, rules), { base, foods, parts });
  return withRuledOutReplaced(withTimesCut(settled), rules);
};
