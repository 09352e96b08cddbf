import {
  createBox,
  createCircle,
  createCrossLine,
  createGoalArc,
  createSegment,
  mirrorEnds,
} from '../figures';
import type { MarkingLayer } from './types';

const GOAL_AREAS = mirrorEnds(40, createGoalArc(1.5, 6));
const THROW_OFF_AREA = createCircle(20, 0, 2);

/** IHF, 40 × 20 m. */
export const HANDBALL_MARKINGS: MarkingLayer[] = [
  { fill: 'area', figures: [...GOAL_AREAS, THROW_OFF_AREA] },
  {
    stroke: 'line',
    lineWidth: 0.05,
    figures: [
      createBox(0, 40, 20),
      createCrossLine(20, 20),
      THROW_OFF_AREA,
      ...GOAL_AREAS,
      ...mirrorEnds(
        40,
        createCrossLine(7, 1),
        createCrossLine(4, 0.15),
        // Substitution mark.
        createSegment(15.5, 9.85, 15.5, 10.15),
      ),
    ],
  },
  {
    stroke: 'line',
    lineWidth: 0.05,
    dash: [0.15, 0.15],
    // Free-throw line.
    figures: mirrorEnds(40, [
      [2.958, -10],
      [9, -1.5, 9],
      [9, 1.5],
      [2.958, 10, 9],
    ]),
  },
];
