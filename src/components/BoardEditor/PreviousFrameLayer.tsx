import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findItem,
  isLine,
  isSamePoint,
  isToken,
} from '../../domain/board/items';
import type { Frame } from '../../domain/documents/types';
import { buildItemShapes } from '../../domain/shapes/frameShapes';
import type { Viewport } from '../../domain/surfaces/viewport';
import { layerStyles, ShapeLayer } from '../BoardPlayer/ShapeLayer';

interface PreviousFrameLayerProps {
  viewport: Viewport;
  frame: Frame;
  previousFrame: Frame;
}

/** A faint picture of what changed since the previous frame: its lines, and its tokens that moved or left. */
export const PreviousFrameLayer = memo(function PreviousFrameLayer({
  viewport,
  frame,
  previousFrame,
}: PreviousFrameLayerProps) {
  const changedItems = previousFrame.items.filter(item => {
    const currentItem = findItem(frame, item.id);
    return currentItem
      ? isToken(item) && !isSamePoint(item, currentItem)
      : isLine(item) || isToken(item);
  });
  return (
    <View testID="previous-frame" style={[layerStyles.layer, styles.faint]}>
      <ShapeLayer
        viewport={viewport}
        shapes={buildItemShapes(viewport, changedItems)}
      />
    </View>
  );
});

const styles = StyleSheet.create({ faint: { opacity: 0.28 } });
