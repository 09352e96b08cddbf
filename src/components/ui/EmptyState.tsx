import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { EmptyDrawing } from './EmptyDrawing';
import type { IconComponent } from './Icon';
import { Text } from './Text';

/** In a shorter window the drawing would push the action out of sight. */
const MIN_DRAWING_WINDOW_HEIGHT = 600;

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Shown under the action. */
  children?: ReactNode;
}

/** Fills a screen that has no content, no search results, or an error to retry. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const { height } = useWindowLayout();
  return (
    <View style={styles.container}>
      {height >= MIN_DRAWING_WINDOW_HEIGHT && <EmptyDrawing icon={icon} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { maxWidth: 320, gap: 6, marginTop: spacing.md },
  actions: { maxWidth: '100%', gap: spacing.xs },
});
