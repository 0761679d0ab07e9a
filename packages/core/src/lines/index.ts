export { formatIngredient } from "./format";
export { nameForCount } from "./inflect";
export { isOptional, splitNote } from "./note";
export { packNamedBy, packSizeOf } from "./pack-size";
export { readIngredientLine } from "./read-line";
