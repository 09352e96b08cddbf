import type { Sport } from '../../domain/documents/types';
import { SPORT_LABELS, SPORTS } from '../../domain/sports';
import { Chip, ChipRow } from './Chip';

interface SportChipsProps {
  /** Undefined selects "All sports". */
  value: Sport | undefined;
  onChange: (sport: Sport) => void;
  /** Adds an "All sports" chip. */
  onSelectAll?: () => void;
}

export function SportChips({ value, onChange, onSelectAll }: SportChipsProps) {
  return (
    <ChipRow>
      {onSelectAll && (
        <Chip
          role="radio"
          label="All sports"
          isSelected={value === undefined}
          onPress={onSelectAll}
        />
      )}
      {SPORTS.map(sport => (
        <Chip
          key={sport}
          role="radio"
          label={SPORT_LABELS[sport]}
          isSelected={sport === value}
          onPress={() => onChange(sport)}
        />
      ))}
    </ChipRow>
  );
}
