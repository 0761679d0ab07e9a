import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { cssInterop } from "nativewind";
import { type ComponentType, type ReactElement, type ReactNode, useEffect } from "react";
import { BackHandler, StyleSheet, type TextInputProps, View } from "react-native";

export type LayerProps = { label: string; onDismiss: () => void; children: ReactNode };

/** For `Field`'s `input`: it lifts the sheet above the keyboard. */
export const SheetInput = cssInterop(BottomSheetTextInput, {
  className: "style",
}) as ComponentType<TextInputProps>;

/** Covers the screen. Android's Back and VoiceOver's escape gesture dismiss it. */
export const Layer = ({ label, onDismiss, children }: LayerProps): ReactElement => {
  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    <View
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
};
