// Walks a list from top to bottom, keeping track of its headings and tables.
import { describeName, listedFood } from "../../foods";
import { nameUnder } from "../../foods/listing";
import { readIngredientLine } from "../../lines";
import { findTable, LINE_BREAK, type MarkedLine, readMarks, type Table } from "../../markup";
import { findMeasures } from "../../units";
import { headingWords, type Setting, settingOf } from "./headings";
import type { ListItem } from "./item";
import { readClaim } from "./lack";
import { amountIn, namesThing } from "./remarks";
import { looseCells, readLooseRow, readRow } from "./rows";
import { itemsOfLine } from "./sentences";

type Line = MarkedLine & {
  raw: string;
  afterBlank: boolean;
  underlined: boolean;
  isUnmarked?: boolean;
};

/** A heading ends those of its own rank or a higher number. */
type Heading = { setting: Setting; rank: number; endsAtIndent: number; hasItems: boolean };

/** Markdown's six levels come first. */
const PLACE_RANK = 7;
const GROUP_RANK = 8;
/** Above its header, a spreadsheet may have a few rows of titles. */
const MOST_TITLE_ROWS = 6;
const RULE = /^\s*(?:[-=_*~] ?){3,}\s*$/;
/** What an app writes at the top of the file that it saves. */
const FILE_FACT = /^sep=.$|^(?:title|tags|aliases|date|created|modified|author):/i;
/** A spreadsheet quotes a cell that holds a line break. */
const QUOTED_CELL = /(?<=^|[,;\t])"[^"]{1,300}"(?=$|[,;\t])/gm;

/** A checklist that lost its line breaks: "[x] rice [ ] oil". */
const NEXT_BOX = /(?<=[\p{L}\d)]),? (?=(?:\[[ xX]\]|[☐☑]) ?[\p{L}\d])/gu;

const linesOf = (text: string): Line[] => {
  const raws = text
    .replace(QUOTED_CELL, (cell) => cell.replace(/[\r\n]+/g, " "))
    .replace(NEXT_BOX, "\n")
    .split(LINE_BREAK);
  return raws
    .map((raw, at) => ({
      ...readMarks(raw),
      raw,
      afterBlank: !/\p{L}/u.test(raws[at - 1] ?? ""),
      underlined: RULE.test(raws[at + 1] ?? ""),
    }))
    .filter(({ text }) => /\p{L}/u.test(text) && !FILE_FACT.test(text));
};

/** Where only what is there gets a tick, a line with none is as good as an empty box. */
const withEmptyBoxes = (lines: Line[]): Line[] => {
  const blocks: Line[][] = [[]];
  for (const line of lines) {
    if (line.afterBlank || line.prominent || line.text.endsWith(":")) blocks.push([]);
    blocks.at(-1)?.push(line);
  }
  return blocks.flatMap((block) => {
    const hasOnlyTicks =
      block.some(({ ticked }) => ticked) &&
      !block.some(({ ticked, crossed }) => ticked === false || crossed);
    return hasOnlyTicks
      ? block.map((line) => ({ ...line, isUnmarked: line.ticked === undefined }))
      : block;
  });
};

/** A header whose words are not known: it names nothing, and the row below it has a number. */
const isOtherHeader = (cells: string[], next: Line | undefined): boolean => {
  const below = (next && looseCells(next.raw)) ?? [];
  const isPlain = cells.every((cell) => !namesThing(cell) && !/\d/.test(cell));
  return cells.length > 1 && isPlain && below.length === cells.length && below.some(amountIn);
};

const nameIn = ({ text }: Line): string => readIngredientLine(text.slice(0, 200))[0]?.name ?? "";

/** A heading's words, without its colon, its underlining or the empty cells beside it. */
const titleOf = ({ text }: Line): string =>
  text.replace(/^[\s|"=*[-]{1,20}|[\s|"=*:;,\]-]{1,40}$/g, "");

