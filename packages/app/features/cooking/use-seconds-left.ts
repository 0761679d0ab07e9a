import { useEffect, useState } from "react";
import { AppState } from "react-native";

const secondsUntil = (end: number): number => Math.max(0, Math.ceil((end - Date.now()) / 1000));

/** Whole seconds to a moment. It reads the clock each time, so sleep and slow frames cost nothing. */
export const useSecondsLeft = (end: number): number => {
  const [secondsLeft, setSecondsLeft] = useState(() => secondsUntil(end));

  useEffect(() => {
    let wait: ReturnType<typeof setTimeout> | undefined;
    const tick = (): void => {
      clearTimeout(wait);
      const left = secondsUntil(end);
      setSecondsLeft(left);
      if (left > 0) wait = setTimeout(tick, (end - Date.now()) % 1000 || 1000);
    };
    tick();
    const waking = AppState.addEventListener("change", tick);
    return () => {
      clearTimeout(wait);
      waking.remove();
    };
  }, [end]);

  return secondsLeft;
};
