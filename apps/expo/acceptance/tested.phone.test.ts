import { expect, test } from "@jest/globals";
import { kill, launch } from "./testing/app";
import { openRice } from "./testing/errands";
import { storedRecipes } from "./testing/recipe-files";
import { withServers } from "./testing/with-servers";

withServers();

test("a verdict and a note from Cooking mode reach Change, the tile and the next cooking", async () => {
  const app = await openRice();
  await app.tap("Cook");
  await app.tap("Next");
  await app.tap("Mark as tested");
  await app.tap("Needs changes", "radio");
  await app.tap("Add a note");
  await app.type("Private note", "Less salt");
  await app.tap("Save");
  await app.tap("Fix it from my note");
  await app.screen.findByDisplayValue("Less salt");
  expect(storedRecipes()[0]?.cookings).toMatchObject([
    { verdict: "needsChanges", note: "Less salt" },
  ]);

  await kill();
  const again = await launch();
  await again.tap(/Pork rice.*Needs changes/);
  await again.tap("Cook");
  await again.see("Step 1 of 2");
  await again.see("“Less salt”");
});

test("a killed app shows its timer in the Library, and resumes cooking at its step", async () => {
  const app = await openRice();
  await app.tap("Cook");
  await app.tap("Start timer: 10 min");
  await app.tap("Next");
  await app.see("Step 2 of 2");

  await kill();
  const again = await launch();
  await again.see("Step 1, Pork rice");
  await again.tap(/Pork rice.*Serves/);
  await again.tap("Cook");
  expect(await again.see("Step 2 of 2")).toBeDefined();
});