const isHeading = (line: Line, next: Line | undefined): boolean => {
  const title = titleOf(line);
  if (line.level !== undefined || line.text.endsWith(":"))
    return !/: ./.test(title) || (line.level !== undefined && !namesThing(title));
  if (title.length > 60 || /[:;\t|]/.test(title)) return false;
  const words = headingWords(title) ?? headingWords(title.replace(/ \([^()]*\)$/, ""));
  if (words === "place" || (words === "group" && next !== undefined && !line.marker)) return true;
  if (!next || findMeasures(title).length > 0 || line.ticked !== undefined) return false;
  const isAbove = next.indent > line.indent || (!line.marker && next.marker !== undefined);
  const isCapitals = !/\p{Ll}/u.test(title) && /\p{Ll}/u.test(next.text);
  const standsOut = isAbove || (line.prominent && !next.prominent) || line.underlined || isCapitals;
  const food = listedFood(title);
  if (words) {
    const holdsNext = food
      ? food.shelf === describeName(nameIn(next)).food?.shelf
      : line.afterBlank;
    return standsOut || (holdsNext && !line.marker);
  }
  if (food) return standsOut && nameUnder(title, nameIn(next)) !== undefined;
  // "We need" heads what follows it.
  if (readClaim(`${title} x`).things === "x") return true;
  return (
    standsOut &&
    (!namesThing(title) || (isAbove && !title.includes(",") && / (?:and|&) /.test(title)))
  );
};

/** The items of a text, and the headings that stood among them. */
export const readOutline = (text: string): { items: ListItem[]; headings: string[] } => {
  const items: ListItem[] = [];
  const headings: string[] = [];
  let open: Heading[] = [];
  let table: Table | undefined;
  /** Lists that stand side by side, under a heading each. */
  let columns: Setting[] | undefined;

  const head = (line: Line, next: Line | undefined): void => {
    const title = titleOf(line);
    const nests = next !== undefined && next.indent > line.indent;
    const rank =
      line.level ?? (headingWords(title) === "place" ? PLACE_RANK : GROUP_RANK) + line.indent;
    const isOver = (heading: Heading): boolean =>
      heading.rank >= rank ||
      (heading.hasItems && heading.rank >= PLACE_RANK && heading.endsAtIndent < 0);
    open = open.filter((heading) => !isOver(heading));
    open.push({
      setting: settingOf(title),
      rank,
      endsAtIndent: nests && line.marker ? line.indent : -1,
      hasItems: false,
    });
    headings.push(title);
  };

  const itemsOf = (line: Line, setting: Setting): ListItem[] => {
    const row = table && readRow(line.raw, table);
    if (row) return [row];
    const isMarked = line.marker !== undefined && !line.text.includes(";");
    const cells =
      isMarked || /^[^;\t|]*: /.test(line.text)
        ? undefined
        : looseCells(line.marker ? line.text : line.raw);
    if (!cells) return itemsOfLine(line.text, setting);
    if (columns) {
      return cells.flatMap((cell, at) =>
        itemsOfLine(readMarks(cell).text, { ...setting, ...columns?.[at] }),
      );
    }
    return cells.some((cell) => readClaim(cell).lacking !== undefined || /^no /i.test(cell))
      ? cells.flatMap((cell) => itemsOfLine(cell, setting))
      : readLooseRow(cells);
  };

  const lines = withEmptyBoxes(linesOf(text));
  const tableStart = lines.slice(0, MOST_TITLE_ROWS).findIndex(({ raw }) => findTable(raw));
  lines.forEach((line, at) => {
    open = open.filter(({ endsAtIndent }) => line.indent > endsAtIndent);
    const header = findTable(line.raw);
    const cells = looseCells(line.raw)?.map((cell) => readMarks(cell).text) ?? [];
    const headsColumns =
      cells.filter(Boolean).length > 1 && cells.every((cell) => !cell || headingWords(cell));
    if (header || headsColumns) {
      [table, columns] = header ? [header, undefined] : [undefined, cells.map(settingOf)];
    } else if (!table && line.afterBlank && isOtherHeader(cells, lines[at + 1])) {
      headings.push(line.text);
    } else if (isHeading(line, lines[at + 1]) || (at < tableStart && !namesThing(line.text))) {
      head(line, lines[at + 1]);
    } else {
      const setting: Setting = Object.assign({}, ...open.map((heading) => heading.setting));
      const last = open.at(-1);
      if (last) last.hasItems = true;
      for (const item of itemsOf(line, setting)) {
        const crossed = line.crossed && !table && !columns && { lacking: true };
        items.push({
          ...item,
          ticked: item.ticked ?? (line.isUnmarked ? false : line.ticked),
          setting: { ...setting, ...item.setting, ...crossed },
        });
      }
    }
  });
  return { items: items.filter((item) => /\p{L}/u.test(item.text)), headings };
};
