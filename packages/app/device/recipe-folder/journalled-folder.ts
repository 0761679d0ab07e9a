import type { RecipeFolder } from "./contract";
import { guardFolder } from "./guard-folder";
import { readIfThere } from "./read-if-there";

type Save = { name: string; before?: string; after: string };

const JOURNAL = "unfinished-save.json";

/** A cut in the middle of a character reads back as U+FFFD. */
const isStartOf = (whole: string | undefined, part: string): boolean =>
  whole?.startsWith(part.replace(/\uFFFD$/, "")) ?? false;

/** Anything else is one of the two versions, or an edit from outside, and stays as it is. */
const isTorn = (found: string, { before, after }: Save): boolean =>
  found !== before && found !== after && (isStartOf(after, found) || isStartOf(before, found));

/**
 * Gives whole saves to a folder that can only overwrite in place. Both versions go to a journal on
 * the device first, and a file that is found half written goes back to what it was.
 */
export const createJournalledFolder = (
  folder: RecipeFolder,
  journals: RecipeFolder,
): RecipeFolder => {
  const recover = async (): Promise<void> => {
    const journal = await readIfThere(journals, JOURNAL);
    if (journal === undefined) return;
    const save: Save = JSON.parse(journal);
    const found = await readIfThere(folder, save.name);
    if (found !== undefined && isTorn(found, save)) {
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
