import { isRecipeFileName } from "@recipe-writer/core/files";
import type { FolderEntry, RecipeFolder } from "./contract";
import { decodeFile } from "./decode-file";

type MovableFile = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const DRAFT = ".draft";
const ABANDONED_AFTER_MS = 3_600_000;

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
  const draft = await directory.getFileHandle(name + DRAFT, { create: true });
  try {
    await replaceText(draft, text);
    await (draft as MovableFile).move(directory, name);
  } catch (error) {
    await directory.removeEntry(name + DRAFT).catch(ignoreMissing);
    throw error;
  }
};

const isDraft = (name: string): boolean =>
  name.endsWith(DRAFT) && isRecipeFileName(name.slice(0, -DRAFT.length));

/** A page that closes can leave a draft behind. A recent one may be another tab's, in mid-save. */
const clearIfAbandoned = async (
  directory: FileSystemDirectoryHandle,
  draft: FileSystemFileHandle,
): Promise<void> => {
  const { modifiedAt } = await describe(draft);
  if (Date.now() - modifiedAt > ABANDONED_AFTER_MS) await directory.removeEntry(draft.name);
};

/** A recipe folder over the browser's file system API. */
export const createHandleFolder = (
  open: () => Promise<FileSystemDirectoryHandle>,
): RecipeFolder => ({
  list: async () => {
    const entries: Promise<FolderEntry | undefined>[] = [];
    const directory = await open();
    for await (const handle of directory.values()) {
      if (handle.kind !== "file") continue;
      if (isRecipeFileName(handle.name)) entries.push(describe(handle).catch(ignoreMissing));
      if (isDraft(handle.name)) await clearIfAbandoned(directory, handle).catch(() => undefined);
    }
    return (await Promise.all(entries)).filter((entry) => entry !== undefined);
  },
  stat: async (name) => (await open()).getFileHandle(name).then(describe).catch(ignoreMissing),
  read: async (name) => {
    const handle = await (await open()).getFileHandle(name);
    return decodeFile(await (await handle.getFile()).arrayBuffer());
  },
  write: async (name, text) => {
    const directory = await open();
    const existing = await directory.getFileHandle(name).catch(ignoreMissing);
    await (existing ? replaceText(existing, text) : createWhole(directory, name, text));
    return describe(existing ?? (await directory.getFileHandle(name)));
  },
  remove: async (name) => (await open()).removeEntry(name).catch(ignoreMissing),
});
