import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** Secondary text at the end of the heading, such as a count. */
  detail?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
        {action && (
          <Touchable
            label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" color="textSecondary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
