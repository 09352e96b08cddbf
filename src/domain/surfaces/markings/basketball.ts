import {
  createBox,
  createCircle,
  createCrossLine,
  createSegment,
  createSemicircle,
  mirrorEnds,
  mirrorSides,
} from '../figures';
import type { MarkingLayer } from './types';

const KEYS = mirrorEnds(28, createBox(0, 5.8, 4.9));
const LANE_MARKS = [1.775, 3.925, 4.825].map(x =>
  createSegment(x, 2.45, x, 2.6),
);

/** FIBA, 28 × 15 m. */
export const BASKETBALL_MARKINGS: MarkingLayer[] = [
  { fill: 'area', figures: [...KEYS, createCircle(14, 0, 1.8)] },
  {
    stroke: 'line',
    lineWidth: 0.05,
    figures: [
      createBox(0, 28, 15),
      createCrossLine(14, 15.3),
      createCircle(14, 0, 1.8),
      ...KEYS,
      ...mirrorEnds(
        28,
        createSemicircle(5.8, 1.8),
        // Three-point line.
        [
          [0, -6.6],
          [2.99, -6.6],
          [2.99, 6.6, 6.75],
          [0, 6.6],
        ],
        // No-charge area.
        [[1.2, -1.275], ...createSemicircle(1.575, 1.275), [1.2, 1.275]],
        // Throw-in line.
        createSegment(8.3, -7.5, 8.3, -7.65),
        ...mirrorSides(...LANE_MARKS),
      ),
    ],
  },
  {
    fill: 'line',
    figures: mirrorEnds(
      28,
      ...mirrorSides([
        [2.65, 2.45],
        [3.05, 2.45],
        [3.05, 2.6],
        [2.65, 2.6],
      ]),
    ),
  },
  {
    stroke: 'line',
    lineWidth: 0.08,
    // Backboard, bracket and ring.
    figures: mirrorEnds(
      28,
      createCrossLine(1.2, 1.8),
      createSegment(1.2, 0, 1.35, 0),
      createCircle(1.575, 0, 0.225),
    ),
  },
];
