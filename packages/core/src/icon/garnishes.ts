import type { RecipeBody } from "../schemas";
import { glossary } from "./glossary";
import { type Look, listLooks } from "./looks";

export const findLooks = glossary(listLooks);

/** Chicken stock puts no chicken on the plate. */
const DISSOLVED =
  /\b(oil|stock|broth|bouillon|powder|paste|pur[eé]e|sauce|vinegar|flour|starch|milk|extract|syrup|fat|dried)\b/i;

/** How an ingredient shows on the finished dish, if it does. */
export const garnishLook = (name: string): Look | undefined =>
  DISSOLVED.test(name) ? undefined : findLooks(name).findLast(({ role }) => role !== "hidden");

/** The ingredients that can be seen on the finished dish, those that go on last coming first. */
export const garnishesOf = ({ ingredients, steps }: RecipeBody): string[] => {
  const finishing = new Set(steps.at(-1)?.ingredientIds);
  return ingredients
    .filter(({ name }) => garnishLook(name))
    .sort((a, b) => Number(finishing.has(b.id)) - Number(finishing.has(a.id)))
    .map(({ name }) => name);
};
