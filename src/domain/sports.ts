import type { Sport } from './documents/types';

export const SPORTS: readonly Sport[] = [
  'football',
  'futsal',
  'basketball',
  'handball',
  'hockey',
];

export const SPORT_LABELS: Record<Sport, string> = {
  football: 'Football',
  futsal: 'Futsal',
  basketball: 'Basketball',
  handball: 'Handball',
  hockey: 'Hockey',
};
