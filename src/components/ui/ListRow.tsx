import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  subtitle?: string;
  /** The current value of a setting, at the end of the row, or under a large title. */
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const chevron = <Icon icon={ChevronRight} size={18} color="textSecondary" />;

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && chevron,
  isDestructive,
  ...touchableProps
}: ListRowProps) {
  const color = isDestructive ? 'danger' : 'text';
  const { hasLargeText } = useWindowLayout();
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="subheading" color={color}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {!!value && hasLargeText && <Text color="textSecondary">{value}</Text>}
      </View>
      {!!value && !hasLargeText && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
});
