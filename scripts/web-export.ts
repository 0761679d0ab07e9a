import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { join, relative } from "node:path";
import { promisify } from "node:util";
import * as zlib from "node:zlib";
import { EXPO_CLI, EXPO_DIR, ROOT } from "./paths";

const SOURCES = ["apps/expo", "packages/app", "packages/ui", "packages/writer", "packages/core"];
const NOT_A_SOURCE =
  /^(node_modules|dist|ios|android|testing|\.expo|expo-env\.d\.ts)$|\.test\.tsx?$/;
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico)$/;
const STAMP = ".built-from";

const filesUnder = (folder: string, skip?: RegExp): string[] =>
  fs
    .readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skip?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, skip) : [path];
    })
    .sort();

/** Goes by content, since a checkout changes files' times without changing the files. */
const fingerprintSources = (): string => {
  const hash = createHash("sha256");
  const sources = SOURCES.flatMap((folder) => filesUnder(join(ROOT, folder), NOT_A_SOURCE));
  for (const file of [...sources, join(ROOT, "bun.lock")]) {
    hash.update(`\0${relative(ROOT, file)}\0`).update(fs.readFileSync(file));
  }
  return hash.digest("hex");
};

const compress = async (file: string): Promise<void> => {
  const bytes = fs.readFileSync(file);
  // Level 11 takes ten times as long, to save a twelfth.
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes));
};

/** Exports the browser app into `folder`, unless it already holds an export of these sources. */
export const exportWebIfStale = async (
  folder: string,
  environment: NodeJS.ProcessEnv = process.env,
): Promise<void> => {
  const inlined = Object.entries(environment).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  const variant = createHash("sha256").update(JSON.stringify(inlined.sort())).digest("hex");
  const stamp = `${fingerprintSources()} ${variant}`;
  const stampFile = join(folder, STAMP);
  if (fs.existsSync(stampFile) && fs.readFileSync(stampFile, "utf8") === stamp) return;

  console.log("Building the browser app. The first time takes a minute or two.");
  // Metro caches modules in the temporary folder with EXPO_PUBLIC_ values already inlined.
  const cache = join(ROOT, "node_modules/.cache/web-export", variant.slice(0, 8));
  fs.mkdirSync(cache, { recursive: true });
  const staging = join(EXPO_DIR, `.expo/web-export-${process.pid}`);
  const { status } = spawnSync(
    process.execPath,
    [EXPO_CLI, "export", "--platform", "web", "--output-dir", staging],
    {
      cwd: EXPO_DIR,
      stdio: "inherit",
      env: {
        ...environment,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        TMPDIR: cache,
        TEMP: cache,
      },
    },
  );
  if (status !== 0) throw new Error("The browser app didn't build. The reason is above.");

  const compressible = filesUnder(staging).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(compressible.map(compress));
  fs.writeFileSync(join(staging, STAMP), stamp);
  fs.rmSync(folder, { recursive: true, force: true });
  fs.renameSync(staging, folder);
};
