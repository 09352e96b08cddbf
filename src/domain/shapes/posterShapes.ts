import type { BoardItem } from '../documents/types';
import type { Viewport } from '../surfaces/viewport';
import { buildFrameShapes } from './frameShapes';
import { NAVY, WHITE } from './palette';
import { formatRoundedRectangle } from './pathData';
import { buildCenteredText, wrapText } from './textShapes';
import type { Drawing, Shape } from './types';

const TITLE_STYLE = { fontSize: 17, color: WHITE };
const DETAIL_STYLE = { fontSize: 12, color: '#B9C2D6' };
const LINE_HEIGHT_RATIO = 1.4;
const AVERAGE_CHARACTER_RATIO = 0.6;
const CAPTION_PADDING = 12;

/** A frame above a navy caption, to be shared as an image. The caption grows to hold its text. */
export function buildPoster(
  viewport: Viewport,
  items: readonly BoardItem[],
  title: string,
  details: readonly string[] = [],
): Drawing {
  const { width, height } = viewport;
  const paragraphs = [
    { text: title, ...TITLE_STYLE },
    ...details.map(text => ({ text, ...DETAIL_STYLE })),
  ];
  const texts: Shape[] = [];
  let bottom = height + CAPTION_PADDING;
  for (const { text, fontSize, color } of paragraphs) {
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    const maxLength = Math.floor(
      (width - 2 * CAPTION_PADDING) / (fontSize * AVERAGE_CHARACTER_RATIO),
    );
    for (const line of wrapText(text, maxLength)) {
      const center = { x: width / 2, y: bottom + lineHeight / 2 };
      texts.push(buildCenteredText(line, center, fontSize, color));
      bottom += lineHeight;
    }
  }
  const captionHeight = Math.ceil(bottom + CAPTION_PADDING - height);
  const captionCenter = { x: width / 2, y: height + captionHeight / 2 };
  return {
    size: { width, height: height + captionHeight },
    shapes: [
      ...buildFrameShapes(viewport, { items }),
      {
        kind: 'path',
        d: formatRoundedRectangle(captionCenter, width, captionHeight, 0),
        fill: NAVY,
      },
      ...texts,
    ],
  };
}
