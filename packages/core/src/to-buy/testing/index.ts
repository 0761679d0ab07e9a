import { addEntries, EMPTY_KITCHEN, type Kitchen, readEntries, type Stamp } from "../../inventory";
import { readIngredientLine } from "../../lines";
import type { NeedSource } from "../needs";
import { toBuyRows } from "../rows";

let idsMade = 0;

export const STAMP: Stamp = {
  now: "2027-01-06T12:00:00.000Z",
  newId: () => `00000000-0000-4000-8000-${String(idsMade++).padStart(12, "0")}`,
};

/** The kitchen after each text has been typed into its add field. */
export const kitchenOf = (texts: string[], start: Kitchen = EMPTY_KITCHEN): Kitchen =>
  addEntries(start, texts.flatMap(readEntries), "typed", STAMP).kitchen;

export const recipeOf = (lines: string[], tools: string[] = []): NeedSource => ({
  ingredients: lines
    .flatMap(readIngredientLine)
    .map((fields) => ({ ...fields, id: STAMP.newId() })),
  tools,
});

/** Whether the list hides a line, asks about it or just lists it. Several foods get their worst. */
export const verdictOn = (line: string, have: string[]): "have" | "ask" | "buy" => {
  const rows = toBuyRows(recipeOf([line]), kitchenOf(have));
  const missing = rows.filter((row) => row.status === "missing");
  if (missing.length === 0) return "have";
  return missing.every(({ offer }) => offer) ? "ask" : "buy";
};
