import { wordsOf } from "@recipe-writer/core/foods";
import type { Recipe } from "@recipe-writer/core/schemas";
import { type TestedState, testedState, verdictOf } from "@recipe-writer/core/tested";
import { packNeeds } from "@recipe-writer/core/to-buy";
import { searchTextOf } from "./search";

/** Raise it when a Listing, or how it is worked out, changes: the stored index is then rebuilt. */
export const LISTING_VERSION = 4;

/** What the Library needs to show and find a recipe without opening its file. */
export type Listing = Pick<Recipe, "id" | "title" | "servings"> & {
  createdAt: number;
  /** When this cook last made it. */
  cookedAt?: number;
  tested: TestedState;
  hasIcon: boolean;
  searchText: string;
  /** What it takes, packed for counting against the kitchen. */
  needs: string;
};

export const listingOf = (recipe: Recipe): Listing => ({
  id: recipe.id,
  title: recipe.title,
  servings: recipe.servings,
  createdAt: Date.parse(recipe.createdAt),
  cookedAt:
    recipe.tested && recipe.testedAt && !recipe.testedBySender
      ? Date.parse(recipe.testedAt)
      : undefined,
  tested: testedState(recipe),
  hasIcon: Boolean(recipe.iconPng),
  searchText: searchTextOf([
    recipe.title,
    recipe.summary,
    ...recipe.ingredients.map(({ name }) => name),
    ...(recipe.cookings ?? []).map(({ note }) => note ?? ""),
  ]),
  needs: packNeeds(recipe),
});

export const byLastCooked = (a: Listing, b: Listing): number =>
  (b.cookedAt ?? 0) - (a.cookedAt ?? 0);

/** The titles of dishes that didn't work when this cook last made one of that name, latest first. */
export const dishesThatFailed = (recipes: Listing[]): string[] => {
  const lastTry = new Map<string, Listing>();
  for (const recipe of recipes.filter(({ cookedAt }) => cookedAt).sort(byLastCooked)) {
    const dish = wordsOf(recipe.title).join(" ");
    if (!lastTry.has(dish)) lastTry.set(dish, recipe);
  }
  return [...lastTry.values()]
    .filter(({ tested }) => verdictOf(tested) === "failed")
    .map(({ title }) => title);
};
