import type { Page } from "@playwright/test";
import { openRecipe, recipeFrom, setDiskFull, storedRecipes } from "./support/recipes";
import { expect, test } from "./support/test";

const BOIL = "Boil 200 g rice for 12 minutes.";

const eggRice = (step = "Boil the rice for 12 minutes.") =>
  recipeFrom(
    `Egg rice\nServes 2\nIngredients:\n200 g rice\n1 egg\nsalt, to taste\nSteps:\n${step}\nFry the egg with the salt and serve on top.`,
  );

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();
const tap = (page: Page, name: string, clickCount = 1) =>
  page.getByRole("button", { name }).click({ clickCount });

test("check 4: 200 g rice for 2 reads 400 g rice for 4", async ({ page, model }) => {
  await openRecipe(page, eggRice());
  await tap(page, "More servings", 2);
  await expect(shown(page, "4 servings")).toBeVisible();
  await expect(shown(page, "400 g rice")).toBeVisible();
  await expect(shown(page, "2 eggs")).toBeVisible();
  await expect(shown(page, "salt, to taste")).toBeVisible();

  await page.reload();
  await expect(shown(page, "400 g rice")).toBeVisible();
  expect(await storedRecipes(page)).toMatchObject([{ servings: 4, revisions: [] }]);
  expect(model.requests).toEqual([]);
});

test("the stepper stops at 1 and at 50", async ({ page }) => {
  await openRecipe(page, eggRice());
  await tap(page, "Fewer servings", 3);
  await expect(shown(page, "1 serving")).toBeVisible();
  await expect(page.getByRole("button", { name: "Fewer servings" })).toBeDisabled();
  await tap(page, "More servings", 55);
  await expect(shown(page, "50 servings")).toBeVisible();
  await expect(page.getByRole("button", { name: "More servings" })).toBeDisabled();
});

test("a step that names an amount is re-worded once, after the last tap", async ({
  page,
  model,
}) => {
  await openRecipe(page, eggRice(BOIL));
  await tap(page, "More servings", 2);
  await expect(shown(page, "Boil 400 g rice for 12 minutes.")).toBeVisible();
  expect(model.requests).toHaveLength(1);

  await tap(page, "Fewer servings", 2);
  await expect(shown(page, BOIL)).toBeVisible();
  expect(await storedRecipes(page)).toMatchObject([{ servings: 2, revisions: [] }]);
});

test("a failed re-wording leaves the scaling, and can be tried again", async ({
  page,
  backend,
}) => {
  await openRecipe(page, eggRice(BOIL));
  await backend.stop();
  await tap(page, "More servings", 2);
  await expect(page.getByText("the steps weren't re-worded")).toBeVisible();
  await expect(shown(page, "400 g rice")).toBeVisible();

  await backend.start();
  await tap(page, "Try again");
  await expect(shown(page, "Boil 400 g rice for 12 minutes.")).toBeVisible();
});

test("offline, each amount in a step is marked with the right figure", async ({
  page,
  context,
}) => {
  const step = "Bring 400 ml water to the boil in a 2 litre pan, and add 50 g of the rice.";
  const right = "Bring 600 ml water to the boil in a 2 litre pan, and add 75 g of the rice.";
  await openRecipe(page, eggRice(step));
  await context.setOffline(true);
  await tap(page, "More servings");
  await expect(shown(page, "300 g rice")).toBeVisible();
  const marked = page.getByRole("group", { name: right }).filter({ visible: true });
  await expect(marked).toContainText("Bring 400 ml 600 ml water");
  await expect(marked.getByText("400 ml", { exact: true }).last()).toHaveCSS(
    "text-decoration-line",
    "line-through",
  );

  await page.getByRole("button", { name: "Cook", exact: true }).click();
  await expect(page.getByText("Step 1 of 2")).toBeVisible();
  await expect(marked.last()).toBeVisible();
});

test("a tap that cannot be saved says so and changes nothing", async ({ page }) => {
  await openRecipe(page, eggRice());
  await setDiskFull(page, true);
  await tap(page, "More servings");
  await expect(page.getByText(/^Couldn't save/)).toBeVisible();
  await expect(shown(page, "2 servings")).toBeVisible();

  await setDiskFull(page, false);
  await tap(page, "More servings");
  await expect(shown(page, "3 servings")).toBeVisible();
});

test("a re-wording that misses one of two amounts is not taken", async ({ page, model }) => {
  await openRecipe(page, eggRice("Boil 200 g rice in 400 ml water."));
  model.queue("reword", "1. Boil 400 g rice in 400 ml water.");
  await tap(page, "More servings", 2);
  await expect.poll(() => model.requests).toHaveLength(1);
  await expect(page.getByText("Updating steps")).toBeHidden();
  await expect(page.getByRole("group", { name: "Boil 400 g rice in 800 ml water." })).toBeVisible();
  expect((await storedRecipes(page))[0].steps[0].text).toBe("Boil 200 g rice in 400 ml water.");
});
