export { aisleSections, extraOf, listRows, ticksOnList } from "./derive";
export {
  addExtras,
  addTyped,
  EMPTY_LIST,
  type Extra,
  LIST_VERSION,
  type Listed,
  listRecipe,
  listSchema,
  putBack,
  removeExtra,
  removeRecipes,
  type ShoppingList,
} from "./list";
export { kitchenAfterShopping, listAfterShopping, tickOnList } from "./ticking";
