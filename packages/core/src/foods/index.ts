export { alternativesOf, isRaw } from "./alternatives";
export { type Description, describeName, guessKind, isOnlyTraits, listedFood } from "./describe";
export { kinKeys, traitsAllow } from "./kin";
export { findFoods, findTools, type Mention } from "./mentions";
export { normName } from "./norm-name";
export { singular } from "./singular";
export type { Shelf } from "./tables";
export { isTapWater } from "./tap-water";
export { foldText, isPlural, wordsOf } from "./words";
