import { formatIngredient } from "@recipe-writer/core/lines";
import { headOfGroup, type ListSection, stepText } from "@recipe-writer/core/recipe";
import type { UnitSystem } from "@recipe-writer/core/schemas";
import type { ListedLine, SortedRecipe } from "@recipe-writer/core/sorting";

export const SECTION_HEADINGS: Record<ListSection, string> = {
  ingredients: "Ingredients",
  tools: "Tools",
  steps: "Steps",
};

/** A recipe's lines as they are read, in the cook's units. Only a group's first line names it. */
export const shownLines = (
  { ingredients, tools, steps }: Pick<SortedRecipe, ListSection>,
  units: UnitSystem,
): Record<ListSection, ListedLine[]> => ({
  ingredients: ingredients.map((fields, place) => ({
    text: formatIngredient(fields, units),
    group: headOfGroup(ingredients, place),
  })),
  tools: tools.map((text) => ({ text })),
  steps: steps.map((step, place) => ({
    text: stepText(step, units),
    group: headOfGroup(steps, place),
  })),
});
