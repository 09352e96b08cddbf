import type { CalendarEvent } from '../documents/types';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from './dates';
import { formatDuration } from './eventText';
import { findEntriesBetween, type Schedule } from './schedule';

/** Minutes before the start. `null` turns reminders off. */
export type ReminderLead = number | null;

export const REMINDER_LEADS: ReminderLead[] = [
  null,
  0,
  15,
  30,
  MINUTES_PER_HOUR,
  2 * MINUTES_PER_HOUR,
  MINUTES_PER_DAY,
];

export interface Reminder {
  event: CalendarEvent;
  triggerAt: number;
}

export function formatReminderLead(lead: ReminderLead): string {
  if (lead === null) {
    return 'Off';
  }
  return lead === 0 ? 'At the start' : `${formatDuration(lead)} before`;
}

/** Returns the first `maxCount` reminders that are due after `nowMs`, earliest first. */
export function listReminders(
  schedule: Schedule,
  leadMinutes: number,
  nowMs: number,
  maxCount: number,
): Reminder[] {
  return findEntriesBetween(schedule, nowMs, Infinity)
    .map(({ event, startMs }) => ({
      event,
      triggerAt: startMs - leadMinutes * MS_PER_MINUTE,
    }))
    .filter(
      ({ event, triggerAt }) => triggerAt > nowMs && !event.conflictSourceId,
    )
    .slice(0, maxCount);
}
