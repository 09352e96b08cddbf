import { StyleSheet, View } from 'react-native';
import {
  calculateDurationMin,
  calculateRestSeconds,
  calculateWorkSeconds,
  TIMING_RANGES,
  type ExerciseTiming,
} from '../../domain/exercise/timing';
import { formatClock, formatMinutes } from '../../domain/time';
import { spacing } from '../../theme';
import { Card, Column, Row, Stepper, SwitchRow, Text } from '../ui';
import { IntervalBar } from './IntervalBar';

const STEPPERS = [
  { key: 'series', label: 'Series', step: 1, unit: undefined },
  { key: 'reps', label: 'Repetitions', step: 1, unit: undefined },
  { key: 'workSec', label: 'Work', step: 5, unit: 's' },
  { key: 'restSec', label: 'Rest', step: 5, unit: 's' },
] as const;

interface TrainingLoadCardProps {
  timing: ExerciseTiming;
  onChange: (changes: Partial<ExerciseTiming>) => void;
  isReadOnly: boolean;
}

export function TrainingLoadCard({
  timing,
  onChange,
  isReadOnly,
}: TrainingLoadCardProps) {
  const { manualDurationMin } = timing;
  const durationMin = calculateDurationMin(timing);
  const workTime = formatClock(calculateWorkSeconds(timing));
  const restTime = formatClock(calculateRestSeconds(timing));

  function toggleManualDuration(isManual: boolean) {
    const { min, max } = TIMING_RANGES.manualDurationMin;
    const initialMinutes = Math.min(max, Math.max(min, durationMin));
    onChange({ manualDurationMin: isManual ? initialMinutes : undefined });
  }

  return (
    <Card>
      <Row isWrapping style={styles.heading}>
        <Text role="heading" variant="subheading">
          Training load
        </Text>
        <Text variant="title" aria-live="polite">
          {formatMinutes(durationMin)}
        </Text>
      </Row>
      <Column gap="xs">
        <IntervalBar timing={timing} />
        <Text variant="caption" color="textSecondary">
          {`${workTime} work · ${restTime} rest`}
          {manualDurationMin !== undefined && ' · total set by hand'}
        </Text>
      </Column>
      <View style={styles.steppers}>
        {STEPPERS.map(({ key, ...stepperProps }) => (
          <Stepper
            key={key}
            {...stepperProps}
            {...TIMING_RANGES[key]}
            value={timing[key]}
            onChange={value => onChange({ [key]: value })}
            isReadOnly={isReadOnly}
            style={isReadOnly ? styles.readOnlyStepper : styles.stepper}
          />
        ))}
      </View>
      {!isReadOnly && (
        <View style={styles.switchRow}>
          <SwitchRow
            title="Set the total by hand"
            isOn={manualDurationMin !== undefined}
            onChange={toggleManualDuration}
          />
        </View>
      )}
      {!isReadOnly && manualDurationMin !== undefined && (
        <Stepper
          label="Total time"
          unit="min"
          {...TIMING_RANGES.manualDurationMin}
          value={manualDurationMin}
          onChange={value => onChange({ manualDurationMin: value })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stepper: { flexGrow: 1, flexBasis: '45%', minWidth: 148 },
  readOnlyStepper: { flexGrow: 1, flexBasis: '45%' },
  switchRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
