import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View } from 'react-native';
import { formatEntrySummary } from '../../domain/session/entryText';
import type { ResolvedEntry } from '../../domain/session/resolveSession';
import { formatClock, formatMinutes } from '../../domain/time';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Row, Text, Touchable, type TouchableProps } from '../ui';
import { EntryPicture } from './EntryPicture';
import { useHasLimitedWidth } from './useHasLimitedWidth';

interface EntryRowProps extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  resolvedEntry: ResolvedEntry;
  isMovable?: boolean;
  onPress?: () => void;
}

export function EntryRow({
  resolvedEntry,
  isMovable,
  onPress,
  ...accessibilityProps
}: EntryRowProps) {
  const styles = useStyles();
  const isStacked = useHasLimitedWidth();
  const { entry, kind, title } = resolvedEntry;
  const isRemoved = kind === 'removed';
  const startTime = formatClock(resolvedEntry.startMin);
  const duration = formatMinutes(resolvedEntry.durationMin);
  const summary = isRemoved ? 'Removed' : formatEntrySummary(resolvedEntry);
  const content = (
    <>
      <Row gap="md">
        <EntryPicture
          resolvedEntry={resolvedEntry}
          width={isStacked ? 64 : 80}
        />
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {isStacked ? `${startTime} · ${duration}` : startTime}
          </Text>
          <Text
            variant="subheading"
            color={isRemoved ? 'textSecondary' : 'text'}
            numberOfLines={3}
            style={isRemoved && styles.removedTitle}
          >
            {title}
          </Text>
          {summary !== '' && (
            <Text
              variant="caption"
              color={isRemoved ? 'danger' : 'textSecondary'}
            >
              {summary}
            </Text>
          )}
        </View>
        <Row gap="xs" style={!isMovable && styles.unmovableEnd}>
          {!isStacked && <Text variant="subheading">{duration}</Text>}
          {isMovable && <Icon icon={GripVertical} color="textSecondary" />}
        </Row>
      </Row>
      {!!entry.note && (
        <Text
          variant="caption"
          numberOfLines={isMovable ? 3 : undefined}
          style={styles.note}
        >
          {entry.note}
        </Text>
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      {...accessibilityProps}
      label={[title, duration, `starts at ${startTime}`, summary, entry.note]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  removedTitle: { textDecorationLine: 'line-through' },
  unmovableEnd: { paddingRight: spacing.sm },
  note: {
    marginHorizontal: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.borderStrong,
  },
}));
