import { Button, EmptyState, showError } from "@recipe-writer/ui";
import { BookOpen, ChefHat, Plus } from "@recipe-writer/ui/icons";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useAddSample } from "../samples/use-add-sample";

export const EmptyLibrary = (): ReactElement => {
  const addSample = useMutation({ mutationFn: useAddSample(), onError: showError });
  return (
    <EmptyState
      icon={ChefHat}
      title="No recipes yet"
      detail="Name a dish or tick what is in your kitchen, and pick one of five ideas."
    >
      <Button label="New recipe" icon={Plus} onPress={() => router.push("/new")} />
      <Button
        label="Add sample"
        icon={BookOpen}
        variant="outline"
        busy={addSample.isPending}
        onPress={() => addSample.mutate()}
      />
    </EmptyState>
  );
};
