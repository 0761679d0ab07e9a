export * from "./file-name";
export * from "./recipe-file";
