import type { Page } from "@playwright/test";
import { storedRecipes } from "./support/recipes";
import { expect, test } from "./support/test";

const iconCount = async (page: Page) =>
  (await storedRecipes(page)).filter(({ iconPng }) => iconPng).length;

test("Add sample gives an untested recipe with its icon, while offline", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Add sample" }).waitFor();
  await context.setOffline(true);
  await page.getByRole("button", { name: "Add sample" }).click();

  await expect(page.getByText("Shakshuka with feta")).toBeVisible();
  await expect.poll(() => iconCount(page)).toBe(1);
  expect(await storedRecipes(page)).toMatchObject([
    { source: "sample", tested: false, revisions: [] },
  ]);
});

test("all six can be added at no cost in quota, and one of them again", async ({ page }) => {
  await page.goto("/samples");
  const add = page.getByRole("button", { name: /^Add: / });
  for (let left = 6; left > 0; left -= 1) {
    await expect(add).toHaveCount(left);
    await add.first().click();
  }
  await page.getByRole("button", { name: "Add again: Red lentil dal" }).click();

  await expect.poll(() => iconCount(page)).toBe(7);
  expect(new Set((await storedRecipes(page)).map(({ iconPng }) => iconPng)).size).toBe(6);
  await page.goto("/settings");
  await expect(page.getByText("10 of 10 left")).toHaveCount(2);
});
