import type { BoardItem, LineStyle } from '../documents/types';
import type { Point } from '../surfaces/geometry';
import { getEndPoint, isSamePoint, roundPoint } from './items';

/** A quadratic Bézier curve. A straight line has its control point halfway. */
export interface Curve {
  start: Point;
  control: Point;
  end: Point;
}

/** True for the styles that move the ball alone. The others move their source player. */
export function isBallStyle(lineStyle: LineStyle | undefined): boolean {
  return (
    lineStyle === 'pass' || lineStyle === 'shot' || lineStyle === 'handOff'
  );
}

export function isBallLine(item: BoardItem): boolean {
  return item.type === 'line' && isBallStyle(item.lineStyle);
}

export function isMovementLine(item: BoardItem): boolean {
  return item.type === 'line' && !isBallStyle(item.lineStyle);
}

/** True for a line that its source player needs the ball for. */
export function requiresBall(line: BoardItem): boolean {
  return isBallLine(line) || line.lineStyle === 'dribble';
}

/** The runs, dribbles and screens of `playerId`, in playing order. */
export function listMovementLines(
  items: readonly BoardItem[],
  playerId: string,
): BoardItem[] {
  return items.filter(
    item => isMovementLine(item) && item.sourceItemId === playerId,
  );
}

/** `lines` by the id of their source, each group in playing order. Unattached lines are left out. */
export function groupLinesBySource(
  lines: readonly BoardItem[],
): Map<string, BoardItem[]> {
  const groups = new Map<string, BoardItem[]>();
  for (const line of lines) {
    if (line.sourceItemId !== undefined) {
      groups.set(line.sourceItemId, [
        ...(groups.get(line.sourceItemId) ?? []),
        line,
      ]);
    }
  }
  return groups;
}

export function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function getLineCurve(line: BoardItem): Curve {
  const start = { x: line.x, y: line.y };
  const end = getEndPoint(line);
  const midpoint = getMidpoint(start, end);
  const { controlX = midpoint.x, controlY = midpoint.y } = line;
  return { start, control: { x: controlX, y: controlY }, end };
}

/** The point of `curve` at `progress`, from 0 to 1. */
export function getCurvePoint(curve: Curve, progress: number): Point {
  'worklet';
  const { start, control, end } = curve;
  const startWeight = (1 - progress) ** 2;
  const controlWeight = 2 * (1 - progress) * progress;
  const endWeight = progress ** 2;
  return {
    x: startWeight * start.x + controlWeight * control.x + endWeight * end.x,
    y: startWeight * start.y + controlWeight * control.y + endWeight * end.y,
  };
}

/** The control point of the curve from `start` to `end` that passes through `apex` halfway. */
export function calculateControlPoint(
  start: Point,
  apex: Point,
  end: Point,
): Point {
  'worklet';
  const midpoint = getMidpoint(start, end);
  return { x: 2 * apex.x - midpoint.x, y: 2 * apex.y - midpoint.y };
}

/** Sets the control point, or straightens the line when `control` is undefined. */
export function setLineControl(line: BoardItem, control?: Point): BoardItem {
  const rounded = control && roundPoint(control);
  return { ...line, controlX: rounded?.x, controlY: rounded?.y };
}

/** Sets both ends. The control point keeps its offset from the midpoint, so the bend survives. */
export function setLineEnds(
  line: BoardItem,
  start: Point,
  end: Point,
): BoardItem {
  const curve = getLineCurve(line);
  if (isSamePoint(curve.start, start) && isSamePoint(curve.end, end)) {
    return line;
  }
  const { x: x2, y: y2 } = roundPoint(end);
  const movedLine = { ...line, ...roundPoint(start), x2, y2 };
  if (line.controlX === undefined) {
    return movedLine;
  }
  const oldMidpoint = getMidpoint(curve.start, curve.end);
  const newMidpoint = getMidpoint(start, end);
  return setLineControl(movedLine, {
    x: curve.control.x + newMidpoint.x - oldMidpoint.x,
    y: curve.control.y + newMidpoint.y - oldMidpoint.y,
  });
}
