// What goes with what.

export { classicFoods, styleFoods } from "./classics";
export { type Cuisine, cuisinesOf } from "./cuisines";
export { type NamedDish, namedDish, type Technique } from "./dishes";
export { type Meal, type Occasion, readOccasion } from "./occasions";
export { PORTION_SERVES, portionOf, spoonsOfPaste } from "./portions";
export { isCarrier, isFlavouring, isProtein, isStarchy, type Role, rolesOf } from "./roles";
export { flavourInBatter, standInsFor, workOf } from "./stand-ins";
