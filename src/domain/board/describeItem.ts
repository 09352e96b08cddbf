import type { BoardItem, BoardItemType } from '../documents/types';
import { getLineLabel } from '../shapes/notation';
import type { SurfaceKind } from '../surfaces/geometry';

const TYPE_LABELS: Record<BoardItemType, string> = {
  playerA: 'Team A',
  playerB: 'Team B',
  goalkeeper: 'Keeper',
  neutral: 'Neutral',
  ball: 'Ball',
  cone: 'Cone',
  goal: 'Goal',
  miniGoal: 'Mini goal',
  pole: 'Pole',
  mannequin: 'Mannequin',
  ladder: 'Ladder',
  hurdle: 'Hurdle',
  zone: 'Zone',
  text: 'Text',
  line: 'Line',
};

/** What coaches of this sport call the item's type, or its line style. */
export function getTypeLabel(
  kind: SurfaceKind,
  { type, lineStyle }: Pick<BoardItem, 'type' | 'lineStyle'>,
): string {
  if (lineStyle) {
    return getLineLabel(kind, lineStyle);
  }
  return type === 'ball' && kind === 'iceHockey' ? 'Puck' : TYPE_LABELS[type];
}

/** Names one item, such as "Team A, 7". */
export function describeItem(kind: SurfaceKind, item: BoardItem): string {
  return [getTypeLabel(kind, item), item.label, item.playerName]
    .filter(Boolean)
    .join(', ');
}
