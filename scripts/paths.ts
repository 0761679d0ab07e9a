import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const EXPO_DIR = join(ROOT, "apps/expo");
export const EXPO_CLI = join(ROOT, "node_modules/expo/bin/cli");
export const WEB_DIR = join(EXPO_DIR, "dist");
