export { NOT_FOOD } from "../not-food";
export { scriptedRecipe } from "./default-replies";
export { bodyOf, collect, newId, signal } from "./harness";
export * from "./scripted-model";
