import { v4 as createUuid } from 'uuid';
import type { WriteResult } from '../../src/api/types';
import { hasEqualContent } from '../../src/domain/documents/content';
import type { ClubDocument } from '../../src/domain/documents/types';
import type { Database } from './Database';

let lastVersion = 0;

function storeDocument(database: Database, document: ClubDocument) {
  lastVersion = Math.max(database.getTimeMs() * 1000, lastVersion + 1);
  const storedDocument = { ...document, version: lastVersion };
  database.documents.set(document.id, storedDocument);
  return storedDocument;
}

function storeConflictCopy(database: Database, loser: ClubDocument) {
  const id = createUuid();
  return storeDocument(database, { ...loser, id, conflictSourceId: loser.id });
}

/** The write rule: the later of two concurrent edits wins, and both are kept. */
export function writeDocument(
  database: Database,
  userId: string,
  request: ClubDocument,
): WriteResult {
  const stored = database.documents.get(request.id);
  const updatedMs = Math.min(
    Date.parse(request.updatedAt),
    database.getTimeMs(),
  );
  const write: ClubDocument = {
    ...request,
    updatedAt: new Date(updatedMs).toISOString(),
    authorId: stored?.authorId ?? userId,
    conflictSourceId: request.conflictSourceId && stored?.conflictSourceId,
  };
  if (!stored || stored.version === write.version) {
    return { outcome: 'stored', document: storeDocument(database, write) };
  }

  const isContentEqual = hasEqualContent(stored, write);
  if (updatedMs > Date.parse(stored.updatedAt)) {
    return {
      outcome: 'stored',
      conflictCopy: isContentEqual
        ? undefined
        : storeConflictCopy(database, stored),
      document: storeDocument(database, write),
    };
  }
  const isEqual = isContentEqual && stored.deleted === write.deleted;
  return {
    outcome: isEqual ? 'stored' : 'superseded',
    document: stored,
    conflictCopy: isContentEqual
      ? undefined
      : storeConflictCopy(database, { ...write, authorId: userId }),
  };
}
