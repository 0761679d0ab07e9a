import type { Page } from "@playwright/test";
import { openRecipe, recipeFrom, seedRecipes, storedRecipes } from "./support/recipes";
import { button, usedToday } from "./support/road";
import { expect, test } from "./support/test";

const PORK_RICE = `Fried rice
Serves 2
Ingredients:
200 g rice
150 g pork
2 eggs
salt, to taste
Tools:
wok
Steps:
1. Boil the rice for 10 minutes.
2. Brown the pork in the wok until cooked through.
3. Stir the rice and eggs into the pork until set, and season with salt.`;

const WITHOUT_PORK = `Serves 4
Ingredients:
- 400 g rice
- 4 eggs
- salt, to taste
Tools:
- wok
Steps:
1. Boil the rice for 10 minutes.
2. Stir the rice and eggs in the wok until set, and season with salt.`;

const REQUEST = "make it for four, without the pork";

const field = (page: Page) => page.getByRole("textbox", { name: "What would you like to change?" });

const send = async (page: Page) => {
  await button(page, "Change").click();
  await field(page).fill(REQUEST);
  await button(page, "Send").click();
};

test("check 5: the diff shows pork gone and four servings, and Accept adds one revision", async ({
  page,
  model,
}) => {
  const before = recipeFrom(PORK_RICE, { tested: true, testedAt: new Date().toISOString() });
  model.queue("change", WITHOUT_PORK);
  await openRecipe(page, before);
  await send(page);

  const lines = (name: RegExp) => page.getByRole("listitem", { name });
  await expect(lines(/^Added: Serves 4/)).toBeVisible();
  await expect(lines(/^Removed: .*pork/)).toHaveCount(3);
  await expect(lines(/^Added: .*pork/)).toHaveCount(0);
  expect(await storedRecipes(page)).toEqual([before]);

  await button(page, "Accept").dblclick();
  await expect(page.getByText("Recipe changed")).toBeVisible();
  const [after] = await storedRecipes(page);
  expect(after).toMatchObject({ servings: 4, tested: true, revisions: [{ request: REQUEST }] });
  expect(JSON.stringify([after.ingredients, after.steps])).not.toContain("pork");
  expect(after.steps[0].id).toBe(before.steps[0].id);
  expect(await usedToday(page, "change")).toBe(1);
});

test("a proposal outlasts closing the sheet, and Discard leaves the file and the words", async ({
  page,
  model,
}) => {
  const before = recipeFrom(PORK_RICE);
  model.queue("change", { text: WITHOUT_PORK, holdAfterLines: 1 });
  await openRecipe(page, before);
  await send(page);
  await expect.poll(() => model.requests).toHaveLength(1);
  await button(page, "Close").click();
  model.release();
  await expect(page.getByText("Your change is ready")).toBeVisible();

  await button(page, "Change").click();
  await button(page, "Discard").click();
  await expect(field(page)).toHaveValue(REQUEST);
  expect(await storedRecipes(page)).toEqual([before]);
});

test("a reply that is no recipe changes nothing, and can be retried", async ({ page, model }) => {
  const before = recipeFrom(PORK_RICE);
  model.queue("change", "Sorry!", "Sorry!");
  await openRecipe(page, before);
  await send(page);
  await expect(page.getByText("Change couldn't be applied", { exact: true })).toBeVisible();
  expect([await storedRecipes(page), await usedToday(page, "change")]).toEqual([[before], 0]);

  model.reset();
  model.queue("change", WITHOUT_PORK);
  await button(page, "Retry").click();
  await expect(button(page, "Accept")).toBeVisible();
});

test("Accept refuses when the file changed meanwhile", async ({ page, model }) => {
  const before = recipeFrom(PORK_RICE);
  model.queue("change", WITHOUT_PORK);
  await openRecipe(page, before);
  await send(page);
  await button(page, "Accept").waitFor();
  const edited = { ...before, tools: ["a very large pan"] };
  await seedRecipes(page, edited);

  await button(page, "Accept").click();
  await expect(page.getByText("changed in the meantime")).toBeVisible();
  expect(await storedRecipes(page)).toEqual([edited]);
});

test("Stop ends the model's work, and an empty request is never sent", async ({ page, model }) => {
  model.queue("change", { text: WITHOUT_PORK, holdAfterLines: 1 });
  await openRecipe(page, recipeFrom(PORK_RICE));
  await send(page);
  await expect.poll(() => model.requests).toHaveLength(1);
  await button(page, "Stop").click();
  await expect.poll(() => model.requests[0].abandoned).toBe(true);

  await field(page).fill(" ");
  await field(page).press("Enter");
  await expect(page.getByText("Say what to change")).toBeVisible();
  expect(model.requests).toHaveLength(1);
});

test("offline, or without on-device AI, nothing can be sent", async ({ page, context }) => {
  await openRecipe(page, recipeFrom(PORK_RICE));
  await button(page, "Change").click();
  await context.setOffline(true);
  await expect(page.getByRole("dialog").getByText("You're offline")).toBeVisible();
  await expect(button(page, "Send")).toBeDisabled();

  await context.setOffline(false);
  await page.goto(`${page.url()}?onDeviceAi=turned_off`);
  await button(page, "Change").click();
  await expect(page.getByText("Apple Intelligence is turned off")).toBeVisible();
  await expect(button(page, "Send")).toBeDisabled();
});
