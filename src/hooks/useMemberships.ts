import { shallowEqual } from 'react-redux';
import type { Membership } from '../domain/documents/types';
import { selectActiveClub } from '../store/selectors/account';
import { useAppSelector } from './useDataLayer';

/** The members and pending invites of `clubId`, by default the active club. */
export function useMemberships(clubId?: string): Membership[] {
  return useAppSelector((state, persistence) => {
    const id = clubId ?? selectActiveClub(state, persistence)?.id;
    return state.account.memberships.filter(item => item.clubId === id);
  }, shallowEqual);
}
