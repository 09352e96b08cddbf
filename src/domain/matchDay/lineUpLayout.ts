import { projectPoint, type Size, type Viewport } from '../surfaces/viewport';
import type { Point } from '../surfaces/geometry';
import { createLineUpViewport } from './lineUpDrawing';
import type { MatchDay, Member, Squad } from './squad';
import { moveToGroup, moveToPosition } from './squadEdits';

const BENCH_GAP = 8;
const MIN_SEAT_WIDTH = 72;
const SECTION_GAP = 12;
const MIN_WIDE_BOARD_WIDTH = 340;
/** The window height that the headers take from a board beside its bench. */
const HEADER_ALLOWANCE = 290;
const WIDE_BOARD_WIDTH_RATIO = 0.6;
/** A drop counts within this distance of a position or a seat. */
const DROP_RADIUS = 48;

/** Where a player can be picked up or dropped: a position's token, or a seat on the bench. */
export interface Spot extends Point {
  kind: 'position' | 'seat';
  index: number;
}

/** The board and the bench in one coordinate space, so that a drag can cross between them. */
export interface LineUpLayout {
  viewport: Viewport;
  bench: Point & { width: number; headingHeight: number };
  seatSize: Size;
  positionSpots: Spot[];
  /** One for each substitute, then an empty one. */
  seatSpots: Spot[];
}

interface Display {
  width: number;
  windowHeight: number;
  fontScale: number;
  /** Puts the bench beside the board and not under it. */
  isWide: boolean;
}

export function layOutLineUp(
  matchDay: MatchDay,
  squad: Squad,
  { width, windowHeight, fontScale, isWide }: Display,
): LineUpLayout {
  const boardWidth = isWide
    ? Math.round(
        Math.min(
          width * WIDE_BOARD_WIDTH_RATIO,
          Math.max(
            MIN_WIDE_BOARD_WIDTH,
            (windowHeight - HEADER_ALLOWANCE) / 1.1,
          ),
        ),
      )
    : width;
  const viewport = createLineUpViewport(matchDay, boardWidth);
  const origin = isWide
    ? { x: boardWidth + 2 * SECTION_GAP, y: 0 }
    : { x: 0, y: viewport.height + SECTION_GAP };
  const bench = {
    ...origin,
    width: width - origin.x,
    headingHeight: 12 + 22 * fontScale,
  };
  const columnCount = Math.max(
    1,
    Math.floor(
      (bench.width + BENCH_GAP) / (MIN_SEAT_WIDTH * fontScale + BENCH_GAP),
    ),
  );
  const seatSize = {
    width: (bench.width + BENCH_GAP) / columnCount - BENCH_GAP,
    height: 56 + 18 * fontScale,
  };
  const getSeatOffset = (cellIndex: number, side: number) =>
    cellIndex * (side + BENCH_GAP) + side / 2;
  const seatSpots = Array.from(
    { length: squad.subs.length + 1 },
    (_, index): Spot => ({
      kind: 'seat',
      index,
      x: bench.x + getSeatOffset(index % columnCount, seatSize.width),
      y:
        bench.y +
        bench.headingHeight +
        getSeatOffset(Math.floor(index / columnCount), seatSize.height),
    }),
  );
  return {
    viewport,
    bench,
    seatSize,
    positionSpots: squad.positions.map(({ token }, index) => ({
      kind: 'position',
      index,
      ...projectPoint(viewport, token),
    })),
    seatSpots,
  };
}

/** The spot nearest to `point`, within `DROP_RADIUS`. */
export function findDropSpot(
  spots: readonly Spot[],
  point: Point,
): Spot | undefined {
  'worklet';
  let nearest: Spot | undefined;
  let nearestDistance = DROP_RADIUS;
  for (const spot of spots) {
    const distance = Math.hypot(spot.x - point.x, spot.y - point.y);
    if (distance < nearestDistance) {
      nearest = spot;
      nearestDistance = distance;
    }
  }
  return nearest;
}

export function getMemberAt(
  squad: Squad,
  { kind, index }: Spot,
): Member | undefined {
  return kind === 'position'
    ? squad.positions[index]?.member
    : squad.subs[index];
}

/** Swaps the players at `from` and `to`. Onto an empty spot it is a move, and between two seats nothing. */
export function dropMember(squad: Squad, from: Spot, to: Spot): Squad {
  const member = getMemberAt(squad, from);
  const getTokenId = (spot: Spot) =>
    spot.kind === 'position'
      ? squad.positions[spot.index]?.token.id
      : undefined;
  const [fromTokenId, toTokenId] = [getTokenId(from), getTokenId(to)];
  if (member && toTokenId) {
    return moveToPosition(squad, member, toTokenId);
  }
  if (!member || !fromTokenId) {
    return squad;
  }
  const sub = getMemberAt(squad, to);
  return sub
    ? moveToPosition(squad, sub, fromTokenId)
    : moveToGroup(squad, member, 'subs');
}
