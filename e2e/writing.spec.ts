import type { Page } from "@playwright/test";
import { fillStorage } from "./support/kitchen";
import { setDiskFull, storedRecipes } from "./support/recipes";
import {
  button,
  cards,
  draft,
  expectOneWholeRecipe,
  suggestFriedRice,
  usedToday,
} from "./support/road";
import { expect, test } from "./support/test";

const RECIPE_URL = /\/recipe\/[0-9a-f-]{36}$/;

const writesAsked = (model) => model.requests.filter(({ kind }) => kind === "write");

/** Taps the first card, and leaves the model silent after two ingredients. */
const startHeldWrite = async (page: Page, model) => {
  model.queue("write", { holdAfterLines: 4 });
  await suggestFriedRice(page);
  await cards(page).first().click();
  await expect(draft(page, "Ingredients")).toContainText("olive oil");
};

const expectOneFileAndOneCharge = async (page: Page, model) => {
  await expectOneWholeRecipe(page);
  expect([writesAsked(model).length, await usedToday(page, "write")]).toEqual([1, 1]);
};

test("check 3: a tapped card shows its stages, then opens as a saved recipe", async ({
  page,
  model,
}) => {
  model.queue("write", { lineDelayMs: 150 });
  await suggestFriedRice(page);
  // In a browser, the tab's title stands for the lock screen.
  const titles: string[] = [];
  await page.exposeFunction("noteTitle", (title) => titles.push(title));
  await page.evaluate(() => {
    const observer = new MutationObserver(() => window.noteTitle(document.title));
    observer.observe(document.head, { subtree: true, childList: true });
  });
  await cards(page).first().click();

  await expect(page.getByRole("status").filter({ hasText: /^Writing the/ })).toBeVisible();
  await expect(page).toHaveURL(RECIPE_URL);
  await expect(page.getByText("200 g rice").first()).toBeVisible();
  await expectOneFileAndOneCharge(page, model);
  expect([
    ...new Set(titles.flatMap((title) => /Writing the (\w+)/.exec(title)?.[1] ?? [])),
  ]).toEqual(["ingredients", "tools", "steps"]);
  await expect(page).not.toHaveTitle(/%/);

  await button(page, "Go back").click();
  await page.reload();
  await expect(page.getByText("Quick fried rice")).toHaveCount(1);
});

test("a line stays where it first showed", async ({ page, model, context }) => {
  // Tall enough that nothing has to scroll to be followed.
  await page.setViewportSize({ width: 390, height: 1400 });
  await startHeldWrite(page, model);
  const rice = draft(page, "Ingredients").getByText("200 g rice");
  const first = await rice.boundingBox();
  await setDiskFull(page, true);
  await context.setOffline(true);
  await context.setOffline(false);
  model.release();
  await expect(button(page, "Save again")).toBeVisible();
  expect(await rice.boundingBox()).toEqual(first);
});

test.describe("on a small screen", () => {
  test.use({ viewport: { width: 320, height: 480 } });

  const startAndHoldAtSteps = async (page: Page, model) => {
    model.queue("write", { holdAfterLines: 12, lineDelayMs: 30 });
    await suggestFriedRice(page);
    await setDiskFull(page, true);
    await cards(page).first().click();
    await expect(draft(page, "Steps").getByText(/^Put the rice/)).toBeInViewport();
  };

  test("the newest line is kept in view", async ({ page, model }) => {
    await startAndHoldAtSteps(page, model);
    model.release();
    await expect(draft(page, "Steps").getByText(/serve\.$/)).toBeInViewport();
  });

  test("a cook who scrolled back is left there", async ({ page, model }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await startAndHoldAtSteps(page, model);
    const rice = draft(page, "Ingredients").getByText("200 g rice");
    await rice.evaluate((line) => line.scrollIntoView({ block: "start" }));
    await expect(rice).toBeInViewport();
    model.release();
    await expect(button(page, "Save again")).toBeVisible();
    await expect(rice).toBeInViewport();
  });
});

