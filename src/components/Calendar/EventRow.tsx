import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { EVENT_TYPE_LABELS } from '../../domain/calendar/eventTypes';
import type { DayEvent } from '../../domain/calendar/schedule';
import { useEventRow } from '../../hooks/useEventRow';
import { useLocale } from '../../hooks/useLocale';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, spacing, useTheme } from '../../theme';
import { ConflictBadge } from '../Sync/ConflictBadge';
import { Icon, ListCard, Row, Text, Touchable } from '../ui';
import { EVENT_TYPE_ICONS } from './eventTypeStyles';

interface EventListProps {
  events: DayEvent[];
  /** Drops the chevron and the type's name, for a narrow column. */
  isCompact?: boolean;
}

/** One day's events, stacked in a card. */
export function EventList({ events, isCompact }: EventListProps) {
  return (
    <ListCard>
      {events.map(dayEvent => (
        <EventRow
          key={dayEvent.event.id}
          dayEvent={dayEvent}
          isCompact={isCompact}
        />
      ))}
    </ListCard>
  );
}

function EventRow({
  dayEvent,
  isCompact,
}: { dayEvent: DayEvent } & Pick<EventListProps, 'isCompact'>) {
  const { colors } = useTheme();
  const { uses24HourClock } = useLocale();
  const { hasLargeText, fontScale } = useWindowLayout();
  const { event } = dayEvent;
  const row = useEventRow(dayEvent);
  const details = [row.teamName, event.location].filter(Boolean);
  const typeLabel = EVENT_TYPE_LABELS[event.type];
  if (details.length === 0 || (!isCompact && row.title !== typeLabel)) {
    details.unshift(typeLabel);
  }
  const timeWidth = (uses24HourClock ? 42 : 68) * fontScale;
  return (
    <Touchable label={row.label} onPress={row.openEvent} style={styles.row}>
      {!hasLargeText && (
        <View style={[styles.times, { minWidth: timeWidth }]}>
          <Text variant="subheading">{row.timeLines[0]}</Text>
          <Text variant="caption" color="textSecondary">
            {row.timeLines[1]}
          </Text>
        </View>
      )}
      <View style={[styles.bar, { backgroundColor: colors[event.type] }]} />
      <View style={styles.texts}>
        {hasLargeText && <Text variant="captionBold">{row.timeText}</Text>}
        <Text variant="subheading" numberOfLines={2}>
          {row.title}
        </Text>
        <Row gap="xs">
          <Icon
            icon={EVENT_TYPE_ICONS[event.type]}
            size={14}
            color={event.type}
          />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={hasLargeText ? 3 : 1}
            style={styles.details}
          >
            {details.join(' · ')}
          </Text>
        </Row>
        {row.planWarning && (
          <Text variant="captionBold" color="warning">
            {row.planWarning}
          </Text>
        )}
        <ConflictBadge document={event} />
      </View>
      {!isCompact && (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  times: { gap: 2 },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: radii.pill },
  texts: { flex: 1, gap: 2 },
  details: { flex: 1 },
});
