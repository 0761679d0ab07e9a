export * from "../recipe-lines/draft-section";
