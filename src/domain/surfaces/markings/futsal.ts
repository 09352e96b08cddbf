import {
  createBox,
  createCircle,
  createCornerArc,
  createCrossLine,
  createGoalArc,
  createSegment,
  mirrorEnds,
  mirrorSides,
} from '../figures';
import type { MarkingLayer } from './types';

const PENALTY_AREAS = mirrorEnds(40, createGoalArc(1.58, 6));

/** FIFA, 40 × 20 m. */
export const FUTSAL_MARKINGS: MarkingLayer[] = [
  { fill: 'area', figures: [...PENALTY_AREAS, createCircle(20, 0, 3)] },
  {
    stroke: 'line',
    lineWidth: 0.08,
    figures: [
      createBox(0, 40, 20),
      createCrossLine(20, 20),
      createCircle(20, 0, 3),
      ...PENALTY_AREAS,
      ...mirrorEnds(
        40,
        // Substitution zone.
        createSegment(10, 9.6, 10, 10.4),
        createSegment(15, 9.6, 15, 10.4),
        ...mirrorSides(createCornerArc(20, 0.25), createSegment(0, 5, -0.4, 5)),
      ),
    ],
  },
  {
    fill: 'line',
    stroke: 'line',
    figures: [
      createCircle(20, 0, 0.1),
      ...mirrorEnds(
        40,
        createCircle(6, 0, 0.1),
        createCircle(10, 0, 0.1),
        createCircle(5, 0, 0.03),
        ...mirrorSides(createCircle(10, 5, 0.04)),
      ),
    ],
  },
];
