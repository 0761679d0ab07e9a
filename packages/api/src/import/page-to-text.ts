import { Failure } from "@recipe-writer/core/protocol";
import { LIMITS } from "@recipe-writer/core/schemas";
import {
  type ListedLine,
  layOutRecipe,
  type RecipeLines,
  sortText,
} from "@recipe-writer/core/sorting";
import { readPageLines, readTabTitle } from "./page-lines";
import { readStructuredRecipe } from "./structured-recipe";
import { type SeenLine, seeLines } from "./visible-lists";
import { ingredientLists, readVisibleRecipe } from "./visible-recipe";

const keyOf = ({ text }: ListedLine): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

/** Structured data has no sub-headings. A visible list of the very same lines lends its own. */
const withGroups = (listed: ListedLine[], lists: ListedLine[][]): ListedLine[] => {
  const keys = String(listed.map(keyOf));
  const same = lists.find((lines) => String(lines.map(keyOf)) === keys);
  return same ? listed.map((line, at) => ({ ...line, group: same[at]?.group })) : listed;
};

/** Structured data often gives only the first of a page's lists. */
const isFirstPartOf = (told: ListedLine[], visible: ListedLine[]): boolean => {
  const next = visible[told.length];
  const isOwnPart = next?.group !== undefined && next.group !== visible[told.length - 1]?.group;
  return isOwnPart && told.every((line, at) => keyOf(line) === keyOf(visible[at] as ListedLine));
};

const readRecipe = (html: string, url: string, lines: SeenLine[]): RecipeLines => {
  const lists = ingredientLists(lines);
  const visible = readVisibleRecipe(lines, lists);
  const told = readStructuredRecipe(html, url);
  // One line is a whole list run together, or a label.
  const isListed = told.ingredients.length > 1 || visible.ingredients.length === 0;
  const isWhole = isListed && !isFirstPartOf(told.ingredients, visible.ingredients);
  const stepsTold = told.steps.some(({ text }) => text.split(" ").length > 3);
  return {
    title: told.title ?? visible.title ?? readTabTitle(html),
    summary: [told.summary, visible.summary].filter(Boolean).join("\n"),
    servings: told.servings ?? visible.servings,
    ingredients: isWhole
      ? withGroups(told.ingredients, [visible.ingredients, ...lists.map((list) => list.lines)])
      : visible.ingredients,
    tools: visible.tools,
    steps: stepsTold ? told.steps : visible.steps,
  };
};

const MOST_LINES_AS_TEXT = 300;

/**
 * For a list that the page's layout does not show, such as a table with the amounts last: the page's
 * text from that heading on, if it sorts as pasted text would.
 */
const asPastedText = (title: string | undefined, lines: SeenLine[]): string | undefined => {
  const start = lines.findIndex(
    ({ heading, cells }) => heading === "ingredients" || /^ingredients?$/i.test(cells[0] ?? ""),
  );
  const below = start < 0 ? [] : lines.slice(start, start + MOST_LINES_AS_TEXT);
  const end = below.findIndex(({ heading }) => heading === "clutter");
  const rows = below.slice(0, end < 0 ? undefined : end).map(({ cells }) => cells.join("\t"));
  const text = [title ? `Title: ${title}` : "", ...rows].join("\n");
  if (text.length > LIMITS.textChars) return undefined;
  const { ingredients, steps } = sortText(text);
  return ingredients.filter(({ quantity }) => quantity).length >= 2 && steps.length > 0
    ? text
    : undefined;
};

/** The recipe on a page as plain lines, for the device to sort. */
export const pageToText = (html: string, url: string): string => {
  // This comes first because it refuses a page that is too deep or too long.
  const lines = seeLines(readPageLines(html));
  const recipe = readRecipe(html, url, lines);
  const isWhole = recipe.ingredients.length > 0 && recipe.steps.length > 0;
  const text = isWhole ? layOutRecipe(recipe) : asPastedText(recipe.title, lines);
  if (!text || text.length > LIMITS.textChars) throw new Failure("unreadable_page");
  return text;
};
