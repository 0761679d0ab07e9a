export type { Base, Needs } from "./base";
export { baseFor, GENERAL } from "./base-for";
export { BASES } from "./shelf";
