import type { Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

/** Opens a line of the recipe with a long press, and saves other text over it. */
export const editLine = async (page: Page, from: string, to: string) => {
  await shown(page, from).click({ delay: 700 });
  await page.getByRole("textbox").last().fill(to);
  await button(page, "Save").last().click();
};
