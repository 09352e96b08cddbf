import type { ExerciseSort } from '../../domain/exercise/sortExercises';
import { listTags } from '../../domain/exercise/tags';
import { formatCount } from '../../domain/text';
import {
  Button,
  Chip,
  Row,
  Section,
  SegmentedControl,
  Sheet,
  Text,
} from '../ui';
import type { LibraryView } from './useLibraryView';

/** Rarer tags are found through the search field. */
const MAX_LISTED_TAG_COUNT = 40;

const SORT_OPTIONS: { value: ExerciseSort; label: string }[] = [
  { value: 'recent', label: 'Recent' },
  { value: 'title', label: 'A to Z' },
  { value: 'duration', label: 'Shortest' },
];

function TagChips({ view }: { view: LibraryView }) {
  const { tags: selectedTags = [], sport } = view.facetFilter.facets;
  const availableTags = listTags(
    view.allExercises.filter(exercise => !sport || exercise.sport === sport),
  ).slice(0, MAX_LISTED_TAG_COUNT);
  const tags = [...new Set([...availableTags, ...selectedTags])];
  if (tags.length === 0) {
    return (
      <Text color="textSecondary">
        Add tags in an exercise’s details, and filter by them here.
      </Text>
    );
  }
  return (
    <Row isWrapping style={{ rowGap: 0 }}>
      {tags.map(tag => (
        <Chip
          key={tag}
          role="checkbox"
          label={tag}
          isSelected={selectedTags.includes(tag)}
          onPress={() => view.facetFilter.toggleTag(tag)}
        />
      ))}
    </Row>
  );
}

interface LibraryFilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  view: LibraryView;
}

export function LibraryFilterSheet({
  isOpen,
  onClose,
  view,
}: LibraryFilterSheetProps) {
  return (
    <Sheet
      title="Sort and filter"
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          label={`Show ${formatCount(view.exercises.length, 'result')}`}
          onPress={onClose}
        />
      }
    >
      <Section title="Sort">
        <SegmentedControl
          options={SORT_OPTIONS}
          value={view.sort}
          onChange={view.setSort}
        />
      </Section>
      <Section title="Tags">
        <TagChips view={view} />
      </Section>
    </Sheet>
  );
}
