import type { BoardItem } from '../documents/types';
import type { Point } from '../surfaces/geometry';
import {
  getLabelColor,
  getPlateColors,
  GOALKEEPER_COLOR,
  ITEM_COLORS,
  NAVY,
  SHADOW,
  WHITE,
  type PaletteName,
} from './palette';
import {
  buildCenteredText,
  buildPlateShapes,
  estimateTextWidth,
  measurePlate,
  MIN_FONT_SIZE,
  ellipsize,
} from './textShapes';
import type { Shape } from './types';

interface Bib {
  fill: string;
  border: string;
  text: string;
  isDashed?: boolean;
}

const BIB_COLORS = {
  playerA: ITEM_COLORS.blue,
  playerB: ITEM_COLORS.red,
  goalkeeper: GOALKEEPER_COLOR,
  neutral: ITEM_COLORS.yellow,
};

type PlayerType = keyof typeof BIB_COLORS;

/** Dark, hollow, mid-tone and dashed stay distinct without color. */
const PRINT_BIBS: Record<PlayerType, Bib> = {
  playerA: { fill: '#1E3A8A', border: '#1E3A8A', text: WHITE },
  playerB: { fill: WHITE, border: '#BE123C', text: '#9F1239' },
  goalkeeper: { fill: '#F0A830', border: NAVY, text: NAVY },
  neutral: { fill: '#FEF9C3', border: NAVY, text: NAVY, isDashed: true },
};

const MAX_BIB_LABEL_LENGTH = 3;
const MIN_NAME_LENGTH = 5;
const MAX_NAME_LENGTH = 12;
const NAME_FONT_RATIO = 0.74;
const NAME_OFFSET_RATIO = 1.78;
const MIN_SHADOW_RADIUS = 10;

function getBib(
  type: PlayerType,
  player: BoardItem,
  paletteName: PaletteName,
): Bib {
  const isPrint = paletteName === 'print';
  if (isPrint && !player.color) {
    return PRINT_BIBS[type];
  }
  const fill = player.color ? ITEM_COLORS[player.color] : BIB_COLORS[type];
  const border = isPrint || fill === WHITE ? NAVY : WHITE;
  return { fill, border, text: getLabelColor(fill) };
}

/** A label too long for the bib moves to the name plate and leaves its initial. */
function splitLabel({ label = '', playerName }: BoardItem) {
  const characters = Array.from(label.trim());
  const isShort = characters.length <= MAX_BIB_LABEL_LENGTH;
  const name = playerName || (isShort ? '' : label.trim());
  return {
    bibText: (isShort ? characters : characters.slice(0, 1)).join(''),
    plateText: ellipsize(name, MAX_NAME_LENGTH),
  };
}

/** Shortens `name` until its plate is at most `maxWidth` wide, down to `MIN_NAME_LENGTH`. */
export function fitPlayerName(
  name: string,
  maxWidth: number,
  radius: number,
): string {
  const measureWidth = (length: number) =>
    measurePlate([ellipsize(name, length)], radius * NAME_FONT_RATIO).width;
  let length = MAX_NAME_LENGTH;
  while (length > MIN_NAME_LENGTH && measureWidth(length) > maxWidth) {
    length -= 1;
  }
  return ellipsize(name, length);
}

export function getPlayerExtent(player: BoardItem, radius: number): number {
  const { plateText } = splitLabel(player);
  if (!plateText) {
    return radius * 1.25;
  }
  const plate = measurePlate([plateText], radius * NAME_FONT_RATIO);
  return Math.max(
    plate.width / 2,
    radius * NAME_OFFSET_RATIO + plate.height / 2,
  );
}

export function buildPlayerShapes(
  type: PlayerType,
  player: BoardItem,
  center: Point,
  radius: number,
  paletteName: PaletteName,
): Shape[] {
  const { x, y } = center;
  const bib = getBib(type, player, paletteName);
  const { bibText, plateText } = splitLabel(player);
  const shapes: Shape[] = [];
  if (paletteName === 'screen' && radius >= MIN_SHADOW_RADIUS) {
    shapes.push({
      kind: 'circle',
      x,
      y: y + radius * 0.1,
      radius: radius * 1.08,
      fill: SHADOW,
    });
  }
  shapes.push({
    kind: 'circle',
    x,
    y,
    radius: radius * 0.94,
    fill: bib.fill,
    stroke: bib.border,
    strokeWidth: radius * 0.13,
    dash: bib.isDashed ? [radius * 0.25, radius * 0.34] : undefined,
  });
  const fontSize = Math.min(
    radius * 1.02,
    (radius * 1.45) / estimateTextWidth(bibText, 1),
  );
  if (bibText && fontSize >= MIN_FONT_SIZE) {
    shapes.push(buildCenteredText(bibText, center, fontSize, bib.text));
  }
  const nameFontSize = radius * NAME_FONT_RATIO;
  if (plateText && nameFontSize >= MIN_FONT_SIZE * 1.4) {
    shapes.push(
      ...buildPlateShapes(
        [plateText],
        { x, y: y + radius * NAME_OFFSET_RATIO },
        nameFontSize,
        getPlateColors(paletteName),
      ),
    );
  }
  return shapes;
}
