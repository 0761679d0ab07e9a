import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { readRecipeFile, recipeFileName, writeRecipeFile } from "@recipe-writer/core/files";
import { createRecipe } from "@recipe-writer/core/recipe";
import type { Recipe } from "@recipe-writer/core/schemas";
import { buildBody, sortText } from "@recipe-writer/core/sorting";

/** A recipe from plain text: a title, "Serves 2", then "Ingredients:", "Tools:" and "Steps:". */
export const recipeFrom = (text: string, fields: Partial<Recipe> = {}): Recipe => ({
  ...createRecipe(buildBody(sortText(text), { title: "Untitled" }, randomUUID), {
    id: randomUUID(),
    source: "ai",
    now: new Date(),
  }),
  ...fields,
});

/** Puts files in the app's folder, as another program would. */
export const writeFiles = async (page: Page, files: Record<string, string>) => {
  // Storage belongs to the origin, and this page is on it without starting the app.
  if (page.url() === "about:blank") await page.goto("/health");
  await page.evaluate(async (all) => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle("recipes", { create: true });
    for (const [name, text] of Object.entries(all)) {
      const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await file.write(text);
      await file.close();
    }
  }, files);
};

export const readFiles = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle("recipes", { create: true });
    const files: Record<string, string> = {};
    for await (const handle of folder.values()) {
      if (handle.kind !== "file" || !/\.recipe$/i.test(handle.name)) continue;
      // A file that the app replaces at this very moment cannot be read, so it is opened afresh.
      const read = async () => (await (await folder.getFileHandle(handle.name)).getFile()).text();
      const text = await read()
        .catch(() => new Promise((next) => setTimeout(next, 200)).then(read))
        .catch(() => undefined);
      if (text !== undefined) files[handle.name] = text;
    }
    return files;
  });

export const seedRecipes = (page: Page, ...recipes: Recipe[]) =>
  writeFiles(
    page,
    Object.fromEntries(recipes.map((recipe) => [recipeFileName(recipe), writeRecipeFile(recipe)])),
  );

export const storedRecipes = async (page: Page) =>
  Object.values(await readFiles(page)).map(readRecipeFile);

export const openRecipe = async (page: Page, recipe: Recipe) => {
  await seedRecipes(page, recipe);
  await page.goto(`/recipe/${recipe.id}`);
  await page.getByRole("heading", { name: recipe.title, level: 2 }).waitFor();
};

/** Makes every file write fail, as on a full disk, until called with false. */
export const setDiskFull = (page: Page, full: boolean) =>
  page.evaluate((isFull) => {
    const handles = FileSystemFileHandle.prototype as FileSystemFileHandle & {
      real?: FileSystemFileHandle["createWritable"];
    };
    handles.real ??= handles.createWritable;
    handles.createWritable = isFull
      ? () => Promise.reject(new DOMException("No space left", "QuotaExceededError"))
      : handles.real;
  }, full);
