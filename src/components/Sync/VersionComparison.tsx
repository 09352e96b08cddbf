import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listFieldDifferences } from '../../domain/documents/comparison';
import {
  findDifferingFrameIndex,
  getDocumentBoard,
} from '../../domain/documents/conflicts';
import { getDocumentTitle } from '../../domain/documents/labels';
import type { Board, ClubDocument } from '../../domain/documents/types';
import { formatCount } from '../../domain/text';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../../theme';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { Column, ListCard, Text } from '../ui';
import { useFormatInstant } from './useFormatInstant';

interface ComparisonRowProps {
  label?: string;
  current: ReactNode;
  copy: ReactNode;
}

function ComparisonRow({ label, current, copy }: ComparisonRowProps) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.row}>
      {label && (
        <Text variant="overline" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={styles.cells}>
        <Column gap="xs" isFlexible>
          {current}
        </Column>
        <Column gap="xs" isFlexible>
          {copy}
        </Column>
      </View>
    </Column>
  );
}

function VersionHeading({
  name,
  document,
}: {
  name: string;
  document: ClubDocument;
}) {
  const formatInstant = useFormatInstant();
  return (
    <>
      <Text role="heading" variant="subheading">
        {name}
      </Text>
      <Text
        variant="caption"
        color={document.deleted ? 'danger' : 'textSecondary'}
      >
        {`${document.deleted ? 'Deleted' : 'Edited'} ${formatInstant(document.updatedAt)}`}
      </Text>
    </>
  );
}

function BoardCell({
  board,
  frameIndex,
}: {
  board?: Board;
  frameIndex: number;
}) {
  const styles = useStyles();
  const frameCount = board?.frames.length ?? 0;
  if (!board || frameCount === 0) {
    return <FieldText text="" />;
  }
  const shownIndex = Math.min(frameIndex, frameCount - 1);
  return (
    <>
      <BoardThumbnail
        board={board}
        frameIndex={shownIndex}
        crop="none"
        style={styles.board}
      />
      <Text variant="caption" color="textSecondary">
        {frameCount > 1
          ? `Frame ${shownIndex + 1} of ${frameCount}`
          : formatCount(1, 'frame')}
      </Text>
    </>
  );
}

function FieldText({ text, isCopy }: { text: string; isCopy?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, isCopy && styles.copyField]}>
      <Text
        aria-label={`${isCopy ? 'Conflict copy' : 'Current version'}: ${text || 'None'}`}
        color={text ? 'text' : 'textSecondary'}
      >
        {text || 'None'}
      </Text>
    </View>
  );
}

interface VersionComparisonProps {
  current: ClubDocument;
  copy: ClubDocument;
}

/** Two versions side by side: their drawings, and each field that differs. */
export function VersionComparison({ current, copy }: VersionComparisonProps) {
  const locale = useLocale();
  const { getDocument } = useDocumentActions();
  const differences = listFieldDifferences(current, copy, {
    ...locale,
    getLinkedTitle(type, id) {
      const document = getDocument(type, id);
      return document ? getDocumentTitle(document) : 'Removed';
    },
  });
  const currentBoard = getDocumentBoard(current);
  const copyBoard = getDocumentBoard(copy);
  const frameIndex = findDifferingFrameIndex(currentBoard, copyBoard);

  return (
    <ListCard>
      <ComparisonRow
        current={<VersionHeading name="Current version" document={current} />}
        copy={<VersionHeading name="Conflict copy" document={copy} />}
      />
      {(currentBoard || copyBoard) && (
        <ComparisonRow
          label={frameIndex === undefined ? 'Same drawing' : 'Drawing'}
          current={
            <BoardCell board={currentBoard} frameIndex={frameIndex ?? 0} />
          }
          copy={<BoardCell board={copyBoard} frameIndex={frameIndex ?? 0} />}
        />
      )}
      {differences.map(({ label, first, second }) => (
        <ComparisonRow
          key={label}
          label={label}
          current={<FieldText text={first} />}
          copy={<FieldText text={second} isCopy />}
        />
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { padding: spacing.md },
  cells: { flexDirection: 'row', gap: spacing.sm },
  board: { aspectRatio: 1, borderRadius: radii.input },
  field: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
  copyField: { backgroundColor: tones.yellow.background },
}));
