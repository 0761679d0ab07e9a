import { type Catalog, catalogOf, type RecipeFile, rivalId, skippedFileOf } from "./catalog";
import { contentOf, mayBeReadLater } from "./file-index";
import { mergeVersions } from "./merge-versions";
import { type Stored, toStored } from "./recipe-files";
import type { Workings } from "./workings";

/** The cloud's version keeps the id, since other devices know it by that. */
const keepBoth = async (library: Workings, mine: Stored, cloud: Catalog): Promise<void> => {
  const id = rivalId(mine.recipe.id, contentOf(mine.text));
  if (!cloud.filesById.has(id)) await library.files.copy("cloud", toStored({ ...mine.recipe, id }));
  library.onNotice(
    `“${mine.recipe.title}” also changed in your cloud drive. Both versions are in the Library`,
  );
};

const joinVersions = async (library: Workings, mine: Stored, cloud: Catalog): Promise<void> => {
  const { files, bases } = library;
  const { id } = mine.recipe;
  const over = cloud.filesById.get(id);
  if (!over) {
    const unread = skippedFileOf(cloud.skipped, id);
    if (unread && mayBeReadLater(unread)) throw new Error(unread.problem);
    return files.copy("cloud", mine);
  }

  const theirs = await files.read(over[0], id);
  if (!theirs) throw new Error(`${over[0].name} has just moved`);
  if (theirs.text === mine.text) return;
  const base = await bases.get(id);
  const merged = mergeVersions({ base, mine: mine.recipe, theirs: theirs.recipe });
  if (!merged) await keepBoth(library, mine, cloud);
  const result = merged ? toStored(merged) : theirs;
  if (result.text !== theirs.text) await files.copy("cloud", result, over);
  if (result.text !== mine.text) library.onSaved(result.recipe);
};

/** Brings the device's version of a recipe into the cloud drive, and leaves its files as they are. */
export const deliver = async (
  library: Workings,
  [id, [file]]: [string, [RecipeFile, ...RecipeFile[]]],
  cloud: Catalog,
): Promise<void> => {
  const mine = await library.files.read(file, id);
  if (!mine) throw new Error(`${file.name} has just moved`);
  await joinVersions(library, mine, cloud);
  await library.bases.set(id, mine.text);
};

/** Clears a delivered recipe off the device. */
export const release = async (
  { files, bases }: Workings,
  [id, own]: [string, RecipeFile[]],
): Promise<void> => {
  for (const file of own) await files.removeIfUnchanged(file);
  await bases.set(id, undefined);
};

/** Moves what waits on the device into the cloud drive, as last scanned. Gives the ids that went. */
export const deliverWaiting = async (library: Workings): Promise<string[]> => {
  const { survey, storage } = library;
  const delivered: string[] = [];
  if (storage.get() !== "cloud" || survey.state().unreachable.length > 0) return delivered;

  const known = survey.index.files();
  const cloud = catalogOf(known, "cloud");
  for (const waiting of catalogOf(known, "device").filesById) {
    try {
      await deliver(library, waiting, cloud);
      delivered.push(waiting[0]);
      await release(library, waiting);
    } catch {
      // It stays on the device, and goes after a later scan.
    }
  }
  return delivered;
};
