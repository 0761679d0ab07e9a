// What a food contains, and its risk.
export { allFoods, type Food } from "../vocabulary";
export { type AttributeRow, foodAttribute, lineageOf } from "./attribute";
export { isAnimal, type Risk, riskOf } from "./risk";
