import type { CalendarEvent } from '../documents/types';
import { EVENT_TYPES, type EventType } from './eventTypes';
import type { Schedule } from './schedule';
import type { EventTeam } from './teams';

/** An empty list of types or teams lets all of them through. */
export interface CalendarFilter {
  types: EventType[];
  teams: EventTeam[];
}

export const EMPTY_FILTER: CalendarFilter = { types: [], teams: [] };

const PLURAL_TYPE_LABELS: Record<EventType, string> = {
  training: 'Training',
  game: 'Games',
  meeting: 'Meetings',
};

export function isFilterActive({ types, teams }: CalendarFilter): boolean {
  return types.length > 0 || teams.length > 0;
}

export function filterSchedule(
  schedule: Schedule,
  filter: CalendarFilter,
  getTeam: (event: CalendarEvent) => EventTeam,
): Schedule {
  if (!isFilterActive(filter)) {
    return schedule;
  }
  const teamKeys = new Set(filter.teams.map(team => team.key));
  return schedule.filter(
    ({ event }) =>
      (filter.types.length === 0 || filter.types.includes(event.type)) &&
      (teamKeys.size === 0 || teamKeys.has(getTeam(event).key)),
  );
}

/** Formats "All events" or "Games, U15". */
export function describeFilter({ types, teams }: CalendarFilter): string {
  const labels = [
    ...EVENT_TYPES.filter(type => types.includes(type)).map(
      type => PLURAL_TYPE_LABELS[type],
    ),
    ...teams.map(team => team.name),
  ];
  return labels.join(', ') || 'All events';
}
