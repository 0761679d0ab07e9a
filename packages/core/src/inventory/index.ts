export { type Added, addEntries, type Purchase, takeBack } from "./additions";
export { forgetAnswer, judgeStock, rememberAnswer } from "./answers";
export { editItem, markNeeded, removeItem, restoreItem, undoChange } from "./edits";
export * from "./entries";
export { DAY_MS, isOld, itemsInDoubt, itemsToUseSoon, markStillGood } from "./freshness";
export { formOf, type ItemEdit, type ItemForm, itemFormSchema } from "./item-form";
export {
  type Addition,
  answerKey,
  changeItems,
  EMPTY_KITCHEN,
  isRunOut,
  KITCHEN_VERSION,
  type Kitchen,
  type KitchenItem,
  keysOf,
  kitchenSchema,
  type Question,
  type Stamp,
  type Tick,
} from "./kitchen";
export {
  addLot,
  contentOf,
  isMeasured,
  type Lot,
  lotOf,
  quantityIn,
  shareOf,
  upperEnd,
} from "./lots";
export { lastingNote } from "./notes";
export { purchaseName } from "./purchase-name";
export { searchItems, sortItems } from "./search";
export {
  isJarOf,
  isLowerBound,
  isRunningLow,
  isSomePack,
  lotsOf,
  ONE_PACK,
  withLots,
} from "./stock";
export { additionsText, ageText, itemText, keptText, lotsText, stockText } from "./text";
export { settleTicks, settleTicksOf, untick } from "./ticks";
