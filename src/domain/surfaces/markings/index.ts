import {
  createBox,
  createCrossLine,
  createSegment,
  type Figure,
} from '../figures';
import type { SurfaceGeometry, SurfaceKind } from '../geometry';
import { BASKETBALL_MARKINGS } from './basketball';
import { FIELD_HOCKEY_MARKINGS } from './fieldHockey';
import { FOOTBALL_MARKINGS } from './football';
import { FUTSAL_MARKINGS } from './futsal';
import { HANDBALL_MARKINGS } from './handball';
import { ICE_HOCKEY_BOARDS, ICE_HOCKEY_MARKINGS } from './iceHockey';
import { RINK_HOCKEY_BOARDS, RINK_HOCKEY_MARKINGS } from './rinkHockey';
import type { MarkingLayer } from './types';

const MARKINGS_BY_KIND: Record<SurfaceKind, MarkingLayer[]> = {
  football: FOOTBALL_MARKINGS,
  futsal: FUTSAL_MARKINGS,
  basketball: BASKETBALL_MARKINGS,
  handball: HANDBALL_MARKINGS,
  fieldHockey: FIELD_HOCKEY_MARKINGS,
  rinkHockey: RINK_HOCKEY_MARKINGS,
  iceHockey: ICE_HOCKEY_MARKINGS,
};

const BOARDS_BY_KIND: Partial<Record<SurfaceKind, Figure>> = {
  rinkHockey: RINK_HOCKEY_BOARDS,
  iceHockey: ICE_HOCKEY_BOARDS,
};

/** The multiples of `step` strictly between 0 and `limit`. */
function listMultiples(step: number, limit: number): number[] {
  const count = Math.ceil(limit / step) - 1;
  return Array.from({ length: count }, (_, index) => (index + 1) * step);
}

function getGridCellMeters(longestSide: number): number {
  if (longestSide < 15) {
    return 2;
  }
  return longestSide <= 60 ? 5 : 10;
}

function buildGridMarkings({ length, width }: SurfaceGeometry): MarkingLayer[] {
  const cell = getGridCellMeters(Math.max(length, width));
  const rows = listMultiples(cell, length).map(x => createCrossLine(x, width));
  const columns = listMultiples(cell, width).map(offset =>
    createSegment(0, offset - width / 2, length, offset - width / 2),
  );
  return [
    { stroke: 'faintLine', figures: [...rows, ...columns] },
    { stroke: 'line', figures: [createBox(0, length, width)] },
  ];
}

/** The painted markings, bottom layer first. */
export function getMarkings(geometry: SurfaceGeometry): MarkingLayer[] {
  return geometry.view === 'grid'
    ? buildGridMarkings(geometry)
    : MARKINGS_BY_KIND[geometry.kind];
}

/** The outline of the playing area. */
export function getBoundary(geometry: SurfaceGeometry): Figure {
  const boards =
    geometry.view === 'grid' ? undefined : BOARDS_BY_KIND[geometry.kind];
  return boards ?? createBox(0, geometry.length, geometry.width);
}
