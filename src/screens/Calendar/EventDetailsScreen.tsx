import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { EventFacts } from '../../components/Calendar/EventFacts';
import { EventPlanSection } from '../../components/Calendar/EventPlanSection';
import {
  EVENT_TYPE_ICONS,
  EVENT_TYPE_TONES,
} from '../../components/Calendar/eventTypeStyles';
import { RecurrenceScopeSheet } from '../../components/Calendar/RecurrenceScopeSheet';
import { ConflictBanner } from '../../components/Sync/ConflictBadge';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import {
  Badge,
  Card,
  Column,
  Columns,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  Text,
} from '../../components/ui';
import { EVENT_TYPE_LABELS } from '../../domain/calendar/eventTypes';
import { PLAN_TYPES } from '../../domain/calendar/planLinks';
import type { RecurrenceScope } from '../../domain/calendar/recurrence';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useEventActions } from '../../hooks/useEventActions';
import { useEventTitle } from '../../hooks/useEventPlan';
import { useOpenedDocument } from '../../hooks/useOpenedDocument';
import type { ScreenProps } from '../../navigators/routeParameters';

export function EventDetailsScreen({
  navigation,
  route,
}: ScreenProps<'EventDetails'>) {
  const { eventId } = route.params;
  const { document: event, status } = useOpenedDocument('event', eventId);
  const title = useEventTitle(event);
  const { isViewer } = useClubAccess();
  const guardEdit = useEditGuard();
  const { deleteEvent, countFollowing } = useEventActions();
  const [isScopeOpen, setIsScopeOpen] = useState(false);

  if (!event || status !== 'ready') {
    return (
      <UnavailableDocument title="Event" status={status} document={event} />
    );
  }

  const followingCount = countFollowing(event);
  const planType = PLAN_TYPES[event.type];
  const deleteAndLeave = (scope: RecurrenceScope) =>
    deleteEvent(event, scope) && navigation.goBack();
  const requestDelete = () =>
    followingCount > 0 ? setIsScopeOpen(true) : deleteAndLeave('single');

  const actions = (
    <>
      <IconButton
        label="Delete event"
        icon={Trash}
        onPress={() => guardEdit(requestDelete)}
      />
      <IconButton
        label="Edit event"
        icon={Pencil}
        onPress={() =>
          guardEdit(() => navigation.navigate('EventEditor', { eventId }))
        }
      />
    </>
  );
  const facts = (
    <>
      <Column gap="sm">
        <Row>
          <Badge
            label={EVENT_TYPE_LABELS[event.type]}
            tone={EVENT_TYPE_TONES[event.type]}
            icon={EVENT_TYPE_ICONS[event.type]}
          />
        </Row>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <EventFacts event={event} followingCount={followingCount} />
      {!!event.notes && (
        <Section title="Notes">
          <Card>
            <Text selectable>{event.notes}</Text>
          </Card>
        </Section>
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Event" actions={!isViewer && actions} />
      <ScrollContent isFullWidth={planType !== undefined}>
        <ConflictBanner document={event} />
        {planType ? (
          <Columns
            first={facts}
            second={<EventPlanSection event={event} planType={planType} />}
          />
        ) : (
          facts
        )}
      </ScrollContent>
      <RecurrenceScopeSheet
        isOpen={isScopeOpen}
        onClose={() => setIsScopeOpen(false)}
        title="Delete a repeating event"
        followingCount={followingCount}
        isDestructive
        onChoose={deleteAndLeave}
      />
    </Screen>
  );
}
