import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { classes } from "../theme/classes";

/** A pulsing bar where text is about to be. Reanimated holds it still under "reduce motion". */
export const SkeletonLine = ({ className }: { className?: string }): ReactElement => {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 900 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View aria-hidden style={pulse}>
      <View className={classes("h-4 rounded-md bg-border", className)} />
    </Animated.View>
  );
};
