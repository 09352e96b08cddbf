import { StyleSheet, View } from 'react-native';
import type { ResolvedSession } from '../../domain/session/resolveSession';
import { formatMinutes } from '../../domain/time';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { Column, Row, Text } from '../ui';
import { LoadChart } from './LoadChart';

function Figure({ label, value }: { label: string; value: string | number }) {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`}>
      <Text
        variant="heading"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

export function SessionTotals({ resolved }: { resolved: ResolvedSession }) {
  const { entries, totalMin, exerciseCount, plannedLoad } = resolved;
  return (
    <Column gap="xs">
      <Row isWrapping gap="xl">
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
  value: { fontSize: 20, lineHeight: 26 },
});
