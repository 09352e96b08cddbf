import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { adaptSurface, convertBoard } from '../../domain/board/convertBoard';
import type { Board } from '../../domain/documents/types';
import { SPORT_LABELS, SPORTS } from '../../domain/sports';
import { usePreference } from '../../hooks/usePreference';
import { radii } from '../../theme';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { Button, Sheet } from '../ui';
import { HockeyChoices, SportChoices } from './SurfaceChoices';
import { useSheetExit } from './useSheetExit';

interface DuplicateAsSportSheetProps {
  board: Board;
  /** Receives the converted board, once the sheet has left the screen. */
  onDuplicate: (board: Board) => void;
  onClose: () => void;
}

/** Previews `board` in another sport. Mount it to open it. */
export function DuplicateAsSportSheet({
  board,
  onDuplicate,
  onClose,
}: DuplicateAsSportSheetProps) {
  const sports = SPORTS.filter(sport => sport !== board.sport);
  const [sport, setSport] = useState(sports[0] ?? board.sport);
  const [hockeyVariant, setHockeyVariant] = usePreference('hockeyVariant');
  const { close, sheetProps } = useSheetExit(onClose);
  const convertedBoard = useMemo(
    () =>
      convertBoard(
        board,
        sport,
        adaptSurface(board.surface, sport, hockeyVariant),
      ),
    [board, hockeyVariant, sport],
  );
  return (
    <Sheet
      {...sheetProps}
      title="Duplicate as another sport"
      footer={
        <Button
          label={`Duplicate as ${SPORT_LABELS[sport].toLowerCase()}`}
          onPress={() => close(() => onDuplicate(convertedBoard))}
        />
      }
    >
      <SportChoices sports={sports} value={sport} onChange={setSport} />
      {sport === 'hockey' && (
        <HockeyChoices value={hockeyVariant} onChange={setHockeyVariant} />
      )}
      <BoardThumbnail
        board={convertedBoard}
        crop="none"
        style={styles.preview}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 220, borderRadius: radii.card },
});
