import type { Tick } from "@recipe-writer/core/inventory";
import type { Recipe } from "@recipe-writer/core/schemas";
import { listRows, type ShoppingList, ticksOnList } from "@recipe-writer/core/shopping";
import type { Row } from "@recipe-writer/core/to-buy";
import { replaceEqualDeep } from "@tanstack/react-query";
import { type Atom, atom } from "jotai";
import { selectAtom } from "jotai/utils";
import { shoppingListAtom } from "../../atoms/shopping-list";
import { kitchenNowAtom } from "../to-buy/use-to-buy";

export type Shopping = { list: ShoppingList; rows: Row[]; ticks: Tick[] };

const sourcesAtom = atom((get) => ({ ...get(kitchenNowAtom), list: get(shoppingListAtom) }));

/** The list for these recipes. Rows that did not change stay the same objects, so a tick redraws only its own. */
export const shoppingAtomFor = (recipes: Recipe[]): Atom<Shopping> =>
  selectAtom(
    sourcesAtom,
    ({ list, kitchen, now }, previous?: Shopping): Shopping => ({
      list,
      rows: replaceEqualDeep(previous?.rows, listRows(list, recipes, kitchen, now)),
      ticks: ticksOnList(list, kitchen, now),
    }),
  );
