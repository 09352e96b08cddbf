import { StyleSheet, View } from 'react-native';
import { spacing, ThemeProvider } from '../../theme';
import { Screen, ScreenHeader, Skeleton } from '../ui';

/** A full-screen board whose exercise is still on its way to this device. */
export function BoardSkeleton() {
  return (
    <ThemeProvider name="navy">
      <Screen>
        <ScreenHeader title="Exercise" isModal />
        <View
          accessible
          role="progressbar"
          aria-label="Loading"
          style={styles.content}
        >
          <Skeleton height="75%" />
          <Skeleton height={52} />
        </View>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, padding: spacing.lg },
});
