import { type ComponentRef, type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

const STARTS_AT = 20;
const TURNS_AT = 60;

type SwipeAreaProps = { page: number; onTurn: (by: 1 | -1) => void; children: ReactNode };

/** A sideways swipe turns the page; an upright one scrolls a long step. */
export const SwipeArea = ({ page, onTurn, children }: SwipeAreaProps): ReactElement => {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const shownPage = useRef(page);
  useEffect(() => {
    if (shownPage.current !== page) scroller.current?.scrollTo({ y: 0, animated: false });
    shownPage.current = page;
  }, [page]);

  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-STARTS_AT, STARTS_AT],
    failOffsetY: [-STARTS_AT, STARTS_AT],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= TURNS_AT) onTurn(translationX < 0 ? 1 : -1);
    },
  });

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View className="grow gap-4 px-4 pt-4 pb-6">{children}</View>
      </GestureDetector>
    </ScrollView>
  );
};
