import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";

// Otherwise the router hides a covered screen with `display: none`. A list then measures its rows
// as empty, mounts more and more of them, and loses its place.
export const screenPresentation = "transparentModal";

/** Hides a covered screen from eye and keyboard, and keeps its layout for the way back. */
export const ScreenLayer = ({ children }: { children: ReactNode }): ReactElement => (
  <div
    className="flex min-h-0 flex-1 flex-col"
    style={{ contain: "strict", contentVisibility: useIsFocused() ? "visible" : "hidden" }}
  >
    {children}
  </div>
);
