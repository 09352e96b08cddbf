import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type { BoardItem } from '../../domain/documents/types';
import {
  buildTokenShapes,
  getTokenExtent,
} from '../../domain/shapes/tokenShapes';
import type { Viewport } from '../../domain/surfaces/viewport';
import { MIN_TOUCH_SIZE } from '../../theme';
import { ShapeList } from '../Board/ShapeCanvas';

interface TokenDrawingProps {
  item: BoardItem;
  viewport: Viewport;
  extent: number;
}

const TokenDrawing = memo(
  function TokenDrawing({ item, viewport, extent }: TokenDrawingProps) {
    const side = 2 * extent;
    return (
      <Svg
        width={side}
        height={side}
        viewBox={`${-extent} ${-extent} ${side} ${side}`}
      >
        <ShapeList shapes={buildTokenShapes(item, viewport)} />
      </Svg>
    );
  },
  // The drawing does not depend on the item's position.
  (previous, next) =>
    previous.viewport === next.viewport &&
    previous.item.type === next.item.type &&
    previous.item.label === next.item.label &&
    previous.item.color === next.item.color &&
    previous.item.playerName === next.item.playerName &&
    previous.item.rotationDegrees === next.item.rotationDegrees,
);

interface TokenSpriteProps extends ComponentProps<typeof Animated.View> {
  item: BoardItem;
  viewport: Viewport;
  children?: ReactNode;
}

/** One token in its own `<Svg>`, centered on the origin, so that a transform moves it without redrawing. */
export function TokenSprite({
  item,
  viewport,
  style,
  children,
  ...viewProps
}: TokenSpriteProps) {
  const extent = Math.max(MIN_TOUCH_SIZE / 2, getTokenExtent(item, viewport));
  return (
    <Animated.View
      testID={`token-${item.type}-${item.label}`}
      {...viewProps}
      style={[styles.sprite, { left: -extent, top: -extent }, style]}
    >
      <TokenDrawing item={item} viewport={viewport} extent={extent} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ sprite: { position: 'absolute' } });
