export { isOpen, type Match, type Row, toBuyRows } from "./rows";
export { OPEN_SECTIONS } from "./sections";
export { amountText, listAsText, nameText, questionText, rowText, shortText } from "./text";
export {
  holdRows,
  NEW_VISIT,
  placeRows,
  type Shopping,
  type Tick,
  tickRows,
  untickRows,
  type Visit,
} from "./visit";
