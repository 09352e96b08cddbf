import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import type { Exercise, TrainingSession } from '../../domain/documents/types';
import { MAX_SESSION_NOTES_LENGTH } from '../../domain/session/createSession';
import type { ResolvedSession } from '../../domain/session/resolveSession';
import type { DraftActions } from '../../hooks/useDraft';
import { PlanScheduleRow } from '../Calendar/PlanScheduleRow';
import { ConflictBanner } from '../Sync/ConflictBadge';
import { Banner, Card, Section, Text, TextField } from '../ui';
import { EntryEditor } from './EntryEditor';
import { EntryList } from './EntryList';
import { EquipmentSection } from './EquipmentSection';
import { SessionChips } from './SessionChips';
import { SessionLayout } from './SessionLayout';
import { SessionTotals } from './SessionTotals';
import { TitleInput } from './TitleInput';

interface SessionEditing {
  update: DraftActions<'session'>['update'];
  titleError: string | undefined;
  onTitleChange: (title: string) => void;
  /** True when another device deleted the session during this edit. */
  isDeleted: boolean;
}

interface SessionBodyProps {
  session: TrainingSession;
  resolved: ResolvedSession<Exercise>;
  /** The calendar event that the session was opened from. */
  eventId: string | undefined;
  ensureSaved: () => boolean;
  /** Without it the session is read-only. */
  editing: SessionEditing | undefined;
}

export function SessionBody({
  session,
  resolved,
  eventId,
  ensureSaved,
  editing,
}: SessionBodyProps) {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const schedule = (
    <PlanScheduleRow plan={session} eventId={eventId} onSave={ensureSaved} />
  );
  const heading = (
    <>
      {editing ? (
        <TitleInput
          value={session.title}
          error={editing.titleError}
          onChangeText={editing.onTitleChange}
        />
      ) : (
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {session.title}
        </Text>
      )}
      <SessionChips session={session} onChange={editing?.update} />
      <SessionTotals resolved={resolved} />
    </>
  );
  const entries = (
    <>
      {editing?.isDeleted && (
        <Banner
          tone="yellow"
          message="Someone deleted this session. Save to keep it with your changes."
        />
      )}
      <ConflictBanner document={session} />
      {eventId !== undefined && schedule}
      {editing ? (
        <EntryEditor
          session={session}
          entries={resolved.entries}
          scrollRef={scrollRef}
          update={editing.update}
        />
      ) : (
        <EntryList entries={resolved.entries} />
      )}
    </>
  );
  const details = (
    <>
      {eventId === undefined && schedule}
      <EquipmentSection resolved={resolved} />
      {editing && (
        <TextField
          label="Notes"
          placeholder="Theme, groups, who is missing"
          multiline
          value={session.notes}
          maxLength={MAX_SESSION_NOTES_LENGTH}
          onChangeText={notes => editing.update({ notes })}
        />
      )}
      {!editing && session.notes.trim() !== '' && (
        <Section title="Notes">
          <Card>
            <Text selectable>{session.notes}</Text>
          </Card>
        </Section>
      )}
    </>
  );
  return (
    <SessionLayout
      scrollRef={scrollRef}
      heading={heading}
      entries={entries}
      details={details}
    />
  );
}
