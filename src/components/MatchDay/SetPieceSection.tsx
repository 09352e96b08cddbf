import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { MatchSetup } from '../../domain/documents/types';
import { MAX_SET_PIECE_COUNT } from '../../domain/matchDay/matchDayEdits';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocuments } from '../../hooks/useDocument';
import { useEditGuard } from '../../hooks/useEditGuard';
import { radii, spacing } from '../../theme';
import { ExerciseThumbnail } from '../Board/ExerciseThumbnail';
import { ExercisePickerSheet } from '../Session/ExercisePickerSheet';
import {
  Button,
  IconButton,
  ListCard,
  Row,
  Section,
  Text,
  Touchable,
} from '../ui';

interface SetPieceSectionProps {
  matchDay: MatchSetup;
  onChange: (setPieceIds: string[]) => void;
}

/** The library's set pieces that the team will use in this match. */
export function SetPieceSection({
  matchDay: { sport, setPieceIds = [] },
  onChange,
}: SetPieceSectionProps) {
  const navigation = useNavigation();
  const { isViewer } = useClubAccess();
  const guardEdit = useEditGuard();
  const setPieces = useDocuments('exercise', setPieceIds);
  const [isPicking, setIsPicking] = useState(false);
  const freeCount = MAX_SET_PIECE_COUNT - setPieceIds.length;

  function renderSetPiece(exerciseId: string) {
    const title = setPieces.get(exerciseId)?.title ?? 'Removed set piece';
    return (
      <Row key={exerciseId} style={styles.row}>
        <Touchable
          label={title}
          onPress={() => navigation.navigate('ExerciseDetails', { exerciseId })}
          style={styles.link}
        >
          <ExerciseThumbnail
            exerciseId={exerciseId}
            width={88}
            height={64}
            style={styles.drawing}
          />
          <Text variant="subheading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
        </Touchable>
        {!isViewer && (
          <IconButton
            label={`Detach ${title}`}
            icon={X}
            color="textSecondary"
            onPress={() =>
              guardEdit(() =>
                onChange(setPieceIds.filter(id => id !== exerciseId)),
              )
            }
          />
        )}
      </Row>
    );
  }

  if (isViewer && setPieceIds.length === 0) {
    return null;
  }
  return (
    <Section
      title="Set pieces"
      detail={freeCount === 0 ? `Up to ${MAX_SET_PIECE_COUNT}` : undefined}
    >
      {setPieceIds.length > 0 && (
        <ListCard>{setPieceIds.map(renderSetPiece)}</ListCard>
      )}
      {!isViewer && freeCount > 0 && (
        <Button
          variant="dashed"
          icon={Plus}
          label="Attach set pieces"
          onPress={() => guardEdit(() => setIsPicking(true))}
        />
      )}
      <ExercisePickerSheet
        title="Attach set pieces"
        kind="setPiece"
        sport={sport}
        addedIds={setPieceIds}
        maxCount={freeCount}
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={pickedIds =>
          onChange([...new Set([...setPieceIds, ...pickedIds])])
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  drawing: { borderRadius: radii.input },
  title: { flex: 1 },
});
