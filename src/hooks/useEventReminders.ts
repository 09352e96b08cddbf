import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import { EVENT_TYPE_LABELS } from '../domain/calendar/eventTypes';
import {
  getEventTitle,
  getLinkedPlan,
  type Plan,
} from '../domain/calendar/planLinks';
import { listReminders, type Reminder } from '../domain/calendar/reminders';
import type { DateFormatter } from '../domain/dateFormatter';
import { showFlash } from '../services/flashMessage';
import { MAX_PENDING_COUNTS } from '../services/notifications/selectSchedulable';
import type { ScheduledNotification } from '../services/notifications/types';
import { useAuthStatus } from './useAuthStatus';
import { useDocuments } from './useDocument';
import { useLocale } from './useLocale';
import { usePreference } from './usePreference';
import { useServices } from './useServices';
import { useCurrentMinute } from './useToday';
import { useUpcomingSchedule } from './useUpcomingSchedule';

function toNotification(
  { event, triggerAt }: Reminder,
  plan: Plan | undefined,
  { formatDate, formatTime }: DateFormatter,
): ScheduledNotification {
  const start = new Date(event.start);
  const details = [
    EVENT_TYPE_LABELS[event.type],
    `${formatDate(start)}, ${formatTime(start)}`,
    event.location,
  ];
  return {
    id: event.id,
    title: getEventTitle(event, plan),
    body: details.filter(Boolean).join(' · '),
    triggerAt,
    data: { eventId: event.id },
  };
}

function showSchedulingError() {
  showFlash({
    type: 'danger',
    message: 'Couldn’t set your reminders. Reopen Chalkline to try again.',
  });
}

function useDueNotifications(): ScheduledNotification[] {
  const isSignedOut = useAuthStatus() === 'signedOut';
  const [leadMinutes] = usePreference('reminderLeadMinutes');
  const schedule = useUpcomingSchedule('allClubs');
  const nowMs = useCurrentMinute();
  const locale = useLocale();
  const reminders = useMemo(() => {
    if (isSignedOut || leadMinutes === null) {
      return [];
    }
    const maxCount = MAX_PENDING_COUNTS.eventReminders;
    return listReminders(schedule, leadMinutes, nowMs, maxCount);
  }, [isSignedOut, leadMinutes, schedule, nowMs]);
  const planIds = reminders.map(({ event }) => getLinkedPlan(event)?.id);
  const sessions = useDocuments('session', planIds);
  const matchDays = useDocuments('matchSetup', planIds);
  return reminders.map(reminder => {
    const planId = getLinkedPlan(reminder.event)?.id ?? '';
    const plan = sessions.get(planId) ?? matchDays.get(planId);
    return toNotification(reminder, plan, locale);
  });
}

function useReminderScheduling() {
  const { notifications } = useServices();
  const dueNotifications = useDueNotifications();
  const getDueNotifications = useEffectEvent(() => dueNotifications);
  const signature = JSON.stringify(dueNotifications);
  // The prompt itself changes the app's state, which must not raise a second one.
  const isPermissionCheckedRef = useRef(false);

  useEffect(() => {
    async function scheduleReminders() {
      if (getDueNotifications().length > 0 && !isPermissionCheckedRef.current) {
        isPermissionCheckedRef.current = true;
        if ((await notifications.getPermission()) === 'undetermined') {
          await notifications.requestPermission();
        }
      }
      await notifications.replaceScheduled(
        'eventReminders',
        getDueNotifications(),
      );
    }
    scheduleReminders().catch(showSchedulingError);
    // Permission may have been granted in the system's settings.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        scheduleReminders().catch(showSchedulingError);
      }
    });
    return () => subscription.remove();
  }, [notifications, signature]);
}

function useReminderPresses() {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const isReady = useAuthStatus() === 'ready';
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return notifications.onPress('eventReminders', ({ eventId }) => {
      if (eventId) {
        navigation.navigate('EventDetails', { eventId });
      }
    });
  }, [notifications, navigation, isReady]);
}

/**
 * Keeps the device's reminders equal to the next events of all the user's clubs, and
 * opens an event when its reminder is pressed. It must stay mounted while signed out,
 * which is when it clears them: Android also unmounts the app when it is merely closed.
 */
export function useEventReminders(): void {
  useReminderScheduling();
  useReminderPresses();
}
