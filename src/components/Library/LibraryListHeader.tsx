import X from 'lucide-react-native/icons/x';
import { ResumeDraftBanner } from '../Exercise/ResumeDraftBanner';
import { Chip, ChipRow, Column, SegmentedControl } from '../ui';
import type { LibraryView } from './useLibraryView';

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'exercise', label: 'Exercises' },
  { value: 'setPiece', label: 'Set pieces' },
] as const;

/** What scrolls away with the cards: the category switch and the chosen tags. */
export function LibraryListHeader({ view }: { view: LibraryView }) {
  const { kind = 'all', tags = [] } = view.filter;
  return (
    <Column gap="sm">
      <ResumeDraftBanner />
      {view.allExercises.length > 0 && (
        <SegmentedControl
          options={KIND_OPTIONS}
          value={kind}
          onChange={value =>
            view.updateFilter({ kind: value === 'all' ? undefined : value })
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
              onPress={() => view.toggleTag(tag)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
