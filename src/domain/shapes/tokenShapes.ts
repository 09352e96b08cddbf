import type { BoardItem } from '../documents/types';
import type { Point } from '../surfaces/geometry';
import type { Viewport } from '../surfaces/viewport';
import { buildBallShapes } from './ballShapes';
import { buildEquipmentShapes, getEquipmentExtent } from './equipmentShapes';
import { getPlateColors, ITEM_COLORS, type PaletteName } from './palette';
import { buildPlayerShapes, getPlayerExtent } from './playerShapes';
import { buildPlateShapes, measurePlate, wrapText } from './textShapes';
import type { Shape } from './types';

const TEXT_FONT_RATIO = 0.85;
const TEXT_LINE_LENGTH = 22;

function wrapTextItem(item: BoardItem): string[] {
  return wrapText(item.label?.trim() || 'Text', TEXT_LINE_LENGTH);
}

/**
 * The shapes of an item that has one position, drawn about `center`.
 * Lines and zones have two positions and no token.
 */
export function buildTokenShapes(
  item: BoardItem,
  viewport: Viewport,
  paletteName: PaletteName = 'screen',
  center: Point = { x: 0, y: 0 },
): Shape[] {
  const { geometry, tokenRadius } = viewport;
  switch (item.type) {
    case 'playerA':
    case 'playerB':
    case 'goalkeeper':
    case 'neutral':
      return buildPlayerShapes(
        item.type,
        item,
        center,
        tokenRadius,
        paletteName,
      );
    case 'ball':
      return buildBallShapes(
        geometry.kind,
        center,
        tokenRadius,
        item.color && ITEM_COLORS[item.color],
      );
    case 'text':
      return buildPlateShapes(
        wrapTextItem(item),
        center,
        tokenRadius * TEXT_FONT_RATIO,
        getPlateColors(paletteName, item.color),
      );
    case 'cone':
    case 'goal':
    case 'miniGoal':
    case 'pole':
    case 'mannequin':
    case 'ladder':
    case 'hurdle':
      return buildEquipmentShapes(
        item.type,
        item,
        center,
        viewport,
        paletteName,
      );
    default:
      return [];
  }
}

/** Half the side of the square about a token's center that holds its shapes at any rotation. */
export function getTokenExtent(item: BoardItem, viewport: Viewport): number {
  const { tokenRadius } = viewport;
  switch (item.type) {
    case 'playerA':
    case 'playerB':
    case 'goalkeeper':
    case 'neutral':
      return Math.ceil(getPlayerExtent(item, tokenRadius));
    case 'text': {
      const plate = measurePlate(
        wrapTextItem(item),
        tokenRadius * TEXT_FONT_RATIO,
      );
      return Math.ceil(Math.max(plate.width, plate.height) / 2);
    }
    case 'ball':
      return Math.ceil(tokenRadius * 0.6);
    case 'line':
    case 'zone':
      return 0;
    default:
      return Math.ceil(getEquipmentExtent(item.type, viewport));
  }
}
