import { getCurvePoint } from '../board/lines';
import type { Pose, Timeline, TimeRange, Track } from './types';

/** The last range that has started at `timeMs`. */
function findStartedRange<Range extends TimeRange>(
  ranges: readonly Range[],
  timeMs: number,
): Range | undefined {
  'worklet';
  for (let index = ranges.length - 1; index >= 0; index -= 1) {
    const range = ranges[index];
    if (range && range.startMs <= timeMs) {
      return range;
    }
  }
  return undefined;
}

function calculateProgress({ startMs, endMs }: TimeRange, timeMs: number) {
  'worklet';
  return timeMs >= endMs ? 1 : (timeMs - startMs) / (endMs - startMs);
}

/** Half linear and half smoothstep: a token eases, but does not stop dead between frames. */
function easeProgress(progress: number): number {
  'worklet';
  return (progress + progress * progress * (3 - 2 * progress)) / 2;
}

export function sampleTrack(track: Track, timeMs: number): Pose {
  'worklet';
  const pose = { ...track.initialPose };
  const move = findStartedRange(track.moves, timeMs);
  if (move) {
    const progress = easeProgress(calculateProgress(move, timeMs));
    const { x, y } = getCurvePoint(move, progress);
    pose.x = x;
    pose.y = y;
    pose.carry = move.startCarry + (move.endCarry - move.startCarry) * progress;
  }
  const fade = findStartedRange(track.fades, timeMs);
  if (fade) {
    const progress = calculateProgress(fade, timeMs);
    pose.opacity = fade.endOpacity === 1 ? progress : 1 - progress;
  }
  return pose;
}

/** The index of the frame whose lines play at `timeMs`. */
export function findFrameIndex(
  frameTimesMs: readonly number[],
  timeMs: number,
): number {
  'worklet';
  let index = 0;
  while ((frameTimesMs[index + 1] ?? Infinity) <= timeMs) {
    index += 1;
  }
  return index;
}

/** The time of the nearest frame, or of the end, after (`direction` 1) or before (-1) `timeMs`. */
export function findStepTimeMs(
  { frameTimesMs, durationMs }: Timeline,
  timeMs: number,
  direction: 1 | -1,
): number {
  return direction === 1
    ? Math.min(durationMs, ...frameTimesMs.filter(frameMs => frameMs > timeMs))
    : Math.max(0, ...frameTimesMs.filter(frameMs => frameMs < timeMs));
}
