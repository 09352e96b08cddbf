import type { Exercise, TrainingSession } from '../domain/documents/types';
import type { ResolvedSession } from '../domain/session/resolveSession';
import { SPORT_LABELS } from '../domain/sports';
import { formatMinutes } from '../domain/time';
import { COMPACT_STYLES, renderCompactEntries } from './compactSession';
import {
  DETAILED_STYLES,
  renderDetailedEntry,
  renderSchedule,
  type PrintedEntry,
} from './detailedSession';
import { formatEquipmentList } from './exerciseParts';
import { createFileName } from './fileName';
import {
  renderPage,
  renderTextSection,
  type PdfLayout,
  type PrintContext,
  type Printout,
} from './page';

/** Numbers the exercises, and leaves out removed ones, which take no time. */
function listPrintedEntries({
  entries,
}: ResolvedSession<Exercise>): PrintedEntry[] {
  const exerciseEntries = entries.filter(({ kind }) => kind === 'exercise');
  return entries
    .filter(({ kind }) => kind !== 'removed')
    .map(entry =>
      entry.exercise
        ? { ...entry, exerciseNumber: exerciseEntries.indexOf(entry) + 1 }
        : entry,
    );
}

function listFigures(resolved: ResolvedSession) {
  const { totalMin, exerciseCount, plannedLoad } = resolved;
  return [
    { value: formatMinutes(totalMin), label: 'Total' },
    {
      value: exerciseCount,
      label: exerciseCount === 1 ? 'Exercise' : 'Exercises',
    },
    ...(plannedLoad > 0 ? [{ value: plannedLoad, label: 'Planned load' }] : []),
  ];
}

export function renderSessionPrintout(
  session: TrainingSession,
  resolved: ResolvedSession<Exercise>,
  layout: PdfLayout,
  context: PrintContext,
): Printout {
  const entries = listPrintedEntries(resolved);
  const exercises = entries.flatMap(({ exercise }) => exercise ?? []);
  const equipment = renderTextSection(
    'Equipment',
    formatEquipmentList(exercises),
  );
  const notes = renderTextSection('Notes', session.notes);
  const content =
    layout === 'compact'
      ? {
          styles: COMPACT_STYLES,
          body: [renderCompactEntries(entries), equipment, notes],
        }
      : {
          styles: DETAILED_STYLES,
          body: [
            renderSchedule(entries),
            equipment,
            notes,
            entries.map(renderDetailedEntry),
          ],
        };
  const page = {
    ...content,
    title: session.title,
    kindLabel: 'Session plan',
    details: [
      context.formatDate(session.date, 'full'),
      session.team,
      SPORT_LABELS[session.sport],
    ],
    figures: listFigures(resolved),
  };
  return {
    html: renderPage(page, context),
    fileName: createFileName(session.title, session.date),
  };
}
