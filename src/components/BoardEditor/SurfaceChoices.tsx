import { StyleSheet, View } from 'react-native';
import type { Sport, Surface } from '../../domain/documents/types';
import { SPORT_LABELS } from '../../domain/sports';
import { spacing } from '../../theme';
import { Chip, SegmentedControl } from '../ui';

type HockeyVariant = NonNullable<Surface['variant']>;

const HOCKEY_OPTIONS = [
  { value: 'field', label: 'Field' },
  { value: 'rink', label: 'Rink' },
  { value: 'ice', label: 'Ice' },
] as const;

interface SportChoicesProps {
  sports: readonly Sport[];
  value: Sport;
  onChange: (sport: Sport) => void;
}

/** Wraps rather than scrolls, so that every sport is in sight. */
export function SportChoices({ sports, value, onChange }: SportChoicesProps) {
  return (
    <View role="radiogroup" aria-label="Sport" style={styles.sports}>
      {sports.map(sport => (
        <Chip
          key={sport}
          role="radio"
          label={SPORT_LABELS[sport]}
          isSelected={sport === value}
          onPress={() => onChange(sport)}
        />
      ))}
    </View>
  );
}

interface HockeyChoicesProps {
  value: HockeyVariant | undefined;
  onChange: (variant: HockeyVariant) => void;
}

export function HockeyChoices({
  value = 'field',
  onChange,
}: HockeyChoicesProps) {
  return (
    <SegmentedControl
      options={HOCKEY_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  sports: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
