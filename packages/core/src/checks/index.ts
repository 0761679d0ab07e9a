export { addDonenessCues } from "./doneness";
export type { Fault, FaultKind } from "./fault";
export { findFaults } from "./find-faults";
export { isHouseholdProduct } from "./household";
export { mendBody } from "./mend";
