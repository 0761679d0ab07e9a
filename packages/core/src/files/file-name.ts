import type { Recipe } from "../schemas";

const RECIPE_EXTENSION = ".recipe";

// At four bytes a letter this stays well under the 255 bytes that file systems allow.
const SLUG_LETTERS = 48;

/** A title as a safe file name, in its own script. */
export const slugOf = (title: string): string => {
  const words = title
    .normalize("NFD")
    .replace(/([a-z])[\u0300-\u036f]+/gi, "$1")
    .normalize("NFC")
    .toLowerCase()
    .replace(/['’]/g, "")
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  if (!words) return "recipe";
  return [...words.join("-")].slice(0, SLUG_LETTERS).join("").replace(/-$/, "");
};

/** `copy` numbers the name, for when another file already has it. */
export const recipeFileName = ({ title, id }: Pick<Recipe, "title" | "id">, copy = 1): string =>
  `${slugOf(title)}-${id.slice(0, 8)}${copy > 1 ? `-${copy}` : ""}${RECIPE_EXTENSION}`;

/** macOS leaves hidden "._name.recipe" files beside real ones on shared drives. */
export const isRecipeFileName = (name: string): boolean =>
  !name.startsWith(".") && name.toLowerCase().endsWith(RECIPE_EXTENSION);
