export { chooseIdeas, type Idea } from "./ideas";
export { methodFor } from "./method";
export { listFor } from "./outline";
export { type DishPlan, planDish } from "./plan-dish";
export { isSameFood, itemsNamedIn, type Provision, readProvisions } from "./provisions";
export { doesWorkOf, lacksFor, supplyOf } from "./supplies";
export { namedInTitle, versionsOf } from "./title";
export { readWish, type Wish } from "./wish";
