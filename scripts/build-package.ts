import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";
import { bundleBackend } from "./bundle-backend";
import { ROOT, WEB_DIR } from "./paths";
import { exportWebIfStale } from "./web-export";

const dist = join(ROOT, "dist");

// Settings such as EXPO_PUBLIC_DEMO, left over in a shell, must not be baked into a release.
const environment = Object.entries(process.env).filter(
  ([name]) => !name.startsWith("EXPO_PUBLIC_"),
);

await exportWebIfStale(WEB_DIR, Object.fromEntries(environment));
rmSync(dist, { recursive: true, force: true });
await bundleBackend(dist);
cpSync(WEB_DIR, join(dist, "web"), { recursive: true });
