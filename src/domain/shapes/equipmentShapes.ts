import type { BoardItem } from '../documents/types';
import type { Point } from '../surfaces/geometry';
import { GOAL_DIMENSIONS } from '../surfaces/goals';
import { projectRotation, type Viewport } from '../surfaces/viewport';
import {
  getItemColor,
  getSurfacePalette,
  ITEM_COLORS,
  NAVY,
  type PaletteName,
  type SurfacePalette,
} from './palette';
import { formatCircle, formatPolygon, formatPolyline } from './pathData';
import type { Shape } from './types';

/** Draws in token radii about the item's center, turned by its rotation. */
interface Pen {
  unit: number;
  formatLine: (...coordinates: number[]) => string;
  formatArea: (...coordinates: number[]) => string;
  formatDot: (x: number, y: number, radius: number) => string;
}

const MINI_GOAL_HALF_WIDTH = 0.85;

function createPen(center: Point, unit: number, degrees: number): Pen {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const transform = (x: number, y: number) => ({
    x: center.x + (x * cosine - y * sine) * unit,
    y: center.y + (x * sine + y * cosine) * unit,
  });
  const transformPairs = (coordinates: number[]) =>
    coordinates.flatMap((x, index) =>
      index % 2 === 0 ? [transform(x, coordinates[index + 1] ?? 0)] : [],
    );
  return {
    unit,
    formatLine: (...coordinates) => formatPolyline(transformPairs(coordinates)),
    formatArea: (...coordinates) => formatPolygon(transformPairs(coordinates)),
    formatDot: (x, y, radius) => formatCircle(transform(x, y), radius * unit),
  };
}

function buildSolid(pen: Pen, d: string, fill: string): Shape {
  return { kind: 'path', d, fill, stroke: NAVY, strokeWidth: pen.unit * 0.06 };
}

/** A colored rod with a dark edge, so that it shows on light ground too. */
function buildRods(pen: Pen, d: string, color: string): Shape[] {
  return [
    { kind: 'path', d, stroke: NAVY, strokeWidth: pen.unit * 0.23 },
    { kind: 'path', d, stroke: color, strokeWidth: pen.unit * 0.14 },
  ];
}

function buildCone(pen: Pen, color: string): Shape[] {
  const body = pen.formatArea(
    -0.09,
    -0.56,
    0.09,
    -0.56,
    0.38,
    0.36,
    -0.38,
    0.36,
  );
  const base = pen.formatArea(-0.54, 0.36, 0.54, 0.36, 0.54, 0.52, -0.54, 0.52);
  return [buildSolid(pen, body + base, color)];
}

function buildPole(pen: Pen, color: string): Shape[] {
  return [
    buildSolid(pen, pen.formatDot(0, 0.68, 0.26), color),
    ...buildRods(pen, pen.formatLine(0, 0.66, 0, -0.9), color),
  ];
}

function buildMannequin(pen: Pen, color: string): Shape[] {
  const legs =
    pen.formatLine(-0.18, 0.4, -0.18, 0.92) +
    pen.formatLine(0.18, 0.4, 0.18, 0.92);
  const torso = pen.formatArea(
    -0.48,
    -0.42,
    0.48,
    -0.42,
    0.3,
    0.46,
    -0.3,
    0.46,
  );
  return [
    ...buildRods(pen, legs, color),
    buildSolid(pen, torso + pen.formatDot(0, -0.72, 0.25), color),
  ];
}

function buildLadder(pen: Pen, color: string): Shape[] {
  const rails = pen.formatArea(-0.42, -1.6, 0.42, -1.6, 0.42, 1.6, -0.42, 1.6);
  const rungs = [-0.96, -0.32, 0.32, 0.96].map(y =>
    pen.formatLine(-0.42, y, 0.42, y),
  );
  return buildRods(pen, rails + rungs.join(''), color);
}

