import { memo, useMemo } from 'react';
import { View } from 'react-native';
import type { Board, Frame } from '../../domain/documents/types';
import { buildBoardDrawing } from '../../domain/shapes/boardDrawing';
import { mergeShapes } from '../../domain/shapes/mergeShapes';
import { createThemedStyles, fonts, radii } from '../../theme';
import { ShapeCanvas } from '../Board/ShapeCanvas';
import { Text, Touchable } from '../ui';

export const FRAME_TILE_SIZE = { width: 62, height: 52 };
/** The distance from one tile to the next. */
export const FRAME_TILE_PITCH = 68;

const BORDER_WIDTH = 2;
const CAPTION_HEIGHT = 15;
const DRAWING_SIZE = {
  width: FRAME_TILE_SIZE.width - 2 * BORDER_WIDTH,
  height: FRAME_TILE_SIZE.height - 2 * BORDER_WIDTH - CAPTION_HEIGHT,
};
const FRAME_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

export function formatFrameDuration(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

interface FrameTileProps extends Pick<Board, 'sport' | 'surface'> {
  frame: Frame;
  isCurrent: boolean;
  onPress: (frameIndex: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const FrameTile = memo(function FrameTile({
  sport,
  surface,
  frame,
  isCurrent,
  onPress,
  onMove,
}: FrameTileProps) {
  const styles = useStyles();
  const { index } = frame;
  const shapes = useMemo(
    () =>
      mergeShapes(
        buildBoardDrawing({ sport, surface, frames: [frame] }, DRAWING_SIZE)
          .shapes,
      ),
    [frame, sport, surface],
  );
  const timing = index === 0 ? 'Start' : formatFrameDuration(frame.durationMs);
  return (
    <Touchable
      label={`Frame ${index + 1}, ${timing}`}
      aria-selected={isCurrent}
      accessibilityHint={isCurrent ? 'Opens the frame’s settings' : undefined}
      accessibilityActions={FRAME_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(index, index + (nativeEvent.actionName === 'moveLater' ? 1 : -1))
      }
      onPress={() => onPress(index)}
      style={[styles.tile, isCurrent && styles.currentTile]}
    >
      <View style={styles.clip}>
        <ShapeCanvas size={DRAWING_SIZE} shapes={shapes} />
        <Text
          color={isCurrent ? 'onNavy' : 'onNavySecondary'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.caption}
        >
          {index + 1} · {timing}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    ...FRAME_TILE_SIZE,
    borderRadius: radii.button,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.navyRaised,
    backgroundColor: colors.navyRaised,
  },
  currentTile: { borderColor: colors.accent },
  clip: { borderRadius: radii.button - BORDER_WIDTH, overflow: 'hidden' },
  caption: {
    fontFamily: fonts.bodyBold,
    fontSize: 11,
    lineHeight: CAPTION_HEIGHT,
  },
}));
