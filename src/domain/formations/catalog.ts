import type { SurfaceKind } from '../surfaces/geometry';
import type { Formation, RowFormation, SetFormation } from './types';

/** `labels` separates rows with "|" and the players of a row with spaces. */
function defineRows(name: string, labels: string): RowFormation {
  const rows = labels.split('|').map(row => row.trim().split(' '));
  return { name, phase: 'lineUp', rows };
}

/** Numbers a pattern such as "2-3-1" from `firstNumber`, from right to left and from back to front. */
export function defineNumberedRows(
  pattern: string,
  firstNumber = 2,
): RowFormation {
  let nextNumber = firstNumber;
  const rows = pattern
    .split('-')
    .map(Number)
    .filter(count => count > 0)
    .map(count => {
      nextNumber += count;
      return Array.from({ length: count }, (_, index) =>
        String(nextNumber - 1 - index),
      );
    });
  return { name: pattern, phase: 'lineUp', rows };
}

/** `positions` separates players with "|", each written as "label x y". */
function defineSet(
  phase: SetFormation['phase'],
  name: string,
  positions: string,
): SetFormation {
  return {
    name,
    phase,
    positions: positions.split('|').map(position => {
      const [label = '', x, y] = position.trim().split(' ');
      return [label, Number(x), Number(y)];
    }),
  };
}

const FOUR_THREE_THREE = defineRows('4-3-3', '3 5 4 2 | 8 6 10 | 11 9 7');
const FOUR_FOUR_TWO = defineRows('4-4-2', '3 5 4 2 | 11 8 6 7 | 10 9');
const FOUR_TWO_THREE_ONE = defineRows('4-2-3-1', '3 5 4 2 | 8 6 | 11 10 7 | 9');
const THREE_FOUR_THREE = defineRows('3-4-3', '6 5 4 | 3 10 8 2 | 11 9 7');
const FIVE_THREE_TWO = defineRows('5-3-2', '3 6 5 4 2 | 11 8 7 | 10 9');

/** The first formation of each surface is its default, and has the usual team size. */
export const FORMATIONS_BY_KIND: Record<
  SurfaceKind,
  [Formation, ...Formation[]]
