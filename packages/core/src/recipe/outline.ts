import type { Ingredient, Recipe, RecipeBody, Step } from "../schemas";
import { headOfGroup } from "./head-of-group";

/** All of a recipe that a cook can edit by hand. */
export type Editable = RecipeBody & Pick<Recipe, "emptyHeadings">;

/** The lists that can have headings. */
export type OutlinedSection = "ingredients" | "steps";

/** A list as it is read: a heading is a row of its own, which can be edited and moved like a line. */
export type Row<Line> = { heading: string; line?: never } | { heading?: never; line: Line };
export type KeyedRow<Line> = Row<Line> & { key: string };

type Line = Ingredient | Step;

/** A heading has no id, so its key is its text, and which of those with that text it is. */
const withKeys = <Kind extends Line>(rows: Row<Kind>[]): KeyedRow<Kind>[] => {
  const seen = new Map<string, number>();
  return rows.map((row) => {
    if (row.heading === undefined) return { ...row, key: row.line.id };
    seen.set(row.heading, (seen.get(row.heading) ?? 0) + 1);
    return { ...row, key: `heading ${seen.get(row.heading)} ${row.heading}` };
  });
};

export const outlineOf = <Section extends OutlinedSection>(
  body: Pick<Editable, Section | "emptyHeadings">,
  section: Section,
): KeyedRow<Editable[Section][number]>[] => {
  const lines: Line[] = body[section];
  const ids = new Set(lines.map(({ id }) => id));
  const emptyAbove = (id?: string): Row<Line>[] =>
    (body.emptyHeadings ?? [])
      .filter((empty) => empty.section === section)
      .filter(({ above = "" }) => (id ? above === id : !ids.has(above)))
      .map(({ text }) => ({ heading: text }));

  const rows = lines.flatMap((line, place): Row<Line>[] => {
    const heading = headOfGroup(lines, place);
    return [...emptyAbove(line.id), ...(heading ? [{ heading }] : []), { line }];
  });
  return withKeys([...rows, ...emptyAbove()]);
};

/** Stores rows: each line takes the heading above it as its group. */
export const withOutline = <Body extends Editable>(
  body: Body,
  section: OutlinedSection,
  rows: Row<Line>[],
): Body => {
  const lines: Line[] = [];
  const empty = (body.emptyHeadings ?? []).filter((heading) => heading.section !== section);
  let waiting: string[] = [];
  let group: string | undefined;
  for (const row of rows) {
    if (row.heading !== undefined) {
      waiting.push(row.heading);
      continue;
    }
    group = waiting.pop() ?? group;
    empty.push(...waiting.map((text) => ({ section, text, above: row.line.id })));
    waiting = [];
    lines.push(row.line.group === group ? row.line : { ...row.line, group });
  }
  empty.push(...waiting.map((text) => ({ section, text })));
  return { ...body, [section]: lines, emptyHeadings: empty.length > 0 ? empty : undefined };
};
