import { countedIn, normName, wholeSoldFor } from "../foods";
import {
  addEntries,
  isJarOf,
  isMeasured,
  isRunOut,
  type Kitchen,
  type KitchenItem,
  type Lot,
  lastingNote,
  lotsText,
  type Purchase,
  purchaseName,
  quantityIn,
  type Stamp,
  type Tick,
  upperEnd,
} from "../inventory";
import { findUnit } from "../units";
import { aisleFor } from "./aisle";
import type { Match } from "./finder";
import type { OpenRow } from "./rows";
import { nameText } from "./text";

const matchIn = (row: OpenRow): Match | undefined => {
  if (row.status === "ask") return row.doubt.about === "kin" ? undefined : row.doubt;
  return row.status === "short" ? row.match : row.runOut;
};

const isCounted = ({ toBuy }: OpenRow): boolean =>
  toBuy.every(({ unit }) => countedIn(unit) === "");

/** The item that a tick adds to, where it is the very thing. Olive oil that stands in is not. */
const restocked = (row: OpenRow): KitchenItem | undefined => {
  const match = matchIn(row);
  if (!match || (match.standIn && !match.isSettled)) return undefined;
  return !match.part || (isCounted(row) && wholeSoldFor(match.part)) ? match.item : undefined;
};

/** No one buys yolks, unless they have said that eggs will not do. */
const nameToBuy = (row: OpenRow, { answers }: Kitchen): string => {
  const { name = row.name, normName: key } = row.choices[0] ?? {};
  const whole = isCounted(row) ? wholeSoldFor(name) : undefined;
  return whole && !answers.some(({ need, use }) => !use && normName(need) === key) ? whole : name;
};

/** An item's quantity is the first amount, so the one that joins the stock or is weighed leads. */
const inOrder = (amounts: Lot[], held: KitchenItem | undefined): Lot[] => {
  const rank = (lot: Lot): number => {
    if (held?.quantity && !isRunOut(held) && quantityIn(lot, held.unit) !== undefined) return 0;
    return findUnit(lot.unit)?.kind === "mass" ? 1 : 2;
  };
  return [...amounts].sort((a, b) => rank(a) - rank(b));
};

const purchasesFor = (row: OpenRow, kitchen: Kitchen): Purchase[] => {
  const held = restocked(row);
  const name = held ? purchaseName(held) : nameToBuy(row, kitchen);
  const thing = { name, kind: held?.kind ?? row.kind, note: lastingNote(held?.note) };
  const amounts = inOrder(row.toBuy.map(upperEnd), held);
  if (amounts.every((amount) => isJarOf(name, amount))) {
    const boughtFor = row.kind === "tool" ? undefined : (findUnit(amounts[0]?.unit)?.name ?? "");
    return [{ ...thing, boughtFor }];
  }
  return amounts.map(({ quantity, unit, each }) => {
    const size =
      each &&
      !isMeasured({ quantity, unit }) &&
      (each.unit ? `${lotsText([each])} each` : `of ${each.quantity}`);
    return {
      ...thing,
      quantity,
      unit,
      note: [size, thing.note].filter(Boolean).join(", ") || undefined,
    };
  });
};

/** Adds the purchases to the kitchen, and records the tick that can take them back. */
export const addTick = (
  kitchen: Kitchen,
  tick: Omit<Tick, "id" | "at" | "additions">,
  purchases: Purchase[],
  stamp: Stamp,
): Kitchen => {
  const bought = addEntries(kitchen, purchases, "bought", stamp);
  const record = { ...tick, id: stamp.newId(), at: stamp.now, additions: bought.additions };
  return { ...bought.kitchen, ticks: [...kitchen.ticks, record] };
};

/** Ticks these rows, each for the amount that it shows. */
export const buy = (kitchen: Kitchen, rows: OpenRow[], onList: boolean, stamp: Stamp): Kitchen =>
  rows.reduce((before, row) => {
    const { key, recipeIds, kind, toBuy: amounts } = row;
    const shown = {
      name: nameText(row),
      amounts,
      wasShort: row.status === "short" && !row.isJudged,
      aisle: aisleFor(row),
    };
    return addTick(
      before,
      { key, recipeIds, kind, onList, ...shown },
      purchasesFor(row, kitchen),
      stamp,
    );
  }, kitchen);
