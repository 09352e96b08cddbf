import { isRecord } from '../../domain/documents/content';
import { isClubDocument } from '../../domain/documents/guards';
import type { Account } from '../slices/account';
import type { PendingMutation } from '../slices/mutationQueue';

export interface Credentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

function hasStrings(value: unknown, ...keys: string[]): boolean {
  return isRecord(value) && keys.every(key => typeof value[key] === 'string');
}

export function isCredentials(value: unknown): value is Credentials {
  return hasStrings(value, 'userId', 'accessToken', 'refreshToken');
}

export function isAccount(value: unknown): value is Account {
  return (
    isRecord(value) &&
    hasStrings(value.user, 'id', 'email', 'displayName', 'defaultSport') &&
    Array.isArray(value.clubs) &&
    value.clubs.every(club => hasStrings(club, 'id', 'name', 'trialEndsAt')) &&
    Array.isArray(value.memberships) &&
    value.memberships.every(item => hasStrings(item, 'clubId', 'role')) &&
    Array.isArray(value.heldClubIds) &&
    typeof value.clockOffsetMs === 'number' &&
    typeof value.hasDownloaded === 'boolean'
  );
}

export function isPendingMutation(value: unknown): value is PendingMutation {
  return (
    isRecord(value) &&
    Number.isSafeInteger(value.sequence) &&
    typeof value.idempotencyKey === 'string' &&
    ['unsent', 'sent', 'rejected'].includes(String(value.state)) &&
    isClubDocument(value.document)
  );
}
