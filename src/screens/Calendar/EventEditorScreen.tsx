import { EventEditor } from '../../components/Calendar/EventEditor';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import { createEvent } from '../../domain/calendar/eventForm';
import { attachPlan } from '../../domain/calendar/planLinks';
import { formatCount } from '../../domain/text';
import { toDateKey } from '../../domain/time';
import { useDocument } from '../../hooks/useDocument';
import { useDraft } from '../../hooks/useDraft';
import type { SavedEventForm } from '../../hooks/useEventActions';
import { getPlanRoute } from '../../hooks/useEventPlan';
import { useDefaultTeam } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';

export function EventEditorScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'EventEditor'>) {
  const session = useDocument('session', params.sessionId);
  const matchSetup = useDocument('matchSetup', params.matchSetupId);
  const sourcePlan = session ?? matchSetup;
  const defaultTeam = useDefaultTeam();
  const isNew = params.eventId === undefined;

  const draft = useDraft('event', params.eventId, {
    createContent() {
      const nowMs = Date.now();
      const date = sourcePlan?.date ?? params.date ?? toDateKey(nowMs);
      const event = createEvent(date, nowMs);
      return sourcePlan
        ? attachPlan(event, sourcePlan)
        : { ...event, team: defaultTeam?.name, teamId: defaultTeam?.id };
    },
  });

  function leaveEditor({ event, eventCount, newPlanType }: SavedEventForm) {
    const subject = eventCount > 1 ? formatCount(eventCount, 'event') : 'Event';
    showFlash({ message: `${subject} ${isNew ? 'added' : 'saved'}` });
    if (newPlanType) {
      navigation.replace(...getPlanRoute(event, newPlanType));
    } else if (isNew && !sourcePlan) {
      navigation.popTo('Tabs', {
        screen: 'Calendar',
        params: { date: toDateKey(event.start) },
      });
    } else {
      navigation.goBack();
    }
  }

  if (!draft.document) {
    return (
      <UnavailableDocument
        title="Event"
        status={draft.status}
        document={undefined}
      />
    );
  }
  return (
    <EventEditor
      draft={draft}
      event={draft.document}
      isNew={isNew}
      onSaved={leaveEditor}
    />
  );
}
