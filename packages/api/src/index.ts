export { runCli } from "./cli";
export { type RunningServer, startServer } from "./server";
export type { ServerSettings } from "./settings";
