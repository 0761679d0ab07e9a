export * from "./file-name";
export * from "./json-schema";
export * from "./recipe-file";
