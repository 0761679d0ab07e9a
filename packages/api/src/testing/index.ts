export * from "./client";
export * from "./process";
