import type { KitchenItem } from "@recipe-writer/core/inventory";
import { Text } from "@recipe-writer/ui";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { deleteItem } from "./delete-item";

const STARTS_AT = 16;
const DELETES_AT = 110;
const RETURN_MS = 150;

type Swipe = {
  gesture: ReturnType<typeof usePanGesture>;
  offset: SharedValue<number>;
  draggedId?: string;
  /** Says what lies under the finger, as it comes down. */
  touch: (item: KitchenItem) => void;
};

/** One gesture for a whole list. A gesture and an animated view in each row took longer than the rest. */
export const useSwipeToDelete = (): Swipe => {
  const touched = useRef<KitchenItem>(undefined);
  const [draggedId, setDraggedId] = useState<string>();
  const offset = useSharedValue(0);

  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: -STARTS_AT,
    failOffsetY: [-STARTS_AT, STARTS_AT],
    onActivate: () => setDraggedId(touched.current?.id),
    onUpdate: ({ translationX }) => offset.set(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) => {
      const deleted = !canceled && translationX <= -DELETES_AT ? touched.current : undefined;
      if (deleted) deleteItem(deleted);
      offset.set(deleted ? 0 : withTiming(0, { duration: RETURN_MS }));
      setTimeout(() => setDraggedId(undefined), RETURN_MS);
    },
    onFinalize: () => {
      touched.current = undefined;
    },
  });

  const touch = (item: KitchenItem): void => {
    touched.current = item;
  };
  return { gesture, offset, draggedId, touch };
};

type SlidingRowProps = { offset: SharedValue<number>; children: ReactNode };

/** Covers the dragged row with a picture of it that follows the finger. */
export const SlidingRow = ({ offset, children }: SlidingRowProps): ReactElement => {
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden bg-danger">
      <View className="absolute inset-0 items-end justify-center px-4">
        <Text variant="label" tone="danger">
          Delete
        </Text>
      </View>
      <Animated.View style={follow}>{children}</Animated.View>
    </View>
  );
};
