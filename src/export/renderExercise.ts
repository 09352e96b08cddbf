import type { Exercise } from '../domain/documents/types';
import { KIND_LABELS } from '../domain/exercise/createExercise';
import { getIntervalTiming } from '../domain/session/resolveSession';
import { SPORT_LABELS } from '../domain/sports';
import { formatMinutes } from '../domain/time';
import { renderDiagram, renderFrameGrid, renderLegend } from './diagrams';
import {
  EXERCISE_STYLES,
  formatExerciseFacts,
  getFrameColumnCount,
  renderExerciseContent,
  renderObjectives,
} from './exerciseParts';
import { createFileName } from './fileName';
import { html, type Html } from './html';
import {
  renderPage,
  type PdfLayout,
  type PrintContext,
  type Printout,
} from './page';

/** An exercise that has the page to itself fits this many frames in two columns. */
const MAX_LARGE_FRAME_COUNT = 4;

/** A card of half the page's width, with a dashed line to cut along. */
const COMPACT_STYLES = `
body { width: 56%; padding: 14px; border: 1px dashed #8A93A1; font-size: 10.5px; }
h1 { font-size: 17px; }
.section, body > .diagram { margin-top: 8px; }
`;

function renderCompactContent(exercise: Exercise): Html {
  const frameCount = exercise.frames.length;
  const diagrams =
    frameCount > 1
      ? renderFrameGrid(exercise, getFrameColumnCount(frameCount))
      : renderDiagram(exercise);
  return html`${diagrams}${renderLegend(exercise)}${renderObjectives(exercise)}`;
}

export function renderExercisePrintout(
  exercise: Exercise,
  layout: PdfLayout,
  context: PrintContext,
): Printout {
  const isCompact = layout === 'compact';
  const frameCount = exercise.frames.length;
  const timing = getIntervalTiming({ exercise });
  const page = {
    title: exercise.title,
    kindLabel: KIND_LABELS[exercise.kind],
    details: [
      SPORT_LABELS[exercise.sport],
      formatExerciseFacts(exercise, timing),
    ],
    figures: [{ value: formatMinutes(exercise.durationMin), label: 'Total' }],
    styles: EXERCISE_STYLES + (isCompact ? COMPACT_STYLES : ''),
    body: isCompact
      ? renderCompactContent(exercise)
      : renderExerciseContent(
          exercise,
          frameCount <= MAX_LARGE_FRAME_COUNT ? 2 : undefined,
        ),
  };
  return {
    html: renderPage(page, context),
    fileName: createFileName(exercise.title),
  };
}
