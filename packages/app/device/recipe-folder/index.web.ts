import { get, set } from "idb-keyval";
import type { RecipeFolder, RecipeFolders } from "./contract";
import { createHandleFolder } from "./handle-folder";

type Access = { mode: "readwrite" };
type PickedDirectory = FileSystemDirectoryHandle & {
  queryPermission(access: Access): Promise<PermissionState>;
};

declare global {
  interface Window {
    showDirectoryPicker?(options: Access & { id: string }): Promise<PickedDirectory>;
  }
}

const CLOUD_KEY = "cloud-folder";
const ACCESS: Access = { mode: "readwrite" };

const isReachable = async (directory: PickedDirectory): Promise<boolean> => {
  if ((await directory.queryPermission(ACCESS)) !== "granted") return false;
  return directory
    .keys()
    .next()
    .then(
      () => true,
      () => false,
    );
};

const createSiteFolder = (name: string): RecipeFolder => {
  // Shared, since the first scan and every tile ask for it at once.
  let opening: Promise<FileSystemDirectoryHandle> | undefined;
  return createHandleFolder(async () => {
    opening ??= navigator.storage
      .getDirectory()
      .then((site) => site.getDirectoryHandle(name, { create: true }))
      .catch((error: unknown) => {
        opening = undefined;
        throw error;
      });
    return opening;
  });
};

const siteFolder = createSiteFolder("recipes");
let hasAskedToPersist = false;

/** The device folder is private to the site. The cloud folder is any that a drive keeps in sync. */
export const recipeFolders = {
  device: {
    ...siteFolder,
    write: (name, text) => {
      // Otherwise a browser that is short of space may clear the site's files unasked.
      if (!hasAskedToPersist) navigator.storage.persist();
      hasAskedToPersist = true;
      return siteFolder.write(name, text);
    },
  },
  bases: createSiteFolder("cloud-bases"),
  openCloud: async () => {
    const directory = await get<PickedDirectory>(CLOUD_KEY);
    if (!directory || !(await isReachable(directory))) return undefined;
    return createHandleFolder(async () => directory);
  },
  chooseCloud: async () => {
    const directory = await window
      .showDirectoryPicker?.({ ...ACCESS, id: "recipes" })
      .catch(() => undefined);
    if (directory) await set(CLOUD_KEY, directory);
    return directory !== undefined;
  },
  exclusively: (work) => navigator.locks.request("recipe-folders", work),
} satisfies RecipeFolders;
