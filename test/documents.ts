import { randomUUID } from 'node:crypto';
import { getDefaultContent } from '../e2e/support/defaultContent';
import type {
  DocumentOfType,
  DocumentType,
} from '../src/domain/documents/types';

/** A minimal valid document that has never been saved, with `fields` on top. */
export function buildTestDocument<Type extends DocumentType>(
  documentType: Type,
  clubId: string,
  fields: Partial<DocumentOfType<Type>> = {},
): DocumentOfType<Type> {
  return {
    id: randomUUID(),
    documentType,
    clubId,
    version: 0,
    updatedAt: new Date().toISOString(),
    deleted: false,
    ...getDefaultContent()[documentType],
    ...fields,
  } as unknown as DocumentOfType<Type>;
}
