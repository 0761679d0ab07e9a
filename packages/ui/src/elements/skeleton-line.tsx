import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { classes } from "../theme/classes";

type BarProps = { className?: string };

/** One animation for all the bars in it. Reanimated holds it still under "reduce motion". */
export const SkeletonPulse = ({ children }: { children: ReactNode }): ReactElement => {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 900 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View aria-hidden style={pulse}>
      {children}
    </Animated.View>
  );
};

export const SkeletonBar = ({ className }: BarProps): ReactElement => (
  <View className={classes("h-4 rounded-md bg-border", className)} />
);

/** A pulsing bar where text is about to be. */
export const SkeletonLine = (props: BarProps): ReactElement => (
  <SkeletonPulse>
    <SkeletonBar {...props} />
  </SkeletonPulse>
);
