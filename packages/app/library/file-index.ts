import { checkFileSize, RecipeFileError, readRecipeFile } from "@recipe-writer/core/files";
import type { Recipe, Settings } from "@recipe-writer/core/schemas";
import pLimit from "p-limit";
import type { Cache } from "../device/cache/contract";
import { type FolderEntry, type RecipeFolder, UnreadFile } from "../device/recipe-folder/contract";
import { fingerprint } from "./fingerprint";
import { LISTING_VERSION, type Listing, listingOf } from "./listing";

export type Place = Settings["storage"];
export type FileAt = { place: Place; name: string };

export type IndexedFile = FolderEntry &
  FileAt &
  ({ listing: Listing; content: string } | { problem: string });

export type FileIndex = {
  files(): IndexedFile[];
  holdsAny(place: Place): boolean;
  put(file: IndexedFile): void;
  drop(file: FileAt): void;
  /** Fills the index from the cache. */
  restore(): Promise<void>;
  /** Brings one place up to date, reading only the files that changed. No folder empties it. */
  scan(place: Place, folder: RecipeFolder | undefined): Promise<void>;
};

const CACHE_KEY = `library-index-${LISTING_VERSION}`;
const CACHE_DELAY_MS = 1_000;
const FIRST_BATCH = 24;
const LARGEST_BATCH = 200;
// Few enough that the read behind a tap does not queue behind a whole batch.
const READS_AT_ONCE = 12;
// A time that matches no file's, which makes the next scan try again.
const NEVER = -1;

const keyOf = ({ place, name }: FileAt): string => `${place}/${name}`;

export const contentOf = (text: string): string => `${text.length}-${fingerprint(text)}`;

export const mayBeReadLater = ({ modifiedAt }: IndexedFile): boolean => modifiedAt === NEVER;

export const indexed = (
  place: Place,
  entry: FolderEntry,
  text: string,
  recipe: Recipe,
): Extract<IndexedFile, { listing: Listing }> => ({
  ...entry,
  place,
  listing: listingOf(recipe),
  content: contentOf(text),
});

export const isUnchanged = (
  known: FolderEntry | undefined,
  entry: FolderEntry | undefined,
): boolean => known?.size === entry?.size && known?.modifiedAt === entry?.modifiedAt;

const inspect = async (
  place: Place,
  folder: RecipeFolder,
  entry: FolderEntry,
): Promise<IndexedFile> => {
  try {
    checkFileSize(entry.size);
    const text = await folder.read(entry.name);
    return indexed(place, entry, text, readRecipeFile(text));
  } catch (error) {
    if (error instanceof RecipeFileError) return { ...entry, place, problem: error.message };
    const problem = error instanceof UnreadFile ? error.message : "It couldn't be read just now";
    return { ...entry, modifiedAt: NEVER, place, problem };
  }
};

/** What is known of each file, so that the Library paints without reading any. It is disposable. */
export const createFileIndex = (cache: Cache, onChange: () => void): FileIndex => {
  const known = new Map<string, IndexedFile>();
  let cacheTimer: ReturnType<typeof setTimeout> | undefined;

  const changed = (): void => {
    clearTimeout(cacheTimer);
    cacheTimer = setTimeout(
      () => cache.set(CACHE_KEY, JSON.stringify([...known.values()])),
      CACHE_DELAY_MS,
    );
    onChange();
  };

  return {
    files: () => [...known.values()],
    holdsAny: (place) => [...known.values()].some((file) => file.place === place),
    put: (file) => {
      known.set(keyOf(file), file);
      changed();
    },
    drop: (file) => {
      known.delete(keyOf(file));
      changed();
    },
    restore: async () => {
      try {
        const files: IndexedFile[] = JSON.parse((await cache.get(CACHE_KEY)) ?? "[]");
        for (const file of files) known.set(keyOf(file), file);
      } catch {
        known.clear();
      }
      onChange();
    },
    scan: async (place, folder) => {
      // Saves go on during a scan, and what they record is newer than what the scan saw.
      const before = new Map(known);
      const isUntouched = (key: string): boolean => known.get(key) === before.get(key);

      const entries = (await folder?.list()) ?? [];
      const present = new Set(entries.map(({ name }) => name));
      const gone = [...before].filter(
        ([key, file]) => file.place === place && !present.has(file.name) && isUntouched(key),
      );
      for (const [key] of gone) known.delete(key);
      if (gone.length > 0) changed();

      const unread = entries
        .filter((entry) => !isUnchanged(before.get(keyOf({ place, name: entry.name })), entry))
        .sort((a, b) => b.modifiedAt - a.modifiedAt);
      const limit = pLimit(READS_AT_ONCE);
      for (let size = FIRST_BATCH; folder && unread.length > 0; size = LARGEST_BATCH) {
        const batch = await Promise.all(
          unread.splice(0, size).map((entry) => limit(inspect, place, folder, entry)),
        );
        for (const file of batch) if (isUntouched(keyOf(file))) known.set(keyOf(file), file);
        changed();
      }
    },
  };
};
