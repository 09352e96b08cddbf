import type { Point } from '../surfaces/geometry';
import type { Size } from '../surfaces/viewport';
import { truncateText } from '../text';
import type { PlateColors } from './palette';
import { formatRoundedRectangle, roundCoordinate } from './pathData';
import type { Shape, TextShape } from './types';

/** Smaller text cannot be read, so thumbnails leave it out. */
export const MIN_FONT_SIZE = 4.5;

const LINE_HEIGHT_RATIO = 1.25;
const FIRST_WIDE_CODE_POINT = 0x2e80;

function estimateCharacterWidth(character: string): number {
  if ((character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT) {
    return 1.1;
  }
  if (/[ .,:;'!|ijlItfr-]/.test(character)) {
    return 0.33;
  }
  if (/[mwMW@%]/.test(character)) {
    return 0.92;
  }
  return character === character.toLowerCase() ? 0.59 : 0.72;
}

/** An estimate for a bold sans-serif, since shapes are built without a text engine. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Array.from(text).reduce(
    (width, character) => width + estimateCharacterWidth(character) * fontSize,
    0,
  );
}

/** Shortens `text` to `maxLength`, ending in an ellipsis. */
export function ellipsize(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${truncateText(text, maxLength - 1).trimEnd()}…`
    : text;
}

/** Breaks `text` at spaces, and inside a word that is longer than `maxLength`. */
export function wrapText(text: string, maxLength: number): string[] {
  const words = text.match(new RegExp(`\\S{1,${maxLength}}`, 'gu')) ?? [];
  const lines: string[] = [];
  for (const word of words) {
    const lastLine = lines[lines.length - 1];
    if (lastLine && lastLine.length + word.length < maxLength) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

export function buildCenteredText(
  text: string,
  center: Point,
  fontSize: number,
  fill: string,
): TextShape {
  return {
    kind: 'text',
    x: roundCoordinate(center.x),
    y: roundCoordinate(center.y + fontSize * 0.35),
    text,
    fontSize: roundCoordinate(fontSize),
    fill,
  };
}

export function measurePlate(lines: readonly string[], fontSize: number): Size {
  const widths = lines.map(line => estimateTextWidth(line, fontSize));
  return {
    width: Math.max(0, ...widths) + fontSize * 1.1,
    height: fontSize * (lines.length * LINE_HEIGHT_RATIO + 0.4),
  };
}

/** Lines of text on a rounded plate, which keeps them legible over any marking. */
export function buildPlateShapes(
  lines: readonly string[],
  center: Point,
  fontSize: number,
  colors: PlateColors,
): Shape[] {
  const { width, height } = measurePlate(lines, fontSize);
  const plate: Shape = {
    kind: 'path',
    d: formatRoundedRectangle(center, width, height, fontSize * 0.45),
    fill: colors.fill,
    stroke: colors.border,
    strokeWidth: 0.6,
  };
  if (fontSize < MIN_FONT_SIZE) {
    return [plate];
  }
  const texts = lines.map((line, index) => {
    const rowOffset = index - (lines.length - 1) / 2;
    const y = center.y + rowOffset * fontSize * LINE_HEIGHT_RATIO;
    return buildCenteredText(line, { x: center.x, y }, fontSize, colors.text);
  });
  return [plate, ...texts];
}
