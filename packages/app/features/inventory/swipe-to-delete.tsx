import { Text } from "@recipe-writer/ui";
import { type ReactElement, type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

const DELETE_AFTER_POINTS = 96;

// Screen readers have the row's own Delete button.
const renderGround = (): ReactElement => (
  <View aria-hidden className="flex-1 items-end justify-center bg-danger px-4">
    <Text variant="label" tone="danger">
      Delete
    </Text>
  </View>
);

type SwipeToDeleteProps = { onDelete: () => void; children: ReactNode };

export const SwipeToDelete = ({ onDelete, children }: SwipeToDeleteProps): ReactElement => {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_AFTER_POINTS}
      renderRightActions={renderGround}
      onSwipeableOpen={() => {
        onDelete();
        // The list hands this view to another item.
        swipeable.current?.reset();
      }}
    >
      {children}
    </Swipeable>
  );
};
