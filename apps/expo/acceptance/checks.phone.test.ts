import { expect, jest, test } from "@jest/globals";
import { ringAlarmsDueBy } from "@recipe-writer/app/device/testing/notifications";
import {
  phone,
  setInForeground,
  setOnline,
  shareIntoApp,
} from "@recipe-writer/app/device/testing/phone";
import { dayKeyAt } from "@recipe-writer/core/quota";
import { type App, launch } from "./testing/app";
import { openRice, RICE, suggest } from "./testing/errands";
import { putRecipe, storedRecipes } from "./testing/recipe-files";
import { withServers } from "./testing/with-servers";

const PANCAKES = `Pancakes
Serves 2
Ingredients:
- 100 g flour
- 250 ml milk
Steps:
1. Whisk the flour and milk, and fry.`;

const servers = withServers();

const stockKitchen = async (app: App, ...names: string[]) => {
  await app.tap("Kitchen");
  for (const name of names) {
    await app.type("Add to your kitchen", name);
    await app.tap("Add");
  }
  await app.tap("Go back");
};

test("check 1: a fresh install shows the empty Library", async () => {
  const app = await launch();
  await app.see("No recipes yet");
  await app.button("New recipe");
  await app.tap("Add sample");
  await app.see("1 recipe");
  expect(storedRecipes()).toMatchObject([{ source: "sample" }]);
});

test("check 2: the kitchen gives five suggestions, and Decide for me picks one", async () => {
  const app = await launch();
  await stockKitchen(app, "eggs", "spinach");
  await app.tap("New recipe");
  await app.tap(/Use my kitchen/, "switch");
  await app.tap("Suggest");

  const shown = () => app.screen.getAllByRole("button", { name: /egg|spinach/i });
  await app.waitFor(() => expect(shown()).toHaveLength(5));
  await app.tap("Decide for me");
  await app.see("Picked for you");
  expect(shown().filter((card) => app.within(card).queryByText("Picked for you"))).toHaveLength(1);
});

test("check 3: a tapped card shows its stages on the lock screen, and becomes a file", async () => {
  const app = await launch();
  await suggest(app, "egg rice");
  await app.tap(/Quick egg rice/);
  await app.screen.findByLabelText("Writing progress");
  await app.button("Cook");
  await app.see("200 g rice");
  expect(storedRecipes()).toMatchObject([{ title: "Quick egg rice", source: "ai", tested: false }]);

  await app.waitFor(() => expect(phone.lockScreen).toMatchObject([{ ended: true }]));
  const { history } = phone.lockScreen[0];
  const percents = history.map(({ percent }) => percent);
  expect(history.map(({ text }) => text).join()).toMatch(/ingredients.*tools.*steps/);
  expect(history.at(-1)?.title).toBe("Quick egg rice");
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect(phone.backgroundTask).toBe(false);
  expect(phone.prompts.join()).toContain("200 g rice");
});

test("check 4: 200 g rice for 2 reads 400 g rice for 4", async () => {
  const app = await openRice();
  await app.tap("More servings");
  await app.tap("More servings");
  await app.see("400 g rice");
  await app.waitFor(() => expect(storedRecipes()).toMatchObject([{ servings: 4, revisions: [] }]));
});

test("check 5: a change takes the pork out everywhere, and Accept adds one revision", async () => {
  const app = await openRice();
  await app.tap("Change");
  await app.type("What would you like to change?", "make it for four, without the pork");
  await app.tap("Send");
  await app.screen.findByLabelText("Removed: 150 g pork");
  expect(storedRecipes()).toMatchObject([{ servings: 2, revisions: [] }]);

  await app.tap("Accept");
  await app.waitFor(() =>
    expect(storedRecipes()).toMatchObject([{ servings: 4, revisions: [{}] }]),
  );
  const [{ ingredients, steps }] = storedRecipes();
  expect(ingredients.map(({ name }) => name)).toEqual(["rice", expect.stringMatching(/^onion/)]);
  expect(steps.map(({ text }) => text).join()).not.toMatch(/pork/i);
});

