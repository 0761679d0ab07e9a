import {
  type Added,
  addEntries,
  type Entry,
  type Kitchen,
  purchaseName,
  quantityIn,
  type Stamp,
} from "../inventory";
import type { Amount } from "../units";
import { upperEnd } from "./amounts";
import type { Row } from "./rows";

/** The amounts that a row shows, and so what a tick adds. */
export const amountsToBuy = (row: Row): Amount[] =>
  row.status === "short" ? [row.shortfall] : row.amounts;

const entryFor = (row: Row): Entry => {
  const held = row.status === "short" ? row.item : row.status === "missing" && row.runOut;
  const amounts = amountsToBuy(row);
  // An item has one quantity, so of "2 tbsp + 60 g" the one that can join the stock goes in.
  const joining = held && amounts.find((amount) => quantityIn(amount, held.unit) !== undefined);
  const amount = joining || amounts[0];
  return {
    name: held ? purchaseName(held) : (row.choices[0]?.name ?? row.name),
    kind: held ? held.kind : row.kind,
    ...(held && { note: held.note }),
    ...(amount && upperEnd(amount)),
  };
};

/** Ticks these open rows. The additions come back in the same order, for unticking. */
export const buy = (kitchen: Kitchen, rows: Row[], stamp: Stamp): Added =>
  addEntries(kitchen, rows.map(entryFor), "bought", stamp);
