import { findItem, isPlayer } from '../board/items';
import type { BoardItem } from '../documents/types';
import { calculateAreaPerPlayer, type Point } from '../surfaces/geometry';
import {
  projectMeters,
  projectPoint,
  type Viewport,
} from '../surfaces/viewport';
import { getCarriedBallOffset } from './ballShapes';
import { buildLineShapes } from './lineShapes';
import { getSurfacePalette, type PaletteName } from './palette';
import { buildSurfaceShapes } from './surfaceShapes';
import { buildCenteredText } from './textShapes';
import { buildTokenShapes } from './tokenShapes';
import type { Shape } from './types';
import { buildZoneShapes } from './zoneShapes';

const LAYER_INDEXES: Record<BoardItem['type'], number> = {
  zone: 0,
  ladder: 1,
  hurdle: 1,
  goal: 1,
  miniGoal: 1,
  cone: 1,
  pole: 1,
  mannequin: 1,
  line: 2,
  playerB: 3,
  playerA: 3,
  goalkeeper: 3,
  neutral: 3,
  text: 4,
  ball: 5,
};

const MIN_CAPTION_FONT_SIZE = 7;

/** `items` in painting order, bottom first. */
export function sortItemsByLayer(items: readonly BoardItem[]): BoardItem[] {
  return [...items].sort(
    (first, second) => LAYER_INDEXES[first.type] - LAYER_INDEXES[second.type],
  );
}

/** The screen position of a token. A carried ball is beside its carrier among `items`. */
export function projectToken(
  item: BoardItem,
  items: readonly BoardItem[],
  viewport: Viewport,
): Point {
  const carrier = findItem({ items }, item.carrierItemId);
  if (!carrier) {
    return projectPoint(viewport, item);
  }
  const center = projectPoint(viewport, carrier);
  const offset = getCarriedBallOffset(viewport);
  return { x: center.x + offset.x, y: center.y + offset.y };
}

/** A grid's size and area per player, written in the margin under it. Other views have no caption. */
export function buildGridCaptionShapes(
  viewport: Viewport,
  items: readonly BoardItem[],
  paletteName: PaletteName = 'screen',
): Shape[] {
  const { geometry, orientation, tokenRadius } = viewport;
  const { length, width } = geometry;
  const fontSize = tokenRadius * 0.85;
  if (geometry.view !== 'grid' || fontSize < MIN_CAPTION_FONT_SIZE) {
    return [];
  }
  const area = calculateAreaPerPlayer(geometry, items.filter(isPlayer).length);
  const areaText = area === undefined ? '' : ` · ${area} m² per player`;
  const bottomEdge = projectMeters(
    viewport,
    orientation === 'portrait'
      ? { x: length, y: 0 }
      : { x: length / 2, y: -width / 2 },
  );
  // The caption clears a player who stands on the line, and is left out of a crop that would cut it.
  const y = bottomEdge.y + tokenRadius + fontSize * 0.6;
  if (y + fontSize * 0.5 > viewport.height) {
    return [];
  }
  return [
    buildCenteredText(
      `${length} × ${width} m${areaText}`,
      { x: bottomEdge.x, y },
      fontSize,
      getSurfacePalette(geometry.kind, paletteName).ink,
    ),
  ];
}

/** The shapes of `items` without the surface, in painting order. Lines still attach to items that are not drawn. */
export function buildItemShapes(
  viewport: Viewport,
  items: readonly BoardItem[],
  paletteName: PaletteName = 'screen',
  isDrawn: (item: BoardItem) => boolean = () => true,
): Shape[] {
  return sortItemsByLayer(items.filter(isDrawn)).flatMap(item => {
    if (item.type === 'zone') {
      return buildZoneShapes(item, viewport, paletteName);
    }
    if (item.type === 'line') {
      return buildLineShapes(item, items, viewport, paletteName);
    }
    const center = projectToken(item, items, viewport);
    return buildTokenShapes(item, viewport, paletteName, center);
  });
}

/** The whole drawing of one frame. Thumbnails, images and the PDF all paint this list. */
export function buildFrameShapes(
  viewport: Viewport,
  { items }: { items: readonly BoardItem[] },
  paletteName: PaletteName = 'screen',
): Shape[] {
  return [
    ...buildSurfaceShapes(viewport, paletteName),
    ...buildGridCaptionShapes(viewport, items, paletteName),
    ...buildItemShapes(viewport, items, paletteName),
  ];
}
