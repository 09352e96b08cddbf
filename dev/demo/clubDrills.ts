import {
  defineCone,
  defineGoalkeeper,
  defineTeamA,
  defineTeamB,
} from '../../src/domain/templates/tokens';
import type { ExerciseTemplate } from '../../src/domain/templates/types';

export const CLUB_DRILLS: ExerciseTemplate[] = [
  {
    id: 'club-activation',
    sport: 'football',
    surface: { view: 'grid', lengthMeters: 20, widthMeters: 18 },
    kind: 'exercise',
    title: 'Ladder and hurdle activation',
    description:
      'Quick feet through the ladder, two hurdles, then a one-two with the server. Jog back around the outside.',
    objectives: [
      'Stay on the balls of the feet',
      'Keep the head up before the pass',
    ],
    tags: ['Warm-up', 'Agility'],
    playerCount: 12,
    series: 2,
    reps: 6,
    workSec: 25,
    restSec: 20,
    intensity: 3,
    tokens: {
      ladder: { type: 'ladder', at: [14, -4] },
      hurdle1: { type: 'hurdle', at: [8.5, -4] },
      hurdle2: { type: 'hurdle', at: [6, -4] },
      cone1: defineCone(20, -7),
      cone2: defineCone(20, 7),
      a2: defineTeamA('2', 19, -4),
      server: { type: 'neutral', label: 'N', at: [3, 5] },
      a3: defineTeamA('3', 17, 5),
    },
    carrierId: 'server',
    steps: [
      {
        note: 'Through the ladder and over both hurdles.',
        lines: [
          ['run', 'a2', [2.5, -4]],
          ['pass', 'server', 'a2'],
        ],
      },
      {
        note: 'Return the pass and jog back.',
        lines: [
          ['pass', 'a2', 'server'],
          ['run', 'a2', [19, 1], [10, 2]],
        ],
      },
    ],
  },
  {
    id: 'club-slalom',
    sport: 'football',
    surface: { view: 'half' },
    kind: 'exercise',
    title: 'Slalom and finish',
    description:
      'Dribble through the poles with both feet, play a one-two around the mannequin and finish from the edge of the area.',
    objectives: [
      'Take a touch with every step',
      'Look at the goalkeeper before shooting',
    ],
    tags: ['Dribbling', 'Finishing'],
    playerCount: 10,
    series: 2,
    reps: 6,
    workSec: 30,
    restSec: 35,
    intensity: 5,
    tokens: {
      goalkeeper: defineGoalkeeper(2.5),
      pole1: { type: 'pole', at: [41, -4] },
      pole2: { type: 'pole', at: [36, 4] },
      pole3: { type: 'pole', at: [31, -4] },
      mannequin: { type: 'mannequin', at: [20, 0] },
      a9: defineTeamA('9', 48, 0),
      a10: defineTeamA('10', 21, 13),
    },
    carrierId: 'a9',
    steps: [
      {
        note: 'Slalom through the poles and find 10.',
        lines: [
          ['dribble', 'a9', [27, 0]],
          ['pass', 'a9', 'a10'],
        ],
      },
      {
        note: 'Run around the mannequin for the return, and finish.',
        lines: [
          ['run', 'a9', [13, -3], [20, -9]],
          ['pass', 'a10', 'a9'],
          ['shot', 'a9', [-1, 2.4]],
        ],
      },
    ],
  },
  {
    id: 'club-build-up',
    sport: 'football',
    surface: { view: 'half' },
    kind: 'exercise',
    title: 'Building out against a press',
    description:
      'The goalkeeper, back four and holding midfielder play through three pressing forwards and score in the mini goals.',
    objectives: [
      'Split the centre-backs wide',
      'Find the free player behind the first line',
    ],
    tags: ['Possession', 'Build-up'],
    playerCount: 9,
    series: 4,
    reps: 2,
    workSec: 90,
    restSec: 45,
    intensity: 6,
    tokens: {
      goal1: { type: 'miniGoal', at: [50, -22], rotationDegrees: 180 },
      goal2: { type: 'miniGoal', at: [50, 22], rotationDegrees: 180 },
      goalkeeper: defineGoalkeeper(4),
      a4: defineTeamA('4', 11, -16),
      a5: defineTeamA('5', 11, 16),
      a2: defineTeamA('2', 27, -29),
      a3: defineTeamA('3', 27, 29),
      a6: defineTeamA('6', 28, 2),
      b9: defineTeamB('9', 19, 1),
      b7: defineTeamB('7', 23, 19),
      b11: defineTeamB('11', 23, -19),
    },
    carrierId: 'goalkeeper',
    steps: [
      {
        note: 'The goalkeeper plays short and invites the press.',
        lines: [
          ['pass', 'goalkeeper', 'a4'],
          ['run', 'b11', [16, -19]],
          ['run', 'b9', [12, -4]],
          ['run', 'a6', [25, -7]],
        ],
      },
      {
        note: '6 shows behind the press and bounces the ball wide.',
        lines: [
          ['run', 'a2', [33, -28]],
          ['pass', 'a4', 'a6'],
          ['pass', 'a6', 'a2'],
        ],
      },
      {
        note: '2 drives on and scores.',
        lines: [
          ['dribble', 'a2', [41, -25]],
          ['pass', 'a2', 'goal1'],
        ],
      },
    ],
  },
  {
    id: 'club-pressing',
    sport: 'football',
    surface: { view: 'grid', lengthMeters: 32, widthMeters: 26 },
    kind: 'exercise',
    title: 'Pressing traps 4 v 4',
    description:
      'Show the ball to the touchline, then press together. A goal within five seconds of winning the ball counts double.',
    objectives: [
      'Curve the run to block the pass back',
      'Press as the ball travels',
    ],
    tags: ['Defending', 'Pressing'],
    playerCount: 8,
    series: 4,
    reps: 1,
    workSec: 180,
    restSec: 75,
    intensity: 9,
    tokens: {
      goal1: { type: 'miniGoal', at: [0, 0] },
      goal2: { type: 'miniGoal', at: [32, 0], rotationDegrees: 180 },
      trap: { type: 'zone', at: [6, 6], to: [20, 13], color: 'yellow' },
      b4: defineTeamB('4', 5, -1),
      b2: defineTeamB('2', 10, 10),
      b3: defineTeamB('3', 10, -10),
      b8: defineTeamB('8', 18, 1),
      a9: defineTeamA('9', 12, -2),
      a7: defineTeamA('7', 19, 9),
      a11: defineTeamA('11', 20, -8),
      a6: defineTeamA('6', 26, 0),
    },
    carrierId: 'b4',
    steps: [
      {
        note: '9 curves the run and forces the pass wide.',
        lines: [
          ['pass', 'b4', 'b2'],
          ['run', 'a9', [6, 4], [6, -3]],
          ['run', 'a7', [13.5, 10]],
          ['run', 'a6', [20, 4]],
          ['run', 'a11', [14, -3]],
        ],
      },
      {
        note: '6 steps in front of the pass inside and counters.',
        lines: [
          ['run', 'a6', [16, 4]],
          ['pass', 'b2', 'a6'],
          ['pass', 'a6', 'a11'],
        ],
      },
      {
        note: '11 scores within five seconds.',
        lines: [
          ['dribble', 'a11', [7, -2]],
          ['pass', 'a11', 'goal1'],
        ],
      },
    ],
  },
  {
    id: 'club-passing-y',
    sport: 'football',
    surface: { view: 'grid', lengthMeters: 24, widthMeters: 20 },
    kind: 'exercise',
    title: 'Passing Y',
    description:
      'Pass, set and play through to the third player. Follow your pass, and alternate sides.',
    objectives: ['Check away before receiving', 'Pass to the far foot'],
    tags: ['Passing', 'Warm-up'],
    playerCount: 8,
    series: 2,
    reps: 3,
    workSec: 75,
    restSec: 20,
    intensity: 4,
    tokens: {
      cone1: defineCone(24, -2),
      cone2: defineCone(13, 2),
      cone3: defineCone(1, -9),
      cone4: defineCone(1, 9),
      a4: defineTeamA('4', 23, 0),
      a8: defineTeamA('8', 12, 0),
      a7: defineTeamA('7', 3, 8),
      a11: defineTeamA('11', 3, -8),
    },
    carrierId: 'a4',
    steps: [
      {
        note: 'Pass in, and follow for the set.',
        lines: [
          ['pass', 'a4', 'a8'],
          ['run', 'a4', [17, 3.5], [21, 4]],
          ['run', 'a7', [6, 7]],
        ],
      },
      {
        note: 'Set it back and play through.',
        lines: [
          ['pass', 'a8', 'a4'],
          ['pass', 'a4', 'a7'],
          ['run', 'a8', [5, 1]],
        ],
      },
    ],
  },
];
