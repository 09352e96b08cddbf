import type { Board, BoardItem, BoardItemType } from '../documents/types';
import type { Point } from '../surfaces/geometry';

const PLAYER_TYPES: readonly BoardItemType[] = [
  'playerA',
  'playerB',
  'goalkeeper',
  'neutral',
];
const ROTATABLE_TYPES: readonly BoardItemType[] = [
  'goal',
  'miniGoal',
  'mannequin',
  'ladder',
  'hurdle',
];
const COORDINATE_PRECISION = 10_000;

/** Item arrays are immutable, so each is indexed by id once. */
const itemIndexes = new WeakMap<readonly BoardItem[], Map<string, BoardItem>>();

export function isPlayer(item: BoardItem): boolean {
  return PLAYER_TYPES.includes(item.type);
}

export function isBall(item: BoardItem): boolean {
  return item.type === 'ball';
}

export function isLine(item: BoardItem): boolean {
  return item.type === 'line';
}

/** True for an item with one position. Lines and zones have two. */
export function isToken(item: BoardItem): boolean {
  return item.type !== 'line' && item.type !== 'zone';
}

export function isGoal(item: Pick<BoardItem, 'type'>): boolean {
  return item.type === 'goal' || item.type === 'miniGoal';
}

export function isRotatable(item: BoardItem): boolean {
  return ROTATABLE_TYPES.includes(item.type);
}

/** True when the item's stored position is authoritative, not derived from the previous frame. */
export function isKeyframed(item: BoardItem): boolean {
  return item.isKeyframed !== false;
}

export function findItem(
  frame: { items: readonly BoardItem[] } | undefined,
  itemId: string | undefined,
): BoardItem | undefined {
  if (!frame || itemId === undefined) {
    return undefined;
  }
  const itemsById =
    itemIndexes.get(frame.items) ??
    new Map(frame.items.map(item => [item.id, item]));
  itemIndexes.set(frame.items, itemsById);
  return itemsById.get(itemId);
}

/** Clamps to 0..1 and rounds to 4 decimals. */
export function roundCoordinate(value: number): number {
  const clamped = Math.min(1, Math.max(0, value));
  return Math.round(clamped * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

export function roundPoint({ x, y }: Point): Point {
  return { x: roundCoordinate(x), y: roundCoordinate(y) };
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

/** The second point of a line or zone. Other items end where they start. */
export function getEndPoint(item: BoardItem): Point {
  return { x: item.x2 ?? item.x, y: item.y2 ?? item.y };
}

/** Moves the item's first point to `point`, and its end and control points by the same offset. */
export function translateItem(item: BoardItem, point: Point): BoardItem {
  const shiftX = (x: number) => roundCoordinate(x + point.x - item.x);
  const shiftY = (y: number) => roundCoordinate(y + point.y - item.y);
  const { x2, y2, controlX, controlY } = item;
  return {
    ...item,
    ...roundPoint(point),
    ...(x2 !== undefined && { x2: shiftX(x2) }),
    ...(y2 !== undefined && { y2: shiftY(y2) }),
    ...(controlX !== undefined && { controlX: shiftX(controlX) }),
    ...(controlY !== undefined && { controlY: shiftY(controlY) }),
  };
}

/** The integer after the largest integer id on the board. */
export function createItemId(board: Board): string {
  const largestId = board.frames
    .flatMap(frame => frame.items)
    .filter(item => /^\d{1,9}$/.test(item.id))
    .reduce((largest, item) => Math.max(largest, Number(item.id)), 0);
  return String(largestId + 1);
}

/** The lowest free number of the team, "X" prefixed for basketball defenders. Other types have a fixed label. */
export function createItemLabel(board: Board, type: BoardItemType): string {
  if (type === 'goalkeeper') {
    return 'GK';
  }
  if (type === 'neutral') {
    return 'N';
  }
  if (type !== 'playerA' && type !== 'playerB') {
    return '';
  }
  const prefix = board.sport === 'basketball' && type === 'playerB' ? 'X' : '';
  const usedLabels = new Set(
    board.frames
      .flatMap(frame => frame.items)
      .filter(item => item.type === type)
      .map(item => item.label),
  );
  let number = 1;
  while (usedLabels.has(`${prefix}${number}`)) {
    number += 1;
  }
  return `${prefix}${number}`;
}
