import { isRecord } from './content';
import type { DocumentSummary } from './summary';
import type { ClubDocument, DocumentType } from './types';

// These guards run on thousands of stored records, so they check only the
// fields whose absence would crash a screen. The server validates the rest.

interface RequiredFields {
  strings: string[];
  arrays: string[];
}

const REQUIRED_FIELDS: Record<DocumentType, RequiredFields> = {
  exercise: {
    strings: ['title', 'sport', 'description'],
    arrays: ['tags', 'objectives'],
  },
  session: { strings: ['title', 'sport', 'date'], arrays: ['exerciseIds'] },
  matchSetup: {
    strings: ['opponent', 'sport', 'date'],
    arrays: ['starters', 'subs'],
  },
  event: { strings: ['title', 'type', 'start', 'end'], arrays: [] },
  note: { strings: ['title', 'body'], arrays: [] },
  team: { strings: ['name', 'sport'], arrays: ['players'] },
};

export const DOCUMENT_TYPES = Object.keys(REQUIRED_FIELDS) as DocumentType[];

export function isDocumentSummary(value: unknown): value is DocumentSummary {
  if (
    !isRecord(value) ||
    typeof value.id !== 'string' ||
    typeof value.clubId !== 'string' ||
    typeof value.version !== 'number' ||
    typeof value.updatedAt !== 'string'
  ) {
    return false;
  }
  const type = DOCUMENT_TYPES.find(name => name === value.documentType);
  return (
    type !== undefined &&
    REQUIRED_FIELDS[type].strings.every(
      key => typeof value[key] === 'string',
    ) &&
    REQUIRED_FIELDS[type].arrays.every(key => Array.isArray(value[key]))
  );
}

function isFrame(value: unknown): boolean {
  return isRecord(value) && Array.isArray(value.items);
}

export function isClubDocument(value: unknown): value is ClubDocument {
  if (!isDocumentSummary(value)) {
    return false;
  }
  switch (value.documentType) {
    case 'exercise':
      return (
        'frames' in value &&
        Array.isArray(value.frames) &&
        value.frames.every(isFrame)
      );
    case 'matchSetup':
      return 'formationFrame' in value && isFrame(value.formationFrame);
    default:
      return true;
  }
}
