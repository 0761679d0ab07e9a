import { readRecipeFile } from "@recipe-writer/core/files";
import type { Recipe } from "@recipe-writer/core/schemas";
import type { RecipeFolder } from "../device/recipe-folder/contract";
import { readIfThere } from "../device/recipe-folder/read-if-there";
import { withDerivedSteps } from "./derived-steps";

/** For a recipe on the device, the last version that it shared with the cloud drive. */
export type CloudBases = {
  get(id: string): Promise<Recipe | undefined>;
  /** No text forgets it. */
  set(id: string, text: string | undefined): Promise<void>;
};

const nameOf = (id: string): string => `${id}.recipe`;

export const createCloudBases = (folder: RecipeFolder): CloudBases => ({
  // Without its base a recipe may be doubled, but nothing is lost.
  get: (id) =>
    readIfThere(folder, nameOf(id))
      .then((text) => (text ? withDerivedSteps(readRecipeFile(text)) : undefined))
      .catch(() => undefined),
  set: async (id, text) => {
    await (text === undefined ? folder.remove(nameOf(id)) : folder.write(nameOf(id), text));
  },
});
