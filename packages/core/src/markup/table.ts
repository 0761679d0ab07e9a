import Papa from "papaparse";
import { findUnit } from "../units";
import { readMarks } from "./marks";

const COLUMN_NAMES = {
  date: "use[ -]?by|best[ -]before|bbe?|exp(?:iry|ires?|iration)?\\b",
  wanted: "(?:to |re-?)?(?:buy|order)|re-?stock|need(?:ed)?|out",
  other:
    "#|no\\.?$|id$|brand|price|cost|total|shop|store$|added|bought|purchased|date|min|par\\b|(?:baker'?s'? ?)?(?:%|percent)|k?cal",
  place: "location|where|place|stor(?:age|ed)|shelf|category|type|section|aisle|group|kind",
  note: "notes?|comments?|remarks?|prep(?:aration)?|details?|(?:pack(?:age)? )?size|state|condition",
  unit: "units?|uom|measure$",
  amount:
    "qty|quantity|amount|amt|count|number|how (?:much|many)|weight|mass|volume|measurement|metric|imperial|us\\b|grams|cups|left|remaining|on hand",
  held: "(?:in |current )?stock(?:ed)?|have|got|status|available|level",
  name: "(?:ingredient|item|product|food|thing|article|tool)s?|name|what|description",
};

/** What a table's column holds. "held" may be a count, or a yes or no. */
export type Column = keyof typeof COLUMN_NAMES;

export type Table = {
  separator: string;
  columns: Column[];
  /** The unit that a column's heading gives all its cells: "Weight (g)". */
  units: (string | undefined)[];
};

const COLUMN_PATTERNS = Object.entries(COLUMN_NAMES).map(
  ([column, names]) => [column as Column, new RegExp(`^(?:${names})(?!\\p{L})`, "iu")] as const,
);
const HAS_NAME_COLUMN = new RegExp(COLUMN_NAMES.name, "i");
/** Two spaces stand for columns that were lined up by hand. */
const SEPARATORS = ["\t", "|", ";", ",", "  "];
const LONGEST_HEADER = 400;

const columnOf = (cell: string): Column | undefined =>
  cell.length > 30 ? undefined : COLUMN_PATTERNS.find(([, pattern]) => pattern.test(cell))?.[0];

/** A row's cells, without quotes or the bars at the edges of a Markdown table. */
export const splitCells = (row: string, separator: string): string[] => {
  if (separator === "  ") return row.trim().split(/\s{2,}/);
  const inner = separator === "|" ? row.trim().replace(/^\||\|$/g, "") : row;
  const [cells = []] = Papa.parse<string[]>(inner, { delimiter: separator, newline: "\n" }).data;
  return cells.map((cell) => cell.trim());
};

const tableOf = (row: string, separator: string): Table | undefined => {
  const cells = splitCells(row, separator).map((cell) => readMarks(cell).text.replaceAll("_", " "));
  const named = cells.map(columnOf);
  const known = named.filter(Boolean).length;
  const isHeader =
    known >= 2 && known * 2 >= cells.filter(Boolean).length && !/\d/.test(cells[0] ?? "");
  if (!isHeader || !named.includes("name")) return undefined;
  return {
    separator,
    // A second "Description" beside "Item" is a note on it.
    columns: named.map((column = "other", at) =>
      column === "name" && named.indexOf("name") < at ? "note" : column,
    ),
    units: cells.map((cell) => {
      const unit = findUnit(cell.replace(/[()[\]]/g, " "));
      return unit?.size ? unit.name : undefined;
    }),
  };
};

/** The table that a line is the header of, such as "Item;Qty;Unit" or "| Amount | Ingredient |". */
export const findTable = (row: string): Table | undefined => {
  if (row.length > LONGEST_HEADER || !HAS_NAME_COLUMN.test(row)) return undefined;
  for (const separator of SEPARATORS) {
    const table = row.trim().includes(separator) ? tableOf(row, separator) : undefined;
    if (table) return table;
  }
  return undefined;
};
