import { RecipeFileError, slugOf } from "@recipe-writer/core/files";
import type { Recipe } from "@recipe-writer/core/schemas";
import type { RecipeFile } from "./catalog";
import type { IndexedFile, Place } from "./file-index";
import { CloudUnavailable, type Shelf } from "./shelf";

/** `files` are the recipe's own file and its exact copies; none for a new recipe. */
const store = async (
  shelf: Shelf,
  place: Place,
  recipe: Recipe,
  files: RecipeFile[],
): Promise<void> => {
  const [own, ...copies] = files;
  // Its own file is written first, so a crash before the move leaves two equal files, not rivals.
  const saved: IndexedFile = await (own
    ? shelf.write(own.place, recipe, own.name)
    : shelf.write(place, recipe));
  const moves = own && (own.place !== place || slugOf(own.listing.title) !== slugOf(recipe.title));

  // The recipe is safe by now, so tidying up may fail quietly.
  try {
    for (const copy of copies) await shelf.removeIfUnchanged(copy);
    if (!moves) return;
    await shelf.write(place, recipe);
    await shelf.removeIfUnchanged(saved);
  } catch {}
};

/** Saves to `place`, or to the device when the cloud drive is away. Says whether it had to. */
export const saveRecipe = async (
  shelf: Shelf,
  place: Place,
  recipe: Recipe,
  files: RecipeFile[] = [],
): Promise<{ fellBack: boolean }> => {
  try {
    await store(shelf, place, recipe, files);
    return { fellBack: false };
  } catch (cause) {
    if (cause instanceof CloudUnavailable) {
      await saveRecipe(
        shelf,
        "device",
        recipe,
        files.filter((file) => file.place === "device"),
      );
      return { fellBack: true };
    }
    const reason =
      cause instanceof RecipeFileError
        ? cause.message
        : "Free some space on this device and try again";
    throw new Error(`Couldn't save the recipe. ${reason}`, { cause });
  }
};
