import { isRunOut, type KitchenItem, sortItems } from "@recipe-writer/core/inventory";
import { atom, useAtomValue } from "jotai";
import { kitchenAtom } from "./kitchen-atom";

export const sortedItemsAtom = atom((get) => sortItems(get(kitchenAtom).items));

const atHandAtom = atom((get) => get(sortedItemsAtom).filter((item) => !isRunOut(item)));

/** What there is to cook with, alphabetically. Whatever has run out is left out. */
export const useInventory = (): KitchenItem[] => useAtomValue(atHandAtom);
