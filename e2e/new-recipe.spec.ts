import type { Page } from "@playwright/test";
import { NOT_FOOD } from "@recipe-writer/writer/testing";
import { seedKitchen } from "./support/kitchen";
import { recipeFrom, seedRecipes, storedRecipes } from "./support/recipes";
import { button, cards, suggestFriedRice, usedToday } from "./support/road";
import { expect, test } from "./support/test";

const TOAST = "Toast\nServes 1\nIngredients:\n2 slices bread\nSteps:\nToast the bread.";

/** Letters, since a number in a name would be read as its quantity. */
const tagOf = (index: number) =>
  `x${String(index).replace(/\d/g, (digit) => "bcdfghjklm"[digit])}x`;

const useMyKitchen = async (page: Page) => {
  await page.goto("/new");
  await page.getByRole("switch", { name: "Use my kitchen" }).click();
};

test("check 2: five cards from the kitchen, and Decide for me selects one", async ({
  page,
  model,
}) => {
  await seedKitchen(page, ["eggs", "liver", "spinach"]);
  await useMyKitchen(page);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(3);
  await page.getByRole("checkbox", { name: "liver" }).click();
  await button(page, "Suggest").click();

  await expect(cards(page)).toHaveCount(5);
  await expect(cards(page).filter({ hasText: /Uses your.*(eggs|spinach)/ })).toHaveCount(5);
  expect(model.requests[0].question).not.toContain("liver");

  await button(page, "Decide for me").click();
  const picked = cards(page).filter({ hasText: "Picked for you" });
  await expect(picked).toHaveCount(1);
  await expect(picked.locator("img")).toBeVisible();
  const [title] = (await picked.innerText()).split("\n");
  await button(page, "Write this one").click();
  await expect(page).toHaveURL(/\/recipe\//);
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
});

test("each fifth of chance picks its own card, also with motion reduced", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await suggestFriedRice(page);
  for (const [chance, card] of [
    [0, 0],
    [0.2, 1],
    [0.19, 0],
    [0.59, 2],
    [0.6, 3],
    [0.99, 4],
  ]) {
    await page.evaluate((value) => Object.assign(Math, { random: () => value }), chance);
    await button(page, "Decide for me").click();
    await expect(cards(page).nth(card)).toContainText("Picked for you");
  }
});

test("with the kitchen off, suggestions ignore it and writing only knows of it", async ({
  page,
}) => {
  await seedKitchen(page, ["kohlrabi"]);
  const calls = Promise.all(["/suggest", "/write"].map((path) => page.waitForRequest(path)));
  await suggestFriedRice(page);
  await cards(page).first().click();
  expect((await calls).map((call) => call.postDataJSON())).toMatchObject([
    { inventory: [] },
    { inventory: ["kohlrabi"], useInventory: false },
  ]);
});

test("Suggest needs a dish or a ticked item", async ({ page, model }) => {
  await seedKitchen(page, ["eggs"]);
  await useMyKitchen(page);
  await button(page, "Untick all").click();
  await page.getByRole("textbox", { name: "Dish" }).fill("   ");
  await button(page, "Suggest").click();
  await expect(page.getByText("Name a dish, or tick something from your kitchen")).toBeVisible();
  expect(model.requests).toEqual([]);
});

test("a kitchen of 1,000 items draws a screenful, and can be searched", async ({ page }) => {
  await seedKitchen(
    page,
    Array.from({ length: 1000 }, (_, index) => `spice ${tagOf(index)}`),
  );
  await useMyKitchen(page);
  await expect(page.getByText("1000 of 1000 ticked")).toBeVisible();
  expect(await page.getByRole("checkbox").count()).toBeLessThan(60);

  await button(page, "Untick all").click();
  await page.getByLabel("Search my kitchen").pressSequentially(`spice ${tagOf(987)}`);
  await page.getByRole("checkbox", { name: `spice ${tagOf(987)}` }).click();
  await expect(page.getByText("1 of 1000 ticked")).toBeVisible();
});

test("Regenerate costs one use and brings new cards, and its failure keeps the old", async ({
  page,
  model,
}) => {
  await suggestFriedRice(page);
  model.queue("suggest", { status: 500 }, { status: 500 });
  await button(page, "Regenerate").click();
  await expect(button(page, "Retry")).toBeVisible();
  await expect(cards(page).first()).toContainText("Quick fried rice");
  expect(await usedToday(page, "suggest")).toBe(1);

  model.reset();
  await button(page, "Retry").click();
  await expect(cards(page).first()).toContainText("Easy fried rice");
  expect(await usedToday(page, "suggest")).toBe(2);
});

test("leaving while it thinks stops the model, and a refusal keeps what was typed", async ({
  page,
  model,
}) => {
  model.queue("suggest", { holdAfterLines: 0 }, NOT_FOOD);
  await page.goto("/new");
  await page.getByRole("textbox", { name: "Dish" }).fill("a tax return");
  await button(page, "Suggest").dblclick();
  await expect.poll(() => model.requests).toHaveLength(1);
  await page.goBack();
  await expect.poll(() => model.requests[0].abandoned).toBe(true);

  await button(page, "Suggest").click();
  await expect(page.getByText("That doesn't sound like food")).toBeVisible();
  await button(page, "Ask for something else").click();
  await expect(page.getByRole("textbox", { name: "Dish" })).toHaveValue("a tax return");
  expect(await usedToday(page, "suggest")).toBe(0);
});

test("check 8: offline, Suggest is disabled and the library still opens recipes", async ({
  page,
  context,
}) => {
  await seedRecipes(page, recipeFrom(TOAST));
  await page.goto("/");
  await page.getByText("Toast", { exact: true }).waitFor();
  await context.setOffline(true);
  await button(page, "New recipe").click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(button(page, "Suggest")).toBeDisabled();

  await button(page, "Go back").click();
  await page.getByText("Toast", { exact: true }).click();
  await expect(page.getByText("Toast the bread.")).toBeVisible();
});

test("check 12: without on-device AI, Suggest is disabled and hand editing works", async ({
  page,
}) => {
  await page.goto("/new?onDeviceAi=unsupported");
  await expect(page.getByText("This device doesn't support on-device AI")).toBeVisible();
  await expect(button(page, "Suggest")).toBeDisabled();
  await expect(button(page, "Import from the web")).toBeEnabled();

  await button(page, "Write by hand").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Toast");
  await button(page, "Start").click();
  await button(page, "Add ingredient").click();
  await page.getByRole("textbox", { name: "New ingredient" }).fill("2 slices bread");
  await button(page, "Save").click();
  await expect
    .poll(() => storedRecipes(page))
    .toMatchObject([{ ingredients: [{ name: "bread" }] }]);
});

test("a model that only needs downloading can be fetched from the banner", async ({ page }) => {
  await page.goto("/new?onDeviceAi=downloadable");
  await expect(button(page, "Suggest")).toBeDisabled();
  await button(page, "Download").click();
  await expect(button(page, "Suggest")).toBeEnabled();
});

test.describe("a backend with no model", () => {
  test.use({ serverSettings: { modelUrl: undefined, modelName: "./no-such-model.gguf" } });

  test("says so, and names the ways on", async ({ page }) => {
    await page.goto("/new");
    await expect(page.getByText("The recipe server can't write yet")).toBeVisible();
    await expect(page.getByText(/MODEL_URL/)).toBeVisible();
    await expect(button(page, "Suggest")).toBeDisabled();
  });
});
