import type { RouteProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CalendarToolbar } from '../../components/Calendar/CalendarToolbar';
import { CalendarMonth } from '../../components/Calendar/CalendarMonth';
import { CalendarWeek } from '../../components/Calendar/CalendarWeek';
import {
  AddButton,
  Screen,
  SegmentedControl,
  TabHeader,
} from '../../components/ui';
import {
  EMPTY_FILTER,
  filterSchedule,
  isFilterActive,
} from '../../domain/calendar/filter';
import { createSchedule } from '../../domain/calendar/schedule';
import { useActiveClub } from '../../hooks/useActiveClub';
import { useAddEvent } from '../../hooks/useAddEvent';
import { useCalendarPosition } from '../../hooks/useCalendarPosition';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { useEventTeamResolver } from '../../hooks/useEventTeam';
import { useLocale } from '../../hooks/useLocale';
import { usePreference } from '../../hooks/usePreference';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { TabParameters } from '../../navigators/routeParameters';
import { MAX_BAR_FONT_SCALE } from '../../theme';

const MIN_LONG_TITLE_WIDTH = 375;

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
] as const;

interface CalendarScreenProps {
  route: RouteProp<TabParameters, 'Calendar'>;
}

export function CalendarScreen({ route }: CalendarScreenProps) {
  // The key clears one club's team filter when another club becomes active.
  return <ClubCalendar key={useActiveClub()?.id} route={route} />;
}

function ClubCalendar({ route }: CalendarScreenProps) {
  const { formatDate } = useLocale();
  const { width, fontScale } = useWindowLayout();
  const addEvent = useAddEvent();
  const [view, setView] = usePreference('calendarView');
  const position = useCalendarPosition(view, route.params);
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const events = useDocumentSummaries('event');
  const getTeam = useEventTeamResolver();
  const fullSchedule = useMemo(() => createSchedule(events), [events]);
  const schedule = useMemo(
    () => filterSchedule(fullSchedule, filter, getTeam),
    [fullSchedule, filter, getTeam],
  );

  // The header's controls keep their props, so a swipe renders only the title at once.
  const turnPage = useStableCallback((offset: number) =>
    position.goToPage(position.pageIndex + offset),
  );
  const goToToday = useStableCallback(position.goToToday);
  const addSelectedEvent = useStableCallback(() =>
    addEvent?.(position.selectedDate),
  );
  const viewControl = useMemo(
    () => (
      <SegmentedControl
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
        style={styles.viewControl}
      />
    ),
    [view, setView],
  );

  // A narrow header has no room for "September 2027".
  const title =
    width / Math.min(fontScale, MAX_BAR_FONT_SCALE) < MIN_LONG_TITLE_WIDTH
      ? `${formatDate(position.selectedDate, 'month')} ${position.selectedDate.slice(0, 4)}`
      : formatDate(position.selectedDate, 'monthYear');
  const viewProps = {
    schedule,
    today: position.today,
    pageIndex: position.pageIndex,
    onPageIndexChange: position.goToPage,
    onAddEvent: addEvent,
  };

  return (
    <Screen>
      <TabHeader title={title} actions={viewControl}>
        <CalendarToolbar
          view={view}
          filter={filter}
          onFilterChange={setFilter}
          onTurnPage={turnPage}
          onToday={goToToday}
        />
      </TabHeader>
      <ScrollView key={view} contentContainerStyle={styles.content}>
        {view === 'month' ? (
          <CalendarMonth
            {...viewProps}
            selectedDate={position.selectedDate}
            onSelectDate={position.selectDate}
            emptyReason={
              (events.length === 0 && 'noEvents') ||
              (isFilterActive(filter) ? 'filtered' : 'freeDay')
            }
          />
        ) : (
          <CalendarWeek {...viewProps} />
        )}
      </ScrollView>
      {addEvent && (
        <AddButton label="New event" isIconOnly onPress={addSelectedEvent} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { width: 148 },
  content: { flexGrow: 1 },
});
