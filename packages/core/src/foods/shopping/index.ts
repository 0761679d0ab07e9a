// How a food is bought, weighed and kept.
export { AISLES, type Aisle, aisleOf } from "./aisles";
export { formHeld, formsAsked, isCutUnit, isCutUp, isFit } from "./forms";
export {
  describeAmountOf,
  type Goods,
  goodsOf,
  isFromSpiceRack,
  isPlainlyFood,
  isSeasoning,
  isSpoon,
  nameByAmount,
  wholeSoldFor,
} from "./goods";
export { COMMON_STAPLES, freezesWell, isStaple, isUsuallyPacked, keepsDays } from "./keeping";
export { isOfItself, isOtherState, onlyPartTaken, SOLD_WITH, saysRunningLow } from "./line-words";
export { countedIn, roughGrams } from "./rough-grams";
export { type Described, isPartOf, isTrueStandIn } from "./stand-ins";
