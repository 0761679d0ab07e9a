import type { Page } from "@playwright/test";
import { seedKitchen, storedKitchen } from "./support/kitchen";
import { recipeFrom, seedRecipes } from "./support/recipes";
import { expect, test } from "./support/test";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const row = (page: Page, name: string | RegExp) => page.getByRole("checkbox", { name });

const dish = (title: string, ...lines: string[]) =>
  recipeFrom(`${title}\nServes 2\nIngredients:\n${lines.join("\n")}\nSteps:\nCook it all well.`);
const DAL = dish("Dal", "250 g spinach", "200 g red lentils", "1 tsp salt");
const OMELETTE = dish("Omelette", "150 g spinach", "4 eggs");

const listBoth = async (page: Page) => {
  await seedKitchen(page, ["200 g spinach", "salt"]);
  await seedRecipes(page, DAL, OMELETTE);
  for (const { id } of [DAL, OMELETTE]) {
    await page.goto(`/recipe/${id}`);
    await page.getByRole("tab", { name: /^To buy/ }).click();
    await button(page, "Add to shopping list").click();
  }
  await page.goto("/");
  await button(page, "Shopping list").click();
};

test("needs are summed before the kitchen is taken off, by aisle, and shared as text", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await listBoth(page);
  await button(page, "Which recipes want spinach").click();
  await expect(page.getByText("For Dal; Omelette")).toBeVisible();
  await button(page, "Share the list").click();
  await expect(page.getByText("Copied the list")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    "Shopping list\n\nFruit and veg:\n- 200 g spinach (have 200 g, need 400 g)\n\nDairy, eggs and chilled:\n- 4 eggs\n\nPasta, rice and grains:\n- 200 g red lentils",
  );
});

test("ticks made offline stay, and can be undone, until Done shopping", async ({
  page,
  context,
}) => {
  await listBoth(page);
  await row(page, "eggs").waitFor();
  await context.setOffline(true);
  await page.getByLabel("Add to the shopping list").pressSequentially("bin bags, 2 lemons\n");
  for (const name of ["spinach", "eggs", "lentils", "bin bags", "lemons"])
    await row(page, name).click();
  await context.setOffline(false);

  await page.reload();
  await row(page, "lentils").click();
  await expect(row(page, "lentils")).not.toBeChecked();
  expect(await storedKitchen(page)).toEqual(["spinach (400 g)", "salt", "eggs (4)", "lemons (2)"]);

  await button(page, "Done shopping").click();
  await expect(page.getByRole("checkbox").filter({ visible: true })).toHaveText([
    "200 g red lentils",
  ]);
  await expect(button(page, "For 1 recipe")).toBeVisible();
  await button(page, "Undo").click();
  await expect(row(page, "bin bags")).toBeChecked();
  await expect(button(page, "For 2 recipes")).toBeVisible();
});

test("scaling and deleting a listed recipe show on the list", async ({ page }) => {
  await listBoth(page);
  await button(page, "For 2 recipes").click();
  await page.getByRole("link", { name: /Omelette/ }).click();
  await button(page, "More servings").click();
  await expect(page.getByText("3 servings")).toBeVisible();
  await button(page, "Go back").click();
  await expect(row(page, "6 eggs")).toBeVisible();

  await page.getByRole("link", { name: /Omelette/ }).click();
  await button(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(row(page, "50 g spinach")).toBeVisible();
  await expect(button(page, "For 1 recipe")).toBeVisible();
});

test("a row says what it has that the cook does not eat", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("checkbox", { name: /^(no )?nuts$/i }).click();
  await page.goto("/shopping");
  await page.getByLabel("Add to the shopping list").pressSequentially("pesto\n");
  await expect(row(page, "pesto")).toContainText("Has nuts");
});

test.describe("after cooking", () => {
  const cook = async (page: Page) => {
    await seedKitchen(page, ["spinach", "6 eggs", "salt"]);
    const recipe = dish("Omelette", "150 g spinach", "4 eggs", "1 tsp salt");
    await seedRecipes(page, recipe);
    await page.goto(`/recipe/${recipe.id}`);
    await button(page, "Cook").click();
    await button(page, "Done").click();
  };

  test("one tap deducts what is ticked, and Undo puts it back", async ({ page }) => {
    await cook(page);
    await expect(page.getByRole("dialog").getByRole("checkbox", { checked: true })).toHaveText([
      "spinachnone left",
      "eggs6 → 2 left",
    ]);
    await button(page, "Update kitchen").click();
    expect(await storedKitchen(page)).toEqual(["spinach", "eggs (2)", "salt"]);
    await button(page, "Undo").click();
    expect(await storedKitchen(page)).toEqual(["spinach", "eggs (6)", "salt"]);
  });

  test("skipping changes nothing, and marking does not ask again", async ({ page }) => {
    await cook(page);
    await button(page, "Skip").click();
    await page.reload();
    await button(page, "Mark as tested").click();
    await expect(page.getByText(/Tested/).first()).toBeVisible();
    await expect(button(page, "Used these up?")).toBeHidden();
    expect(await storedKitchen(page)).toEqual(["spinach", "eggs (6)", "salt"]);
  });
});
