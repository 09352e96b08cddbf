import { StyleSheet } from 'react-native';
import {
  calculatePlannedLoad,
  getIntensityLabel,
} from '../../domain/exercise/intensity';
import { Card, Row, Text } from '../ui';
import { IntensityPicker } from './IntensityPicker';

interface IntensityCardProps {
  intensity: number | undefined;
  durationMin: number;
  onChange: (intensity: number | undefined) => void;
  isReadOnly: boolean;
}

export function IntensityCard({
  intensity,
  durationMin,
  onChange,
  isReadOnly,
}: IntensityCardProps) {
  if (isReadOnly && intensity === undefined) {
    return null;
  }
  const plannedLoad = calculatePlannedLoad(intensity, durationMin);
  return (
    <Card>
      <Row isWrapping style={styles.heading}>
        <Text role="heading" variant="subheading">
          Intensity
        </Text>
        {intensity !== undefined && (
          <Text variant="subheading">{getIntensityLabel(intensity)}</Text>
        )}
      </Row>
      {!isReadOnly && <IntensityPicker value={intensity} onChange={onChange} />}
      <Text variant="caption" color="textSecondary">
        {intensity === undefined
          ? 'Optional. How hard should it feel? This sets the planned load of your sessions.'
          : `Planned load ${plannedLoad}: intensity ${intensity} × ${durationMin} min`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
