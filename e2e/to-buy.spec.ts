import type { Page } from "@playwright/test";
import { fillStorage, seedKitchen, storedKitchen } from "./support/kitchen";
import { openRecipe, recipeFrom } from "./support/recipes";
import { tapTwice } from "./support/taps";
import { expect, test } from "./support/test";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const row = (page: Page, name: string | RegExp) => page.getByRole("checkbox", { name });
const tab = (page: Page) => page.getByRole("tab", { name: /^To buy/ });

const openList = async (page: Page, kitchen: string[], lines: string[], tools: string[] = []) => {
  await seedKitchen(page, kitchen);
  const text = `Supper\nServes 2\nIngredients:\n${lines.join("\n")}\nSteps:\nCook it all well.`;
  await openRecipe(page, recipeFrom(text, { tools }));
  await tab(page).click();
};

const restart = async (page: Page) => {
  await page.reload();
  await tab(page).click();
};

test("check 6: only flour is listed, and ticking it adds flour to the kitchen", async ({
  page,
}) => {
  await openList(page, ["milk"], ["200 g flour", "300 ml milk"]);
  await expect(page.getByRole("checkbox")).toHaveText(["200 g flour"]);
  await expect(tab(page)).toHaveText("To buy (1)");

  await row(page, "flour").click();
  await expect(row(page, "flour")).toBeChecked();
  await expect(page.getByText("You have everything.")).toBeVisible();
  await button(page, "Open your kitchen").click();
  await expect(button(page, "Edit flour (200 g)")).toBeVisible();
});

test("a double tap adds once, no row moves, and unticking after a restart restores the stock", async ({
  page,
}) => {
  await openList(page, ["2 eggs", "penne"], ["200 g pasta", "1 lemon", "6 eggs"], ["whisk"]);
  const places = () =>
    Promise.all(["lemon", "eggs", "whisk"].map((name) => row(page, name).boundingBox()));
  await row(page, "whisk").scrollIntoViewIfNeeded();
  const before = await places();
  await expect(row(page, "eggs")).toContainText("Running short: have 2, need 6");

  await row(page, "pasta").click();
  await tapTwice(row(page, "eggs"));
  await expect(row(page, "eggs")).toBeChecked();
  expect(await storedKitchen(page)).toEqual(["eggs (6)", "penne", "pasta (200 g)"]);
  expect(await places()).toEqual(before);

  await restart(page);
  await row(page, "eggs").click();
  await expect(row(page, "eggs")).not.toBeChecked();
  expect(await storedKitchen(page)).toEqual(["eggs (2)", "penne", "pasta (200 g)"]);
});

test("Bought everything can be undone, and leaves an earlier tick", async ({ page }) => {
  await openList(page, [], ["1 lemon", "2 limes"], ["whisk"]);
  await row(page, "lemon").click();
  await button(page, "Bought everything").click();
  await expect(tab(page)).toHaveText("To buy (0)");
  await button(page, "Undo").click();
  await expect(tab(page)).toHaveText("To buy (2)");
  expect(await storedKitchen(page)).toEqual(["lemon (1)"]);
});

test("one tap settles kin for good, and it can be taken back", async ({ page }) => {
  await openList(page, ["penne"], ["200 g pasta"]);
  await expect(page.getByText("You have penne. Use that?")).toBeVisible();
  await expect(page.getByText("1 question")).toBeVisible();
  await button(page, /^Yes/).click();
  await restart(page);
  await expect(tab(page)).toHaveText("To buy (0)");

  await button(page, "In your kitchen (1)").click();
  await button(page, /^Stop using/).click();
  await button(page, /^No,/).click();
  await restart(page);
  await expect(page.getByText("Not using penne.")).toBeVisible();
  await button(page, /^Ask again/).click();
  await expect(page.getByText("Use that?")).toBeVisible();
});

test("a synonym stands in unasked, and can be taken back", async ({ page }) => {
  await openList(page, ["spring onions"], ["2 scallions"]);
  await button(page, "In your kitchen (1)").click();
  await expect(page.getByText("Using spring onions.")).toBeVisible();
  await button(page, /^Stop using/).click();
  await expect(row(page, "2 scallions")).toBeVisible();
});

test("where units differ it asks, and a tick says that the quantity stays", async ({ page }) => {
  await openList(page, ["1 potato"], ["1 kg potatoes"]);
  await expect(page.getByText("You have 1 potato. Is that enough?")).toBeVisible();
  await button(page, /^No,/).click();
  await row(page, "have 1, need 1 kg").click();
  await expect(page.getByText("The units differ, so potato is kept as 1 + 1 kg.")).toBeVisible();
});

test("Need it anyway lists an item, which then starts from nothing", async ({ page }) => {
  await openList(page, ["4 Eggs"], ["4 eggs"]);
  await button(page, "In your kitchen (1)").click();
  await expect(page.getByText("You have Eggs (4)")).toBeVisible();
  await button(page, "Need it anyway").click();
  await row(page, "4 eggs").click();
  expect(await storedKitchen(page)).toEqual(["Eggs (4)"]);
});

test("an old perishable asks whether it is still there", async ({ page }) => {
  await seedKitchen(page, ["200 g spinach"], 9);
  await openRecipe(page, recipeFrom("Supper\nIngredients:\n100 g spinach\nSteps:\nWilt it."));
  await tab(page).click();
  await expect(page.getByText("Your spinach is from 9 days ago. Still have it?")).toBeVisible();
  await button(page, /^Yes/).click();
  await expect(tab(page)).toHaveText("To buy (0)");
});

test("a tick made offline is there once after reconnecting and restarting", async ({
  page,
  context,
}) => {
  await openList(page, [], ["200 g flour"]);
  await context.setOffline(true);
  await row(page, "flour").click();
  await expect(row(page, "flour")).toBeChecked();
  await context.setOffline(false);
  await restart(page);
  await expect(tab(page)).toHaveText("To buy (0)");
  expect(await storedKitchen(page)).toEqual(["flour (200 g)"]);
});

test("a tick that cannot be stored says so and does not show", async ({ page }) => {
  await openList(page, [], ["200 g flour"]);
  await fillStorage(page);
  await row(page, "flour").click();
  await expect(page.getByText("Couldn't save.")).toBeVisible();
  await expect(row(page, "flour")).not.toBeChecked();
});

test("beside the recipe, the list follows the servings, and the lines follow the ticks", async ({
  page,
}) => {
  await openList(page, ["2 eggs"], ["200 g flour", "2 eggs"]);
  await page.setViewportSize({ width: 1100, height: 800 });
  await button(page, /more servings/i).click();
  await expect(page.getByRole("checkbox")).toHaveText([/^300 g flour/, /^1 egg.*have 2, need 3/]);

  // The card's own heading is the third.
  const marks = page.getByText("To buy", { exact: true });
  await expect(marks).toHaveCount(3);
  await row(page, "flour").click();
  await expect(marks).toHaveCount(2);
});

test("the list is shared as text", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openList(page, ["milk"], ["200 g flour", "300 ml milk", "chives (optional)"]);
  await button(page, "Share the list").click();
  await expect(page.getByText("Copied the list")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    "To buy for Supper\n\n- 200 g flour\n- chives (optional)",
  );
});
