import { formatIngredient } from "../lines";
import { tidySpacing } from "../markup";
import type { RecipeBody } from "../schemas";
import { classifyLine } from "./classify-line";

export type ListedLine = { text: string; group?: string };

/** A recipe whose lines are known but not yet read. */
export type RecipeLines = {
  title?: string;
  summary?: string;
  servings?: number;
  ingredients: ListedLine[];
  tools: string[];
  steps: ListedLine[];
};

/** Brackets mark a sub-heading that would read as something else, such as "Notes" or "2 days ahead". */
const subheading = (group: string): string => {
  const name = group.replace(/:$/, "");
  const { text, shape, heading } = classifyLine(`${name}:`);
  const isPlain = shape === "label" && !heading && text === `${name}:` && !name.includes(":");
  return isPlain ? text : `[${name}]`;
};

const section = (heading: string, lines: ListedLine[], marker: (at: number) => string): string[] =>
  lines.flatMap(({ text, group }, at) => [
    ...(at === 0 ? [heading] : []),
    ...(group === lines[at - 1]?.group ? [] : [group ? subheading(group) : "---"]),
    `${marker(at)} ${text}`,
  ]);

/** Plain lines that leave the sorter nothing to guess. */
export const layOutRecipe = (recipe: RecipeLines): string =>
  [
    recipe.title && `Title: ${recipe.title}`,
    ...(recipe.summary ?? "").split("\n").map((line) => line.trim() && `Summary: ${line}`),
    recipe.servings && `Serves ${recipe.servings}`,
    ...section("Ingredients:", recipe.ingredients, () => "-"),
    ...section(
      "Tools:",
      recipe.tools.map((text) => ({ text })),
      () => "-",
    ),
    ...section("Steps:", recipe.steps, (at) => `${at + 1}.`),
  ]
    .flatMap((line) => (line ? [tidySpacing(line)] : []))
    .join("\n");

export const bodyToText = (body: RecipeBody): string =>
  layOutRecipe({
    ...body,
    ingredients: body.ingredients.map((item) => ({ ...item, text: formatIngredient(item) })),
  });
