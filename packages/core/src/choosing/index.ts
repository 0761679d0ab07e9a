export { chooseIdeas, type Idea } from "./ideas";
export { outlineOf } from "./outline";
export { type DishPlan, planDish } from "./plan-dish";
export { isSameFood, itemsNamedIn, type Provision, readProvisions } from "./provisions";
export { lacksFor, supplyOf, takesPlaceOf } from "./supplies";
export { readWish, type Wish } from "./wish";
