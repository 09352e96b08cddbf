import type { FormationSlot } from '../board/boardEdits';
import { roundPoint } from '../board/items';
import {
  convertToNormalized,
  getStandardDimensions,
  type Point,
  type SurfaceGeometry,
  type SurfaceKind,
} from '../surfaces/geometry';
import { GOAL_DIMENSIONS } from '../surfaces/goals';
import {
  defineNumberedRows,
  FALLBACK_PATTERNS,
  FORMATIONS_BY_KIND,
} from './catalog';
import type { Formation, RowFormation, SetFormation } from './types';

export type TeamType = 'playerA' | 'playerB';

/** `board` keeps a line-up clear of the other team. `teamSheet` spreads it out, to make room for names. */
export type FormationLayout = 'board' | 'teamSheet';

/** As shares of the surface: `x` of the length from the team's own end, `y` of the width towards its right. */
interface TeamPosition extends Point {
  label: string;
}

/** The depth of a line-up's last and first row, as shares of the length. */
type DepthRange = readonly [back: number, front: number];

/** The distance between the outermost players of a row, as a share of the width, by player count. */
const ROW_SPANS = [0, 0, 0.34, 0.56, 0.76, 0.82];
const FRONT_THREE_SPAN = 0.7;

function hasGoalkeeper(kind: SurfaceKind, formation?: Formation): boolean {
  const isGoalEmpty = formation?.phase !== 'lineUp' && formation?.isGoalEmpty;
  return kind !== 'basketball' && !isGoalEmpty;
}

/** The number of players, the goalkeeper included. */
function getTeamSize(kind: SurfaceKind, formation: Formation): number {
  const outfieldCount =
    formation.phase === 'lineUp'
      ? formation.rows.flat().length
      : formation.positions.length;
  return outfieldCount + (hasGoalkeeper(kind, formation) ? 1 : 0);
}

export function getDefaultTeamSize(kind: SurfaceKind): number {
  return getTeamSize(kind, FORMATIONS_BY_KIND[kind][0]);
}

/** The team sizes that the surface has formations for, largest first. */
export function listTeamSizes(kind: SurfaceKind): number[] {
  const sizes = FORMATIONS_BY_KIND[kind].map(formation =>
    getTeamSize(kind, formation),
  );
  return [...new Set(sizes)].sort((first, second) => second - first);
}

/** The formations for a `teamSize` of 1 to 11, the default first. An unusual size gets one balanced line-up. */
export function getFormations(
  kind: SurfaceKind,
  teamSize = getDefaultTeamSize(kind),
): [Formation, ...Formation[]] {
  const [first, ...rest] = FORMATIONS_BY_KIND[kind].filter(
    formation => getTeamSize(kind, formation) === teamSize,
  );
  if (first) {
    return [first, ...rest];
  }
  const goalkeeperCount = hasGoalkeeper(kind) ? 1 : 0;
  const pattern = FALLBACK_PATTERNS[teamSize - goalkeeperCount];
  if (pattern === undefined) {
    throw new RangeError(`teamSize ${teamSize} is outside 1 to 11`);
  }
  return [defineNumberedRows(pattern, goalkeeperCount + 1)];
}

function positionRows(
  { rows }: RowFormation,
  [back, front]: DepthRange,
): TeamPosition[] {
  const rowGap = (front - back) / Math.max(2, rows.length - 1);
  const firstDepth = (back + front - rowGap * (rows.length - 1)) / 2;
  return rows.flatMap((row, rowIndex) => {
    const isFrontRow = rowIndex > 0 && rowIndex === rows.length - 1;
    const span =
      isFrontRow && row.length === 3
        ? FRONT_THREE_SPAN
        : (ROW_SPANS[row.length] ?? 0);
    // Wide players stand ahead of their row, except beside a center forward.
    const bend = row.length < 3 ? 0 : rowGap * (isFrontRow ? -0.22 : 0.26);
    return row.map((label, index) => {
      const side = row.length === 1 ? 0 : (2 * index) / (row.length - 1) - 1;
      return {
        label,
        x: firstDepth + rowIndex * rowGap + bend * (side ** 2 - 0.3),
        y: (side * span) / 2,
      };
    });
  });
}

function positionSet(kind: SurfaceKind, set: SetFormation): TeamPosition[] {
  const { length, width } = getStandardDimensions(kind);
  return set.positions.map(([label, x, y]) =>
    set.phase === 'attack'
      ? { label, x: 1 - x / length, y: y / width }
      : { label, x: x / length, y: -y / width },
  );
}

function getDepthRange(
  { view }: SurfaceGeometry,
  team: TeamType,
  layout: FormationLayout,
): DepthRange {
  if (layout === 'teamSheet') {
    return [0.21, 0.66];
  }
  if (view === 'half') {
    return team === 'playerA' ? [0.475, 0.755] : [0.17, 0.45];
  }
  return [0.18, 0.45];
}

/**
 * Positions `formation` on the surface, goalkeeper first. Team A attacks the goal at x = 0.
 * The half view holds only that goal, so there every set is at it, and attackers have no goalkeeper.
 */
export function buildFormationSlots(
  geometry: SurfaceGeometry,
  formation: Formation,
  team: TeamType,
  layout: FormationLayout = 'board',
): FormationSlot[] {
  const { kind, view, length, width } = geometry;
  const isHalfViewSet = view === 'half' && formation.phase !== 'lineUp';
  const isAttackingTop = isHalfViewSet
    ? formation.phase === 'attack'
    : team === 'playerA';
  const createSlot = (type: FormationSlot['type'], position: TeamPosition) => ({
    type,
    label: position.label,
    ...roundPoint(
      convertToNormalized(geometry, {
        x: (isAttackingTop ? 1 - position.x : position.x) * length,
        y: (isAttackingTop ? position.y : -position.y) * width,
      }),
    ),
  });

  const prefix = kind === 'basketball' && team === 'playerB' ? 'X' : '';
  const positions =
    formation.phase === 'lineUp'
      ? positionRows(formation, getDepthRange(geometry, team, layout))
      : positionSet(kind, formation);
  const outfieldSlots = positions.map(position =>
    createSlot(team, { ...position, label: prefix + position.label }),
  );
  if (!hasGoalkeeper(kind, formation) || (view === 'half' && isAttackingTop)) {
    return outfieldSlots;
  }
  const goalLine =
    GOAL_DIMENSIONS[kind].lineX / getStandardDimensions(kind).length;
  const goalkeeper = {
    label: kind === 'iceHockey' ? 'G' : '1',
    x: goalLine + (layout === 'teamSheet' ? 0.055 : 0.035),
    y: 0,
  };
  return [createSlot('goalkeeper', goalkeeper), ...outfieldSlots];
}
