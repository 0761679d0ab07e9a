import { readsTheSame } from "@recipe-writer/core/diff";
import { RecipeFileError, readRecipeFile } from "@recipe-writer/core/files";
import {
  applyAction,
  createRecipe,
  EditConflict,
  editBody,
  type Origin,
  type RecipeAction,
  receivedCopy,
} from "@recipe-writer/core/recipe";
import type { NewId, Recipe, RecipeBody } from "@recipe-writer/core/schemas";
import type { Cache } from "../device/cache/contract";
import type { RecipeFolders } from "../device/recipe-folder/contract";
import { filesOfRecipe, type RecipeFile } from "./catalog";
import { RecipeGone } from "./errors";
import type { Place } from "./file-index";
import { moveRecipes } from "./move-recipes";
import { saveRecipe } from "./save-recipe";
import { CloudUnavailable, createShelf } from "./shelf";
import { createSurvey, type LibraryState } from "./survey";

export type Library = {
  state(): LibraryState;
  subscribe(listener: () => void): () => void;
  rescan(): Promise<void>;
  readRecipe(id: string): Promise<Recipe>;
  /** The same id twice gives one file. */
  addRecipe(body: RecipeBody, origin: Omit<Origin, "id"> & { id?: string }): Promise<Recipe>;
  updateRecipe(id: string, action: RecipeAction): Promise<Recipe>;
  deleteRecipe(id: string): Promise<void>;
  receiveRecipeFile(text: string): Promise<Recipe>;
  switchStorage(target: Place): Promise<void>;
};

export type LibraryParts = {
  folders: RecipeFolders;
  cache: Cache;
  storage: { get(): Place; set(place: Place): void };
  /** The recipe as it is on screen, which is all there is while its cloud drive is away. */
  lastSeen(id: string): Recipe | undefined;
  onSaved(recipe: Recipe): void;
  onNotice(message: string): void;
  newId: NewId;
};

const explain = (cause: unknown): Error =>
  cause instanceof RecipeFileError
    ? new Error(`Couldn't open the recipe file. ${cause.message}`)
    : (cause as Error);

export const createLibrary = (parts: LibraryParts): Library => {
  const { folders, storage, newId, onNotice } = parts;
  const survey = createSurvey(folders, parts.cache, () => storage.get() === "cloud");
  const { index, state, unreachable, rescan } = survey;
  const shelf = createShelf(folders, index);

  const filesOf = (id: string): RecipeFile[] => filesOfRecipe(index.files(), id);

  // Writes take turns, so that each starts from the last one's file.
  let lastWrite: Promise<unknown> = survey.restored;
  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = lastWrite.then(work).catch((cause: unknown) => Promise.reject(explain(cause)));
    lastWrite = result.catch(() => undefined);
    return result;
  };

  const readIndexed = async (id: string): Promise<Recipe | undefined> => {
    const [file] = filesOf(id);
    const recipe = file && (await shelf.read(file));
    return recipe && recipe.id === file.listing.id ? { ...recipe, id } : undefined;
  };

  /** Always from the file: what changed outside the app wins over what is on screen. */
  const load = async (id: string): Promise<Recipe> => {
    try {
      const recipe = (await readIndexed(id)) ?? (await rescan().then(() => readIndexed(id)));
      if (recipe) return recipe;
      if (unreachable().includes("cloud")) throw new CloudUnavailable();
      throw new RecipeGone();
    } catch (error) {
      const seen = error instanceof CloudUnavailable && parts.lastSeen(id);
      if (seen) return seen;
      throw error;
    }
  };

  const save = async (recipe: Recipe): Promise<Recipe> => {
    const { fellBack } = await saveRecipe(shelf, storage.get(), recipe, filesOf(recipe.id));
    parts.onSaved(recipe);
    if (fellBack) onNotice("Your cloud drive isn't available, so this was saved on the device");
    return recipe;
  };

  const existing = async (id: string): Promise<Recipe | undefined> => {
    await survey.scannedOnce();
    return filesOf(id).length > 0 ? load(id) : undefined;
  };

  return {
    state,
    subscribe: survey.subscribe,
    rescan: () => rescan(),
    readRecipe: (id) =>
      lastWrite.then(() => load(id)).catch((cause: unknown) => Promise.reject(explain(cause))),
    addRecipe: (body, { id, ...origin }) =>
      inTurn(
        async () =>
          (id && (await existing(id))) ||
          save(createRecipe(body, { ...origin, id: id ?? newId(), now: new Date() })),
      ),
    updateRecipe: (id, action) =>
      inTurn(async () => {
        const recipe = await load(id);
        try {
          const next = applyAction(recipe, action, new Date(), newId);
          if (next !== recipe) return await save(next);
        } catch (error) {
          if (!(error instanceof EditConflict && action.type === "edited")) throw error;
          const mine = editBody(action.base, action.edit, newId);
          await save(createRecipe(mine, { ...recipe, id: newId(), now: new Date() }));
          onNotice(
            "That line also changed outside the app. Your version is a second recipe in the Library",
          );
        }
        parts.onSaved(recipe);
        return recipe;
      }),
    deleteRecipe: (id) =>
      inTurn(async () => {
        for (const file of filesOf(id)) await shelf.remove(file);
      }),
    receiveRecipeFile: (text) =>
      inTurn(async () => {
        const received = readRecipeFile(text);
        const own = await existing(received.id);
        const bringsNothingNew =
          own && readsTheSame(own, received) && (own.tested || !received.tested);
        return bringsNothingNew ? own : save(receivedCopy(received, own ? newId() : received.id));
      }),
    switchStorage: async (target) => {
      if (target === "cloud" && !(await folders.chooseCloud())) throw new CloudUnavailable();
      return inTurn(async () => {
        try {
          await rescan(target === "cloud" || storage.get() === "cloud");
          if (unreachable().includes(target)) throw new Error("That folder can't be reached");
          const leftBehind =
            unreachable().length + state().skipped.filter(({ place }) => place !== target).length;
          await moveRecipes(shelf, state(), target, () => storage.set(target));
          if (leftBehind > 0) onNotice("Files that couldn't be read were left where they are");
        } finally {
          await rescan();
        }
      });
    },
  };
};
