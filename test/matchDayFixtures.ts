import type { Player } from '../src/domain/documents/types';
import {
  createMatchDay,
  type MatchDetails,
} from '../src/domain/matchDay/matchDayEdits';
import {
  readSquad,
  type MatchDay,
  type Squad,
} from '../src/domain/matchDay/squad';
import { fillFromTeam } from '../src/domain/matchDay/squadEdits';
import { writeSquad } from '../src/domain/matchDay/writeSquad';

/** A five-a-side roster. Filling a 1-2-1 benches Gia and Fay. */
export const PLAYERS: Player[] = [
  { id: 'ana', name: 'Ana Reis', number: 12, position: 'Goalkeeper' },
  { id: 'bea', name: 'Bea Lund', number: 14, position: 'Defender' },
  { id: 'gia', name: 'Gia Moss', number: 15, position: 'Defender' },
  { id: 'cat', name: 'Cat Diaz', number: 16, position: 'Midfielder' },
  { id: 'dee', name: 'Dee Wong', number: 17, position: 'Midfielder' },
  { id: 'eva', name: 'Eva Roth', number: 19, position: 'Striker' },
  { id: 'fay', name: 'Fay Cole', number: 20 },
];

export function buildEmptyMatchDay(
  details: Partial<MatchDetails> = {},
): MatchDay {
  return createMatchDay({
    sport: 'football',
    teamSize: 5,
    opponent: 'Harbour Town',
    date: '2027-01-16',
    ...details,
  });
}

export function editSquad(
  matchDay: MatchDay,
  edit: (squad: Squad) => Squad,
  players = PLAYERS,
): MatchDay {
  return writeSquad(matchDay, edit(readSquad(matchDay, players)));
}

export function buildFilledMatchDay(
  details: Partial<MatchDetails> = {},
  players = PLAYERS,
): MatchDay {
  return editSquad(buildEmptyMatchDay(details), fillFromTeam, players);
}
