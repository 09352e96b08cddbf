import { formatIntervals } from '../domain/session/entryText';
import { getIntervalTiming } from '../domain/session/resolveSession';
import { formatClock, formatMinutes } from '../domain/time';
import type { PrintedEntry } from './detailedSession';
import { renderDiagram, renderGrid } from './diagrams';
import { formatIntensity } from './exerciseParts';
import { html, type Html } from './html';
import { joinDetails } from './page';

/** Two columns, so that the sheet folds down its middle without creasing a diagram. */
const COLUMN_COUNT = 2;

export const COMPACT_STYLES = `
body { font-size: 10px; line-height: 1.3; }
h1 { font-size: 19px; }
h2 { font-size: 12px; margin: 1px 0 2px; }
.section { margin-top: 8px; }
.cards { table-layout: fixed; border-bottom: 1px solid #D5D8DF; }
.cards > * { padding: 6px 8px 6px 0; }
.cards > * + * { padding: 6px 0 6px 8px; border-left: 1px dashed #B8BEC9; }
.card-diagram { width: 44%; padding-right: 8px; }
.excerpt { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden; margin-top: 2px; }
`;

function renderCard(printedEntry: PrintedEntry): Html {
  const { entry, exercise, exerciseNumber, title } = printedEntry;
  const timing = exercise && formatIntervals(getIntervalTiming(printedEntry));
  const intensity = exercise && formatIntensity(exercise);
  const excerpt =
    exercise && (joinDetails(exercise.objectives) || exercise.description);
  return html`<div>
    <div class="row">
      ${exercise && html`<div class="card-diagram">${renderDiagram(exercise)}</div>`}
      <div>
        <p>
          <span class="secondary">${formatClock(printedEntry.startMin)} ·</span>
          <b>${formatMinutes(printedEntry.durationMin)}</b>
          ${intensity && html`<span class="secondary">· ${intensity}</span>`}
        </p>
        <h2>${exercise && `${exerciseNumber}. `}<bdi>${title}</bdi></h2>
        <p class="secondary">${timing}</p>
        ${entry.note ? html`<p><i>${entry.note}</i></p>` : html`<p class="excerpt">${excerpt}</p>`}
      </div>
    </div>
  </div>`;
}

/** A small card for each entry: its first frame, its timing, and its note or objectives. */
export function renderCompactEntries(entries: readonly PrintedEntry[]): Html[] {
  return renderGrid(entries.map(renderCard), COLUMN_COUNT, 'cards');
}
