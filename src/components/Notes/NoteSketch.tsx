import { useNavigation } from '@react-navigation/native';
import PenTool from 'lucide-react-native/icons/pen-tool';
import { StyleSheet } from 'react-native';
import type { Note } from '../../domain/documents/types';
import { getSketchBoard } from '../../domain/notes/sketch';
import { showFlash } from '../../services/flashMessage';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { Button, Card, Section, TouchableCard } from '../ui';

interface NoteSketchProps {
  note: Note;
  isReadOnly: boolean;
  onChange: (changes: Partial<Note>) => void;
}

export function NoteSketch({ note, isReadOnly, onChange }: NoteSketchProps) {
  const navigation = useNavigation();
  const board = getSketchBoard(note);
  const openEditor = () =>
    navigation.navigate('NoteSketch', { noteId: note.id });

  function removeSketch() {
    const { sketchFrame } = note;
    onChange({ sketchFrame: undefined });
    showFlash({
      message: 'Sketch removed',
      type: 'info',
      action: { label: 'Undo', onPress: () => onChange({ sketchFrame }) },
    });
  }

  if (!board) {
    return (
      !isReadOnly && (
        <Button
          label="Add a sketch"
          variant="dashed"
          icon={PenTool}
          onPress={openEditor}
        />
      )
    );
  }
  const drawing = <BoardThumbnail board={board} style={styles.drawing} />;
  return (
    <Section
      title="Sketch"
      action={
        isReadOnly ? undefined : { label: 'Remove', onPress: removeSketch }
      }
    >
      {isReadOnly ? (
        <Card isFlush>{drawing}</Card>
      ) : (
        <TouchableCard isFlush label="Edit sketch" onPress={openEditor}>
          {drawing}
        </TouchableCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ drawing: { aspectRatio: 1.2 } });
