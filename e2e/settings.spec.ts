import type { Page } from "@playwright/test";
import { type ScriptedModel, startScriptedModel } from "@recipe-writer/writer/testing";
import { openRecipe, readFiles, recipeFrom, seedRecipes, storedRecipes } from "./support/recipes";
import { test as base, expect } from "./support/test";

const KEY = "sk-own-5c1f0a7e";
const RICE = "Rice\nIngredients:\n450 g rice\nSteps:\n1. Boil the rice.";

const test = base.extend<{ provider: ScriptedModel }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  provider: async ({}, use) => {
    const provider = await startScriptedModel({ key: KEY });
    await use(provider);
    await provider.close();
  },
});

const testKey = async (page: Page, address: string, key: string) => {
  await page.goto("/settings");
  await page.getByRole("radio", { name: "Own key" }).click();
  await page.getByRole("radio", { name: "Other" }).click();
  await page.getByLabel("OpenAI-compatible address").fill(address);
  await page.getByLabel("Model").fill("scripted");
  await page.getByLabel("Key", { exact: true }).fill(key);
  await page.getByRole("button", { name: "Test" }).click();
};

/** Stands in for the system's folder picker, with a real folder. */
const offerCloudFolder = (page: Page) =>
  page.addInitScript(() =>
    Object.assign(window, {
      showDirectoryPicker: async () =>
        (await navigator.storage.getDirectory()).getDirectoryHandle("cloud", { create: true }),
    }),
  );

test("the own key reaches the provider, and no file, store, log or other request", async ({
  page,
  context,
  provider,
  model,
}) => {
  const elsewhere: string[] = [];
  context.on("console", (message) => elsewhere.push(message.text()));
  context.on("request", (request) => {
    if (request.url().startsWith(provider.url)) return;
    elsewhere.push(JSON.stringify([request.url(), request.headers(), request.postData()]));
  });

  await testKey(page, provider.url, KEY);
  await expect(page.getByText(/Key saved for 127/)).toBeVisible();
  await expect(page.getByLabel("Key", { exact: true })).toHaveValue("");
  await page.getByRole("button", { name: "Go back" }).click();
  await page.getByRole("button", { name: "New recipe" }).click();
  await page.getByRole("textbox").fill("soup");
  await page.getByRole("button", { name: "Suggest" }).click();
  await page.getByRole("button", { name: "Classic soup" }).click();
  await expect.poll(async () => (await storedRecipes(page))[0]?.iconPng).toBeTruthy();

  expect(provider.requests.map(({ kind }) => kind)).toEqual(["other", "suggest", "write"]);
  expect(model.requests).toEqual([]);
  expect(elsewhere.join()).not.toMatch(/\/(suggest|write|icon)"/);
  const kept = [
    await readFiles(page),
    await context.storageState({ indexedDB: true }),
    await page.evaluate(() => [{ ...sessionStorage }, history.state, location.href]),
    provider.requests.map(({ body }) => body),
  ];
  expect(JSON.stringify(kept)).toContain(provider.url);
  expect(JSON.stringify([kept, elsewhere])).not.toContain(KEY);
});

test("a wrong key is rejected and not saved", async ({ page, provider }) => {
  await testKey(page, provider.url, "sk-wrong");
  await expect(page.getByText("Key rejected")).toBeVisible();
  await expect(page.getByRole("button", { name: "Remove" })).toBeDisabled();
});

test("a provider that cannot be reached has not rejected the key", async ({ page }) => {
  const gone = await startScriptedModel();
  await gone.close();
  await testKey(page, gone.url, KEY);
  await expect(page.getByText("Couldn't reach the AI provider")).toBeVisible();
  await expect(page.getByLabel("Key", { exact: true })).toHaveValue(KEY);
});

test("Test waits for a connection, and Remove goes back to the app's server", async ({
  page,
  context,
  provider,
}) => {
  await testKey(page, provider.url, KEY);
  await page.getByText(/Key saved/).waitFor();
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByRole("button", { name: "Test" })).toBeDisabled();
  await page.getByRole("button", { name: "Remove" }).click();
  await expect(page.getByRole("radio", { name: "App server" })).toBeChecked();
});

test("units change what is shown, and not the file", async ({ page }) => {
  const recipe = recipeFrom(RICE);
  await page.goto("/settings");
  await page.getByRole("radio", { name: "Imperial" }).click();
  await openRecipe(page, recipe);
  await expect(page.getByText(/(oz|lb) rice/).first()).toBeVisible();
  expect(await storedRecipes(page)).toEqual([recipe]);
});

test("recipes move to the cloud drive, and fall back to the device when it is gone", async ({
  page,
}) => {
  await offerCloudFolder(page);
  await seedRecipes(page, recipeFrom(RICE));
  await page.goto("/settings");
  await page.getByRole("radio", { name: "Cloud drive" }).click();
  await expect(page.getByRole("radio", { name: "Cloud drive" })).toBeChecked();
  await expect.poll(() => storedRecipes(page)).toEqual([]);
  await page.getByRole("button", { name: "Go back" }).click();
  await expect(page.getByText("Rice", { exact: true })).toBeVisible();

  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry("cloud", { recursive: true }),
  );
  await page.goto("/samples");
  await page.getByRole("button", { name: "Add: Red lentil dal" }).click();
  await expect(page.getByText(/saved on the device/)).toBeVisible();
  await expect.poll(async () => (await storedRecipes(page))[0]?.iconPng).toBeTruthy();

  await page.goto("/settings");
  await page.getByRole("button", { name: "Reconnect" }).click();
  await expect(page.getByText("Your cloud drive isn't available")).toBeHidden();
  await expect.poll(() => storedRecipes(page)).toEqual([]);
});
