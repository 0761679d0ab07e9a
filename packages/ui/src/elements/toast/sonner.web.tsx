import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner";
import { usePalette } from "../../theme/use-palette";
import { useToastClearance } from "./clearance";

export { toast } from "sonner";

export const Toasts = (): ReactElement => {
  const palette = usePalette();
  const bottom = useSafeAreaInsets().bottom + useToastClearance();
  return (
    <Toaster
      theme="system"
      position="bottom-center"
      offset={{ bottom }}
      mobileOffset={{ bottom }}
      toastOptions={{
        // It leaves by sliding down over the screen's main action.
        className: "data-[removed=true]:pointer-events-none",
        style: {
          background: palette.foreground,
          color: palette.background,
          border: 0,
          fontFamily: "-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Arial, sans-serif",
          fontSize: 15,
          minHeight: 52,
          paddingBlock: 6,
        },
        actionButtonStyle: {
          background: "none",
          color: palette.background,
          fontSize: 15,
          fontWeight: 700,
          height: 44,
          textDecoration: "underline",
        },
      }}
    />
  );
};
