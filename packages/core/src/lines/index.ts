export { formatIngredient } from "./format";
export { nameForCount } from "./inflect";
export { isOptional } from "./note";
export { readIngredientLine } from "./read-line";
