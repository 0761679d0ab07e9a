import type { Base } from "../bases";
import { findTools, isProtein, isStarchy, tagSentence, tagsOf } from "../foods";
import { isSameFood, type Provision } from "./provisions";
import type { Wish } from "./wish";

const methodsIn = (steps: string): string[] =>
  tagsOf(tagSentence(steps), "verb").flatMap(({ verb }) => verb.method ?? []);

const SUITS_LEANING: Record<NonNullable<Wish["leaning"]>, (base: Base) => boolean> = {
  protein: ({ takes: [main = []] }) => main.some(isProtein),
  lowStarch: ({ takes }) => !takes.some((roles) => roles.every(isStarchy)),
  spicy: () => true,
  unbaked: ({ steps }) => !methodsIn(steps).includes("oven"),
  uncooked: ({ steps }) => methodsIn(steps).length === 0,
  onePot: ({ tools, steps }) => tools.length === 1 && methodsIn(steps).length > 0,
  cooked: ({ steps }) => methodsIn(steps).length > 0,
};

/** Whether a base may be offered for a wish, whatever foods fill it. */
export const suitsWish = (base: Base, wish: Wish): boolean => {
  const { offer, technique, minutes, tools, steps, isBatch } = base;
  if (!offer || minutes > (wish.within ?? Infinity)) return false;
  if (wish.cuisine && !offer.cuisines?.includes(wish.cuisine)) return false;
  const isNeeded = ({ name }: Provision): boolean =>
    findTools(`${tools}. ${steps}`).some((tool) => isSameFood(tool.name, name));
  if (wish.lackedTools.some(isNeeded)) return false;
  if (wish.leaning && !SUITS_LEANING[wish.leaning](base)) return false;
  const hasTool = ({ name }: Provision): boolean => tools.some((tool) => isSameFood(tool, name));
  if (!wish.tools.every(hasTool)) return false;
  if (wish.dish) return wish.dish.techniques.includes(technique);
  if (isBatch && wish.isForFew && wish.meal !== "cake" && wish.meal !== "baking") return false;
  const meals = wish.meal ? [wish.meal] : wish.foods.length > 0 ? offer.meals : ["lunch", "dinner"];
  return offer.meals.some((meal) => meals.includes(meal));
};
