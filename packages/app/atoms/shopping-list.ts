import type { Stamp } from "@recipe-writer/core/inventory";
import {
  EMPTY_LIST,
  LIST_VERSION,
  listSchema,
  type ShoppingList,
} from "@recipe-writer/core/shopping";
import { showError } from "@recipe-writer/ui";
import { randomUUID } from "expo-crypto";
import { appStore } from "./store";
import { storedAtom } from "./stored-atom";

export const shoppingListAtom = storedAtom({
  key: "shopping list",
  version: LIST_VERSION,
  schema: listSchema,
  initial: EMPTY_LIST,
});

type ListChange = (list: ShoppingList, stamp: Stamp) => ShoppingList;

/** Applies a change to the list as it is stored now. Throws unless stored. */
export const storeListChange = (change: ListChange): void =>
  appStore.set(shoppingListAtom, (list) =>
    change(list, { now: new Date().toISOString(), newId: randomUUID }),
  );

/** The same for a tap that has no place of its own to show a failure. Says whether it was stored. */
export const changeList = (change: ListChange): boolean => {
  try {
    storeListChange(change);
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
};
