import type { DateFormatter } from '../dateFormatter';
import type { CalendarEvent } from '../documents/types';
import type { DateKey } from '../time';
import type { CalendarDay } from './schedule';
import { listDistinctTeams, type EventTeam } from './teams';

export interface DayLoad {
  date: DateKey;
  plannedLoad: number;
  hasGame: boolean;
}

export interface TeamLoad {
  team: EventTeam;
  totalLoad: number;
  days: DayLoad[];
}

interface LoadSources {
  getTeam(event: CalendarEvent): EventTeam;
  getPlannedLoad(event: CalendarEvent): number;
}

/**
 * Returns the planned load of each team that trains or plays on `days`, by team name.
 * An event counts on the date that it starts. Conflict copies do not count.
 */
export function calculateTeamLoads(
  days: readonly CalendarDay[],
  { getTeam, getPlannedLoad }: LoadSources,
): TeamLoad[] {
  const countedEvents = days.flatMap(({ date, events }) =>
    events
      .filter(
        ({ event, startsEarlier }) =>
          !startsEarlier && event.type !== 'meeting' && !event.conflictSourceId,
      )
      .map(({ event }) => ({ date, event, team: getTeam(event) })),
  );
  const teams = listDistinctTeams(countedEvents.map(({ team }) => team));

  return teams.map(team => {
    const dayLoads = days.map(({ date }) => {
      const events = countedEvents
        .filter(counted => counted.date === date)
        .filter(counted => counted.team.key === team.key)
        .map(counted => counted.event);
      return {
        date,
        plannedLoad: sumNumbers(events.map(getPlannedLoad)),
        hasGame: events.some(event => event.type === 'game'),
      };
    });
    return {
      team,
      totalLoad: sumNumbers(dayLoads.map(day => day.plannedLoad)),
      days: dayLoads,
    };
  });
}

function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, value) => sum + value, 0);
}

export function getLoadTitle(
  { team }: TeamLoad,
  isSingleTeam: boolean,
): string {
  return team.name || (isSingleTeam ? 'Total' : 'No team');
}

/** Formats "U15, 577: Mon 300, Wed 277, Sat game" for a screen reader. */
export function describeTeamLoad(
  load: TeamLoad,
  isSingleTeam: boolean,
  { formatDate }: DateFormatter,
): string {
  const days = load.days
    .filter(day => day.plannedLoad > 0 || day.hasGame)
    .map(({ date, plannedLoad, hasGame }) =>
      [formatDate(date, 'weekday'), plannedLoad, hasGame && 'game']
        .filter(Boolean)
        .join(' '),
    );
  const total = `${getLoadTitle(load, isSingleTeam)}, ${load.totalLoad}`;
  return days.length > 0 ? `${total}: ${days.join(', ')}` : total;
}
