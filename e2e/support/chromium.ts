import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const onPath = () =>
  NAMES.flatMap((name) =>
    (process.env.PATH ?? "").split(delimiter).map((folder) => join(folder, name)),
  ).find(existsSync);

/** `CHROMIUM`, else one on the PATH, else the Chrome that Playwright finds by itself. */
export const chromiumLaunchOptions = (): LaunchOptions => {
  const executablePath = process.env.CHROMIUM ?? onPath();
  return {
    args: ["--disable-quic"],
    ...(executablePath ? { executablePath } : { channel: "chrome" }),
  };
};
