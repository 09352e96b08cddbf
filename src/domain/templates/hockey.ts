import { defineGoalkeeper, defineTeamA, defineTeamB } from './tokens';
import type { ExerciseTemplate } from './types';

export const HOCKEY_TEMPLATES: ExerciseTemplate[] = [
  {
    id: 'hockey-penalty-corner',
    sport: 'hockey',
    surface: { variant: 'field', view: 'half' },
    kind: 'setPiece',
    title: 'Penalty corner: slip left',
    description:
      'The injector pushes out to the first stopper, who shapes to flick and draws the first runner. A short slip to the left opens the lane for the second striker. The injector follows in to the post for a deflection.',
    objectives: [
      'Stop the ball outside the circle',
      'Disguise the slip until the runner commits',
      'Keep a first hit below the backboard',
    ],
    tags: ['Penalty corners', 'Finishing'],
    playerCount: 8,
    series: 2,
    reps: 6,
    workSec: 15,
    restSec: 35,
    intensity: 4,
    tokens: {
      goalkeeper: defineGoalkeeper(1.2),
      b2: defineTeamB('2', -1, 4.6),
      b3: defineTeamB('3', -1, -4.6),
      a7: defineTeamA('7', 0, -11.9),
      a5: defineTeamA('5', 16.5, 1),
      a4: defineTeamA('4', 18.5, -6),
      a9: defineTeamA('9', 14, 11),
    },
    carrierId: 'a7',
    steps: [
      {
        note: '7 injects to the top of the circle. The first runner closes down.',
        lines: [
          ['pass', 'a7', 'a5'],
          ['run', 'b2', [11, 2.2]],
          ['run', 'a9', [8, 8]],
        ],
      },
      {
        note: '5 draws the runner and slips the ball left.',
        lines: [
          ['run', 'a4', [13, -5]],
          ['pass', 'a5', 'a4'],
          ['run', 'a7', [2, -4.8], [4, -9]],
          ['run', 'a9', [3, 4.6]],
          ['run', 'b3', [6, -0.5]],
        ],
      },
      {
        note: '4 sweeps it low to the far corner.',
        lines: [['shot', 'a4', [-0.6, 1.2]]],
      },
    ],
  },
  {
    id: 'hockey-behind-goal',
    sport: 'hockey',
    surface: { variant: 'rink', view: 'half' },
    kind: 'exercise',
    title: 'Attack from behind the goal',
    description:
      "The carrier skates behind the goal to turn the defenders' heads. A team-mate waits, then cuts into the area from the blind side. The last player shifts across to guard against the counter-attack.",
    objectives: [
      'Protect the ball along the boards',
      'Cut when the defender looks away',
      'Shoot first time',
    ],
    tags: ['Attacking', 'Combinations'],
    playerCount: 6,
    series: 3,
    reps: 4,
    workSec: 30,
    restSec: 30,
    intensity: 6,
    tokens: {
      goalkeeper: defineGoalkeeper(3.9),
      b2: defineTeamB('2', 7, 3.4),
      b3: defineTeamB('3', 9, -2),
      a2: defineTeamA('2', 17, 1),
      a3: defineTeamA('3', 12, 7.4),
      a4: defineTeamA('4', 13.5, -6.5),
    },
    carrierId: 'a2',
    steps: [
      {
        note: '2 plays wide, and 3 carries the ball down the boards.',
        lines: [
          ['pass', 'a2', 'a3'],
          ['dribble', 'a3', [2.4, 6.4], [6, 10]],
          ['run', 'a4', [11, -6.8]],
        ],
      },
      {
        note: '3 goes behind the goal. The defenders turn to watch.',
        lines: [
          ['dribble', 'a3', [1.6, -4.4], [-1, 1]],
          ['run', 'b2', [5, 2.4]],
          ['run', 'b3', [6.4, -0.6]],
          ['run', 'a2', [15, -1]],
        ],
      },
      {
        note: '4 cuts in on the blind side and shoots first time.',
        lines: [
          ['run', 'a4', [7.2, -3.8]],
          ['pass', 'a3', 'a4'],
          ['shot', 'a4', [2.5, 0.5]],
        ],
      },
    ],
  },
  {
    id: 'hockey-breakout',
    sport: 'hockey',
    surface: { variant: 'ice', view: 'full' },
    kind: 'exercise',
    title: 'Breakout to a 3 on 1',
    description:
      'The defender collects the puck behind the net and passes up to the winger on the boards. The centre swings low for the touch pass and leads the rush through the neutral zone. Finish the 3 on 1, then change lines.',
    objectives: [
      'Check over the shoulder before collecting the puck',
      'Support low and slow, then accelerate',
      'Cross the blue line behind the puck',
    ],
    tags: ['Breakouts', 'Transition'],
    playerCount: 7,
    series: 3,
    reps: 4,
    workSec: 25,
    restSec: 50,
    intensity: 8,
    tokens: {
      goalkeeper: defineGoalkeeper(5.2, 0, 'G'),
      aRD: defineTeamA('RD', 58, 0),
      aRW: defineTeamA('RW', 43, 13),
      aC: defineTeamA('C', 43, -2),
      aLW: defineTeamA('LW', 44, -11),
      bD: defineTeamB('D', 22, 0),
    },
    carrierId: 'aRD',
    steps: [
      {
        note: 'The defender skates out and finds the winger. The centre swings low.',
        lines: [
          ['dribble', 'aRD', [54, 9], [58, 7]],
          ['pass', 'aRD', 'aRW'],
          ['run', 'aC', [44, 6], [54, 1]],
        ],
      },
      {
        note: 'A touch pass to the centre, who carries through the neutral zone.',
        lines: [
          ['run', 'aC', [39, 5]],
          ['pass', 'aRW', 'aC'],
          ['dribble', 'aC', [21, 4]],
          ['run', 'aRW', [23, 12]],
          ['run', 'aLW', [23, -8]],
          ['run', 'bD', [15, 1.5]],
        ],
      },
      {
        note: 'The centre draws the defender and passes across for a one-timer.',
        lines: [
          ['dribble', 'aC', [14, 5.5]],
          ['run', 'aLW', [10, -4.5]],
          ['pass', 'aC', 'aLW'],
          ['shot', 'aLW', [3.4, 0.5]],
          ['run', 'aRW', [8, 7]],
          ['run', 'bD', [10.5, 2.6]],
        ],
      },
    ],
  },
];
