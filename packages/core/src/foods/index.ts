export { type Description, describeName, guessKind, listedFood } from "./describe";
export { type Kinship, kinKeys, kinship, traitsAllow } from "./kin";
export { findFoods, findTools, type Mention } from "./mentions";
export { normName } from "./norm-name";
export type { Shelf } from "./tables";
export { isTapWater } from "./tap-water";
export { foldText, wordsOf } from "./words";
