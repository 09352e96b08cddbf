import SearchX from 'lucide-react-native/icons/search-x';
import Shapes from 'lucide-react-native/icons/shapes';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exercise, Sport } from '../../domain/documents/types';
import { KIND_LABELS } from '../../domain/exercise/createExercise';
import {
  filterExercises,
  type ExerciseFilter,
} from '../../domain/exercise/filterExercises';
import { listTags } from '../../domain/exercise/tags';
import { sortByKey } from '../../domain/sorting';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { spacing } from '../../theme';
import {
  Chip,
  ChipRow,
  EmptyState,
  RecyclingList,
  SearchField,
  SportChips,
} from '../ui';
import { ExercisePickerRow } from './ExercisePickerRow';

const KINDS: Exercise['kind'][] = ['exercise', 'setPiece'];
const MAX_TAG_CHIP_COUNT = 30;

export interface ExercisePickerListProps {
  /** The sport that is shown first. */
  sport: Sport;
  /** Lists only this kind. */
  kind?: Exercise['kind'];
  /** Marked as already added. They can be picked again. */
  addedIds?: readonly string[];
  pickedIds: readonly string[];
  onToggle: (exerciseId: string) => void;
}

export function ExercisePickerList({
  sport,
  kind,
  addedIds = [],
  pickedIds,
  onToggle,
}: ExercisePickerListProps) {
  const summaries = useDocumentSummaries('exercise');
  const [filter, setFilter] = useState<ExerciseFilter>({ sport });
  const library = useMemo(
    () =>
      sortByKey(
        filterExercises(summaries, { kind }),
        ({ updatedAt }) => -Date.parse(updatedAt),
      ),
    [summaries, kind],
  );
  const tags = useMemo(
    () => listTags(filterExercises(library, { sport: filter.sport })),
    [library, filter.sport],
  );
  const exercises = useMemo(
    () => filterExercises(library, filter),
    [library, filter],
  );
  const selectedTags = filter.tags ?? [];
  const updateFilter = (changes: ExerciseFilter) =>
    setFilter({ ...filter, ...changes });
  const noun = KIND_LABELS[kind ?? 'exercise'].toLowerCase();

  if (library.length === 0) {
    return (
      <EmptyState
        icon={Shapes}
        title={`No ${noun}s yet`}
        message="Draw one or start from a template, and it is added here."
      />
    );
  }
  const filterChips = (
    <View style={styles.chips}>
      <SportChips
        value={filter.sport}
        onChange={chosenSport => updateFilter({ sport: chosenSport, tags: [] })}
        onSelectAll={() => updateFilter({ sport: undefined, tags: [] })}
      />
      <ChipRow>
        {(kind ? [] : KINDS).map(chipKind => (
          <Chip
            key={chipKind}
            role="checkbox"
            label={`${KIND_LABELS[chipKind]}s`}
            isSelected={filter.kind === chipKind}
            onPress={() =>
              updateFilter({
                kind: filter.kind === chipKind ? undefined : chipKind,
              })
            }
          />
        ))}
        {tags.slice(0, MAX_TAG_CHIP_COUNT).map(tag => (
          <Chip
            key={`#${tag}`}
            role="checkbox"
            label={tag}
            isSelected={selectedTags.includes(tag)}
            onPress={() =>
              updateFilter({
                tags: selectedTags.includes(tag)
                  ? selectedTags.filter(other => other !== tag)
                  : [...selectedTags, tag],
              })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
  return (
    <>
      <SearchField
        placeholder={`Search ${noun}s`}
        value={filter.query ?? ''}
        onChangeText={query => updateFilter({ query })}
        style={styles.search}
      />
      <RecyclingList
        data={exercises}
        keyExtractor={exercise => exercise.id}
        renderItem={({ item }) => (
          <ExercisePickerRow
            exercise={item}
            pickNumber={pickedIds.indexOf(item.id) + 1}
            isAlreadyAdded={addedIds.includes(item.id)}
            onPress={() => onToggle(item.id)}
          />
        )}
        ListHeaderComponent={filterChips}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={`No ${noun}s found`}
            message="Try other words or another sport, or draw a new one."
            action={{
              label: 'Clear filters',
              variant: 'secondary',
              onPress: () => setFilter({}),
            }}
          />
        }
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  chips: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
