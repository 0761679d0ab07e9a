import { isRecipeFileName } from "@recipe-writer/core/files";
import type { FolderEntry, RecipeFolder } from "./contract";

type MovableFile = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const ignoreMissing = (error: unknown): undefined => {
  if (error instanceof DOMException && error.name === "NotFoundError") return undefined;
  throw error;
};

const describe = async (handle: FileSystemFileHandle): Promise<FolderEntry> => {
  const { name, size, lastModified } = await handle.getFile();
  return { name, size, modifiedAt: lastModified };
};

/** The browser writes to a swap file, which replaces the real one only on `close`. */
const replaceText = async (handle: FileSystemFileHandle, text: string): Promise<void> => {
  const swap = await handle.createWritable();
  await swap.write(text);
  await swap.close();
};

/** A new file is empty until its first write ends, so it gets its real name last. */
const createWhole = async (
  directory: FileSystemDirectoryHandle,
  name: string,
  text: string,
): Promise<void> => {
  const draft = await directory.getFileHandle(`${name}.draft`, { create: true });
  try {
    await replaceText(draft, text);
    await (draft as MovableFile).move(directory, name);
  } catch (error) {
    await directory.removeEntry(`${name}.draft`).catch(ignoreMissing);
    throw error;
  }
};

/** A recipe folder over the browser's file system API. */
export const createHandleFolder = (
  open: () => Promise<FileSystemDirectoryHandle>,
): RecipeFolder => ({
  list: async () => {
    const entries: Promise<FolderEntry | undefined>[] = [];
    for await (const handle of (await open()).values()) {
      if (handle.kind === "file" && isRecipeFileName(handle.name)) {
        entries.push(describe(handle).catch(ignoreMissing));
      }
    }
    return (await Promise.all(entries)).filter((entry) => entry !== undefined);
  },
  stat: async (name) => (await open()).getFileHandle(name).then(describe).catch(ignoreMissing),
  read: async (name) => {
    const handle = await (await open()).getFileHandle(name);
    return (await handle.getFile()).text();
  },
  write: async (name, text) => {
    const directory = await open();
    const existing = await directory.getFileHandle(name).catch(ignoreMissing);
    await (existing ? replaceText(existing, text) : createWhole(directory, name, text));
    return describe(existing ?? (await directory.getFileHandle(name)));
  },
  remove: async (name) => (await open()).removeEntry(name).catch(ignoreMissing),
});
