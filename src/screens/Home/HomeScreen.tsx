import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { ClubSwitcher } from '../../components/Club/ClubSwitcher';
import { ResumeDraftBanner } from '../../components/Exercise/ResumeDraftBanner';
import { ComingUpSection } from '../../components/Home/ComingUpSection';
import { NextEventCard } from '../../components/Home/NextEventCard';
import { QuietSyncStatus } from '../../components/Home/QuietSyncStatus';
import { RecentExercises } from '../../components/Home/RecentExercises';
import { SubscriptionNotice } from '../../components/Home/SubscriptionNotice';
import { TodaySection } from '../../components/Home/TodaySection';
import {
  Columns,
  IconButton,
  Row,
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
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';

export function HomeScreen() {
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const [sport, setSport] = useActiveSport();
  const today = useToday();
  const nowMs = useCurrentMinute();
  const schedule = useUpcomingSchedule('activeClub');
  const nextEvent = findNextEvent(schedule, nowMs);
  const { isWide } = useWindowLayout();
  // With nothing scheduled, as in a new club, a phone leads with the exercises.
  const isExercisesFirst = !isWide && schedule.length === 0;

  const todaySection = <TodaySection schedule={schedule} today={today} />;
  const comingUpSection = <ComingUpSection schedule={schedule} today={today} />;

  return (
    <Screen>
      <TabHeader
        title={formatDate(today, 'long')}
        overline={
          <Row gap="md" style={styles.overline}>
            <View style={styles.club}>
              <ClubSwitcher />
            </View>
            <QuietSyncStatus />
          </Row>
        }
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
        <ResumeDraftBanner />
        <Columns
          first={
            <>
              {nextEvent && <NextEventCard event={nextEvent} nowMs={nowMs} />}
              <SubscriptionNotice />
              {!isExercisesFirst && todaySection}
              {isWide && comingUpSection}
            </>
          }
          second={
            <>
              <RecentExercises sport={sport} />
              {isExercisesFirst && todaySection}
              {!isWide && comingUpSection}
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overline: { zIndex: 1 },
  club: { flexShrink: 1 },
  settings: { marginRight: -spacing.sm },
});
