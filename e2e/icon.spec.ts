import { openRecipe, recipeFrom, storedRecipes } from "./support/recipes";
import { expect, test } from "./support/test";

const soup = () =>
  recipeFrom("Tomato soup\nIngredients:\n4 tomatoes\nSteps:\n1. Simmer the tomatoes.");

test("a failed icon leaves the letter, and a retry draws it for one use", async ({
  page,
  backend,
}) => {
  await openRecipe(page, soup());
  const draw = page.getByRole("button", { name: "Draw icon" });
  await backend.stop();
  await draw.click();
  await expect(page.getByText("Couldn't reach the recipe server")).toBeVisible();
  await expect(draw.getByText("T", { exact: true })).toBeVisible();

  await backend.start();
  await draw.click();
  await expect(page.locator('img[src^="data:image/png"]')).toBeVisible();
  expect(await storedRecipes(page)).toMatchObject([
    { iconPng: expect.stringMatching(/^iVBOR/), revisions: [] },
  ]);
  await page.goto("/settings");
  await expect(page.getByText("9 of 10 left")).toBeVisible();
});

test("offline, the letter says why it cannot be drawn", async ({ page, context }) => {
  await openRecipe(page, soup());
  await context.setOffline(true);
  await page.getByRole("button", { name: "Draw icon" }).click();
  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
});

test("the eleventh icon of the day meets the limit", async ({ page }) => {
  for (let drawn = 0; drawn < 10; drawn += 1) {
    await openRecipe(page, soup());
    await page.getByRole("button", { name: "Draw icon" }).click();
    await page.locator('img[src^="data:image/png"]').waitFor();
  }
  await openRecipe(page, soup());
  await page.getByRole("button", { name: "Draw icon" }).click();
  await expect(page.getByText("Daily limit reached, resets at midnight")).toBeVisible();
});
