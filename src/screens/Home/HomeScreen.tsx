import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';
import { ClubSwitcher } from '../../components/Club/ClubSwitcher';
import { ResumeDraftBanner } from '../../components/Exercise/ResumeDraftBanner';
import { NextEventCard } from '../../components/Home/NextEventCard';
import { QuietSyncStatus } from '../../components/Home/QuietSyncStatus';
import { RecentExercises } from '../../components/Home/RecentExercises';
import { SubscriptionNotice } from '../../components/Home/SubscriptionNotice';
import { TodaySection } from '../../components/Home/TodaySection';
import {
  Columns,
  IconButton,
  Screen,
  ScrollContent,
  SportChips,
  TabHeader,
} from '../../components/ui';
import { findNextEvent } from '../../domain/calendar/schedule';
import { useActiveSport } from '../../hooks/useActiveSport';
import { useLocale } from '../../hooks/useLocale';
import { useCurrentMinute, useToday } from '../../hooks/useToday';
import { useUpcomingSchedule } from '../../hooks/useUpcomingSchedule';
import { spacing } from '../../theme';

export function HomeScreen() {
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const [sport, setSport] = useActiveSport();
  const today = useToday();
  const nowMs = useCurrentMinute();
  const schedule = useUpcomingSchedule('activeClub');
  const nextEvent = findNextEvent(schedule, nowMs);

  return (
    <Screen>
      <TabHeader
        title={formatDate(today, 'long')}
        overline={<ClubSwitcher />}
        actions={
          <IconButton
            label="Settings"
            icon={Settings}
            onPress={() => navigation.navigate('Settings')}
            style={styles.settings}
          />
        }
      >
        <SportChips value={sport} onChange={setSport} />
      </TabHeader>
      <ScrollContent isFullWidth>
        <QuietSyncStatus />
        <ResumeDraftBanner />
        <Columns
          first={
            <>
              {nextEvent && <NextEventCard event={nextEvent} nowMs={nowMs} />}
              <SubscriptionNotice />
              <TodaySection schedule={schedule} today={today} />
            </>
          }
          second={<RecentExercises sport={sport} />}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ settings: { marginRight: -spacing.sm } });
