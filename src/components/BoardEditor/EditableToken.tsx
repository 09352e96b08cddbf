import { memo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { describeItem } from '../../domain/board/describeItem';
import { isPlayer } from '../../domain/board/items';
import type { Drag } from '../../domain/boardInput/drag';
import type { BoardItem } from '../../domain/documents/types';
import { getCarriedBallOffset } from '../../domain/shapes/ballShapes';
import { getTokenExtent } from '../../domain/shapes/tokenShapes';
import { projectPoint, type Viewport } from '../../domain/surfaces/viewport';
import { createThemedStyles, radii } from '../../theme';
import { TokenSprite } from '../BoardPlayer/TokenSprite';
import { TOKEN_ACTIONS } from './itemActions';

const DRAGGED_SCALE = 1.2;
const RING_GAP = 6;

interface EditableTokenProps {
  item: BoardItem;
  viewport: Viewport;
  isSelected: boolean;
  drag: SharedValue<Drag | undefined>;
  onAction: (item: BoardItem, actionName: string) => void;
}

export const EditableToken = memo(function EditableToken({
  item,
  viewport,
  isSelected,
  drag,
  onAction,
}: EditableTokenProps) {
  const styles = useStyles();
  const { id, carrierItemId } = item;
  const center = projectPoint(viewport, item);
  const offset =
    carrierItemId === undefined
      ? { x: 0, y: 0 }
      : getCarriedBallOffset(viewport);
  // It stays undefined while another item is dragged, so this token's style is not recomputed.
  const ownDrag = useDerivedValue(() => {
    const current = drag.get();
    const draggedId = current?.itemId;
    return draggedId !== undefined &&
      (draggedId === id || draggedId === carrierItemId)
      ? current
      : undefined;
  });
  const style = useAnimatedStyle(() => {
    const isDragged = ownDrag.get()?.itemId === id;
    const { x, y } = ownDrag.get()?.point ?? center;
    return {
      transform: [
        { translateX: isDragged ? x : x + offset.x },
        { translateY: isDragged ? y : y + offset.y },
        { scale: isDragged ? DRAGGED_SCALE : 1 },
      ],
    };
  });
  const ringSize =
    2 *
    (RING_GAP +
      (isPlayer(item) ? viewport.tokenRadius : getTokenExtent(item, viewport)));

  return (
    <TokenSprite
      item={item}
      viewport={viewport}
      style={style}
      accessible
      role="button"
      aria-label={describeItem(viewport.geometry.kind, item)}
      aria-selected={isSelected}
      accessibilityActions={TOKEN_ACTIONS}
      onAccessibilityTap={() => onAction(item, 'activate')}
      onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
        onAction(item, nativeEvent.actionName)
      }
    >
      {isSelected && (
        <View style={styles.ringArea}>
          <View style={[styles.ring, { width: ringSize, height: ringSize }]} />
        </View>
      )}
    </TokenSprite>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  ringArea: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.accent,
    // The navy outline keeps the ring visible on ice and wood.
    boxShadow: `0 0 0 1px ${colors.navy}`,
  },
}));
