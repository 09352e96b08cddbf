import type { Exercise } from '../domain/documents/types';
import { MAX_INTENSITY } from '../domain/exercise/intensity';
import { formatIntervals } from '../domain/session/entryText';
import {
  getIntervalTiming,
  type ResolvedEntry,
} from '../domain/session/resolveSession';
import { formatClock, formatMinutes } from '../domain/time';
import {
  EXERCISE_STYLES,
  formatExerciseFacts,
  formatIntensity,
  renderExerciseContent,
} from './exerciseParts';
import { html, type Html, type HtmlValue } from './html';

export type PrintedEntry = ResolvedEntry<Exercise> & {
  /** The position among the session's exercises, from 1. Other entries have none. */
  exerciseNumber?: number;
};

export const DETAILED_STYLES = `${EXERCISE_STYLES}
.schedule th { padding: 0 14px 4px 0; text-align: left; white-space: nowrap; }
.schedule td { padding: 4px 14px 4px 0; border-top: 1px solid #D5D8DF; vertical-align: top; }
.schedule .short { width: 1%; white-space: nowrap; }
.schedule .end { padding-right: 0; padding-left: 14px; text-align: right; }
.meter { display: inline-block; width: 40px; height: 7px; margin-right: 6px; border: 1px solid #0E1734; border-radius: 2px; }
.meter i { display: block; height: 100%; background: #0E1734; }
.exercise { padding-top: 22px; }
.figure h2 { color: #0E1734; text-align: right; }
.exercise-heading { padding-top: 8px; border-top: 1.5px solid #0E1734; }
.number { width: 34px; }
.number b { display: block; width: 26px; border: 1.5px solid #0E1734; border-radius: 13px; font-size: 13px; line-height: 23px; text-align: center; }
.entry-note { margin-top: 8px; padding: 4px 8px; border-left: 3px solid #0E1734; background: #F1F3F5; }
`;

function renderIntensityMeter(exercise: Exercise | undefined): HtmlValue {
  if (exercise?.intensity === undefined) {
    return undefined;
  }
  const percent = (100 * exercise.intensity) / MAX_INTENSITY;
  const meter = html`<span class="meter"
    ><i style="width:${percent}%"></i
  ></span>`;
  return [meter, formatIntensity(exercise)];
}

function renderScheduleRow(printedEntry: PrintedEntry): Html {
  const { entry, exercise, exerciseNumber, title } = printedEntry;
  const timing = getIntervalTiming(printedEntry);
  const name = exercise
    ? html`<b>${exerciseNumber}. <bdi>${title}</bdi></b>`
    : html`<p><i>${title}</i></p>
        <p class="prose secondary">${entry.note}</p>`;
  return html`<tr>
    <td class="short secondary">${formatClock(printedEntry.startMin)}</td>
    <td>${name}</td>
    <td class="short secondary">${exercise && formatIntervals(timing)}</td>
    <td class="short secondary">${renderIntensityMeter(exercise)}</td>
    <td class="short end secondary">${printedEntry.plannedLoad || ''}</td>
    <td class="short end"><b>${formatMinutes(printedEntry.durationMin)}</b></td>
  </tr>`;
}

/** The running order, one row for each entry. */
export function renderSchedule(entries: readonly PrintedEntry[]): Html {
  return html`<table class="schedule section">
    <tr class="overline">
      <th>Start</th>
      <th>Running order</th>
      <th>Series × reps</th>
      <th>Intensity</th>
      <th class="end">Planned load</th>
      <th class="end">Time</th>
    </tr>
    ${entries.map(renderScheduleRow)}
  </table>`;
}

/** One exercise in full, kept on one page. Other entries appear in the schedule only. */
export function renderDetailedEntry(printedEntry: PrintedEntry): HtmlValue {
  const { entry, exercise, startMin, durationMin } = printedEntry;
  if (!exercise) {
    return undefined;
  }
  const facts = formatExerciseFacts(exercise, getIntervalTiming(printedEntry));
  const timeRange = `${formatClock(startMin)} to ${formatClock(startMin + durationMin)}`;
  return html`<section class="exercise keep">
    <div class="row exercise-heading">
      <div class="number"><b>${printedEntry.exerciseNumber}</b></div>
      <div>
        <h2>${exercise.title}</h2>
        <p class="secondary">${facts}</p>
      </div>
      <div class="figure secondary">
        <h2>${formatMinutes(durationMin)}</h2>
        ${timeRange}
      </div>
    </div>
    ${entry.note && html`<p class="entry-note prose">${entry.note}</p>`}
    ${renderExerciseContent(exercise)}
  </section>`;
}
