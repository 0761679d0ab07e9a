import type { RecipeFolder } from "./contract";
import { guardFolder } from "./guard-folder";
import { readIfThere } from "./read-if-there";

/** A save can be cut in the middle of a character, so a torn file is read as bytes. */
export type InPlaceFolder = RecipeFolder & { readBytes(name: string): Promise<Uint8Array> };

type Save = { name: string; before?: string; after: string };

const JOURNAL = "unfinished-save.json";

/** Anything else is one of the two versions, or an edit from outside, and stays as it is. */
const isTorn = (found: Uint8Array, { before = "", after }: Save): boolean => {
  const matches = [before, after]
    .filter(Boolean)
    .map((text) => new TextEncoder().encode(text))
    .filter((whole) => found.every((byte, index) => byte === whole[index]));
  return matches.length > 0 && matches.every((whole) => whole.length > found.length);
};

/**
 * Gives whole saves to a folder that can only overwrite in place. Both versions go to a journal on
 * the device first, and a file that is found half written goes back to what it was.
 */
export const createJournalledFolder = (
  folder: InPlaceFolder,
  journals: RecipeFolder,
): RecipeFolder => {
  const recover = async (): Promise<void> => {
    const journal = await readIfThere(journals, JOURNAL);
    if (journal === undefined) return;
    const save: Save = JSON.parse(journal);
    if ((await folder.stat(save.name)) && isTorn(await folder.readBytes(save.name), save)) {
      if (save.before === undefined) await folder.remove(save.name);
      else await folder.write(save.name, save.before);
    }
    await journals.remove(JOURNAL);
  };

  return guardFolder(
    {
      ...folder,
      write: async (name, after) => {
        const save: Save = { name, before: await readIfThere(folder, name), after };
        await journals.write(JOURNAL, JSON.stringify(save));
        const entry = await folder.write(name, after);
        await journals.remove(JOURNAL);
        return entry;
      },
    },
    recover,
  );
};
