export type { Base, Needs } from "./base";
export { baseFor, GENERAL } from "./base-for";
export { exampleOf } from "./example";
export { lineFor, swapped, without } from "./fit";
export {
  groundworkOf,
  keepsRules,
  linesOf,
  namesOwnFood,
  stepsOf,
  withStandIns,
} from "./groundwork";
export { BASES } from "./shelf";
export { SIDES, type Side, withSides } from "./sides";
