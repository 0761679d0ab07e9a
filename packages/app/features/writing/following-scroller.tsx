import { type ReactElement, type ReactNode, useRef } from "react";
import { ScrollView, type ScrollViewInstance, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** Room left under the followed end, and how near to it a reader counts as being there. */
const MARGIN = 24;

type FollowingScrollerProps = {
  /** What grows. Its end is kept in view. */
  children: ReactNode;
  /** What lies below, and may stay out of sight. */
  ahead: ReactNode;
};

/** Scrolls as its content grows, except while the cook has scrolled back to read. */
export const FollowingScroller = ({ children, ahead }: FollowingScrollerProps): ReactElement => {
  const scroller = useRef<ScrollViewInstance>(null);
  const place = useRef({ top: 0, height: 0, end: 0, isFollowing: true });
  const animated = !useReducedMotion();

  const follow = (change: { height: number } | { end: number }): void => {
    const { top, height, end, isFollowing } = Object.assign(place.current, change);
    const y = end + MARGIN - height;
    if (isFollowing && height > 0 && y > top) scroller.current?.scrollTo({ y, animated });
  };

  const onScroll = (top: number): void => {
    const { height, end, top: before } = place.current;
    // Our own scrolling only goes down, so going up is the cook's.
    if (top + height >= end - MARGIN) place.current.isFollowing = true;
    else if (top < before) place.current.isFollowing = false;
    place.current.top = top;
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => follow({ height: nativeEvent.layout.height })}
      contentContainerClassName="gap-4 px-4 pt-1 pb-6"
    >
      <View
        className="gap-4"
        onLayout={({ nativeEvent: { layout } }) => follow({ end: layout.y + layout.height })}
      >
        {children}
      </View>
      {ahead}
    </ScrollView>
  );
};
