export * from "./history";
export * from "./mark";
export * from "./state";
export * from "./wording";
