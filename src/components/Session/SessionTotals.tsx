import { StyleSheet, View } from 'react-native';
import type { ResolvedSession } from '../../domain/session/resolveSession';
import { formatMinutes } from '../../domain/time';
import { spacing } from '../../theme';
import { Column, Row, Text } from '../ui';
import { LoadChart } from './LoadChart';

function Figure({ label, value }: { label: string; value: string | number }) {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`}>
      <Text variant="heading" style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function SessionTotals({ resolved }: { resolved: ResolvedSession }) {
  const { entries, totalMin, exerciseCount, plannedLoad } = resolved;
  return (
    <Column gap="xs">
      <Row isWrapping style={styles.figures}>
        <Figure label="Total" value={formatMinutes(totalMin)} />
        <Figure
          label={exerciseCount === 1 ? 'Exercise' : 'Exercises'}
          value={exerciseCount}
        />
        <Figure label="Planned load" value={plannedLoad || '–'} />
      </Row>
      {plannedLoad > 0 && <LoadChart entries={entries} height={44} />}
      {plannedLoad === 0 && exerciseCount > 0 && (
        <Text variant="caption" color="textSecondary">
          Planned load is intensity × minutes. These exercises have no intensity
          yet.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: spacing.xl },
  value: { fontSize: 20, lineHeight: 26 },
});
