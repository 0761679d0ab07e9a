export * from "./fields";
export * from "./inventory";
export * from "./limits";
export * from "./quota";
export * from "./recipe";
export * from "./running-timer";
export * from "./settings";
export * from "./suggestion";
