import {
  defineCone,
  defineGoalkeeper,
  defineTeamA,
  defineTeamB,
} from './tokens';
import type { ExerciseTemplate } from './types';

export const FOOTBALL_TEMPLATES: ExerciseTemplate[] = [
  {
    id: 'football-overlap',
    sport: 'football',
    surface: { view: 'half' },
    kind: 'exercise',
    title: 'Overlap and cut-back',
    description:
      'Four attackers play against three defenders and a goalkeeper. The winger drives inside to fix the full-back, and the overlapping player attacks the space outside. Restart from the midfielder after each finish, and change flanks between series.',
    objectives: [
      'Time the overlap as the winger takes the first touch',
      'Fix the defender before releasing the ball',
      'Arrive late for the cut-back',
    ],
    tags: ['Attacking', 'Crossing', 'Finishing'],
    playerCount: 8,
    series: 3,
    reps: 4,
    workSec: 45,
    restSec: 45,
    intensity: 7,
    tokens: {
      channel: { type: 'zone', at: [5, 13], to: [31, 33] },
      goalkeeper: defineGoalkeeper(2.5),
      b5: defineTeamB('5', 14, -10),
      b4: defineTeamB('4', 15, 4),
      b3: defineTeamB('3', 19, 22),
      a9: defineTeamA('9', 29, -11),
      a8: defineTeamA('8', 42, -3),
      a7: defineTeamA('7', 33, 21),
      a2: defineTeamA('2', 45, 27),
    },
    carrierId: 'a8',
    steps: [
      {
        note: '8 finds the winger, who drives inside while 2 overlaps.',
        lines: [
          ['pass', 'a8', 'a7'],
          ['dribble', 'a7', [22, 13]],
          ['run', 'a2', [19, 29.5], [33, 33]],
          ['run', 'a9', [20, -4], [25, -10]],
        ],
      },
      {
        note: '7 slides the ball behind the full-back. 9 attacks the near post.',
        lines: [
          ['run', 'a2', [6, 20], [11, 28]],
          ['pass', 'a7', 'a2'],
          ['run', 'a9', [6, 3]],
          ['run', 'a8', [16, -2]],
          ['run', 'b4', [6, 9]],
          ['run', 'b5', [8, -5]],
          ['run', 'b3', [13, 19]],
        ],
      },
      {
        note: '2 cuts the ball back for 8 to finish first time.',
        lines: [
          ['pass', 'a2', 'a8'],
          ['shot', 'a8', [-1, -2.5]],
        ],
      },
    ],
  },
  {
    id: 'football-rondo',
    sport: 'football',
    surface: { view: 'grid', lengthMeters: 12, widthMeters: 12 },
    kind: 'exercise',
    title: 'Rondo 4 v 2',
    description:
      'Four players keep the ball from two defenders, with two touches at most. Each stays on one side of the square and moves along it to offer an angle. A pass between the defenders scores a point. Whoever loses the ball goes in the middle.',
    objectives: [
      'Open the body to see both neighbours',
      'Move while the ball travels',
      'Draw the defenders in, then split them',
    ],
    tags: ['Possession', 'Warm-up'],
    playerCount: 6,
    series: 3,
    reps: 4,
    workSec: 30,
    restSec: 15,
    intensity: 3,
    tokens: {
      cone1: defineCone(0, -6),
      cone2: defineCone(0, 6),
      cone3: defineCone(12, -6),
      cone4: defineCone(12, 6),
      a4: defineTeamA('4', 0, 0),
      a6: defineTeamA('6', 6, -6),
      a8: defineTeamA('8', 6, 6),
      a10: defineTeamA('10', 12, 0),
      b2: defineTeamB('2', 5.5, -2),
      b3: defineTeamB('3', 7.5, 1.5),
    },
    carrierId: 'a6',
    steps: [
      {
        note: 'Play around the outside to pull both defenders across.',
        lines: [
          ['pass', 'a6', 'a4'],
          ['pass', 'a4', 'a8'],
          ['run', 'b2', [3.6, 2.4]],
          ['run', 'b3', [8.2, 3.4]],
        ],
      },
      {
        note: '8 splits the defenders while 10 moves across to support.',
        lines: [
          ['pass', 'a8', 'a6'],
          ['run', 'a10', [12, -2.5]],
        ],
      },
      {
        note: 'Move the ball on before the press recovers.',
        lines: [
          ['pass', 'a6', 'a10'],
          ['run', 'b2', [5, -3]],
          ['run', 'b3', [9, -0.5]],
        ],
      },
    ],
  },
  {
    id: 'football-corner',
    sport: 'football',
    surface: { view: 'half' },
    kind: 'setPiece',
    title: 'Near-post corner',
    description:
      'Three attackers start together at the edge of the area. The first runner attacks the near post and flicks on, the second blocks a marker, and the third arrives at the far post. One player stays outside the area for second balls.',
    objectives: [
      'Deliver fast and flat to the near post',
      'Start the runs as the taker drops an arm',
      'Cover the far post and the second ball',
    ],
    tags: ['Corners', 'Finishing'],
    playerCount: 9,
    series: 2,
    reps: 6,
    workSec: 20,
    restSec: 30,
    intensity: 4,
    tokens: {
      goalkeeper: defineGoalkeeper(1.5),
      b2: defineTeamB('2', 4, 13),
      b4: defineTeamB('4', 8, -3),
      b5: defineTeamB('5', 10, -11),
      a7: defineTeamA('7', 0.3, 33.6),
      a9: defineTeamA('9', 18, 6),
      a5: defineTeamA('5', 18, -2),
      a4: defineTeamA('4', 18, -10),
      a8: defineTeamA('8', 27, 5),
    },
    carrierId: 'a7',
    steps: [
      {
        note: '9 darts to the near post as the corner comes in. 5 blocks a marker.',
        lines: [
          ['run', 'a9', [6, 7], [11, 4]],
          ['pass', 'a7', 'a9', [9, 21]],
          ['screen', 'a5', [12, -3]],
        ],
      },
      {
        note: '9 flicks on, and 4 curves round to the far post.',
        lines: [
          ['run', 'a4', [4.5, -7], [8, -19]],
          ['pass', 'a9', 'a4'],
          ['run', 'a8', [19, 2]],
        ],
      },
      {
        note: '4 finishes first time.',
        lines: [['shot', 'a4', [-1, -2]]],
      },
    ],
  },
];
