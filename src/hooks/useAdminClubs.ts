import { shallowEqual } from 'react-redux';
import { isSoleAdmin } from '../domain/club/staff';
import type { Club } from '../domain/documents/types';
import { selectRole } from '../store/selectors/account';
import { useAppSelector } from './useDataLayer';

export function useAdminClubs(): Club[] {
  return useAppSelector(
    state =>
      state.account.clubs.filter(({ id }) => selectRole(state, id) === 'admin'),
    shallowEqual,
  );
}

/** The clubs that would have no admin without the user. */
export function useSoleAdminClubs(): Club[] {
  return useAppSelector(
    ({ account, session }) =>
      account.clubs.filter(club =>
        isSoleAdmin(
          account.memberships.filter(({ clubId }) => clubId === club.id),
          session.userId,
        ),
      ),
    shallowEqual,
  );
}
