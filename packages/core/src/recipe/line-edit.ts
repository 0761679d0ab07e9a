import { formatIngredient, readIngredientLine } from "../lines";
import { stepAtServings } from "../scaling";
import type { Ingredient, NewId, Step, UnitSystem } from "../schemas";
import { relink, type Section } from "../sorting";
import { oneLine } from "./one-line";
import { type Editable, type OutlinedSection, outlineOf, type Row, withOutline } from "./outline";
import { typedIngredient } from "./typed-ingredient";
import { stepText, typedStep } from "./typed-step";
import { entriesOf, readEntry } from "./typed-text";
import type { View } from "./view";

export type ListSection = Section;

/** Names a row by its key in the outline, or a tool by its name. No key means a new row at the end. */
export type LineRef =
  { section: "title" | "summary"; key?: undefined } | { section: ListSection; key?: string };

/**
 * Empty text deletes the line. In a list, each line of the text becomes an entry. `units` are those
 * that the line was shown in.
 */
export type LineEdit = LineRef & { text: string; units?: UnitSystem };

type AnyRow = Row<Ingredient | Step>;

const rowText = ({ heading, line }: AnyRow, { body, units }: View): string => {
  if (!line) return `${heading}:`;
  return "scalable" in line
    ? formatIngredient(line, units)
    : stepText(stepAtServings(line, body), units);
};

/** The line as the editor shows it, at the present servings; undefined for one that is new or gone. */
export const lineText = (
  body: Editable,
  { section, key }: LineRef,
  units?: UnitSystem,
): string | undefined => {
  if (section === "title" || section === "summary") return body[section];
  if (section === "tools") return body.tools.find((tool) => tool === key);
  const row = outlineOf(body, section).find((one) => one.key === key);
  return row && rowText(row, { body, units });
};

const readIngredients = (
  text: string,
  over: () => Ingredient | { id: string },
  view: View,
): AnyRow[] => {
  const read = readIngredientLine(text);
  if (read.length === 0) throw new Error('Name the ingredient, as in "200 g rice"');
  return read.map((fields) => ({ line: typedIngredient(fields, over(), view) }));
};

/** The first line that was typed takes over the old one's id, and whatever we do not read again. */
const readRows = (
  text: string,
  section: OutlinedSection,
  old: AnyRow | undefined,
  view: View,
  newId: NewId,
): AnyRow[] => {
  const unused = old?.line ? [old.line] : [];
  const over = (): { id: string } => unused.pop() ?? { id: newId() };

  return entriesOf(text).flatMap((entry, place) => {
    const isOldHeading = place === 0 && old?.heading !== undefined;
    const { heading, rest } = readEntry(isOldHeading ? `# ${entry}` : entry, section);
    const headings = heading ? [{ heading }] : [];
    if (!rest) return headings;
    return section === "steps"
      ? [...headings, { line: typedStep(rest, over(), view) }]
      : [...headings, ...readIngredients(rest, over, view)];
  });
};

const editOutline = <Body extends Editable>(
  body: Body,
  section: OutlinedSection,
  edit: LineEdit,
  newId: NewId,
): Body => {
  const rows = outlineOf(body, section);
  const old = rows.find(({ key }) => key === edit.key);
  const view = { body, units: edit.units };
  const typed = readRows(edit.text, section, old, view, newId);
  const shown = (some: AnyRow[]): string => some.map((row) => rowText(row, view)).join("\n");
  if (shown(typed) === shown(old ? [old] : [])) return body;

  const edited = old ? rows.flatMap((row) => (row === old ? typed : [row])) : [...rows, ...typed];
  return relink(withOutline(body, section, edited));
};

const editTools = <Body extends Editable>(body: Body, { key, text }: LineEdit): Body => {
  const entries = entriesOf(text);
  const replaced = body.tools.flatMap((tool) => (tool === key ? entries : [tool]));
  const tools = [...new Set([...replaced, ...entries])];
  return tools.join("\n") === body.tools.join("\n") ? body : { ...body, tools };
};

/** Reads the line again, so that amounts, links and timers stay right. No change, same object. */
export const editBody = <Body extends Editable>(body: Body, edit: LineEdit, newId: NewId): Body => {
  const { section } = edit;
  if (edit.text.trim() === lineText(body, edit, edit.units)) return body;
  if (section === "tools") return editTools(body, edit);
  if (section === "ingredients" || section === "steps")
    return editOutline(body, section, edit, newId);

  const text = oneLine(edit.text) || (section === "title" ? body.title : "");
  return text === body[section] ? body : { ...body, [section]: text };
};
