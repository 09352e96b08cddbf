import type { Club } from '../domain/documents/types';
import { useAppSelector } from './useDataLayer';

/** Every club of which the user is an active member. */
export function useClubs(): Club[] {
  return useAppSelector(state => state.account.clubs);
}
