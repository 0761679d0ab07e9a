import { type Base, condimentSide, groundworkOf, type Serving, SIDES, type Side } from "../bases";
import { breachesOf, type Rule } from "../diets";
import {
  asideOf,
  condimentOf,
  cutFor,
  familyOf,
  findFoods,
  isCarrier,
  isProtein,
  namedDish,
  servedWith,
  USUAL_FOOD,
} from "../foods";
import { type DishFood, isInAside } from "./dish-foods";
import { provisionNamed } from "./provisions";
import { takesPlaceOf } from "./supplies";

const fits = (side: Side, { roles }: DishFood): boolean =>
  roles.some((role) => side.roles.includes(role));

const isNew = (base: Base, [, name]: Serving): boolean =>
  !groundworkOf(base).some((one) => takesPlaceOf(provisionNamed(name), one));

/** The yoghurt of "koftas with mint yoghurt". */
export const condimentsFor = (base: Base, title: string, rules: readonly Rule[]): Serving[] =>
  findFoods(servedWith(title))
    .flatMap(({ name, food }): Serving[] => {
      const condiment = breachesOf(rules, name).length === 0 && condimentOf(food);
      return condiment ? [[condimentSide(condiment), name.toLowerCase()]] : [];
    })
    .filter((serving) => isNew(base, serving));

/** A food cooked on its own, in the way that the title names or else the plain one. */
export const cookedApart = (food: DishFood, title: string): Serving[] => {
  const [technique = ""] = namedDish(asideOf(title))?.techniques ?? [];
  const ways = SIDES.filter((one) => fits(one, food));
  const side =
    ways.find(({ techniques }) => techniques?.includes(technique)) ??
    ways.find(({ techniques }) => !techniques);
  return side ? [[side, (cutFor(food.name, side.roles) ?? food.name).toLowerCase()]] : [];
};

/** "With mash" is a side, and so is rice, or a vegetable after "with", that the base has no place for. */
export const sidesFor = (base: Base, foods: DishFood[], title: string): Serving[] => {
  const { techniques: [technique = ""] = [], words = [] } = namedDish(asideOf(title)) ?? {};
  const isBought = findFoods(words.join(" ")).some(({ food }) => condimentOf(food));
  const dish = isBought
    ? undefined
    : SIDES.find(({ techniques }) => techniques?.includes(technique));
  const named = dish && foods.find((food) => fits(dish, food) && isInAside(food, title));
  const plain = foods.flatMap((food) => {
    const isVegetable = familyOf(food.roles) === "vegetable";
    const hasPlace = base.takes
      .flat()
      .some((role) =>
        familyOf([role]) === "vegetable"
          ? isVegetable && role !== "tomato"
          : food.roles.includes(role),
      );
    const isBeside =
      food.roles.some((role) => isCarrier(role) && role !== "egg") ||
      (isVegetable && isInAside(food, title) && base.takes[0]?.some(isProtein));
    return food !== named && !food.line && !hasPlace && isBeside ? cookedApart(food, "") : [];
  });
  const usual = dish?.roles.map((role) => USUAL_FOOD[role]).find(Boolean);
  const made: Serving[] = dish ? [[dish, (named?.name ?? usual ?? "").toLowerCase()]] : [];
  return [...made, ...plain].filter((serving) => isNew(base, serving));
};
