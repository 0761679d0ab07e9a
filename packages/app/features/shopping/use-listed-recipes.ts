import type { Recipe } from "@recipe-writer/core/schemas";
import { type Listed, removeRecipes } from "@recipe-writer/core/shopping";
import { type UseQueryResult, useQueries } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useEffect } from "react";
import { queryClient } from "../../atoms/query-client";
import { changeList, shoppingListAtom } from "../../atoms/shopping-list";
import { appStore } from "../../atoms/store";
import { RecipeGone, recipeQuery } from "../../library";

export type ListedRecipes = {
  /** Empty until the last is read, so that the list is worked out once. */
  recipes: Recipe[];
  /** Those whose files cannot be read just now, so that the list lacks what they need. */
  unread: Listed[];
  isLoading: boolean;
};

const NONE_YET: Recipe[] = [];

type Reading = Recipe | "loading" | "gone" | "unread";

const readingOf = ({ data, error }: UseQueryResult<Recipe>): Reading => {
  if (error instanceof RecipeGone) return "gone";
  return data ?? (error ? "unread" : "loading");
};

const combine = (results: UseQueryResult<Recipe>[]): Reading[] => results.map(readingOf);

const rereadRecipes = (): void => {
  for (const { id } of appStore.get(shoppingListAtom).recipes) {
    queryClient.invalidateQueries({ queryKey: recipeQuery(id).queryKey }, { cancelRefetch: false });
  }
};

/** The listed recipes as their files have them now. One that was deleted leaves the list. */
export const useListedRecipes = (listed: Listed[]): ListedRecipes => {
  const readings = useQueries({ queries: listed.map(({ id }) => recipeQuery(id)), combine });
  // A recipe that was read a moment ago may have been deleted since, also from a screen above this one.
  useFocusEffect(rereadRecipes);
  const gone = listed.filter((_, at) => readings[at] === "gone");
  useEffect(() => {
    if (gone.length > 0)
      changeList((list) =>
        removeRecipes(
          list,
          gone.map(({ id }) => id),
        ),
      );
  }, [gone]);

  const isLoading = readings.includes("loading");
  return {
    recipes: isLoading ? NONE_YET : readings.filter((reading) => typeof reading !== "string"),
    unread: listed.filter((_, at) => readings[at] === "unread"),
    isLoading,
  };
};
