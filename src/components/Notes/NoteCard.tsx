import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { NoteSummary } from '../../domain/documents/summary';
import type { ChecklistItem } from '../../domain/documents/types';
import { getSketchBoard } from '../../domain/notes/sketch';
import { truncateText } from '../../domain/text';
import { useDocument } from '../../hooks/useDocument';
import { useLocale } from '../../hooks/useLocale';
import { spacing, useTheme } from '../../theme';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { ConflictBadge } from '../Sync/ConflictBadge';
import { Column, Icon, Row, Text, TouchableCard } from '../ui';

const PREVIEW_ITEM_COUNT = 4;
const PREVIEW_TEXT_LENGTH = 300;
const SKETCH_ASPECT_RATIO = 1.38;

function ChecklistPreview({ checklist }: { checklist: ChecklistItem[] }) {
  const checkedCount = checklist.filter(item => item.isChecked).length;
  return (
    <Column gap="xs">
      {checklist.slice(0, PREVIEW_ITEM_COUNT).map(item => (
        <Row key={item.id}>
          <Icon icon={item.isChecked ? SquareCheck : Square} size={15} />
          <Text variant="caption" numberOfLines={1} style={styles.flexible}>
            {item.text}
          </Text>
        </Row>
      ))}
      <Text variant="captionBold">{`${checkedCount} of ${checklist.length} done`}</Text>
    </Column>
  );
}

function SketchPreview({ noteId, width }: { noteId: string; width: number }) {
  const note = useDocument('note', noteId);
  const board = note && getSketchBoard(note);
  return (
    board && (
      <BoardThumbnail
        board={board}
        width={width}
        height={Math.round(width / SKETCH_ASPECT_RATIO)}
      />
    )
  );
}

export const NoteCard = memo(function NoteCard({
  note,
  width,
}: {
  note: NoteSummary;
  width: number;
}) {
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const { tones } = useTheme();
  const title = note.title.trim() || 'Untitled note';
  const excerpt = truncateText(note.body.trim(), PREVIEW_TEXT_LENGTH);
  return (
    <TouchableCard
      isFlush
      label={note.isPinned ? `${title}, pinned` : title}
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      style={note.color && { backgroundColor: tones[note.color].background }}
    >
      {note.hasSketch && <SketchPreview noteId={note.id} width={width} />}
      <Column gap="sm" style={styles.content}>
        <Row>
          <Text variant="subheading" numberOfLines={2} style={styles.flexible}>
            {title}
          </Text>
          {note.isPinned && <Icon icon={Pin} size={16} />}
        </Row>
        {excerpt !== '' && (
          <Text variant="caption" numberOfLines={6}>
            {excerpt}
          </Text>
        )}
        {!!note.checklist?.length && (
          <ChecklistPreview checklist={note.checklist} />
        )}
        <Row isWrapping>
          <Text variant="caption" color="textSecondary">
            {formatDate(new Date(note.updatedAt), 'dayMonth')}
          </Text>
          <ConflictBadge document={note} />
        </Row>
      </Column>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  flexible: { flex: 1 },
});
