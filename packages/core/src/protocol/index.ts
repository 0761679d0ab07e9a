export * from "./events";
export * from "./failure";
export * from "./headers";
export * from "./requests";
