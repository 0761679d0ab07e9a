import { PortalHost, TapGuard, Toasts, usePalette } from "@recipe-writer/ui";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { Provider as JotaiProvider } from "jotai";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { appStore } from "../atoms/store";
import { Background } from "./background";
import { queryClient } from "./query-client";
import { ScreenStack } from "./screen-stack";

export const AppRoot = (): ReactElement => {
  const backgroundColor = usePalette().background;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <JotaiProvider store={appStore}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <TapGuard>
            <ScreenStack />
            <PortalHost />
            <Toasts />
          </TapGuard>
          <Background />
        </QueryClientProvider>
      </JotaiProvider>
    </GestureHandlerRootView>
  );
};
