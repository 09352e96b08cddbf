import { defineGoalkeeper, defineTeamA, defineTeamB } from './tokens';
import type { ExerciseTemplate } from './types';

export const FUTSAL_TEMPLATES: ExerciseTemplate[] = [
  {
    id: 'futsal-parallel',
    sport: 'futsal',
    surface: { view: 'half' },
    kind: 'exercise',
    title: 'Parallel pass',
    description:
      'The last player passes to the wing and runs diagonally behind the pressing defender. The winger returns the ball along the touchline, and the far winger attacks the second post. Rotate positions after every finish.',
    objectives: [
      'Change pace after the pass',
      'Play the return parallel to the touchline',
      'Always attack the second post',
    ],
    tags: ['Attacking', 'Combinations'],
    playerCount: 6,
    series: 3,
    reps: 4,
    workSec: 40,
    restSec: 40,
    intensity: 6,
    tokens: {
      goalkeeper: defineGoalkeeper(1.2),
      b2: defineTeamB('2', 14, -1.5),
      b3: defineTeamB('3', 13.5, 6.4),
      a2: defineTeamA('2', 19, 0),
      a3: defineTeamA('3', 17.5, 8.2),
      a4: defineTeamA('4', 16.5, -7.5),
    },
    carrierId: 'a2',
    steps: [
      {
        note: '2 passes wide and runs diagonally behind the defender.',
        lines: [
          ['pass', 'a2', 'a3'],
          ['run', 'a2', [10, 3.5], [14, 1.5]],
          ['run', 'a4', [12, -7]],
        ],
      },
      {
        note: '3 plays the parallel ball down the line.',
        lines: [
          ['run', 'a2', [6, 8.3]],
          ['pass', 'a3', 'a2'],
          ['run', 'a4', [6.5, -5]],
          ['run', 'b2', [9, 3.5]],
          ['run', 'a3', [17, 2]],
        ],
      },
      {
        note: '2 drives it across for a tap-in at the second post.',
        lines: [
          ['run', 'a4', [2, -2.8]],
          ['pass', 'a2', 'a4'],
          ['shot', 'a4', [-0.5, -1]],
        ],
      },
    ],
  },
  {
    id: 'futsal-pivot',
    sport: 'futsal',
    surface: { view: 'half' },
    kind: 'exercise',
    title: 'Pivot lay-off and finish',
    description:
      'The winger plays into the pivot, who holds off the defender with the sole. Two players support at different heights, and the pivot chooses between a lay-off and a turn. Finish within four seconds of the pass into the pivot.',
    objectives: [
      'Shield the ball with the far foot',
      'Support the pivot at speed',
      'Shoot low and first time',
    ],
    tags: ['Finishing', 'Pivot play'],
    playerCount: 7,
    series: 3,
    reps: 5,
    workSec: 30,
    restSec: 30,
    intensity: 6,
    tokens: {
      goalkeeper: defineGoalkeeper(1.2),
      b2: defineTeamB('2', 5.6, 1.4),
      b3: defineTeamB('3', 12.5, -4.4),
      b4: defineTeamB('4', 15, 2.6),
      a5: defineTeamA('5', 8, 0.6),
      a2: defineTeamA('2', 19.5, 0.5),
      a3: defineTeamA('3', 17.5, -7.6),
      a4: defineTeamA('4', 17.5, 7.6),
    },
    carrierId: 'a2',
    steps: [
      {
        note: '2 shifts the ball wide, and 3 drives down the line to open the pass.',
        lines: [
          ['pass', 'a2', 'a3'],
          ['dribble', 'a3', [11.5, -8]],
          ['run', 'a4', [13, 7.4]],
        ],
      },
      {
        note: '3 finds the pivot. 2 follows through the middle and 4 goes to the second post.',
        lines: [
          ['pass', 'a3', 'a5'],
          ['run', 'a2', [12, -1.2]],
          ['run', 'a4', [3, 4], [7, 8]],
          ['run', 'b3', [10.5, -5.5]],
        ],
      },
      {
        note: 'The pivot lays it off for a first-time shot.',
        lines: [
          ['pass', 'a5', 'a2'],
          ['shot', 'a2', [-0.5, -1]],
        ],
      },
    ],
  },
  {
    id: 'futsal-kick-in',
    sport: 'futsal',
    surface: { view: 'half' },
    kind: 'setPiece',
    title: 'Kick-in with a block',
    description:
      "An attacking kick-in level with the 10 m mark. One player blocks the shooter's marker while another drags a defender to the far post. The taker has four seconds, so everyone moves as the ball is put down.",
    objectives: [
      'Set the block with both feet still',
      'Pass firmly along the floor',
      'Have one player on the second post',
    ],
    tags: ['Kick-ins', 'Finishing'],
    playerCount: 8,
    series: 2,
    reps: 5,
    workSec: 20,
    restSec: 25,
    intensity: 4,
    tokens: {
      goalkeeper: defineGoalkeeper(1.2),
      b2: defineTeamB('2', 8, 5.2),
      b3: defineTeamB('3', 10.5, -1.8),
      b4: defineTeamB('4', 4.6, -1.8),
      a3: defineTeamA('3', 9.5, 10),
      a4: defineTeamA('4', 7.5, 1.6),
      a5: defineTeamA('5', 7.5, -5.5),
      a2: defineTeamA('2', 16, -5),
    },
    carrierId: 'a3',
    steps: [
      {
        note: "4 blocks the shooter's marker, and 5 runs to the second post.",
        lines: [
          ['screen', 'a4', [11.2, 0.4]],
          ['run', 'a5', [2.2, -3.6]],
          ['run', 'a2', [14, 0.5], [16.5, -1.5]],
        ],
      },
      {
        note: '2 comes off the block to meet the kick-in and shoots first time.',
        lines: [
          ['run', 'a2', [12.4, 3]],
          ['pass', 'a3', 'a2'],
          ['shot', 'a2', [-0.5, -1]],
          ['run', 'a3', [16, 6]],
        ],
      },
    ],
  },
];
