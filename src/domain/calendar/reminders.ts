import type { CalendarEvent } from '../documents/types';
import { formatCount } from '../text';
import { MS_PER_MINUTE } from './dates';
import { findEntriesBetween, type Schedule } from './schedule';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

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

/** Formats "45 min", "2 h", "1 h 30 min" or "3 days". */
export function formatDuration(totalMinutes: number): string {
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const parts = [
    days > 0 && formatCount(days, 'day'),
    hours > 0 && `${hours} h`,
    minutes > 0 && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(' ') || '0 min';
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
