// What goes with what.

export { classicFoods } from "./classics";
export { type Cuisine, cuisinesOf } from "./cuisines";
export { type NamedDish, namedDish, type Technique } from "./dishes";
export { type Meal, readOccasion } from "./occasions";
export { isCarrier, isProtein, type Role, rolesOf } from "./roles";
export { standInsFor } from "./stand-ins";
