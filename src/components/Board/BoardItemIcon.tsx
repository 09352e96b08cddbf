import { memo } from 'react';
import { View } from 'react-native';
import { buildIconShapes, type IconItem } from '../../domain/shapes/iconShapes';
import type { SurfaceKind } from '../../domain/surfaces/geometry';
import { ShapeCanvas } from './ShapeCanvas';

interface BoardItemIconProps extends IconItem {
  kind: SurfaceKind;
  size?: number;
}

/** An item as it looks on the board. Lines, goals and zones need a dark background. */
export const BoardItemIcon = memo(function BoardItemIcon({
  kind,
  size = 30,
  ...item
}: BoardItemIconProps) {
  return (
    <View aria-hidden>
      <ShapeCanvas
        size={{ width: size, height: size }}
        shapes={buildIconShapes(kind, item, size)}
      />
    </View>
  );
});
