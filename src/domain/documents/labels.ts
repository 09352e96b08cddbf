import type { DocumentSummary } from './summary';
import type { ClubDocument, DocumentType } from './types';

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  exercise: 'Exercise',
  session: 'Session',
  matchSetup: 'Match day',
  event: 'Event',
  note: 'Note',
  team: 'Team',
};

export function getDocumentTitle(
  document: ClubDocument | DocumentSummary,
): string {
  switch (document.documentType) {
    case 'matchSetup':
      return document.opponent;
    case 'team':
      return document.name;
    case 'note':
      return document.title || 'Untitled note';
    default:
      return document.title;
  }
}
