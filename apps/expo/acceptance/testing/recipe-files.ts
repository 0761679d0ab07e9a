import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { disk } from "@recipe-writer/app/device/testing/disk";
import { readRecipeFile, recipeFileName, writeRecipeFile } from "@recipe-writer/core/files";
import { createRecipe } from "@recipe-writer/core/recipe";
import { buildBody, sortText } from "@recipe-writer/core/sorting";

const FOLDER = "device/Documents/recipes";

/** Saves a recipe at `path`, or else in the device's folder as an earlier run would have. */
export const putRecipe = (text: string, path?: string) => {
  const body = buildBody(sortText(text), { title: "Untitled" }, randomUUID);
  const recipe = createRecipe(body, { id: randomUUID(), source: "ai", now: new Date() });
  fs.mkdirSync(disk.path(FOLDER), { recursive: true });
  fs.writeFileSync(path ?? disk.path(FOLDER, recipeFileName(recipe)), writeRecipeFile(recipe));
  return recipe;
};

export const storedRecipes = (folder = FOLDER) =>
  (fs.existsSync(disk.path(folder)) ? fs.readdirSync(disk.path(folder)) : [])
    .filter((name) => name.endsWith(".recipe"))
    .map((name) => readRecipeFile(fs.readFileSync(disk.path(folder, name), "utf8")));
