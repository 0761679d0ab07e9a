import { join } from "node:path";
import { runCli } from "@recipe-writer/api";
import { EXPO_DIR } from "./paths";
import { exportWebIfStale } from "./web-export";

// A folder of its own, so that `npm start` can never serve the canned app.
const webDir = join(EXPO_DIR, ".expo/demo");

await exportWebIfStale(webDir, { ...process.env, EXPO_PUBLIC_DEMO: "1" });
console.log("This is the demo: its recipes are canned, and no model is loaded.");
await runCli({ webDir, modelName: "none", modelUrl: undefined });
