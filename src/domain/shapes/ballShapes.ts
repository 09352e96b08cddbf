import type { Point, SurfaceKind } from '../surfaces/geometry';
import type { Viewport } from '../surfaces/viewport';
import { ITEM_COLORS, NAVY, WHITE } from './palette';
import { formatPoint, formatPolygon, formatPolyline } from './pathData';
import type { Shape } from './types';

interface BallLook {
  fill: string;
  border: string;
  /** As a share of the token radius. */
  radiusRatio: number;
  pattern?: 'panels' | 'seams';
}

const BALL_LOOKS: Record<SurfaceKind, BallLook> = {
  football: { fill: WHITE, border: NAVY, radiusRatio: 0.5, pattern: 'panels' },
  futsal: { fill: WHITE, border: NAVY, radiusRatio: 0.5, pattern: 'panels' },
  handball: {
    fill: '#FDE047',
    border: NAVY,
    radiusRatio: 0.48,
    pattern: 'panels',
  },
  basketball: {
    fill: '#F97316',
    border: NAVY,
    radiusRatio: 0.52,
    pattern: 'seams',
  },
  fieldHockey: { fill: WHITE, border: NAVY, radiusRatio: 0.4 },
  rinkHockey: { fill: ITEM_COLORS.orange, border: NAVY, radiusRatio: 0.4 },
  iceHockey: { fill: ITEM_COLORS.black, border: WHITE, radiusRatio: 0.42 },
};

const MIN_PATTERN_RADIUS = 3;

/** Where a carried ball is drawn, in screen points from the center of its carrier. */
export function getCarriedBallOffset({ tokenRadius }: Viewport): Point {
  return { x: tokenRadius * 1.05, y: -tokenRadius * 0.85 };
}

function formatPanels(center: Point, radius: number): string {
  const getCorner = (index: number, distance: number) => ({
    x: center.x + Math.sin(index * 0.4 * Math.PI) * distance,
    y: center.y - Math.cos(index * 0.4 * Math.PI) * distance,
  });
  const corners = [0, 1, 2, 3, 4].map(index => getCorner(index, radius * 0.42));
  const spokes = corners.map((corner, index) =>
    formatPolyline([corner, getCorner(index, radius)]),
  );
  return formatPolygon(corners) + spokes.join('');
}

function formatSeams(center: Point, radius: number): string {
  const format = (x: number, y: number) =>
    formatPoint({ x: center.x + x * radius, y: center.y + y * radius });
  const curves = [-1, 1].map(
    side =>
      `M${format(side * 0.7, -0.7)}Q${format(side * 0.2, 0)} ${format(side * 0.7, 0.7)}`,
  );
  return `M${format(-1, 0)}L${format(1, 0)}M${format(0, -1)}L${format(0, 1)}${curves.join('')}`;
}

/** The sport's ball, or a puck on ice. `color` replaces its own. */
export function buildBallShapes(
  kind: SurfaceKind,
  center: Point,
  tokenRadius: number,
  color?: string,
): Shape[] {
  const { fill, border, radiusRatio, pattern } = BALL_LOOKS[kind];
  const radius = tokenRadius * radiusRatio;
  const ball: Shape = {
    kind: 'circle',
    ...center,
    radius,
    fill: color ?? fill,
    stroke: border,
    strokeWidth: radius * 0.17,
  };
  if (!pattern || radius < MIN_PATTERN_RADIUS) {
    return [ball];
  }
  const hasPanels = pattern === 'panels';
  return [
    ball,
    {
      kind: 'path',
      d: (hasPanels ? formatPanels : formatSeams)(center, radius),
      fill: hasPanels ? border : undefined,
      stroke: border,
      strokeWidth: radius * 0.11,
    },
  ];
}
