import { type PutBack, SECTION_NAMES } from "@recipe-writer/core/sorting";
import { Button, Notice, showError, Text } from "@recipe-writer/ui";
import { Pencil } from "@recipe-writer/ui/icons";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { addRecipe } from "../../library";
import { RuleFlags, RuleSummary } from "../diets";
import { useDrawIcon } from "../icon/use-draw-icon";
import { DraftSection } from "../recipe-lines/draft-section";
import { shownLines } from "../recipe-lines/shown-lines";
import { type ImportDraft, redraft } from "./draft";
import { DraftSummary } from "./draft-summary";
import { LeftOut } from "./left-out";
import { ImportPage } from "./parts";

type DraftReviewProps = {
  draft: ImportDraft;
  sourceUrl?: string;
  onEdit: () => void;
  onSaved?: () => void;
};

export const DraftReview = ({
  draft: asRead,
  sourceUrl,
  onEdit,
  onSaved,
}: DraftReviewProps): ReactElement => {
  const [draft, setDraft] = useState(asRead);
  const { id, body, sorted, restored } = draft;
  const lines = shownLines(body, useAtomValue(settingsAtom).units);
  const leftOut = sorted.leftOut.length - restored.length;
  const drawIcon = useDrawIcon();
  const save = useMutation({
    mutationFn: () =>
      addRecipe(
        body,
        sourceUrl ? { id, source: "web", sourceUrl } : { id, source: "manual", pasted: true },
      ),
    onSuccess: (recipe) => {
      drawIcon(recipe);
      onSaved?.();
      router.replace(`/recipe/${recipe.id}`);
    },
  });

  const restore = (chosen: PutBack[]): void => {
    const { draft: next, problem } = redraft({ ...draft, restored: chosen }, randomUUID);
    if (next) setDraft(next);
    else showError(problem);
  };

  return (
    <ImportPage
      footer={
        <>
          {save.error && <Notice tone="danger" title={save.error.message} />}
          <View className="flex-row flex-wrap gap-2">
            <Button label="Edit text" icon={Pencil} variant="outline" onPress={onEdit} />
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
        <DraftSummary text={body.summary} />
        <Text variant="small" tone="muted">
          Serves {body.servings}
          {sorted.recipe.servings ? "" : " (a guess: the recipe doesn't say)"} · Not saved yet
          {leftOut > 0 && ` · ${leftOut} ${leftOut === 1 ? "line" : "lines"} left out, below`}
        </Text>
      </View>
      {SECTION_NAMES.map((section) => (
        <DraftSection
          key={section}
          section={section}
          lines={lines[section]}
          below={section === "ingredients" ? ({ text }) => <RuleFlags text={text} /> : undefined}
        >
          {section === "ingredients" && <RuleSummary ingredients={body.ingredients} />}
          {lines[section].length === 0 && (
            <Text tone="muted">None named. You can add some after saving.</Text>
          )}
        </DraftSection>
      ))}
      <LeftOut lines={sorted.leftOut} restored={restored} onChange={restore} />
    </ImportPage>
  );
};
