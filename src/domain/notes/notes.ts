import type { NoteSummary } from '../documents/summary';
import type { Note } from '../documents/types';
import { createItemSearch } from '../search';
import { sortByKey } from '../sorting';

export const MAX_NOTE_BODY_LENGTH = 20000;

export type NoteColor = NonNullable<Note['color']>;

export const NOTE_COLOR_LABELS: Record<NoteColor, string> = {
  gray: 'Grey',
  yellow: 'Yellow',
  green: 'Green',
  blue: 'Blue',
  purple: 'Purple',
  pink: 'Pink',
};

export function isNoteEmpty(note: Note): boolean {
  return (
    `${note.title}${note.body}`.trim() === '' &&
    !note.checklist?.length &&
    !note.sketchFrame?.items.length
  );
}

/** Pinned notes first, and the most recently changed first within each group. */
export function sortNotes(notes: readonly NoteSummary[]): NoteSummary[] {
  const recentNotes = sortByKey(notes, note => -Date.parse(note.updatedAt));
  return sortByKey(recentNotes, note => (note.isPinned ? 0 : 1));
}

/** Keeps the notes whose title, text and checklist hold every word of a query. */
export const searchNotes = createItemSearch<NoteSummary>(
  ({ title, body, checklist = [] }) => [
    title,
    body,
    ...checklist.map(item => item.text),
  ],
);
