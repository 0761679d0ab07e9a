import { RecipeFileError } from "@recipe-writer/core/files";
import {
  applyAction,
  createRecipe,
  EditConflict,
  editBody,
  type Origin,
  type RecipeAction,
} from "@recipe-writer/core/recipe";
import type { Recipe, RecipeBody } from "@recipe-writer/core/schemas";
import type { Cache } from "../device/cache/contract";
import { type RecipeFolders, UnreadFile } from "../device/recipe-folder/contract";
import { createCloudBases } from "./cloud-bases";
import { deleteRecipe } from "./delete-recipe";
import { deliverWaiting } from "./deliver";
import { CloudUnavailable, RecipeGone } from "./errors";
import type { Place } from "./file-index";
import { type Found, findRecipe, mayExist } from "./find-recipe";
import { receiveFile } from "./receive-file";
import { createRecipeFiles, toStored } from "./recipe-files";
import { saveRecipe } from "./save-recipe";
import { createSurvey, type LibraryState } from "./survey";
import { switchStorage } from "./switch-storage";
import type { Surroundings, Workings } from "./workings";

export type Library = {
  state(): LibraryState;
  subscribe(listener: () => void): () => void;
  /** Also hands the cloud drive whatever was saved while it was away. */
  rescan(): Promise<void>;
  readRecipe(id: string): Promise<Recipe>;
  /** The same id twice gives one file. */
  addRecipe(body: RecipeBody, origin: Omit<Origin, "id"> & { id?: string }): Promise<Recipe>;
  updateRecipe(id: string, action: RecipeAction): Promise<Recipe>;
  deleteRecipe(id: string): Promise<void>;
  receiveRecipeFile(text: string): Promise<Recipe>;
  switchStorage(target: Place): Promise<void>;
};

export type LibraryParts = Surroundings & {
  folders: RecipeFolders;
  cache: Cache;
  /** The recipe as it is on screen, which is all there is while its cloud drive is away. */
  lastSeen(id: string): Recipe | undefined;
};

const explain = (cause: unknown): never => {
  throw cause instanceof RecipeFileError || cause instanceof UnreadFile
    ? new Error(`Couldn't open the recipe file. ${cause.message}`)
    : cause;
};

export const createLibrary = ({ folders, cache, lastSeen, ...rest }: LibraryParts): Library => {
  const { storage, newId } = rest;
  const survey = createSurvey(folders, cache, () => storage.get() === "cloud");
  // These may linger on a screen, from where a late save must not bring them back.
  const deleted = new Set<string>();
  const library: Workings = {
    ...rest,
    onSaved: (recipe) => {
      deleted.delete(recipe.id);
      rest.onSaved(recipe);
    },
    survey,
    files: createRecipeFiles(folders, survey.index),
    bases: createCloudBases(folders.bases),
  };

  // Writes take turns, those of other tabs too, so that each starts from the last one's file.
  let lastWrite: Promise<unknown> = survey.restored;
  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = lastWrite.then(() => folders.exclusively(work)).catch(explain);
    lastWrite = result.catch(() => undefined);
    return result;
  };

  const load = async (id: string): Promise<Found> => {
    const found = await findRecipe(library, id).catch((error: unknown) => {
      if (!(error instanceof CloudUnavailable)) throw error;
      if (deleted.has(id)) return undefined;
      const seen = lastSeen(id);
      if (!seen) throw error;
      return { ...toStored(seen), files: [] };
    });
    if (!found) throw new RecipeGone();
    return found;
  };

  const existing = async (id: string, title: string): Promise<Recipe | undefined> => {
    if (!(await mayExist(library, { id, title }))) return undefined;
    return load(id).then(
      ({ recipe }) => recipe,
      () => undefined,
    );
  };

  const updateRecipe = async (id: string, action: RecipeAction): Promise<Recipe> => {
    const before = await load(id);
    const { recipe } = before;
    try {
      const next = applyAction(recipe, action, new Date(), newId);
      if (next !== recipe) return await saveRecipe(library, next, before);
    } catch (error) {
      if (!(error instanceof EditConflict && action.type === "edited")) throw error;
      const mine = editBody(action.base, action.edit, newId);
      await saveRecipe(library, createRecipe(mine, { ...recipe, id: newId(), now: new Date() }));
      library.onNotice(
        "That line also changed outside the app. Your version is a second recipe in the Library",
      );
    }
    library.onSaved(recipe);
    return recipe;
  };

  return {
    state: survey.state,
    subscribe: survey.subscribe,
    rescan: async () => {
      await lastWrite.then(() => survey.rescan());
      const waits = storage.get() === "cloud" && survey.index.holdsAny("device");
      if (waits) await inTurn(() => survey.rescan().then(() => deliverWaiting(library)));
    },
    readRecipe: (id) => lastWrite.then(async () => (await load(id)).recipe).catch(explain),
    addRecipe: (body, { id, ...origin }) =>
      inTurn(
        async () =>
          (id && (await existing(id, body.title))) ||
          saveRecipe(
            library,
            createRecipe(body, { ...origin, id: id ?? newId(), now: new Date() }),
          ),
      ),
    updateRecipe: (id, action) => inTurn(() => updateRecipe(id, action)),
    deleteRecipe: (id) =>
      inTurn(async () => {
        await deleteRecipe(library, id);
        deleted.add(id);
      }),
    receiveRecipeFile: (text) => inTurn(() => receiveFile(library, text, existing)),
    switchStorage: async (target) => {
      if (target === "cloud" && !(await folders.chooseCloud())) throw new CloudUnavailable();
      return inTurn(() => switchStorage(library, target));
    },
  };
};
