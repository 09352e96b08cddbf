import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK, listDates } from '../../domain/calendar/dates';
import { getPageStart } from '../../domain/calendar/pages';
import type { DateKey } from '../../domain/time';
import { useCalendarDays } from '../../hooks/useCalendarDays';
import { useLocale } from '../../hooks/useLocale';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { ADD_BUTTON_CLEARANCE } from '../ui';
import type { CalendarViewProps } from './calendarViewProps';
import { Pager } from './Pager';
import { WeekAgenda } from './WeekAgenda';
import { WeekColumns } from './WeekColumns';
import { WeekLoadCard } from './WeekLoadCard';

export function CalendarWeek({
  pageIndex,
  onPageIndexChange,
  schedule,
  today,
  onAddEvent,
}: CalendarViewProps) {
  const { firstDayOfWeek } = useLocale();
  const renderWeek = useCallback(
    (index: number) => (
      <WeekPage
        weekStart={getPageStart('week', index, firstDayOfWeek)}
        schedule={schedule}
        today={today}
        onAddEvent={onAddEvent}
      />
    ),
    [firstDayOfWeek, onAddEvent, schedule, today],
  );
  return (
    <Pager
      pageIndex={pageIndex}
      onPageIndexChange={onPageIndexChange}
      renderPage={renderWeek}
    />
  );
}

interface WeekPageProps extends Pick<
  CalendarViewProps,
  'schedule' | 'today' | 'onAddEvent'
> {
  weekStart: DateKey;
}

const WeekPage = memo(function WeekPage({
  weekStart,
  schedule,
  today,
  onAddEvent,
}: WeekPageProps) {
  const { isWide, hasLargeText } = useWindowLayout();
  const dates = useMemo(() => listDates(weekStart, DAYS_PER_WEEK), [weekStart]);
  const days = useCalendarDays(schedule, dates);
  const Days = isWide && !hasLargeText ? WeekColumns : WeekAgenda;
  return (
    <View style={styles.page}>
      <Days days={days} today={today} onAddEvent={onAddEvent} />
      <WeekLoadCard days={days} today={today} />
    </View>
  );
});

const styles = StyleSheet.create({
  page: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
});
