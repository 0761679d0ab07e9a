export { bodyOf } from "../schemas";
export * from "./apply-action";
export * from "./create-recipe";
export * from "./line-edit";
export * from "./sharing";
