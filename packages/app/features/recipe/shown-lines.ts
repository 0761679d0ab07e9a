export * from "../recipe-lines/shown-lines";
