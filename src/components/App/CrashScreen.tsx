import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../theme';
import { EmptyState } from '../ui';

/** Replaces the app after a render error. Restarting mounts it again from storage. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your saved work and your drafts are still on this device."
        action={{ label: 'Restart Chalkline', onPress: resetErrorBoundary }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, backgroundColor: colors.background },
}));
