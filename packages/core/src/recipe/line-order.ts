import { scaleBody } from "../scaling";
import { relink } from "../sorting";
import type { ListSection } from "./line-edit";
import { type Editable, outlineOf, withOutline } from "./outline";

/** A row that is in a list. */
export type ListedRef = { section: ListSection; key: string };

type Keyed = { key: string };
type Arrange = <Item extends Keyed>(items: Item[], earlier: Item[]) => Item[];

const toolRows = ({ tools }: Editable): Keyed[] => [...new Set(tools)].map((key) => ({ key }));

export const keysOf = (body: Editable, section: ListSection): string[] =>
  (section === "tools" ? toolRows(body) : outlineOf(body, section)).map(({ key }) => key);

/** Rearranges a list's rows, given those of an earlier version too. No change, same object. */
const rearrange = <Body extends Editable>(
  body: Body,
  section: ListSection,
  arrange: Arrange,
  earlier: Editable = body,
): Body => {
  if (section === "tools") {
    const rows = toolRows(body);
    const arranged = arrange(rows, toolRows(earlier));
    return arranged === rows ? body : { ...body, tools: arranged.map(({ key }) => key) };
  }
  const rows = outlineOf(body, section);
  const arranged = arrange(rows, outlineOf(earlier, section));
  return arranged === rows ? body : relink(withOutline(body, section, arranged));
};

/** Swaps a row with its neighbour. A line that passes a heading changes its group. */
export const moveLine = <Body extends Editable>(
  body: Body,
  { section, key }: ListedRef,
  by: 1 | -1,
): Body =>
  rearrange(body, section, (rows) => {
    const place = rows.findIndex((row) => row.key === key);
    const [moved, passed] = [rows[place], rows[place + by]];
    if (!moved || !passed) return rows;
    return rows.map((row) => (row === moved ? passed : row === passed ? moved : row));
  });

/** Puts a deleted row back below what was above it, at the present servings. */
export const putBackLine = <Body extends Editable>(
  body: Body,
  { section, key }: ListedRef,
  from: Editable,
): Body =>
  rearrange(
    body,
    section,
    (rows, earlier) => {
      const places = new Map(rows.map((row, place) => [row.key, place]));
      const was = earlier.findIndex((row) => row.key === key);
      const deleted = earlier[was];
      if (!deleted || places.has(key)) return rows;
      const above = earlier.slice(0, was).flatMap((row) => places.get(row.key) ?? []);
      const place = (above.at(-1) ?? -1) + 1;
      return [...rows.slice(0, place), deleted, ...rows.slice(place)];
    },
    scaleBody(from, body.servings),
  );
