import type { Recipe } from "@recipe-writer/core/schemas";
import { isOpen, type Row, toBuyRows } from "@recipe-writer/core/to-buy";
import { replaceEqualDeep } from "@tanstack/react-query";
import { type Atom, useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { kitchenAtom } from "../inventory/kitchen-atom";

type ToBuy = {
  rows: Row[];
  /** How many rows are still to buy, tools and things that run short included. */
  count: number;
  missingIngredientIds: Set<string>;
};

const deriveToBuy = (recipe: Recipe): Atom<ToBuy> =>
  selectAtom(kitchenAtom, (kitchen, previous?: ToBuy): ToBuy => {
    // Rows that did not change stay the same objects, so that a tick redraws only its own.
    const rows = replaceEqualDeep(previous?.rows, toBuyRows(recipe, kitchen));
    const open = rows.filter(isOpen);
    const missingIngredientIds = new Set(open.flatMap((row) => row.ingredientIds));
    return { rows, count: open.length, missingIngredientIds };
  });

const derived = new WeakMap<Recipe["ingredients"], { tools: string[]; atom: Atom<ToBuy> }>();

/** Shared by the tab and the card, and kept through a save that leaves the lines alone. */
export const toBuyAtom = (recipe: Recipe): Atom<ToBuy> => {
  const known = derived.get(recipe.ingredients);
  if (known?.tools === recipe.tools) return known.atom;
  const atom = deriveToBuy(recipe);
  derived.set(recipe.ingredients, { tools: recipe.tools, atom });
  return atom;
};

/** Derived from the recipe and the kitchen on every change of either. Nothing of it is stored. */
export const useToBuy = (recipe: Recipe): ToBuy => useAtomValue(toBuyAtom(recipe));
