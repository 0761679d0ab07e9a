import type { Page } from "@playwright/test";
import { buildSync } from "esbuild";
import type { RecipeFolders } from "../packages/app/device/recipe-folder/contract";
import { expect, test } from "./support/test";

declare const device: { recipeFolders: RecipeFolders };

const KILLS = Number(process.env.KILLS ?? 25);

const [script] = buildSync({
  entryPoints: [`${import.meta.dirname}/../packages/app/device/recipe-folder/index.web.ts`],
  bundle: true,
  write: false,
  globalName: "device",
}).outputFiles;

/** Only the folder code, on the app's origin. Loading it again kills whatever was under way. */
const load = async (page: Page) => {
  await page.goto("/health");
  await page.addScriptTag({ content: script.text });
};

/** Each file as the one letter that it repeats, and its length. */
const contents = (page: Page) =>
  page.evaluate(async () => {
    const folder = device.recipeFolders.device;
    const found: Record<string, string> = {};
    for (const { name } of await folder.list()) {
      const text = await folder.read(name);
      found[name] = `${[...new Set(text)].join("")} ${text.length}`;
    }
    return found;
  });

/** Saves until the page ends. Save n rewrites one file and adds another, both of the nth letter. */
const startSaving = async (round: number) => {
  const folder = device.recipeFolders.device;
  for (const { name } of await folder.list()) await folder.remove(name);
  const save = async (n: number) => {
    const text = String.fromCharCode(97 + n).repeat(n % 2 ? 90_000 : 20_000);
    await folder.write(`kept-${round}.recipe`, text);
    await folder.write(`new-${round}-${n}.recipe`, text);
    sessionStorage.lastSaved = n;
  };
  await save(0);
  const saveForEver = async () => {
    for (let n = 1; ; n++) await save(n);
  };
  saveForEver().catch(() => undefined);
  await new Promise((resolve) => setTimeout(resolve, round % 25));
};

const versionOf = (n: number) => `${String.fromCharCode(97 + n)} ${n % 2 ? 90_000 : 20_000}`;

test(`a page closed in mid-save ${KILLS} times loses no save and tears no file`, async ({
  page,
}) => {
  test.setTimeout(90_000 + KILLS * 2_000);
  await load(page);
  for (let round = 0; round < KILLS; round++) {
    await page.evaluate(startSaving, round);
    await load(page);

    // The browser may still be putting the last save in place, and refuses a read meanwhile.
    let found: Record<string, string> = {};
    await expect(async () => {
      found = await contents(page);
    }).toPass();

    const last = Number(await page.evaluate(() => sessionStorage.lastSaved));
    const {
      [`kept-${round}.recipe`]: kept,
      [`new-${round}-${last + 1}.recipe`]: cutShort,
      ...saved
    } = found;
    expect([versionOf(last), versionOf(last + 1)]).toContain(kept);
    expect([undefined, versionOf(last + 1)]).toContain(cutShort);
    const numbers = Array.from({ length: last + 1 }, (_, n) => n);
    expect(saved).toEqual(
      Object.fromEntries(numbers.map((n) => [`new-${round}-${n}.recipe`, versionOf(n)])),
    );
  }
});

test("a draft that a closed page left is cleared, once no other tab can be writing it", async ({
  page,
}) => {
  const namesAfterListing = () =>
    page.evaluate(async () => {
      await device.recipeFolders.device.list();
      const site = await navigator.storage.getDirectory();
      return (await Array.fromAsync((await site.getDirectoryHandle("recipes")).keys())).sort();
    });
  await load(page);
  await page.evaluate(async () => {
    const site = await navigator.storage.getDirectory();
    const recipes = await site.getDirectoryHandle("recipes", { create: true });
    for (const name of ["letter.draft", "pie.recipe.draft"]) {
      await recipes.getFileHandle(name, { create: true });
    }
  });
  expect(await namesAfterListing()).toEqual(["letter.draft", "pie.recipe.draft"]);

  await page.clock.setFixedTime(Date.now() + 2 * 3_600_000);
  expect(await namesAfterListing()).toEqual(["letter.draft"]);
});

test("storage that is full keeps the old version and adds no file", async ({ page, backend }) => {
  await load(page);
  await page.evaluate(() => device.recipeFolders.device.write("kept.recipe", "a".repeat(100)));
  const browser = await page.context().newCDPSession(page);
  await browser.send("Storage.overrideQuotaForOrigin", { origin: backend.url, quotaSize: 50_000 });

  for (const name of ["kept.recipe", "new.recipe"]) {
    const save = page.evaluate(
      (name) => device.recipeFolders.device.write(name, "b".repeat(2e6)),
      name,
    );
    await expect(save).rejects.toThrow(/quota/i);
  }
  expect(await contents(page)).toEqual({ "kept.recipe": "a 100" });
});
