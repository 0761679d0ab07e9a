import {
  RecipeFileError,
  readRecipeFile,
  recipeFileName,
  slugOf,
  writeRecipeFile,
} from "@recipe-writer/core/files";
import type { Recipe } from "@recipe-writer/core/schemas";
import {
  type RecipeFolder,
  type RecipeFolders,
  UnreadFile,
} from "../device/recipe-folder/contract";
import type { RecipeFile } from "./catalog";
import { withDerivedSteps } from "./derived-steps";
import { CloudUnavailable } from "./errors";
import {
  contentOf,
  type FileAt,
  type FileIndex,
  indexed,
  isUnchanged,
  type Place,
} from "./file-index";

/** A recipe with the text that stores it. */
export type Stored = { recipe: Recipe; text: string };

export const toStored = (recipe: Recipe): Stored => ({ recipe, text: writeRecipeFile(recipe) });

/** Single recipe files, on the device or in the cloud drive, with the index kept in step. */
export type RecipeFiles = {
  /** Under the id that the catalog gave it. Undefined when the file is gone, or is another's now. */
  read(file: RecipeFile, id: string): Promise<Stored | undefined>;
  /** `over` are the recipe's own file and its exact copies. With none, it gets a name that is free. */
  write(place: Place, stored: Stored, over?: RecipeFile[]): Promise<RecipeFile>;
  /** Reads a file back. One that differs from what was written is removed, if it was `isNew`. */
  verify(file: RecipeFile, isNew: boolean): Promise<void>;
  isNameTaken(place: Place, recipe: Pick<Recipe, "id" | "title">): Promise<boolean>;
  remove(file: FileAt): Promise<void>;
  /** Leaves a file that has changed since it was indexed, as that change exists nowhere else. */
  removeIfUnchanged(file: RecipeFile): Promise<void>;
};

const freeName = async (folder: RecipeFolder, recipe: Recipe): Promise<string> => {
  let copy = 1;
  while (await folder.stat(recipeFileName(recipe, copy))) copy++;
  return recipeFileName(recipe, copy);
};

export const createRecipeFiles = (folders: RecipeFolders, index: FileIndex): RecipeFiles => {
  // Each screen reads its recipe's file anew, and mostly finds it as it was.
  let last: Stored | undefined;
  const parse = (text: string): Recipe => {
    if (last?.text !== text) last = { text, recipe: withDerivedSteps(readRecipeFile(text)) };
    return last.recipe;
  };

  const at = async <Result>(
    place: Place,
    work: (folder: RecipeFolder) => Promise<Result>,
  ): Promise<Result> => {
    if (place === "device") return work(folders.device);
    const cloud = await folders.openCloud();
    if (!cloud) throw new CloudUnavailable();
    return work(cloud).catch((cause: unknown) => {
      const isOfOneFile = cause instanceof RecipeFileError || cause instanceof UnreadFile;
      throw isOfOneFile ? cause : new CloudUnavailable(undefined, { cause });
    });
  };

  const readText = ({ place, name }: FileAt): Promise<string | undefined> =>
    at(place, (folder) =>
      folder.read(name).catch(async (error: unknown) => {
        if (await folder.stat(name)) throw error;
        return undefined;
      }),
    );

  const writeOne = async (place: Place, stored: Stored, name?: string): Promise<RecipeFile> => {
    const entry = await at(place, async (folder) =>
      folder.write(name ?? (await freeName(folder, stored.recipe)), stored.text),
    );
    const file = indexed(place, entry, stored.text, stored.recipe);
    index.put(file);
    return file;
  };

  const remove: RecipeFiles["remove"] = async (file) => {
    await at(file.place, (folder) => folder.remove(file.name));
    index.drop(file);
  };

  const removeIfUnchanged: RecipeFiles["removeIfUnchanged"] = async (file) => {
    const entry = await at(file.place, (folder) => folder.stat(file.name));
    if (isUnchanged(file, entry)) await remove(file);
  };

  const write: RecipeFiles["write"] = async (place, stored, [own, ...copies] = []) => {
    // Its own file is written first, so a crash before a rename leaves two equal files, not rivals.
    const saved = await writeOne(place, stored, own?.name);
    try {
      for (const copy of copies) await removeIfUnchanged(copy);
      if (!own || slugOf(own.listing.title) === slugOf(stored.recipe.title)) return saved;
      const renamed = await writeOne(place, stored);
      await removeIfUnchanged(saved);
      return renamed;
    } catch {
      // The recipe is safe by now, and this was only tidying up.
      return saved;
    }
  };

  return {
    read: async (file, id) => {
      const text = await readText(file);
      if (text === undefined) return undefined;
      const recipe = parse(text);
      if (recipe.id !== file.listing.id) return undefined;
      return recipe.id === id ? { recipe, text } : toStored({ ...recipe, id });
    },
    write,
    verify: async (file, isNew) => {
      if (contentOf((await readText(file)) ?? "") === file.content) return;
      if (isNew) await remove(file);
      throw new Error(`The copy of ${file.name} did not match`);
    },
    isNameTaken: (place, recipe) =>
      at(place, async (folder) => Boolean(await folder.stat(recipeFileName(recipe)))),
    remove,
    removeIfUnchanged,
  };
};
