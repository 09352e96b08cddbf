import type { Position } from './squad';

/** Above the cost of any move, so that a starter is benched only when no position is left. */
const BENCH_COST = 10;
/** Above `BENCH_COST`, so that nobody changes between goal and outfield. */
const TYPE_MISMATCH_COST = 100;

/** Squared, so that several short moves beat one defender moving into attack. */
function getMoveCost(from?: Position, to?: Position): number {
  if (!from?.member || !to) {
    return from?.member ? BENCH_COST : 0;
  }
  if (from.token.type !== to.token.type) {
    return TYPE_MISMATCH_COST;
  }
  return (from.token.x - to.token.x) ** 2 + (from.token.y - to.token.y) ** 2;
}

/**
 * Gives `newPositions` the members of `oldPositions`, moving them as little as it can. It
 * pairs the two lists in order, then exchanges pairs for as long as that lowers the cost.
 */
export function carryOverMembers(
  oldPositions: readonly Position[],
  newPositions: readonly Position[],
): Position[] {
  const pairs = Array.from(
    { length: oldPositions.length + newPositions.length },
    (_, index) => ({ from: oldPositions[index], to: newPositions[index] }),
  );
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (const first of pairs) {
      for (const second of pairs) {
        const cost =
          getMoveCost(first.from, first.to) +
          getMoveCost(second.from, second.to);
        const exchangedCost =
          getMoveCost(second.from, first.to) +
          getMoveCost(first.from, second.to);
        if (exchangedCost < cost) {
          [first.from, second.from] = [second.from, first.from];
          hasImproved = true;
        }
      }
    }
  }
  return pairs.flatMap(({ from, to }) =>
    to ? [{ ...to, member: from?.member }] : [],
  );
}
