import type { Recipe } from "../schemas";

/** What leaves the device: no revisions and no private notes. */
export const sharedCopy = (recipe: Recipe): Recipe => ({
  ...recipe,
  revisions: [],
  cookings: undefined,
});

/** A file from elsewhere, under the id it will have here. Its mark is the sender's word. */
export const receivedCopy = (recipe: Recipe, id: string): Recipe => ({
  ...recipe,
  id,
  testedBySender: recipe.tested || undefined,
});
