import type { Club } from '../domain/documents/types';
import { PREFERENCES } from '../store/preferences';
import { selectActiveClub } from '../store/selectors/account';
import { useAppSelector } from './useDataLayer';
import { useSetPersistedValue } from './usePersistedValue';

/** The club that lists show and new documents join. Undefined without a club. */
export function useActiveClub(): Club | undefined {
  return useAppSelector(selectActiveClub);
}

export function useSetActiveClub(): (clubId: string) => void {
  return useSetPersistedValue(PREFERENCES.activeClubId);
}
