import type { Page } from "@playwright/test";
import { DAY_MS, itemText, KITCHEN_VERSION, kitchenSchema } from "@recipe-writer/core/inventory";
import type { Recipe } from "@recipe-writer/core/schemas";
import { EMPTY_LIST, LIST_VERSION, listRecipe } from "@recipe-writer/core/shopping";
import { kitchenOf, STAMP } from "@recipe-writer/core/to-buy/testing";

/** Where MMKV's browser version keeps the kitchen. */
const KEY = "recipe-writer\\kitchen";

/** Stores a kitchen as if each name had been typed, some days ago. Call it before the page loads. */
export const seedKitchen = async (page: Page, names: string[], daysAgo = 0) => {
  const stamp = { ...STAMP, now: new Date(Date.now() - daysAgo * DAY_MS).toISOString() };
  // Storage belongs to the origin, and this page is on it without starting the app.
  if (page.url() === "about:blank") await page.goto("/health");
  const text = JSON.stringify({
    version: KITCHEN_VERSION,
    value: kitchenOf(names, undefined, stamp),
  });
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [KEY, text] as const);
};

export const seedShoppingList = (page: Page, recipes: Recipe[]) =>
  page.evaluate(
    (text) => localStorage.setItem("recipe-writer\\shopping list", text),
    JSON.stringify({ version: LIST_VERSION, value: recipes.reduce(listRecipe, EMPTY_LIST) }),
  );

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
