import type { Recipe } from "@recipe-writer/core/schemas";
import { isOpen, type Row, toBuyRows } from "@recipe-writer/core/to-buy";
import { replaceEqualDeep } from "@tanstack/react-query";
import { type Atom, useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { useDeferredValue } from "react";
import { kitchenAtom } from "../inventory/kitchen-atom";

type ToBuy = {
  rows: Row[];
  /** How many rows are still to buy, tools and things that run short included. */
  count: number;
  missingIngredientIds: Set<string>;
};

const atoms = new WeakMap<Recipe, Atom<ToBuy>>();

/** One per recipe, shared by the tab, the lines and the card. */
export const toBuyAtom = (recipe: Recipe): Atom<ToBuy> => {
  const derived =
    atoms.get(recipe) ??
    selectAtom(kitchenAtom, (kitchen, previous?: ToBuy): ToBuy => {
      // Rows that did not change stay the same objects, so that a tick redraws only its own.
      const rows = replaceEqualDeep(previous?.rows, toBuyRows(recipe, kitchen));
      const open = rows.filter(isOpen);
      const missingIngredientIds = new Set(open.flatMap((row) => row.ingredientIds));
      return { rows, count: open.length, missingIngredientIds };
    });
  atoms.set(recipe, derived);
  return derived;
};

/** Derived from the recipe and the kitchen on every change of either. Nothing of it is stored. */
export const useToBuy = (recipe: Recipe): ToBuy => {
  const toBuy = useAtomValue(toBuyAtom(recipe));
  // The tick paints first, and the marks on the recipe's lines follow.
  return { ...toBuy, missingIngredientIds: useDeferredValue(toBuy.missingIngredientIds) };
};
