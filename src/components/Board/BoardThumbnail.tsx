import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Board } from '../../domain/documents/types';
import {
  buildBoardDrawing,
  type BoardDrawingOptions,
} from '../../domain/shapes/boardDrawing';
import { mergeShapes } from '../../domain/shapes/mergeShapes';
import { getSurfacePalette } from '../../domain/shapes/palette';
import { getSurfaceKind } from '../../domain/surfaces/geometry';
import type { Size } from '../../domain/surfaces/viewport';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { ShapeCanvas } from './ShapeCanvas';

/** Up to this width, the order in which shapes overlap cannot be seen. */
const MAX_MERGED_WIDTH = 100;

type DrawingProps = Board &
  Size &
  Pick<BoardDrawingOptions, 'frameIndex' | 'crop'>;

/** Takes the board's fields one by one, so that an edit to a title redraws nothing. */
const BoardDrawing = memo(function BoardDrawing({
  width,
  height,
  frameIndex,
  crop,
  ...board
}: DrawingProps) {
  const { size, shapes } = buildBoardDrawing(
    board,
    { width, height },
    { frameIndex, crop },
  );
  const isMergeable =
    width <= MAX_MERGED_WIDTH && shapes.every(({ kind }) => kind !== 'text');
  return (
    <ShapeCanvas
      size={size}
      shapes={isMergeable ? mergeShapes(shapes) : shapes}
    />
  );
});

export interface BoardThumbnailProps
  extends Partial<Size>, Pick<BoardDrawingOptions, 'frameIndex' | 'crop'> {
  board: Board;
  style?: StyleProp<ViewStyle>;
}

/**
 * A still picture of one frame, cropped to its items. Give `width` and `height` to draw it
 * on the first render, or size it with `style` to draw it once measured.
 */
export function BoardThumbnail({
  board: { sport, surface, frames },
  width,
  height,
  frameIndex,
  crop,
  style,
}: BoardThumbnailProps) {
  const layout = useLayoutSize();
  const fixedSize = width && height ? { width, height } : undefined;
  const size = fixedSize ?? layout.size;
  const { surround } = getSurfacePalette(getSurfaceKind(sport, surface));
  return (
    <View
      aria-hidden
      onLayout={fixedSize ? undefined : layout.onLayout}
      style={[styles.frame, { backgroundColor: surround }, fixedSize, style]}
    >
      {size && (
        <View style={StyleSheet.absoluteFill}>
          <BoardDrawing
            sport={sport}
            surface={surface}
            frames={frames}
            frameIndex={frameIndex}
            crop={crop}
            {...size}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
