import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ExerciseSummary } from '../../domain/documents/summary';
import type { Sport } from '../../domain/documents/types';
import { useRecentSummaries } from '../../hooks/useDocumentSummaries';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { ExerciseCard } from '../Exercise/ExerciseCard';
import { Section } from '../ui';
import { FirstExercisePrompt } from './FirstExercisePrompt';

const RECENT_COUNT = 6;
const CARD_WIDTH = 164;
const CARD_GAP = spacing.md;
const MIN_GRID_CARD_WIDTH = 180;

/** The latest exercises of `sport`: a strip on a phone, and a grid on a tablet. */
export function RecentExercises({ sport }: { sport: Sport }) {
  const navigation = useNavigation();
  const { isWide, hasLargeText } = useWindowLayout();
  const isOfSport = useCallback(
    (exercise: ExerciseSummary) => exercise.sport === sport,
    [sport],
  );
  const exercises = useRecentSummaries('exercise', RECENT_COUNT, isOfSport);
  if (exercises.length === 0) {
    return <FirstExercisePrompt sport={sport} />;
  }
  const openLibrary = () => navigation.navigate('Tabs', { screen: 'Library' });
  return (
    <Section
      title="Recent exercises"
      action={{ label: 'See all', onPress: openLibrary }}
    >
      {isWide ? (
        <ExerciseGrid exercises={exercises} />
      ) : (
        <ScrollView
          key={sport}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {exercises.map(exercise => (
            <View key={exercise.id}>
              <ExerciseCard
                exercise={exercise}
                width={hasLargeText ? 1.5 * CARD_WIDTH : CARD_WIDTH}
              />
            </View>
          ))}
        </ScrollView>
      )}
    </Section>
  );
}

function ExerciseGrid({ exercises }: { exercises: ExerciseSummary[] }) {
  const { size, onLayout } = useLayoutSize();
  const { width } = useWindowLayout();
  // Until it is measured, the grid is the second of two padded columns.
  const gridWidth = size?.width ?? (width - 3 * spacing.lg) / 2;
  const columnCount = gridWidth >= 3 * MIN_GRID_CARD_WIDTH ? 3 : 2;
  const cardWidth = Math.floor((gridWidth + CARD_GAP) / columnCount - CARD_GAP);
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {exercises.map(exercise => (
        <View key={exercise.id}>
          <ExerciseCard exercise={exercise} width={cardWidth} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: CARD_GAP, paddingHorizontal: spacing.lg },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CARD_GAP,
  },
});
