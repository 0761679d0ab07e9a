import { writeRecipeFile } from "@recipe-writer/core/files";
import { scaleBody, withWrittenSteps } from "@recipe-writer/core/scaling";
import { type Recipe, recipeSchema } from "@recipe-writer/core/schemas";
import { markOf, NO_MARK } from "@recipe-writer/core/tested";
import { mergeMarks } from "./merge-marks";

/** `base` is the version that both began as, if that is known. */
type Versions = { base?: Recipe; mine: Recipe; theirs: Recipe };

/** All that a file holds but its servings, mark and icon. */
const wordsOf = (recipe: Recipe): string =>
  writeRecipeFile({
    ...withWrittenSteps(scaleBody(recipe, 1)),
    ...NO_MARK,
    iconPng: undefined,
    updatedAt: recipe.createdAt,
  });

/** The side that changed a part, `either` if they agree, and undefined if each changed it its own way. */
const whoChanged = (
  { base, mine, theirs }: Versions,
  partOf: (recipe: Recipe) => unknown,
  either = theirs,
): Recipe | undefined => {
  const [my, their] = [partOf(mine), partOf(theirs)];
  if (my === their) return either;
  if (!base) return undefined;
  const before = partOf(base);
  return before === their ? mine : before === my ? theirs : undefined;
};

/** One recipe with the changes of both, or undefined when both changed its words. */
export const mergeVersions = ({ base, mine, theirs }: Versions): Recipe | undefined => {
  // An older copy, as in another folder or from a backup, did not come from the base.
  const isOlder = base && theirs.revisions.length < base.revisions.length;
  const versions = { base: isOlder ? undefined : base, mine, theirs };

  const scaler = whoChanged(versions, ({ servings }) => servings) ?? mine;
  const writer = whoChanged(versions, wordsOf, scaler);
  if (!writer) return undefined;

  const marker =
    whoChanged(versions, (recipe) => JSON.stringify(markOf(recipe)), writer) ??
    mergeMarks(versions.base, mine, theirs);
  const drawer = whoChanged(versions, ({ iconPng }) => iconPng) ?? mine;
  const merged = {
    ...scaleBody(writer, scaler.servings),
    ...(marker === writer ? {} : markOf(marker)),
    iconPng: drawer.iconPng ?? theirs.iconPng,
    updatedAt: (Date.parse(mine.updatedAt) > Date.parse(theirs.updatedAt) ? mine : theirs)
      .updatedAt,
  };
  // Two notes on one cooking may be too long to join.
  return recipeSchema.safeParse(merged).success ? merged : undefined;
};
