import { readIngredientLine } from "@recipe-writer/core/lines";
import type { WriteEvent } from "@recipe-writer/core/protocol";
import { rememberEach } from "@recipe-writer/core/remember";
import type { Ingredient, NewId, RecipeBody } from "@recipe-writer/core/schemas";
import { type ListedLine, layOutRecipe, type RecipeLines } from "@recipe-writer/core/sorting";
import type { Entry } from "./read-entries";

/** The lines of a recipe that have been let through so far. */
export type Sheet = RecipeLines & { servings: number };

export const blankSheet = (servings: number): Sheet => ({
  servings,
  ingredients: [],
  tools: [],
  steps: [],
});

export const withEntry = (sheet: Sheet, { section, text, group }: Entry): Sheet =>
  section === "tools"
    ? { ...sheet, tools: [...new Set([...sheet.tools, text])] }
    : { ...sheet, [section]: [...sheet[section], { text, group }] };

let idCount = 0;

/** Only text leaves a write, so its ids need be distinct and no more. */
export const countedId: NewId = () =>
  `00000000-0000-4000-8000-${String(idCount++).padStart(12, "0")}`;

const ingredientsOn = rememberEach(({ text, group }: ListedLine): Ingredient[] =>
  readIngredientLine(text).map((fields) => ({ id: countedId(), ...fields, group })),
);

/** A sheet as the checks take it. Its steps are not yet linked to its ingredients. */
export const bodyOfSheet = (sheet: Sheet, title: string): RecipeBody => ({
  title,
  summary: "",
  servings: sheet.servings,
  ingredients: sheet.ingredients.flatMap(ingredientsOn),
  tools: sheet.tools,
  steps: sheet.steps.map((step) => ({ id: countedId(), ...step, ingredientIds: [], timers: [] })),
});

export const textOfSheet = (sheet: Sheet): string => layOutRecipe(sheet);

/** Gives the events that bring a reader up to a text: its new lines, or all of it if an old one changed. */
export const createDisplay = (): ((text: string) => WriteEvent[]) => {
  let shown = "";
  return (text) => {
    const before = shown;
    shown = `${text}\n`;
    if (!shown.startsWith(before)) return [{ type: "replace", text }];
    const added = shown.slice(before.length).split("\n").slice(0, -1);
    return added.map((line) => ({ type: "line", text: line }));
  };
};
