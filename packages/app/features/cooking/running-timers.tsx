import { Button, Dialog, showError } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import { type ReactElement, useEffect } from "react";
import { haptics } from "../../device/haptics";
import { restoreAlarms, stopTimer } from "./timer-actions";
import { type CookTimer, describeTimer, endOf, timersAtom } from "./timer-store";
import { useSecondsLeft } from "./use-seconds-left";

const BUZZ_EVERY_MS = 1_500;

const TimesUp = ({ timer }: { timer: CookTimer }): ReactElement => {
  const isUp = useSecondsLeft(endOf(timer)) === 0;
  const dismiss = (): Promise<void> => stopTimer(timer.id).catch(showError);

  useEffect(() => {
    if (!isUp) return;
    haptics.success();
    const buzzing = setInterval(haptics.success, BUZZ_EVERY_MS);
    return () => clearInterval(buzzing);
  }, [isUp]);

  return (
    <Dialog
      title="Time's up"
      detail={`${timer.recipeTitle}: ${describeTimer(timer)}`}
      open={isUp}
      onClose={dismiss}
    >
      <Button label="OK" onPress={dismiss} />
    </Dialog>
  );
};

/** Rings each timer in turn, on whichever screen is open, until the cook answers it. */
export const RunningTimers = (): ReactElement | null => {
  const [next] = [...useAtomValue(timersAtom)].sort((a, b) => endOf(a) - endOf(b));

  useEffect(() => void restoreAlarms().catch(showError), []);

  return next ? <TimesUp key={next.id} timer={next} /> : null;
};
