import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Spot } from '../../domain/matchDay/lineUpLayout';
import type { Point } from '../../domain/surfaces/geometry';
import type { Size } from '../../domain/surfaces/viewport';
import { Touchable } from '../ui';

/** Less than a scroll view needs, so that a drag from a player does not scroll the screen. */
const DRAG_START_DISTANCE = 4;

export interface SpotDrag {
  /** The finger's position, in the layout's coordinates. */
  point: SharedValue<Point>;
  onStart: (spot: Spot) => void;
  /** `point` is undefined when the system cancelled the drag. */
  onEnd: (spot: Spot, point?: Point) => void;
}

interface DraggableSpotProps {
  spot: Spot;
  size: Size;
  label: string;
  /** Undefined when the spot cannot be dragged. */
  drag?: SpotDrag;
  isLifted: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The touch area of a position or a seat, centered on its spot. */
export function DraggableSpot({
  spot,
  size,
  label,
  drag,
  isLifted,
  onPress,
  style,
  children,
}: DraggableSpotProps) {
  const frame = {
    ...size,
    left: spot.x - size.width / 2,
    top: spot.y - size.height / 2,
  };
  const pan = Gesture.Pan()
    .withTestId(`${spot.kind}-${spot.index}`)
    .enabled(drag !== undefined)
    .minDistance(DRAG_START_DISTANCE);
  if (drag) {
    const { point, onStart, onEnd } = drag;
    pan
      .onStart(({ x, y }) => {
        'worklet';
        point.set({ x: frame.left + x, y: frame.top + y });
        scheduleOnRN(onStart, spot);
      })
      .onUpdate(({ x, y }) => {
        'worklet';
        point.set({ x: frame.left + x, y: frame.top + y });
      })
      .onEnd((_, isCompleted) => {
        'worklet';
        scheduleOnRN(onEnd, spot, isCompleted ? point.get() : undefined);
      });
  }
  return (
    <GestureDetector gesture={pan} touchAction={drag ? 'none' : 'auto'}>
      <View
        collapsable={false}
        style={[styles.spot, frame, isLifted && styles.lifted]}
      >
        {onPress ? (
          <Touchable
            label={label}
            onPress={onPress}
            style={[styles.content, style]}
          >
            {children}
          </Touchable>
        ) : (
          <View
            accessible
            role="img"
            aria-label={label}
            style={[styles.content, style]}
          >
            {children}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  spot: { position: 'absolute' },
  lifted: { opacity: 0.3 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
