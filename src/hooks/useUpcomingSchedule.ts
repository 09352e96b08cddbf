import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { createSchedule, type Schedule } from '../domain/calendar/schedule';
import type { Team } from '../domain/documents/types';
import { createTeamFilter } from '../domain/team/teamFilter';
import { parseDateKey } from '../domain/time';
import {
  listLiveSummaries,
  selectSummarySource,
} from '../store/selectors/summaries';
import { useClubs } from './useClubs';
import { useAppSelector } from './useDataLayer';
import { useEventsEndingAfter } from './useDocumentSummaries';
import { usePreference } from './usePreference';
import { useToday } from './useToday';

function useTeamsOfAllClubs(): Team[] {
  return useAppSelector(
    (state, persistence) =>
      state.account.clubs.flatMap(club =>
        listLiveSummaries(
          selectSummarySource(state, persistence, club.id, 'team'),
        ),
      ),
    shallowEqual,
  ) as Team[];
}

/** The events from the start of today that pass "My teams". It reads no past season. */
export function useUpcomingSchedule(
  scope: 'activeClub' | 'allClubs',
): Schedule {
  const todayStartMs = parseDateKey(useToday()).getTime();
  const events = useEventsEndingAfter(todayStartMs, scope);
  const clubs = useClubs();
  const teams = useTeamsOfAllClubs();
  const [myTeamIds] = usePreference('myTeamIds');
  return useMemo(() => {
    const myEvents = clubs.flatMap(({ id }) => {
      const clubTeams = teams.filter(team => team.clubId === id);
      return events
        .filter(event => event.clubId === id)
        .filter(createTeamFilter(clubTeams, myTeamIds));
    });
    return createSchedule(myEvents);
  }, [events, clubs, teams, myTeamIds]);
}
