import type { Board, BoardItem, Frame } from '../documents/types';
import {
  applyPlan,
  listPlayedLines,
  planFrame,
  planLines,
  planTransition,
  type FramePlan,
} from './framePlan';
import { findItem, isKeyframed, isLine, isSamePoint } from './items';

/** Drops the item's undefined fields, and its references to items that `frame` does not hold. */
function removeDanglingFields(frame: Frame, item: BoardItem): BoardItem {
  const hasReference =
    item.sourceItemId ?? item.targetItemId ?? item.carrierItemId;
  if (!hasReference && !Object.values<unknown>(item).includes(undefined)) {
    return item;
  }
  const cleanedItem: BoardItem = {
    ...item,
    sourceItemId: findItem(frame, item.sourceItemId)?.id,
    targetItemId: findItem(frame, item.targetItemId)?.id,
    carrierItemId: findItem(frame, item.carrierItemId)?.id,
  };
  return Object.fromEntries(
    Object.entries(cleanedItem).filter(([, value]) => value !== undefined),
  ) as BoardItem;
}

function mapItems(
  frame: Frame,
  transform: (item: BoardItem) => BoardItem,
): Frame {
  return { ...frame, items: frame.items.map(transform) };
}

/** Positions the tokens that are not keyframed, then puts each carried ball on its carrier. */
function resolveTokens(frame: Frame, previousPlan?: FramePlan): Frame {
  const positioned = mapItems(frame, item =>
    removeDanglingFields(
      frame,
      previousPlan && !isKeyframed(item) ? applyPlan(previousPlan, item) : item,
    ),
  );
  return mapItems(positioned, item => {
    const carrier = findItem(positioned, item.carrierItemId);
    return carrier ? { ...item, x: carrier.x, y: carrier.y } : item;
  });
}

function hasSameFields(first: BoardItem, second: BoardItem): boolean {
  if (first === second) {
    return true;
  }
  const keys = Object.keys(first) as (keyof BoardItem)[];
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => key in second && first[key] === second[key])
  );
}

/** Returns `original`, or its items, wherever `resolved` equals them, so that memoized views skip them. */
function reuseUnchanged(original: Frame, resolved: Frame): Frame {
  const items = resolved.items.map((item, index) => {
    const originalItem = original.items[index];
    return originalItem && hasSameFields(originalItem, item)
      ? originalItem
      : item;
  });
  const isUnchanged =
    original.index === resolved.index &&
    items.every((item, index) => item === original.items[index]);
  return isUnchanged ? original : { ...resolved, items };
}

/**
 * Recomputes everything that is derived: frame indexes, the positions of tokens that are
 * not keyframed, carried balls, and the attached ends of lines. Every edit ends with it.
 */
export function resolveBoard(board: Board): Board {
  let previousPlan: FramePlan | undefined;
  const frames = board.frames.map((storedFrame, index) => {
    const nextFrame = board.frames[index + 1];
    const frame = resolveTokens(storedFrame, previousPlan);
    const plan = planTransition(frame, nextFrame);
    // A line that plays from a later frame is not in `plan`, but is attached all the same.
    const hasHeldLines = frame.items.some(
      item => isLine(item) && findItem(nextFrame, item.id),
    );
    const { lines: attachedLines } = hasHeldLines ? planFrame(frame) : plan;
    const linesById = new Map(attachedLines.map(line => [line.id, line]));
    previousPlan = plan;
    return reuseUnchanged(storedFrame, {
      ...mapItems(frame, item => linesById.get(item.id) ?? item),
      index,
    });
  });
  return { ...board, frames };
}

function isSamePlacement(first: BoardItem, second: BoardItem): boolean {
  return (
    first.carrierItemId === second.carrierItemId &&
    (first.carrierItemId !== undefined || isSamePoint(first, second))
  );
}

/**
 * Sets `isKeyframed` on each token that lacks it: true unless the previous frame already
 * leaves the token there. No token moves.
 */
export function inferKeyframes(board: Board): Board {
  const frames = board.frames.map((frame, index) => {
    const isUnflagged = (item: BoardItem) =>
      !isLine(item) && item.isKeyframed === undefined;
    if (!frame.items.some(isUnflagged)) {
      return frame;
    }
    const previousFrame = board.frames[index - 1];
    const plan =
      previousFrame &&
      planLines(previousFrame, listPlayedLines(previousFrame, frame));
    return mapItems(frame, item => {
      if (!isUnflagged(item)) {
        return item;
      }
      const isDerived =
        plan?.positions.has(item.id) &&
        isSamePlacement(applyPlan(plan, item), item);
      return { ...item, isKeyframed: !isDerived };
    });
  });
  return { ...board, frames };
}
