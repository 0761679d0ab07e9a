import { recipeFileName } from "@recipe-writer/core/files";
import type { IndexedFile } from "./file-index";
import { fingerprint } from "./fingerprint";
import type { Listing } from "./listing";

export type RecipeFile = Extract<IndexedFile, { listing: Listing }>;
export type SkippedFile = Extract<IndexedFile, { problem: string }>;

export type Catalog = {
  /** Newest first. */
  recipes: Listing[];
  /** Each recipe's file, followed by any exact copies of it. */
  filesById: Map<string, [RecipeFile, ...RecipeFile[]]>;
  skipped: SkippedFile[];
};

const hasOwnName = ({ name, listing }: RecipeFile): boolean => name === recipeFileName(listing);

const byClaim = (a: RecipeFile, b: RecipeFile): number =>
  Number(hasOwnName(b)) - Number(hasOwnName(a)) || (a.place + a.name < b.place + b.name ? -1 : 1);

/**
 * Turns files into recipes. Files with one id and one content are one recipe. Where the contents
 * differ, as after a sync conflict, both are kept: the second gets an id made from its content,
 * which its next save makes its own.
 */
export const catalogOf = (files: Iterable<IndexedFile>): Catalog => {
  const skipped: SkippedFile[] = [];
  const claims = new Map<string, RecipeFile[]>();
  for (const file of files) {
    if ("problem" in file) skipped.push(file);
    else claims.set(file.listing.id, [...(claims.get(file.listing.id) ?? []), file]);
  }

  const recipes: Listing[] = [];
  const filesById: Catalog["filesById"] = new Map();
  for (const [sharedId, rivals] of claims) {
    for (const file of rivals.sort(byClaim)) {
      const id =
        file.content === rivals[0]?.content
          ? sharedId
          : fingerprint(file.content + sharedId) + sharedId.slice(8);
      const copies = filesById.get(id);
      if (copies) copies.push(file);
      else {
        filesById.set(id, [file]);
        recipes.push(id === sharedId ? file.listing : { ...file.listing, id });
      }
    }
  }
  return { recipes: recipes.sort((a, b) => b.createdAt - a.createdAt), filesById, skipped };
};

/** One recipe's files, without sorting the whole library. A rival's id keeps the shared ending. */
export const filesOfRecipe = (files: IndexedFile[], id: string): RecipeFile[] => {
  const ending = id.slice(8);
  const related = files.filter((file) => "listing" in file && file.listing.id.endsWith(ending));
  return catalogOf(related).filesById.get(id) ?? [];
};
