import { Failure } from "@recipe-writer/core/protocol";
import { LIMITS } from "@recipe-writer/core/schemas";
import { type ListedLine, layOutRecipe, type RecipeLines } from "@recipe-writer/core/sorting";
import { readPageLines, readTabTitle } from "./page-lines";
import { readStructuredRecipe } from "./structured-recipe";
import { seeLines, type VisibleList } from "./visible-lists";
import { ingredientLists, readVisibleRecipe } from "./visible-recipe";

const keyOf = ({ text }: ListedLine): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

/** Structured data has no sub-headings. A visible list of the very same lines lends its own. */
const withGroups = (listed: ListedLine[], lists: VisibleList[]): ListedLine[] => {
  const keys = String(listed.map(keyOf));
  const same = lists.find(({ lines }) => String(lines.map(keyOf)) === keys);
  return same ? listed.map((line, at) => ({ ...line, group: same.lines[at]?.group })) : listed;
};

const readRecipe = (html: string, url: string): RecipeLines => {
  // This comes first because it refuses a page that is too deep or too long.
  const lines = seeLines(readPageLines(html));
  const lists = ingredientLists(lines);
  const visible = readVisibleRecipe(lines, lists[0]);
  const told = readStructuredRecipe(html, url);
  // One line is a whole list run together, or a label.
  const listed = told.ingredients.length > 1 || visible.ingredients.length === 0;
  const stepsTold = told.steps.some(({ text }) => text.split(" ").length > 3);
  return {
    title: told.title ?? visible.title ?? readTabTitle(html),
    summary: told.summary,
    servings: told.servings ?? visible.servings,
    ingredients: listed ? withGroups(told.ingredients, lists) : visible.ingredients,
    tools: visible.tools,
    steps: stepsTold ? told.steps : visible.steps,
  };
};

/** The recipe on a page as plain lines, for the device to sort. */
export const pageToText = (html: string, url: string): string => {
  const recipe = readRecipe(html, url);
  const text = layOutRecipe(recipe);
  const whole = recipe.ingredients.length > 0 && recipe.steps.length > 0;
  if (!whole || text.length > LIMITS.textChars) throw new Failure("unreadable_page");
  return text;
};
