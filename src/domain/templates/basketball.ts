import { defineTeamA, defineTeamB } from './tokens';
import type { ExerciseTemplate } from './types';

export const BASKETBALL_TEMPLATES: ExerciseTemplate[] = [
  {
    id: 'basketball-pick-and-roll',
    sport: 'basketball',
    surface: { view: 'half' },
    kind: 'exercise',
    title: 'High pick and roll',
    description:
      "The centre sets a ball screen above the arc, with shooters in both corners. The ball handler reads the screener's defender: pull up against a drop, or hit the roll when that defender steps up. Play live to a basket or a stop.",
    objectives: [
      'Wait until the screen is set',
      'Go shoulder to shoulder with the screener',
      'Roll hard with a target hand up',
    ],
    tags: ['Offence', 'Ball screens'],
    playerCount: 6,
    series: 3,
    reps: 4,
    workSec: 25,
    restSec: 25,
    intensity: 6,
    tokens: {
      a1: defineTeamA('1', 10.8, -1),
      a5: defineTeamA('5', 6, 3),
      a2: defineTeamA('2', 1.4, 6.9),
      a3: defineTeamA('3', 1.4, -6.9),
      bX1: defineTeamB('X1', 8.8, -1),
      bX5: defineTeamB('X5', 4.3, 1.8),
    },
    carrierId: 'a1',
    steps: [
      {
        note: "5 sprints up and screens the ball handler's defender.",
        lines: [
          ['screen', 'a5', [8.9, 0.7]],
          ['run', 'bX5', [6.6, 1.4]],
          ['run', 'a3', [5, -6.4]],
        ],
      },
      {
        note: '1 comes off the screen and draws both defenders. 5 rolls.',
        lines: [
          ['dribble', 'a1', [7.6, 4.6], [11.4, 3.6]],
          ['run', 'a5', [3.8, -0.6], [6.4, -0.9]],
          ['run', 'bX5', [5.6, 4.6]],
          ['run', 'bX1', [9.6, 2.4], [11, 0]],
        ],
      },
      {
        note: '1 bounces the pocket pass, and 5 finishes.',
        lines: [
          ['pass', 'a1', 'a5'],
          ['shot', 'a5', [1.575, 0]],
        ],
      },
    ],
  },
  {
    id: 'basketball-weave',
    sport: 'basketball',
    surface: { view: 'full' },
    kind: 'exercise',
    title: 'Three-player weave',
    description:
      'Three players go the length of the court without dribbling. Each passer runs behind the receiver and fills the outside lane. Finish with a bounce pass and a lay-up, and start the next group as the shot goes up.',
    objectives: [
      'Pass ahead of the runner',
      'Run behind the player you passed to',
      'Call the receiver’s name',
    ],
    tags: ['Passing', 'Transition', 'Warm-up'],
    playerCount: 9,
    series: 2,
    reps: 6,
    workSec: 20,
    restSec: 20,
    intensity: 5,
    tokens: {
      a1: defineTeamA('1', 26.5, 0),
      a2: defineTeamA('2', 26.5, 5.5),
      a3: defineTeamA('3', 26.5, -5.5),
    },
    carrierId: 'a1',
    steps: [
      {
        note: '1 passes to 2 and runs behind them.',
        lines: [
          ['run', 'a2', [21.5, 1.6]],
          ['pass', 'a1', 'a2'],
          ['run', 'a1', [19.5, 5.6], [24.5, 6]],
          ['run', 'a3', [21, -5]],
        ],
      },
      {
        note: '2 passes to 3 and goes behind.',
        lines: [
          ['run', 'a3', [15.5, -1.2]],
          ['pass', 'a2', 'a3'],
          ['run', 'a2', [13, -5.6], [19, -6]],
          ['run', 'a1', [14.5, 5]],
        ],
      },
      {
        note: '3 passes to 1 and goes behind.',
        lines: [
          ['run', 'a1', [9, 1]],
          ['pass', 'a3', 'a1'],
          ['run', 'a3', [6.5, 5.4], [12.5, 6]],
          ['run', 'a2', [7.5, -5]],
        ],
      },
      {
        note: '1 bounces it to 2 for the lay-up.',
        lines: [
          ['run', 'a2', [3.2, -1.5]],
          ['pass', 'a1', 'a2'],
          ['shot', 'a2', [1.575, 0]],
          ['run', 'a3', [3.4, 2]],
        ],
      },
    ],
  },
  {
    id: 'basketball-box',
    sport: 'basketball',
    surface: { view: 'half' },
    kind: 'setPiece',
    title: 'Box from the baseline',
    description:
      'An inbound play under the basket that screens the screener. The first screen frees the centre at the ring, and the second frees the shooter in the corner. The point guard pops to the top as the safety pass.',
    objectives: [
      'Start on the slap of the ball',
      'Look at the ring first and the corner second',
      'Keep a safety pass open',
    ],
    tags: ['Inbounds', 'Screens'],
    playerCount: 5,
    series: 2,
    reps: 5,
    workSec: 15,
    restSec: 25,
    intensity: 3,
    tokens: {
      a3: defineTeamA('3', -0.6, 3.4),
      a2: defineTeamA('2', 2.6, 2.8),
      a4: defineTeamA('4', 5.8, 2.8),
      a5: defineTeamA('5', 5.8, -2.8),
      a1: defineTeamA('1', 2.6, -2.8),
    },
    carrierId: 'a3',
    steps: [
      {
        note: '2 sets a diagonal screen, and 5 cuts to the block. 1 pops to the top.',
        lines: [
          ['screen', 'a2', [4.9, -1.3]],
          ['run', 'a5', [2.4, 1.6], [2.6, -1.8]],
          ['run', 'a1', [9.4, -2.4], [6.5, -6]],
        ],
      },
      {
        note: '4 screens for the screener, who runs to the corner.',
        lines: [
          ['screen', 'a4', [4.6, 1]],
          ['run', 'a2', [2.2, 6.8], [7.4, 3.6]],
        ],
      },
      {
        note: '3 inbounds to 2 for the shot and steps in to rebound.',
        lines: [
          ['pass', 'a3', 'a2'],
          ['shot', 'a2', [1.575, 0]],
          ['run', 'a3', [1.6, -2.2], [-0.8, -1]],
        ],
      },
    ],
  },
];
