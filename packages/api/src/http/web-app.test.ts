import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { startBackend, tempFolder } from "../testing/backend";

const PAGE = "<!doctype html><title>Recipe Writer</title>";
const SCRIPT = "/_expo/static/[id]-0a1b.js";

const serve = async () => {
  const parent = tempFolder();
  const webDir = join(parent, "web");
  mkdirSync(join(webDir, "_expo/static"), { recursive: true });
  writeFileSync(join(parent, "private.txt"), "private");
  writeFileSync(join(webDir, "index.html"), PAGE);
  writeFileSync(join(webDir, SCRIPT), "start()");
  writeFileSync(join(webDir, `${SCRIPT}.br`), brotliCompressSync("start()"));
  const { url } = await startBackend({ webDir });
  return (path, headers = {}) => fetch(`${url()}${path}`, { headers });
};

test.each(["/", "/kitchen", "/recipe/1234?tab=to-buy"])("%s is the app's page", async (path) => {
  const get = await serve();
  const response = await get(path);
  expect(await response.text()).toBe(PAGE);
  expect(response.headers.get("Cache-Control")).toBe("no-cache");
  expect((await get(path, { "If-None-Match": response.headers.get("ETag") })).status).toBe(304);
});

test.each([
  ["br", "br"],
  ["identity", null],
])("a hashed file is cached for good, and sent as %s when asked", async (accepted, encoding) => {
  const response = await (await serve())(encodeURI(SCRIPT), { "Accept-Encoding": accepted });
  expect(await response.text()).toBe("start()");
  expect(response.headers.get("Content-Encoding")).toBe(encoding);
  expect(response.headers.get("Cache-Control")).toMatch(/immutable/);
  expect(response.headers.get("Vary")).toBe("Accept-Encoding");
});

test.each(["/_expo/static/entry-old.js", "/..%2fprivate.txt"])(
  "%s is not found, and that is not cached",
  async (path) => {
    const response = await (await serve())(path);
    expect(response.status).toBe(404);
    expect(response.headers.get("Cache-Control")).toBeNull();
  },
);
