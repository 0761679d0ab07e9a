export { aisleFor } from "./aisle";
export { roundedUp } from "./amounts";
export { addTick, buy } from "./buy";
export { describeChoice } from "./described";
export type { Kin, Match } from "./finder";
export {
  coveredRows,
  type Held,
  hasLapsed,
  type Line,
  linesOf,
  recipeSections,
  type Section,
  ticksFor,
} from "./lines";
export { joinNeeds, type Need, type NeedSource, needsOf } from "./needs";
export { answer, stopUsing } from "./replies";
export { isOpen, type OpenRow, type Row, rowsOf, toBuyRows } from "./rows";
export { canCook, createTally, packNeeds, type Tally, tallyOf } from "./tally";
export {
  amountText,
  listAsText,
  nameText,
  questionText,
  rowText,
  shortText,
  tallyText,
} from "./text";
export { confirmUses, type Use, usesOf } from "./used-up";
