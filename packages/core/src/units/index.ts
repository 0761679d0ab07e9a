export { convertQuantity, mapAmount } from "./convert";
export { formatAmount } from "./format-amount";
export {
  type Amount,
  findMeasures,
  type Mention,
  measureAtStart,
  quantityAtStart,
  unitAtStart,
} from "./measure";
export { NUMBER, NUMBER_WORD, RANGE_JOIN, readNumber, withoutDust } from "./numbers";
export { roundQuantity } from "./round";
export { canonicalUnit, findUnit } from "./table";
export { findTemperatures, showTemperatures } from "./temperatures";
