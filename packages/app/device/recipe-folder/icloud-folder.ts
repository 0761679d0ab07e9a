import { isRecipeFileName } from "@recipe-writer/core/files";
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from "react-native-cloud-storage";
import { type FolderEntry, type RecipeFolder, UnreadFile } from "./contract";

const POLL_MS = 250;
const POLLS = 20;

const icloud = new CloudStorage(CloudStorageProvider.ICloud, {
  scope: CloudStorageScope.Documents,
});

// A file that is in iCloud but not on this phone shows only as ".name.icloud".
const placeholderOf = (name: string): string => `.${name}.icloud`;
const withoutPlaceholder = (name: string): string => name.replace(/^\.(.+)\.icloud$/, "$1");

/** True once the file is on the phone. It waits five seconds, and the download goes on after. */
const download = async (name: string): Promise<boolean> => {
  await icloud.triggerSync(name).catch(() => undefined);
  for (let poll = 0; poll < POLLS; poll++) {
    if (await icloud.exists(name)) return true;
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
  return false;
};

const isThere = async (name: string): Promise<boolean> => {
  if (await icloud.exists(name)) return true;
  if (!(await icloud.exists(placeholderOf(name)))) return false;
  if (await download(name)) return true;
  throw new UnreadFile("It is still downloading from iCloud");
};

const describe = async (name: string): Promise<FolderEntry> => {
  const { size, mtimeMs } = await icloud.stat(name);
  return { name, size, modifiedAt: mtimeMs };
};

const folder: RecipeFolder = {
  list: async () => {
    // iOS lists "й" as two characters, which would pass for a second file beside the one written.
    const listed = new Set((await icloud.readdir("/")).map((name) => name.normalize()));
    const names = new Set([...listed].map(withoutPlaceholder).filter(isRecipeFileName));
    return Promise.all(
      // One that has not arrived is listed all the same, and reading it says why it cannot be had.
      [...names].map(async (name) =>
        listed.has(name) || (await download(name))
          ? describe(name)
          : { name, size: 0, modifiedAt: 0 },
      ),
    );
  },
  stat: async (name) => ((await isThere(name)) ? describe(name) : undefined),
  read: async (name) => {
    await isThere(name);
    // Foundation decodes strictly, and the library gives one error for that and for a failed read.
    return icloud.readFile(name).catch((cause: unknown) => {
      throw new UnreadFile("It couldn't be read, or its text is not UTF-8", { cause });
    });
  },
  // The library writes with Foundation's `atomically: true`.
  write: async (name, text) => {
    await icloud.writeFile(name, text);
    return describe(name);
  },
  remove: async (name) => {
    // Signed out, `exists` rejects, so a file that is out of reach never counts as removed.
    for (const path of [name, placeholderOf(name)]) {
      if (await icloud.exists(path)) await icloud.unlink(path);
    }
  },
};

/** The app's own folder in iCloud Drive. Undefined when signed out or switched off for the app. */
export const openICloudFolder = async (): Promise<RecipeFolder | undefined> => {
  try {
    if (!(await icloud.isCloudAvailable())) return undefined;
    // A new container has no Documents folder yet.
    await icloud.mkdir("/");
    return folder;
  } catch {
    return undefined;
  }
};
