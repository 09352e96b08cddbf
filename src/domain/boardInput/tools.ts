import type { BoardItemType, LineStyle } from '../documents/types';
import { LINE_STYLES } from '../shapes/notation';
import type { SurfaceKind } from '../surfaces/geometry';

/** `move` adds nothing. Each other tool adds the item type or line style of its name. */
export type Tool = 'move' | Exclude<BoardItemType, 'line'> | LineStyle;

/** What most drills need. It fits a phone's width without scrolling. */
const PRIMARY_TOOLS: readonly Tool[] = [
  'move',
  'playerA',
  'playerB',
  'ball',
  'pass',
  'run',
  'dribble',
];
const ACCESSORY_TOOLS: readonly Tool[] = [
  'neutral',
  'zone',
  'text',
  'pole',
  'mannequin',
  'ladder',
  'hurdle',
];

/** The tools of a sport, the most used first. */
export function listTools(kind: SurfaceKind): Tool[] {
  return kind === 'basketball'
    ? [
        ...PRIMARY_TOOLS,
        'screen',
        'handOff',
        'shot',
        'cone',
        ...ACCESSORY_TOOLS,
      ]
    : [
        ...PRIMARY_TOOLS,
        'cone',
        'shot',
        'goalkeeper',
        'goal',
        'miniGoal',
        'screen',
        'handOff',
        ...ACCESSORY_TOOLS,
      ];
}

export function isLineTool(tool: Tool): tool is LineStyle {
  return LINE_STYLES.some(lineStyle => lineStyle === tool);
}

/** The type and line style of the items that `tool` adds. */
export function getToolItem(tool: Exclude<Tool, 'move'>): {
  type: BoardItemType;
  lineStyle?: LineStyle;
} {
  return isLineTool(tool) ? { type: 'line', lineStyle: tool } : { type: tool };
}

export function getToolHint(tool: Tool): string {
  switch (tool) {
    case 'move':
      return 'Drag to move. Tap to select.';
    case 'ball':
      return 'Tap a player, or anywhere.';
    case 'zone':
      return 'Drag to mark out a zone.';
    case 'pass':
    case 'handOff':
      return 'Drag from player to player.';
    case 'shot':
      return 'Drag from a player to the goal.';
    case 'run':
    case 'dribble':
    case 'screen':
      return 'Drag from a player. Curve to bend.';
    default:
      return 'Tap to add. Drag to move.';
  }
}
