import { button, editLine, shown } from "./support/controls";
import { openRecipe, recipeFrom, seedRecipes, storedRecipes } from "./support/recipes";
import { expect, test } from "./support/test";

const pilaf = () =>
  recipeFrom(
    "Pilaf\nServes 2\nIngredients:\n200 g rice\n1 onion\nSteps:\nFry the onion.\nAdd the rice.",
  );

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

test("a heading is typed, and a line is moved under it", async ({ page }) => {
  await openRecipe(page, pilaf());
  await button(page, "Edit").click();
  await button(page, "Add ingredient").click();
  await page.getByRole("textbox").fill("For the topping:");
  await button(page, "Save").click();
  await button(page, /^1 onion/).click();
  await button(page, "Move down").click();
  await expect(button(page, "Move down")).toBeDisabled();
  await button(page, "Cancel").click();
  await button(page, "Done editing").click();

  await expect(page.getByRole("heading", { name: "For the topping" })).toBeVisible();
  expect((await storedRecipes(page))[0].ingredients).toMatchObject([
    { name: "rice" },
    { name: "onion", group: "For the topping" },
  ]);
});

test("ounces typed under Metric stay ounces, and under Imperial the editor shows them", async ({
  page,
}) => {
  const recipe = pilaf();
  await openRecipe(page, recipe);
  await editLine(page, "1 onion", "4 oz butter");
  await expect(shown(page, "4 oz butter")).toBeVisible();

  await page.goto("/settings");
  await page.getByRole("radio", { name: "Imperial" }).click();
  await page.goto(`/recipe/${recipe.id}`);
  await shown(page, "7 oz rice").click({ delay: 700 });
  await expect(page.getByRole("textbox")).toHaveValue("7 oz rice");
});

test("a deleted line is put back after the servings have changed", async ({ page }) => {
  await openRecipe(page, pilaf());
  await shown(page, "200 g rice").click({ delay: 700 });
  await button(page, "Delete line").click();
  await button(page, "More servings").click();
  await button(page, "Undo").click();
  await expect(shown(page, "300 g rice")).toBeVisible();
});
