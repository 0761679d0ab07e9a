import { copyFile } from "node:fs/promises";
import { cookingsOf } from "@recipe-writer/core/tested";
import { createDisk, soup } from "./testing/disk-library";

const deviceOn = (disk: ReturnType<typeof createDisk>) => {
  const library = disk.launch();
  return {
    ...library,
    disk,
    add: async (title: string) => (await library.addRecipe(soup(title), { source: "ai" })).id,
    retitle: async (id: string, text: string) =>
      library.updateRecipe(id, {
        type: "edited",
        base: await library.readRecipe(id),
        edit: { section: "title", text },
      }),
    scale: (id: string, servings: number) => library.updateRecipe(id, { type: "scaled", servings }),
    mark: async (id: string) =>
      library.updateRecipe(id, { type: "marked", cooked: await library.readRecipe(id) }),
    titles: async () => {
      await library.rescan();
      return library
        .state()
        .recipes.map(({ title }) => title)
        .sort();
    },
  };
};

let phone: ReturnType<typeof deviceOn>;
let laptop: typeof phone;
let id: string;
beforeEach(async () => {
  phone = deviceOn(createDisk());
  laptop = deviceOn(createDisk(phone.disk.path("cloud")));
  id = await phone.add("Soup");
  await phone.switchStorage("cloud");
  await laptop.switchStorage("cloud");
});
afterEach(() => Promise.all([phone.disk.remove(), laptop.disk.remove()]));

const whileAway = async (work: () => Promise<unknown>) => {
  phone.disk.isCloudAway = true;
  await work();
  phone.disk.isCloudAway = false;
};
const failing = (failedOperation, failedPlace) => (operation, place) => {
  if (operation === failedOperation && place === failedPlace) throw new Error("ENOSPC");
};

describe("while the drive is away", () => {
  test("five taps on + leave one recipe, for 7", async () => {
    await whileAway(async () => {
      for (const servings of [3, 4, 5, 6, 7]) await phone.scale(id, servings);
    });
    expect(await phone.titles()).toEqual(["Soup"]);
    expect(await laptop.readRecipe(id)).toMatchObject({ servings: 7 });
    expect([await phone.disk.names("device"), await phone.disk.names("bases")]).toEqual([[], []]);
  });

  test("an edit and a new recipe go to the device with a notice, and on after a restart", async () => {
    await whileAway(async () => {
      await phone.retitle(id, "Green soup");
      await phone.add("Stew");
      phone = deviceOn(phone.disk);
      expect(await phone.titles()).toEqual(["Green soup", "Stew"]);
    });
    expect(phone.disk.notices).toEqual(Array(2).fill(expect.stringContaining("on the device")));
    expect(await phone.titles()).toEqual(["Green soup", "Stew"]);
    expect(await laptop.titles()).toEqual(["Green soup", "Stew"]);
    expect(await laptop.readRecipe(id)).toMatchObject({ title: "Green soup" });
  });

  test("the first save after its return goes straight on, from another tab too", async () => {
    const tab = deviceOn(phone.disk);
    await tab.rescan();
    await whileAway(() => phone.retitle(id, "Green soup"));
    await tab.scale(id, 4);
    expect(await laptop.readRecipe(id)).toMatchObject({ title: "Green soup", servings: 4 });
    expect(phone.disk.notices).toHaveLength(1);
  });

  test("an edit of a file that was edited too keeps both, and says so", async () => {
    await whileAway(() => phone.retitle(id, "Mine"));
    await laptop.retitle(id, "Theirs");
    expect(await phone.titles()).toEqual(["Mine", "Theirs"]);
    expect(phone.disk.notices.at(-1)).toContain("Both versions");
    expect(await laptop.readRecipe(id)).toMatchObject({ title: "Theirs" });
  });

  test("a scale and a mark join an edit from elsewhere", async () => {
    await whileAway(() => phone.scale(id, 4).then(() => phone.mark(id)));
    await laptop.retitle(id, "Theirs");
    expect(await phone.titles()).toEqual(["Theirs"]);
    expect(await laptop.readRecipe(id)).toMatchObject({
      tested: true,
      servings: 4,
      ingredients: [{ quantity: 4 }, { quantity: 1000 }],
    });
  });

  test("cookings, notes and verdicts from both sides end in one recipe", async () => {
    const [cooking] = cookingsOf(await phone.mark(id));
    await whileAway(async () => {
      await phone.updateRecipe(id, { type: "noted", cooking, note: "More salt" });
      await phone.updateRecipe(id, { type: "judged", cooking, verdict: "worked" });
    });
    await laptop.updateRecipe(id, { type: "noted", cooking, note: "Less stock" });
    await laptop.mark(id);
    expect(await phone.titles()).toEqual(["Soup"]);
    expect((await laptop.readRecipe(id)).cookings).toMatchObject([
      { note: "Less stock\nMore salt", verdict: "worked" },
      { id: expect.any(String) },
    ]);
  });

  test("Delete is refused for what the drive would bring back, and works for the rest", async () => {
    await whileAway(async () => {
      await expect(phone.deleteRecipe(id)).rejects.toThrow("wasn't deleted");
      await phone.retitle(id, "Green soup");
      await expect(phone.deleteRecipe(id)).rejects.toThrow("wasn't deleted");
      await phone.deleteRecipe(await phone.add("Stew"));
    });
    await phone.deleteRecipe(id);
    expect(await phone.titles()).toEqual([]);
  });

  test("a late icon does not bring a deleted recipe back", async () => {
    await phone.deleteRecipe(id);
    await whileAway(() =>
      expect(phone.updateRecipe(id, { type: "iconDrawn", iconPng: "AAAA" })).rejects.toThrow(),
    );
    expect(await phone.titles()).toEqual([]);
  });

  test("from the middle of a scan on, no file is blamed", async () => {
    await laptop.add("Stew");
    phone.disk.before = (operation, place) => {
      phone.disk.isCloudAway ||= operation === "read";
      if (place === "cloud" && phone.disk.isCloudAway) throw new Error("No such drive");
    };
    await phone.rescan();
    expect(phone.state()).toMatchObject({ unreachable: ["cloud"], skipped: [] });
  });

  test("a switch to the device is refused, with the reason", async () => {
    await whileAway(() => expect(phone.switchStorage("device")).rejects.toThrow("isn't available"));
    expect([phone.disk.storage, await phone.titles()]).toEqual(["cloud", ["Soup"]]);
  });
});

