import type { CalendarEvent, Sport, TrainingSession } from '../documents/types';
import { sortByKey } from '../sorting';
import { isSameName } from '../team/roster';
import type { TeamReference } from '../team/teamFilter';
import { toDateKey, type DateKey } from '../time';
import { countDaysBetween } from './dates';
import { getLinkedPlan, PLAN_TYPES, type Plan } from './planLinks';

const MAX_LOCATION_COUNT = 6;

function isSameTeam(first: TeamReference, second: TeamReference): boolean {
  return first.teamId && second.teamId
    ? first.teamId === second.teamId
    : isSameName(first.team ?? '', second.team ?? '');
}

/**
 * Returns the latest session dated `date` or earlier that has content: the team's
 * own if it has one, else any in the team's `sport`.
 */
export function findLastSession(
  sessions: readonly TrainingSession[],
  date: DateKey,
  team: TeamReference & { sport?: Sport },
): TrainingSession | undefined {
  const candidates = sessions.filter(
    session =>
      session.date <= date &&
      session.exerciseIds.length > 0 &&
      !session.conflictSourceId,
  );
  const latestFirst = sortByKey(
    candidates,
    session => session.date + session.updatedAt,
  ).reverse();
  return (
    latestFirst.find(session => isSameTeam(session, team)) ??
    latestFirst.find(session => !team.sport || session.sport === team.sport)
  );
}

function hasTeam({ team, teamId }: TeamReference): boolean {
  return Boolean(team || teamId);
}

/**
 * Returns the events on the date of `plan` that it could be linked to, earliest first:
 * those of its type that link none of `livePlans` and do not belong to another team.
 */
export function findUnplannedEvents(
  events: readonly CalendarEvent[],
  plan: Pick<Plan, 'documentType' | 'date'> & TeamReference,
  livePlans: ReadonlyMap<string, Plan>,
): CalendarEvent[] {
  const candidates = events.filter(
    event =>
      PLAN_TYPES[event.type] === plan.documentType &&
      !livePlans.has(getLinkedPlan(event)?.id ?? '') &&
      !event.conflictSourceId &&
      (!hasTeam(event) || !hasTeam(plan) || isSameTeam(event, plan)) &&
      toDateKey(event.start) === plan.date,
  );
  return sortByKey(candidates, event => Date.parse(event.start));
}

/** Returns `plans` with those dated nearest to `date` first. */
export function sortPlansByProximity(
  plans: readonly Plan[],
  date: DateKey,
): Plan[] {
  return sortByKey(plans, plan => Math.abs(countDaysBetween(date, plan.date)));
}

/** Returns the locations that `events` use most, most used first. */
export function listFrequentLocations(
  events: readonly CalendarEvent[],
): string[] {
  const counts = new Map<string, number>();
  for (const { location } of events) {
    if (location) {
      counts.set(location, (counts.get(location) ?? 0) + 1);
    }
  }
  return [...counts]
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_LOCATION_COUNT)
    .map(([location]) => location);
}
