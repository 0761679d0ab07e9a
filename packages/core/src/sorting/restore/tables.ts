import { findTable, readMarks, splitCells, type Table } from "../../markup";
import { findUnit } from "../../units";
import { isFact, readHeading } from "../headings";
import { endsSentence, isMeasured, isProse, type Line, namesFood } from "../line";
import { hasWords, readLine } from "../read-line";
import { isOnlyAmount } from "./join";

const DIVIDER = /^[|: -]+$/;
const NO_VALUE = /^(?:[–—-]*|n\/a)$/i;

const cellsIn = ({ raw }: Line, separator: string): string[] =>
  splitCells(raw, separator).map((cell) => (NO_VALUE.test(cell) ? "" : readMarks(cell).text));

/** A row under a header, as a cook would write it: "200 g (7 oz) flour, sifted". */
const rowText = (cells: string[], { columns, units }: Table): string => {
  const of = (...wanted: string[]): string[] =>
    cells.filter((cell, at) => cell && wanted.includes(columns[at] ?? "note"));
  const amounts = cells.flatMap((cell, at) => {
    const unit = /[\d¼-¾]$/.test(cell) ? (of("unit")[0] ?? units[at]) : undefined;
    return cell && columns[at] === "amount" ? [[cell, unit].filter(Boolean).join(" ")] : [];
  });
  const [name = ""] = of("name");
  const [amount, ...others] = amounts.filter((text) => isMeasured(text) || findUnit(text));
  const remarks = [
    ...amounts.filter((text) => text !== amount && !others.includes(text)),
    ...of("note", "other", "place"),
  ];
  const measured = [amount ?? of("unit")[0], ...others.map((other) => `(${other})`), name]
    .filter(Boolean)
    .join(" ");
  const isSubheading =
    cells.filter(Boolean).length === 1 && (!namesFood(measured) || /^for /i.test(measured));
  return isSubheading ? `${measured.replace(/:$/, "")}:` : `- ${[measured, ...remarks].join(", ")}`;
};

/** A typed card sets two ingredients side by side. */
const isInColumns = ({ raw, shape }: Line): boolean =>
  shape === "measured" && /\S {3,80}[\d¼-¾]/.test(raw);

/** A row with no header that names its columns. Lists that stand side by side are parted. */
const looseRow = (cells: string[]): string[] => {
  const [first = "", second = "", ...rest] = cells;
  if (cells.every((cell) => isMeasured(cell) && namesFood(cell))) return cells;
  if (/^\d{1,2}\.?$/.test(first) && (isProse(readLine(second)) || endsSentence(second))) {
    return [`${Number.parseInt(first, 10)}. ${cells.slice(1).join(", ")}`];
  }
  const isAmountSecond = namesFood(first) && !isMeasured(first) && isOnlyAmount(second);
  if (!isAmountSecond) return [cells.join(" ")];
  const unit =
    findUnit(rest[0]) && rest[0]?.length && !rest[0].includes(" ") ? rest.splice(0, 1) : [];
  return [[[second, ...unit, first].join(" "), ...rest].join(", ")];
};

/** Markdown tables, and cells copied from a spreadsheet or a document. */
export const readTables = (lines: Line[]): Line[] => {
  let table: Table | undefined;
  /** The header of a table of facts: "Prep | Cook | Serves". */
  let labels: string[] = [];
  let header: number[] = [];

  return lines.flatMap((line, at): Line[] => {
    if (!hasWords(line)) return line.isRule ? [line] : [];
    const isPiped = line.raw.trimStart().startsWith("|");
    const found = line.marker ? undefined : findTable(line.raw);
    const headsPipes =
      isPiped && DIVIDER.test(lines[at + 1]?.raw.trim() ?? "") && !/\d/.test(line.text);
    if (found || headsPipes) {
      [table, labels, header] = [found, found ? [] : cellsIn(line, "|"), line.sources];
      return [];
    }
    const rewritten = (texts: string[]): Line[] =>
      texts.map((text) => readLine(text, { ...line, sources: [...header, ...line.sources] }));
    const cells = table && !readHeading(line.text) ? cellsIn(line, table.separator) : [];
    if (table && cells.length > 1 && !line.marker) return rewritten([rowText(cells, table)]);
    if (line.afterBlank || readHeading(line.text)) table = undefined;
    if (!isPiped) [labels, header] = [[], table ? header : []];
    if (!isPiped && (line.marker || (!/\S\t+\S/.test(line.raw) && !isInColumns(line))))
      return [line];

    const loose = cellsIn(line, isPiped ? "|" : line.raw.includes("\t") ? "\t" : "  ");
    const facts = loose.map((cell, place) => `${labels[place]}: ${cell}`);
    return rewritten(facts.some(isFact) ? facts : looseRow(loose.filter(Boolean)));
  });
};
