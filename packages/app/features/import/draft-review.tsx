import { bodyToText, SECTION_NAMES } from "@recipe-writer/core/sorting";
import { Button, Notice, Text } from "@recipe-writer/ui";
import { Pencil } from "@recipe-writer/ui/icons";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { addRecipe } from "../../library";
import { useDrawIcon } from "../icon/use-draw-icon";
import { DraftSection } from "../recipe-lines/draft-section";
import { shownLines } from "../recipe-lines/shown-lines";
import type { Draft } from "./draft";
import { ImportPage } from "./parts";

type DraftReviewProps = {
  draft: Draft;
  sourceUrl?: string;
  onEdit: (text: string) => void;
  onSaved?: () => void;
};

export const DraftReview = ({
  draft,
  sourceUrl,
  onEdit,
  onSaved,
}: DraftReviewProps): ReactElement => {
  const { id, body, statesServings } = draft;
  const lines = shownLines(body, useAtomValue(settingsAtom).units);
  const drawIcon = useDrawIcon();
  const save = useMutation({
    mutationFn: () => addRecipe(body, { id, source: sourceUrl ? "web" : "manual", sourceUrl }),
    onSuccess: (recipe) => {
      drawIcon(recipe);
      onSaved?.();
      router.replace(`/recipe/${recipe.id}`);
    },
  });

  return (
    <ImportPage
      footer={
        <>
          {save.error && <Notice tone="danger" title={save.error.message} />}
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Edit text"
              icon={Pencil}
              variant="outline"
              onPress={() => onEdit(bodyToText(body))}
            />
            <Button
              label="Save"
              className="grow"
              busy={save.isPending}
              onPress={() => save.mutate()}
            />
          </View>
        </>
      }
    >
      <View className="gap-1">
        <Text variant="title">{body.title}</Text>
        {body.summary ? (
          <Text tone="muted" numberOfLines={4}>
            {body.summary}
          </Text>
        ) : null}
        <Text variant="small" tone="muted">
          Serves {body.servings}
          {statesServings ? "" : " (a guess: the recipe doesn't say)"} · Not saved yet
        </Text>
      </View>
      {SECTION_NAMES.map((section) => (
        <DraftSection key={section} section={section} lines={lines[section]}>
          {lines[section].length === 0 && (
            <Text tone="muted">None named. You can add some after saving.</Text>
          )}
        </DraftSection>
      ))}
    </ImportPage>
  );
};
