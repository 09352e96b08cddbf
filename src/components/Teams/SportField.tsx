import type { Sport } from '../../domain/documents/types';
import { SPORT_LABELS, SPORTS } from '../../domain/sports';
import { Chip, Field, Row } from '../ui';

interface SportFieldProps {
  value: Sport;
  onChange: (sport: Sport) => void;
}

export function SportField({ value, onChange }: SportFieldProps) {
  return (
    <Field label="Sport">
      <Row isWrapping gap="xs">
        {SPORTS.map(sport => (
          <Chip
            key={sport}
            role="radio"
            label={SPORT_LABELS[sport]}
            isSelected={sport === value}
            onPress={() => sport !== value && onChange(sport)}
          />
        ))}
      </Row>
    </Field>
  );
}
