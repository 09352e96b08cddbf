import { memo } from 'react';
import { View } from 'react-native';
import { EVENT_TYPE_LABELS } from '../../domain/calendar/eventTypes';
import type { CalendarDay } from '../../domain/calendar/schedule';
import type { CalendarEvent } from '../../domain/documents/types';
import type { DateKey } from '../../domain/time';
import { useEventTitle } from '../../hooks/useEventPlan';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Text, Touchable } from '../ui';
import { DayNumber } from './DayNumber';
import { EVENT_TYPE_ICONS, EVENT_TYPE_TONES } from './eventTypeStyles';

const MAX_DOT_COUNT = 4;
const MAX_TITLE_COUNT = 3;

interface DayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  isToday: boolean;
  isOutsideMonth: boolean;
  /** Shows event titles in place of dots. */
  hasTitles: boolean;
  onSelect: (date: DateKey) => void;
}

export const DayCell = memo(function DayCell({
  day: { date, events },
  isSelected,
  isToday,
  isOutsideMonth,
  hasTitles,
  onSelect,
}: DayCellProps) {
  const styles = useStyles();
  const { formatDate } = useLocale();
  const label = [
    formatDate(date, 'long'),
    ...(isToday ? ['today'] : []),
    ...events.map(({ event }) => EVENT_TYPE_LABELS[event.type]),
  ].join(', ');
  const titleCount =
    events.length > MAX_TITLE_COUNT ? MAX_TITLE_COUNT - 1 : MAX_TITLE_COUNT;
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, hasTitles && styles.tallCell]}
    >
      <DayNumber
        date={date}
        isFilled={isSelected}
        isOutlined={isToday}
        isMuted={isOutsideMonth}
      />
      {hasTitles ? (
        <>
          {events.slice(0, titleCount).map(({ event }) => (
            <EventTitle key={event.id} event={event} />
          ))}
          {events.length > titleCount && (
            <Text color="textSecondary" {...smallTextProps} style={styles.more}>
              {events.length - titleCount} more
            </Text>
          )}
        </>
      ) : (
        events.length > 0 && (
          <View style={[styles.dots, isOutsideMonth && styles.faded]}>
            {events.slice(0, MAX_DOT_COUNT).map(({ event }, index) => (
              <View key={index} style={[styles.dot, styles[event.type]]} />
            ))}
          </View>
        )
      )}
    </Touchable>
  );
});

const smallTextProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function EventTitle({ event }: { event: CalendarEvent }) {
  const styles = useStyles();
  const { background, text } = useTheme().tones[EVENT_TYPE_TONES[event.type]];
  const Glyph = EVENT_TYPE_ICONS[event.type];
  const title = useEventTitle(event);
  return (
    <View style={[styles.titlePill, { backgroundColor: background }]}>
      <Glyph size={11} color={text} />
      <Text
        variant="captionBold"
        {...smallTextProps}
        style={[styles.title, { color: text }]}
      >
        {title}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, minHeight: 50, alignItems: 'center', gap: 2 },
  tallCell: {
    minHeight: 104,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  dots: { flexDirection: 'row', gap: 3 },
  faded: { opacity: 0.45 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  training: { backgroundColor: colors.training },
  // A diamond and a ring, so that colour alone does not carry the type.
  game: {
    backgroundColor: colors.game,
    borderRadius: 1,
    transform: [{ rotate: '45deg' }],
  },
  meeting: { borderWidth: 1.5, borderColor: colors.meeting },
  titlePill: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.xs,
    borderRadius: 5,
  },
  title: { flex: 1, fontSize: 12 },
  more: { fontSize: 12, lineHeight: 18 },
}));
