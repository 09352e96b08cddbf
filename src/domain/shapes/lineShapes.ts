import { findItem, isPlayer } from '../board/items';
import type { BoardItem, LineStyle } from '../documents/types';
import type { Point, SurfaceKind } from '../surfaces/geometry';
import { projectPoint, type Viewport } from '../surfaces/viewport';
import { buildLinePaths, type ScreenLine } from './linePaths';
import { getLineNotation } from './notation';
import { getItemColor, getSurfacePalette, type PaletteName } from './palette';
import { roundCoordinate } from './pathData';
import type { Shape } from './types';

export interface LinePaint {
  color: string;
  strokeWidth: number;
  dash?: number[];
}

export function getLinePaint(
  kind: SurfaceKind,
  lineStyle: LineStyle,
  tokenRadius: number,
  paletteName: PaletteName = 'screen',
): LinePaint {
  const palette = getSurfacePalette(kind, paletteName);
  const { stroke } = getLineNotation(kind, lineStyle);
  const widthRatio = stroke === 'double' ? 0.12 : 0.15;
  return {
    color: lineStyle === 'run' ? palette.runInk : palette.ink,
    strokeWidth: roundCoordinate(Math.max(0.6, tokenRadius * widthRatio)),
    dash:
      stroke === 'dashed'
        ? [tokenRadius * 0.42, tokenRadius * 0.42].map(roundCoordinate)
        : undefined,
  };
}

/** The stroke and the head of a line that is already in screen points. */
export function buildScreenLineShapes(
  line: ScreenLine,
  kind: SurfaceKind,
  lineStyle: LineStyle,
  tokenRadius: number,
  { color, strokeWidth, dash }: LinePaint,
): Shape[] {
  const notation = getLineNotation(kind, lineStyle);
  const { stroke, head } = buildLinePaths(line, notation, tokenRadius);
  return [
    { kind: 'path', d: stroke, stroke: color, strokeWidth, dash },
    {
      kind: 'path',
      d: head,
      fill: color,
      stroke: color,
      strokeWidth: strokeWidth * (notation.head === 'bar' ? 1.3 : 0.8),
    },
  ];
}

/** The length that clears the attached player. It is 0 where a pass leads that player into space. */
function measureTrim(
  lineEnd: Point,
  attachedItem: BoardItem | undefined,
  viewport: Viewport,
): number {
  if (!attachedItem || !isPlayer(attachedItem)) {
    return 0;
  }
  const center = projectPoint(viewport, attachedItem);
  const distance = Math.hypot(center.x - lineEnd.x, center.y - lineEnd.y);
  return Math.max(0, viewport.tokenRadius * 1.2 - distance);
}

/** Projects `line`, trimmed to the players among `items` that it is attached to. */
export function projectLine(
  line: BoardItem,
  items: readonly BoardItem[],
  viewport: Viewport,
): ScreenLine {
  const { x2 = line.x, y2 = line.y, controlX, controlY } = line;
  const start = projectPoint(viewport, line);
  const end = projectPoint(viewport, { x: x2, y: y2 });
  return {
    start,
    end,
    control:
      controlX === undefined || controlY === undefined
        ? undefined
        : projectPoint(viewport, { x: controlX, y: controlY }),
    startTrim: measureTrim(
      start,
      findItem({ items }, line.sourceItemId),
      viewport,
    ),
    endTrim: measureTrim(end, findItem({ items }, line.targetItemId), viewport),
  };
}

export function buildLineShapes(
  line: BoardItem,
  items: readonly BoardItem[],
  viewport: Viewport,
  paletteName: PaletteName = 'screen',
): Shape[] {
  const { geometry, tokenRadius } = viewport;
  const lineStyle = line.lineStyle ?? 'pass';
  const paint = getLinePaint(
    geometry.kind,
    lineStyle,
    tokenRadius,
    paletteName,
  );
  return buildScreenLineShapes(
    projectLine(line, items, viewport),
    geometry.kind,
    lineStyle,
    tokenRadius,
    { ...paint, color: getItemColor(line, paint.color, paletteName) },
  );
}
