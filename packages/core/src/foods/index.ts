export { alternativesOf, isRaw } from "./alternatives";
export { type Description, describeName, guessKind, isOnlyTraits, listedFood } from "./describe";
export { kinKeys, traitsAllow } from "./kin";
export { findFoods, findTools, type Mention } from "./mentions";
export { FORMS, normName } from "./norm-name";
export type { Shelf } from "./tables";
export { isTapWater } from "./tap-water";
export { wordSet, wordTable } from "./word-set";
export { foldText, isPlural, wordsOf } from "./words";