test("a slow model is said to be slow, until its next line", async ({ page, model }) => {
  await page.clock.install();
  await startHeldWrite(page, model);
  await setDiskFull(page, true);
  const slow = page.getByText("The model is slow");
  await expect(slow).toBeHidden();
  await page.clock.fastForward(13_000);
  await expect(slow).toBeVisible();
  model.release();
  await expect(slow).toBeHidden();
});

for (const [outcome, backendGoesOn, used] of [
  ["stops the model", false, 0],
  ["is too late, and the app counts it too", true, 1],
]) {
  test(`a cancel made offline before the first line ${outcome}`, async ({
    page,
    model,
    context,
    request,
  }) => {
    model.queue("write", { holdAfterLines: 0 });
    await suggestFriedRice(page);
    await cards(page).first().click();
    await expect.poll(() => writesAsked(model)).toHaveLength(1);
    await context.setOffline(true);
    await button(page, "Cancel").click();
    await expect(page).toHaveURL("/suggestions");
    const running = async () => (await (await request.get("/health")).json()).queue.running;
    if (backendGoesOn) {
      model.release();
      await expect.poll(running).toBe(0);
    }

    const delivered = page.waitForResponse((reply) => reply.request().method() === "DELETE");
    await context.setOffline(false);
    expect((await delivered).headers()["x-use-counted"]).toBe(String(backendGoesOn));
    expect(await running()).toBe(0);
    await expect.poll(() => usedToday(page, "write")).toBe(used);
  });
}

test("a double tap starts one job", async ({ page, model }) => {
  model.queue("write", { lineDelayMs: 50 });
  await suggestFriedRice(page);
  await cards(page).evaluateAll(([first, second]: HTMLElement[]) => {
    for (const card of [first, first, second]) card.click();
  });
  await expect(page).toHaveURL(RECIPE_URL);
  await expectOneFileAndOneCharge(page, model);
});

test("a connection that drops after every event still gives one recipe", async ({
  page,
  model,
}) => {
  const resumedAfter: (string | undefined)[] = [];
  await page.route("/write", async (route) => {
    resumedAfter.push(route.request().headers()["last-event-id"]);
    const response = await route.fetch();
    const [firstEvent] = /^[\s\S]*?data:[\s\S]*?\n\n/.exec(await response.text());
    await route.fulfill({ contentType: "text/event-stream", body: firstEvent });
  });
  await suggestFriedRice(page);
  await cards(page).first().click();
  await page.waitForURL(RECIPE_URL);

  await expectOneFileAndOneCharge(page, model);
  expect(resumedAfter.length).toBeGreaterThan(13);
  expect(resumedAfter.slice(1).map(Number)).toEqual(resumedAfter.slice(1).map((_, at) => at + 1));
});

