import { RecipeFileError } from "@recipe-writer/core/files";
import type { Recipe } from "@recipe-writer/core/schemas";
import { deliverWaiting } from "./deliver";
import { CloudUnavailable } from "./errors";
import type { Found } from "./find-recipe";
import { toStored } from "./recipe-files";
import type { Workings } from "./workings";

/** Says whether the recipe now waits on the device for the cloud drive. */
const store = async (library: Workings, recipe: Recipe, before?: Found): Promise<boolean> => {
  const { files, bases, storage } = library;
  const stored = toStored(recipe);
  const place = before ? before.files[0]?.place : storage.get();

  if (place === "device") {
    await files.write("device", stored, before?.files);
    return storage.get() === "cloud";
  }
  try {
    if (!place) throw new CloudUnavailable();
    await files.write("cloud", stored, before?.files);
    return false;
  } catch (error) {
    if (!(error instanceof CloudUnavailable)) throw error;
    await bases.set(recipe.id, before?.text);
    await files.write("device", stored);
    return true;
  }
};

/** Saves over the version `before`, or as a new recipe. The device stands in for an absent drive. */
export const saveRecipe = async (
  library: Workings,
  recipe: Recipe,
  before?: Found,
): Promise<Recipe> => {
  const waits = await store(library, recipe, before).catch((cause: unknown) => {
    const reason =
      cause instanceof RecipeFileError
        ? cause.message
        : "Free some space on this device and try again";
    throw new Error(`Couldn't save the recipe. ${reason}`, { cause });
  });
  library.onSaved(recipe);
  if (!waits) return recipe;

  await library.survey.rescan();
  if (!(await deliverWaiting(library)).includes(recipe.id)) {
    library.onNotice("Your cloud drive isn't available, so this was saved on the device");
  }
  return recipe;
};
