import type { RecipeBody } from "@recipe-writer/core/schemas";
import { Badge, Button, Card, showError, showToast, Text } from "@recipe-writer/ui";
import { Check, Plus } from "@recipe-writer/ui/icons";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DishIcon } from "../icon/dish-icon";
import { addSample, drawSampleIcon } from "./add-sample";

type SampleRowProps = { sample: RecipeBody; isInLibrary: boolean };

export const SampleRow = ({ sample, isInLibrary }: SampleRowProps): ReactElement => {
  const icon = useQuery({
    queryKey: ["sample-icon", sample.title],
    queryFn: () => drawSampleIcon(sample),
    staleTime: "static",
  });
  const add = useMutation({
    mutationFn: () => addSample(sample),
    onSuccess: ({ id, title }) =>
      showToast(`Added “${title}”`, { label: "Open", onPress: () => router.push(`/recipe/${id}`) }),
    onError: showError,
  });
  const action = isInLibrary ? "Add again" : "Add";

  return (
    <Card className="p-3">
      <View className="flex-row gap-3">
        <DishIcon title={sample.title} iconPng={icon.data} size={88} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" className="leading-6">
            {sample.title}
          </Text>
          <Text variant="small" tone="muted">
            {sample.summary}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {isInLibrary ? (
          <Badge label="In your Library" tone="accent" icon={Check} className="self-center" />
        ) : (
          <Text variant="small" tone="muted">
            Serves {sample.servings} · {sample.ingredients.length} ingredients
          </Text>
        )}
        <Button
          label={action}
          aria-label={`${action}: ${sample.title}`}
          icon={Plus}
          size="small"
          variant={isInLibrary ? "ghost" : "soft"}
          busy={add.isPending}
          onPress={() => add.mutate()}
        />
      </View>
    </Card>
  );
};
