import fs from "node:fs";
import { expect, test } from "@jest/globals";
import { disk } from "@recipe-writer/app/device/testing/disk";
import { TREE_URI, uriOf } from "@recipe-writer/app/device/testing/file-system";
import { STAND_IN_PNG } from "@recipe-writer/app/device/testing/native-modules";
import { ringAlarmsDueBy, tapNotification } from "@recipe-writer/app/device/testing/notifications";
import { isIos, openLink, phone, setInForeground } from "@recipe-writer/app/device/testing/phone";
import { kill, launch } from "./testing/app";
import { openRice, RICE, suggest } from "./testing/errands";
import { putRecipe, storedRecipes } from "./testing/recipe-files";
import { withServers } from "./testing/with-servers";

const CLOUD = isIos ? "cloud/Documents" : "cloud";

const servers = withServers();

const onLockScreen = () => phone.lockScreen.filter(({ ended }) => !ended);

/** Taps a card, and comes back once the model has stopped, since only then can it be released. */
const startWriting = async () => {
  const app = await launch();
  await suggest(app, "egg rice");
  await servers.holdNextWrite();
  await app.tap(/Quick egg rice/);
  await app.see(/olive oil/);
  await app.waitFor(() => expect(onLockScreen()[0].history.at(-1)?.text).toMatch(/ingredients/));
  return app;
};

test("a write that is killed midway resumes as one file, and clears the lock screen", async () => {
  await startWriting();
  await kill();
  await servers.release();

  const app = await launch();
  await app.waitFor(() => expect(storedRecipes()).toMatchObject([{ title: "Quick egg rice" }]));
  await app.waitFor(() => expect(onLockScreen()).toEqual([]));
});

test("a write finishes with the phone locked, and says so", async () => {
  phone.askedForNotifications = true;
  const app = await startWriting();
  await app.happen(() => setInForeground(false));
  expect(phone.backgroundTask).toBe(true);
  await servers.release();

  await app.waitFor(() => expect(phone.notified).toHaveLength(1));
  expect(phone.notified[0].content.data.href).toBe(`/recipe/${storedRecipes()[0].id}`);
  await app.waitFor(() => expect(onLockScreen()).toEqual([]));
});

test("a full disk keeps the written recipe until it can be saved", async () => {
  const app = await startWriting();
  disk.capacity.device = 0;
  await servers.release();
  await app.see("Your recipe is written, but not saved");
  expect(storedRecipes()).toEqual([]);

  disk.capacity.device = Infinity;
  await app.tap("Save again");
  await app.button("Cook");
  expect(storedRecipes()).toHaveLength(1);
});

test("recipes move to the cloud, and new ones stay on the device while it is gone", async () => {
  putRecipe(RICE);
  phone.pickedFolder = TREE_URI;
  const before = await launch();
  await before.tap("Settings");
  await before.tap("Cloud drive", "radio");
  await before.waitFor(() => expect(storedRecipes()).toEqual([]));
  expect(storedRecipes(CLOUD)).toMatchObject([{ title: "Pork rice" }]);
  await kill();

  disk.cloudReachable = false;
  const app = await launch();
  await app.see("Your cloud drive isn't available");
  await app.tap("Add sample");
  await app.waitFor(() => expect(storedRecipes()).toHaveLength(1));

  disk.cloudReachable = true;
  await app.tap("Try again");
  await app.see("2 recipes");
});

test("an edit made while the drive is gone replaces its file, after a kill too", async () => {
  putRecipe(RICE);
  phone.pickedFolder = TREE_URI;
  const before = await launch();
  await before.tap("Settings");
  await before.tap("Cloud drive", "radio");
  await before.waitFor(() => expect(storedRecipes()).toEqual([]));
  await before.tap("Go back");
  await before.tap(/Pork rice.*Serves/);
  await before.see("200 g rice");
  disk.cloudReachable = false;
  await before.tap("More servings");
  await before.see("300 g rice");
  await kill();

  disk.cloudReachable = true;
  const app = await launch();
  await app.waitFor(() => expect(storedRecipes()).toEqual([]));
  expect(storedRecipes(CLOUD)).toMatchObject([{ title: "Pork rice", servings: 3 }]);
});

test("a diet and a verdict outlast a kill", async () => {
  putRecipe(RICE);
  const before = await launch();
  await before.tap("Settings");
  await before.tap("Vegetarian", "checkbox");
  await before.tap("Go back");
  await before.tap(/Pork rice.*Serves/);
  await before.tap("Mark as tested");
  await before.tap("Needs changes", "radio");
  await before.screen.findByRole("radio", { name: "Needs changes", checked: true });
  await kill();

  const app = await launch();
  await app.see(/needs changes/i);
  await app.tap(/Pork rice.*Serves/);
  await app.see(/not vegetarian/i);
});

test("a .recipe file that launches the app joins the Library", async () => {
  const sent = disk.path("device/Caches/Pork rice.recipe");
  putRecipe(RICE, sent);
  openLink(uriOf(sent));
  const app = await launch();
  await app.see("150 g pork");
  expect(storedRecipes()).toMatchObject([{ title: "Pork rice" }]);
});

test("a timer rings with the app closed, and a tap on it opens its step", async () => {
  const before = await openRice();
  await before.tap("Cook");
  await before.tap("Start timer: 10 min");
  await before.waitFor(() => expect(phone.scheduled.size).toBe(1));
  await kill();

  ringAlarmsDueBy(Date.now() + 600_000);
  tapNotification(phone.notified[0]);
  await (await launch()).see("Step 1 of 2");
});

test("a recipe is shared as a picture and as a file", async () => {
  const app = await openRice();
  for (const [shared, format] of [/^Image/, /^Recipe file/].entries()) {
    await app.tap("Share");
    await app.tap(format);
    await app.waitFor(() => expect(phone.shareSheet).toHaveLength(shared + 1));
  }
  expect(phone.shareSheet).toMatchObject([
    { name: "pork-rice.png" },
    { name: expect.stringMatching(/\.recipe$/), text: expect.stringContaining("Pork rice") },
  ]);
});

test("an own key outlasts a restart in the keychain alone, and its recipe gets an icon", async () => {
  const key = "sk-only-in-the-keychain";
  const before = await launch();
  await before.tap("Settings");
  await before.tap("Own key", "radio");
  await before.tap("Other", "radio");
  await before.type("OpenAI-compatible address", servers.model);
  await before.type("Model", "scripted");
  await before.type("Key", key);
  await before.tap("Test");
  await before.see(/^Key saved/);
  await kill();

  const app = await launch();
  await app.tap("Settings");
  await app.see(/^Key saved/);
  await app.tap("Go back");

  await suggest(app, "egg rice");
  await app.tap(/Quick egg rice/);
  // Nothing is laid out here by itself, and the cards' pictures are drawn before the recipe's.
  await app.waitFor(() => {
    app.screen.queryByTestId("rasterise-host", { includeHiddenElements: true })?.props.onLayout();
    expect(storedRecipes()).toMatchObject([{ iconPng: STAND_IN_PNG }]);
  });

  expect(phone.preferences.get("quotas") ?? "").not.toMatch(/"usedToday":[1-9]/);

  const files = fs
    .readdirSync(disk.root, { recursive: true, encoding: "utf8" })
    .filter((name) => fs.statSync(disk.path(name)).isFile())
    .map((name) => fs.readFileSync(disk.path(name), "utf8"));
  expect([...phone.keychain.values()].join()).toContain(key);
  expect([...phone.preferences.values(), ...files].join()).not.toContain(key);
});
