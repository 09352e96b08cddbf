import type { Team } from '../documents/types';
import { SPORT_LABELS } from '../sports';
import { formatCount } from '../text';

export function formatTeamSize(size: number): string {
  return `${size}-a-side`;
}

/** "Football · 11-a-side · 18 players" */
export function describeTeam({ sport, size, players }: Team): string {
  return [
    SPORT_LABELS[sport],
    formatTeamSize(size),
    formatCount(players.length, 'player'),
  ].join(' · ');
}
