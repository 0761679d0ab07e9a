import type { Page } from "@playwright/test";
import { seedKitchen, storedKitchen } from "./support/kitchen";
import { openRecipe, recipeFrom, storedRecipes } from "./support/recipes";
import { button, cards, suggestFriedRice } from "./support/road";
import { tapQuickly, tapTwice } from "./support/taps";
import { expect, test } from "./support/test";

const openSupper = (page: Page) =>
  openRecipe(
    page,
    recipeFrom(
      "Supper\nServes 2\nIngredients:\n1 lemon\n2 limes\n3 pears\nSteps:\n1. Slice it all.\n2. Toss well.\n3. Serve cold.",
    ),
  );
const openToBuy = async (page: Page) => {
  await openSupper(page);
  await page.getByRole("tab", { name: /^To buy/ }).click();
};

test.describe("two quick taps are one action", () => {
  test("on a bin", async ({ page }) => {
    await seedKitchen(page, ["apples", "beans", "cheese"]);
    await page.goto("/kitchen");
    await tapTwice(page.getByRole("button", { name: /^Delete / }).first());
    expect(await storedKitchen(page)).toHaveLength(2);
  });

  test("on Need it anyway", async ({ page }) => {
    await seedKitchen(page, ["lemons", "limes", "pears"]);
    await openToBuy(page);
    await page.getByRole("button", { name: /^In your kitchen/ }).click();
    const need = page.getByRole("button", { name: /^Need it anyway/ });
    await tapTwice(need.first());
    await expect(need).toHaveCount(2);
  });

  test("on the Next that turns into Done", async ({ page }) => {
    await openSupper(page);
    await button(page, "Cook").click();
    await button(page, "Next").click();
    await tapTwice(button(page, "Next"));
    await expect(page.getByText("Step 3 of 3")).toBeVisible();
  });

  test("on Retry, and on Cancel", async ({ page, model }) => {
    model.queue("write", { cutAfterLines: 5 }, { holdAfterLines: 4 });
    await suggestFriedRice(page);
    await cards(page).first().click();
    await tapTwice(button(page, "Retry"));
    await expect(page.getByText(/olive oil/).first()).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await tapTwice(button(page, "Cancel"));
    await expect(button(page, "Stop")).toBeVisible();
  });

  test("on a sample's Add", async ({ page }) => {
    await page.goto("/samples");
    await tapTwice(page.getByRole("button", { name: /^Add: / }).first());
    await expect(page.getByRole("button", { name: /^Add again: / })).toBeEnabled();
    expect(await storedRecipes(page)).toHaveLength(1);
  });

  test("on a button whose dialog a tap outside would close", async ({ page }) => {
    await openSupper(page);
    await tapTwice(button(page, "Share"));
    await expect(page.getByRole("dialog")).toBeVisible();
  });
});

test.describe("quick taps that are meant all count", () => {
  test("on the servings stepper", async ({ page }) => {
    await openSupper(page);
    await tapQuickly(...Array(4).fill(button(page, "More servings")));
    await expect(page.getByText("3 lemons")).toBeVisible();
  });

  test("down the rows of a list", async ({ page }) => {
    await openToBuy(page);
    const rows = page.getByRole("checkbox");
    await tapQuickly(rows.nth(0), rows.nth(1), rows.nth(2));
    expect(await storedKitchen(page)).toHaveLength(3);
  });
});
