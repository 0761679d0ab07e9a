import type { Recipe } from "@recipe-writer/core/schemas";
import { Button, EmptyState, SkeletonLine } from "@recipe-writer/ui";
import { CircleAlert } from "@recipe-writer/ui/icons";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactElement } from "react";
import { useRecipe } from "../library";
import { Page } from "./page";

type RecipeRouteProps = { title: string; show: ComponentType<{ recipe: Recipe }> };

/** Loads the recipe that the route names, with the states that come before and instead of it. */
export const RecipeRoute = ({ title, show: Loaded }: RecipeRouteProps): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useRecipe(id);
  if (data && !error) return <Loaded key={id} recipe={data} />;

  return (
    <Page title={title}>
      {error ? (
        <EmptyState icon={CircleAlert} title="Couldn't open this recipe" detail={error.message}>
          <Button label="Try again" variant="outline" onPress={() => refetch()} />
        </EmptyState>
      ) : (
        <>
          <SkeletonLine className="h-7 w-2/3" />
          <SkeletonLine />
          <SkeletonLine className="w-1/2" />
        </>
      )}
    </Page>
  );
};
