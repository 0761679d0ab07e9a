import { findVisibleFoods, isDissolved } from "../foods";
import type { RecipeBody } from "../schemas";
import { type Look, lookOf } from "./looks";

export const findLooks = (text: string): Look[] => findVisibleFoods(text).map(lookOf);

/** How an ingredient shows on the finished dish, if it does. */
export const garnishLook = (name: string): Look | undefined =>
  isDissolved(name) ? undefined : findLooks(name).findLast(({ role }) => role !== "hidden");

/** The ingredients that can be seen on the finished dish, those that go on last coming first. */
export const garnishesOf = ({ ingredients, steps }: RecipeBody): string[] => {
  const finishing = new Set(steps.at(-1)?.ingredientIds);
  return ingredients
    .filter(({ name }) => garnishLook(name))
    .sort((a, b) => Number(finishing.has(b.id)) - Number(finishing.has(a.id)))
    .map(({ name }) => name);
};
