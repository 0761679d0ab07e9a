import { formatCountdown } from "@recipe-writer/core/timers";
import { Icon, Text } from "@recipe-writer/ui";
import { Timer } from "@recipe-writer/ui/icons";
import { router, useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { type CookTimer, endOf, stepHref, timersAtom } from "./timer-store";
import { useSecondsLeft } from "./use-seconds-left";

const Countdown = ({ timer }: { timer: CookTimer }): ReactElement => (
  <Pressable
    role="button"
    onPress={() => router.navigate(stepHref(timer))}
    className="min-h-11 grow basis-32 flex-row items-center gap-2 rounded-lg bg-accent px-3 active:opacity-70"
  >
    <Icon as={Timer} tone="accent" size={18} />
    <Text role="timer" variant="label" tone="accent" style={{ fontVariant: ["tabular-nums"] }}>
      {formatCountdown(useSecondsLeft(endOf(timer)))}
    </Text>
    <Text variant="small" tone="accent" numberOfLines={1} className="flex-1">
      {`Step ${timer.stepNumber}, ${timer.recipeTitle}`}
    </Text>
  </Pressable>
);

/** More would crowd out the screen. The others follow as these ring. */
const MOST_SHOWN = 4;

const Countdowns = ({ timers }: { timers: CookTimer[] }): ReactElement | null =>
  // A covered screen has a strip too, which need not tick.
  useIsFocused() ? (
    <View role="group" aria-label="Running timers" className="flex-row flex-wrap gap-2 px-4 py-2">
      {[...timers]
        .sort((a, b) => endOf(a) - endOf(b))
        .slice(0, MOST_SHOWN)
        .map((timer) => (
          <Countdown key={timer.id} timer={timer} />
        ))}
    </View>
  ) : null;

/** The running timers, on every screen but Cooking mode. A tap goes back to the timer's step. */
export const TimerStrip = (): ReactElement | null => {
  const timers = useAtomValue(timersAtom);
  return timers.length > 0 ? <Countdowns timers={timers} /> : null;
};
