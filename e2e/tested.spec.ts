import type { Page } from "@playwright/test";
import { button, editLine, shown } from "./support/controls";
import { openRecipe, recipeFrom, seedRecipes, setDiskFull, storedRecipes } from "./support/recipes";
import { expect, test } from "./support/test";

const pilaf = (fields = {}) =>
  recipeFrom(
    "Pilaf\nServes 4\nIngredients:\n200 g rice\n1 onion\nSteps:\nFry the onion, add the rice and simmer 10 min.",
    fields,
  );

const verdict = (page: Page, name: string) => page.getByRole("radio", { name });

const addNote = async (page: Page, note: string) => {
  await button(page, "Add a note").click();
  await page.getByLabel("Private note").fill(note);
  await button(page, "Save").click();
  await expect(page.getByLabel("Private note")).toBeHidden();
};

const storedNotes = async (page: Page) =>
  (await storedRecipes(page))[0]?.cookings?.map(({ note }) => note);

test("mark, restart, edit, see what changed, go back, unmark", async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 4, 3, 12));
  await openRecipe(page, pilaf());
  await expect(shown(page, "Not tested, written by AI")).toBeVisible();
  await button(page, "Mark as tested").click();
  await addNote(page, "Needed 5 more minutes");

  await page.reload();
  await expect(shown(page, "Tested 3 May, for 4")).toBeVisible();
  await expect(shown(page, "“Needed 5 more minutes”")).toBeVisible();

  await editLine(page, "200 g rice", "250 g rice");
  await button(page, /^Tested 3 May, changed since/).click();
  await expect(page.getByLabel("Removed: 200 g rice")).toBeVisible();
  await expect(page.getByLabel("Added: 250 g rice")).toBeVisible();
  expect(await storedRecipes(page)).toMatchObject([{ tested: true, revisions: [{}] }]);

  await button(page, "Go back to the tested version").click();
  await expect(shown(page, "Tested 3 May, for 4")).toBeVisible();
  await expect(page.getByRole("list", { name: /History/ }).getByRole("listitem")).toHaveText([
    /Went back to the tested version/,
    /Edited by hand/,
    /Cooked for 4.*Needed 5 more minutes/,
    /Added/,
  ]);

  await button(page, "Remove mark").click();
  await expect(shown(page, "Not tested, written by AI")).toBeVisible();
  const [stored] = await storedRecipes(page);
  expect([stored.tested, stored.testedAt, stored.ingredients[0].quantity]).toEqual([
    false,
    undefined,
    200,
  ]);
});

test("mark, then undo: badge and date are both gone", async ({ page }) => {
  await openRecipe(page, pilaf());
  await button(page, "Mark as tested").click();
  await button(page, "Undo").click();
  await expect(shown(page, "Not tested, written by AI")).toBeVisible();
  const [{ tested, testedAt }] = await storedRecipes(page);
  expect([tested, testedAt]).toEqual([false, undefined]);
});

test("a failed save shows no badge, and an edit that fails keeps its text", async ({ page }) => {
  await openRecipe(page, pilaf());
  await setDiskFull(page, true);
  await button(page, "Mark as tested").click();
  await expect(page.getByText("Couldn't save the recipe")).toBeVisible();
  await expect(shown(page, "Not tested, written by AI")).toBeVisible();

  await editLine(page, "1 onion", "2 onions");
  await expect(page.getByRole("alert").getByText("Couldn't save the recipe")).toBeVisible();
  await setDiskFull(page, false);
  await button(page, "Save").click();
  await expect(shown(page, "2 onions")).toBeVisible();
});

test("a file with only the basic fields opens as tested", async ({ page }) => {
  await seedRecipes(page, pilaf({ tested: true }));
  await page.goto("/");
  await button(page, /^Pilaf.*Tested/).click();
  await expect(button(page, "Cooked it again")).toBeVisible();
});

test("a verdict shows on the recipe, its share, its History and its tile, and can be changed", async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date(2027, 4, 3, 12));
  await openRecipe(page, pilaf());
  await button(page, "Mark as tested").click();
  await verdict(page, "Didn't work").click();
  await expect(verdict(page, "Didn't work")).toBeChecked();
  await button(page, "Done").click();

  await button(page, "Share").click();
  await expect(page.getByRole("dialog")).toContainText("Didn't work · Tested 3 May 2027, for 4");
  await button(page, "Close").click();

  await button(page, /^Didn't work · Tested 3 May, for 4. Cooked once/).click();
  await verdict(page, "Needs changes").click();
  await expect(shown(page, "Needs changes · Cooked for 4")).toBeVisible();
  await page.goto("/");
  await expect(button(page, /^Pilaf.*Needs changes/)).toBeVisible();
});

