import type { Catalog } from "./catalog";
import type { Place } from "./file-index";
import type { Shelf } from "./shelf";

/** Copies every recipe, then calls `commit`, and only then removes the originals. */
export const moveRecipes = async (
  shelf: Shelf,
  { filesById }: Catalog,
  to: Place,
  commit: () => void,
): Promise<void> => {
  const recipes = [...filesById.values()];
  try {
    for (const files of recipes) {
      if (!files.some(({ place }) => place === to)) await shelf.copy(files[0], to);
    }
  } catch (cause) {
    throw new Error("Couldn't copy your recipes there, so they stay where they are", { cause });
  }
  commit();
  const originals = recipes.flat().filter(({ place }) => place !== to);
  // One that cannot be removed is only a spare copy.
  for (const file of originals) await shelf.removeIfUnchanged(file).catch(() => undefined);
};
