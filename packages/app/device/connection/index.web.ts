import { useSyncExternalStore } from "react";
import type { UseOnline } from "./contract";

const subscribe = (changed: () => void): (() => void) => {
  window.addEventListener("online", changed);
  window.addEventListener("offline", changed);
  return () => {
    window.removeEventListener("online", changed);
    window.removeEventListener("offline", changed);
  };
};

export const useOnline = (() =>
  useSyncExternalStore(subscribe, () => navigator.onLine)) satisfies UseOnline;
