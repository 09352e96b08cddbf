import type { Sport } from '../../src/domain/documents/types';

export interface DemoTeam {
  name: string;
  sport: Sport;
  size: number;
  /** As a coach would paste it. */
  roster: string;
}

export const DEMO_TEAMS = {
  u15: {
    name: 'U15',
    sport: 'football',
    size: 11,
    roster: `1 Jonas Adler GK
      2 Emil Lund RB
      3 Tiago Costa LB
      4 Chidi Okafor CB
      5 Anton Berg CB
      6 Rafael Silva DM
      7 Leon Weiss RW
      8 Luka Novak CM
      9 Kenji Sato ST
      10 Sami Haddad AM
      11 Diego Mora LW
      12 Mateo Reyes CB
      14 Oskar Dahl CM
      15 Yusuf Amari RW
      17 Ivan Kovač ST
      18 Noah Fischer LB`,
  },
  u12: {
    name: 'U12 Girls',
    sport: 'football',
    size: 9,
    roster: `1 Maya Lindqvist GK
      2 Inês Duarte RB
      3 Freya Walsh CB
      4 Amara Diallo LB
      5 Sofia Ricci CM
      6 Hana Ito CM
      7 Zoë Martin CM
      8 Leila Karim ST
      9 Olivia Brandt ST
      10 Nina Petrova CM
      11 Clara Vidal CB`,
  },
  futsal: {
    name: 'Futsal Seniors',
    sport: 'futsal',
    size: 5,
    roster: `1 Bruno Teixeira GK
      4 Marco Bellini (Fixo)
      7 André Sousa (Ala)
      8 Pavel Horák (Ala)
      9 Felipe Rocha (Pivot)
      10 Karim Mansour (Ala)
      11 Tom Becker (Pivot)`,
  },
} satisfies Record<string, DemoTeam>;

export type DemoTeamKey = keyof typeof DEMO_TEAMS;
