import type { Page } from "@playwright/test";
import { itemText, KITCHEN_VERSION, kitchenSchema } from "@recipe-writer/core/inventory";
import { kitchenOf } from "@recipe-writer/core/to-buy/testing";

/** Where MMKV's browser version keeps the kitchen. */
const KEY = "recipe-writer\\kitchen";

/** Stores a kitchen as if each name had been typed. Call it before the page that shows it loads. */
export const seedKitchen = async (page: Page, names: string[]) => {
  // Storage belongs to the origin, and this page is on it without starting the app.
  if (page.url() === "about:blank") await page.goto("/health");
  const text = JSON.stringify({ version: KITCHEN_VERSION, value: kitchenOf(names) });
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [KEY, text] as const);
};

/** The stored items, as "eggs (6)". */
export const storedKitchen = async (page: Page) => {
  const text = await page.evaluate((key) => localStorage.getItem(key), KEY);
  return text
    ? kitchenSchema.parse(JSON.parse(text).value).items.map((item) => itemText(item))
    : [];
};

/** Makes every write of the kitchen fail from now on, as on a full device. */
export const fillStorage = (page: Page) =>
  page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("No space left", "QuotaExceededError");
    };
  });
