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

  test("from two tabs at once, an edit and an icon both land, and one id is one file", async () => {
    const recipe = await add();
    const tab = disk.launch();
    await tab.rescan();
    await Promise.all([
      retitle(recipe, "Green soup"),
      tab.updateRecipe(recipe.id, { type: "iconDrawn", iconPng: "AAAA" }),
    ]);
    expect(await tab.readRecipe(recipe.id)).toMatchObject({ title: "Green soup", iconPng: "AAAA" });

    const origin = { id: randomUUID(), source: "ai" };
    await Promise.all([library, tab].map((one) => one.addRecipe(soup("Broth"), origin)));
    expect(await titles()).toEqual(["Broth", "Green soup"]);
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

  test("a renamed file is really deleted", async () => {
    const recipe = await add();
    await rename(await onlyFile(), disk.path("device", "mine.recipe"));
    await library.deleteRecipe(recipe.id);
    expect(await disk.names("device")).toEqual([]);
  });

  test.each([
    ["for 20 minutes", "for 45 minutes", [2700], 2],
    ["for 20 minutes", "until soft", [], 2],
    ["in the stock for", "for 5 minutes, then", [300, 1200], 1],
  ])("timers and links follow when %s becomes %s", async (from, to, seconds, links) => {
    const recipe = await add();
    await editOutside(await onlyFile(), from, to);
    const [step] = (await library.readRecipe(recipe.id)).steps;
    expect(step.timers.map((timer) => timer.seconds)).toEqual(seconds);
    expect(step.ingredientIds).toHaveLength(links);
  });

  test("a timer with a name of its own stays on a step that gives no time", async () => {
    const recipe = await add();
    await editOutside(await onlyFile(), '"20 minutes"', '"Simmering"');
    await editOutside(await onlyFile(), "for 20 minutes", "until soft");
    const [step] = (await library.readRecipe(recipe.id)).steps;
    expect(step.timers).toEqual([{ label: "Simmering", seconds: 1200 }]);
  });

  test.each(["latin1", "utf16le"])("a file saved as %s is named, and left alone", async (code) => {
    const recipe = await add("Crème");
    const path = await onlyFile();
    const bytes = Buffer.from(await readFile(path, "utf8"), code);
    await writeFile(path, bytes);
    await expect(retitle(recipe, "X")).rejects.toThrow("not UTF-8");
    expect((await relaunch()).skipped[0].problem).toContain("not UTF-8");
    await expect(library.readRecipe(recipe.id)).rejects.toThrow("not UTF-8");
    expect(await readFile(path)).toEqual(bytes);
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

  test.each([
    ["is new here", () => ({ id: randomUUID() })],
    ["is another version of the cook's own", () => ({ title: "Their soup" })],
  ])("that %s stays one recipe through a scale and an edit", async (_, differences) => {
    const sent = JSON.stringify({ ...(await add()), ...differences() });
    const { id } = await library.receiveRecipeFile(sent);
    const scaled = await library.updateRecipe(id, { type: "scaled", servings: 6 });
    expect(await library.receiveRecipeFile(sent)).toMatchObject({ id, servings: 6 });
    await retitle(scaled, "Mine now");
    await relaunch();
    expect(await library.receiveRecipeFile(sent)).toMatchObject({ id, title: "Mine now" });
    expect(await titles()).toEqual(["Leek soup", "Mine now"]);
  });

  test("that is the cook's own at other servings adds nothing", async () => {
    const own = await add();
    await library.updateRecipe(own.id, { type: "scaled", servings: 5 });
    await library.receiveRecipeFile(JSON.stringify(own));
    await onlyFile();
  });

  test("that is not a recipe is refused with the cause", async () => {
    await expect(library.receiveRecipeFile("hello")).rejects.toThrow(
      "Couldn't open the recipe file. It is damaged",
    );
  });
});
