import fs from "node:fs";
import path from "node:path";
import { describe, expect, jest, test } from "@jest/globals";
import * as fc from "fast-check";
import { disk } from "../testing/disk";
import { TREE_URI } from "../testing/file-system";
import { isIos, phone } from "../testing/phone";
import type { RecipeFolder, RecipeFolders } from "./contract";

const SOUP = "crème-soup-1a2b.recipe";

// These keep no state, and loading them again at each of thousands of launches takes minutes.
const libraries = [
  "expo",
  "expo-crypto",
  "expo-file-system",
  "expo-file-system/legacy",
  "react-native-cloud-storage",
  "@recipe-writer/core/files",
];
for (const name of libraries) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

/** Nothing survives from the last run but what is on the disk. */
const launch = (): RecipeFolders => {
  disk.heal();
  jest.resetModules();
  return require(".").recipeFolders;
};

const openCloud = async () => (await launch().openCloud()) as RecipeFolder;

const chooseCloud = async () => {
  phone.pickedFolder = TREE_URI;
  await launch().chooseCloud();
  return openCloud();
};

const device = {
  volume: "device" as const,
  at: (name = "") => disk.path("device/Documents/recipes", name),
  first: async () => launch().device,
  reopen: async () => launch().device,
};
const cloud = {
  volume: "cloud" as const,
  at: (name = "") => disk.path(isIos ? "cloud/Documents" : "cloud", name),
  first: chooseCloud,
  reopen: openCloud,
};

const contentsOf = async (folder: RecipeFolder) =>
  Object.fromEntries(
    await Promise.all(
      (await folder.list()).map(async ({ name }) => [name, await folder.read(name)]),
    ),
  );

const succeeds = (save: Promise<unknown>) =>
  save.then(
    () => true,
    () => false,
  );

describe.each([device, cloud])("the $volume folder", ({ volume, at, first, reopen }) => {
  test("stores, lists and removes real files", async () => {
    const folder = await first();
    expect(await folder.list()).toEqual([]);

    const entry = await folder.write(SOUP, "½ leek");
    expect(entry).toEqual({ name: SOUP, size: 7, modifiedAt: expect.any(Number) });
    expect(await folder.list()).toEqual([entry]);
    expect(await folder.stat(SOUP)).toEqual(entry);
    expect(fs.readFileSync(at(SOUP), "utf8")).toBe("½ leek");

    await folder.remove(SOUP);
    await folder.remove(SOUP);
    expect(await folder.stat(SOUP)).toBeUndefined();
    await expect(folder.read(SOUP)).rejects.toThrow();
  });

  test("leaves no tail after a shorter rewrite", async () => {
    const folder = await first();
    await folder.write(SOUP, "a long first version");
    await folder.write(SOUP, "short");
    expect(fs.readFileSync(at(SOUP), "utf8")).toBe("short");
  });

  test("lists only recipes, whatever the case of their extension", async () => {
    const folder = await first();
    fs.mkdirSync(at(), { recursive: true });
    for (const name of ["My Pie #2.RECIPE", "notes.txt", "._pie.recipe"]) {
      fs.writeFileSync(at(name), "from elsewhere");
    }
    expect(await contentsOf(folder)).toEqual({ "My Pie #2.RECIPE": "from elsewhere" });
  });

  test("refuses a file that is not UTF-8", async () => {
    const folder = await first();
    fs.mkdirSync(at(), { recursive: true });
    fs.writeFileSync(at(SOUP), "crème", "latin1");
    await expect(folder.read(SOUP)).rejects.toThrow("not UTF-8");
  });

  test("never shows half a file to a read during saves", async () => {
    const folder = await first();
    const versions = ["first ".repeat(50), "second", "third ".repeat(20)];
    const reads = versions.map((text) => {
      folder.write(SOUP, text);
      return folder.read(SOUP);
    });
    for (const read of await Promise.all(reads)) expect(versions).toContain(read);
    expect(await folder.read(SOUP)).toBe(versions[2]);
  });

  test("keeps the old version on a full disk, and saves once there is room", async () => {
    const folder = await first();
    await folder.write(SOUP, "the old version");
    disk.capacity[volume] = disk.used(volume) + 20;

    await expect(folder.write(SOUP, "new ".repeat(100))).rejects.toThrow();
    await expect(folder.write("pie.recipe", "new ".repeat(100))).rejects.toThrow();
    expect(fs.readFileSync(at(SOUP), "utf8")).toBe("the old version");
    expect(await contentsOf(folder)).toEqual({ [SOUP]: "the old version" });

    disk.capacity[volume] = Infinity;
    await folder.write(SOUP, "new");
    expect(await folder.read(SOUP)).toBe("new");
  });

  test("loses and corrupts nothing in 1,000 saves cut short by a kill", async () => {
    let folder = await first();
    let stored: Record<string, string> = {};
    let interrupted = 0;
    const saves = fc.record({
      name: fc.constantFrom(SOUP, "pie.recipe", "stew.recipe"),
      text: fc.string({ unit: "grapheme", minLength: 5, maxLength: 200, size: "max" }),
      isNew: fc.boolean(),
      killAfter: fc.nat(10),
      written: fc.double({ min: 0, max: 1, noNaN: true }),
      killRecoveryAfter: fc.nat(3),
    });

    for (const save of fc.sample(saves, { seed: 7, numRuns: 5_000 })) {
      if (interrupted === 1_000) break;
      if (save.isNew) {
        await folder.remove(save.name);
        delete stored[save.name];
      }
      const after = { ...stored, [save.name]: save.text };
      disk.failAfter(save.killAfter, "kill", save.written);
      const saved = await succeeds(folder.write(save.name, save.text));
      disk.heal();
      if (!saved) {
        interrupted++;
        // The launch that follows is killed too, while it clears up.
        folder = await reopen();
        disk.failAfter(save.killRecoveryAfter, "kill", save.written);
        if (!(await succeeds(folder.list()))) folder = await reopen();
        disk.heal();
      }

      const found = await contentsOf(folder);
      expect(saved ? [after] : [stored, after]).toContainEqual(found);
      stored = found;
    }

    expect(interrupted).toBe(1_000);
    const onDisk = fs
      .readdirSync(at(), { recursive: true })
      .map((name) => path.basename(`${name}`).normalize());
    expect(onDisk.filter((name) => name !== ".saving").sort()).toEqual(Object.keys(stored).sort());
  }, 600_000);

  test("keeps an outside edit made between a kill and the next launch", async () => {
    for (let killAfter = 0; killAfter < 10; killAfter++) {
      const folder = await first();
      await folder.write(SOUP, "the old version");
      disk.failAfter(killAfter, "kill");
      await succeeds(folder.write(SOUP, "the new version"));
      fs.writeFileSync(at(SOUP), "edited on a laptop");
      expect(await (await reopen()).read(SOUP)).toBe("edited on a laptop");
    }
  });
});

