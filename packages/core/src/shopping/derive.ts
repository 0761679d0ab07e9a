import { AISLES, isPlainlyFood } from "../foods";
import { type Kitchen, lotOf, purchaseName, type Tick } from "../inventory";
import {
  aisleFor,
  type Held,
  hasLapsed,
  type Line,
  linesOf,
  type Need,
  type NeedSource,
  type OpenRow,
  type Row,
  roundedUp,
  rowsOf,
  type Section,
} from "../to-buy";
import type { Extra, ShoppingList } from "./list";
import { sumNeeds } from "./sum-needs";

const EXTRA = "extra ";

export const extraKey = ({ id }: Extra): string => EXTRA + id;

/** The extra that a row or a tick is for, if it is for one. */
export const extraOf = (list: ShoppingList, key: string): Extra | undefined =>
  key.startsWith(EXTRA) ? list.extras.find((extra) => extraKey(extra) === key) : undefined;

/** The cook asked for it, so the kitchen is not taken off. */
const extraRow = (extra: Extra): OpenRow => {
  const { quantity, unit, name, note } = extra;
  const amounts = quantity ? [lotOf({ quantity, unit, note })] : [];
  return {
    key: extraKey(extra),
    kind: "ingredient",
    name: note && !amounts[0]?.each ? `${name} (${note})` : name,
    choices: [{ name: purchaseName(extra), normName: "" }],
    forms: [],
    amounts,
    optional: false,
    ingredientIds: [],
    recipeIds: [],
    status: "missing",
    toBuy: amounts,
  };
};

const forTheShop = (row: Row): Row =>
  row.status === "have" || row.toBuy.every((lot) => roundedUp(lot).quantity === lot.quantity)
    ? row
    : { ...row, toBuy: row.toBuy.map(roundedUp) };

export const ticksOnList = (list: ShoppingList, { ticks }: Kitchen, now: number): Tick[] => {
  const listed = new Set(list.recipes.map(({ id }) => id));
  return ticks.filter(
    (tick) => tick.onList || (!hasLapsed(tick, now) && tick.recipeIds.some((id) => listed.has(id))),
  );
};

/** The recipes' needs are summed, and only then is the kitchen taken off. Ticked extras have no row. */
export const listRows = (
  list: ShoppingList,
  recipes: NeedSource[],
  kitchen: Kitchen,
  now: number,
): Row[] => {
  const ticked = new Set(kitchen.ticks.map(({ key }) => key));
  return [
    ...rowsOf(sumNeeds(recipes, kitchen), kitchen, now).map(forTheShop),
    ...list.extras.map((extra): Row => {
      const row = extraRow(extra);
      return ticked.has(row.key) ? { ...row, status: "have", matches: [] } : row;
    }),
  ];
};

export const aisleOnList = (need: Need): string =>
  need.key.startsWith(EXTRA) && !isPlainlyFood(need.choices[0]?.name ?? "")
    ? "Other"
    : aisleFor(need);

/** The lines in the order of a walk through a shop. */
export const aisleSections = (rows: Row[], ticks: Tick[], held?: Held): Section[] => {
  const aisles = new Map<string, Line[]>(AISLES.map((aisle) => [aisle, []]));
  for (const line of linesOf(rows, ticks, held)) {
    const aisle = line.tick ? line.tick.aisle : aisleOnList(line.row);
    (aisles.get(aisle) ?? aisles.get("Other"))?.push(line);
  }
  return [...aisles].flatMap(([title, lines]) => (lines.length > 0 ? { title, lines } : []));
};
