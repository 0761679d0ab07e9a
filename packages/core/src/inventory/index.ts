export { type Added, type Addition, addEntries, takeBack } from "./additions";
export { forgetAnswer, rememberAnswer } from "./answers";
export { editItem, markNeeded, removeItem, restoreItem } from "./edits";
export * from "./entries";
export { formsAsked, isFit } from "./form";
export { formOf, type ItemEdit, type ItemForm, itemFormSchema } from "./item-form";
export {
  answerKey,
  EMPTY_KITCHEN,
  isRunOut,
  KITCHEN_VERSION,
  type Kitchen,
  type KitchenItem,
  kitchenSchema,
  type Question,
  type Stamp,
} from "./kitchen";
export { purchaseName } from "./purchase-name";
export { searchItems, sortItems } from "./search";
export { quantityIn, sumAmounts } from "./stock";
export { additionsText, itemText, keptText, stockText } from "./text";
