import { useEffect, useState, useSyncExternalStore } from "react";
import type { LayoutChangeEvent } from "react-native";

const GAP = 12;

/** The footer height of each open screen. The last one opened is the one in front. */
const footers = new Map<object, number>();
const listeners = new Set<() => void>();

const announce = (): void => {
  for (const listener of listeners) listener();
};

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** How far up toasts float, so that they never cover a screen's main action or its timers. */
export const useToastClearance = (): number =>
  useSyncExternalStore(subscribe, () => ([...footers.values()].at(-1) ?? 0) + GAP);

/** The `onLayout` of a screen's footer. */
export const useFooterLayout = (): ((event: LayoutChangeEvent) => void) => {
  const [screen] = useState({});
  useEffect(
    () => () => {
      footers.delete(screen);
      announce();
    },
    [screen],
  );
  return ({ nativeEvent }) => {
    footers.set(screen, nativeEvent.layout.height);
    announce();
  };
};
