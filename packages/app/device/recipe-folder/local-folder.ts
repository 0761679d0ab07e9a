import { isRecipeFileName } from "@recipe-writer/core/files";
import { Directory, File } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";
import type { FolderEntry, RecipeFolder } from "./contract";
import { decodeFile } from "./decode-file";
import { guardFolder } from "./guard-folder";

const DRAFT = ".draft";
// Asking for a file's size holds the JavaScript thread, so a scan lets a frame through this often.
const FILES_A_FRAME = 32;

const describe = (file: File): FolderEntry => {
  const { size = 0, modificationTime = 0 } = file.info();
  // iOS lists "й" as two characters, which would pass for a second file beside the one written.
  return { name: file.name.normalize(), size, modifiedAt: modificationTime };
};

const filesIn = (directory: Directory): File[] =>
  directory.list().filter((entry) => entry instanceof File);

/**
 * A folder in the app's own storage. The library's overwriting move deletes and then renames, so a
 * save goes draft → staged → in place, and a staged file with no original is moved in on recovery.
 */
export const createLocalFolder = (directory: Directory): RecipeFolder => {
  const staging = new Directory(directory, ".saving");
  const fileAt = (name: string): File => new File(directory, name);

  const recover = async (): Promise<void> => {
    if (!staging.exists) return;
    for (const left of filesIn(staging)) {
      if (left.name.endsWith(DRAFT) || fileAt(left.name).exists) left.delete();
      else left.moveSync(fileAt(left.name));
    }
  };

  const folder = guardFolder(
    {
      // The library's newer listing is synchronous, and makes a native object of every file.
      list: async () =>
        (directory.exists ? await readDirectoryAsync(directory.uri) : []).filter(isRecipeFileName),
      stat: async (name) => {
        const file = fileAt(name);
        return file.exists ? describe(file) : undefined;
      },
      read: (name) => fileAt(name).bytes().then(decodeFile),
      write: async (name, text) => {
        staging.create({ intermediates: true, idempotent: true });
        const file = new File(staging, name + DRAFT);
        await file.write(text);
        file.rename(name);
        await file.move(fileAt(name), { overwrite: true });
        return describe(fileAt(name));
      },
      remove: async (name) => {
        if (fileAt(name).exists) fileAt(name).delete();
      },
    },
    recover,
  );

  return {
    ...folder,
    list: async () => {
      const names = await folder.list();
      const entries: (FolderEntry | undefined)[] = [];
      for (const name of names) {
        entries.push(await folder.stat(name));
        if (entries.length % FILES_A_FRAME === 0) await new Promise((next) => setTimeout(next));
      }
      return entries.filter((entry) => entry !== undefined);
    },
  };
};
