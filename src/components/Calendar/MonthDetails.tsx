import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDay } from '../../domain/calendar/schedule';
import type { DateKey } from '../../domain/time';
import { spacing } from '../../theme';
import { ADD_BUTTON_CLEARANCE, Columns } from '../ui';
import type { CalendarViewProps } from './calendarViewProps';
import { DayAgenda, type EmptyReason } from './DayAgenda';
import { WeekLoadCard } from './WeekLoadCard';

interface MonthDetailsProps extends Pick<
  CalendarViewProps,
  'today' | 'onAddEvent'
> {
  date: DateKey;
  /** The week that contains `date`. */
  weekDays: CalendarDay[];
  emptyReason: EmptyReason;
  /** True when it stands beside the grid. */
  isSideBySide: boolean;
}

/** The selected day's events and its week's load. */
export const MonthDetails = memo(function MonthDetails({
  date,
  weekDays,
  today,
  emptyReason,
  isSideBySide,
  onAddEvent,
}: MonthDetailsProps) {
  const agenda = (
    <DayAgenda
      date={date}
      events={weekDays.find(day => day.date === date)?.events ?? []}
      emptyReason={emptyReason}
      onAddEvent={onAddEvent}
    />
  );
  const load = <WeekLoadCard days={weekDays} today={today} />;
  return isSideBySide ? (
    <View style={[styles.details, styles.sideDetails]}>
      {agenda}
      {load}
    </View>
  ) : (
    <View style={styles.details}>
      <Columns first={agenda} second={load} />
    </View>
  );
});

const styles = StyleSheet.create({
  details: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  sideDetails: { flex: 3 },
});
