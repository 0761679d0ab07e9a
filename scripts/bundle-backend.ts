import { cpSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import manifest from "../package.json" with { type: "json" };
import { ROOT } from "./paths";

/** Bundles the backend into `folder` and returns its command's file. */
export const bundleBackend = async (folder: string): Promise<string> => {
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      "recipe-writer": "scripts/bin.ts",
      "reading-thread": "packages/api/src/import/read-page.ts",
    },
    outdir: folder,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    // The package's own dependencies load native code or files of theirs, so cannot be bundled.
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS libraries still `require` Node's modules.
    banner: {
      js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
    },
    logLevel: "warning",
  });
  cpSync(join(ROOT, "packages/api/src/db/migrations"), join(folder, "migrations"), {
    recursive: true,
  });
  return join(folder, "recipe-writer.js");
};
