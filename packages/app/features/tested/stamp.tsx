import { Icon } from "@recipe-writer/ui";
import { type ReactElement, useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import type { Look } from "./looks";

/** Lands like a rubber stamp. Reanimated skips to the end under "reduce motion". */
export const Stamp = ({ icon, tone }: Look): ReactElement => {
  const landed = useSharedValue(0);
  useEffect(() => landed.set(withSpring(1, { duration: 500, dampingRatio: 0.45 })), [landed]);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, landed.get() * 2),
    transform: [{ scale: 2.4 - 1.4 * landed.get() }, { rotate: `${(landed.get() - 1) * 50}deg` }],
  }));

  return (
    <Animated.View style={style}>
      <Icon as={icon} tone={tone} size={32} />
    </Animated.View>
  );
};
