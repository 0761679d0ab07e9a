export * from "./authorship";
export * from "./cookings";
export * from "./history";
export * from "./mark";
export * from "./state";
export * from "./versions";
export * from "./wording";
