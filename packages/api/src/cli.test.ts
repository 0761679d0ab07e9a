import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { createClient, spawnBackend, until } from "./testing";
import { onCleanup, startBackend, startModel, tempFolder } from "./testing/backend";

const ARGS = ["--import", "tsx", "scripts/start.ts", "--api-only"];
/** Each start compiles the backend, which takes a while on a busy machine. */
const TWO_STARTS_MS = 120_000;

test.each([
  ["SIGKILL", null],
  ["SIGTERM", 0],
])(
  "after %s mid-write, each job has a clear error and each use is back",
  async (signal, code) => {
    const model = await startModel();
    const settings = { DATA_DIR: tempFolder(), MODEL_URL: model.url, MODEL_CONCURRENCY: "2" };
    let backend = await spawnBackend([process.execPath, ...ARGS], settings);
    onCleanup(() => backend.stop());
    const cook = createClient(() => backend.url, { "X-Install-Id": randomUUID() });

    const finished = await (await cook.job("finished")).take();
    model.queue("write", { holdAfterLines: 5 });
    model.queue("suggest", { holdAfterLines: 0 });
    const seen = await (await cook.job("writing")).take(3);
    await cook.stream("/suggest", { query: "rice" });
    await until(() => model.requests.length === 3);
    await (await cook.job("queued")).take(1);

    expect(await backend.stop(signal)).toBe(code);
    backend = await spawnBackend([process.execPath, ...ARGS], settings);

    for (const [jobId, after] of [
      ["writing", seen.length],
      ["queued", 1],
    ]) {
      const last = (await (await cook.job(jobId, after)).take()).at(-1);
      expect(last.error.message).toMatch(/stopped part way. This didn't count/);
      expect(last.id).toBeGreaterThan(after);
    }
    expect(await (await cook.job("finished")).take()).toEqual(finished);
    expect(await cook.usesLeft()).toBe(9);
    expect(await cook.usesLeft("/suggest", { query: "rice" })).toBe(20);
  },
  TWO_STARTS_MS,
);

test("stopping npm alone stops the backend that it started", async () => {
  const settings = { DATA_DIR: tempFolder(), MODEL_URL: (await startModel()).url };
  const backend = await spawnBackend(["npm", "run", "api", "--ignore-scripts"], settings);
  process.kill(backend.pid);
  await backend.closed;
  await expect(fetch(`${backend.url}/health`)).rejects.toThrow();
});

describe("a backend that cannot start says what to do", () => {
  const failWith = (settings) => {
    const env = {
      ...process.env,
      PORT: "0",
      DATA_DIR: tempFolder(),
      MODEL_NAME: "none",
      ...settings,
    };
    const { status, stderr } = spawnSync(process.execPath, ARGS, { env, encoding: "utf8" });
    expect(status).toBe(1);
    return stderr;
  };

  test("when its port is taken", async () => {
    const { port } = new URL((await startBackend()).url());
    expect(failWith({ PORT: port })).toMatch(/Another program has that port/);
  });

  test("when its database is damaged", () => {
    const dataDir = tempFolder();
    writeFileSync(join(dataDir, "backend.db"), "not a database".repeat(100));
    expect(failWith({ DATA_DIR: dataDir })).toMatch(/backend\.db[\s\S]*no cook's recipes/i);
  });
});
