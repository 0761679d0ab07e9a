import { PortalHost, Toasts, usePalette } from "@recipe-writer/ui";
import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { Provider as JotaiProvider } from "jotai";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { appStore } from "../atoms/store";
import { Background } from "./background";
import { queryClient } from "./query-client";

export const AppRoot = (): ReactElement => {
  const backgroundColor = usePalette().background;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <JotaiProvider store={appStore}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
          <PortalHost />
          <Toasts />
          <Background />
        </QueryClientProvider>
      </JotaiProvider>
    </GestureHandlerRootView>
  );
};
