import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/test";

const store = async (page: Page, key: string, fixture: string) => {
  const text = readFileSync(new URL(`../packages/app/${fixture}`, import.meta.url), "utf8");
  await page.goto("/health");
  await page.evaluate(
    ([name, value]) => localStorage.setItem(`recipe-writer\\${name}`, value),
    [key, text],
  );
};

test("version 1 settings open", async ({ page }) => {
  await store(page, "settings", "atoms/fixtures/settings-v1.json");
  await page.goto("/settings");
  await expect(page.getByRole("radio", { name: "Imperial" })).toBeChecked();
  await expect(page.getByRole("radio", { name: "Own key" })).toBeChecked();
  await expect(page.getByLabel("Model")).toHaveValue("kitchen-model");
});

test("a version 1 timer that ended while the app was closed rings", async ({ page }) => {
  await page.clock.setFixedTime("2027-01-06T12:01:00Z");
  await store(page, "timers", "features/cooking/fixtures/timers-v1.json");
  await page.goto("/");
  await expect(page.getByRole("dialog")).toContainText("12 minutes, step 1");
});
