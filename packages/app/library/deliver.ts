import { type Catalog, catalogOf, type RecipeFile, rivalId, skippedFileOf } from "./catalog";
import { CloudUnavailable } from "./errors";
import { contentOf, mayBeReadLater } from "./file-index";
import { mergeVersions } from "./merge-versions";
import { type Stored, toStored } from "./recipe-files";
import type { Workings } from "./workings";

/** What the cloud drive must take, if anything, and the recipe that then has the id there. */
type Delivery = { write?: Stored; over?: RecipeFile[]; result: Stored; isConflict?: boolean };

const planDelivery = async (library: Workings, mine: Stored, cloud: Catalog): Promise<Delivery> => {
  const { id } = mine.recipe;
  const over = cloud.filesById.get(id);
  if (!over) {
    const unread = skippedFileOf(cloud.skipped, id);
    if (unread && mayBeReadLater(unread)) throw new Error(unread.problem);
    return { write: mine, result: mine };
  }

  const theirs = await library.files.read(over[0], id);
  if (!theirs) throw new Error(`${over[0].name} has just moved`);
  if (theirs.text === mine.text) return { result: mine };
  const base = await library.bases.get(id);
  const merged = mergeVersions({ base, mine: mine.recipe, theirs: theirs.recipe });
  if (merged) {
    const result = toStored(merged);
    return result.text === theirs.text ? { result } : { write: result, over, result };
  }

  // The cloud's version keeps the id, since other devices know it by that.
  const apart = toStored({ ...mine.recipe, id: rivalId(id, contentOf(mine.text)) });
  const write = cloud.filesById.has(apart.recipe.id) ? undefined : apart;
  return { write, result: theirs, isConflict: true };
};

/** Brings the device's version of a recipe into the cloud drive, and leaves its files as they are. */
export const deliver = async (
  library: Workings,
  [id, [file]]: [string, [RecipeFile, ...RecipeFile[]]],
  cloud: Catalog,
): Promise<void> => {
  const { files, bases } = library;
  const mine = await files.read(file, id);
  if (!mine) throw new Error(`${file.name} has just moved`);
  const { write, over, result, isConflict } = await planDelivery(library, mine, cloud);

  const written = write && (await files.write("cloud", write, over));
  // Noted at once: should the drive go now, this write must not pass for another device's.
  await bases.set(id, mine.text);
  try {
    if (written) await files.verify(written, !over);
  } catch (error) {
    if (!(error instanceof CloudUnavailable)) await bases.set(id, undefined);
    throw error;
  }

  if (result.text !== mine.text) library.onSaved(result.recipe);
  if (isConflict) {
    library.onNotice(
      `“${mine.recipe.title}” also changed in your cloud drive. Both versions are in the Library`,
    );
  }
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
