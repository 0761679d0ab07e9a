export { convertQuantity, mapAmount } from "./convert";
export { DAY_SECONDS, type Duration, findDurations } from "./durations";
export { formatAmount } from "./format-amount";
export {
  type Amount,
  countAtStart,
  findMeasures,
  type Measure,
  type Mention,
  measureAtStart,
  quantityAtStart,
  smallerPartAtStart,
  unitAtStart,
} from "./measure";
export { NUMBER, NUMBER_WORD, RANGE_JOIN, readNumber, withoutDust } from "./numbers";
export { roundQuantity } from "./round";
export { canonicalUnit, findUnit, type Unit, type UnitKind, unitForCount } from "./table";
export { findHeats, findTemperatures, type Heat, showTemperatures } from "./temperatures";
