import { dayKeyAt } from "@recipe-writer/core/quota";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const CLOCK_CHECK_MS = 5_000;

export const utcOffsetMinutes = (): number => -new Date().getTimezoneOffset();

/** The cook's local date, by which quotas are counted. */
export const today = (at = new Date()): string => dayKeyAt(at, utcOffsetMinutes());

// A timer set for midnight would miss a change of clock or time zone.
const watchClock = (check: () => void): (() => void) => {
  const timer = setInterval(check, CLOCK_CHECK_MS);
  const appState = AppState.addEventListener("change", check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
};

export const useToday = (): string => useSyncExternalStore(watchClock, today);
