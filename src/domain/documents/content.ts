import type { ClubDocument, MetadataKey } from './types';

/** Strips the metadata, for example to duplicate a document. */
export function getContent<Document extends ClubDocument>(
  document: Document,
): Omit<Document, MetadataKey> {
  const {
    id: _id,
    documentType: _documentType,
    clubId: _clubId,
    version: _version,
    updatedAt: _updatedAt,
    deleted: _deleted,
    authorId: _authorId,
    conflictSourceId: _conflictSourceId,
    ...content
  } = document;
  return content;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values. An undefined property equals an absent one. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second) {
    return true;
  }
  if (!isRecord(first) || !isRecord(second)) {
    return false;
  }
  return (
    Object.keys(first).every(key => isDeepEqual(first[key], second[key])) &&
    Object.keys(second).every(key => key in first || second[key] === undefined)
  );
}

export function hasEqualContent(
  first: ClubDocument,
  second: ClubDocument,
): boolean {
  return isDeepEqual(getContent(first), getContent(second));
}
