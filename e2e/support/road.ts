import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { storedRecipes } from "./recipes";
import { expect } from "./test";

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
export const cards = (page: Page) => page.getByTestId("suggestion");
export const draft = (page: Page, name: string) => page.getByRole("group", { name });

/** Stores a value as the app does, once, before its next start. */
export const seedStored = async (page: Page, key: string, text: string) => {
  if (page.url() === "about:blank") await page.goto("/health");
  await page.evaluate(
    ([name, value]) => localStorage.setItem(`recipe-writer\\${name}`, value),
    [key, text],
  );
};

export const aiFixture = (name: string) =>
  readFileSync(new URL(`../../packages/app/ai/fixtures/${name}`, import.meta.url), "utf8");

export const usedToday = (page: Page, feature: string): Promise<number> =>
  page.evaluate((wanted) => {
    const stored = JSON.parse(localStorage.getItem("recipe-writer\\quotas") ?? "null");
    return stored?.value.quotas.find((quota) => quota.feature === wanted)?.usedToday ?? 0;
  }, feature);

/** From the Library to five cards, the first of them "Quick fried rice". */
export const suggestFriedRice = async (page: Page) => {
  await page.goto("/");
  await button(page, "New recipe").click();
  await page.getByRole("textbox", { name: "Dish" }).fill("fried rice");
  await button(page, "Suggest").click();
  await expect(cards(page)).toHaveCount(5);
  await expect(button(page, "Decide for me")).toBeEnabled();
};

export const expectOneWholeRecipe = async (page: Page) => {
  const outline = ({ title, source, ingredients, tools, steps }) => [
    title,
    source,
    [ingredients.length, tools.length, steps.length],
  ];
  await expect
    .poll(async () => (await storedRecipes(page)).map(outline))
    .toEqual([["Quick fried rice", "ai", [5, 2, 3]]]);
};
