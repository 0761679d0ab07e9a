import { cpSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { startBackend, tempFolder } from "../testing/backend";
import { openDatabase } from "./client";
import { jobs, reservations, uses } from "./schema";

// Copied from a running backend: three icons drawn, one write finished and one under way.
const VERSION_1 = fileURLToPath(new URL("fixtures/version-1", import.meta.url));

const openVersion1 = async () => {
  const dataDir = tempFolder();
  cpSync(VERSION_1, dataDir, { recursive: true });
  const backend = await startBackend({ dataDir });
  return { ...backend, cook: backend.newCook({ "X-Install-Id": "fixture-cook" }) };
};

test("a version 1 database keeps its counts and jobs", async () => {
  const { cook, model } = await openVersion1();
  const finished = await (await cook.job("finished")).take();
  expect(finished).toContainEqual({ type: "line", text: "- 200 g rice", id: 3 });
  expect(finished.at(-1).type).toBe("end");
  expect(await (await cook.job("interrupted", 2)).take()).toMatchObject([{ type: "error", id: 3 }]);
  expect(model.requests).toEqual([]);
  expect(await cook.usesLeft("/icon", { title: "Soup" })).toBe(7);
  expect(await cook.usesLeft()).toBe(9);
});

test("after a few days nothing of them is left", async () => {
  const { clock, restart, dataDir } = await openVersion1();
  clock.now = new Date("2027-01-10T00:00:00Z");
  await restart();
  const db = await openDatabase(dataDir);
  expect(await Promise.all([jobs, uses, reservations].map((table) => db.$count(table)))).toEqual([
    0, 0, 0,
  ]);
  db.$client.close();
});
