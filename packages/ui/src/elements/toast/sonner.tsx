import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { useToastClearance } from "./clearance";

export { toast } from "sonner-native";

export const Toasts = (): ReactElement => (
  <Toaster
    theme="system"
    position="bottom-center"
    offset={useSafeAreaInsets().bottom + useToastClearance()}
    toastOptions={{ actionButtonStyle: { minHeight: 44, justifyContent: "center" } }}
  />
);
