import { recipeFileName } from "@recipe-writer/core/files";
import type { IndexedFile, Place } from "./file-index";
import { fingerprint } from "./fingerprint";
import type { Listing } from "./listing";

export type RecipeFile = Extract<IndexedFile, { listing: Listing }>;
export type SkippedFile = Extract<IndexedFile, { problem: string }>;

export type Catalog = {
  recipes: Listing[];
  /** Each recipe's file, followed by any exact copies of it. */
  filesById: Map<string, [RecipeFile, ...RecipeFile[]]>;
  skipped: SkippedFile[];
};

const hasOwnName = ({ name, listing }: RecipeFile): boolean => name === recipeFileName(listing);

const byClaim = (a: RecipeFile, b: RecipeFile): number =>
  Number(hasOwnName(b)) - Number(hasOwnName(a)) || (a.name < b.name ? -1 : 1);

/** The id for a second version of a recipe, the same on every device. It keeps the first's ending. */
export const rivalId = (id: string, content: string): string =>
  fingerprint(content + id) + id.slice(8);

/**
 * Turns one place's files into recipes. Files with one id and one content are one recipe. Where the contents
 * differ, as after a sync conflict, both are kept: the second gets an id made from its content,
 * which its next save makes its own.
 */
export const catalogOf = (files: IndexedFile[], place: Place): Catalog => {
  const skipped: SkippedFile[] = [];
  const claims = new Map<string, RecipeFile[]>();
  for (const file of files) {
    if (file.place !== place) continue;
    if ("problem" in file) skipped.push(file);
    else claims.set(file.listing.id, [...(claims.get(file.listing.id) ?? []), file]);
  }

  const recipes: Listing[] = [];
  const filesById: Catalog["filesById"] = new Map();
  for (const [sharedId, rivals] of claims) {
    for (const file of rivals.sort(byClaim)) {
      const id = file.content === rivals[0]?.content ? sharedId : rivalId(sharedId, file.content);
      const copies = filesById.get(id);
      if (copies) copies.push(file);
      else {
        filesById.set(id, [file]);
        recipes.push(id === sharedId ? file.listing : { ...file.listing, id });
      }
    }
  }
  return { recipes, filesById, skipped };
};

/** Newest first. A recipe that waits on the device stands for its version in the cloud drive. */
export const contentsOf = (files: IndexedFile[]): Omit<Catalog, "filesById"> => {
  const [device, cloud] = [catalogOf(files, "device"), catalogOf(files, "cloud")];
  const recipes = [
    ...device.recipes,
    ...cloud.recipes.filter(({ id }) => !device.filesById.has(id)),
  ];
  return {
    recipes: recipes.sort((a, b) => b.createdAt - a.createdAt),
    skipped: [...device.skipped, ...cloud.skipped],
  };
};

/** A file that could not be read, and is named as this recipe's would be. */
export const skippedFileOf = (skipped: SkippedFile[], id: string): SkippedFile | undefined =>
  skipped.find(({ name }) => name.includes(`-${id.slice(0, 8)}`));

/** One recipe's files in one place, without sorting the whole library. */
export const filesOfRecipe = (files: IndexedFile[], place: Place, id: string): RecipeFile[] => {
  const ending = id.slice(8);
  const related = files.filter((file) => "listing" in file && file.listing.id.endsWith(ending));
  return catalogOf(related, place).filesById.get(id) ?? [];
};
