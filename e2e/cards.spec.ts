import type { Page } from "@playwright/test";
import { seedKitchen } from "./support/kitchen";
import { storedRecipes } from "./support/recipes";
import { button, cards, seedStored, suggestFriedRice, usedToday } from "./support/road";
import { expect, test } from "./support/test";

const RECIPE_URL = /\/recipe\//;
const SETTINGS = { storage: "device", aiSource: "server", ownKeyRef: "", units: "metric" };

const shownCards = (page: Page) => cards(page).filter({ visible: true });
const lastIdeas = (page: Page) => page.getByRole("button", { name: /^Last ideas/ });

const suggest = async (page: Page, dish: string) => {
  await page.getByRole("textbox", { name: "Dish" }).fill(dish);
  await button(page, "Suggest").click();
};

/** Answers in the backend's place, with these events. */
const answerWith = (page: Page, path: string, ...events: object[]) =>
  page.route(path, (route) =>
    route.fulfill({
      contentType: "text/event-stream",
      body: events.map((event, at) => `id: ${at + 1}\ndata: ${JSON.stringify(event)}\n\n`).join(""),
    }),
  );

test("a card can be taken before the rest are written, and is kept", async ({ page, model }) => {
  model.queue("suggest", { holdAfterLines: 2 });
  await page.goto("/new");
  await suggest(page, "fried rice");
  await expect(cards(page)).toHaveCount(2);
  await expect(button(page, "Decide for me")).toBeDisabled();
  await cards(page).first().click();

  await expect(page).toHaveURL(RECIPE_URL);
  expect([model.requests[0].abandoned, await usedToday(page, "suggest")]).toEqual([true, 1]);
  await button(page, "Other ideas").click();
  await expect(shownCards(page)).toHaveCount(2);
});

test("a card shows its picture, time, and foods to hand and to buy", async ({ page }) => {
  const card = { title: "Shakshuka", description: "", minutes: 28, needs: ["egg", "feta"] };
  await answerWith(page, "/suggest", { type: "card", card });
  await seedKitchen(page, ["eggs"]);
  await page.goto("/new");
  await suggest(page, "shakshuka");

  await expect(cards(page).locator("img")).toBeVisible();
  await expect(cards(page)).toContainText(/About 30 min.*Uses your egg.*To buy: feta/);
  await expect(button(page, "Retry")).toBeVisible();
  expect(await usedToday(page, "icon")).toBe(0);
});

test("after Back from a written recipe the cards are a tap away, and its own opens it", async ({
  page,
}) => {
  await suggestFriedRice(page);
  await cards(page).first().click();
  await expect(page).toHaveURL(RECIPE_URL);
  await expect(page.getByText(/About \d+ min/).filter({ visible: true })).toBeVisible();
  await button(page, "Go back").click();
  await lastIdeas(page).click();

  await expect(shownCards(page)).toHaveCount(5);
  await shownCards(page).filter({ hasText: "In your Library" }).click();
  await expect(page).toHaveURL(RECIPE_URL);
  expect([(await storedRecipes(page)).length, await usedToday(page, "write")]).toEqual([1, 1]);
});

test("the cards survive a write that fails after Notify me", async ({ page, model }) => {
  model.queue("write", { holdAfterLines: 4, cutAfterLines: 5 });
  await suggestFriedRice(page);
  await cards(page).first().click();
  await button(page, "Notify me").click();
  await expect(lastIdeas(page)).toBeVisible();
  model.release();
  await button(page, "Quick fried rice: Couldn't be written").click();
  await button(page, "Choose another").click();
  await expect(shownCards(page)).toHaveCount(5);
});

test("the cards survive a new Suggest that fails, and keep their own wish", async ({
  page,
  model,
}) => {
  await suggestFriedRice(page);
  await button(page, "Go back").click();
  model.queue("suggest", { status: 402 });
  await suggest(page, "soup");
  await expect(page.getByRole("alert")).toContainText("The recipe server's model couldn't finish");
  await expect(page.getByText("Earlier ideas for “fried rice”")).toBeVisible();

  const write = page.waitForRequest("/write");
  await shownCards(page).last().click();
  expect((await write).postDataJSON().query).toBe("fried rice");
});

test("one tap on a wish asks, with what was typed and the cook's rules", async ({ page }) => {
  const value = { ...SETTINGS, units: "imperial", household: 3, rules: ["sesame"] };
  await seedStored(page, "settings", JSON.stringify({ version: 1, value }));
  await page.goto("/new");
  await page.getByRole("textbox", { name: "Dish" }).fill("rice, no nuts");
  await expect(page.getByRole("checkbox", { name: "No nuts" })).toBeChecked();
  await page.getByRole("checkbox", { name: "No sesame" }).click();

  const calls = Promise.all(["/suggest", "/write"].map((path) => page.waitForRequest(path)));
  await button(page, "Quick dinner").click();
  await cards(page).first().click();
  for (const call of await calls) {
    expect(call.postDataJSON()).toMatchObject({
      query: "rice, no nuts; quick dinner",
      rules: ["sesame"],
      waivedRules: ["sesame"],
      units: "imperial",
      servings: 3,
    });
  }
});

test("a write that is ruled out names the food, and costs nothing", async ({ page }) => {
  const error = { code: "ruled_out", message: "It kept adding walnuts" };
  await answerWith(page, "/write", { type: "line", text: "Serves 2" }, { type: "error", error });
  await suggestFriedRice(page);
  await cards(page).first().click();
  await expect(page.getByRole("alert")).toContainText(/walnuts.*didn't count/);
  expect([await storedRecipes(page), await usedToday(page, "write")]).toEqual([[], 0]);
});
