// What goes with what.

export { companionsOf, ITS_LIKE } from "./companions";
export { type Condiment, condimentOf } from "./condiments";
export { type Cuisine, cuisinesOf } from "./cuisines";
export { cutFor, MIXED_VEGETABLES, meantInTitle, USUAL_FOOD, withMeatRaw } from "./cuts";
export {
  asideOf,
  type Classic,
  type NamedDish,
  namedDish,
  servedWith,
  type Technique,
} from "./dishes";
export { type Meal, type Occasion, plainWish, readOccasion } from "./occasions";
export { PORTION_SERVES, portionOf } from "./portions";
export { inSteps, isWeighedInPlural, preparationOf, trimmingOf } from "./preparation";
export {
  familyOf,
  isCarrier,
  isFlavouring,
  isProtein,
  isStarchy,
  mostMinutesFor,
  needsHeat,
  type Role,
  rolesOf,
} from "./roles";
export { canBeLeftOut, flavourInBatter, standInsFor, workOf } from "./stand-ins";
export { isStyleWord, styleFoods } from "./styles";
