import { ActivityIndicator, View } from 'react-native';
import type { DownloadProgress } from '../../store/slices/sync';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Text } from '../ui';

/** Spins until the first page tells how much there is to download. */
export function DownloadProgressBar({
  progress,
}: {
  progress: DownloadProgress | undefined;
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (progress?.remainingCount === undefined) {
    return <ActivityIndicator aria-label="Downloading" color={colors.text} />;
  }

  const { downloadedCount, remainingCount } = progress;
  const totalCount = downloadedCount + remainingCount;
  const percentage = Math.round((100 * downloadedCount) / totalCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Downloading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {`${downloadedCount} of ${totalCount} items`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: 'stretch', minWidth: 220, gap: spacing.sm },
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
