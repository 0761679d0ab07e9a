import type { Recipe } from "@recipe-writer/core/schemas";
import { formatDay, lastNoted, testedState, VERDICT_WORDS } from "@recipe-writer/core/tested";
import { classes, GROUNDS, Icon, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { lookOf } from "./looks";

/** What the cook said the last time, for them to read before they begin. */
export const LastTime = ({ recipe }: { recipe: Recipe }): ReactElement | null => {
  const latest = recipe.cookings?.at(-1);
  const noted = lastNoted(recipe);
  if (!latest || !(latest.verdict || noted)) return null;

  const state = testedState(recipe);
  const { tone, icon } = lookOf(state);
  const verdict = latest.verdict ? `: ${VERDICT_WORDS[latest.verdict]}` : "";

  return (
    <View role="note" className={classes("gap-1 rounded-lg p-3", GROUNDS[tone])}>
      <View className="flex-row items-center gap-2">
        <Icon as={icon} tone={tone} />
        <Text variant="label" tone={tone} className="flex-1">
          {`Last time, ${formatDay(latest.at)}${verdict}`}
        </Text>
      </View>
      {noted && (
        <Text tone={tone} className="text-lg">
          {latest.note
            ? `“${latest.note}”`
            : `On ${formatDay(noted.at)} you wrote: “${noted.note}”`}
        </Text>
      )}
      {state.kind === "changed" && (
        <Text variant="small" tone={tone}>
          The recipe has changed since.
        </Text>
      )}
    </View>
  );
};
