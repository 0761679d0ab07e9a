import type { Recipe } from "@recipe-writer/core/schemas";
import { showWarning } from "@recipe-writer/ui";
import { type UseQueryOptions, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { queryClient } from "../atoms/query-client";
import { changeSettings, settingsAtom } from "../atoms/settings";
import { appStore } from "../atoms/store";
import { cache } from "../device/cache";
import { recipeFolders } from "../device/recipe-folder";
import { createLibrary } from "./create-library";
import type { LibraryState } from "./survey";

export { RecipeGone } from "./errors";

const RECIPES = "recipe";
// Long enough to go back to a recipe; short enough that scrolling a big library holds few.
const KEEP_UNUSED_MS = 20_000;

const library = createLibrary({
  folders: recipeFolders,
  cache,
  storage: {
    get: () => appStore.get(settingsAtom).storage,
    set: (storage) => changeSettings({ storage }),
  },
  lastSeen: (id) => queryClient.getQueryData([RECIPES, id]),
  onSaved: (recipe) => {
    const queryKey = [RECIPES, recipe.id];
    // A read that began before the save would put the old text back.
    queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
    queryClient.setQueryData(queryKey, recipe);
  },
  onNotice: showWarning,
  newId: randomUUID,
});

export const { addRecipe, updateRecipe, deleteRecipe, receiveRecipeFile, switchStorage } = library;

/** Picks up whatever changed outside the app, in the Library and in any open recipe. */
export const refreshLibrary = async (): Promise<void> => {
  await Promise.all([
    library.rescan(),
    queryClient.invalidateQueries({ queryKey: [RECIPES] }, { cancelRefetch: false }),
  ]);
};

/** Follows the library only while its screen is in front, so a save elsewhere costs it nothing. */
export const useLibrary = (): LibraryState => {
  const [state, setState] = useState(library.state);
  useFocusEffect(
    useCallback(() => {
      const update = (): void => setState(library.state());
      update();
      return library.subscribe(update);
    }, []),
  );
  return state;
};

/** Fails with `RecipeGone` once the recipe is deleted. Any other failure may pass. */
export const recipeQuery = (id: string): UseQueryOptions<Recipe> => ({
  queryKey: [RECIPES, id],
  queryFn: () => library.readRecipe(id),
  gcTime: KEEP_UNUSED_MS,
});

export const useRecipe = (id: string): UseQueryResult<Recipe> => useQuery(recipeQuery(id));
