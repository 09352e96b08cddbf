import { StyleSheet } from 'react-native';
import { MAX_NOTES_LENGTH } from '../../domain/matchDay/matchDayEdits';
import { useClubAccess } from '../../hooks/useClubAccess';
import { Card, Section, Text, TextField } from '../ui';

interface MatchNotesProps {
  notes: string;
  onChange: (notes: string) => void;
  onBlur: () => void;
}

export function MatchNotes({ notes, onChange, onBlur }: MatchNotesProps) {
  const { canEdit } = useClubAccess();
  if (!canEdit) {
    return (
      <Section title="Match notes">
        <Card>
          <Text selectable color={notes ? 'text' : 'textSecondary'}>
            {notes || 'No notes for this match.'}
          </Text>
        </Card>
      </Section>
    );
  }
  return (
    <TextField
      multiline
      label="Match notes"
      placeholder="Meeting time, the game plan, what to watch for"
      hint={
        notes.length < MAX_NOTES_LENGTH
          ? 'Printed on the team sheet, and left out of the shared image.'
          : `Notes can have up to ${MAX_NOTES_LENGTH} characters.`
      }
      maxLength={MAX_NOTES_LENGTH}
      value={notes}
      onChangeText={onChange}
      onBlur={onBlur}
      style={styles.notes}
    />
  );
}

const styles = StyleSheet.create({ notes: { minHeight: 160 } });
