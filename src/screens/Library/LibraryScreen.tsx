import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { ExerciseCard } from '../../components/Exercise/ExerciseCard';
import { LibraryEmptyState } from '../../components/Library/LibraryEmptyState';
import { LibraryHeader } from '../../components/Library/LibraryHeader';
import { LibraryListHeader } from '../../components/Library/LibraryListHeader';
import { useLibraryView } from '../../components/Library/useLibraryView';
import { AddButton, CardGrid, EmptyState, Screen } from '../../components/ui';
import type { ExerciseSummary } from '../../domain/documents/summary';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useCreateExercise } from '../../hooks/useCreateExercise';
import { useStableCallback } from '../../hooks/useStableCallback';

function renderExerciseCard(exercise: ExerciseSummary, width: number) {
  return <ExerciseCard exercise={exercise} width={width} />;
}

export function LibraryScreen() {
  const view = useLibraryView();
  const { isViewer } = useClubAccess();
  const createExercise = useCreateExercise();
  const { appliedFilter, sort } = view;
  const { sport } = appliedFilter;
  const addExercise = useStableCallback(() => createExercise({ sport }));
  const resetKey = useMemo(() => [appliedFilter, sort], [appliedFilter, sort]);
  const hasExercises = view.allExercises.some(
    exercise => !sport || exercise.sport === sport,
  );

  const noResults = (
    <EmptyState
      icon={SearchX}
      title="Nothing matches"
      message="Try fewer words, or another category or tag."
      action={{
        label: 'Clear filters',
        variant: 'secondary',
        onPress: view.clearFilter,
      }}
    />
  );
  return (
    <Screen>
      <LibraryHeader view={view} />
      <CardGrid
        items={view.exercises}
        renderCard={renderExerciseCard}
        resetKey={resetKey}
        header={
          <LibraryListHeader
            facetFilter={view.facetFilter}
            hasExercises={view.allExercises.length > 0}
          />
        }
        empty={hasExercises ? noResults : <LibraryEmptyState sport={sport} />}
      />
      {hasExercises && !isViewer && (
        <AddButton label="New exercise" onPress={addExercise} />
      )}
    </Screen>
  );
}
