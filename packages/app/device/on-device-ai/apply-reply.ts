import { listedFood } from "@recipe-writer/core/foods";
import { readIngredientLine } from "@recipe-writer/core/lines";
import type { IngredientFields } from "@recipe-writer/core/schemas";
import { classifyLine, type SortedRecipe, sortText } from "@recipe-writer/core/sorting";
import type { Reply } from "./sorting-prompt";

/** The text again, with each line under the heading that the model chose for it. */
const regroup = (lines: string[], { ingredients, tools, steps }: Reply): string => {
  const isHeading = (line: string): boolean => classifyLine(line).heading !== undefined;
  const isSubheading = (line: string): boolean =>
    classifyLine(line).shape === "label" && !isHeading(line);
  const pick = (numbers: number[]): string[] =>
    lines.filter(
      (line, at) => numbers.includes(at + 1) || (isSubheading(line) && numbers.includes(at + 2)),
    );
  const opening = lines.slice(0, Math.min(...ingredients, ...tools, ...steps) - 1);
  const firstHeading = opening.findIndex(isHeading);
  return [
    ...(firstHeading < 0 ? opening : opening.slice(0, firstHeading)),
    ...["Ingredients:", ...pick(ingredients)],
    ...["Tools:", ...pick(tools)],
    ...["Steps:", ...pick(steps)],
  ].join("\n");
};

/**
 * Where the rules could not tell the food from the words after it, the model's name does. Words
 * before it stay, since "smoked" or "red" changes what to buy.
 */
const rename = (item: IngredientFields, food: string): IngredientFields => {
  const at = item.name.toLowerCase().indexOf(`${food.trim().toLowerCase()} `);
  if (at < 0 || !food.trim() || listedFood(item.name)) return item;
  const end = at + food.trim().length;
  const rest = item.name.slice(end).trim();
  // "butter or margarine" is one name, and "chicken stock" is not chicken.
  if (/\bor\b/i.test(rest) || classifyLine(`1 ${rest}`).namesFood) return item;
  const note = [rest, item.note].filter(Boolean).join(", ");
  return { ...item, name: item.name.slice(0, end), note, noteLeads: undefined };
};

export const applyReply = (lines: string[], reply: Reply): SortedRecipe => {
  const foodByName = new Map(
    reply.ingredients.flatMap((number, at) =>
      readIngredientLine(classifyLine(lines[number - 1] ?? "").text).map(
        ({ name }) => [name, reply.foods[at] ?? ""] as const,
      ),
    ),
  );
  const sorted = sortText(regroup(lines, reply));
  const ingredients = sorted.ingredients.map((item) =>
    rename(item, foodByName.get(item.name) ?? ""),
  );
  return { ...sorted, ingredients };
};
