import {
  addEntries,
  DAY_MS,
  EMPTY_KITCHEN,
  type Kitchen,
  readEntries,
  type Stamp,
} from "../../inventory";
import { readIngredientLine } from "../../lines";
import { buy } from "../buy";
import type { NeedSource } from "../needs";
import { isOpen, toBuyRows } from "../rows";

let idsMade = 0;

export const STAMP: Stamp = {
  now: "2027-01-06T12:00:00.000Z",
  newId: () => `00000000-0000-4000-8000-${String(idsMade++).padStart(12, "0")}`,
};

/** The kitchen after each text has been typed into its add field. */
export const kitchenOf = (
  texts: string[],
  start: Kitchen = EMPTY_KITCHEN,
  stamp = STAMP,
): Kitchen => addEntries(start, texts.flatMap(readEntries), "typed", stamp).kitchen;

export const recipeOf = (lines: string[], tools: string[] = []): NeedSource & { id: string } => ({
  id: STAMP.newId(),
  ingredients: lines
    .flatMap(readIngredientLine)
    .map((fields) => ({ ...fields, id: STAMP.newId() })),
  tools,
});

export const NOW = Date.parse(STAMP.now);

export const stampAt = (days: number): Stamp => ({
  ...STAMP,
  now: new Date(NOW + days * DAY_MS).toISOString(),
});

/** The kitchen after every open row of a recipe is ticked. */
export const tickAll = (recipe: NeedSource, kitchen: Kitchen, stamp = STAMP): Kitchen =>
  buy(kitchen, toBuyRows(recipe, kitchen, Date.parse(stamp.now)).filter(isOpen), false, stamp);

/** Whether the list hides a line, asks about it or just lists it. Several foods get their worst. */
export const verdictOn = (line: string, have: string[]): "have" | "ask" | "buy" => {
  const open = toBuyRows(recipeOf([line]), kitchenOf(have), NOW).filter(isOpen);
  if (open.length === 0) return "have";
  return open.every(({ status }) => status === "ask") ? "ask" : "buy";
};