> = {
  football: [
    FOUR_THREE_THREE,
    FOUR_FOUR_TWO,
    FOUR_TWO_THREE_ONE,
    defineRows('4-1-4-1', '3 5 4 2 | 6 | 11 10 8 7 | 9'),
    defineRows('3-5-2', '6 5 4 | 3 11 8 7 2 | 10 9'),
    THREE_FOUR_THREE,
    FIVE_THREE_TWO,
    defineRows('5-4-1', '3 6 5 4 2 | 11 10 8 7 | 9'),
    ...['3-3-2', '3-2-3', '3-4-1', '2-3-1', '3-2-1', '1-2-1', '2-2'].map(
      pattern => defineNumberedRows(pattern),
    ),
  ],
  futsal: [
    defineNumberedRows('1-2-1'),
    ...['2-2', '3-1', '4-0'].map(pattern => defineNumberedRows(pattern)),
    {
      ...defineSet(
        'attack',
        'Flying goalkeeper',
        '1 17 0 | 3 12 -7.5 | 2 12 7.5 | 5 3 -8 | 4 3 8',
      ),
      isGoalEmpty: true,
    },
  ],
  basketball: [
    defineSet(
      'attack',
      '5-out',
      '1 9.6 0 | 2 7 5.4 | 3 7 -5.4 | 4 1.4 6.4 | 5 1.4 -6.4',
    ),
    defineSet(
      'attack',
      '4-out 1-in',
      '1 9.2 2.8 | 4 9.2 -2.8 | 2 4.4 6.4 | 3 4.4 -6.4 | 5 2.6 2.6',
    ),
    defineSet(
      'attack',
      'Horns',
      '1 10.2 0 | 2 1.4 6.4 | 3 1.4 -6.4 | 4 6.4 -2.5 | 5 6.4 2.5',
    ),
    defineSet(
      'attack',
      '1-4 high',
      '1 10.2 0 | 2 6.4 6 | 3 6.4 -6 | 4 5.8 -2.2 | 5 5.8 2.2',
    ),
    defineSet(
      'defence',
      '2-3 zone',
      '1 7.2 -1.9 | 2 7.2 1.9 | 3 3 -4.2 | 4 3 4.2 | 5 3.2 0',
    ),
    defineSet(
      'defence',
      '3-2 zone',
      '1 7.6 0 | 2 6 3.8 | 3 6 -3.8 | 4 2.6 -2.2 | 5 2.6 2.2',
    ),
    defineSet(
      'defence',
      '1-3-1 zone',
      '1 8.2 0 | 2 5.4 4.4 | 3 5.4 -4.4 | 5 5.2 0 | 4 2.3 0',
    ),
    defineSet(
      'defence',
      '1-2-2 zone',
      '1 8.2 0 | 2 5.6 2.8 | 3 5.6 -2.8 | 4 2.4 -2.8 | 5 2.4 2.8',
    ),
    defineSet(
      'defence',
      'Box-and-one',
      '1 8.2 4.2 | 2 5.6 1.9 | 3 5.6 -1.9 | 4 2.6 -1.9 | 5 2.6 1.9',
    ),
    defineSet('attack', '3x3 spread', '1 9.6 0 | 2 6 5.8 | 3 6 -5.8'),
    defineSet('defence', '3x3 triangle', '1 7 0 | 2 3.6 2.8 | 3 3.6 -2.8'),
  ],
  handball: [
    defineSet(
      'defence',
      '6-0',
      '2 2.6 -8 | 3 6.2 -5.8 | 4 7.8 -2.1 | 5 7.8 2.1 | 6 6.2 5.8 | 7 2.6 8',
    ),
    defineSet(
      'defence',
      '5-1',
      '2 3.4 -7.6 | 3 6.8 -4.2 | 4 7.2 0 | 6 6.8 4.2 | 7 3.4 7.6 | 5 10.8 0',
    ),
    defineSet(
      'defence',
      '3-2-1',
      '2 4.2 -7 | 4 6.8 0 | 7 4.2 7 | 3 8.8 -4 | 6 8.8 4 | 5 11.4 0',
    ),
    defineSet(
      'defence',
      '4-2',
      '2 4.2 -7 | 4 7 -2.2 | 5 7 2.2 | 7 4.2 7 | 3 10.6 -3.6 | 6 10.6 3.6',
    ),
    defineSet(
      'defence',
      '3-3',
      '2 5.4 -6 | 4 6.8 0 | 7 5.4 6 | 3 10 -5.2 | 5 11 0 | 6 10 5.2',
    ),
    defineSet(
      'attack',
      '3-3 attack',
      'LW 1 -9.2 | LB 12.4 -6.8 | CB 14 0 | RB 12.4 6.8 | RW 1 9.2 | P 6.3 3.4',
    ),
    defineSet(
      'attack',
      '2-4 attack',
      'LW 1 -9.2 | LB 13.4 -4.4 | RB 13.4 4.4 | RW 1 9.2 | P1 6.3 -3.4 | P2 6.3 3.4',
    ),
    {
      ...defineSet(
        'attack',
        '7 v 6',
        'LW 1 -9.2 | LB 12.4 -6.8 | CB 14 0 | RB 12.4 6.8 | RW 1 9.2 | P1 6.3 -3.4 | P2 6.3 3.4',
      ),
      isGoalEmpty: true,
    },
    defineSet(
      'defence',
      'Mini 4-0',
      '2 4.4 -6.8 | 3 7.2 -2.4 | 4 7.2 2.4 | 5 4.4 6.8',
    ),
  ],
  fieldHockey: [
    FOUR_THREE_THREE,
    FOUR_FOUR_TWO,
    FOUR_TWO_THREE_ONE,
    defineRows('3-3-1-3', '3 4 2 | 8 6 5 | 10 | 11 9 7'),
    THREE_FOUR_THREE,
    defineRows('3-3-3-1', '3 4 2 | 8 6 5 | 11 10 7 | 9'),
    FIVE_THREE_TWO,
    ...['2-2-2', '3-1-2', '2-3-1', '2-1-2', '3-2'].map(pattern =>
      defineNumberedRows(pattern),
    ),
  ],
  rinkHockey: [
    { ...defineNumberedRows('2-2'), name: 'Square 2-2' },
    { ...defineNumberedRows('1-2-1'), name: 'Diamond 1-2-1' },
    { ...defineNumberedRows('1-1-2'), name: 'Y 1-1-2' },
    defineNumberedRows('1-3'),
    defineSet(
      'attack',
      'Power play 4 v 3',
      '2 14.5 4.5 | 3 14.5 -4.5 | 4 6 7 | 5 6 -7',
    ),
    defineSet('defence', 'Triangle 3 v 4', '2 6.4 -2.6 | 3 6.4 2.6 | 4 10.6 0'),
  ],
  iceHockey: [
    defineRows('Line-up 2-3', 'LD RD | LW C RW'),
    defineRows('Neutral zone 1-2-2', 'LD RD | LW RW | C'),
    defineRows('Neutral zone 2-1-2', 'LD RD | C | LW RW'),
    defineSet(
      'defence',
      'Box + 1',
      'RD 8.5 -4 | LD 8.5 4 | C 12.5 0 | RW 17 -5.5 | LW 17 5.5',
    ),
    defineSet(
      'attack',
      'Power play 1-3-1',
      'D 21 0 | LW 13.5 -10 | C 15.5 0 | RW 13.5 10 | F 9.5 0',
    ),
    defineSet(
      'attack',
      'Umbrella',
      'D 21 0 | LW 17 -9.5 | RW 17 9.5 | C 8 -3.5 | F 8 3.5',
    ),
    defineSet(
      'defence',
      'Penalty kill box',
      'RD 9 -4.5 | LD 9 4.5 | F1 16 -4.5 | F2 16 4.5',
    ),
    defineSet(
      'defence',
      'Penalty kill diamond',
      'D1 9.5 0 | D2 13 -6 | F2 13 6 | F1 18 0',
    ),
    defineRows('Cross-ice 1-2', 'D | LW RW'),
  ],
};

/** For a team size that a sport has no formation for, indexed by the number of outfield players. */
export const FALLBACK_PATTERNS = [
  '0',
  '1',
  '1-1',
  '1-2',
  '1-2-1',
  '2-2-1',
  '2-3-1',
  '3-3-1',
  '3-3-2',
  '4-3-2',
  '4-3-3',
  '4-4-3',
];
