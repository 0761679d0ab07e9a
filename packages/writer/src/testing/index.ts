export { NOT_FOOD } from "../prompt";
export { scriptedRecipe } from "./default-replies";
export * from "./scripted-model";
