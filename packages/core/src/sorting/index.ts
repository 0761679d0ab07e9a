export { buildBody, relink } from "./build-body";
export { classifyLine, type LineClass } from "./classify-line";
export { isFaithful } from "./faithful";
export { bodyToText, type ListedLine, layOutRecipe, type RecipeLines } from "./lay-out";
export { type LeftOutLine, type PutBack, putBack, type SortedPaste, sortPaste } from "./paste";
export { toolsInProse } from "./prose";
export { SECTION_NAMES, type Section, type SortedRecipe } from "./sorted-recipe";
export { createSorter, sortText } from "./sorter";
