// Rows of a spreadsheet or a Markdown table.
import { type Column, readMarks, splitCells, type Table } from "../../markup";
import { headingWords, type Setting, settingOf } from "./headings";
import type { ListItem } from "./item";
import { readStatus } from "./lack";
import { piecesOf, thingsIn } from "./pieces";
import { amountIn, isUnitWord, namesThing, withUnit } from "./remarks";

const MOST_COLUMNS = 12;

const isTick = (cell: string): boolean | undefined => {
  const { ticked, crossed, text } = readMarks(cell);
  if (crossed || readStatus(text) === "gone") return false;
  return ticked ?? (readStatus(text) === "held" ? true : undefined);
};

/** A row under a header. Undefined for a line that does not fit it. */
export const readRow = (
  row: string,
  { separator, columns, units }: Table,
): ListItem | undefined => {
  const cells = splitCells(row, separator);
  const cellsOf = (wanted: Column): string[] =>
    cells.filter(
      (cell, at) => columns[at] === wanted && /[^\s–—-]/.test(cell) && !/^n\/a$/i.test(cell),
    );
  const name = readMarks(cellsOf("name")[0] ?? "");
  const stock = [...cellsOf("amount"), ...cellsOf("held")];
  if (cells.length < 2 || stock.some((cell) => !amountIn(cell) && namesThing(cell)))
    return undefined;

  const [count, ...said] = stock.map((cell) => readMarks(cell).text);
  const unit = cellsOf("unit")[0] ?? units[cells.indexOf(stock[0] ?? "")];
  const amount = count && /\d$|[¼-¾]$/.test(count) ? withUnit(count, unit) : count;
  const ticks = stock.map(isTick);
  const isWanted = cellsOf("wanted").some(isTick);
  const isLacking = name.crossed || ticks.includes(false) || (isWanted && !amountIn(amount ?? ""));
  const isUnticked = columns.includes("held") && stock.length === 0;
  return {
    text: name.text && [name.text, amount, ...said].filter(Boolean).join(", "),
    setting: Object.assign({}, ...cellsOf("place").map(settingOf), isLacking && { lacking: true }),
    notes: [...cellsOf("note"), ...cellsOf("date").map((date) => `use by ${date}`)],
    ticked:
      cells
        .map((cell) => readMarks(cell).ticked)
        .find((tick, at) => tick !== undefined && columns[at] !== "wanted") ??
      (isUnticked ? false : ticks.includes(true) || undefined),
  };
};

/** The cells of a line that has no header above it, if it has any. */
export const looseCells = (row: string): string[] | undefined => {
  const text = row.trim();
  const isSaved = /^"|,"|^[^ ]*(?: [^ ,]+)*,\S/.test(text.slice(0, 200)) && !text.includes(", ");
  const separator =
    ["\t", "|", ";"].find((mark) => text.includes(mark)) ??
    (isSaved || text.startsWith('"') ? "," : undefined);
  if (!separator || /\([^()]{0,80}[;,]/.test(text)) return undefined;
  const cells =
    separator === "," && !text.includes('"') ? piecesOf(text) : splitCells(row, separator);
  return cells.length > 1 ? cells : undefined;
};

/** Cells with no header: "flour;500;g;Pantry" is one thing, and "flour;sugar;rice" is three. */
export const readLooseRow = (all: string[]): ListItem[] => {
  const marked = all.map(readMarks);
  const cells = marked.map(({ text }) => text).filter(Boolean);
  const [amounts, things] = [cells.filter(amountIn).length, cells.filter(namesThing).length];
  // A second food may be the first one's kind, or its shelf: "Milk;oat;1 l".
  const isRow = amounts > 0 && things <= (amounts === 1 ? 2 : 1) && cells.length <= MOST_COLUMNS;
  const isPlace = (cell: string, at: number): boolean => {
    const words = readStatus(cell) || isUnitWord(cell) ? undefined : headingWords(cell);
    const isBesideThing = isRow && cells.some((other, place) => place !== at && namesThing(other));
    return words === "maybe" ? isBesideThing : words !== undefined;
  };
  const setting: Setting = Object.assign({}, ...cells.filter(isPlace).map(settingOf));
  if (marked.some(({ crossed }) => crossed)) setting.lacking = true;
  const ticked = marked.find((cell) => cell.ticked !== undefined)?.ticked;
  const pieces = cells.filter((cell, at) => !isPlace(cell, at)).flatMap(piecesOf);
  return thingsIn(pieces, isRow).map((text) => ({ text, setting, ticked }));
};
