import fs from "node:fs";
import { expect, test } from "@jest/globals";
import { disk } from "../testing/disk";

test("keeps text by key, and shrugs off a full disk and a cleared cache", async () => {
  const { cache } = require(".");
  await cache.set("index/device", "first");
  disk.capacity.device = 0;
  await cache.set("index/device", "no room for this");
  expect(await cache.get("index/device")).toBe("first");

  disk.capacity.device = Infinity;
  fs.rmSync(disk.path("device/Caches"), { recursive: true });
  expect(await cache.get("index/device")).toBeUndefined();
  await cache.set("index/device", "again");
  expect(await cache.get("index/device")).toBe("again");
});
