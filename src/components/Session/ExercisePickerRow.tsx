import { View } from 'react-native';
import type { ExerciseSummary } from '../../domain/documents/summary';
import { getIntensityLabel } from '../../domain/exercise/intensity';
import { formatCount } from '../../domain/text';
import { formatMinutes } from '../../domain/time';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ExerciseThumbnail } from '../Board/ExerciseThumbnail';
import { Text, Touchable } from '../ui';

interface ExercisePickerRowProps {
  exercise: ExerciseSummary;
  /** The position in which it was picked, from 1, or 0 when it is not picked. */
  pickNumber: number;
  isAlreadyAdded: boolean;
  onPress: () => void;
}

export function ExercisePickerRow({
  exercise,
  pickNumber,
  isAlreadyAdded,
  onPress,
}: ExercisePickerRowProps) {
  const styles = useStyles();
  const { id, title, durationMin, playerCount, intensity } = exercise;
  const details = [
    formatMinutes(durationMin),
    playerCount > 0 && formatCount(playerCount, 'player'),
    intensity && getIntensityLabel(intensity),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      role="checkbox"
      aria-checked={pickNumber > 0}
      label={`${title}, ${details}${isAlreadyAdded ? ', already added' : ''}`}
      onPress={onPress}
      style={[styles.row, pickNumber > 0 && styles.pickedRow]}
    >
      <ExerciseThumbnail
        exerciseId={id}
        width={80}
        height={60}
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
        {isAlreadyAdded && (
          <Text variant="captionBold" color="success">
            Already added
          </Text>
        )}
      </View>
      <View style={[styles.mark, pickNumber > 0 && styles.pickedMark]}>
        {pickNumber > 0 && (
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1}>
            {pickNumber}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pickedRow: { backgroundColor: colors.fill },
  thumbnail: { borderRadius: radii.input },
  texts: { flex: 1 },
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
  },
  pickedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
