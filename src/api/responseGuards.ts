import { isRecord } from '../domain/documents/content';
import { isClubDocument } from '../domain/documents/guards';

export function isAuthResponse(body: unknown): boolean {
  return (
    isRecord(body) &&
    typeof body.accessToken === 'string' &&
    typeof body.refreshToken === 'string' &&
    isRecord(body.user)
  );
}

export function isWriteResult(body: unknown): boolean {
  return (
    isRecord(body) &&
    (body.outcome === 'stored' || body.outcome === 'superseded') &&
    isClubDocument(body.document)
  );
}

export function isSyncPage(body: unknown): boolean {
  return (
    isRecord(body) &&
    typeof body.cursor === 'string' &&
    typeof body.serverTime === 'string' &&
    isRecord(body.user) &&
    Array.isArray(body.clubs) &&
    Array.isArray(body.memberships) &&
    Array.isArray(body.documents)
  );
}
