import { useEffect } from "react";
import { AppState } from "react-native";
import { refreshLibrary } from ".";

/** Rescans the folder at launch, and whenever the cook comes back from another app. */
export const LibraryWatcher = (): null => {
  useEffect(() => {
    refreshLibrary();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") refreshLibrary();
    });
    return () => subscription.remove();
  }, []);
  return null;
};
