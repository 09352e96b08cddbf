import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isToken } from '../../domain/board/items';
import type { BoardItem } from '../../domain/documents/types';
import {
  buildGridCaptionShapes,
  sortItemsByLayer,
} from '../../domain/shapes/frameShapes';
import { buildLineShapes } from '../../domain/shapes/lineShapes';
import { buildSurfaceShapes } from '../../domain/shapes/surfaceShapes';
import type { Shape } from '../../domain/shapes/types';
import { buildZoneShapes } from '../../domain/shapes/zoneShapes';
import type { Viewport } from '../../domain/surfaces/viewport';
import { ShapeCanvas } from '../Board/ShapeCanvas';

interface ShapeLayerProps {
  viewport: Viewport;
  shapes: Shape[];
}

/** A static drawing that covers the viewport. Without shapes it allocates no bitmap. */
export function ShapeLayer({ viewport, shapes }: ShapeLayerProps) {
  return shapes.length === 0 ? null : (
    <View aria-hidden style={layerStyles.layer}>
      <ShapeCanvas size={viewport} shapes={shapes} />
    </View>
  );
}

export const SurfaceLayer = memo(function SurfaceLayer({
  viewport,
}: {
  viewport: Viewport;
}) {
  return (
    <ShapeLayer viewport={viewport} shapes={buildSurfaceShapes(viewport)} />
  );
});

interface LineLayerProps {
  viewport: Viewport;
  items: readonly BoardItem[];
  /** Lines and zones that another layer draws for the moment. */
  hiddenItemIds?: readonly string[];
}

/** The zones, lines and grid caption of a frame. */
export const LineLayer = memo(function LineLayer({
  viewport,
  items,
  hiddenItemIds,
}: LineLayerProps) {
  const shapes = sortItemsByLayer(items)
    .filter(item => !isToken(item) && !hiddenItemIds?.includes(item.id))
    .flatMap(item =>
      item.type === 'zone'
        ? buildZoneShapes(item, viewport)
        : buildLineShapes(item, items, viewport),
    );
  return (
    <ShapeLayer
      viewport={viewport}
      shapes={[...buildGridCaptionShapes(viewport, items), ...shapes]}
    />
  );
});

export const layerStyles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
