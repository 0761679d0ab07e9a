import type { Page } from "@playwright/test";
import { button } from "./support/controls";
import { openRecipe, recipeFrom, storedRecipes } from "./support/recipes";
import { expect, test } from "./support/test";

const SOUP = `Lentil soup
Serves 2
Ingredients:
1 onion, diced
200 g red lentils
1 l stock
Steps:
Fry the onion for 5 minutes, until soft.
Add the lentils and stock and simmer 10 min.
Blend and serve.`;

type Recorded = { notifications: string[]; wakeLocks: number };

const stepHeading = (page: Page, number: number) =>
  page.getByRole("heading", { name: `Step ${number} of 3` });
const recorded = (page: Page) =>
  page.evaluate(() => (window as unknown as { recorded: Recorded }).recorded);

/** Headless Chromium shows no notifications and holds no wake lock, so stand-ins record them. */
const cook = async (page: Page, permission = "granted") => {
  await page.addInitScript((answer) => {
    const seen: Recorded = { notifications: [], wakeLocks: 0 };
    class Notification extends EventTarget {
      constructor(title: string, { body }: { body: string }) {
        super();
        seen.notifications.push(`${title}. ${body}`);
      }
    }
    Object.assign(Notification, { permission: answer, requestPermission: async () => answer });
    Object.assign(window, { Notification, recorded: seen });
    const request = async () => {
      seen.wakeLocks += 1;
      return { release: () => seen.wakeLocks-- };
    };
    Object.assign(navigator.wakeLock, { request });
  }, permission);
  await page.clock.install();
  await openRecipe(page, recipeFrom(SOUP));
  await button(page, "Cook").click();
  await expect(stepHeading(page, 1)).toBeVisible();
};

const startSimmering = async (page: Page) => {
  await button(page, "Next").click();
  await button(page, "Start timer: 10 min").click();
};

test("check 7: the chip of “simmer 10 min” counts down from 10:00, then notifies", async ({
  page,
}) => {
  await cook(page);
  await button(page, "Next").click();
  await expect(stepHeading(page, 2)).toBeVisible();
  await page.clock.pauseAt(Date.now() + 120_000);
  await button(page, "Start timer: 10 min").dblclick();
  await expect(page.getByRole("timer")).toHaveText("10:00");

  await page.clock.fastForward("09:59");
  await expect(page.getByRole("timer")).toHaveText("0:01");
  expect((await recorded(page)).notifications).toEqual([]);

  await page.clock.resume();
  await expect(page.getByRole("dialog")).toContainText("Lentil soup: 10 min, step 2");
  expect((await recorded(page)).notifications).toEqual(["Time's up. Lentil soup: 10 min, step 2"]);
  await button(page, "OK").click();
  await expect(button(page, "Start timer: 10 min")).toBeVisible();
});

test("several timers survive leaving and restarting, and ring on any screen", async ({ page }) => {
  await cook(page);
  await button(page, "Start timer: 5 minutes").click();
  await startSimmering(page);
  await expect(page.getByRole("timer")).toHaveCount(2);

  await page.reload();
  await expect(stepHeading(page, 2)).toBeVisible();
  await expect(page.getByRole("timer")).toHaveCount(2);

  await page.goto("/");
  await page.getByText("1 recipe").waitFor();
  await page.clock.fastForward("10:00");
  await expect(page.getByRole("dialog")).toContainText("5 minutes, step 1");
  await button(page, "OK").click();
  await expect(page.getByRole("dialog")).toContainText("10 min, step 2");
  expect((await recorded(page)).notifications).toHaveLength(2);
});

test("a stopped timer stays silent, and Undo puts one back", async ({ page }) => {
  await cook(page);
  await button(page, "Start timer: 5 minutes").click();
  await button(page, "Stop timer: 5 minutes, step 1").click();
  await button(page, "Undo").click();
  await startSimmering(page);
  await button(page, "Stop timer: 10 min, step 2").click();

  await page.clock.fastForward("11:00");
  await expect(page.getByRole("dialog")).toContainText("5 minutes, step 1");
  expect((await recorded(page)).notifications).toEqual([
    "Time's up. Lentil soup: 5 minutes, step 1",
  ]);
});

