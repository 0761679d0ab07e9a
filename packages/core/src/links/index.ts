export { type FoodUse, findFoodUses } from "./food-uses";
export { createLinker, type Linker } from "./linker";
