import { writeRecipeFile } from "@recipe-writer/core/files";
import { seedKitchen, storedKitchen } from "./support/kitchen";
import { openRecipe, recipeFrom, storedRecipes } from "./support/recipes";
import { button } from "./support/road";
import { expect, test } from "./support/test";

const SOUP = "Crème\nServes 2\nIngredients:\n2 leeks\nSteps:\nSimmer the leeks until soft.";

test("a scale and a mark from two tabs at once are both kept", async ({ page, context }) => {
  await openRecipe(page, recipeFrom(SOUP));
  const tab = await context.newPage();
  await tab.goto(page.url());
  await button(tab, "Mark as tested").waitFor();
  // Slow writes make sure that the two saves overlap.
  for (const one of [page, tab]) {
    await one.evaluate(() => {
      const { createWritable } = FileSystemFileHandle.prototype;
      FileSystemFileHandle.prototype.createWritable = async function () {
        await new Promise((resolve) => setTimeout(resolve, 1_000));
        return createWritable.call(this);
      };
    });
  }
  await Promise.all([button(page, "More servings").click(), button(tab, "Mark as tested").click()]);
  await expect.poll(() => storedRecipes(page)).toMatchObject([{ servings: 3, tested: true }]);
});

test("each tab follows the other's kitchen, and overwrites none of it", async ({
  page,
  context,
}) => {
  await seedKitchen(page, ["apples", "beans", "cheese"]);
  const tab = await context.newPage();
  for (const one of [page, tab]) await one.goto("/kitchen");
  await button(tab, "Delete apples").waitFor();

  await button(page, "Delete apples").click();
  await expect(button(tab, "Delete apples")).toBeHidden();
  await button(tab, "Delete beans").click();
  await expect(button(page, "Delete beans")).toBeHidden();
  expect(await storedKitchen(page)).toEqual(["cheese"]);
});

test("a file in Latin-1 is refused with the cause", async ({ page }) => {
  await page.goto("/settings");
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Open a recipe file").click();
  const buffer = Buffer.from(writeRecipeFile(recipeFrom(SOUP)), "latin1");
  await (await chooser).setFiles({ name: "creme.recipe", mimeType: "text/plain", buffer });
  await expect(page.getByText(/is not UTF-8/)).toBeVisible();
  expect(await storedRecipes(page)).toEqual([]);
});
