import { defineGoalkeeper, defineTeamA, defineTeamB } from './tokens';
import type { ExerciseTemplate } from './types';

export const HANDBALL_TEMPLATES: ExerciseTemplate[] = [
  {
    id: 'handball-crossing',
    sport: 'handball',
    surface: { view: 'half' },
    kind: 'exercise',
    title: 'Crossing against a 6-0',
    description:
      'The centre back attacks the gap on the left and pulls the middle defenders along. The left back crosses behind at full speed and takes a short pass. The pivot blocks, and the left back shoots or plays on to the right back.',
    objectives: [
      'Threaten the goal before crossing',
      'Receive while running forward',
      'Block the inside defender',
    ],
    tags: ['Attacking', 'Back court'],
    playerCount: 11,
    series: 3,
    reps: 4,
    workSec: 40,
    restSec: 35,
    intensity: 7,
    tokens: {
      goalkeeper: defineGoalkeeper(1.1),
      b2: defineTeamB('2', 2.8, -7.8),
      b3: defineTeamB('3', 6, -5.2),
      b4: defineTeamB('4', 7.2, -1.8),
      b5: defineTeamB('5', 7.2, 1.4),
      b6: defineTeamB('6', 5.6, 5.8),
      b7: defineTeamB('7', 2.8, 7.8),
      aP: defineTeamA('P', 6.6, 3.6),
      aLB: defineTeamA('LB', 15, -7),
      aCB: defineTeamA('CB', 16, 0),
      aRB: defineTeamA('RB', 15, 7),
    },
    carrierId: 'aRB',
    steps: [
      {
        note: 'The centre back receives and attacks the gap on the left.',
        lines: [
          ['pass', 'aRB', 'aCB'],
          ['dribble', 'aCB', [11, -3.4]],
          ['run', 'aLB', [14, -3.4]],
        ],
      },
      {
        note: 'The left back crosses behind and takes the ball. The pivot blocks.',
        lines: [
          ['run', 'aLB', [12.4, -1.4]],
          ['handOff', 'aCB', 'aLB'],
          ['run', 'b4', [8.8, -3]],
          ['run', 'b5', [8.2, -0.4]],
          ['screen', 'aP', [7.8, 1.6]],
        ],
      },
      {
        note: 'Three steps into the gap, and a jump shot to the far corner.',
        lines: [
          ['dribble', 'aLB', [9.4, 3.4], [12, 2]],
          ['shot', 'aLB', [-0.5, -1]],
          ['run', 'aRB', [10.5, 7.4]],
        ],
      },
    ],
  },
  {
    id: 'handball-fast-break',
    sport: 'handball',
    surface: { view: 'full' },
    kind: 'exercise',
    title: 'First-wave fast break',
    description:
      'The wings leave as soon as the shot goes up. The goalkeeper finds the outlet, who hits the leading wing with one long pass. One defender runs back, so the wing must choose between a shot and a pass across.',
    objectives: [
      'Start before the goalkeeper has the ball',
      'Stay wide until the 9 m line',
      'Finish within six seconds',
    ],
    tags: ['Transition', 'Conditioning'],
    playerCount: 6,
    series: 3,
    reps: 5,
    workSec: 15,
    restSec: 40,
    intensity: 8,
    tokens: {
      goalkeeper: defineGoalkeeper(38.6),
      rivalGoalkeeper: defineGoalkeeper(1.1, 0, '12'),
      aCB: defineTeamA('CB', 32.5, -1),
      aLW: defineTeamA('LW', 35, -8),
      aRW: defineTeamA('RW', 35, 8),
      b4: defineTeamB('4', 24, 1.5),
    },
    carrierId: 'goalkeeper',
    steps: [
      {
        note: 'Both wings sprint. The goalkeeper finds the outlet.',
        lines: [
          ['run', 'aCB', [29.5, -3.5]],
          ['pass', 'goalkeeper', 'aCB'],
          ['run', 'aLW', [24, -8.6]],
          ['run', 'aRW', [24, 8.6]],
          ['run', 'b4', [18, 0]],
        ],
      },
      {
        note: 'One long pass into the run of the left wing.',
        lines: [
          ['run', 'aLW', [12, -6]],
          ['pass', 'aCB', 'aLW'],
          ['run', 'aRW', [12.5, 7.4]],
          ['run', 'b4', [9.5, -3]],
          ['run', 'aCB', [20, -1]],
        ],
      },
      {
        note: 'The defender commits, so the ball goes across for the shot.',
        lines: [
          ['run', 'aRW', [6.8, 3]],
          ['pass', 'aLW', 'aRW'],
          ['shot', 'aRW', [-0.5, -1]],
        ],
      },
    ],
  },
  {
    id: 'handball-free-throw',
    sport: 'handball',
    surface: { view: 'half' },
    kind: 'setPiece',
    title: 'Free throw behind a wall',
    description:
      'Three players stand on the 9 m line. The taker passes to the right back, who fakes a shot and plays on. The wall steps in to hold off the block, and the left back shoots over it on the run.',
    objectives: [
      'Stay outside the 9 m line until the pass',
      'Sell the first shot',
      'Jump behind the middle of the wall',
    ],
    tags: ['Free throws', 'Shooting'],
    playerCount: 9,
    series: 2,
    reps: 5,
    workSec: 20,
    restSec: 25,
    intensity: 4,
    tokens: {
      goalkeeper: defineGoalkeeper(1.1),
      b3: defineTeamB('3', 6, -3.6),
      b4: defineTeamB('4', 6.5, -0.9),
      b5: defineTeamB('5', 6.4, 2),
      aLW: defineTeamA('LW', 9.5, -3),
      aP: defineTeamA('P', 9.6, -0.8),
      aCB: defineTeamA('CB', 9.6, 1.4),
      aRB: defineTeamA('RB', 15, 6),
      aLB: defineTeamA('LB', 17, -6),
    },
    carrierId: 'aCB',
    steps: [
      {
        note: 'The taker finds the right back, who threatens to shoot.',
        lines: [
          ['run', 'aRB', [12.4, 4.6]],
          ['pass', 'aCB', 'aRB'],
          ['run', 'aLB', [15, -3.6]],
        ],
      },
      {
        note: 'The wall steps in as the left back takes the ball on the run.',
        lines: [
          ['run', 'aLB', [11.2, -1.4]],
          ['pass', 'aRB', 'aLB'],
          ['screen', 'aLW', [8.1, -2.9]],
          ['screen', 'aP', [8.5, -0.7]],
          ['run', 'b5', [8, 3.6]],
        ],
      },
      {
        note: 'A jump shot over the wall.',
        lines: [['shot', 'aLB', [-0.5, 1]]],
      },
    ],
  },
];
