export { formatIngredient } from "./format";
export { nameForCount } from "./inflect";
export { isOptional, splitNote } from "./note";
export { readIngredientLine } from "./read-line";
