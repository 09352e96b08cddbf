import {
  createBox,
  createCircle,
  createCrossLine,
  createGoalArc,
  createSegment,
  mirrorEnds,
  mirrorSides,
} from '../figures';
import type { MarkingLayer } from './types';

const SHOOTING_CIRCLES = mirrorEnds(91.4, createGoalArc(1.83, 14.63));

/** FIH, 91.4 × 55 m. */
export const FIELD_HOCKEY_MARKINGS: MarkingLayer[] = [
  { fill: 'area', figures: SHOOTING_CIRCLES },
  {
    stroke: 'line',
    lineWidth: 0.075,
    figures: [
      createBox(0, 91.4, 55),
      createCrossLine(45.7, 55),
      ...SHOOTING_CIRCLES,
      ...mirrorEnds(
        91.4,
        createCrossLine(22.9, 55),
        ...mirrorSides(
          createSegment(0, 6.88, -0.3, 6.88),
          createSegment(0, 11.88, -0.3, 11.88),
          createSegment(14.63, 27.5, 14.63, 27.8),
        ),
      ),
    ],
  },
  {
    stroke: 'line',
    lineWidth: 0.075,
    dash: [0.3, 3],
    // Each half of the broken line starts at the long axis, so that a dash is centered there.
    figures: mirrorEnds(
      91.4,
      ...mirrorSides([
        [19.63, -0.15],
        [19.63, 1.83],
        [0, 21.46, 19.63],
      ]),
    ),
  },
  {
    fill: 'line',
    stroke: 'line',
    figures: mirrorEnds(91.4, createCircle(6.475, 0, 0.075)),
  },
];
