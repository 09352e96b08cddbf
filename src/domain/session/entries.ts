import type { SessionEntry, TrainingSession } from '../documents/types';

export const MAX_ENTRY_COUNT = 50;
export const MAX_ENTRY_NOTE_LENGTH = 500;
export const MAX_ENTRY_DURATION_MIN = 600;
export const SESSION_FULL_MESSAGE = `A session can have up to ${MAX_ENTRY_COUNT} exercises and breaks.`;

export type SessionOrder = Pick<TrainingSession, 'exerciseIds' | 'entries'>;
export type EntryFields = Omit<SessionEntry, 'id'>;

/** Returns the entries of `session`. A session with only `exerciseIds` has one entry for each. */
export function getEntries(session: SessionOrder): SessionEntry[] {
  return (
    session.entries ??
    session.exerciseIds.map((exerciseId, index) => ({
      id: String(index + 1),
      exerciseId,
    }))
  );
}

/** Replaces the entries, and keeps `exerciseIds` in step with them. */
function setEntries<Session extends SessionOrder>(
  session: Session,
  entries: SessionEntry[],
): Session {
  const exerciseIds = entries.flatMap(entry => entry.exerciseId ?? []);
  return { ...session, entries, exerciseIds };
}

function createEntryId(entries: readonly SessionEntry[]): string {
  const usedIds = new Set(entries.map(entry => entry.id));
  let candidate = entries.length + 1;
  while (usedIds.has(String(candidate))) {
    candidate += 1;
  }
  return String(candidate);
}

export function countFreeEntries(session: SessionOrder): number {
  return MAX_ENTRY_COUNT - getEntries(session).length;
}

/** Inserts entries at `index`, by default at the end. Callers check `countFreeEntries` first. */
export function insertEntries<Session extends SessionOrder>(
  session: Session,
  additions: readonly EntryFields[],
  index = getEntries(session).length,
): Session {
  const entries = [...getEntries(session)];
  const entryCount = entries.length + additions.length;
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new RangeError(
      `entry count ${entryCount} exceeds MAX_ENTRY_COUNT ${MAX_ENTRY_COUNT}`,
    );
  }
  additions.forEach((fields, offset) => {
    const entry = { ...fields, id: createEntryId(entries) };
    entries.splice(index + offset, 0, entry);
  });
  return setEntries(session, entries);
}

export function addExercises<Session extends SessionOrder>(
  session: Session,
  exerciseIds: readonly string[],
): Session {
  return insertEntries(
    session,
    exerciseIds.map(exerciseId => ({ exerciseId })),
  );
}

/** Changes the given fields of one entry. A field set to undefined is cleared. */
export function updateEntry<Session extends SessionOrder>(
  session: Session,
  entryId: string,
  changes: EntryFields,
): Session {
  return setEntries(
    session,
    getEntries(session).map(entry =>
      entry.id === entryId ? { ...entry, ...changes } : entry,
    ),
  );
}

export function removeEntry<Session extends SessionOrder>(
  session: Session,
  entryId: string,
): Session {
  return setEntries(
    session,
    getEntries(session).filter(entry => entry.id !== entryId),
  );
}

export function moveEntry<Session extends SessionOrder>(
  session: Session,
  fromIndex: number,
  toIndex: number,
): Session {
  const entries = [...getEntries(session)];
  entries.splice(toIndex, 0, ...entries.splice(fromIndex, 1));
  return setEntries(session, entries);
}
