import { randomUUID } from "node:crypto";
import { copyFile, readFile, rename, rm, writeFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { searchRecipes } from "./search";
import { createDisk, soup } from "./testing/disk-library";

let disk: ReturnType<typeof createDisk>;
let library: ReturnType<typeof disk.launch>;
beforeEach(() => {
  disk = createDisk();
  library = disk.launch();
});
afterEach(() => disk.remove());

const add = (title?: string) => library.addRecipe(soup(title), { source: "ai" });
const retitle = (base, text) =>
  library.updateRecipe(base.id, { type: "edited", base, edit: { section: "title", text } });
const relaunch = async () => {
  library = disk.launch();
  await library.rescan();
  return library.state();
};
const titles = async () => (await relaunch()).recipes.map(({ title }) => title).sort();
const onlyFile = async (place = "device") => {
  const names = await disk.names(place);
  expect(names).toHaveLength(1);
  return disk.path(place, names[0]);
};
const editOutside = async (path, from, to) =>
  writeFile(path, (await readFile(path, "utf8")).replace(from, to));
const failing = (failedOperation, failedPlace) => (operation, place) => {
  if (operation === failedOperation && place === failedPlace) throw new Error("ENOSPC");
};

describe("saving", () => {
  test("gives one file named after the title, which follows a new title", async () => {
    const recipe = await add();
    expect(await disk.names("device")).toEqual([`leek-soup-${recipe.id.slice(0, 8)}.recipe`]);
    await retitle(recipe, "Green soup");
    expect(await disk.names("device")).toEqual([`green-soup-${recipe.id.slice(0, 8)}.recipe`]);
    await library.deleteRecipe(recipe.id);
    expect(await disk.names("device")).toEqual([]);
  });

  test("the same id twice gives one file, also across a restart", async () => {
    const origin = { id: randomUUID(), source: "ai" };
    await Promise.all([library.addRecipe(soup(), origin), library.addRecipe(soup(), origin)]);
    await disk.launch().addRecipe(soup(), origin);
    await onlyFile();
  });

  test("parallel updates all land", async () => {
    const recipe = await add();
    await Promise.all([
      library.updateRecipe(recipe.id, { type: "marked", cooked: recipe }),
      library.updateRecipe(recipe.id, { type: "scaled", servings: 4 }),
      retitle(recipe, "Green soup"),
    ]);
    expect(await disk.launch().readRecipe(recipe.id)).toMatchObject({
      tested: true,
      servings: 4,
      title: "Green soup",
    });
  });

  test("on a full disk says so, and shows no badge", async () => {
    const recipe = await add();
    disk.before = failing("write", "device");
    await expect(
      library.updateRecipe(recipe.id, { type: "marked", cooked: recipe }),
    ).rejects.toThrow("Free some space");
    expect(library.state().recipes[0].tested.kind).toBe("untested");
  });

  test("killed at any point of a rename or a move leaves exactly one whole recipe", async () => {
    const { id } = await add("Soup 0");
    for (let round = 1; round <= 60; round++) {
      const before = await library.readRecipe(id);
      let left = Math.floor(round / 3);
      disk.before = () => {
        if (left-- <= 0) throw new Error("killed");
      };
      const other = disk.storage === "cloud" ? "device" : "cloud";
      await (round % 3 ? retitle(before, `Soup ${round}`) : library.switchStorage(other)).catch(
        () => {},
      );
      disk.before = () => {};
      expect([[before.title], [`Soup ${round}`]]).toContainEqual(await titles());
    }
  });
});

describe("files changed outside the app", () => {
  test("an outside edit survives the next save from a stale screen", async () => {
    const recipe = await add();
    await editOutside(
      await onlyFile(),
      '"summary": ""',
      '"summary": "From the laptop", "stars": 5',
    );
    await retitle(recipe, "Green soup");
    expect(JSON.parse(await readFile(await onlyFile(), "utf8"))).toMatchObject({
      title: "Green soup",
      summary: "From the laptop",
      stars: 5,
    });
  });

  test("when both changed the same line, both are kept", async () => {
    const recipe = await add();
    await editOutside(await onlyFile(), "Leek soup", "Theirs");
    await retitle(recipe, "Mine");
    expect(await titles()).toEqual(["Mine", "Theirs"]);
    expect(disk.notices).toEqual([expect.stringContaining("outside the app")]);
  });

  test("a renamed file is still the same recipe, and keeps its name", async () => {
    const recipe = await add();
    await rename(await onlyFile(), disk.path("device", "MINE.RECIPE"));
    await library.updateRecipe(recipe.id, { type: "scaled", servings: 3 });
    expect(await disk.names("device")).toEqual(["MINE.RECIPE"]);
  });

  test("a sync conflict shows as two recipes, each edited on its own", async () => {
    await add();
    const conflict = disk.path("device", "leek (conflict).recipe");
    await copyFile(await onlyFile(), conflict);
    expect(await titles()).toEqual(["Leek soup"]);
    await editOutside(conflict, "Leek soup", "Other soup");
    const other = (await relaunch()).recipes.find(({ title }) => title === "Other soup");
    await retitle(await library.readRecipe(other.id), "Third soup");
    expect(await titles()).toEqual(["Leek soup", "Third soup"]);
  });

  test("corrupt and newer files are skipped with their cause, and never written over", async () => {
    const recipe = await add();
    const path = await onlyFile();
    await writeFile(path, '{"id": "cut of');
    await writeFile(disk.path("device", "new.recipe"), '{"schemaVersion": 9}');
    await expect(retitle(recipe, "X")).rejects.toThrow("damaged");
    expect((await relaunch()).skipped.map(({ problem }) => problem).sort()).toEqual([
      expect.stringContaining("damaged"),
      expect.stringContaining("newer"),
    ]);
    await library.addRecipe(soup(), { id: recipe.id, source: "ai" });
    expect(await readFile(path, "utf8")).toBe('{"id": "cut of');
    expect(await titles()).toEqual(["Leek soup"]);
  });
});

describe("the index", () => {
  test("spares a launch from reading files, and viewing never writes", async () => {
    const recipe = await add();
    while (disk.cached.size === 0) await sleep(100);
    const operations = [];
    disk.before = (operation) => operations.push(operation);
    expect(await titles()).toEqual(["Leek soup"]);
    expect(operations).toEqual(["list"]);
    await library.readRecipe(recipe.id);
    expect(operations).not.toContain("write");
  });

  test("can be damaged without harm", async () => {
    await add();
    while (disk.cached.size === 0) await sleep(100);
    for (const key of disk.cached.keys()) disk.cached.set(key, "[{");
    expect(await titles()).toEqual(["Leek soup"]);
  });

  test("is searched by title and ingredient, whatever the case, accents or order", async () => {
    await Promise.all([add("Crème de poireaux"), add("Broth")]);
    const found = searchRecipes(library.state().recipes, " LEEK creme");
    expect(found.map(({ title }) => title)).toEqual(["Crème de poireaux"]);
  });
});

describe("the cloud drive", () => {
  test("switching moves every recipe there and back", async () => {
    await Promise.all([add("A"), add("B")]);
    await library.switchStorage("cloud");
    expect([await disk.names("device"), await titles()]).toEqual([[], ["A", "B"]]);
    await library.switchStorage("device");
    expect([await disk.names("cloud"), await titles()]).toEqual([[], ["A", "B"]]);
  });

  test.each(["list", "write", "read"])(
    "a folder that fails to %s takes no recipe",
    async (operation) => {
      await Promise.all([add("A"), add("B")]);
      disk.before = failing(operation, "cloud");
      await expect(library.switchStorage("cloud")).rejects.toThrow();
      expect([disk.storage, await titles()]).toEqual(["device", ["A", "B"]]);
    },
  );

  test("while it is away, saves go to the device with a notice, and nothing is lost", async () => {
    await library.switchStorage("cloud");
    const recipe = await add("A");
    await rename(disk.path("cloud"), disk.path("away"));
    await add("B");
    await retitle(recipe, "A again");
    expect(disk.notices).toEqual(Array(2).fill(expect.stringContaining("saved on the device")));
    expect((await relaunch()).unreachable).toEqual(["cloud"]);
    await rename(disk.path("away"), disk.path("cloud"));
    expect(await titles()).toEqual(["A", "A again", "B"]);
  });
});

describe("a received file", () => {
  test("never overwrites the cook's own, and its mark is the sender's", async () => {
    const own = await add();
    const sent = JSON.stringify({ ...own, title: "Their soup", tested: true });
    const received = await library.receiveRecipeFile(sent);
    expect(received).toMatchObject({ tested: true, testedBySender: true });
    expect(await library.readRecipe(own.id)).toMatchObject({ title: "Leek soup", tested: false });
  });

  test("opened twice is added once", async () => {
    await add();
    const text = await readFile(await onlyFile(), "utf8");
    await rm(await onlyFile());
    await relaunch();
    await library.receiveRecipeFile(text);
    await library.receiveRecipeFile(text);
    await onlyFile();
  });

  test("that is not a recipe is refused with the cause", async () => {
    await expect(library.receiveRecipeFile("hello")).rejects.toThrow(
      "Couldn't open the recipe file. It is damaged",
    );
  });
});
