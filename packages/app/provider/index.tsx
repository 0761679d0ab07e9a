import { PortalHost, ScreenStrip, TapGuard, Toasts, usePalette } from "@recipe-writer/ui";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { Provider as JotaiProvider } from "jotai";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { queryClient } from "../atoms/query-client";
import { appStore } from "../atoms/store";
import { TimerStrip } from "../features/cooking/timer-strip";
import { Background } from "./background";
import { ScreenStack } from "./screen-stack";

export const AppRoot = (): ReactElement => {
  const backgroundColor = usePalette().background;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      {/* In a browser, the router's own provider reports no insets. */}
      <SafeAreaProvider>
        <JotaiProvider store={appStore}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <TapGuard>
              <ScreenStrip value={<TimerStrip />}>
                <ScreenStack />
              </ScreenStrip>
              <PortalHost />
              <Toasts />
            </TapGuard>
            <Background />
          </QueryClientProvider>
        </JotaiProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
