import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Link2 from 'lucide-react-native/icons/link-2';
import { useMemo } from 'react';
import { formatTimeRange } from '../../domain/calendar/eventText';
import { attachPlan, type Plan } from '../../domain/calendar/planLinks';
import { findUnplannedEvents } from '../../domain/calendar/suggestions';
import type { CalendarEvent } from '../../domain/documents/types';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import {
  useDocumentSummaries,
  useDocumentSummaryMap,
} from '../../hooks/useDocumentSummaries';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useEventTeamName } from '../../hooks/useEventTeam';
import { useLocale } from '../../hooks/useLocale';
import { ListCard, ListRow } from '../ui';

interface AddToCalendarProps {
  plan: Plan;
  /** Saves the plan first, and returns whether it did. */
  onSave?: () => boolean;
}

/** Links an unscheduled plan to an event that is already on its date, or to a new one. */
export function AddToCalendar({ plan, onSave }: AddToCalendarProps) {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const { isViewer } = useClubAccess();
  const { save } = useDocumentActions();
  const events = useDocumentSummaries('event');
  const { documentType, date, team, teamId } = plan;
  const livePlans = useDocumentSummaryMap(documentType);
  const unplannedEvents = useMemo(
    () =>
      findUnplannedEvents(
        events,
        { documentType, date, team, teamId },
        livePlans,
      ),
    [events, documentType, date, team, teamId, livePlans],
  );

  function runAfterSave(action: () => void) {
    guardEdit(() => {
      if (!onSave || onSave()) {
        action();
      }
    });
  }

  function openEventEditor() {
    navigation.navigate(
      'EventEditor',
      documentType === 'session'
        ? { sessionId: plan.id }
        : { matchSetupId: plan.id },
    );
  }

  // A conflict copy is reviewed first, since the review may delete it.
  if (isViewer || plan.conflictSourceId) {
    return null;
  }
  return (
    <ListCard>
      {unplannedEvents.map(event => (
        <UnplannedEventRow
          key={event.id}
          event={event}
          onPress={() =>
            runAfterSave(() =>
              save(event, current => attachPlan(current, plan)),
            )
          }
        />
      ))}
      <ListRow
        icon={CalendarPlus}
        title="Add to calendar"
        subtitle={
          unplannedEvents.length > 0
            ? 'As a separate event'
            : 'Set a time and a place'
        }
        onPress={() => runAfterSave(openEventEditor)}
      />
    </ListCard>
  );
}

interface UnplannedEventRowProps {
  event: CalendarEvent;
  onPress: () => void;
}

function UnplannedEventRow({ event, onPress }: UnplannedEventRowProps) {
  const locale = useLocale();
  const teamName = useEventTeamName(event, undefined);
  const details = [formatTimeRange(event, locale), teamName, event.location];
  return (
    <ListRow
      icon={Link2}
      title={`Link to “${event.title}”`}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
