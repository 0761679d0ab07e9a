import { useState } from "react";
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const SPIN_MS = 1_100;
const LAPS = 2;
const NOWHERE = -1;

type Decision = {
  /** Runs over the cards: rounded, and wrapped at their count, it is the one that is lit. */
  spotlight: SharedValue<number>;
  picked?: number;
  decide(): void;
  clear(): void;
};

/** The pick is made first and the spotlight then runs to it, so the motion cannot bias it. */
export const useDecide = (count: number, onPicked: (index: number) => void): Decision => {
  const spotlight = useSharedValue(NOWHERE);
  const [picked, setPicked] = useState<number>();

  const land = (index: number): void => {
    setPicked(index);
    onPicked(index);
  };

  const clear = (): void => {
    cancelAnimation(spotlight);
    spotlight.set(NOWHERE);
    setPicked(undefined);
  };

  const decide = (): void => {
    clear();
    const index = Math.floor(Math.random() * count);
    const motion = { duration: SPIN_MS, easing: Easing.out(Easing.quad) };
    spotlight.set(
      withTiming(LAPS * count + index, motion, (finished) => {
        if (finished) scheduleOnRN(land, index);
      }),
    );
  };

  return { spotlight, picked, decide, clear };
};
