import { LIMITS, RECIPE_SCHEMA_VERSION, type Recipe, recipeSchema } from "../schemas";
import { describeFault } from "./describe-fault";

/** A text that is not a recipe file, or a recipe that cannot be one. The message says why. */
export class RecipeFileError extends Error {}

const isContainer = (value: unknown): value is object =>
  typeof value === "object" && value !== null;

export const nestsTooDeep = (json: unknown): boolean => {
  let level = [json].filter(isContainer);
  for (let depth = 0; depth < LIMITS.fileNesting && level.length > 0; depth++) {
    level = level.flatMap(Object.values).filter(isContainer);
  }
  return level.length > 0;
};

const checked = (json: unknown): Recipe => {
  const { data, error } = recipeSchema.safeParse(json, { reportInput: true });
  if (error) throw new RecipeFileError(describeFault(error));
  return data;
};

export const checkFileSize = (size: number): void => {
  if (size > LIMITS.fileBytes) throw new RecipeFileError(`It is over ${LIMITS.fileBytes / 1e6} MB`);
};

const parseJson = (text: string): unknown => {
  try {
    // Trimming also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new RecipeFileError("It is damaged, or is not JSON");
  }
};

export const readRecipeFile = (text: string): Recipe => {
  checkFileSize(text.length);
  const json = parseJson(text);
  if (nestsTooDeep(json))
    throw new RecipeFileError(`It nests over ${LIMITS.fileNesting} levels deep`);
  if (
    isContainer(json) &&
    "schemaVersion" in json &&
    Number(json.schemaVersion) > RECIPE_SCHEMA_VERSION
  ) {
    throw new RecipeFileError("It was made by a newer version of Recipe Writer");
  }
  if (!isContainer(json) || !("title" in json || "steps" in json)) {
    throw new RecipeFileError("It is not a recipe");
  }
  return checked(json);
};

/** Refuses whatever `readRecipeFile` would, so that no save leaves a file that cannot be opened. */
export const writeRecipeFile = (recipe: Recipe): string => {
  // The icon goes last, out of the way of someone reading the file.
  const { iconPng, ...readable } = checked(recipe);
  const text = `${JSON.stringify({ ...readable, iconPng }, null, 2)}\n`;
  // Counted as the most bytes that the text could take: up to three for a character beyond ASCII.
  checkFileSize(text.length + 2 * text.replace(/[ -~\n]+/g, "").length);
  return text;
};
