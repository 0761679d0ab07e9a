import type { ReactElement, ReactNode } from "react";
import { type GestureResponderEvent, type NativeTouchEvent, View } from "react-native";
import { SECOND_TAP } from "./second-tap";

let first: Pick<NativeTouchEvent, "pageX" | "pageY" | "timestamp"> | undefined;

/** Lets the next tap through, however soon it comes. */
export const allowSecondTap = (): void => {
  first = undefined;
};

const takesTouch = ({ nativeEvent }: GestureResponderEvent): boolean => {
  const { pageX, pageY, timestamp } = nativeEvent;
  const isSecond =
    first !== undefined &&
    timestamp - first.timestamp < SECOND_TAP.withinMs &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) <= SECOND_TAP.withinPx;
  if (!isSecond) first = { pageX, pageY, timestamp };
  return isSecond;
};

/** Wraps the app, and keeps a second tap from whatever the first has moved under the finger. */
export const TapGuard = ({ children }: { children: ReactNode }): ReactElement => (
  <View testID="tap-guard" style={{ flex: 1 }} onStartShouldSetResponderCapture={takesTouch}>
    {children}
  </View>
);
