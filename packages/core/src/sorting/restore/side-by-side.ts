import { readMarks, splitCells } from "../../markup";
import { readField, readHeading } from "../headings";
import type { Line } from "../line";
import { hasWords, readLine } from "../read-line";

const LONGEST_HEADER = 200;

const cellsOf = ({ raw }: Line, separator: string): string[] =>
  splitCells(raw, separator).map((cell) => cell.trim());

const separatorOf = (line: Line): string | undefined =>
  ["\t", "|", ";", ","].find((separator) => {
    if (
      line.raw.length > LONGEST_HEADER ||
      line.shape !== "phrase" ||
      !line.raw.includes(separator)
    )
      return false;
    const parts = cellsOf(line, separator).map((cell) => readHeading(readMarks(cell).text));
    const heads = (part: string): boolean =>
      parts.some((heading) => heading?.part === part && !heading.inline);
    return heads("ingredients") && heads("steps");
  });

/** A table with the ingredients in one column and the method in another is read column by column. */
export const readSideBySide = (lines: Line[]): Line[] => {
  const at = lines.findIndex(separatorOf);
  const header = lines[at];
  const separator = header && separatorOf(header);
  if (!header || !separator) return lines;
  const below = lines.slice(at + 1);
  const end = below.findIndex((line) => line.afterBlank && !line.raw.includes(separator));
  const rows = (end < 0 ? below : below.slice(0, end))
    .filter(hasWords)
    .map((line) => ({ line, cells: cellsOf(line, separator) }));
  const labels = cellsOf(header, separator).map((cell) => readMarks(cell).text.replace(/:$/, ""));

  const column = (label: string, place: number): Line[] => {
    const cellAt = (cells: string[]): string =>
      place === labels.length - 1 ? cells.slice(place).join(" ").trim() : (cells[place] ?? "");
    const filled = rows.filter(({ cells }) => cellAt(cells));
    // One cell holds a whole list, as it would after a heading's colon.
    const isInline = filled.length === 1 || !readHeading(label);
    const lines = filled.map(({ line, cells }) =>
      readLine(isInline ? `${label}: ${cellAt(cells)}` : cellAt(cells), {
        sources: [...header.sources, ...line.sources],
        afterBlank: false,
      }),
    );
    return isInline ? lines : [readLine(label, header), ...lines];
  };
  const columns = labels.map(column);
  const isFact = ([first]: Line[]): boolean =>
    !first || !readHeading(first.text) || readField(first.text) !== undefined;
  return [
    ...lines.slice(0, at),
    ...columns.filter(isFact).flat(),
    ...columns.filter((lines) => !isFact(lines)).flat(),
    ...(end < 0 ? [] : below.slice(end)),
  ];
};
