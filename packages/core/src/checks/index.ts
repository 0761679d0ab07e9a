export { addDonenessCues } from "./doneness";
export type { DishContext, Fault, FaultKind } from "./fault";
export { findFaults } from "./find-faults";
export { isHouseholdProduct } from "./household";
export { judgeIngredients, judgeLine, type LineVerdict, type WrittenLine } from "./judge-line";
export { mendBody } from "./mend";
export { settle } from "./settle";
