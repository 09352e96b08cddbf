import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { findDropSpot, type Spot } from '../../domain/matchDay/lineUpLayout';
import type { Member } from '../../domain/matchDay/squad';
import type { Point } from '../../domain/surfaces/geometry';
import { createThemedStyles, radii, shadows } from '../../theme';
import { ShirtNumber } from '../Teams/ShirtNumber';

const RING_SIZE = 56;
const SHIRT_SIZE = 38;
/** The dragged shirt floats above the finger, which would hide it. */
const SHIRT_LIFT = 44;

interface DragOverlayProps {
  member: Member;
  point: SharedValue<Point>;
  spots: readonly Spot[];
}

/** The dragged player, and a ring around the spot that would take them. */
export function DragOverlay({ member, point, spots }: DragOverlayProps) {
  const styles = useStyles();
  const ringStyle = useAnimatedStyle(() => {
    const spot = findDropSpot(spots, point.get());
    return {
      opacity: spot ? 1 : 0,
      transform: [{ translateX: spot?.x ?? 0 }, { translateY: spot?.y ?? 0 }],
    };
  });
  const shirtStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: point.get().x },
      { translateY: point.get().y - SHIRT_LIFT },
      { scale: 1.2 },
    ],
  }));
  return (
    <>
      <Animated.View style={[styles.ring, ringStyle]} />
      <Animated.View style={[styles.shirt, shirtStyle]}>
        <ShirtNumber player={member} />
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const createCircle = (size: number) =>
    ({
      position: 'absolute',
      left: -size / 2,
      top: -size / 2,
      width: size,
      height: size,
      borderRadius: radii.pill,
      boxShadow: shadows.floating,
      pointerEvents: 'none',
    }) as const;
  return {
    ring: {
      ...createCircle(RING_SIZE),
      borderWidth: 3,
      borderColor: colors.accent,
    },
    shirt: {
      ...createCircle(SHIRT_SIZE),
      borderWidth: 2,
      borderColor: colors.white,
    },
  };
});
