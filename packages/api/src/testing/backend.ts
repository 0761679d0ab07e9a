import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type ScriptedModelOptions, startScriptedModel } from "@recipe-writer/writer/testing";
import { openDatabase } from "../db/client";
import { startServer } from "../server";
import type { ServerSettings } from "../settings";
import { createClient } from "./client";
import { killSpawnedBackends } from "./process";

const cleanups: (() => unknown)[] = [];

export const onCleanup = (cleanup: () => unknown) => cleanups.push(cleanup);

afterEach(async () => {
  await killSpawnedBackends();
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});
// A test that timed out runs on, and may spawn again after its own cleanup.
afterAll(killSpawnedBackends);

export const tempFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), "recipe-writer-"));
  onCleanup(() => rmSync(folder, { recursive: true }));
  return folder;
};

export const startModel = async (options?: ScriptedModelOptions) => {
  const model = await startScriptedModel(options);
  onCleanup(model.close);
  return model;
};

/** A real backend on a free port, with its own database, scripted model and clock. */
export const startBackend = async (overrides: Partial<ServerSettings> = {}) => {
  const model = await startModel();
  const clock = { now: new Date("2027-01-06T12:00:00Z") };
  const logged: string[] = [];
  const settings = {
    port: 0,
    dataDir: tempFolder(),
    modelUrl: model.url,
    now: () => clock.now,
    log: (line: string) => logged.push(line),
    ...overrides,
  };
  let server = await startServer(settings);
  onCleanup(() => server.close());

  const url = () => server.url;
  const newCook = (headers = {}) => createClient(url, { "X-Install-Id": randomUUID(), ...headers });
  return {
    model,
    clock,
    logged,
    dataDir: settings.dataDir,
    url,
    cook: newCook(),
    newCook,
    restart: async () => {
      await server.close();
      server = await startServer(settings);
    },
  };
};

/** Makes every insert into the table fail, as on a full disk. */
export const breakTable = async (dataDir: string, table: string) => {
  const { $client: client } = await openDatabase(dataDir);
  await client.execute(
    `create trigger full before insert on ${table} begin select raise(fail, 'disk full'); end`,
  );
  client.close();
};
