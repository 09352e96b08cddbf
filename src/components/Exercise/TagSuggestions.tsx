import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { listTags, parseTags } from '../../domain/exercise/tags';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { Chip, ChipRow } from '../ui';

const MAX_SUGGESTION_COUNT = 12;
const COMMON_TAGS = [
  'Warm-up',
  'Passing',
  'Possession',
  'Finishing',
  'Defending',
  'Transition',
  'Fitness',
];

interface TagSuggestionsProps {
  tagsText: string;
  onChange: (tagsText: string) => void;
}

/** The club's most used tags, then common ones. A tap appends one to `tagsText`. */
export function TagSuggestions({ tagsText, onChange }: TagSuggestionsProps) {
  const exercises = useDocumentSummaries('exercise');
  const knownTags = useMemo(
    () => listTags([...exercises, { tags: COMMON_TAGS }]),
    [exercises],
  );
  const currentTags = parseTags(tagsText);
  const currentKeys = currentTags.map(tag => tag.toLowerCase());
  const suggestions = knownTags
    .filter(tag => !currentKeys.includes(tag.toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <ChipRow>
      {suggestions.map(tag => (
        <Chip
          key={tag}
          label={tag}
          accessibilityLabel={`Add tag ${tag}`}
          icon={Plus}
          onPress={() => onChange([...currentTags, tag].join(', '))}
        />
      ))}
    </ChipRow>
  );
}
