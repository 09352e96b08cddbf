import type { CalendarEvent } from '../documents/types';
import type { DateKey } from '../time';
import type { CalendarDay } from './schedule';
import type { EventTeam } from './teams';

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
  const teams = new Map(countedEvents.map(({ team }) => [team.key, team]));

  return [...teams.values()].sort(compareTeams).map(team => {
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

/** Events with no team come last. */
function compareTeams(first: EventTeam, second: EventTeam): number {
  return (
    Number(!first.key) - Number(!second.key) ||
    first.key.localeCompare(second.key)
  );
}
