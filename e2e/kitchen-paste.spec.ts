import type { Page } from "@playwright/test";
import { fillStorage, seedKitchen, storedKitchen } from "./support/kitchen";
import { expect, test } from "./support/test";

const LIST = "# Fridge\n- 6 eggs\n- jam\nTools: wok\nTo buy: milk, candles";

const tap = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click();
const field = (page: Page) => page.getByLabel("Add to your kitchen");
const row = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });

const paste = async (page: Page, text: string) => {
  await page.goto("/kitchen");
  await field(page).fill(text);
  await tap(page, "Add");
};

test("a list is reviewed before it is added, and Undo takes it all back", async ({ page }) => {
  await seedKitchen(page, ["1 l milk"]);
  await paste(page, LIST);
  await expect(row(page, "eggs, 6")).toBeChecked();
  await expect(row(page, "milk")).not.toBeChecked();
  await expect(row(page, "Fridge")).not.toBeChecked();
  expect(await storedKitchen(page)).toEqual(["milk (1 l)"]);

  await row(page, "jam").click();
  await tap(page, "Add 2 items");
  await expect(page.getByText("Added 2 items. Marked 1 item as run out")).toBeVisible();
  await expect(field(page)).toHaveValue("");
  expect(await storedKitchen(page)).toEqual([
    expect.stringMatching(/^milk \(0/),
    "eggs (6)",
    "wok",
  ]);

  await tap(page, "Undo");
  await expect.poll(() => storedKitchen(page)).toEqual(["milk (1 l)"]);
});

test("what the list seemed to lack can be ticked, and going back keeps the text", async ({
  page,
}) => {
  await paste(page, "- [x] rice\n- [ ] 2 lemons");
  await tap(page, "Edit text");
  await expect(field(page)).toHaveValue("- [x] rice\n- [ ] 2 lemons");
  await tap(page, "Add");
  await row(page, "lemons, 2").click();
  await tap(page, "Add 2 items");
  await expect.poll(() => storedKitchen(page)).toEqual(["rice", "lemons (2)"]);
});

test("a failed save says so and keeps the review, and a reload returns to the kitchen", async ({
  page,
}) => {
  await paste(page, "rice, leeks");
  await fillStorage(page);
  await tap(page, "Add 2 items");
  await expect(page.getByRole("alert")).toBeVisible();
  await expect(row(page, "leeks")).toBeChecked();
  await page.reload();
  await expect(page).toHaveURL(/\/kitchen$/);
});
