import { EVENT_TYPE_LABELS } from '../calendar/eventTypes';
import type { DateFormatter } from '../dateFormatter';
import { KIND_LABELS } from '../exercise/createExercise';
import { getIntensityLabel } from '../exercise/intensity';
import { NOTE_COLOR_LABELS } from '../notes/notes';
import { getEntries } from '../session/entries';
import { SPORT_LABELS } from '../sports';
import { formatMinutes } from '../time';
import type { ClubDocument, DocumentType, SessionEntry } from './types';

export interface ComparisonContext extends DateFormatter {
  /** The title of a document that the compared ones link to. */
  getLinkedTitle(type: DocumentType, id: string): string;
}

export interface FieldDifference {
  label: string;
  first: string;
  second: string;
}

type FieldTexts = Record<string, string | undefined>;

function joinWords(...words: (string | number | undefined)[]): string {
  return words.filter(word => word !== undefined && word !== '').join(' ');
}

/** Each field that a coach sees, by its label. Drawings are compared apart. */
function describeFields(
  document: ClubDocument,
  { formatDate, formatTime, getLinkedTitle }: ComparisonContext,
): FieldTexts {
  const describeLink = (type: DocumentType, id: string | undefined) =>
    id && getLinkedTitle(type, id);
  const describeInstant = (instant: string) =>
    `${formatDate(new Date(instant))}, ${formatTime(instant)}`;
  const describeEntry = (entry: SessionEntry, index: number) =>
    joinWords(
      `${index + 1}.`,
      describeLink('exercise', entry.exerciseId) ?? entry.title,
      entry.durationMin && `· ${formatMinutes(entry.durationMin)}`,
      entry.note && `· ${entry.note}`,
    );

  switch (document.documentType) {
    case 'exercise':
      return {
        Title: document.title,
        Category: KIND_LABELS[document.kind],
        Description: document.description,
        Objectives: document.objectives.join('\n'),
        Tags: document.tags.join(', '),
        Players: String(document.playerCount),
        Timing: `${document.series} × ${document.reps} × ${document.workSec} s, rest ${document.restSec} s`,
        Duration: formatMinutes(document.durationMin),
        Intensity: document.intensity
          ? `${document.intensity} · ${getIntensityLabel(document.intensity)}`
          : undefined,
      };
    case 'session':
      return {
        Title: document.title,
        Sport: SPORT_LABELS[document.sport],
        Date: formatDate(document.date, 'full'),
        Team: describeLink('team', document.teamId) ?? document.team,
        Exercises: getEntries(document).map(describeEntry).join('\n'),
        Notes: document.notes,
      };
    case 'matchSetup':
      return {
        Opponent: document.opponent,
        Date: formatDate(document.date, 'full'),
        Team: describeLink('team', document.teamId) ?? document.team,
        Formation: document.formationName,
        Starters: document.starters.join('\n'),
        Substitutes: document.subs.join('\n'),
        Unavailable: String(document.unavailablePlayerIds?.length ?? 0),
        'Set pieces': document.setPieceIds
          ?.map(id => getLinkedTitle('exercise', id))
          .join('\n'),
        Notes: document.notes,
      };
    case 'event':
      return {
        Title: document.title,
        Type: EVENT_TYPE_LABELS[document.type],
        Starts: describeInstant(document.start),
        Ends: describeInstant(document.end),
        Location: document.location,
        Team: describeLink('team', document.teamId) ?? document.team,
        Plan:
          describeLink('session', document.sessionId) ??
          describeLink('matchSetup', document.matchSetupId),
        Notes: document.notes,
      };
    case 'note':
      return {
        Title: document.title,
        Text: document.body,
        Checklist: document.checklist
          ?.map(item => joinWords(item.text, item.isChecked ? '(done)' : ''))
          .join('\n'),
        Colour: document.color && NOTE_COLOR_LABELS[document.color],
        Pinned: document.isPinned ? 'Yes' : 'No',
      };
    case 'team':
      return {
        Name: document.name,
        Sport: SPORT_LABELS[document.sport],
        'Team size': String(document.size),
        Players: document.players
          .map(({ number, name, position }) =>
            joinWords(number, name, position),
          )
          .join('\n'),
      };
  }
}

/** The fields in which two versions of a document differ, as coach's text. */
export function listFieldDifferences(
  first: ClubDocument,
  second: ClubDocument,
  context: ComparisonContext,
): FieldDifference[] {
  const secondTexts = describeFields(second, context);
  return Object.entries(describeFields(first, context))
    .map(([label, text = '']) => ({
      label,
      first: text,
      second: secondTexts[label] ?? '',
    }))
    .filter(field => field.first !== field.second);
}
