import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Note } from '../../domain/documents/types';
import { MAX_NOTE_BODY_LENGTH } from '../../domain/notes/notes';
import { MAX_TITLE_LENGTH } from '../../domain/text';
import { spacing, useTheme } from '../../theme';
import { Card, ErrorText, PlainTextInput } from '../ui';

const MAX_LENGTHS = { title: MAX_TITLE_LENGTH, body: MAX_NOTE_BODY_LENGTH };
const FIELD_NAMES = { title: 'A title', body: 'A note' };

interface NoteTextCardProps {
  note: Note;
  isNew: boolean;
  isReadOnly: boolean;
  onChange: (changes: Partial<Note>) => void;
}

export function NoteTextCard({
  note,
  isNew,
  isReadOnly,
  onChange,
}: NoteTextCardProps) {
  const { tones } = useTheme();
  const [error, setError] = useState<string>();

  function changeText(field: 'title' | 'body', text: string) {
    const maxLength = MAX_LENGTHS[field];
    if (text.length > maxLength) {
      setError(
        `${FIELD_NAMES[field]} can have up to ${maxLength} characters. That text wasn’t added.`,
      );
    } else {
      setError(undefined);
      onChange({ [field]: text });
    }
  }

  return (
    <Card
      style={[
        styles.card,
        note.color && { backgroundColor: tones[note.color].background },
      ]}
    >
      <PlainTextInput
        label="Title"
        placeholder="Title"
        variant="title"
        value={note.title}
        onChangeText={text =>
          changeText('title', text.replace(/[\r\n]+/g, ' '))
        }
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoFocus={isNew}
        isReadOnly={isReadOnly}
      />
      <PlainTextInput
        label="Note"
        placeholder="Write anything"
        value={note.body}
        onChangeText={text => changeText('body', text)}
        isReadOnly={isReadOnly}
        style={[styles.body, !note.checklist?.length && styles.tallBody]}
      />
      {error && <ErrorText message={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  body: { marginTop: -spacing.sm },
  tallBody: { minHeight: 160 },
});
