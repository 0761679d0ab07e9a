import { usePalette } from "@recipe-writer/ui";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { ScreenLayer, screenPresentation } from "./screen-layer";

export const ScreenStack = (): ReactElement => (
  <Stack
    screenOptions={{
      headerShown: false,
      presentation: screenPresentation,
      contentStyle: { backgroundColor: usePalette().background },
    }}
    screenLayout={({ children }) => <ScreenLayer>{children}</ScreenLayer>}
  />
);
