import {
  memo,
  useDeferredValue,
  useEffect,
  useMemo,
  type ReactNode,
} from 'react';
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
import { useStableCallback } from '../../hooks/useStableCallback';

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 14;
const TURN_DISTANCE = 60;
/** A release counts as this much further travel at its velocity. */
const PROJECTION_SECONDS = 0.15;
const SLOT_COUNT = 3;

/** A React key that repeats every `SLOT_COUNT` pages, so that a new page reuses the views of the removed one. */
function getSlotIndex(pageIndex: number): number {
  return ((pageIndex % SLOT_COUNT) + SLOT_COUNT) % SLOT_COUNT;
}

interface PagerProps {
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  /** While it keeps its identity, a turn does not render the pages again at once. */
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
  /** The page index at which `position` stops. A swipe changes it before React renders. */
  const destinationIndex = useSharedValue(pageIndex);
  const reportTurn = useStableCallback(onPageIndexChange);

  useEffect(() => {
    if (destinationIndex.get() !== pageIndex) {
      destinationIndex.set(pageIndex);
      position.set(clamp(position.get(), pageIndex - 1, pageIndex + 1));
      position.set(withTiming(pageIndex, SLIDE_TIMING));
    }
  }, [pageIndex, position, destinationIndex]);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('calendar-swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
          position.set(
            destinationIndex.get() -
              clamp(translationX / Math.max(width, 1), -1, 1),
          );
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const travel = translationX + velocityX * PROJECTION_SECONDS;
          const isTurned =
            isCompleted && travel * Math.sign(translationX) > TURN_DISTANCE;
          const targetIndex =
            destinationIndex.get() - (isTurned ? Math.sign(translationX) : 0);
          destinationIndex.set(targetIndex);
          position.set(withTiming(targetIndex, SLIDE_TIMING));
          if (isTurned) {
            scheduleOnRN(reportTurn, targetIndex);
          }
        }),
    [position, reportTurn, destinationIndex, width],
  );

  // A turn to an adjacent page renders no page at once, since that one is already there.
  const centerIndex = useDeferredValue(size && pageIndex);
  const isPrepared =
    centerIndex !== undefined && Math.abs(pageIndex - centerIndex) <= 1;
  const currentIndex = isPrepared ? centerIndex : pageIndex;
  const indexes = isPrepared
    ? [centerIndex - 1, centerIndex, centerIndex + 1]
    : [pageIndex];
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} style={styles.pager}>
        {indexes.map(index => (
          <Page
            key={getSlotIndex(index)}
            index={index}
            isCurrent={index === currentIndex}
            position={position}
            width={width}
            renderPage={renderPage}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps extends Pick<PagerProps, 'renderPage'> {
  index: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  width: number;
}

const Page = memo(function Page({
  index,
  isCurrent,
  position,
  width,
  renderPage,
}: PageProps) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[!isCurrent && styles.neighbour, slideStyle]}
    >
      {renderPage(index)}
    </Animated.View>
  );
});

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
