import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo } from 'react';
import { formatTimeRange } from '../../domain/calendar/eventText';
import {
  findLinkedEvents,
  getTimesOnDate,
  PLAN_NOUNS,
  type Plan,
} from '../../domain/calendar/planLinks';
import type { CalendarEvent } from '../../domain/documents/types';
import { formatCount } from '../../domain/text';
import { toDateKey } from '../../domain/time';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocument } from '../../hooks/useDocument';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { Banner, Column, ListCard, ListRow } from '../ui';
import { AddToCalendar } from './AddToCalendar';

interface PlanScheduleRowProps {
  /** The plan on screen, which may be an unsaved draft. */
  plan: Plan;
  /** The event that the plan was opened from. */
  eventId?: string;
  /**
   * Saves the plan before it is added to the calendar, and returns whether it did.
   * Without it, a plan that has never been saved cannot be added.
   */
  onSave?: () => boolean;
}

/** A card on a plan's screen: its event's time and place, or "Add to calendar". */
export function PlanScheduleRow({
  plan,
  eventId,
  onSave,
}: PlanScheduleRowProps) {
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const events = useDocumentSummaries('event');
  const linkedEvents = useMemo(
    () => findLinkedEvents(events, plan.id),
    [events, plan.id],
  );
  const savedPlan = useDocument(plan.documentType, plan.id);
  const sourceEvent = useDocument('event', savedPlan ? undefined : eventId);
  const event =
    sourceEvent ??
    linkedEvents.find(({ id }) => id === eventId) ??
    linkedEvents.find(({ end }) => toDateKey(end) >= today) ??
    linkedEvents[linkedEvents.length - 1];

  if (!event) {
    return (
      (savedPlan || onSave) && <AddToCalendar plan={plan} onSave={onSave} />
    );
  }
  const otherCount = linkedEvents.length - 1;
  const details = [
    'Event details',
    event.location,
    otherCount > 0 && formatCount(otherCount, 'other date'),
  ];
  return (
    <Column gap="sm">
      <ListCard>
        <ListRow
          icon={CalendarClock}
          title={`${locale.formatDate(toDateKey(event.start))} · ${formatTimeRange(event, locale)}`}
          subtitle={details.filter(Boolean).join(' · ')}
          onPress={() =>
            navigation.navigate('EventDetails', { eventId: event.id })
          }
        />
      </ListCard>
      {otherCount <= 0 && plan.date !== toDateKey(event.start) && (
        <DateMismatchBanner plan={plan} event={event} />
      )}
    </Column>
  );
}

function DateMismatchBanner({
  plan,
  event,
}: Pick<PlanScheduleRowProps, 'plan'> & { event: CalendarEvent }) {
  const { formatDate } = useLocale();
  const { save } = useDocumentActions();
  const { canEdit } = useClubAccess();
  const moveEvent = () => save(event, getTimesOnDate(event, plan.date));
  return (
    <Banner
      tone="yellow"
      message={`This ${PLAN_NOUNS[plan.documentType]} is dated ${formatDate(plan.date)}, but its event is on another day.`}
      action={canEdit ? { label: 'Move event', onPress: moveEvent } : undefined}
    />
  );
}
