import { array, number, string } from 'yup';
import type { Sport } from '../domain/documents/types';
import { SPORTS } from '../domain/sports';
import type { PersistedValue } from './persistence/ValueStore';

export interface Preferences {
  themeMode: 'system' | 'light' | 'dark';
  /** Read it with `useActiveClub`, which falls back to the first club. */
  activeClubId: string | undefined;
  /** Read it with `useActiveSport`, which falls back to the default sport. */
  activeSport: Sport | undefined;
  hockeyVariant: 'field' | 'rink' | 'ice';
  librarySort: 'recent' | 'title' | 'duration';
  /** Null while reminders are off. */
  reminderLeadMinutes: number | null;
  calendarView: 'month' | 'week';
  /** Team ids of all clubs. None of a club's teams means all of them. */
  myTeamIds: string[];
  pdfLayout: 'detailed' | 'compact';
}

export type PreferenceKey = keyof Preferences;

function defineUserValue<Value>(
  key: PreferenceKey,
  schema: PersistedValue<Value>['schema'],
  defaultValue: Value,
): PersistedValue<Value> {
  return { key, scope: 'user', schema, defaultValue };
}

export const PREFERENCES: {
  [Key in PreferenceKey]: PersistedValue<Preferences[Key]>;
} = {
  themeMode: {
    key: 'themeMode',
    scope: 'device',
    schema: string().oneOf(['system', 'light', 'dark']),
    defaultValue: 'system',
  },
  activeClubId: defineUserValue('activeClubId', string(), undefined),
  activeSport: defineUserValue(
    'activeSport',
    string().oneOf(SPORTS),
    undefined,
  ),
  hockeyVariant: defineUserValue(
    'hockeyVariant',
    string().oneOf(['field', 'rink', 'ice']),
    'field',
  ),
  librarySort: defineUserValue(
    'librarySort',
    string().oneOf(['recent', 'title', 'duration']),
    'recent',
  ),
  reminderLeadMinutes: defineUserValue(
    'reminderLeadMinutes',
    number().integer().min(0).nullable(),
    60,
  ),
  calendarView: defineUserValue(
    'calendarView',
    string().oneOf(['month', 'week']),
    'month',
  ),
  myTeamIds: defineUserValue('myTeamIds', array(string().required()), []),
  pdfLayout: defineUserValue(
    'pdfLayout',
    string().oneOf(['detailed', 'compact']),
    'detailed',
  ),
};
