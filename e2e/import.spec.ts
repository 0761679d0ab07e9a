import type { Page } from "@playwright/test";
import { replyToError } from "../packages/api/src/http/errors";
import { startSite, TART_PAGE } from "../packages/api/src/import/testing/site";
import { createImportRoute } from "../packages/api/src/routes/import";
import { setDiskFull, storedRecipes } from "./support/recipes";
import { test as base, expect } from "./support/test";

const SOUP =
  "Leek soup\nServes 2\n\n2 leeks\n1 l stock\n\nSimmer the leeks in the stock in a saucepan.";
const UNREADABLE = "Couldn't read a recipe on this page";

const test = base.extend<{ site: Awaited<ReturnType<typeof startSite>> }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  site: async ({}, use) => {
    const site = await startSite(({ url }, response) =>
      response.end(url === "/tart" ? TART_PAGE : "<p>Hello</p>"),
    );
    await use(site);
    await site.close();
  },
});

/** The backend rightly refuses a site on loopback, so the same route is run with that one address allowed. */
const allowLoopback = (page: Page) => {
  const importer = createImportRoute({ allowsAddress: (address) => address === "127.0.0.1" });
  importer.onError(
    replyToError(
      () => new Date(),
      () => {},
    ),
  );
  return page.route("**/import?*", async (route) => {
    const response = await importer.request(route.request().url());
    await route.fulfill({ status: response.status, json: await response.json() });
  });
};

const share = (page: Page, shared: Record<string, string>) =>
  page.goto(`/add-from-web?${new URLSearchParams(shared)}`);
const tap = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click();
const section = (page: Page, name: string) => page.getByRole("group", { name });

test("check 10: a shared page becomes a draft in three parts, and Save makes a file", async ({
  page,
  site,
}) => {
  await allowLoopback(page);
  await share(page, { url: `${site.url}/tart` });
  await expect(section(page, "Ingredients")).toContainText("200 g flour");
  await expect(section(page, "Tools")).toContainText("tart tin");
  await expect(section(page, "Steps")).toContainText("Brush it over the plums.");
  expect(await storedRecipes(page)).toEqual([]);

  await page.getByRole("button", { name: "Save" }).dblclick();
  await expect(page).toHaveURL(/\/recipe\//);
  await expect
    .poll(() => storedRecipes(page))
    .toMatchObject([
      {
        title: "Plum tart",
        servings: 6,
        source: "web",
        sourceUrl: `${site.url}/tart`,
        tested: false,
      },
    ]);
});

test("a page with no recipe offers pasting, and the text can be corrected", async ({
  page,
  site,
}) => {
  await allowLoopback(page);
  await page.goto("/add-from-web");
  await page.getByLabel("Web address").fill("leek soup");
  await tap(page, "Read page");
  await expect(page.getByText("Enter a web address")).toBeVisible();
  await page.getByLabel("Web address").fill(site.url);
  await tap(page, "Read page");
  await expect(page.getByText(UNREADABLE)).toBeVisible();

  await tap(page, "Paste text instead");
  await page.getByLabel("Recipe text").fill("2 leeks\n1 l stock");
  await tap(page, "Sort text");
  await expect(page.getByText("Couldn't find any steps")).toBeVisible();
  await page.getByLabel("Recipe text").fill(SOUP);
  await tap(page, "Sort text");
  await expect(section(page, "Tools")).toContainText("saucepan");
  await tap(page, "Edit text");
  await expect(page.getByLabel("Recipe text")).toHaveValue(SOUP);
});

test("text pasted after a failed address is saved as pasted, with no source", async ({
  page,
  site,
}) => {
  await allowLoopback(page);
  await share(page, { url: site.url });
  await tap(page, "Paste text instead");
  await page.getByLabel("Recipe text").fill(SOUP);
  await tap(page, "Sort text");
  await tap(page, "Save");
  const origins = async () =>
    (await storedRecipes(page)).map(({ source, pasted, sourceUrl }) => [source, pasted, sourceUrl]);
  await expect.poll(origins).toEqual([["manual", true, undefined]]);
});

test("a page's text keeps its address while it is corrected", async ({ page, site }) => {
  await allowLoopback(page);
  await share(page, { url: `${site.url}/tart` });
  await tap(page, "Edit text");
  const text = page.getByLabel("Recipe text");
  await text.fill((await text.inputValue()).replace("200 g", "250 g"));
  await tap(page, "Sort text");
  await tap(page, "Save");
  await expect.poll(() => storedRecipes(page)).toMatchObject([{ sourceUrl: `${site.url}/tart` }]);
});

test("the draft shows what was left out, and puts a line back", async ({ page }) => {
  await share(page, { text: `Print\n${SOUP}\nSave for later` });
  await expect(page.getByText("2 lines left out")).toBeVisible();
  await expect(section(page, "Steps")).not.toContainText("Save for later");
  await tap(page, "Put back: Save for later");
  await tap(page, "As a step");
  await expect(section(page, "Steps")).toContainText("Save for later");
  await tap(page, "Put back: Print");
  await tap(page, "As a tool");
  await tap(page, "Undo: Print");
  await tap(page, "Save");
  await expect
    .poll(() => storedRecipes(page))
    .toMatchObject([{ tools: ["saucepan"], steps: [{}, { text: "Save for later" }] }]);
});

test("the draft flags a line that breaks the cook's rules, and keeps it", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("checkbox", { name: "Nuts", exact: true }).click();
  await share(page, { text: SOUP.replace("2 leeks", "2 leeks\n50 g walnuts") });
  await expect(section(page, "Ingredients")).toContainText("50 g walnutsHas nuts");
});

test("the real backend asks nothing of a site on this machine", async ({ page, site }) => {
  await share(page, { url: `${site.url}/tart` });
  await expect(page.getByText(UNREADABLE)).toBeVisible();
  expect(site.asked).toEqual([]);
});

test("offline, pages cannot be read but text can be pasted", async ({ page, context }) => {
  await page.goto("/add-from-web");
  await page.getByLabel("Web address").waitFor();
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByRole("button", { name: "Read page" })).toBeDisabled();
  await tap(page, "Paste text instead");
  await page.getByLabel("Recipe text").fill(SOUP);
  await tap(page, "Sort text");
  await expect(section(page, "Ingredients")).toContainText("2 leeks");
});

test("shared text needs no on-device AI, and a failed save keeps the draft", async ({ page }) => {
  await share(page, { text: SOUP, onDeviceAi: "unsupported" });
  await section(page, "Steps").waitFor();
  await setDiskFull(page, true);
  await tap(page, "Save");
  await expect(page.getByRole("alert").first()).toBeVisible();
  await setDiskFull(page, false);
  await tap(page, "Save");
  await expect.poll(() => storedRecipes(page)).toMatchObject([{ title: "Leek soup", servings: 2 }]);
});
