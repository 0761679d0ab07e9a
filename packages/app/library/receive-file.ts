import { readRecipeFile } from "@recipe-writer/core/files";
import { receivedCopy } from "@recipe-writer/core/recipe";
import type { Recipe } from "@recipe-writer/core/schemas";
import { isSameVersion } from "@recipe-writer/core/tested";
import { rivalId } from "./catalog";
import { withDerivedSteps } from "./derived-steps";
import { contentOf } from "./file-index";
import { saveRecipe } from "./save-recipe";
import type { Workings } from "./workings";

const bringsNothingNew = (received: Recipe, own: Recipe): boolean =>
  (own.tested || !received.tested) && isSameVersion(own, received);

/** Never overwrites the cook's own, and gives one recipe however often the file is opened. */
export const receiveFile = async (
  library: Workings,
  text: string,
  existing: (id: string, title: string) => Promise<Recipe | undefined>,
): Promise<Recipe> => {
  const received = withDerivedSteps(readRecipeFile(text));
  const receivedAs = contentOf(text);
  const spareId = rivalId(received.id, `received ${receivedAs}`);

  const earlier = await existing(spareId, received.title);
  if (earlier) return earlier;
  const own = await existing(received.id, received.title);
  if (own && (own.receivedAs === receivedAs || bringsNothingNew(received, own))) return own;
  return saveRecipe(library, {
    ...receivedCopy(received, own ? spareId : received.id),
    receivedAs,
  });
};
