import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CalendarToolbar } from '../../components/Calendar/CalendarToolbar';
import { MonthView } from '../../components/Calendar/MonthView';
import { WeekView } from '../../components/Calendar/WeekView';
import {
  ADD_BUTTON_CLEARANCE,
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
import type { DateKey } from '../../domain/time';
import { useActiveClub } from '../../hooks/useActiveClub';
import { useCalendarPosition } from '../../hooks/useCalendarPosition';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useEventTeamResolver } from '../../hooks/useEventTeam';
import { useLocale } from '../../hooks/useLocale';
import { usePreference } from '../../hooks/usePreference';
import type { TabParameters } from '../../navigators/routeParameters';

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
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const { isViewer } = useClubAccess();
  const guardEdit = useEditGuard();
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

  const addEvent = useCallback(
    (date: DateKey) =>
      guardEdit(() => navigation.navigate('EventEditor', { date })),
    [guardEdit, navigation],
  );
  const viewProps = {
    schedule,
    today: position.today,
    pageIndex: position.pageIndex,
    onPageIndexChange: position.goToPage,
    onAddEvent: isViewer ? undefined : addEvent,
  };

  return (
    <Screen>
      <TabHeader
        title={formatDate(position.selectedDate, 'monthYear')}
        actions={
          <SegmentedControl
            options={VIEW_OPTIONS}
            value={view}
            onChange={setView}
            style={styles.viewControl}
          />
        }
      >
        <CalendarToolbar
          view={view}
          filter={filter}
          onFilterChange={setFilter}
          onTurnPage={offset => position.goToPage(position.pageIndex + offset)}
          onToday={position.goToToday}
        />
      </TabHeader>
      <ScrollView key={view} contentContainerStyle={styles.content}>
        {view === 'month' ? (
          <MonthView
            {...viewProps}
            selectedDate={position.selectedDate}
            onSelectDate={position.selectDate}
            emptyReason={
              (events.length === 0 && 'noEvents') ||
              (isFilterActive(filter) ? 'filtered' : 'freeDay')
            }
          />
        ) : (
          <WeekView {...viewProps} />
        )}
      </ScrollView>
      {!isViewer && (
        <AddButton
          label="New event"
          isIconOnly
          onPress={() => addEvent(position.selectedDate)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { width: 148 },
  content: { flexGrow: 1, paddingBottom: ADD_BUTTON_CLEARANCE - 16 },
});
