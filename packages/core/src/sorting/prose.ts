import { describeName, findTools, kinKeys } from "../foods";
import { readIngredientLine } from "../lines";
import { findFoodUses } from "../links";
import type { IngredientFields } from "../schemas";
import { isMeasured } from "./line";
import type { SortedStep } from "./sorted-recipe";

/** Keeps the first name of each thing: after "saucepan", "the pan" is no second one. */
const createFirstMentions = (): ((name: string) => boolean) => {
  const seen = new Set<string>();
  return (name) => {
    const description = describeName(name);
    const known = [...kinKeys(description).keys()].some((key) => seen.has(key));
    seen.add(description.foodKey);
    return !known;
  };
};

/** For a recipe with no list: the foods that its steps call for, with any amounts they give. */
export const ingredientsInProse = (steps: SortedStep[]): IngredientFields[] => {
  const isFirst = createFirstMentions();
  return steps
    .flatMap(({ text }) => findFoodUses(text))
    .filter(({ name, measured = "" }) => isFirst(name) || isMeasured(measured))
    .flatMap(({ name, measured }) => readIngredientLine(measured ?? name.toLowerCase()));
};

/** For a recipe that lists no tools: those that its steps name. */
export const toolsInProse = (steps: SortedStep[]): string[] => {
  const isFirst = createFirstMentions();
  return steps
    .flatMap(({ text }) => findTools(text))
    .map(({ name }) => name.toLowerCase())
    .filter(isFirst);
};
