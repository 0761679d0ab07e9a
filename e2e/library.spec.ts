import { writeRecipeFile } from "@recipe-writer/core/files";
import { seedKitchen } from "./support/kitchen";
import { openRecipe, readFiles, recipeFrom, seedRecipes, writeFiles } from "./support/recipes";
import { expect, test } from "./support/test";

const dish = (title: string, food: string, fields = {}) =>
  recipeFrom(
    `${title}\nServes 2\nIngredients:\n200 g ${food}\nSteps:\nCook the ${food} until done.`,
    fields,
  );

test("check 1: a fresh install shows the empty Library", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("No recipes yet")).toBeVisible();
  await expect(page.getByRole("button", { name: "New recipe" })).toBeVisible();
  await page.getByRole("button", { name: "Add sample" }).click();
  await expect(page.getByText("1 recipe", { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("button", { name: /Not tested, a sample/ })).toBeVisible();
});

test("search finds titles and ingredients, and the filter finds what is tested", async ({
  page,
}) => {
  await seedRecipes(page, dish("Crème brûlée", "cream", { tested: true }));
  await seedRecipes(page, dish("Dal", "lentils"), dish("Smørrebrød", "rye bread"));
  await page.goto("/");
  const tiles = page.getByRole("button", { name: /Serves 2/ });
  const search = page.getByLabel("Search recipes");
  await expect(tiles).toHaveCount(3);
  await search.fill("creme");
  await expect(tiles).toHaveText([/Crème brûlée/]);
  await search.fill("lentil");
  await expect(tiles).toHaveText([/Dal/]);
  await search.fill("smorrebrod");
  await expect(tiles).toHaveText([/Smørrebrød/]);
  await search.fill("zzz");
  await expect(page.getByText("Nothing matches")).toBeVisible();
  await search.fill("");
  await page.getByRole("checkbox", { name: "Tested" }).click();
  await expect(tiles).toHaveText([/Crème brûlée.*Tested/]);
});

const cooked = (day: number, cooking = {}) => {
  const at = new Date(2027, 0, day).toISOString();
  return {
    tested: true,
    testedAt: at,
    cookings: [{ at, servings: 2, afterRevisions: 0, ...cooking }],
  };
};

test("what tonight: tiles count what is to buy, and the Library filters, sorts and finds notes", async ({
  page,
}) => {
  const added = (day: number) => ({ createdAt: new Date(2026, 0, day).toISOString() });
  await seedKitchen(page, ["lentils", "rice"]);
  await seedRecipes(
    page,
    dish("Dal", "lentils", { ...added(1), ...cooked(2, { verdict: "worked", note: "Add lemon" }) }),
    dish("Pilaf", "rice", { ...added(2), ...cooked(1, { verdict: "failed" }) }),
    dish("Roast", "lamb", added(3)),
  );
  await page.goto("/");
  const tiles = page.getByRole("button", { name: /Serves 2/ });
  // The list reuses its tiles, so their order in the page is not their order on screen.
  const inReadingOrder = () =>
    tiles.evaluateAll((all) =>
      all
        .map((tile) => ({ box: tile.getBoundingClientRect(), text: tile.textContent }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ text }) => text),
    );
  const expectTiles = (...texts: RegExp[]) =>
    expect.poll(inReadingOrder).toEqual(texts.map((text) => expect.stringMatching(text)));
  const toggle = (name: string) => page.getByRole("checkbox", { name }).click();
  await expectTiles(/Roast.*1 to buy/, /Pilaf.*Didn't work/, /Dal.*Worked/);

  await toggle("Can cook now");
  await expectTiles(/Pilaf/, /Dal/);
  await toggle("Worked");
  await expectTiles(/Dal/);
  await toggle("Worked");
  await toggle("Can cook now");

  await page.getByRole("button", { name: "Sort" }).click();
  await page.getByRole("radio", { name: "Fewest to buy" }).click();
  await expectTiles(/Pilaf/, /Dal/, /Roast/);
  await page.getByRole("radio", { name: "Last cooked" }).click();
  await expectTiles(/Dal/, /Pilaf/, /Roast/);
  await page.getByLabel("Search recipes").fill("lemons");
  await expectTiles(/Dal/);
});

test("a covered Library is out of the keyboard's reach, and keeps its place", async ({ page }) => {
  await seedRecipes(page, ...Array.from({ length: 120 }, (_, at) => dish(`Dish ${at}`, "rice")));
  await page.goto("/");
  await expect(page.getByText("120 recipes")).toBeVisible();
  await page.getByText("120 recipes").hover();
  await page.mouse.wheel(0, 3_000);
  await expect(page.getByText("120 recipes")).not.toBeInViewport();
  const tileAtCentre = () =>
    page.evaluate(() => document.elementFromPoint(100, 400)?.closest("button")?.textContent);
  await expect.poll(tileAtCentre).toMatch(/Dish \d+/);
  const tile = await tileAtCentre();

  await page.mouse.click(100, 400);
  await expect(page.getByRole("heading", { name: "Steps" })).toBeVisible();
  await page.getByRole("button", { name: "Go back" }).focus();
  await page.keyboard.press("Shift+Tab");
  expect(await page.evaluate(() => document.activeElement?.closest("[aria-hidden]"))).toBeNull();
  await page.getByRole("button", { name: "Go back" }).click();
  await expect.poll(tileAtCentre).toBe(tile);
});

test("odd files open, broken ones are skipped with the cause, and viewing changes none", async ({
  page,
}) => {
  const files = {
    "DAL.RECIPE": writeRecipeFile(dish("Dal", "lentils")).replaceAll("\n", "\r\n"),
    "broken.recipe": '{"title": "Hal',
  };
  await writeFiles(page, files);
  await page.goto("/");
  await page.getByRole("button", { name: "See why" }).click();
  await expect(page.getByRole("dialog").getByText("It is damaged, or is not JSON")).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: /^Dal/ }).click();
  await expect(page.getByText("200 g lentils").first()).toBeVisible();
  expect(await readFiles(page)).toEqual(files);
});

test("Delete asks first, then removes the file", async ({ page }) => {
  await openRecipe(page, dish("Dal", "lentils"));
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("button", { name: "Cancel" }).click();
  expect(Object.keys(await readFiles(page))).toHaveLength(1);
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("No recipes yet")).toBeVisible();
  expect(await readFiles(page)).toEqual({});
});

test("corrupt stored settings are set aside with a warning, and the recipes remain", async ({
  page,
}) => {
  await seedRecipes(page, dish("Dal", "lentils"));
  await page.evaluate(() => localStorage.setItem("recipe-writer\\settings", '{"version":1,"val'));
  await page.goto("/");
  await expect(page.getByText("Couldn't read the stored settings")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Dal/ })).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage))).toContain('{"version":1,"val');
});
