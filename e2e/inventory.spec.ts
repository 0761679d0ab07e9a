import type { Page } from "@playwright/test";
import { fillStorage, seedKitchen, storedKitchen } from "./support/kitchen";
import { expect, test } from "./support/test";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const field = (page: Page) => page.getByLabel("Add to your kitchen");
const heading = (page: Page, name: string) => page.getByRole("heading", { name });

const openKitchen = async (page: Page, names: string[], daysAgo = 0) => {
  await seedKitchen(page, names, daysAgo);
  await page.goto("/kitchen");
};

test("typed items are read, shelved, merged and kept", async ({ page }) => {
  await page.goto("/kitchen");
  await expect(page.getByText("Your kitchen is empty. Add what you have.")).toBeVisible();
  await field(page).pressSequentially("2 peach\n");
  await expect(field(page)).toHaveValue("");
  await expect(field(page)).toBeFocused();
  await field(page).pressSequentially("3 peaches\nRed lentils 500g\nfrying pan\n");

  await page.reload();
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "Fruit and veg (1)",
    "Pasta, rice and grains (1)",
    "Tools (1)",
  ]);
  await expect(button(page, "Edit peach (5)")).toBeVisible();
  await expect(button(page, "Edit Red lentils (500 g)")).toBeVisible();
});

test("an empty kitchen offers staples to tick", async ({ page }) => {
  await page.goto("/kitchen");
  await page.getByRole("checkbox", { name: "salt" }).click();
  await page.getByRole("checkbox", { name: "olive oil" }).click();
  await button(page, "Stock 2 ticked").click();
  expect(await storedKitchen(page)).toEqual(["salt", "olive oil"]);
});

test("what to use soon comes first, and what has run out can go on the shopping list", async ({
  page,
}) => {
  await openKitchen(page, ["rice", "spinach", "0 eggs"], 4);
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "Use soon (1)",
    "Pasta, rice and grains (1)",
    "Run out (1)",
  ]);
  await button(page, "Put eggs on the shopping list").click();
  await button(page, "Shopping list").click();
  await expect(page.getByRole("checkbox", { name: "eggs" })).toBeVisible();
});

test("old perishables are reviewed together, with Undo", async ({ page }) => {
  await openKitchen(page, ["rice", "spinach", "milk"], 12);
  await button(page, "Review").click();
  await page.getByRole("checkbox", { name: "milk" }).click();
  await button(page, "Keep 1, mark 1 run out").click();
  await expect(button(page, "Edit spinach, run out")).toBeVisible();
  await expect(button(page, "Review")).toBeHidden();
  await button(page, "Undo").click();
  await expect(page.getByText("2 things may be past their best")).toBeVisible();
});

test("quantity, unit and kind can be corrected", async ({ page }) => {
  await openKitchen(page, ["spider"]);
  await button(page, "Edit spider").click();
  await page.getByLabel("Quantity").fill("lots");
  await button(page, "Save").click();
  await expect(page.getByText("Use a number")).toBeVisible();

  await page.getByLabel("Quantity").fill("2");
  await page.getByLabel("Unit").fill("sets");
  await page.getByRole("radio", { name: "Tool" }).click();
  await button(page, "Save").click();
  await expect(heading(page, "Tools (1)")).toBeVisible();
  expect(await storedKitchen(page)).toEqual(["spider (2 sets)"]);
});

test("closing an edited item asks first, and an untouched one just closes", async ({ page }) => {
  await openKitchen(page, ["rice"]);
  await button(page, "Edit rice").click();
  await button(page, "Close").click();
  await expect(page.getByLabel("Quantity")).toBeHidden();

  await button(page, "Edit rice").click();
  await page.getByLabel("Quantity").fill("2");
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await expect(button(page, "Discard")).toBeHidden();
  await expect(page.getByLabel("Quantity")).toHaveValue("2");

  await button(page, "Close").click();
  await button(page, "Discard").click();
  await button(page, "Edit rice").click();
  await expect(page.getByLabel("Quantity")).toHaveValue("");
});

test("two foods that also name one can be taken apart", async ({ page }) => {
  await page.goto("/kitchen");
  await field(page).pressSequentially("flour, rice\n");
  await expect(button(page, "Edit flour (rice)")).toBeVisible();
  await button(page, "Add as two").click();
  expect(await storedKitchen(page)).toEqual(["flour", "rice"]);
});

test("a swipe or the button deletes, and Undo brings the item back", async ({ page }) => {
  await openKitchen(page, ["6 eggs", "milk", "rice"]);
  await button(page, "Delete eggs").click();
  await expect(heading(page, "Dairy, eggs and chilled (1)")).toBeVisible();
  await button(page, "Undo").click();
  await expect(button(page, "Edit eggs (6)")).toBeVisible();

  const swipe = async (name: string, distance: number) => {
    const { y = 0 } = (await button(page, `Edit ${name}`).boundingBox()) ?? {};
    await page.mouse.move(300, y + 20);
    await page.mouse.down();
    await page.mouse.move(300 - distance, y + 20, { steps: 12 });
    // A row that is let go while still moving is flung.
    await page.waitForTimeout(200);
    await page.mouse.up();
  };
  await swipe("rice", 40);
  await swipe("milk", 220);
  await expect(page.getByText("Deleted milk")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await storedKitchen(page)).toEqual(["rice", "eggs (6)"]);
  await expect(button(page, "Edit rice")).toBeInViewport({ ratio: 1 });
});

test("search finds an item by another of its names", async ({ page }) => {
  await openKitchen(page, ["spring onions", "milk"]);
  await page.getByLabel("Search your kitchen").fill("scallion");
  await expect(button(page, /^Edit/).filter({ visible: true })).toHaveText(["spring onions"]);
  await page.getByLabel("Search your kitchen").fill("tofu");
  await button(page, "Clear search").click();
  await expect(button(page, "Edit milk")).toBeVisible();
});

test("what cannot be stored stays in the field", async ({ page }) => {
  await page.goto("/kitchen");
  await field(page).fill("6 eggs");
  await fillStorage(page);
  await button(page, "Add").click();
  await expect(page.getByText("Couldn't save.")).toBeVisible();
  await expect(field(page)).toHaveValue("6 eggs");
});

test("two tabs do not lose each other's items", async ({ page, context }) => {
  await page.goto("/kitchen");
  await field(page).waitFor();
  const other = await context.newPage();
  await other.goto("/kitchen");
  await field(other).pressSequentially("milk\n");
  await field(page).pressSequentially("rice\n");
  expect(await storedKitchen(page)).toEqual(["milk", "rice"]);
});

test("a toast that slides away takes no tap meant for the button under it", async ({ page }) => {
  await page.goto("/kitchen");
  await page.getByLabel("Add to your kitchen").fill("eggs");
  const addButton = page.getByRole("button", { name: "Add", exact: true });
  await addButton.click();
  await page.getByRole("button", { name: "Undo" }).hover();
  await page.mouse.move(0, 0);

  const framesCovered = await addButton.evaluate(async (button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    let covered = 0;
    while (document.querySelector("[data-sonner-toast]")) {
      if (!button.contains(document.elementFromPoint(x + width / 2, y + height / 2))) covered++;
      await new Promise(requestAnimationFrame);
    }
    return covered;
  });
  expect(framesCovered).toBe(0);
});
