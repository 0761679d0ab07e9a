import { formatIngredient, readIngredientLine } from "../lines";
import type { Ingredient, NewId, RecipeBody, Step } from "../schemas";
import { relink, type Section } from "../sorting";
import { oneLine } from "./one-line";

export type ListSection = Section;

/** Names a line: by id, or a tool by its name. In a list, no key means a new line at the end. */
export type LineRef =
  { section: "title" | "summary"; key?: undefined } | { section: ListSection; key?: string };

/** Empty text deletes the line. In a list, each line of the text becomes an entry. */
export type LineEdit = LineRef & { text: string };

/** The line as the editor shows it; undefined for one that is new or gone. */
export const lineText = (body: RecipeBody, { section, key }: LineRef): string | undefined => {
  switch (section) {
    case "title":
    case "summary":
      return body[section];
    case "tools":
      return body.tools.find((tool) => tool === key);
    case "steps":
      return body.steps.find(({ id }) => id === key)?.text;
    case "ingredients": {
      const ingredient = body.ingredients.find(({ id }) => id === key);
      return ingredient && formatIngredient(ingredient);
    }
  }
};

// A pasted list brings its bullets and step numbers along.
const entriesOf = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map((line) => oneLine(line).replace(/^([-*•▢]|\d+[.)]) /, ""))
    .filter(Boolean);

const UNREAD = {
  quantity: undefined,
  quantityMax: undefined,
  unit: undefined,
  note: undefined,
  noteLeads: undefined,
};

/** The first new entry takes over the old one's id and whatever else we do not re-read. */
const spliceById = <Line extends Ingredient | Step>(
  lines: Line[],
  key: string | undefined,
  entries: Omit<Line, "id">[],
  newId: NewId,
): Line[] => {
  const old = lines.find(({ id }) => id === key);
  const { group } = old ?? lines.at(-1) ?? {};
  const fresh = entries.map(
    (entry, index) =>
      ({ ...(old && index === 0 ? old : { id: newId(), group }), ...entry }) as Line,
  );
  return old ? lines.flatMap((line) => (line === old ? fresh : [line])) : [...lines, ...fresh];
};

/** Reads the edited line again, so that amounts, links and timers stay right. */
export const editBody = (body: RecipeBody, edit: LineEdit, newId: NewId): RecipeBody => {
  if (edit.text.trim() === lineText(body, edit)) return body;
  const entries = entriesOf(edit.text);

  switch (edit.section) {
    case "title":
      return { ...body, title: oneLine(edit.text) || body.title };
    case "summary":
      return { ...body, summary: oneLine(edit.text) };
    case "tools": {
      const tools = body.tools.flatMap((tool) => (tool === edit.key ? entries : [tool]));
      return { ...body, tools: [...new Set(edit.key ? tools : [...tools, ...entries])] };
    }
    case "ingredients": {
      const read = entries.flatMap(readIngredientLine).map((fields) => ({ ...UNREAD, ...fields }));
      if (entries.length > 0 && read.length === 0)
        throw new Error('Name the ingredient, as in "200 g rice"');
      return relink({ ...body, ingredients: spliceById(body.ingredients, edit.key, read, newId) });
    }
    case "steps": {
      const read = entries.map((text) => ({ text, ingredientIds: [], timers: [] }));
      return relink({ ...body, steps: spliceById(body.steps, edit.key, read, newId) });
    }
  }
};