test("a correction is the tested version, and a later edit is not", async ({ page }) => {
  await openRecipe(page, pilaf());
  await button(page, "Mark as tested").click();
  await button(page, "Did you change anything?").click();
  await button(page, "1 onion").click();
  await page.getByRole("textbox").fill("2 onions");
  await button(page, "Save").click();
  await expect(button(page, "2 onions")).toBeVisible();
  await button(page, "Done").click();

  await expect(shown(page, /^Tested .*, for 4$/)).toBeVisible();
  expect((await storedRecipes(page))[0].testedCopy?.ingredients[1].quantity).toBe(2);
  await editLine(page, "200 g rice", "250 g rice");
  await expect(shown(page, /changed since$/)).toBeVisible();
});

test("a note that is being typed outlasts an edit to a line", async ({ page }) => {
  await openRecipe(page, pilaf());
  await button(page, "Mark as tested").click();
  await button(page, "Add a note").click();
  await page.getByLabel("Private note").fill("More salt");
  await editLine(page, "1 onion", "2 onions");
  await expect(shown(page, "2 onions")).toBeVisible();
  await button(page, "Save").click();
  await expect.poll(() => storedNotes(page)).toEqual(["More salt"]);
});

test("two tabs keep each other's notes, through a note and an undo", async ({ page, context }) => {
  const recipe = pilaf();
  await openRecipe(page, recipe);
  await button(page, "Mark as tested").click();
  await button(page, "Add a note").waitFor();
  const other = await context.newPage();
  await other.goto(`/recipe/${recipe.id}`);
  await button(other, "Cooked it again").click();
  await addNote(other, "From B");

  await addNote(page, "From A");
  expect(await storedNotes(page)).toEqual(["From A", "From B"]);
  await button(page, "Undo").click();
  await expect.poll(() => storedNotes(page)).toEqual(["From B"]);
  await expect(button(page, /Cooked once/)).toBeVisible();
});

test("the last verdict and note come before step 1, and any note is edited or deleted", async ({
  page,
}) => {
  await openRecipe(page, pilaf());
  await button(page, "Mark as tested").click();
  await addNote(page, "Hotter pan");
  await button(page, "Done").click();
  await button(page, "Cooked it again").click();
  await verdict(page, "Worked").click();
  await button(page, "Done").click();

  await button(page, "Cook").click();
  await expect(page.getByRole("note")).toHaveText(/Last time.*Worked.*you wrote: “Hotter pan”/);
  await button(page, "Go back").click();

  await button(page, /Cooked twice/).click();
  await button(page, /^Verdict and note/)
    .last()
    .click();
  await button(page, "Edit note").click();
  await page.getByLabel("Private note").fill("Much hotter pan");
  await button(page, "Save").click();
  await expect.poll(() => storedNotes(page)).toEqual(["Much hotter pan", undefined]);
  await button(page, "Edit note").click();
  await button(page, "Delete note").click();
  await expect.poll(() => storedNotes(page)).toEqual([undefined, undefined]);
  await button(page, "Undo").click();
  await expect.poll(() => storedNotes(page)).toEqual(["Much hotter pan", undefined]);
});

test("a note goes to Change from Cooking mode, and the result is not the tested version", async ({
  page,
}) => {
  await openRecipe(page, pilaf());
  await button(page, "Cook").click();
  await button(page, "Mark as tested").click();
  await verdict(page, "Needs changes").click();
  await addNote(page, "make it fresher");
  await button(page, "Fix it from my note").click();
  await expect(page.getByLabel("What would you like to change?")).toHaveValue("make it fresher");
  await button(page, "Send").click();
  await button(page, "Accept").click();
  await expect(button(page, /^Needs changes · Tested .*, changed since/)).toBeVisible();
});

test("a recipe with no steps cannot be marked", async ({ page }) => {
  await openRecipe(page, pilaf({ steps: [] }));
  await expect(shown(page, "Not tested, written by AI")).toBeVisible();
  await expect(button(page, "Mark as tested")).toBeHidden();
});

test("the mark and the first ingredient lie in the top third of a phone", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openRecipe(page, pilaf({ summary: "Rice that is fried, then simmered with an onion." }));
  await expect(button(page, "Mark as tested")).toBeInViewport();
  expect((await shown(page, "200 g rice").boundingBox())?.y).toBeLessThan(844 / 3);
});