describe("switching storage", () => {
  test("to the device leaves the other device its recipes", async () => {
    await phone.switchStorage("device");
    expect([await phone.titles(), await laptop.titles()]).toEqual([["Soup"], ["Soup"]]);
    await phone.deleteRecipe(id);
    expect([await phone.titles(), await laptop.titles()]).toEqual([[], ["Soup"]]);
  });

  test("and back again keeps each side's edits, and doubles nothing", async () => {
    const other = await laptop.add("Stew");
    await phone.switchStorage("device");
    await phone.retitle(id, "Green soup");
    await laptop.retitle(other, "Red stew");
    await phone.switchStorage("cloud");
    expect(await laptop.titles()).toEqual(["Green soup", "Red stew"]);
    expect(await phone.disk.names("device")).toEqual([]);
  });

  test("to a folder that holds an older copy keeps the newer one", async () => {
    const [name] = await phone.disk.names("cloud");
    await copyFile(phone.disk.path("cloud", name), phone.disk.path("backup"));
    await phone.retitle(id, "SOUP");
    await phone.switchStorage("device");
    await copyFile(phone.disk.path("backup"), phone.disk.path("cloud", name));
    await phone.switchStorage("cloud");
    expect(await phone.titles()).toContain("SOUP");
  });

  test.each(["list", "write", "read"])(
    "to a folder that fails to %s takes no recipe",
    async (operation) => {
      await phone.switchStorage("device");
      await phone.add("Stew");
      phone.disk.before = failing(operation, "cloud");
      await expect(phone.switchStorage("cloud")).rejects.toThrow();
      expect([phone.disk.storage, await phone.titles()]).toEqual(["device", ["Soup", "Stew"]]);
    },
  );

  test("to a device that fills up changes nothing", async () => {
    await phone.add("Stew");
    let room = 1;
    phone.disk.before = (operation, place) => {
      if (operation === "write" && place === "device" && room-- <= 0) throw new Error("ENOSPC");
    };
    await expect(phone.switchStorage("device")).rejects.toThrow("stay where they are");
    expect([phone.disk.storage, await phone.disk.names("device")]).toEqual(["cloud", []]);
  });
});
