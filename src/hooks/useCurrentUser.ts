import type { User } from '../domain/documents/types';
import { useAppSelector } from './useDataLayer';

/** Undefined while signed out. */
export function useCurrentUser(): User | undefined {
  return useAppSelector(state => state.account.user);
}
