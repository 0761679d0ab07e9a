import type { Recipe } from "@recipe-writer/core/schemas";
import { describeState, testedState } from "@recipe-writer/core/tested";
import { Button, classes, GROUNDS, Icon, Text } from "@recipe-writer/ui";
import { ChevronRight } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { Pressable, View } from "react-native";
import { JustMarked } from "./just-marked";
import { lookOf } from "./looks";
import { markLabel } from "./mark-tested-button";
import { useMarking } from "./use-marking";

/** The mark in the recipe's header: what is known, the way to its history, and the way to set it. */
export const TestedMark = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const state = testedState(recipe);
  const marking = useMarking(recipe);
  const { justMarked, finish } = marking;
  useEffect(() => {
    if (justMarked && state.kind === "changed") finish();
  }, [justMarked, state.kind, finish]);
  if (justMarked) return <JustMarked recipe={recipe} marking={marking} />;

  const { tone, icon } = lookOf(state);
  const words = describeState(state);
  const note = recipe.cookings?.at(-1)?.note;
  const more = state.kind === "changed" ? "See what changed" : "History";

  return (
    <View
      className={classes("flex-row flex-wrap items-center gap-x-2 rounded-lg p-1.5", GROUNDS[tone])}
    >
      <Pressable
        role="button"
        aria-label={`${words}. ${more}`}
        onPress={() => router.push(`/history/${recipe.id}`)}
        className="min-h-12 grow-[99] basis-44 flex-row items-center gap-2 p-1.5 active:opacity-70"
      >
        <Icon as={icon} tone={tone} size={22} />
        <View className="flex-1">
          <Text variant="small" tone={tone} className="font-semibold">
            {words}
          </Text>
          {note ? (
            <Text variant="small" tone={tone} numberOfLines={2}>
              “{note}”
            </Text>
          ) : null}
          <View className="flex-row items-center">
            <Text variant="small" tone={tone} className="shrink underline">
              {more}
            </Text>
            <Icon as={ChevronRight} tone={tone} size={14} />
          </View>
        </View>
      </Pressable>
      <Button
        label={markLabel(recipe)}
        size="small"
        variant="outline"
        className="grow"
        onPress={marking.mark}
      />
    </View>
  );
};
