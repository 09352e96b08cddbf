import {
  createBox,
  createCircle,
  createCrossLine,
  createRoundedBox,
  createSemicircle,
  mirrorEnds,
} from '../figures';
import type { MarkingLayer } from './types';

export const RINK_HOCKEY_BOARDS = createRoundedBox(40, 20, 2.5);

const PENALTY_AREAS = mirrorEnds(40, createBox(3, 8.4, 9));

/** World Skate, 40 × 20 m. */
export const RINK_HOCKEY_MARKINGS: MarkingLayer[] = [
  { fill: 'area', figures: PENALTY_AREAS },
  {
    stroke: 'red',
    lineWidth: 0.08,
    figures: [
      createCrossLine(20, 20),
      createCircle(20, 0, 3),
      ...PENALTY_AREAS,
      ...mirrorEnds(40, createSemicircle(3, 1.5)),
    ],
  },
  {
    fill: 'red',
    stroke: 'red',
    figures: [
      createCircle(20, 0, 0.1),
      ...mirrorEnds(40, createCircle(8.4, 0, 0.1), createCircle(10.4, 0, 0.1)),
    ],
  },
  { stroke: 'line', lineWidth: 0.2, figures: [RINK_HOCKEY_BOARDS] },
];
