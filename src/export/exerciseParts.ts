import type { Exercise } from '../domain/documents/types';
import { getIntensityLabel, MAX_INTENSITY } from '../domain/exercise/intensity';
import type { ExerciseTiming } from '../domain/exercise/timing';
import { countEquipment, formatEquipment } from '../domain/session/equipment';
import { formatIntervals } from '../domain/session/entryText';
import { formatCount } from '../domain/text';
import {
  DIAGRAM_STYLES,
  renderDiagram,
  renderFrameGrid,
  renderLegend,
} from './diagrams';
import { html, type Html, type HtmlValue } from './html';
import { joinDetails, renderTextSection } from './page';

export const EXERCISE_STYLES = `${DIAGRAM_STYLES}
.columns { table-layout: fixed; }
.columns > * + * { padding-left: 14px; }
.columns .section { margin-top: 8px; }
.equipment { padding-top: 4px; font-size: 10px; text-align: right; }
.columns .diagram { margin-top: 8px; }
`;

/** More frames get smaller diagrams, so that 30 of them still fit on one page. */
export function getFrameColumnCount(frameCount: number): number {
  if (frameCount <= 2 || frameCount === 4) {
    return 2;
  }
  return Math.max(3, Math.ceil(Math.sqrt(frameCount)));
}

export function formatIntensity({ intensity }: Exercise): string | undefined {
  return intensity === undefined
    ? undefined
    : `${getIntensityLabel(intensity)} ${intensity}/${MAX_INTENSITY}`;
}

/** Formats "3 × 4 · 30 s work · 15 s rest · Hard 7/10 · 6 players". */
export function formatExerciseFacts(
  exercise: Exercise,
  timing: ExerciseTiming | undefined,
): string {
  return joinDetails([
    formatIntervals(timing),
    formatIntensity(exercise),
    exercise.playerCount > 0 && formatCount(exercise.playerCount, 'player'),
  ]);
}

export function formatEquipmentList(exercises: readonly Exercise[]): string {
  return joinDetails(countEquipment(exercises).map(formatEquipment));
}

export function renderObjectives({ objectives }: Exercise): HtmlValue {
  return (
    objectives.length > 0 &&
    html`<div class="section">
      <h3>Objectives</h3>
      <ul>
        ${objectives.map(objective => html`<li>${objective}</li>`)}
      </ul>
    </div>`
  );
}

function renderColumns(...columns: HtmlValue[][]): Html {
  const cells = columns
    .filter(column => column.some(Boolean))
    .map(column => html`<div>${column}</div>`);
  return html`<div class="row columns">${cells}</div>`;
}

/** The diagrams, objectives, description and equipment of `exercise`. */
export function renderExerciseContent(
  exercise: Exercise,
  columnCount = getFrameColumnCount(exercise.frames.length),
): Html {
  const { frames } = exercise;
  const objectives = renderObjectives(exercise);
  const description = renderTextSection('Description', exercise.description);
  const equipmentList = formatEquipmentList([exercise]);
  if (frames.length > 1) {
    return html`${renderFrameGrid(exercise, columnCount)}
      <div class="row">
        <div>${renderLegend(exercise)}</div>
        ${equipmentList && html`<p class="equipment"><span class="overline">Equipment</span> ${equipmentList}</p>`}
      </div>
      ${renderColumns([description], [objectives])}`;
  }
  const [frame] = frames;
  const diagram =
    frame &&
    html`<figure>
      ${renderDiagram(exercise)}
      <figcaption>${frame.note}</figcaption>
      ${renderLegend(exercise)}
    </figure>`;
  const equipment = renderTextSection('Equipment', equipmentList);
  const texts = html`${description}${objectives}${equipment}`;
  return renderColumns([diagram], [texts]);
}
