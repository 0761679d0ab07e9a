import { useSyncExternalStore } from "react";
import { PALETTES, type Palette } from "./palette";

// One query for all: `useColorScheme` would register a listener with the browser for each icon.
const dark = matchMedia("(prefers-color-scheme: dark)");
const listeners = new Set<() => void>();
let palette = PALETTES[dark.matches ? "dark" : "light"];

dark.addEventListener("change", ({ matches }) => {
  palette = PALETTES[matches ? "dark" : "light"];
  for (const listener of listeners) listener();
});

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const usePalette = (): Palette => useSyncExternalStore(subscribe, () => palette);
