import type { Tick } from "@recipe-writer/core/inventory";
import type { Recipe } from "@recipe-writer/core/schemas";
import {
  isOpen,
  type Row,
  type Tally,
  tallyOf,
  ticksFor,
  toBuyRows,
} from "@recipe-writer/core/to-buy";
import { replaceEqualDeep } from "@tanstack/react-query";
import { type Atom, atom, useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { clockAtom } from "../inventory/clock-atom";
import { kitchenAtom } from "../inventory/kitchen-atom";

type ToBuy = {
  rows: Row[];
  ticks: Tick[];
  tally: Tally;
  /** How many things are to get, tools and what runs short included, and questions apart. */
  count: number;
  /** "To buy (3)", or "To buy (3 + 1?)" with a question open. */
  tabLabel: string;
  missingIngredientIds: Set<string>;
};

export const kitchenNowAtom = atom((get) => ({ kitchen: get(kitchenAtom), now: get(clockAtom) }));

const deriveToBuy = (recipe: Recipe): Atom<ToBuy> =>
  selectAtom(kitchenNowAtom, ({ kitchen, now }, previous?: ToBuy): ToBuy => {
    // Rows that did not change stay the same objects, so that a tick redraws only its own.
    const rows = replaceEqualDeep(previous?.rows, toBuyRows(recipe, kitchen, now));
    const tally = tallyOf(rows, rows);
    const count = tally.toBuy + tally.tools;
    return {
      rows,
      ticks: ticksFor(kitchen, recipe.id, now),
      tally,
      count,
      tabLabel: `To buy (${count}${tally.questions > 0 ? ` + ${tally.questions}?` : ""})`,
      missingIngredientIds: new Set(rows.filter(isOpen).flatMap((row) => row.ingredientIds)),
    };
  });

const derived = new WeakMap<Recipe["ingredients"], { tools: string[]; atom: Atom<ToBuy> }>();

/** Shared by the tab and the card, and kept through a save that leaves the lines alone. */
export const toBuyAtom = (recipe: Recipe): Atom<ToBuy> => {
  const known = derived.get(recipe.ingredients);
  if (known?.tools === recipe.tools) return known.atom;
  const toBuy = deriveToBuy(recipe);
  derived.set(recipe.ingredients, { tools: recipe.tools, atom: toBuy });
  return toBuy;
};

/** Derived from the recipe, the kitchen and the time on every change of one. Only ticks are stored. */
export const useToBuy = (recipe: Recipe): ToBuy => useAtomValue(toBuyAtom(recipe));
