import type { Page } from "@playwright/test";
import { SAMPLES } from "@recipe-writer/core/samples";
import type { ScriptedModel } from "@recipe-writer/writer/testing";
import { seedKitchen } from "./kitchen";
import { recipeFrom, seedRecipes, writeFiles } from "./recipes";

const LONG_TITLE =
  "Grandmother's slow-baked Donaudampfschifffahrtskapitänskuchen with brown butter and plums";

/** Walks through every screen and its main states, calling `look` at each. */
export const tour = async (
  page: Page,
  model: ScriptedModel,
  look: (name: string) => Promise<void>,
) => {
  const button = (name: string | RegExp) => page.getByRole("button", { name, exact: true }).last();
  const tap = (name: string | RegExp) => button(name).click();
  const see = async (name: string, words: string | RegExp) => {
    await page.getByText(words).filter({ visible: true }).first().waitFor();
    await look(name);
  };

  await page.goto("/");
  await see("library-empty", "No recipes yet");
  await tap("Kitchen");
  await see("kitchen-empty", "Your kitchen is empty");
  await page.goto("/shopping");
  await see("shopping-empty", "Nothing on your list");

  await seedKitchen(page, ["2 eggs", "spinach", "scallions", "olive oil", "rice 1 kg", "saucepan"]);
  await seedRecipes(page, recipeFrom(SAMPLES[1] ?? "", { title: LONG_TITLE, tested: true }));
  await writeFiles(page, { "broken.recipe": "{" });
  await page.goto("/kitchen");
  await see("kitchen", "scallions");
  await tap(/^Edit eggs/);
  await see("kitchen-item", "Quantity");
  await tap("Close");
  await page.getByLabel("Add to your kitchen").fill("# Fridge\n- 6 eggs\n- jam\nTo buy: milk");
  await tap("Add");
  await see("kitchen-review", "Edit text");

  await page.goto("/new");
  await page.getByRole("switch", { name: "Use my kitchen" }).click();
  await see("new-recipe", "scallions");
  await page.getByRole("switch", { name: "Use my kitchen" }).click();
  await page.getByRole("textbox", { name: "Dish" }).fill("fried rice");
  await tap("Suggest");
  await see("suggestions", /^Classic/);
  model.queue("write", { holdAfterLines: 5 });
  await tap(/^Classic/);
  await see("writing", "4 eggs");
  model.release();
  await see("recipe", "Not tested, written by AI");

  const toBuy = page.getByRole("tab", { name: /To buy/ });
  const hasTabs = await toBuy.isVisible();
  if (hasTabs) await toBuy.click();
  await see("to-buy", "Running short");
  await tap("Add to shopping list");
  if (hasTabs) await page.getByRole("tab", { name: "Recipe" }).click();

  await tap("Mark as tested");
  await see("just-marked", "You cooked it");
  await page.getByRole("radio", { name: "Needs changes" }).click();
  await tap("Add a note");
  await page.getByLabel("Private note").fill("The rice needed five more minutes, and more salt");
  await see("note", "It is never shared");
  await tap("Save");
  await see("verdict", "Fix it from my note");
  await tap("Did you change anything?");
  await see("correction", "Tap each line");
  await tap("Done");
  await tap("Used these up?");
  await see("used-up", "Update kitchen");
  await tap("Skip");
  await tap("Done");
  await see("needs-changes", "Cooked once");
  await tap("Edit");
  await tap(/^200 g rice/);
  await page.getByLabel("Edit ingredient").fill("250 g rice");
  await see("editing", "Cancel");
  await tap("Save");
  await tap("Done editing");
  await tap(/changed since/);
  await see("history", "Since it was cooked");
  await tap("Go back");

  await tap("Share");
  await see("share", "PDF");
  await tap("Close");
  await tap("Change");
  await page.getByLabel("What would you like to change?").fill("make it fresher");
  await tap("Send");
  await see("change", "Accept");
  await tap("Accept");
  await button("Accept").waitFor({ state: "hidden" });
  await tap("Cook");
  await see("cooking-last-time", "Last time");
  await tap(/^Start timer/);
  await see("cooking", /^(10:00|9:\d\d)$/);

  await page.goto("/");
  await see("library", "1 file was skipped");
  await tap("Sort");
  await page.getByRole("radio", { name: "Fewest to buy" }).click();
  await page.getByRole("checkbox", { name: "Tested" }).click();
  await see("library-sorted", "recipes, fewest to buy");
  await page.getByRole("checkbox", { name: "Can cook now" }).click();
  await see("library-nothing", "Nothing to cook without shopping");
  await tap("Shopping list");
  // Until the list covers it, the first checkbox is one of the Library's filters.
  await button("Done shopping").waitFor();
  await page.getByRole("checkbox").first().click();
  await see("shopping", "Done shopping");

  await page.goto("/settings");
  await page.getByRole("checkbox", { name: "Dairy" }).click();
  await see("settings-rules", "We don't eat");
  await page.goto("/");
  await tap(/^Grandmother/);
  await see("recipe-long-title", "Has dairy");
  await tap("Cook");
  while (!(await button("Done").isVisible())) await tap("Next");
  await tap("Cooked it again");
  await page.getByRole("radio", { name: "Didn't work" }).click();
  await see("cooking-marked", "Didn't work · Tested");

  for (const [name, path, words] of [
    ["samples", "/samples", "Red lentil dal"],
    ["import", "/add-from-web", /address/i],
    ["import-draft", `/add-from-web?${new URLSearchParams({ text: SAMPLES[2] ?? "" })}`, "Steps"],
    ["by-hand", "/by-hand", "Servings"],
    ["new-recipe-rules", "/new", /No dairy/i],
    ["settings", "/settings", "Imperial"],
    ["no-recipe", "/recipe/none", "Couldn't open this recipe"],
    ["no-page", "/nowhere", "There is no such page"],
    ["unsupported", "/new?onDeviceAi=unsupported", "doesn't support on-device AI"],
  ] as const) {
    await page.goto(path);
    await see(name, words);
  }
};
