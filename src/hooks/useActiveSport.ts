import type { Sport } from '../domain/documents/types';
import { useCurrentUser } from './useCurrentUser';
import { usePreference } from './usePreference';

/** The sport of the sport switcher. It starts as the user's default sport. */
export function useActiveSport(): [Sport, (sport: Sport) => void] {
  const [sport, setSport] = usePreference('activeSport');
  const defaultSport = useCurrentUser()?.defaultSport ?? 'football';
  return [sport ?? defaultSport, setSport];
}
