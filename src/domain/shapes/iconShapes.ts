import type { BoardItem, ItemColor, LineStyle } from '../documents/types';
import { getSurfaceGeometry, type SurfaceKind } from '../surfaces/geometry';
import { createViewport, type Size } from '../surfaces/viewport';
import { buildScreenLineShapes, getLinePaint } from './lineShapes';
import { buildTokenShapes, getTokenExtent } from './tokenShapes';
import type { Shape } from './types';
import { buildZoneShapes } from './zoneShapes';

export interface IconItem {
  type: BoardItem['type'];
  lineStyle?: LineStyle;
  label?: string;
  color?: ItemColor;
}

const LEGEND_TOKEN_RADIUS = 11;

/** A level line in the sport's notation that fills `size`, for a legend. */
export function buildLegendLineShapes(
  kind: SurfaceKind,
  lineStyle: LineStyle,
  { width, height }: Size,
  color: string,
): Shape[] {
  const paint = getLinePaint(kind, lineStyle, LEGEND_TOKEN_RADIUS);
  return buildScreenLineShapes(
    { start: { x: 2, y: height / 2 }, end: { x: width - 3, y: height / 2 } },
    kind,
    lineStyle,
    LEGEND_TOKEN_RADIUS,
    { ...paint, color },
  );
}

/** An item drawn to fill a square of `side` points, in colors for a dark background. */
export function buildIconShapes(
  kind: SurfaceKind,
  iconItem: IconItem,
  side: number,
): Shape[] {
  if (iconItem.type === 'line') {
    const lineStyle = iconItem.lineStyle ?? 'pass';
    const line = {
      start: { x: side * 0.12, y: side * 0.88 },
      end: { x: side * 0.8, y: side * 0.2 },
    };
    const paint = getLinePaint(kind, lineStyle, side * 0.42);
    const { color } = getLinePaint('football', lineStyle, side);
    return buildScreenLineShapes(line, kind, lineStyle, side * 0.42, {
      ...paint,
      color,
    });
  }
  // Only the ball differs by sport. The rest take the light ink of a football pitch.
  const geometry = {
    ...getSurfaceGeometry('football', {
      view: 'grid',
      lengthMeters: 100,
      widthMeters: 100,
    }),
    kind: iconItem.type === 'ball' ? kind : 'football',
  };
  const viewport = {
    ...createViewport(geometry, { width: side, height: side }),
    tokenRadius: side * 0.44,
  };
  const item = { id: 'icon', label: '', x: 0.12, y: 0.12, ...iconItem };
  if (item.type === 'zone') {
    return buildZoneShapes({ ...item, x2: 0.88, y2: 0.88 }, viewport);
  }
  const fitScale = (side * 0.55) / getTokenExtent(item, viewport);
  const tokenRadius = viewport.tokenRadius * Math.min(1.4, fitScale);
  return buildTokenShapes(item, { ...viewport, tokenRadius }, 'screen', {
    x: side / 2,
    y: side / 2,
  });
}
