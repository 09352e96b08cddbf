import type { AxiosInstance } from 'axios';
import { readBody } from './client';
import { isSyncPage, isWriteResult } from './responseGuards';
import type { Schemas, SyncPage, WriteResult } from './types';

export function createDocumentsApi(client: AxiosInstance) {
  return {
    put: (document: Schemas['ClubDocument'], idempotencyKey: string) =>
      readBody<WriteResult>(
        client.put(`/docs/${document.documentType}/${document.id}`, document, {
          headers: { 'Idempotency-Key': idempotencyKey },
          isExpectedBody: isWriteResult,
        }),
      ),
    pull: (since?: string) =>
      readBody<SyncPage>(
        client.get('/sync', { params: { since }, isExpectedBody: isSyncPage }),
      ),
  };
}
