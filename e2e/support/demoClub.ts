import { buildDemoDocuments } from '../../dev/demo/buildDemoDocuments';
import type { DocumentType } from '../../src/domain/documents/types';
import type { Coach } from './Coach';

/** Saves the demo club's documents of the given types in the coach's club, and returns them. */
export async function saveDemoDocuments(coach: Coach, types: DocumentType[]) {
  const documents = buildDemoDocuments(coach.club.id).filter(document =>
    types.includes(document.documentType),
  );
  return Promise.all(documents.map(document => coach.saveDocument(document)));
}
