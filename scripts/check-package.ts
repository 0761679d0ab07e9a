// Installs the package in empty folders, from a tarball and from git, and uses it as a cook would.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { createClient, DISH, spawnBackend } from "@recipe-writer/api/testing";
import { recipeSchema } from "@recipe-writer/core/schemas";
import { startScriptedModel } from "@recipe-writer/writer/testing";
import { Piscina } from "piscina";
import manifest from "../package.json" with { type: "json" };
import { TART_PAGE } from "../packages/api/src/import/testing/site";
import { ROOT } from "./paths";

const work = mkdtempSync(join(tmpdir(), "recipe-writer-package-"));

// `npm run` passes on its settings, which would tie the installs below to this folder.
for (const name of Object.keys(process.env)) {
  if (/^npm_(package_|config_(local_prefix|allow_scripts))/.test(name)) delete process.env[name];
}

const npm = (cwd: string, ...args: string[]): void => {
  execFileSync("npm", args, { cwd, stdio: "inherit" });
};

const SOURCES: Record<string, () => string> = {
  tarball: () => {
    npm(ROOT, "pack", "--loglevel=warn", "--pack-destination", work);
    return join(work, `${manifest.name}-${manifest.version}.tgz`);
  },
  git: () => `git+${pathToFileURL(ROOT).href.replace(/\/$/, "")}`,
};

const checkBrowserApp = async (url: string): Promise<void> => {
  const page = await (await fetch(`${url}/kitchen`)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  assert(script, "the page loads a script");
  const bundle = await fetch(new URL(script, url));
  assert(bundle.headers.has("Content-Encoding"), "the script is compressed");
  assert.match(await bundle.text(), /No recipes yet/);
};

const checkApi = async (url: string): Promise<void> => {
  const cook = createClient(() => url);
  assert.equal((await fetch(`${url}/health`)).status, 200);
  const recipe = recipeSchema.parse(await (await cook.post("/write", DISH)).json());
  assert(recipe.ingredients.length > 0 && recipe.steps.length > 0, "the recipe is whole");
  assert.equal((await (await cook.job()).take()).at(-1)?.type, "end");
  assert.match((await (await cook.post("/icon", DISH)).json()).iconPng, /^iVBORw0KGgo/);
  // Our own page is refused as private, but only after the downloader and the pool have loaded.
  const ownPage = encodeURIComponent(url.replace("127.0.0.1", "localhost"));
  assert.equal((await fetch(`${url}/import?url=${ownPage}`)).status, 422);
};

/** The backend imports no page from this machine, so its reading thread is handed one. */
const checkReadingThread = async (folder: string): Promise<void> => {
  const filename = join(folder, "node_modules", manifest.name, "dist/reading-thread.js");
  const pool = new Piscina({ filename, maxThreads: 1 });
  const page = { url: "https://recipes.example/tart", bytes: Buffer.from(TART_PAGE) };
  assert.match(await pool.run(page).finally(() => pool.destroy()), /- 200 g flour/);
};

const checkLlama = (folder: string): void => {
  const script = 'await (await import("node-llama-cpp")).getLlama({ build: "never" });';
  writeFileSync(join(folder, "llama.mjs"), script);
  execFileSync(process.execPath, ["llama.mjs"], { cwd: folder, stdio: "inherit" });
};

const checkInstall = async (name: string, source: string, modelUrl: string): Promise<void> => {
  const folder = join(work, name);
  mkdirSync(folder);
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", "--loglevel=error", source);
  checkLlama(folder);
  await checkReadingThread(folder);
  const settings = { MODEL_URL: modelUrl, DATA_DIR: "" };
  const backend = await spawnBackend(["npx", "--no", "recipe-writer"], settings, folder);
  try {
    await checkBrowserApp(backend.url);
    await checkApi(backend.url);
  } finally {
    await backend.stop();
  }
  rmSync(folder, { recursive: true });
};

const model = await startScriptedModel();
try {
  const named = process.argv.slice(2);
  for (const name of named.length > 0 ? named : Object.keys(SOURCES)) {
    const source = SOURCES[name];
    assert(source, `Choose from: ${Object.keys(SOURCES).join(", ")}`);
    await checkInstall(name, source(), model.url);
    console.log(`${name}: installed, served the app and wrote a recipe`);
  }
} finally {
  await model.close();
  rmSync(work, { recursive: true, force: true });
}
