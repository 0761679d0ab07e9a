import type { Recipe, Step } from "@recipe-writer/core/schemas";
import { Button, showError } from "@recipe-writer/ui";
import { Check, Timer } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { haptics } from "../../device/haptics";
import { isFrom, startTimer } from "./timer-actions";
import { timersAtom } from "./timer-store";

type TimerChipsProps = { recipe: Recipe; step: Step; stepNumber: number };

export const TimerChips = ({ recipe, step, stepNumber }: TimerChipsProps): ReactElement | null => {
  const running = useAtomValue(timersAtom);
  if (step.timers.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {step.timers.map(({ label, seconds }, place) => {
        const chip = { recipeId: recipe.id, stepId: step.id, place };
        const isRunning = running.some((timer) => isFrom(timer, chip));
        const start = (): void => {
          haptics.tick();
          startTimer(seconds, { ...chip, recipeTitle: recipe.title, stepNumber, label }).catch(
            showError,
          );
        };
        return (
          <Button
            key={chip.place}
            label={label}
            aria-label={isRunning ? `Timer running: ${label}` : `Start timer: ${label}`}
            icon={isRunning ? Check : Timer}
            variant="soft"
            disabled={isRunning}
            className="max-w-full rounded-full px-5"
            onPress={start}
          />
        );
      })}
    </View>
  );
};
