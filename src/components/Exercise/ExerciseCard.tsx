import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExerciseSummary } from '../../domain/documents/summary';
import { KIND_LABELS } from '../../domain/exercise/createExercise';
import { formatCount } from '../../domain/text';
import { formatMinutes } from '../../domain/time';
import { spacing } from '../../theme';
import { ExerciseThumbnail } from '../Board/ExerciseThumbnail';
import { ConflictBadge } from '../Sync/ConflictBadge';
import { Row, Text, TouchableCard } from '../ui';

const DRAWING_ASPECT_RATIO = 1.38;
const CARD_BORDER_WIDTH = 1;

function describeExercise({ kind, durationMin, frameCount }: ExerciseSummary) {
  const lead =
    kind === 'setPiece' ? KIND_LABELS.setPiece : formatMinutes(durationMin);
  return `${lead} · ${formatCount(frameCount, 'frame')}`;
}

interface ExerciseCardProps {
  exercise: ExerciseSummary;
  width: number;
}

/** An exercise's drawing and title. It opens the exercise. */
export const ExerciseCard = memo(function ExerciseCard({
  exercise,
  width,
}: ExerciseCardProps) {
  const navigation = useNavigation();
  const description = describeExercise(exercise);
  const conflictLabel = exercise.conflictSourceId ? ', Conflict copy' : '';
  return (
    <TouchableCard
      isFlush
      label={`${exercise.title}, ${description}${conflictLabel}`}
      onPress={() =>
        navigation.navigate('ExerciseDetails', { exerciseId: exercise.id })
      }
      style={{ width, flexGrow: 1 }}
    >
      <ExerciseThumbnail
        exerciseId={exercise.id}
        width={width - 2 * CARD_BORDER_WIDTH}
        height={Math.round(width / DRAWING_ASPECT_RATIO)}
      />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {exercise.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {description}
        </Text>
        {exercise.conflictSourceId && (
          <Row>
            <ConflictBadge document={exercise} />
          </Row>
        )}
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  texts: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
