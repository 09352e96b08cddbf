import { shallowEqual } from 'react-redux';
import { getClubAccess, type ClubAccess } from '../domain/access/clubAccess';
import {
  selectActiveClub,
  selectClub,
  selectRole,
} from '../store/selectors/account';
import { useAppSelector, useDataLayer } from './useDataLayer';

/**
 * What the user may do in `clubId`, by default the active club, judged by the
 * server's clock. Hide edit controls when `isViewer`, and otherwise pass their
 * actions through `useEditGuard`.
 */
export function useClubAccess(clubId?: string): ClubAccess {
  const { getDeviceTimeMs } = useDataLayer();
  return useAppSelector((state, persistence) => {
    const club = clubId
      ? selectClub(state, clubId)
      : selectActiveClub(state, persistence);
    const nowMs = getDeviceTimeMs() + state.account.clockOffsetMs;
    return getClubAccess(club, selectRole(state, club?.id), nowMs);
  }, shallowEqual);
}
