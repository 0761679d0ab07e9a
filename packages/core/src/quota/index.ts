export * from "./day";