test("with notifications denied, timers still ring and the warning comes once", async ({
  page,
}) => {
  const warning = page.getByText("Notifications are off");
  await cook(page, "denied");
  await button(page, "Start timer: 5 minutes").click();
  await expect(warning).toBeVisible();

  await page.reload();
  await startSimmering(page);
  await expect(page.getByRole("timer")).toHaveCount(2);
  await expect(warning).toBeHidden();
  await page.clock.fastForward("05:00");
  await expect(page.getByRole("dialog")).toContainText("Time's up");
  expect((await recorded(page)).notifications).toEqual([]);
});

test("a swipe turns one step, and never past either end", async ({ page }) => {
  const swipe = async (from: number, to: number) => {
    await page.mouse.move(from, 500);
    await page.mouse.down();
    await page.mouse.move(to, 505, { steps: 8 });
    await page.mouse.up();
  };
  await cook(page);
  for (const [from, to, number] of [
    [80, 300, 1],
    [300, 80, 2],
    [300, 80, 3],
    [300, 80, 3],
    [80, 300, 2],
  ] as const) {
    await swipe(from, to);
    await expect(stepHeading(page, number)).toBeVisible();
  }
  await button(page, "Back").click();
  await expect(stepHeading(page, 1)).toBeVisible();
});

test("paging to the last step and leaving marks nothing, and lets the screen sleep", async ({
  page,
}) => {
  await cook(page);
  expect((await recorded(page)).wakeLocks).toBe(1);
  await expect(button(page, "Mark as tested")).toBeHidden();
  await button(page, "Next").click();
  await button(page, "Next").click();
  await expect(button(page, "Mark as tested")).toBeVisible();
  await button(page, "Done").click();

  await expect(button(page, "Cook")).toBeVisible();
  await expect.poll(async () => (await recorded(page)).wakeLocks).toBe(0);
  expect(await storedRecipes(page)).toMatchObject([{ tested: false }]);
});

test("the last step marks the recipe as tested when asked, offline too", async ({
  page,
  context,
}) => {
  await cook(page);
  await context.setOffline(true);
  await button(page, "Next").click();
  await button(page, "Next").click();
  await button(page, "Mark as tested").click();
  await expect.poll(() => storedRecipes(page)).toMatchObject([{ tested: true }]);
});

test("a running timer shows on other screens, and leads back to its step", async ({ page }) => {
  await cook(page);
  await startSimmering(page);
  await button(page, "Next").click();
  await button(page, "Go back").click();
  await expect(page.getByRole("timer")).toHaveText(/^(10:00|9:\d\d)$/);

  await page.goto("/kitchen");
  await button(page, /Step 2, Lentil soup$/).click();
  await expect(stepHeading(page, 2)).toBeVisible();
  await expect(page.getByRole("timer")).toHaveCount(1);
  await button(page, "Next").click();
  await page.reload();
  await expect(stepHeading(page, 3)).toBeVisible();
});

test("Cook resumes at its step, until the cooking is done or a day has gone by", async ({
  page,
}) => {
  const leaveAndCook = async (wayOut: string, step: number) => {
    await button(page, wayOut).click();
    await button(page, "Cook").click();
    await expect(stepHeading(page, step)).toBeVisible();
  };
  await cook(page);
  await button(page, "Next").click();
  await leaveAndCook("Go back", 2);
  await button(page, "Next").click();
  await leaveAndCook("Done", 1);
  await button(page, "Next").click();
  await page.clock.fastForward("24:00:00");
  await leaveAndCook("Go back", 1);
});

test("a note that is half typed outlasts a look back at a step", async ({ page }) => {
  await cook(page);
  await button(page, "Next").click();
  await button(page, "Next").click();
  await button(page, "Mark as tested").click();
  await button(page, "Add a note").click();
  await page.getByLabel("Private note").fill("Less stock");
  await button(page, "Back").click();
  await button(page, "Next").click();
  await expect(page.getByLabel("Private note")).toHaveValue("Less stock");
});