test("a killed app shows its lines again without the backend, then finishes", async ({
  page,
  model,
}) => {
  await startHeldWrite(page, model);
  await page.route("/write", (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Couldn't reach the recipe server")).toBeVisible();
  await expect(draft(page, "Ingredients")).toContainText("olive oil");

  model.release();
  await page.unroute("/write");
  await expect(page).toHaveURL(RECIPE_URL);
  await expectOneFileAndOneCharge(page, model);
});

test("a lost signal is told, and writing goes on when it is back", async ({
  page,
  model,
  context,
}) => {
  await startHeldWrite(page, model);
  await context.setOffline(true);
  await page.evaluate(() => window.stop());
  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();

  model.release();
  await context.setOffline(false);
  await expect(page).toHaveURL(RECIPE_URL);
  await expectOneFileAndOneCharge(page, model);
});

test("after a lock, it resumes at once and does not wait on a dead socket", async ({
  page,
  model,
}) => {
  await startHeldWrite(page, model);
  const resumed = page.waitForRequest("/write");
  for (const value of ["hidden", "visible"]) {
    await page.evaluate((state) => {
      Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  }
  expect((await resumed).headers()["last-event-id"]).toBe("4");

  model.release();
  await expect(page).toHaveURL(RECIPE_URL);
  await expectOneFileAndOneCharge(page, model);
});

test("the cook may leave, even close the app, and is told when it is ready", async ({
  page,
  model,
}) => {
  await startHeldWrite(page, model);
  await button(page, "Notify me").click();
  await page.reload();
  await expect(button(page, "Quick fried rice: Writing the ingredients")).toBeVisible();

  model.release();
  await expect(page.getByText("Quick fried rice is ready")).toBeVisible();
  await button(page, "Open").click();
  await expect(page).toHaveURL(RECIPE_URL);
  await expectOneFileAndOneCharge(page, model);
});

test("Cancel stops the model, saves nothing and goes back to the cards", async ({
  page,
  model,
}) => {
  await startHeldWrite(page, model);
  await button(page, "Cancel").click();
  await button(page, "Stop").click();

  await expect(cards(page).filter({ visible: true })).toHaveCount(5);
  await expect.poll(() => writesAsked(model)[0].abandoned).toBe(true);
  await expect(page).not.toHaveTitle(/%/);
  expect([await storedRecipes(page), await usedToday(page, "write")]).toEqual([[], 1]);
});

test("a failure costs nothing, keeps the five cards, and can be retried", async ({
  page,
  model,
}) => {
  model.queue("write", { cutAfterLines: 5 }, { cutAfterLines: 5 });
  await suggestFriedRice(page);
  await cards(page).nth(1).click();
  await button(page, "Choose another").click();
  await expect(cards(page).filter({ visible: true })).toHaveCount(5);

  await cards(page).first().click();
  await expect(button(page, "Retry")).toBeVisible();
  expect([await storedRecipes(page), await usedToday(page, "write")]).toEqual([[], 0]);
  await button(page, "Retry").click();
  await expect(page).toHaveURL(RECIPE_URL);
  await expectOneWholeRecipe(page);
});

test("a backend that restarts part way costs nothing", async ({ page, model, backend }) => {
  await startHeldWrite(page, model);
  await backend.stop();
  await backend.start();
  await expect(page.getByText("The recipe server stopped part way")).toBeVisible();
  await button(page, "Retry").click();
  await expect(page).toHaveURL(RECIPE_URL);
  expect(await usedToday(page, "write")).toBe(1);
});

test("a full disk keeps the finished recipe, and offers to save again", async ({ page, model }) => {
  await suggestFriedRice(page);
  await setDiskFull(page, true);
  await fillStorage(page);
  await cards(page).first().click();
  await expect(page.getByText("Your recipe is written, but not saved")).toBeVisible();
  await expect(draft(page, "Steps")).toContainText("season with salt and serve");
  expect(await storedRecipes(page)).toEqual([]);

  await setDiskFull(page, false);
  await button(page, "Save again").click();
  await expect(page).toHaveURL(RECIPE_URL);
  await expectOneWholeRecipe(page);
  expect(writesAsked(model)).toHaveLength(1);
});

test("a busy backend says so, and the icon never delays the recipe", async ({
  page,
  model,
  request,
}) => {
  await suggestFriedRice(page);
  await page.route("/icon", () => {});
  const queue = async () => (await (await request.get("/health")).json()).queue;
  const others = [];
  while ((await queue()).waiting === 0) {
    model.queue("write", { holdAfterLines: 1 });
    const headers = { "X-Install-Id": crypto.randomUUID() };
    others.push(request.post("/write", { headers, data: { title: "Fried rice" } }));
    await expect
      .poll(() => queue().then(({ running, waiting }) => running + waiting))
      .toBe(others.length);
  }
  await cards(page).first().click();
  await expect(
    page.getByRole("status").filter({ hasText: "You're number 2 in line" }),
  ).toBeVisible();

  model.reset();
  await expect(page).toHaveURL(RECIPE_URL);
  await Promise.all(others);
});
