import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { createThemedStyles, ThemeProvider } from '../../theme';
import { EmptyState } from '../ui';
import { useSystemThemeName } from './AppTheme';

function CrashMessage({ onRestart }: { onRestart: () => void }) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your saved work and your drafts are still on this device."
        action={{ label: 'Restart Chalkline', onPress: onRestart }}
      />
    </ScrollView>
  );
}

/** Replaces the app, store included, after a render error. Restarting mounts it again from storage. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ThemeProvider name={useSystemThemeName()}>
      <CrashMessage onRestart={resetErrorBoundary} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, backgroundColor: colors.background },
}));
