import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import {
  kitchenAfterShopping,
  type Listed,
  listAfterShopping,
  listRows,
  putBack,
  removeExtra,
  removeRecipes,
  type ShoppingList,
  tickOnList,
} from "@recipe-writer/core/shopping";
import { isOpen, type Row } from "@recipe-writer/core/to-buy";
import { showToast } from "@recipe-writer/ui";
import { changeList, shoppingListAtom } from "../../atoms/shopping-list";
import { appStore } from "../../atoms/store";
import { changeWithUndo } from "../inventory/kitchen-atom";
import { tickOne } from "../to-buy/ticking";
import type { Shopping } from "./shopping-atom";

/** From the kitchen as it is stored, so that a row that is no longer open is not bought twice. */
export const tickRow = ({ key }: Row, recipes: Recipe[], units: UnitSystem): void =>
  tickOne((kitchen, stamp) => {
    const list = appStore.get(shoppingListAtom);
    const row = listRows(list, recipes, kitchen, Date.parse(stamp.now)).find(
      (one) => one.key === key,
    );
    return row && isOpen(row) ? tickOnList(kitchen, list, row, stamp) : kitchen;
  }, units);

const takeOff = (name: string, change: (list: ShoppingList) => ShoppingList): void => {
  const before = appStore.get(shoppingListAtom);
  if (!changeList(change)) return;
  const after = appStore.get(shoppingListAtom);
  showToast(`Took ${name} off the list`, {
    label: "Undo",
    onPress: () => changeList((list) => putBack(list, before, after)),
  });
};

export const takeOffRecipe = ({ id, title }: Listed): void =>
  takeOff(title, (list) => removeRecipes(list, [id]));

export const takeOffExtra = (id: string, name: string): void =>
  takeOff(name, (list) => removeExtra(list, id));

/** The list goes first: were the app killed between the two, the ticks would still show what was bought. */
export const finishShopping = (
  { list: before, rows, ticks }: Shopping,
  recipes: Recipe[],
): void => {
  const readIds = recipes.map(({ id }) => id);
  if (!changeList((list) => listAfterShopping(list, rows, ticks, readIds))) return;
  const after = appStore.get(shoppingListAtom);
  const isCleared = after.recipes.length + after.extras.length === 0;
  changeWithUndo(
    isCleared ? "Shopping done" : "Shopping done. What you didn't get stays on the list",
    (kitchen) => kitchenAfterShopping(kitchen, ticks),
    () => changeList((list) => putBack(list, before, after)),
  );
};