function buildHurdle(pen: Pen, color: string): Shape[] {
  const frame = pen.formatLine(-0.62, 0.3, -0.62, -0.3, 0.62, -0.3, 0.62, 0.3);
  const feet = [-0.62, 0.62].map(x =>
    pen.formatLine(x - 0.16, 0.3, x + 0.16, 0.3),
  );
  return buildRods(pen, frame + feet.join(''), color);
}

/** Seen from above, with its mouth towards +y. */
function buildGoal(
  pen: Pen,
  half: number,
  color: string,
  palette: SurfacePalette,
): Shape[] {
  const depth = Math.min(0.55, half * 0.42);
  const frame = pen.formatLine(
    -half,
    depth,
    -half,
    -depth,
    half,
    -depth,
    half,
    depth,
  );
  const strandCount = Math.round(half * 5);
  const strands = Array.from({ length: strandCount - 1 }, (_, index) => {
    const x = half * ((2 * (index + 1)) / strandCount - 1);
    return pen.formatLine(x, -depth, x, depth);
  });
  const crossStrands = [-depth / 3, depth / 3].map(y =>
    pen.formatLine(-half, y, half, y),
  );
  return [
    {
      kind: 'path',
      d: [...strands, ...crossStrands].join(''),
      stroke: color,
      strokeWidth: pen.unit * 0.04,
      opacity: 0.6,
    },
    {
      kind: 'path',
      d: frame,
      fill: palette.net,
      stroke: color,
      strokeWidth: pen.unit * 0.16,
    },
  ];
}

const EQUIPMENT = {
  cone: { build: buildCone, color: ITEM_COLORS.orange, extent: 0.85 },
  pole: { build: buildPole, color: ITEM_COLORS.yellow, extent: 1.1 },
  mannequin: { build: buildMannequin, color: ITEM_COLORS.yellow, extent: 1.1 },
  ladder: { build: buildLadder, color: ITEM_COLORS.yellow, extent: 1.8 },
  hurdle: { build: buildHurdle, color: ITEM_COLORS.orange, extent: 1 },
};

export type EquipmentType = keyof typeof EQUIPMENT | 'goal' | 'miniGoal';

/** In token radii. A goal is true to scale, within the sizes at which it still reads as one. */
function getGoalHalfWidth(type: 'goal' | 'miniGoal', viewport: Viewport) {
  if (type === 'miniGoal') {
    return MINI_GOAL_HALF_WIDTH;
  }
  const { geometry, pointsPerMeter, tokenRadius } = viewport;
  const halfPoints =
    (GOAL_DIMENSIONS[geometry.kind].width / 2) * pointsPerMeter;
  return Math.min(5, Math.max(1.4, halfPoints / tokenRadius));
}

export function getEquipmentExtent(
  type: EquipmentType,
  viewport: Viewport,
): number {
  const extent =
    type === 'goal' || type === 'miniGoal'
      ? getGoalHalfWidth(type, viewport) + 0.3
      : EQUIPMENT[type].extent;
  return extent * viewport.tokenRadius;
}

/** Cones, poles and mannequins are drawn standing, so they stay upright when the board turns. */
function getScreenRotation(
  type: EquipmentType,
  degrees: number,
  viewport: Viewport,
): number {
  const isStanding = type === 'cone' || type === 'pole' || type === 'mannequin';
  return isStanding ? degrees : projectRotation(viewport, degrees);
}

export function buildEquipmentShapes(
  type: EquipmentType,
  item: BoardItem,
  center: Point,
  viewport: Viewport,
  paletteName: PaletteName,
): Shape[] {
  const degrees = getScreenRotation(type, item.rotationDegrees ?? 0, viewport);
  const pen = createPen(center, viewport.tokenRadius, degrees);
  if (type === 'goal' || type === 'miniGoal') {
    const palette = getSurfacePalette(viewport.geometry.kind, paletteName);
    const color = getItemColor(item, palette.ink, paletteName);
    return buildGoal(pen, getGoalHalfWidth(type, viewport), color, palette);
  }
  const { build, color } = EQUIPMENT[type];
  return build(pen, getItemColor(item, color, paletteName));
}
