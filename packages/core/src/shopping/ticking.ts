import { isPlainlyFood } from "../foods";
import { type Kitchen, type Stamp, settleTicks, type Tick } from "../inventory";
import { addTick, buy, isOpen, type OpenRow, type Row } from "../to-buy";
import { aisleOnList, extraKey, extraOf } from "./derive";
import type { ShoppingList } from "./list";

/** Ticks a row of the list. An extra goes into the kitchen only if it is plainly food. */
export const tickOnList = (
  kitchen: Kitchen,
  list: ShoppingList,
  row: OpenRow,
  stamp: Stamp,
): Kitchen => {
  const extra = extraOf(list, row.key);
  if (!extra) return buy(kitchen, [row], true, stamp);
  const { key, name, kind, amounts } = row;
  const { id: _, ...entry } = extra;
  const boughtFor = extra.quantity === undefined ? "" : undefined;
  return addTick(
    kitchen,
    {
      key,
      name,
      kind,
      amounts,
      recipeIds: [],
      onList: true,
      wasShort: false,
      aisle: aisleOnList(row),
    },
    isPlainlyFood(extra.name) ? [{ ...entry, kind, boughtFor }] : [],
    stamp,
  );
};

/** After "Done shopping" the list keeps only what is still to get. An unread recipe stays too. */
export const listAfterShopping = (
  list: ShoppingList,
  rows: Row[],
  ticks: Tick[],
  readIds: string[],
): ShoppingList => {
  const wanting = new Set(
    rows
      .filter((row) => isOpen(row) && !row.optional && row.kind !== "tool")
      .flatMap(({ recipeIds }) => recipeIds),
  );
  const ticked = new Set(ticks.map(({ key }) => key));
  return {
    recipes: list.recipes.filter(({ id }) => wanting.has(id) || !readIds.includes(id)),
    extras: list.extras.filter((extra) => !ticked.has(extraKey(extra))),
  };
};

export const kitchenAfterShopping = (kitchen: Kitchen, ticks: Tick[]): Kitchen => {
  const ids = new Set(ticks.map(({ id }) => id));
  return settleTicks(kitchen, ({ id }) => ids.has(id));
};
