import type { Recipe } from "@recipe-writer/core/schemas";
import {
  canBeMarked,
  describeState,
  describeTimesCooked,
  standingOf,
  testedState,
  VERDICT_WORDS,
  verdictOf,
} from "@recipe-writer/core/tested";
import { Button, classes, GROUNDS, Icon, Text } from "@recipe-writer/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { FixFromNote } from "./fix-from-note";
import { JustMarked } from "./just-marked";
import { lookOf } from "./looks";
import { useMarking } from "./use-marking";

/** With large text the words need more, and the button drops below them. */
const WORDS_WIDTH = 140;

/** The mark under the recipe's title: what is known, the way to its history, and the way to set it. */
export const TestedMark = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const { cooking, label, mark, undo, finish } = useMarking(recipe);
  const { fontScale } = useWindowDimensions();
  if (cooking)
    return <JustMarked recipe={recipe} cooking={cooking} onUndo={undo} onClose={finish} />;

  const state = testedState(recipe);
  const { tone, icon } = lookOf(state);
  // The verdict heads the mark on a line of its own, where one line would break anywhere.
  const verdict = verdictOf(state);
  const words = describeState(state.kind === "untested" ? state : { ...state, verdict: undefined });
  const times = describeTimesCooked(recipe);
  const more = state.kind === "changed" ? "See what changed" : "History";
  const note = recipe.cookings?.at(-1)?.note;
  const awaitsFix = state.kind === "tested" && standingOf(state) !== "sound";

  return (
    <View className={classes("rounded-lg p-1", GROUNDS[tone])}>
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Pressable
          role="button"
          aria-label={[describeState(state), times, more].filter(Boolean).join(". ")}
          onPress={() => router.push(`/history/${recipe.id}`)}
          style={{ flexBasis: WORDS_WIDTH * fontScale }}
          className="min-h-11 grow-[99] flex-row items-center gap-1.5 pl-1.5 active:opacity-70"
        >
          <Icon as={icon} tone={tone} size={18} />
          <View className="flex-1">
            <Text variant="small" tone={tone} className="font-semibold">
              {verdict ? VERDICT_WORDS[verdict] : words}
            </Text>
            {verdict && (
              <Text tone={tone} className="text-xs">
                {words}
              </Text>
            )}
            <Text tone={tone} className="text-xs">
              {times ? `${times} · ` : ""}
              <Text tone={tone} className="text-xs underline">
                {more}
              </Text>
            </Text>
          </View>
        </Pressable>
        {canBeMarked(recipe) && (
          <Button
            label={label}
            size="small"
            variant="outline"
            className="grow px-2"
            onPress={mark}
          />
        )}
      </View>
      {note ? (
        <Text variant="small" tone={tone} numberOfLines={2} className="px-2 py-1">
          “{note}”
        </Text>
      ) : null}
      {note && awaitsFix ? <FixFromNote recipeId={recipe.id} note={note} variant="ghost" /> : null}
    </View>
  );
};
