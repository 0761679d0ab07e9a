import { RecipeFileError } from "@recipe-writer/core/files";
import type { Recipe } from "@recipe-writer/core/schemas";
import { filesOfRecipe, type RecipeFile, skippedFileOf } from "./catalog";
import { CloudUnavailable } from "./errors";
import type { Stored } from "./recipe-files";
import type { Workings } from "./workings";

/** `files` is empty for a recipe that is only on screen, its cloud drive being away. */
export type Found = Stored & { files: RecipeFile[] };

const readIndexed = async (
  { survey, files, storage }: Workings,
  id: string,
): Promise<Found | undefined> => {
  const known = survey.index.files();
  const onDevice = filesOfRecipe(known, "device", id);
  const own =
    onDevice.length > 0 || storage.get() === "device"
      ? onDevice
      : filesOfRecipe(known, "cloud", id);
  const stored = own[0] && (await files.read(own[0], id));
  return stored && { ...stored, files: own };
};

/**
 * Always from the file: what changed outside the app wins over what is on screen. Undefined only
 * when every folder could be searched.
 */
export const findRecipe = async (library: Workings, id: string): Promise<Found | undefined> => {
  const { survey, storage } = library;
  // Another tab may have left a newer version there while the drive was away.
  if (storage.get() === "cloud") await survey.rescanDevice();
  const found =
    (await readIndexed(library, id)) ??
    (await survey.rescan().then(() => readIndexed(library, id)));
  if (found) return found;

  const { unreachable, skipped } = survey.state();
  if (unreachable.includes("cloud")) throw new CloudUnavailable();
  if (unreachable.includes("device")) throw new Error("Couldn't open the recipe folder");
  const unread = skippedFileOf(skipped, id);
  if (unread) throw new RecipeFileError(unread.problem);
  return undefined;
};

/** Spares a new recipe the scan that proves it new. Another tab's file shows by its name. */
export const mayExist = async (
  { survey, files, storage }: Workings,
  recipe: Pick<Recipe, "id" | "title">,
): Promise<boolean> => {
  await survey.scannedOnce();
  if (survey.state().recipes.some(({ id }) => id === recipe.id)) return true;
  return files.isNameTaken(storage.get(), recipe).catch(() => true);
};
