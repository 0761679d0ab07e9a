export type { Base, Needs } from "./base";
export { baseFor, GENERAL } from "./base-for";
export { exampleOf } from "./example";
export { groundworkOf, keepsRules, namesOwnFood, withStandIns } from "./groundwork";
export { BASES } from "./shelf";
