import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { readRecipeFile, writeRecipeFile } from "@recipe-writer/core/files";
import { scaleBody } from "@recipe-writer/core/scaling";
import type { Recipe } from "@recipe-writer/core/schemas";
import { bodyOf } from "@recipe-writer/core/schemas";
import { describeTested } from "@recipe-writer/core/tested";
import { extractText } from "unpdf";
import { openRecipe, recipeFrom, seedRecipes, storedRecipes } from "./support/recipes";
import { expect, test } from "./support/test";

const TEXT = `Crème fraîche rice
Serves 2
Ingredients:
200 g rice
2 tbsp crème fraîche
Tools:
saucepan
Steps:
1. Boil 200 g rice in the saucepan for 12 min.
2. Stir in the crème fraîche.`;

const COOKED_AT = "2026-05-03T12:00:00Z";

const tested = (recipe: Recipe): Recipe => ({
  ...recipe,
  tested: true,
  testedAt: COOKED_AT,
  testedServings: recipe.servings,
  testedCopy: bodyOf(recipe),
  cookings: [{ at: COOKED_AT, servings: 2, afterRevisions: 1, note: "Private note" }],
  revisions: [{ at: COOKED_AT, request: "Private request", summary: "" }],
});

const changedSinceTested = (recipe: Recipe): Recipe => ({ ...tested(recipe), tools: ["wok"] });

const share = async (page: Page, format: string) => {
  await page.getByRole("button", { name: "Share" }).click();
  await page.getByRole("dialog").getByRole("button", { name: format }).click();
};

const shareDownload = async (page: Page, format: string) => {
  const [download] = await Promise.all([page.waitForEvent("download"), share(page, format)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};

/** Prints the document that the app gave the print dialog, and reads the PDF's text back. */
const sharePdf = async (page: Page) => {
  await share(page, "PDF");
  const paper = await page.context().newPage();
  await paper.setContent((await page.locator("#print-frame").getAttribute("srcdoc")) ?? "");
  const { text } = await extractText(new Uint8Array(await paper.pdf()), { mergePages: true });
  return { paper, text: text.replace(/\s+/g, " ") };
};

const openFile = async (page: Page, text: string) => {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Open a recipe file" }).click();
  await (await chooser).setFiles({
    name: "A.RECIPE",
    mimeType: "text/plain",
    buffer: Buffer.from(text),
  });
};

test("check 11: the shared PDF holds the title, ingredients and steps", async ({ page }) => {
  await openRecipe(page, recipeFrom(TEXT));
  const { text } = await sharePdf(page);
  expect(text.trim()).toBe(
    "Crème fraîche rice Serves 2 Not tested, written by AI " +
      "Ingredients 200 g rice 2 tbsp crème fraîche Tools saucepan " +
      "Steps 1. Boil 200 g rice in the saucepan for 12 min. 2. Stir in the crème fraîche.",
  );
});

for (const [mark, recipe] of [
  ["Tested 3 May 2026, for 2", tested(recipeFrom(TEXT))],
  ["Tested 3 May 2026, changed since", changedSinceTested(recipeFrom(TEXT))],
] as const) {
  test(`the PDF says “${mark}”, and nothing private`, async ({ page }) => {
    await openRecipe(page, recipe);
    const { text } = await sharePdf(page);
    expect(text).toContain(mark);
    expect(text).not.toContain("Private");
  });
}

test("a scaled recipe's PDF gives the scaled amounts in its steps too", async ({ page }) => {
  await openRecipe(page, scaleBody(recipeFrom(TEXT), 4));
  const { text } = await sharePdf(page);
  expect(text).toContain("Ingredients 400 g rice");
  expect(text).toContain("1. Boil 400 g rice in the saucepan");
});

test("markup in a recipe stays text in the PDF", async ({ page }) => {
  const markup = "</title><img src=x><i>&amp;</i>";
  const plain = recipeFrom(TEXT);
  await openRecipe(page, {
    ...plain,
    title: markup,
    summary: markup,
    tools: [markup],
    steps: [{ ...plain.steps[0], text: markup, group: markup }],
    sourceUrl: markup,
    iconPng: `"><img src=x>`,
  });
  const { paper, text } = await sharePdf(page);
  expect(text.replaceAll(" ", "").split(markup.replaceAll(" ", ""))).toHaveLength(7);
  await expect(paper.locator("img, i")).toHaveCount(0);
});

test("the image is a PNG that carries the mark's colour, also in dark mode", async ({ page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await openRecipe(page, changedSinceTested(recipeFrom(TEXT)));
  const { name, bytes } = await shareDownload(page, "Image");
  const colours = await page.evaluate(async (base64) => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const canvas = new OffscreenCanvas(image.width, image.height).getContext("2d");
    canvas?.drawImage(image, 0, 0);
    const pixels = canvas?.getImageData(0, 0, image.width, image.height).data.buffer;
    return [...new Set(new Uint32Array(pixels ?? []))];
  }, bytes.toString("base64"));

  const [white, amber, green] = [0xffffffff, 0xffd8f1fd, 0xffe7f4e2];
  expect(name).toBe("creme-fraiche-rice.png");
  expect(colours[0]).toBe(white);
  expect(colours).toContain(amber);
  expect(colours).not.toContain(green);
});

test("a shared file leaves out what is private, and opens as tested by its sender", async ({
  page,
}) => {
  const recipe = tested(recipeFrom(TEXT));
  await openRecipe(page, recipe);
  const { name, bytes } = await shareDownload(page, "Recipe file");
  expect(name).toBe(`creme-fraiche-rice-${recipe.id.slice(0, 8)}.recipe`);
  expect(bytes.toString()).not.toContain("Private");
  expect(bodyOf(readRecipeFile(bytes.toString()))).toEqual(bodyOf(recipe));

  // The toast covers Delete, and stays for as long as the pointer rests on it.
  const toast = page.getByText("Saved to your downloads");
  await expect(toast).toBeVisible();
  await page.mouse.move(0, 0);
  await expect(toast).toBeHidden();

  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await openFile(page, bytes.toString());
  await expect(page.getByText("Tested by the sender, for 2")).toBeVisible();
  expect(await storedRecipes(page)).toHaveLength(1);
});

test("a shared file has no line that was deleted since it was cooked", async ({ page }) => {
  await openRecipe(page, changedSinceTested(recipeFrom(TEXT.replace("in the saucepan ", ""))));
  const { bytes } = await shareDownload(page, "Recipe file");
  expect(bytes.toString()).not.toContain("saucepan");
  expect(describeTested(readRecipeFile(bytes.toString()))).toMatch(/changed since$/);
});

test("a dropped file joins the Library without overwriting the cook's own", async ({ page }) => {
  const own = recipeFrom(TEXT);
  await seedRecipes(page, own);
  await page.goto("/");
  await page.getByText(own.title).waitFor();
  await page.evaluate(
    (text) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([text], "theirs.recipe"));
      window.dispatchEvent(new DragEvent("drop", { dataTransfer }));
    },
    writeRecipeFile({ ...own, title: "Their rice" }),
  );
  await expect(page.getByRole("heading", { name: "Their rice" })).toBeVisible();
  expect((await storedRecipes(page)).map(({ title }) => title).sort()).toEqual([
    own.title,
    "Their rice",
  ]);
});

test("a file that is no recipe is refused", async ({ page }) => {
  await page.goto("/settings");
  await openFile(page, "{ not json");
  await expect(page.getByText(/Couldn't open the recipe file/)).toBeVisible();
  expect(await storedRecipes(page)).toEqual([]);
});
