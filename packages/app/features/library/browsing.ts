import { verdictOf } from "@recipe-writer/core/tested";
import { canCook, type Tally } from "@recipe-writer/core/to-buy";
import { byLastCooked, type Listing } from "../../library/listing";
import { searchRecipes } from "../../library/search";

export type Filter = "canCook" | "worked" | "tested";
export type Order = "newest" | "fewestToBuy" | "lastCooked";

/** What the cook has asked the Library for. Every filter must hold. */
export type Browsing = { query: string; filters: Filter[]; order: Order };

export const EVERYTHING: Browsing = { query: "", filters: [], order: "newest" };

export type TallyOf = (needs: string) => Tally;

export const needsKitchen = ({ filters, order }: Browsing): boolean =>
  filters.includes("canCook") || order === "fewestToBuy";

/** Without the kitchen, no recipe is said to be ready. */
const UNCOUNTED: Tally = { toBuy: 0, questions: 1, tools: 0 };

const FILTERS: Record<Filter, (recipe: Listing, tallyOf: TallyOf) => boolean> = {
  canCook: ({ needs }, tallyOf) => canCook(tallyOf(needs)),
  worked: ({ tested }) => verdictOf(tested) === "worked",
  tested: ({ tested }) => tested.kind !== "untested",
};

/** An open question may be one more thing to buy, so it comes after none, and before a sure one. */
const byFewestToBuy = (recipes: Listing[], tallyOf: TallyOf): Listing[] =>
  recipes
    .map((recipe) => ({ recipe, tally: tallyOf(recipe.needs) }))
    .sort(({ tally: a }, { tally: b }) => a.toBuy - b.toBuy || a.questions - b.questions)
    .map(({ recipe }) => recipe);

/** `recipes` come newest first, which also settles every tie. */
export const browse = (
  recipes: Listing[],
  { query, filters, order }: Browsing,
  tallyOf: TallyOf = () => UNCOUNTED,
): Listing[] => {
  const found = searchRecipes(recipes, query).filter((recipe) =>
    filters.every((filter) => FILTERS[filter](recipe, tallyOf)),
  );
  if (order === "fewestToBuy") return byFewestToBuy(found, tallyOf);
  return order === "lastCooked" ? found.sort(byLastCooked) : found;
};
