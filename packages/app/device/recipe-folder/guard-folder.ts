import pLimit from "p-limit";
import type { RecipeFolder } from "./contract";

type FolderOf<Listed> = Omit<RecipeFolder, "list"> & { list(): Promise<Listed> };

/**
 * Makes a folder whose saves take several steps look whole from outside. Calls run one at a time,
 * and `recover` clears up an unfinished save first: at launch, and after any save that fails.
 */
export const guardFolder = <Listed>(
  folder: FolderOf<Listed>,
  recover: () => Promise<void>,
): FolderOf<Listed> => {
  const oneAtATime = pLimit(1);
  let settled = false;

  const settle = async (): Promise<void> => {
    if (!settled) await recover();
    settled = true;
  };
  const run = <T>(work: () => Promise<T>): Promise<T> => oneAtATime(() => settle().then(work));

  return {
    list: () => run(folder.list),
    stat: (name) => run(() => folder.stat(name)),
    read: (name) => run(() => folder.read(name)),
    remove: (name) => run(() => folder.remove(name)),
    write: (name, text) =>
      run(async () => {
        try {
          return await folder.write(name, text);
        } catch (error) {
          settled = false;
          // If this fails too, the next call tries again.
          await settle().catch(() => undefined);
          throw error;
        }
      }),
  };
};
