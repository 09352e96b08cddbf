import { formatDayTimes } from '../domain/calendar/eventText';
import { EVENT_TYPE_LABELS } from '../domain/calendar/eventTypes';
import { getEventTitle } from '../domain/calendar/planLinks';
import type { DayEvent } from '../domain/calendar/schedule';
import { useEventPlan, useOpenEvent } from './useEventPlan';
import { useEventTeamName } from './useEventTeam';
import { useLocale } from './useLocale';

/** The texts and the action of an event in a list of one day. */
export function useEventRow(dayEvent: DayEvent) {
  const { event } = dayEvent;
  const { plan, isDeleted } = useEventPlan(event);
  const title = getEventTitle(event, plan);
  const teamName = useEventTeamName(event, plan);
  const times = formatDayTimes(dayEvent, useLocale());
  const openEvent = useOpenEvent();
  const deletedText =
    event.type === 'training' ? 'Session deleted' : 'Match day deleted';
  const planWarning = isDeleted ? deletedText : undefined;
  const label = [
    title,
    EVENT_TYPE_LABELS[event.type],
    times.timeText,
    teamName,
    event.location,
    planWarning,
    event.conflictSourceId && 'Conflict copy',
  ];
  return {
    ...times,
    title,
    teamName,
    planWarning,
    label: label.filter(Boolean).join(', '),
    // A conflict copy is reviewed from its details.
    openEvent: () =>
      openEvent(event, event.conflictSourceId ? undefined : plan),
  };
}
