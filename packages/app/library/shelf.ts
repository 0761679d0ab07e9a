import { readRecipeFile, recipeFileName, writeRecipeFile } from "@recipe-writer/core/files";
import type { Recipe } from "@recipe-writer/core/schemas";
import type { RecipeFolder, RecipeFolders } from "../device/recipe-folder/contract";
import type { RecipeFile } from "./catalog";
import {
  type FileAt,
  type FileIndex,
  type IndexedFile,
  indexed,
  isUnchanged,
  type Place,
} from "./file-index";

export class CloudUnavailable extends Error {
  constructor(options?: ErrorOptions) {
    super("Your cloud drive isn't available", options);
  }
}

/** Single recipe files, on the device or in the cloud drive, with the index kept in step. */
export type Shelf = {
  /** Undefined when the file is no longer there. */
  read(file: FileAt): Promise<Recipe | undefined>;
  /** Writes over the named file, or else to a new one whose name nothing has. */
  write(place: Place, recipe: Recipe, name?: string): Promise<IndexedFile>;
  /** Reads the copy back before it counts. */
  copy(file: RecipeFile, to: Place): Promise<void>;
  remove(file: FileAt): Promise<void>;
  /** Leaves a file that has changed since it was indexed, as that change exists nowhere else. */
  removeIfUnchanged(file: IndexedFile): Promise<void>;
};

const freeName = async (folder: RecipeFolder, recipe: Recipe): Promise<string> => {
  let copy = 1;
  while (await folder.stat(recipeFileName(recipe, copy))) copy++;
  return recipeFileName(recipe, copy);
};

export const createShelf = (folders: RecipeFolders, index: FileIndex): Shelf => {
  const at = async <Result>(
    place: Place,
    work: (folder: RecipeFolder) => Promise<Result>,
  ): Promise<Result> => {
    if (place === "device") return work(folders.device);
    const cloud = await folders.openCloud();
    if (!cloud) throw new CloudUnavailable();
    return work(cloud).catch((cause: unknown) => {
      throw new CloudUnavailable({ cause });
    });
  };

  const writeText = async (
    place: Place,
    recipe: Recipe,
    text: string,
    name?: string,
  ): Promise<IndexedFile> => {
    const entry = await at(place, async (folder) =>
      folder.write(name ?? (await freeName(folder, recipe)), text),
    );
    const file = indexed(place, entry, text, recipe);
    index.put(file);
    return file;
  };

  const readText = ({ place, name }: FileAt): Promise<string> =>
    at(place, (folder) => folder.read(name));

  const remove: Shelf["remove"] = async (file) => {
    await at(file.place, (folder) => folder.remove(file.name));
    index.drop(file);
  };

  return {
    read: async ({ place, name }) => {
      const text = await at(place, (folder) =>
        folder.read(name).catch(async (error: unknown) => {
          if (await folder.stat(name)) throw error;
          return undefined;
        }),
      );
      return text === undefined ? undefined : readRecipeFile(text);
    },
    write: async (place, recipe, name) => writeText(place, recipe, writeRecipeFile(recipe), name),
    copy: async (file, to) => {
      const text = await readText(file);
      const copied = await writeText(to, readRecipeFile(text), text);
      if ((await readText(copied)) === text) return;
      await remove(copied);
      throw new Error(`The copy of ${file.name} did not match`);
    },
    remove,
    removeIfUnchanged: async (file) => {
      if (isUnchanged(file, await at(file.place, (folder) => folder.stat(file.name))))
        await remove(file);
    },
  };
};
