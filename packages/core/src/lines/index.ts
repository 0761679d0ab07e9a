export { formatIngredient, nameForCount } from "./format";
export { isOptional } from "./note";
export { readIngredientLine } from "./read-line";
