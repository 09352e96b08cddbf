import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { Checklist } from '../../components/Notes/Checklist';
import { NoteColorPicker } from '../../components/Notes/NoteColorPicker';
import { NoteSketch } from '../../components/Notes/NoteSketch';
import { NoteTextCard } from '../../components/Notes/NoteTextCard';
import { useNoteAutosave } from '../../components/Notes/useNoteAutosave';
import { ConflictBanner } from '../../components/Sync/ConflictBadge';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import {
  Banner,
  Column,
  Icon,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../components/ui';
import type { Note } from '../../domain/documents/types';
import { isNoteEmpty } from '../../domain/notes/notes';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigators/routeParameters';

export function NoteEditorScreen({
  navigation,
  route,
}: ScreenProps<'NoteEditor'>) {
  const draft = useDraft('note', route.params?.noteId, {
    createContent: () => ({ title: '', body: '' }),
    isLive: true,
  });
  const { document: note, status, update } = draft;
  const { canEdit, isViewer } = useClubAccess();
  const { remove } = useDocumentActions();
  useNoteAutosave(draft);

  if (!note || (status === 'deleted' && !draft.isDirty)) {
    return <UnavailableDocument title="Note" status={status} document={note} />;
  }

  // The note is saved first, so that Undo brings back what was on the screen.
  function deleteNote(current: Note) {
    const isDiscardable = draft.isNew && isNoteEmpty(current);
    if (isDiscardable || (draft.save() && remove(current, 'Note deleted'))) {
      navigation.goBack();
    }
  }

  const actions = canEdit && (
    <>
      <IconButton
        label={note.isPinned ? 'Unpin note' : 'Pin note'}
        icon={note.isPinned ? PinOff : Pin}
        onPress={() => update({ isPinned: !note.isPinned })}
      />
      <IconButton
        label="Delete note"
        icon={Trash2}
        onPress={() => deleteNote(note)}
      />
    </>
  );
  return (
    <Screen>
      <ScreenHeader title="Note" actions={actions} />
      <ScrollContent>
        <ConflictBanner document={note} />
        {!canEdit && !isViewer && (
          <Banner
            tone="yellow"
            message="Your club needs a subscription to edit notes."
            action={{
              label: 'See plans',
              onPress: () => navigation.navigate('Subscription'),
            }}
          />
        )}
        <Column gap="sm">
          <Row>
            <Icon icon={Users} size={15} color="textSecondary" />
            <Text variant="caption" color="textSecondary" style={{ flex: 1 }}>
              All of your club’s staff can read this note.
            </Text>
          </Row>
          <NoteTextCard
            note={note}
            isNew={draft.isNew}
            isReadOnly={!canEdit}
            onChange={update}
          />
          {canEdit && (
            <NoteColorPicker
              value={note.color}
              onChange={color => update({ color })}
            />
          )}
        </Column>
        <Checklist
          checklist={note.checklist ?? []}
          isReadOnly={!canEdit}
          onChange={checklist => update({ checklist })}
        />
        <NoteSketch note={note} isReadOnly={!canEdit} onChange={update} />
      </ScrollContent>
    </Screen>
  );
}
