import type { Board } from '../domain/documents/types';
import {
  buildBoardDrawing,
  type BoardDrawingOptions,
} from '../domain/shapes/boardDrawing';
import { buildLegendLineShapes } from '../domain/shapes/iconShapes';
import { getLineLabel, listUsedLineStyles } from '../domain/shapes/notation';
import { NAVY } from '../domain/shapes/palette';
import { getSurfaceKind } from '../domain/surfaces/geometry';
import { html, renderDrawing, type Html, type HtmlValue } from './html';

const LEGEND_SAMPLE_SIZE = { width: 34, height: 14 };
const DEFAULT_ASPECT_RATIO = 1.5;
/** Frames in a single row of three are narrow, and have the room to be taller. */
const SINGLE_ROW_ASPECT_RATIO = 1.1;
/** The width at which tokens are drawn in a good proportion. CSS scales the result. */
const DIAGRAM_WIDTH = 330;

export const DIAGRAM_STYLES = `
.frames { table-layout: fixed; margin-top: 8px; }
.frames > * { position: relative; padding: 0 4px; }
.frame-number { position: absolute; top: 0; left: 4px; padding: 0 5px; border-radius: 5px 0; font-size: 9px; color: #FFF; background: #4B5464; }
.frames-grid { margin: 0 -4px; }
figcaption { margin-top: 2px; font-size: 10px; line-height: 1.3; }
.legend { font-size: 9.5px; }
.legend span { display: inline-block; margin: 4px 10px 0 0; white-space: nowrap; }
.legend svg { vertical-align: middle; margin-right: 3px; }
`;

export function renderDiagram(
  board: Board,
  options: Omit<BoardDrawingOptions, 'paletteName'> = {},
  aspectRatio = DEFAULT_ASPECT_RATIO,
): Html {
  const size = {
    width: DIAGRAM_WIDTH,
    height: Math.round(DIAGRAM_WIDTH / aspectRatio),
  };
  const drawing = buildBoardDrawing(board, size, {
    ...options,
    paletteName: 'print',
  });
  return html`<div class="diagram">${renderDrawing(drawing)}</div>`;
}

/** Splits `cells` into rows of `columnCount` equal columns. A page can break only between rows. */
export function renderGrid(
  cells: readonly Html[],
  columnCount: number,
  rowClass: string,
): Html[] {
  const rowCount = Math.ceil(cells.length / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const rowCells = Array.from(
      { length: columnCount },
      (__, columnIndex) =>
        cells[rowIndex * columnCount + columnIndex] ?? html`<div></div>`,
    );
    return html`<div class="row keep ${rowClass}">${rowCells}</div>`;
  });
}

/** Every frame of `board`, numbered and with its note. */
export function renderFrameGrid(board: Board, columnCount: number): Html {
  const isSingleRow = columnCount === 3 && board.frames.length === 3;
  const aspectRatio = isSingleRow ? SINGLE_ROW_ASPECT_RATIO : undefined;
  const figures = board.frames.map(
    ({ note }, frameIndex) =>
      html`<figure>
        ${renderDiagram(board, { frameIndex, crop: 'board' }, aspectRatio)}
        <b class="frame-number">${frameIndex + 1}</b>
        <figcaption>${note}</figcaption>
      </figure>`,
  );
  return html`<div class="frames-grid">
    ${renderGrid(figures, columnCount, 'frames')}
  </div>`;
}

/** What each line on `board` means in its sport. */
export function renderLegend(board: Board): HtmlValue {
  const kind = getSurfaceKind(board.sport, board.surface);
  const items = board.frames.flatMap(frame => frame.items);
  const samples = listUsedLineStyles(items).map(lineStyle => {
    const size = LEGEND_SAMPLE_SIZE;
    const shapes = buildLegendLineShapes(kind, lineStyle, size, NAVY);
    const label = getLineLabel(kind, lineStyle);
    return html`<span>${renderDrawing({ size, shapes })}${label}</span>`;
  });
  return (
    samples.length > 0 && html`<div class="legend secondary">${samples}</div>`
  );
}
