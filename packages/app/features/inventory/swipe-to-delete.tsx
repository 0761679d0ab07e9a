import { Text } from "@recipe-writer/ui";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const STARTS_AT = 16;
const DELETES_AT = 110;
const RETURN_MS = 150;

type SwipeToDeleteProps = {
  onDelete: () => void;
  /** In a browser, letting go also presses what was dragged, unless that is disabled meanwhile. */
  children: (isDragged: boolean) => ReactNode;
};

/** The gesture library's Swipeable takes several times as long to mount, which a long list feels. */
export const SwipeToDelete = ({ onDelete, children }: SwipeToDeleteProps): ReactElement => {
  const [isDragged, setDragged] = useState(false);
  const offset = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: -STARTS_AT,
    failOffsetY: [-STARTS_AT, STARTS_AT],
    onActivate: () => setDragged(true),
    onUpdate: ({ translationX }) => offset.set(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) => {
      const deletes = !canceled && translationX <= -DELETES_AT;
      if (deletes) onDelete();
      // The list hands a deleted row's view to another item, which must not slide in.
      offset.set(deletes ? 0 : withTiming(0, { duration: RETURN_MS }));
      setTimeout(() => setDragged(false), RETURN_MS);
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        {isDragged && (
          <View aria-hidden className="absolute inset-0 items-end justify-center bg-danger px-4">
            <Text variant="label" tone="danger">
              Delete
            </Text>
          </View>
        )}
        <Animated.View style={follow}>{children(isDragged)}</Animated.View>
      </View>
    </GestureDetector>
  );
};
