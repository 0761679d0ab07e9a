import type { Page } from "@playwright/test";
import { openRecipe, recipeFrom, storedRecipes } from "./support/recipes";
import { button, cards, seedStored, usedToday } from "./support/road";
import { expect, test } from "./support/test";

const SALAD = `Title: Pesto salad
Serves 2
Ingredients:
- 450 g tomatoes
- 2 tbsp pesto
- 1 tbsp zingy house dressing
Tools:
- bowl
Steps:
1. Toss the tomatoes with the pesto and the dressing.`;

const adding = (line: string, step: string) =>
  `${SALAD.replace("Tools:", `- ${line}\nTools:`)}\n2. ${step}`;

const chip = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });

const seedSettings = (page: Page, fields: object) =>
  seedStored(
    page,
    "settings",
    JSON.stringify({
      version: 1,
      value: { storage: "device", aiSource: "server", ownKeyRef: "", units: "metric", ...fields },
    }),
  );

const ask = async (page: Page, request: string) => {
  await button(page, "Change").click();
  await page.getByRole("textbox", { name: "What would you like to change?" }).fill(request);
};

test("We don't eat keeps diets, allergens and named foods, and flags a recipe", async ({
  page,
}) => {
  await page.goto("/settings");
  await chip(page, "Nuts").click();
  const field = page.getByRole("textbox", { name: "Any other food" });
  await field.press("Enter");
  await expect(page.getByText("Type the name of a food")).toBeVisible();
  await field.fill("Tomatoes, eggs and zorblax");
  await field.press("Enter");
  await expect(field).toHaveValue("");

  await page.reload();
  await expect(chip(page, "Nuts")).toBeChecked();
  await expect(chip(page, "Egg")).toBeChecked();
  await expect(page.getByText(/caught only where a line names it: zorblax/)).toBeVisible();
  await button(page, "Remove zorblax").click();
  await expect(page.getByText(/caught only where/)).toBeHidden();

  const recipe = recipeFrom(SALAD);
  await openRecipe(page, recipe);
  await expect(page.getByText("Has nuts").first()).toBeVisible();
  await expect(page.getByText("Has tomatoes").first()).toBeVisible();
  await expect(page.getByText(/allergens are in: zingy house dressing\./)).toBeVisible();
  await expect(page.getByText(/\bsafe\b/i)).toHaveCount(0);
  expect(await storedRecipes(page)).toEqual([recipe]);

  await page.getByRole("tab", { name: /To buy/ }).click();
  await expect(page.getByRole("checkbox", { name: /pesto.*Has nuts/ })).toBeVisible();
});

test("a household size and the rules in force travel with a request", async ({ page, model }) => {
  const kinds = ["Pea", "Carrot", "Leek", "Ginger", "Sesame"];
  model.queue(
    "suggest",
    kinds.map((kind, at) => `${at + 1}. ${kind} fried rice: In one pan.`).join("\n"),
  );
  await page.goto("/settings");
  await chip(page, "Sesame").click();
  for (let tap = 0; tap < 3; tap++) await button(page, "More people").click();
  await expect(page.getByText("3 people")).toBeVisible();

  await page.goto("/new");
  await page.getByRole("textbox", { name: "Dish" }).fill("fried rice, my son has a nut alergy");
  await expect(chip(page, "No nuts")).toBeChecked();
  await chip(page, "No sesame").click();
  const sent = page.waitForRequest("**/suggest");
  await button(page, "Suggest").click();
  expect((await sent).postDataJSON()).toMatchObject({
    rules: ["sesame"],
    waivedRules: ["sesame"],
    servings: 3,
  });
  await expect(cards(page)).toHaveCount(5);
});

test("the Change sheet flags an unchanged line, and shows its diff in the cook's units", async ({
  page,
  model,
}) => {
  await seedSettings(page, { rules: ["nuts"], units: "imperial" });
  model.queue("change", adding("450 g cucumber", "Stir in the cucumber."));
  await openRecipe(page, recipeFrom(SALAD));
  await ask(page, "add cucumber");
  await expect(chip(page, "No nuts")).toBeChecked();
  await button(page, "Send").click();

  const sheet = page.getByRole("dialog");
  await expect(sheet.getByRole("listitem", { name: "Added: 16 oz cucumber" })).toBeVisible();
  await expect(sheet.getByRole("list", { name: "Still has what you don't eat" })).toHaveText(
    /2 tbsp pesto\s*Has nuts$/,
  );
});

test("a change that would break a saved rule is refused for free, unless it is switched off", async ({
  page,
  model,
}) => {
  await seedSettings(page, { rules: ["dairy"] });
  const reply = adding("50 g feta", "Scatter the feta over the top.");
  model.queue("change", reply, reply, reply);
  await openRecipe(page, recipeFrom(SALAD));
  await ask(page, "add feta");
  await button(page, "Send").click();
  await expect(page.getByText("That would add feta, against your rule “No dairy”")).toBeVisible();
  expect(await usedToday(page, "change")).toBe(0);

  await chip(page, "No dairy").click();
  await button(page, "Retry").click();
  await expect(page.getByRole("listitem", { name: "Added: 50 g feta" })).toBeVisible();
});

test("an imported draft is flagged, and saved as it came", async ({ page }) => {
  await seedSettings(page, { rules: ["vegetarian"] });
  await page.goto("/add-from-web");
  await button(page, "Paste text instead").click();
  await page
    .getByRole("textbox", { name: /Recipe text/ })
    .fill(adding("2 anchovies", "Add the anchovies."));
  await button(page, "Sort text").click();
  await expect(page.getByText("Not vegetarian").first()).toBeVisible();
  await button(page, "Save").click();
  await expect.poll(async () => JSON.stringify(await storedRecipes(page))).toContain("anchovies");
});
