export { buildBody, relink } from "./build-body";
export { classifyLine, type LineClass } from "./classify-line";
export { isFaithful } from "./faithful";
export { type FoodUse, findFoodUses } from "./food-uses";
export { bodyToText, type ListedLine, layOutRecipe, type RecipeLines } from "./lay-out";
export { createLinker } from "./links";
export { toolsInProse } from "./prose";
export type { Section, SortedRecipe } from "./sorted-recipe";
export { createSorter, sortText } from "./sorter";
