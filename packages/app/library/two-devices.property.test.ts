import { randomUUID } from "node:crypto";
import type { Recipe } from "@recipe-writer/core/schemas";
import fc from "fast-check";
import { createDisk, soup } from "./testing/disk-library";

const weights = { add: 1, edit: 5, scale: 3, mark: 3, delete: 1, switch: 3, drive: 4, look: 3 };
const move = fc.record({
  on: fc.nat(1),
  does: fc.oneof(
    ...Object.entries({ ...weights, restart: 1, cutOff: 1 }).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  pick: fc.nat(11),
});

// Every edit adds a word to the title, which starts with the name of the recipe that it came from.
const familyOf = ({ title }: Recipe) => title.split(" ")[0];
const editsIn = ({ title }: Recipe) => title.split(" ");
const marksIn = ({ cookings = [] }: Recipe) => cookings.map(({ id }) => id);
const workIn = (recipe: Recipe) => [...editsIn(recipe), ...marksIn(recipe)];
const lacksSome = (a: string[], b: string[]) => b.some((one) => !a.includes(one));
const wentApart = (a: string[], b: string[]) => lacksSome(a, b) && lacksSome(b, a);

const contentsOf = async (library) => {
  await library.rescan();
  return Promise.all(library.state().recipes.map(({ id }) => library.readRecipe(id)));
};

const play = async (moves) => {
  const first = createDisk();
  const disks = [first, createDisk(first.path("cloud"))];
  const observer = Object.assign(createDisk(first.path("cloud")), { storage: "cloud" });
  const apps = disks.map((disk) => disk.launch());
  const owed = new Set<string>();
  const deletedFrom = new Set<string>();
  const scales = new Map<string, { by: Set<number>; last: number }>();

  const add = async (app, name: string) => {
    await app.addRecipe(soup(name), { source: "ai" });
    owed.add(name);
  };

  const act = async ({ on, does, pick }, turn: number) => {
    const [disk, app] = [disks[on], apps[on]];
    if (does === "add") return add(app, `r${turn}`);
    if (does === "look") return contentsOf(app);
    if (does === "drive") return Object.assign(disk, { isCloudAway: !disk.isCloudAway });
    if (does === "switch") return app.switchStorage(disk.storage === "cloud" ? "device" : "cloud");
    if (does === "restart") {
      apps[on] = disk.launch();
      return apps[on].rescan();
    }
    if (does === "cutOff") {
      // The drive goes in the middle of whatever comes next.
      let left = pick;
      disk.before = (_, place) => {
        if (place === "cloud" && left-- === 0) disk.isCloudAway = true;
        if (place === "cloud" && disk.isCloudAway) throw new Error("No such drive");
      };
      return;
    }

    const listed = app.state().recipes.toSorted((a, b) => a.title.localeCompare(b.title));
    if (listed.length === 0) return;
    const recipe = await app.readRecipe(listed[pick % listed.length].id);
    const { id } = recipe;
    if (does === "edit") {
      const edit = { section: "title", text: `${recipe.title} e${turn}` };
      await app.updateRecipe(id, { type: "edited", base: recipe, edit });
      owed.add(`e${turn}`);
    } else if (does === "mark") {
      const cookingId = randomUUID();
      await app.updateRecipe(id, { type: "marked", cooked: recipe, cookingId });
      owed.add(cookingId);
    } else if (does === "scale") {
      await app.updateRecipe(id, { type: "scaled", servings: pick + 1 });
      const by = scales.get(familyOf(recipe))?.by ?? new Set();
      scales.set(familyOf(recipe), { by: by.add(on), last: pick + 1 });
    } else {
      const shared = disk.storage === "cloud" ? await contentsOf(observer.launch()) : [];
      await app.deleteRecipe(id);
      const versions = [recipe, ...shared.filter((one) => one.id === id)];
      for (const work of versions.flatMap(workIn)) owed.delete(work);
      deletedFrom.add(familyOf(recipe));
      if (disk.storage === "cloud") {
        expect((await contentsOf(observer.launch())).map((one) => one.id)).not.toContain(id);
      }
    }
  };

  const checkOutcome = (recipes: Recipe[]) => {
    const kept = recipes.flatMap(workIn);
    expect([...owed].filter((work) => !kept.includes(work))).toEqual([]);

    for (const recipe of recipes.filter((one) => !deletedFrom.has(familyOf(one)))) {
      const twins = recipes.filter((one) => one !== recipe && familyOf(one) === familyOf(recipe));
      const needless = twins.filter((twin) => !wentApart(editsIn(recipe), editsIn(twin)));
      expect(needless.map(({ title }) => title)).toEqual([]);
      const scale = scales.get(familyOf(recipe));
      if (twins.length === 0 && scale?.by.size === 1) expect(recipe.servings).toBe(scale.last);
    }
  };

  try {
    for (const [on, app] of apps.entries()) {
      await add(app, `own${on}`);
      await app.switchStorage("cloud");
    }
    for (const app of apps) await contentsOf(app);
    for (const [turn, next] of moves.entries()) {
      await act(next, turn).catch((error) => {
        if (!/isn't available|no longer there|stay where they are/.test(error.message)) throw error;
      });
    }
    for (const [on, disk] of disks.entries()) {
      Object.assign(disk, { isCloudAway: false, before: () => {} });
      await apps[on].switchStorage("cloud");
      expect(await disk.names("device")).toEqual([]);
    }
    const [mine, theirs] = [await contentsOf(apps[0]), await contentsOf(apps[1])];
    expect(new Set(mine)).toEqual(new Set(theirs));
    checkOutcome(mine);
  } finally {
    await Promise.all([...disks, observer].map((disk) => disk.remove()));
  }
};

test(
  "two devices on one folder lose nothing, and double a recipe only in a true conflict",
  () =>
    fc.assert(fc.asyncProperty(fc.array(move, { maxLength: 40, size: "max" }), play), {
      seed: 15,
      // The drive goes between a write and its reading back.
      examples: [
        [["switch", "edit", "cutOff", "switch", "edit"].map((does) => ({ on: 0, does, pick: 6 }))],
      ],
      numRuns: Number(process.env.RUNS ?? 60),
    }),
  600_000,
);
