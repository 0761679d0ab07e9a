import { foldText } from "@recipe-writer/core/foods";
import type { Recipe } from "@recipe-writer/core/schemas";
import { type TestedState, testedState } from "@recipe-writer/core/tested";

/** What the Library needs to show and find a recipe without opening its file. */
export type Listing = Pick<Recipe, "id" | "title" | "servings"> & {
  createdAt: number;
  tested: TestedState;
  hasIcon: boolean;
  searchText: string;
};

export const listingOf = (recipe: Recipe): Listing => ({
  id: recipe.id,
  title: recipe.title,
  servings: recipe.servings,
  createdAt: Date.parse(recipe.createdAt),
  tested: testedState(recipe),
  hasIcon: Boolean(recipe.iconPng),
  searchText: foldText([recipe.title, ...recipe.ingredients.map(({ name }) => name)].join(" ")),
});
