// What goes with what.

export { companionsOf, ITS_LIKE, isTopping } from "./companions";
export { type Cuisine, cuisinesOf } from "./cuisines";
export { cutFor, MIXED_VEGETABLES, meantInTitle, USUAL_FOOD } from "./cuts";
export { asideOf, type NamedDish, namedDish, type Technique } from "./dishes";
export { type Meal, type Occasion, readOccasion } from "./occasions";
export { PORTION_SERVES, portionOf } from "./portions";
export { preparationOf } from "./preparation";
export {
  familyOf,
  isCarrier,
  isFlavouring,
  isProtein,
  isStarchy,
  type Role,
  rolesOf,
} from "./roles";
export { flavourInBatter, standInsFor, workOf } from "./stand-ins";
export { isStyleWord, styleFoods } from "./styles";
