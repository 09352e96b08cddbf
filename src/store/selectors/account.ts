import type { Club, Role } from '../../domain/documents/types';
import type { Persistence } from '../persistence/Persistence';
import { PREFERENCES } from '../preferences';
import type { RootState } from '../rootReducer';
import { readPersistedValue } from '../thunks/persistedValues';

export type AuthStatus =
  'signedOut' | 'needsOnboarding' | 'downloading' | 'noClub' | 'ready';

export function selectAuthStatus({ session, account }: RootState): AuthStatus {
  if (session.userId === undefined) {
    return 'signedOut';
  }
  if (account.user?.displayName === '') {
    return 'needsOnboarding';
  }
  if (!account.hasDownloaded) {
    return 'downloading';
  }
  return account.clubs.length === 0 ? 'noClub' : 'ready';
}

export function selectClub(
  state: RootState,
  clubId: string | undefined,
): Club | undefined {
  return state.account.clubs.find(club => club.id === clubId);
}

export function selectActiveClub(
  state: RootState,
  persistence: Persistence,
): Club | undefined {
  const clubId = readPersistedValue(persistence, PREFERENCES.activeClubId);
  return selectClub(state, clubId) ?? state.account.clubs[0];
}

export function selectRole(
  { account, session }: RootState,
  clubId: string | undefined,
): Role | undefined {
  return account.memberships.find(
    membership =>
      membership.clubId === clubId &&
      membership.userId === session.userId &&
      membership.status === 'active',
  )?.role;
}
