import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { ResumeDraftBanner } from '../Exercise/ResumeDraftBanner';
import { Chip, ChipRow, Column, SegmentedControl } from '../ui';
import type { FacetFilter } from './useFacetFilter';

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'exercise', label: 'Exercises' },
  { value: 'setPiece', label: 'Set pieces' },
] as const;

interface LibraryListHeaderProps {
  facetFilter: FacetFilter;
  hasExercises: boolean;
}

/** What scrolls away with the cards: the category switch and the chosen tags. */
export const LibraryListHeader = memo(function LibraryListHeader({
  facetFilter,
  hasExercises,
}: LibraryListHeaderProps) {
  const { kind = 'all', tags = [] } = facetFilter.facets;
  return (
    <Column gap="sm">
      <ResumeDraftBanner />
      {hasExercises && (
        <SegmentedControl
          options={KIND_OPTIONS}
          value={kind}
          onChange={value =>
            facetFilter.updateFacets({
              kind: value === 'all' ? undefined : value,
            })
          }
        />
      )}
      {tags.length > 0 && (
        <ChipRow>
          {tags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={`Remove filter ${tag}`}
              trailingIcon={X}
              onPress={() => facetFilter.toggleTag(tag)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
});
