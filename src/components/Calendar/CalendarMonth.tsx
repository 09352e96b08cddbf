import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { listWeekDates } from '../../domain/calendar/dates';
import { getPageStart } from '../../domain/calendar/pages';
import type { DateKey } from '../../domain/time';
import { useCalendarDays } from '../../hooks/useCalendarDays';
import { useLocale } from '../../hooks/useLocale';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles, MAX_BAR_FONT_SCALE, spacing } from '../../theme';
import { ADD_BUTTON_CLEARANCE, Columns, Text } from '../ui';
import type { CalendarViewProps } from './calendarViewProps';
import { DayAgenda, type EmptyReason } from './DayAgenda';
import { MonthGrid } from './MonthGrid';
import { Pager } from './Pager';
import { WeekLoadCard } from './WeekLoadCard';

/** The window height from which the grid has room for event titles. */
const MIN_TITLED_HEIGHT = 600;

interface CalendarMonthProps extends CalendarViewProps {
  selectedDate: DateKey;
  onSelectDate: (date: DateKey) => void;
  emptyReason: EmptyReason;
}

/** The month's grid, then the selected day's events and its week's load. */
export function CalendarMonth({
  schedule,
  today,
  pageIndex,
  onPageIndexChange,
  onAddEvent,
  selectedDate,
  onSelectDate,
  emptyReason,
}: CalendarMonthProps) {
  const styles = useStyles();
  const { firstDayOfWeek, formatDate } = useLocale();
  const { height, isWide, isLandscape, hasLargeText } = useWindowLayout();
  // The grid answers a tap or a swipe before the agenda and the load render.
  const agendaDate = useDeferredValue(selectedDate);
  const weekDates = useMemo(
    () => listWeekDates(agendaDate, firstDayOfWeek),
    [agendaDate, firstDayOfWeek],
  );
  const weekDays = useCalendarDays(schedule, weekDates);
  const isSideBySide = isWide && isLandscape;

  const agenda = (
    <DayAgenda
      date={agendaDate}
      events={weekDays.find(day => day.date === agendaDate)?.events ?? []}
      emptyReason={emptyReason}
      onAddEvent={onAddEvent}
    />
  );
  const load = <WeekLoadCard days={weekDays} today={today} />;

  return (
    <View style={isSideBySide && styles.sideBySide}>
      <View style={[styles.panel, isSideBySide && styles.widePanel]}>
        <View aria-hidden style={styles.weekdays}>
          {weekDates.map((date, index) => (
            <Text
              key={index}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.weekday}
            >
              {formatDate(date, isWide ? 'weekday' : 'weekdayInitial')}
            </Text>
          ))}
        </View>
        <Pager
          pageIndex={pageIndex}
          onPageIndexChange={onPageIndexChange}
          renderPage={index => (
            <MonthGrid
              monthStart={getPageStart('month', index, firstDayOfWeek)}
              schedule={schedule}
              today={today}
              selectedDate={index === pageIndex ? selectedDate : undefined}
              hasTitles={isWide && height >= MIN_TITLED_HEIGHT && !hasLargeText}
              onSelect={onSelectDate}
            />
          )}
        />
      </View>
      {isSideBySide ? (
        <View style={[styles.details, styles.sideDetails]}>
          {agenda}
          {load}
        </View>
      ) : (
        <View style={styles.details}>
          <Columns first={agenda} second={load} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sideBySide: { flexGrow: 1, flexDirection: 'row' },
  panel: { paddingBottom: spacing.xs, backgroundColor: colors.surface },
  widePanel: { flex: 5 },
  weekdays: { flexDirection: 'row', padding: spacing.xs },
  weekday: { flex: 1 },
  details: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  sideDetails: { flex: 3 },
}));
