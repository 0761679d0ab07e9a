import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const APP_DIR = fileURLToPath(new URL("../..", import.meta.url));
export const NODE_MODULES = fileURLToPath(new URL("../../../../node_modules", import.meta.url));

/** Runs one of Expo's commands as a builder would. None of those used here needs a phone's SDK. */
export const runExpo = (program: string, args: string[], cwd: string, settings = {}) =>
  execFileSync(`${NODE_MODULES}/.bin/${program}`, args, {
    cwd,
    encoding: "utf8",
    stdio: "pipe",
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...settings,
    },
  });
