import { useNavigation } from '@react-navigation/native';
import PenTool from 'lucide-react-native/icons/pen-tool';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { createEmptyBoard } from '../../domain/board/frameEdits';
import type { Note, Sport } from '../../domain/documents/types';
import { getSketchBoard, toSketch } from '../../domain/notes/sketch';
import { SPORT_LABELS, SPORTS } from '../../domain/sports';
import { usePreference } from '../../hooks/usePreference';
import { showFlash } from '../../services/flashMessage';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { Button, Card, MenuSheet, Section, TouchableCard } from '../ui';

interface NoteSketchProps {
  note: Note;
  isReadOnly: boolean;
  onChange: (changes: Partial<Note>) => void;
}

export function NoteSketch({ note, isReadOnly, onChange }: NoteSketchProps) {
  const navigation = useNavigation();
  const [hockeyVariant] = usePreference('hockeyVariant');
  const [isSportSheetOpen, setIsSportSheetOpen] = useState(false);
  const board = getSketchBoard(note);
  const openEditor = () =>
    navigation.navigate('NoteSketch', { noteId: note.id });

  function startSketch(sport: Sport) {
    const surface = sport === 'hockey' ? { variant: hockeyVariant } : undefined;
    onChange(toSketch(createEmptyBoard(sport, surface)));
    openEditor();
  }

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
        <>
          <Button
            label="Add a sketch"
            variant="dashed"
            icon={PenTool}
            onPress={() => setIsSportSheetOpen(true)}
          />
          <MenuSheet
            title="Sketch for which sport?"
            isOpen={isSportSheetOpen}
            onClose={() => setIsSportSheetOpen(false)}
            items={SPORTS.map(sport => ({
              label: SPORT_LABELS[sport],
              onPress: () => startSketch(sport),
            }))}
          />
        </>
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
