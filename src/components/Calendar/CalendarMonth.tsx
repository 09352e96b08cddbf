import { useCallback, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { listWeekDates } from '../../domain/calendar/dates';
import { getPageStart, isSameMonth } from '../../domain/calendar/pages';
import type { DateKey } from '../../domain/time';
import { useCalendarDays } from '../../hooks/useCalendarDays';
import { useLocale } from '../../hooks/useLocale';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles, spacing } from '../../theme';
import type { CalendarViewProps } from './calendarViewProps';
import type { EmptyReason } from './DayAgenda';
import { MonthDetails } from './MonthDetails';
import { MonthGrid } from './MonthGrid';
import { Pager } from './Pager';
import { WeekdayRow } from './WeekdayRow';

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
  const { firstDayOfWeek } = useLocale();
  const { height, isWide, isLandscape, hasLargeText } = useWindowLayout();
  // A tap marks its day, and a swipe changes the title, before the rest renders.
  const agendaDate = useDeferredValue(selectedDate);
  const weekDates = useMemo(
    () => listWeekDates(agendaDate, firstDayOfWeek),
    [agendaDate, firstDayOfWeek],
  );
  const weekDays = useCalendarDays(schedule, weekDates);
  const isSideBySide = isWide && isLandscape;
  const markedDate = isSameMonth(selectedDate, agendaDate)
    ? selectedDate
    : agendaDate;
  const hasTitles = isWide && height >= MIN_TITLED_HEIGHT && !hasLargeText;
  const renderMonth = useCallback(
    (index: number) => {
      const monthStart = getPageStart('month', index, firstDayOfWeek);
      return (
        <MonthGrid
          monthStart={monthStart}
          schedule={schedule}
          today={today}
          selectedDate={
            isSameMonth(markedDate, monthStart) ? markedDate : undefined
          }
          hasTitles={hasTitles}
          onSelect={onSelectDate}
        />
      );
    },
    [firstDayOfWeek, hasTitles, markedDate, onSelectDate, schedule, today],
  );

  return (
    <View style={isSideBySide && styles.sideBySide}>
      <View style={[styles.panel, isSideBySide && styles.widePanel]}>
        <WeekdayRow dates={weekDates} />
        <Pager
          pageIndex={pageIndex}
          onPageIndexChange={onPageIndexChange}
          renderPage={renderMonth}
        />
      </View>
      <MonthDetails
        date={agendaDate}
        weekDays={weekDays}
        today={today}
        emptyReason={emptyReason}
        isSideBySide={isSideBySide}
        onAddEvent={onAddEvent}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sideBySide: { flexGrow: 1, flexDirection: 'row' },
  panel: { paddingBottom: spacing.xs, backgroundColor: colors.surface },
  widePanel: { flex: 5 },
}));
