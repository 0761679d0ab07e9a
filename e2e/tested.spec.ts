import type { Page } from "@playwright/test";
import { openRecipe, recipeFrom, seedRecipes, setDiskFull, storedRecipes } from "./support/recipes";
import { expect, test } from "./support/test";

const pilaf = (fields = {}) =>
  recipeFrom(
    "Pilaf\nServes 4\nIngredients:\n200 g rice\n1 onion\nSteps:\nFry the onion, add the rice and simmer 10 min.",
    fields,
  );

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

const editLine = async (page: Page, from: string, to: string) => {
  await shown(page, from).click({ delay: 700 });
  await page.getByRole("textbox").fill(to);
  await button(page, "Save").click();
};

test("mark, restart, edit, see what changed, go back, unmark", async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 4, 3, 12));
  await openRecipe(page, pilaf());
  await expect(shown(page, "Not tested, written by AI")).toBeVisible();
  await button(page, "Mark as tested").click();
  await button(page, "Add a note").click();
  await page.getByLabel("Private note").fill("Needed 5 more minutes");
  await button(page, "Save").click();
  await expect(page.getByRole("textbox")).toBeHidden();

  await page.reload();
  await expect(shown(page, "Tested 3 May, for 4")).toBeVisible();
  await expect(shown(page, "“Needed 5 more minutes”")).toBeVisible();

  await editLine(page, "200 g rice", "250 g rice");
  await button(page, /^Tested 3 May, changed since/).click();
  await expect(page.getByLabel("Removed: 200 g rice")).toBeVisible();
  await expect(page.getByLabel("Added: 250 g rice")).toBeVisible();
  expect(await storedRecipes(page)).toMatchObject([{ tested: true, revisions: [{}] }]);

  await button(page, "Go back to the tested version").click();
  await expect(shown(page, "Tested 3 May, for 4")).toBeVisible();
  await expect(page.getByRole("list", { name: /History/ }).getByRole("listitem")).toHaveText([
    /Went back to the tested version/,
    /Edited by hand/,
    /Cooked for 4/,
    /Added/,
  ]);

  await button(page, "Remove mark").click();
  await expect(shown(page, "Not tested, written by AI")).toBeVisible();
  const [stored] = await storedRecipes(page);
  expect([stored.tested, stored.testedAt, stored.ingredients[0].quantity]).toEqual([
    false,
    undefined,
    200,
  ]);
});

test("mark, then undo: badge and date are both gone", async ({ page }) => {
  await openRecipe(page, pilaf());
  await button(page, "Mark as tested").click();
  await button(page, "Undo").click();
  await expect(shown(page, "Not tested, written by AI")).toBeVisible();
  const [{ tested, testedAt }] = await storedRecipes(page);
  expect([tested, testedAt]).toEqual([false, undefined]);
});

test("a failed save shows no badge, and an edit that fails keeps its text", async ({ page }) => {
  await openRecipe(page, pilaf());
  await setDiskFull(page, true);
  await button(page, "Mark as tested").click();
  await expect(page.getByText("Couldn't save the recipe")).toBeVisible();
  await expect(shown(page, "Not tested, written by AI")).toBeVisible();

  await editLine(page, "1 onion", "2 onions");
  await expect(page.getByRole("alert").getByText("Couldn't save the recipe")).toBeVisible();
  await setDiskFull(page, false);
  await button(page, "Save").click();
  await expect(shown(page, "2 onions")).toBeVisible();
});

test("a file with only the basic fields opens as tested", async ({ page }) => {
  await seedRecipes(page, pilaf({ tested: true }));
  await page.goto("/");
  await button(page, "Pilaf Serves 4 Tested").click();
  await expect(button(page, "Cooked it again")).toBeVisible();
});

test("an outside edit made while the recipe is open survives the cook's next edit", async ({
  page,
}) => {
  const recipe = pilaf();
  await openRecipe(page, recipe);
  await seedRecipes(page, { ...recipe, summary: "From the laptop" });
  await editLine(page, "1 onion", "2 onions");
  await expect(shown(page, "From the laptop")).toBeVisible();
  await expect(shown(page, "2 onions")).toBeVisible();
});

test("a recipe is written by hand, with no long press", async ({ page }) => {
  await page.goto("/by-hand");
  await button(page, "Start").click();
  await expect(page.getByText("Give the recipe a title")).toBeVisible();
  await page.getByLabel("Title").fill("Boiled eggs");
  await button(page, "Start").click();

  const field = page.getByRole("textbox");
  await button(page, "Add ingredient").click();
  await field.fill("2 eggs\n1 tsp vinegar");
  await button(page, "Save").click();
  await expect(field).toBeHidden();
  await button(page, "Add step").click();
  await field.fill("Boil the eggs for 7 minutes.");
  await button(page, "Go back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();

  await button(page, "Edit").click();
  await button(page, /^1 tsp vinegar/).click();
  await button(page, "Delete line").click();
  await expect(page.getByText("1 tsp vinegar")).toBeHidden();
  await button(page, "Undo").click();
  await expect(shown(page, "1 tsp vinegar")).toBeVisible();

  const [stored] = await storedRecipes(page);
  expect(stored).toMatchObject({
    source: "manual",
    ingredients: [{ name: "eggs", quantity: 2 }, { unit: "tsp" }],
    steps: [{ ingredientIds: [stored.ingredients[0].id], timers: [{ seconds: 420 }] }],
  });
});

test("a line far down keeps what was typed when the lines above it go", async ({ page }) => {
  const foods = ["rice", "peas", "leeks", "kale", "oats", "beans", "corn"];
  const lines = foods.map((food) => `100 g ${food}`).join("\n");
  await openRecipe(page, recipeFrom(`Hotchpotch\nIngredients:\n${lines}\nSteps:\nStir well.`));
  await page.getByRole("button", { name: "Edit", exact: true }).click();
  await page.getByRole("button", { name: "100 g corn" }).click();
  await page.getByLabel("Edit ingredient").fill("250 g corn");

  await page.getByRole("button", { name: "100 g rice" }).click();
  await page.getByRole("button", { name: "Delete line" }).first().click();
  await expect(page.getByLabel("Edit ingredient")).toHaveCount(1);
  await expect(page.getByLabel("Edit ingredient")).toHaveValue("250 g corn");
});
