import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 14;
const TURN_DISTANCE = 60;
/** A release counts as this much further travel at its velocity. */
const PROJECTION_SECONDS = 0.15;

interface PagerProps {
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
}

/** An endless row of pages that a swipe turns. It is as tall as the current page. */
export function Pager({
  pageIndex,
  onPageIndexChange,
  renderPage,
}: PagerProps) {
  const { size, onLayout } = useLayoutSize();
  const width = size?.width ?? 0;
  /** The page index at the left edge, fractional while the pages move. */
  const position = useSharedValue(pageIndex);

  useEffect(() => {
    position.set(clamp(position.get(), pageIndex - 1, pageIndex + 1));
    position.set(withTiming(pageIndex, SLIDE_TIMING));
  }, [pageIndex, position]);

  const pan = Gesture.Pan()
    .withTestId('calendar-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(pageIndex - clamp(translationX / Math.max(width, 1), -1, 1));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const travel = translationX + velocityX * PROJECTION_SECONDS;
      const isTurned =
        isCompleted && travel * Math.sign(translationX) > TURN_DISTANCE;
      const targetIndex = pageIndex - (isTurned ? Math.sign(translationX) : 0);
      position.set(withTiming(targetIndex, SLIDE_TIMING));
      if (isTurned) {
        scheduleOnRN(onPageIndexChange, targetIndex);
      }
    });

  // The pages beside the current one render later, so they do not hold up a turn.
  const centerIndex = useDeferredValue(size && pageIndex);
  const preparedIndexes =
    centerIndex === undefined
      ? []
      : [centerIndex - 1, centerIndex, centerIndex + 1];
  const indexes = [...new Set([...preparedIndexes, pageIndex])];
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} style={styles.pager}>
        {indexes.map(index => (
          <Page
            key={index}
            index={index}
            isCurrent={index === pageIndex}
            position={position}
            width={width}
          >
            {renderPage(index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  index: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
}

function Page({ index, isCurrent, position, width, children }: PageProps) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[!isCurrent && styles.neighbour, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 1, overflow: 'hidden' },
  neighbour: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
