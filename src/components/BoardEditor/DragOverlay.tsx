import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { getEndPoint } from '../../domain/board/items';
import type { Drag } from '../../domain/boardInput/drag';
import {
  buildHandleTargets,
  TOUCH_RADIUS,
  type HitTarget,
} from '../../domain/boardInput/hitTargets';
import type { BoardItem } from '../../domain/documents/types';
import { projectPoint, type Viewport } from '../../domain/surfaces/viewport';
import { createThemedStyles, radii } from '../../theme';
import { layerStyles } from '../BoardPlayer/ShapeLayer';

const HANDLE_RADIUS = 9;

interface DragProps {
  drag: SharedValue<Drag | undefined>;
}

/** Marks the player that a pass or a ball would attach to. */
function SnapRing({ drag }: DragProps) {
  const styles = useStyles();
  const style = useAnimatedStyle(() => {
    const point = drag.get()?.snapPoint;
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });
  return <Animated.View style={[styles.snapRing, style]} />;
}

function Handle({
  drag,
  target: { dragKind, origin },
}: DragProps & { target: HitTarget }) {
  const styles = useStyles();
  const style = useAnimatedStyle(() => {
    const current = drag.get();
    const isHeld = current?.kind === dragKind;
    const { x, y } = current && isHeld ? current.point : origin;
    return {
      opacity: isHeld || current?.itemId === undefined ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return (
    <Animated.View
      testID={`handle-${dragKind}`}
      style={[styles.handle, style]}
    />
  );
}

/** The outline of `zone` as it is moved or resized, or without one, of the zone that is being drawn. */
function ZoneOutline({
  drag,
  viewport,
  zone,
}: DragProps & { viewport: Viewport; zone?: BoardItem }) {
  const styles = useStyles();
  const zoneId = zone?.id;
  const zoneStart = zone && projectPoint(viewport, zone);
  const zoneEnd = zone && projectPoint(viewport, getEndPoint(zone));
  const style = useAnimatedStyle(() => {
    const current = drag.get();
    let start = zoneStart;
    let end = zoneEnd;
    if (current?.kind === 'drawZone') {
      start = current.origin;
      end = current.point;
    } else if (current?.kind === 'resizeZone') {
      end = current.point;
    } else if (current && current.itemId === zoneId && start && end) {
      end = {
        x: current.point.x + end.x - start.x,
        y: current.point.y + end.y - start.y,
      };
      start = current.point;
    }
    return start && end
      ? {
          opacity: 1,
          width: Math.abs(end.x - start.x),
          height: Math.abs(end.y - start.y),
          transform: [
            { translateX: Math.min(start.x, end.x) },
            { translateY: Math.min(start.y, end.y) },
          ],
        }
      : { opacity: 0 };
  });
  return <Animated.View style={[styles.zoneOutline, style]} />;
}

interface DragOverlayProps extends DragProps {
  viewport: Viewport;
  selectedItem?: BoardItem;
  draggedItem?: BoardItem;
}

/** The handles, outlines and snap feedback above the board's items. */
export function DragOverlay({
  drag,
  viewport,
  selectedItem,
  draggedItem,
}: DragOverlayProps) {
  const zone = [draggedItem, selectedItem].find(item => item?.type === 'zone');
  const handles = selectedItem
    ? buildHandleTargets(viewport, selectedItem)
    : [];
  return (
    <View aria-hidden style={layerStyles.layer}>
      <ZoneOutline drag={drag} viewport={viewport} zone={zone} />
      <SnapRing drag={drag} />
      {handles.map(target => (
        <Handle key={target.dragKind} drag={drag} target={target} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const createCircle = (radius: number) =>
    ({
      position: 'absolute',
      left: -radius,
      top: -radius,
      width: 2 * radius,
      height: 2 * radius,
      borderRadius: radii.pill,
    }) as const;
  return {
    snapRing: {
      ...createCircle(TOUCH_RADIUS + 4),
      borderWidth: 3,
      borderColor: colors.accent,
    },
    handle: {
      ...createCircle(HANDLE_RADIUS),
      borderWidth: 2,
      borderColor: colors.navy,
      backgroundColor: colors.accent,
    },
    zoneOutline: {
      position: 'absolute',
      borderWidth: 2,
      borderRadius: 4,
      borderColor: colors.accent,
    },
  };
});