test("check 6: only flour is to buy, and ticking it puts it in the kitchen", async () => {
  putRecipe(PANCAKES);
  const app = await launch();
  await stockKitchen(app, "milk");
  await app.tap(/Pancakes.*Serves/);
  await app.tap("To buy (1)", "tab");
  expect(await app.screen.findAllByRole("checkbox")).toHaveLength(1);

  await app.tap(/flour/, "checkbox");
  await app.tap("Open your kitchen");
  await app.screen.findByLabelText("Add to your kitchen");
  await app.see(/flour/);
  await app.see(/milk/);
});

test("check 7: the chip of “simmer 10 min” counts down from 10:00, then notifies", async () => {
  const app = await openRice();
  await app.tap("Cook");
  const chip = await app.button("Start timer: 10 min");
  expect(phone.screenKeptAwake.size).toBe(1);
  // The clock stands still from here, so that a slow machine sees the first second too.
  const start = Date.now();
  jest.setTimerTickMode({ mode: "manual" });
  await app.user.press(chip);
  await app.see("10:00");
  await app.waitFor(() => expect(phone.scheduled.size).toBe(1));

  ringAlarmsDueBy(start + 599_000);
  expect(phone.notified).toEqual([]);
  jest.setSystemTime(start + 600_000);
  ringAlarmsDueBy(Date.now());
  expect(phone.notified).toMatchObject([{ content: { body: expect.stringContaining("10 min") } }]);
  await app.see("Time's up");
});

test("check 8: offline, Suggest is disabled and recipes still open", async () => {
  putRecipe(RICE);
  setOnline(false);
  const app = await launch();
  await app.tap("New recipe");
  await app.see("You're offline");
  await app.isDisabled("Suggest");

  await app.tap("Go back");
  await app.tap(/Pork rice.*Serves/);
  await app.see("200 g rice");
});

test("check 9: at 10 of 10 writing is refused, and after midnight it works", async () => {
  const dayKey = dayKeyAt(new Date(), -new Date().getTimezoneOffset());
  const quotas = [{ feature: "write", usedToday: 10, limit: 10, dayKey }];
  phone.preferences.set("quotas", JSON.stringify({ version: 1, value: { quotas } }));
  const app = await launch();
  await suggest(app, "egg rice");
  await app.tap(/Quick egg rice/);
  await app.see("Daily limit reached, resets at midnight");
  expect(phone.lockScreen).toEqual([]);

  await app.happen(() => setInForeground(false));
  jest.setSystemTime(new Date().setHours(24, 0, 1));
  await app.happen(() => setInForeground(true));
  await app.tap(/Quick egg rice/);
  await app.button("Cook");
  expect(storedRecipes()).toHaveLength(1);
});

test("check 10: a shared page becomes a draft in three parts, and Save makes a file", async () => {
  shareIntoApp(`Plum tart\n${servers.site}/tart`);
  const app = await launch();
  const section = async (name: string) => app.within(await app.screen.findByLabelText(name));
  (await section("Ingredients")).getByText("200 g flour");
  (await section("Tools")).getByText("tart tin");
  (await section("Steps")).getByText("Brush it over the plums.");
  expect(storedRecipes()).toEqual([]);

  await app.tap("Save");
  await app.button("Cook");
  expect(storedRecipes()).toMatchObject([{ source: "web", sourceUrl: `${servers.site}/tart` }]);
});

test("check 11: the share sheet gets a PDF of the title, ingredients and steps", async () => {
  const app = await openRice();
  await app.tap("Share");
  await app.tap(/^PDF/);
  await app.waitFor(() =>
    expect(phone.shareSheet).toMatchObject([
      { name: "pork-rice.pdf", mimeType: "application/pdf" },
    ]),
  );
  const printed = phone.shareSheet[0].text.replace(/<[^>]+>/g, "");
  expect(printed).toMatch(/Pork rice.*200 g rice.*150 g pork.*simmer 10 min.*Fry the pork/s);
});

test("check 12: without on-device AI, Suggest is disabled and hand editing works", async () => {
  phone.modelState = "unsupported";
  putRecipe(RICE);
  const app = await launch();
  await app.tap("New recipe");
  await app.see("This device doesn't support on-device AI");
  await app.isDisabled("Suggest");

  await app.tap("Go back");
  await app.tap(/Pork rice.*Serves/);
  await app.user.longPress(await app.see("200 g rice"));
  await app.type("Edit ingredient", "250 g rice");
  await app.tap("Save");
  await app.see("250 g rice");
  expect(storedRecipes()[0].ingredients[0].quantity).toBe(250);
});
