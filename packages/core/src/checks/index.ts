export type { DishContext, Fault, FaultKind } from "./fault";
export { judgeIngredients, judgeLine, type LineVerdict, type WrittenLine } from "./judge-line";
export { isHouseholdProduct } from "./rules";
export { findFaults, mendBody, settle } from "./settle";
