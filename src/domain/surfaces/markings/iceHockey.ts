import {
  createCircle,
  createCrossLine,
  createRoundedBox,
  createSegment,
  mirrorEnds,
  mirrorSides,
  type Figure,
} from '../figures';
import type { MarkingLayer } from './types';

export const ICE_HOCKEY_BOARDS = createRoundedBox(60, 30, 8.5);

const CREASES = mirrorEnds(60, [
  [4, -1.225],
  [5.36, -1.225],
  [5.36, 1.225, 1.83],
  [4, 1.225],
]);

/** One hash mark and one L mark in each quadrant of the face-off circle at (10, 7). */
const FACE_OFF_MARKS = [-1, 1].flatMap(xSign =>
  [-1, 1].flatMap((ySign): Figure[] => {
    const hashX = 10 + xSign * 0.85;
    return [
      createSegment(hashX, 7 + ySign * 4.42, hashX, 7 + ySign * 5.02),
      [
        [10 + xSign * 1.8, 7 + ySign * 0.225],
        [10 + xSign * 0.6, 7 + ySign * 0.225],
        [10 + xSign * 0.6, 7 + ySign * 1.125],
      ],
    ];
  }),
);

/** IIHF, 60 × 30 m. */
export const ICE_HOCKEY_MARKINGS: MarkingLayer[] = [
  { fill: 'area', figures: CREASES },
  {
    stroke: 'red',
    lineWidth: 0.05,
    figures: [
      // Officials' crease.
      [
        [27, 15],
        [30, 12, 3],
        [33, 15, 3],
      ],
      ...CREASES,
      ...mirrorEnds(
        60,
        createCrossLine(4, 27.422),
        ...mirrorSides(
          createCircle(10, 7, 4.5),
          ...FACE_OFF_MARKS,
          // Crease tick and goalkeeper trapezoid.
          createSegment(5.22, 1.225, 5.22, 1.025),
          createSegment(4, 3.4, 0, 4.3),
        ),
      ),
    ],
  },
  { stroke: 'red', lineWidth: 0.3, figures: [createCrossLine(30, 30)] },
  {
    fill: 'red',
    figures: mirrorEnds(
      60,
      ...mirrorSides(createCircle(10, 7, 0.3), createCircle(24, 7, 0.3)),
    ),
  },
  {
    stroke: 'blue',
    lineWidth: 0.3,
    figures: mirrorEnds(60, createCrossLine(22.5, 30)),
  },
  { stroke: 'blue', lineWidth: 0.05, figures: [createCircle(30, 0, 4.5)] },
  { fill: 'blue', stroke: 'blue', figures: [createCircle(30, 0, 0.15)] },
  { stroke: 'line', lineWidth: 0.25, figures: [ICE_HOCKEY_BOARDS] },
];
