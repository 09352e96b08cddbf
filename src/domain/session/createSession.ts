import type { DocumentContent } from '../documents/types';
import type { DateKey } from '../time';

export const MAX_SESSION_NOTES_LENGTH = 5000;

export type SessionContent = DocumentContent<'session'>;

/** Returns the content of a new, empty session. */
export function createSession(
  fields: Pick<SessionContent, 'sport' | 'date'> & Partial<SessionContent>,
): SessionContent {
  return { title: '', team: '', notes: '', exerciseIds: [], ...fields };
}

/** Returns the content for a duplicate of `session` on `date`, without the original's metadata. */
export function copySessionToDate(
  { sport, title, team, teamId, exerciseIds, entries, notes }: SessionContent,
  date: DateKey,
): SessionContent {
  return { sport, title, date, team, teamId, exerciseIds, entries, notes };
}
