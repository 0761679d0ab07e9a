export * from "./apply-action";
export * from "./create-recipe";
export * from "./head-of-group";
export * from "./line-edit";
export * from "./one-line";
export * from "./sharing";
