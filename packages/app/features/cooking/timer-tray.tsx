import { formatCountdown } from "@recipe-writer/core/timers";
import { IconButton, showError, showToast, Text } from "@recipe-writer/ui";
import { X } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { runTimer, stopTimer } from "./timer-actions";
import { type CookTimer, describeTimer, endOf, timersAtom } from "./timer-store";
import { useSecondsLeft } from "./use-seconds-left";

const stopWithUndo = async (timer: CookTimer): Promise<void> => {
  await stopTimer(timer.id);
  showToast("Timer stopped", { label: "Undo", onPress: () => runTimer(timer).catch(showError) });
};

const TimerRow = ({
  timer,
  isElsewhere,
}: {
  timer: CookTimer;
  isElsewhere: boolean;
}): ReactElement => (
  <View className="flex-row items-center gap-3 rounded-lg bg-accent py-0.5 pr-1 pl-4">
    <Text
      role="timer"
      tone="accent"
      className="font-bold text-2xl"
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {formatCountdown(useSecondsLeft(endOf(timer)))}
    </Text>
    <Text variant="small" tone="accent" numberOfLines={2} className="flex-1">
      {isElsewhere ? `${timer.recipeTitle}: ${describeTimer(timer)}` : describeTimer(timer)}
    </Text>
    <IconButton
      label={`Stop timer: ${describeTimer(timer)}`}
      icon={X}
      tone="accent"
      onPress={() => stopWithUndo(timer).catch(showError)}
    />
  </View>
);

/** Every running timer, also another recipe's: they share the one stove. */
export const TimerTray = ({ recipeId }: { recipeId: string }): ReactElement | null => {
  const timers = useAtomValue(timersAtom);
  if (timers.length === 0) return null;

  return (
    <ScrollView className="max-h-44 grow-0" contentContainerClassName="gap-1.5">
      {timers.map((timer) => (
        <TimerRow key={timer.id} timer={timer} isElsewhere={timer.recipeId !== recipeId} />
      ))}
    </ScrollView>
  );
};
