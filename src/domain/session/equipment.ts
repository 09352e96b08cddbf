import type { Board, BoardItemType } from '../documents/types';
import { getSurfaceKind } from '../surfaces/geometry';
import { formatCount } from '../text';

const EQUIPMENT_NOUNS = {
  ball: 'ball',
  puck: 'puck',
  cone: 'cone',
  pole: 'pole',
  hurdle: 'hurdle',
  ladder: 'ladder',
  mannequin: 'mannequin',
  miniGoal: 'mini goal',
  goal: 'goal',
};

export type EquipmentType = keyof typeof EQUIPMENT_NOUNS;

export interface EquipmentCount {
  type: EquipmentType;
  count: number;
}

const EQUIPMENT_TYPES = Object.keys(EQUIPMENT_NOUNS) as EquipmentType[];

function getEquipmentType(board: Board, itemType: BoardItemType) {
  const isIce = getSurfaceKind(board.sport, board.surface) === 'iceHockey';
  return itemType === 'ball' && isIce ? 'puck' : itemType;
}

/** Returns the most of each type that any one frame uses, since exercises reuse each other's equipment. */
export function countEquipment(boards: readonly Board[]): EquipmentCount[] {
  const maxCounts = new Map<string, number>();
  for (const board of boards) {
    for (const frame of board.frames) {
      const frameCounts = new Map<string, number>();
      for (const item of frame.items) {
        const type = getEquipmentType(board, item.type);
        const count = (frameCounts.get(type) ?? 0) + 1;
        frameCounts.set(type, count);
        maxCounts.set(type, Math.max(count, maxCounts.get(type) ?? 0));
      }
    }
  }
  return EQUIPMENT_TYPES.flatMap(type => {
    const count = maxCounts.get(type);
    return count ? { type, count } : [];
  });
}

/** Formats "8 cones". */
export function formatEquipment({ type, count }: EquipmentCount): string {
  return formatCount(count, EQUIPMENT_NOUNS[type]);
}
