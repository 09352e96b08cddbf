import moment from 'moment';
import type { CalendarEvent } from '../src/domain/documents/types';

declare global {
  /** Defined in files that run in test/setup/TimeZoneEnvironment.js. */
  function setTimeZone(timeZone: string): void;
}

/** The dates in 2027 on which each zone's clocks go forward and back, and its skipped time. */
export const CLOCK_CHANGES = [
  {
    timeZone: 'America/Los_Angeles',
    forwardDate: '2027-03-14',
    backDate: '2027-11-07',
    skippedTime: '02:30',
  },
  {
    timeZone: 'Europe/Lisbon',
    forwardDate: '2027-03-28',
    backDate: '2027-10-31',
    skippedTime: '01:30',
  },
  {
    timeZone: 'Pacific/Auckland',
    forwardDate: '2027-09-26',
    backDate: '2027-04-04',
    skippedTime: '02:30',
  },
];

let eventCount = 0;

/** `start` and `end` are local times, such as "2027-01-12T18:00". */
export function buildEvent(
  start: string,
  end: string,
  fields: Partial<CalendarEvent> = {},
): CalendarEvent {
  return {
    id: `event-${++eventCount}`,
    documentType: 'event',
    clubId: 'club',
    version: 1,
    updatedAt: '2027-01-01T00:00:00.000Z',
    deleted: false,
    type: 'training',
    title: 'Training',
    location: '',
    start: moment(start).toISOString(),
    end: moment(end).toISOString(),
    ...fields,
  };
}

export function formatLocalTime(instant: string | Date): string {
  return moment(instant).format('YYYY-MM-DDTHH:mm');
}
