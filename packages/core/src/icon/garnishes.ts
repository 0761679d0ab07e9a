import type { RecipeBody } from "../schemas";

/** The ingredients that may show on the finished dish. */
export const garnishesOf = ({ ingredients }: RecipeBody): string[] =>
  ingredients.map(({ name }) => name);
