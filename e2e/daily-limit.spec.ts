import { storedRecipes } from "./support/recipes";
import {
  aiFixture,
  button,
  cards,
  expectOneWholeRecipe,
  seedStored,
  suggestFriedRice,
  usedToday,
} from "./support/road";
import { expect, test } from "./support/test";

const LIMIT = "Daily limit reached, resets at midnight";
// Near midnight in Auckland, where the day ends long before the backend's.
const LATE = new Date("2027-01-06T23:30:00+13:00");
const NEXT_DAY = new Date("2027-01-07T00:01:00+13:00");

let now = LATE;

test.use({ timezoneId: "Pacific/Auckland", serverSettings: { now: () => now } });

test.beforeEach(async ({ page, request }) => {
  now = LATE;
  await page.clock.setSystemTime(now);
  const install = aiFixture("install-v1.json");
  await seedStored(page, "install", install);
  const headers = { "X-Install-Id": JSON.parse(install).value, "X-Day-Key": "2027-01-06" };
  for (let used = 0; used < 10; used++) {
    await expect(await request.post("/write", { headers, data: { title: "Fried rice" } })).toBeOK();
  }
});

test("check 9: at 10 of 10 the limit shows, and after midnight writing works", async ({
  page,
  model,
}) => {
  await seedStored(page, "quotas", aiFixture("quotas-v1.json"));
  await suggestFriedRice(page);
  model.reset();
  await cards(page).first().click();
  const notice = page.getByRole("alert").filter({ hasText: LIMIT });
  await expect(notice).toBeVisible();
  expect([model.requests, await storedRecipes(page)]).toEqual([[], []]);

  now = NEXT_DAY;
  await page.clock.setSystemTime(now);
  await expect(notice).toBeHidden();
  await cards(page).first().click();
  await expectOneWholeRecipe(page);
  expect(await usedToday(page, "write")).toBe(1);
});

test("the backend's count holds when the app has lost its own", async ({ page }) => {
  await suggestFriedRice(page);
  await cards(page).first().click();
  await expect(button(page, "Choose another")).toBeVisible();
  await expect(page.getByRole("alert").filter({ hasText: LIMIT })).toBeVisible();
  expect(await usedToday(page, "write")).toBe(10);
});
