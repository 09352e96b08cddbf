import { createBox, mirrorEnds, type Figure } from '../surfaces/figures';
import { GOAL_DIMENSIONS } from '../surfaces/goals';
import { getBoundary, getMarkings } from '../surfaces/markings';
import type { MarkingLayer } from '../surfaces/markings/types';
import {
  getViewBounds,
  projectMeters,
  type Viewport,
} from '../surfaces/viewport';
import {
  getSurfacePalette,
  type PaletteName,
  type SurfacePalette,
} from './palette';
import { formatPoint, formatPolygon, roundCoordinate } from './pathData';
import type { PathShape, Shape } from './types';

const GRASS_STRIPES_PER_LENGTH = 18;
const FLOORBOARDS_PER_WIDTH = 25;

function formatFigure(viewport: Viewport, figure: Figure): string {
  return figure
    .map(([x, y, arcRadius], index) => {
      const point = formatPoint(projectMeters(viewport, { x, y }));
      if (index === 0) {
        return `M${point}`;
      }
      if (!arcRadius) {
        return `L${point}`;
      }
      const radius = roundCoordinate(
        Math.abs(arcRadius) * viewport.pointsPerMeter,
      );
      // Both orientations reflect the meter axes, which reverses the sweep.
      return `A${radius} ${radius} 0 0 ${arcRadius > 0 ? 0 : 1} ${point}`;
    })
    .join('');
}

function formatFigures(viewport: Viewport, figures: readonly Figure[]): string {
  return figures.map(figure => formatFigure(viewport, figure)).join('');
}

/** A true-to-scale line would be thinner than a pixel on most surfaces. */
function getMinLineWidth({ tokenRadius }: Viewport): number {
  return Math.min(1.4, Math.max(0.5, tokenRadius * 0.1));
}

/** The rectangle between two screen positions on one axis, spanning the viewport on the other. */
function formatBand(
  { width, height }: Viewport,
  axis: 'x' | 'y',
  start: number,
  end: number,
): string {
  const [left, right] = axis === 'x' ? [start, end] : [0, width];
  const [top, bottom] = axis === 'y' ? [start, end] : [0, height];
  return formatPolygon([
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ]);
}

/** Grass is mown across the pitch and floorboards run along the court. Both fill the viewport. */
function formatStripes(viewport: Viewport): string {
  const { geometry, orientation, origin, pointsPerMeter } = viewport;
  const isWood = geometry.kind === 'basketball';
  const stripeSize =
    pointsPerMeter *
    (isWood
      ? geometry.width / FLOORBOARDS_PER_WIDTH
      : geometry.length / GRASS_STRIPES_PER_LENGTH);
  const axis = isWood === (orientation === 'portrait') ? 'x' : 'y';
  const extent = axis === 'x' ? viewport.width : viewport.height;
  // A very narrow grid would otherwise have hundreds of hairline stripes.
  const period = 2 * Math.max(stripeSize, extent / 80);
  const firstStart = origin[axis] - Math.ceil(origin[axis] / period) * period;
  const bands: string[] = [];
  for (let start = firstStart; start < extent; start += period) {
    bands.push(formatBand(viewport, axis, start, start + period / 2));
  }
  return bands.join('');
}

function buildLayerShape(
  viewport: Viewport,
  layer: MarkingLayer,
  palette: SurfacePalette,
): PathShape {
  const minLineWidth = getMinLineWidth(viewport);
  const scaleLength = (meters: number, minPoints: number) =>
    roundCoordinate(Math.max(minPoints, meters * viewport.pointsPerMeter));
  return {
    kind: 'path',
    d: formatFigures(viewport, layer.figures),
    fill: layer.fill && palette[layer.fill],
    stroke: layer.stroke && palette[layer.stroke],
    strokeWidth: scaleLength(layer.lineWidth ?? 0, minLineWidth),
    dash: layer.dash?.map(meters => scaleLength(meters, minLineWidth * 2.5)),
    lineCap: 'butt',
  };
}

function buildGoalShapes(viewport: Viewport, palette: SurfacePalette): Shape[] {
  const { kind, view, length } = viewport.geometry;
  if (view === 'grid' || kind === 'basketball') {
    return [];
  }
  const { lineX, width, depth } = GOAL_DIMENSIONS[kind];
  const goals = mirrorEnds(length, createBox(lineX - depth, lineX, width));
  return [
    {
      kind: 'path',
      d: formatFigures(viewport, goals),
      fill: palette.net,
      stroke: palette.line,
      strokeWidth: getMinLineWidth(viewport) * 1.2,
    },
  ];
}

/** Dims what a tall viewport shows beyond the half view, where no item can go. */
function buildOutOfViewShapes(
  viewport: Viewport,
  palette: SurfacePalette,
): Shape[] {
  const { geometry, orientation, width, height } = viewport;
  const axis = orientation === 'portrait' ? 'y' : 'x';
  const edge = projectMeters(viewport, {
    x: getViewBounds(geometry).maxX,
    y: 0,
  })[axis];
  const end = axis === 'y' ? height : width;
  if (geometry.view !== 'half' || end - edge < viewport.tokenRadius * 3) {
    return [];
  }
  return [
    {
      kind: 'path',
      d: formatBand(viewport, axis, edge, end),
      fill: palette.surround,
      opacity: 0.8,
    },
  ];
}

/** The ground, markings and goals, covering the whole viewport. */
export function buildSurfaceShapes(
  viewport: Viewport,
  paletteName: PaletteName = 'screen',
): Shape[] {
  const { geometry } = viewport;
  const palette = getSurfacePalette(geometry.kind, paletteName);
  const background: Shape = {
    kind: 'path',
    d: formatBand(viewport, 'x', 0, viewport.width),
    fill: palette.surround,
  };
  const ground: Shape = palette.stripe
    ? { kind: 'path', d: formatStripes(viewport), fill: palette.stripe }
    : {
        kind: 'path',
        d: formatFigure(viewport, getBoundary(geometry)),
        fill: palette.ground,
      };
  return [
    background,
    ground,
    ...getMarkings(geometry).map(layer =>
      buildLayerShape(viewport, layer, palette),
    ),
    ...buildGoalShapes(viewport, palette),
    ...buildOutOfViewShapes(viewport, palette),
  ];
}
