import { filesOfRecipe } from "./catalog";
import { CloudUnavailable } from "./errors";
import { findRecipe } from "./find-recipe";
import type { Workings } from "./workings";

const removeEverywhere = async (library: Workings, id: string): Promise<void> => {
  const { survey, files, bases, storage } = library;
  const found = await findRecipe(library, id);
  if (!found) return;

  const copies = [found.files];
  if (storage.get() === "cloud" && found.files[0]?.place === "device") {
    // It waits for the cloud drive, from where an earlier version would bring it back.
    await survey.rescan();
    if (survey.state().unreachable.includes("cloud") && (await bases.get(id))) {
      throw new CloudUnavailable();
    }
    copies.unshift(filesOfRecipe(survey.index.files(), "cloud", id));
  }
  for (const [own, ...spares] of copies) {
    for (const spare of spares) await files.removeIfUnchanged(spare);
    if (own) await files.remove(own);
  }
  await bases.set(id, undefined).catch(() => undefined);
};

/** Succeeds only when the recipe is gone for good. */
export const deleteRecipe = (library: Workings, id: string): Promise<void> =>
  removeEverywhere(library, id).catch((cause: unknown) => {
    if (!(cause instanceof CloudUnavailable)) throw cause;
    throw new CloudUnavailable("the recipe wasn't deleted", { cause });
  });
