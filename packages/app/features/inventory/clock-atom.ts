import { atom } from "jotai";
import { AppState } from "react-native";

const STEP_MS = 600_000;

const readClock = (): number => Math.ceil(Date.now() / STEP_MS) * STEP_MS;

/** The time, in steps coarse enough that what is derived from it seldom changes. Food ages by it. */
export const clockAtom = atom(readClock());

clockAtom.onMount = (set) => {
  const update = (): void => set(readClock());
  update();
  const timer = setInterval(update, STEP_MS / 10);
  const subscription = AppState.addEventListener("change", update);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};
