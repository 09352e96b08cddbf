import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  eventFormSchema,
  toEventFormValues,
  type EventFormValues,
} from '../../domain/calendar/eventForm';
import type { RecurrenceScope } from '../../domain/calendar/recurrence';
import type { CalendarEvent } from '../../domain/documents/types';
import { useClubAccess } from '../../hooks/useClubAccess';
import type { DocumentDraft } from '../../hooks/useDraft';
import { useEditGuard } from '../../hooks/useEditGuard';
import {
  useEventActions,
  type SavedEventForm,
} from '../../hooks/useEventActions';
import { showFlash } from '../../services/flashMessage';
import {
  Banner,
  Button,
  Screen,
  ScreenHeader,
  ScrollContent,
  useDiscardGuard,
} from '../ui';
import { EventFields } from './EventFields';
import { RecurrenceScopeSheet } from './RecurrenceScopeSheet';

interface EventEditorProps {
  draft: DocumentDraft<'event'>;
  event: CalendarEvent;
  isNew: boolean;
  onSaved: (saved: SavedEventForm) => void;
}

export function EventEditor({
  draft,
  event,
  isNew,
  onSaved,
}: EventEditorProps) {
  const [openedEvent] = useState(event);
  const [defaultValues] = useState(() => toEventFormValues(event));
  const form = useForm<EventFormValues>({
    defaultValues,
    resolver: yupResolver(eventFormSchema),
  });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const { isViewer } = useClubAccess();
  const guardEdit = useEditGuard();
  const { saveForm, countFollowing } = useEventActions();
  /** Valid values that wait for the coach to choose a scope. */
  const [pendingValues, setPendingValues] = useState<EventFormValues>();
  const followingCount = countFollowing(openedEvent);

  function saveValues(values: EventFormValues, scope: RecurrenceScope) {
    const saved = saveForm(draft, openedEvent, values, scope);
    if (saved) {
      allowLeaving();
      onSaved(saved);
    }
  }

  const submit = form.handleSubmit(
    values => {
      // A plan belongs to one event, so choosing it asks nothing about the series.
      const isSharedEdit = Object.keys(dirtyFields).some(key => key !== 'plan');
      if (followingCount > 0 && isSharedEdit) {
        setPendingValues(values);
      } else {
        saveValues(values, 'single');
      }
    },
    () => showFlash({ type: 'danger', message: 'Check the marked fields.' }),
  );

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={isNew ? 'New event' : 'Edit event'}
        actions={
          !isViewer && (
            <Button
              label="Save"
              isCompact
              onPress={() => guardEdit(() => void submit())}
            />
          )
        }
      />
      <ScrollContent isFullWidth>
        {isViewer && (
          <Banner message="You’re a viewer in this club, so you can’t save changes." />
        )}
        {draft.status === 'deleted' && !isViewer && (
          <Banner
            tone="yellow"
            message="This event was deleted. Saving brings it back."
          />
        )}
        <EventFields
          form={form}
          eventId={event.id}
          canRepeat={!openedEvent.recurrenceId && !openedEvent.conflictSourceId}
        />
      </ScrollContent>
      <RecurrenceScopeSheet
        isOpen={pendingValues !== undefined}
        onClose={() => setPendingValues(undefined)}
        title="Change a repeating event"
        followingCount={followingCount}
        onChoose={scope => pendingValues && saveValues(pendingValues, scope)}
      />
    </Screen>
  );
}
