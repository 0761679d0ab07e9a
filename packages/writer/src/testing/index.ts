export { NOT_FOOD } from "../not-food";
export { scriptedRecipe } from "./default-replies";
export * from "./scripted-model";
