import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK } from '../../domain/calendar/dates';
import { isSameMonth, listMonthGridDates } from '../../domain/calendar/pages';
import type { Schedule } from '../../domain/calendar/schedule';
import type { DateKey } from '../../domain/time';
import { useCalendarDays } from '../../hooks/useCalendarDays';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { DayCell } from './DayCell';

interface MonthGridProps {
  monthStart: DateKey;
  schedule: Schedule;
  today: DateKey;
  selectedDate?: DateKey;
  hasTitles: boolean;
  onSelect: (date: DateKey) => void;
}

export const MonthGrid = memo(function MonthGrid({
  monthStart,
  schedule,
  today,
  selectedDate,
  hasTitles,
  onSelect,
}: MonthGridProps) {
  const { firstDayOfWeek } = useLocale();
  const dates = useMemo(
    () => listMonthGridDates(monthStart, firstDayOfWeek),
    [monthStart, firstDayOfWeek],
  );
  const days = useCalendarDays(schedule, dates);
  const weeks = Array.from({ length: days.length / DAYS_PER_WEEK }, (_, row) =>
    days.slice(row * DAYS_PER_WEEK, (row + 1) * DAYS_PER_WEEK),
  );
  return (
    <View role="radiogroup" style={styles.grid}>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <DayCell
              key={column}
              day={day}
              isSelected={day.date === selectedDate}
              isToday={day.date === today}
              isOutsideMonth={!isSameMonth(day.date, monthStart)}
              hasTitles={hasTitles}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.xs },
  week: { flexDirection: 'row' },
});
