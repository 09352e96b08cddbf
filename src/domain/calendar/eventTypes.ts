import type { CalendarEvent } from '../documents/types';

export type EventType = CalendarEvent['type'];

export const EVENT_TYPES: EventType[] = ['training', 'game', 'meeting'];

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  training: 'Training',
  game: 'Game',
  meeting: 'Meeting',
};
