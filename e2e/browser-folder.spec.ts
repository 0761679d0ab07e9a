import type { Page } from "@playwright/test";
import { buildSync } from "esbuild";
import type { RecipeFolders } from "../packages/app/device/recipe-folder/contract";
import { expect, test } from "./support/test";

declare const device: { recipeFolders: RecipeFolders };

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

test("a page that closes in the middle of saves leaves only whole files", async ({ page }) => {
  for (let round = 0; round < 25; round++) {
    await load(page);
    await page.evaluate(async (round) => {
      const folder = device.recipeFolders.device;
      await folder.write("kept.recipe", "a".repeat(20_000));
      const saveForEver = async () => {
        for (let save = 0; ; save++) {
          await folder.write("kept.recipe", save % 2 ? "a".repeat(20_000) : "b".repeat(90_000));
          await folder.write(`new-${round}-${save}.recipe`, "a".repeat(20_000));
        }
      };
      saveForEver().catch(() => undefined);
      await new Promise((resolve) => setTimeout(resolve, round));
    }, round);
    await load(page);

    // The browser may still be putting the last save in place, and refuses a read meanwhile.
    let found: Record<string, string> = {};
    await expect(async () => {
      found = await contents(page);
    }).toPass();
    expect(Object.keys(found)).toContain("kept.recipe");
    for (const file of Object.values(found)) expect(["a 20000", "b 90000"]).toContain(file);
  }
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