test("a scan of 1,000 files gives way to the screen, and to a save", async () => {
  const folder = await device.first();
  fs.mkdirSync(device.at(), { recursive: true });
  for (let n = 0; n < 1_000; n++) fs.writeFileSync(device.at(`${n}.recipe`), "");
  const lookUps = jest.spyOn(fs, "existsSync");
  const betweenFrames: number[] = [];
  const frames = setInterval(() => {
    betweenFrames.push(lookUps.mock.calls.length);
    lookUps.mockClear();
  });

  const scan = folder.list();
  expect(await Promise.race([scan, folder.write(SOUP, "saved")])).toMatchObject({ name: SOUP });
  expect(await scan).toHaveLength(1_000);
  clearInterval(frames);
  expect(Math.max(...betweenFrames, lookUps.mock.calls.length)).toBeLessThan(100);
  lookUps.mockRestore();
});

describe("a cloud folder that vanishes", () => {
  test("is unavailable, and never reads as empty", async () => {
    const folder = await chooseCloud();
    await folder.write(SOUP, "safe");
    const folders = launch();
    disk.cloudReachable = false;

    expect(await folders.openCloud()).toBeUndefined();
    await expect(folder.list()).rejects.toThrow();
    await expect(folder.stat(SOUP)).rejects.toThrow();
    await expect(folder.remove(SOUP)).rejects.toThrow();
    await expect(folders.device.write(SOUP, "still works")).resolves.toBeDefined();
  });

  test("at any point of a save has one whole version when it comes back", async () => {
    const folder = await chooseCloud();
    const outcomes = new Set<string>();
    for (let changes = 0; changes < 10; changes++) {
      await folder.write(SOUP, "the old version");
      disk.failAfter(changes, "cloud vanishes");
      await succeeds(folder.write(SOUP, "a newer, longer version"));
      disk.heal();
      outcomes.add(await folder.read(SOUP));
    }
    expect([...outcomes]).toEqual(["the old version", "a newer, longer version"]);
  });
});

if (isIos) {
  test("downloads a recipe that iCloud holds only as a placeholder", async () => {
    const folder = await chooseCloud();
    fs.writeFileSync(cloud.at(".pie.recipe.icloud"), "from another phone");
    expect(await contentsOf(folder)).toEqual({ "pie.recipe": "from another phone" });

    fs.writeFileSync(cloud.at(".stew.recipe.icloud"), "evicted");
    expect(await folder.stat("stew.recipe")).toMatchObject({ size: 7 });
  });

  test("lists a recipe that cannot be downloaded now, so that it is not missed in silence", async () => {
    const folder = await chooseCloud();
    fs.writeFileSync(cloud.at(".pie.recipe.icloud"), "from another phone");
    phone.online = false;
    const unread = expect(folder.read("pie.recipe")).rejects.toThrow("still downloading");
    expect(await folder.list()).toMatchObject([{ name: "pie.recipe" }]);
    await unread;
  });
} else {
  test("has no cloud folder until one is picked", async () => {
    const folders = launch();
    expect(await folders.chooseCloud()).toBe(false);
    expect(await folders.openCloud()).toBeUndefined();
  });
}
