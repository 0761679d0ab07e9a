export type { Base, Needs } from "./base";
export { baseFor, GENERAL } from "./base-for";
export { exampleOf } from "./example";
export { type Extras, isHeated, lineFor, swapped, without, withPlacesFor } from "./fit";
export {
  groundworkOf,
  linesOf,
  namesOwnFood,
  stepsOf,
  withStandIns,
} from "./groundwork";
export { keepsRules, withoutRuledOut } from "./keeping-rules";
export { BASES } from "./shelf";
export { condimentSide, type Serving, SIDES, type Side, withSides } from "./sides";
