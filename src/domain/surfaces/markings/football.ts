import {
  createBox,
  createCircle,
  createCornerArc,
  createCrossLine,
  createSegment,
  mirrorEnds,
  mirrorSides,
} from '../figures';
import type { MarkingLayer } from './types';

/** IFAB, 105 × 68 m. */
export const FOOTBALL_MARKINGS: MarkingLayer[] = [
  {
    stroke: 'line',
    lineWidth: 0.12,
    figures: [
      createBox(0, 105, 68),
      createCrossLine(52.5, 68),
      createCircle(52.5, 0, 9.15),
      ...mirrorEnds(
        105,
        createBox(0, 5.5, 18.32),
        createBox(0, 16.5, 40.32),
        // Penalty arc.
        [
          [16.5, -7.312],
          [16.5, 7.312, 9.15],
        ],
        ...mirrorSides(
          createCornerArc(68, 1),
          // Corner distance marks.
          createSegment(10.15, 34, 10.15, 34.5),
          createSegment(0, 23.85, -0.5, 23.85),
        ),
      ),
    ],
  },
  {
    fill: 'line',
    stroke: 'line',
    figures: [
      createCircle(52.5, 0, 0.15),
      ...mirrorEnds(105, createCircle(11, 0, 0.15)),
    ],
  },
];
