import type { Curve } from '../board/lines';
import type { Point } from '../surfaces/geometry';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A token's state at an instant, in normalized coordinates. */
export interface Pose extends Point {
  /** 1 for a ball at a player's feet, 0 for a loose ball and any other token. */
  carry: number;
  opacity: number;
}

export interface Move extends TimeRange, Curve {
  startCarry: number;
  endCarry: number;
}

export interface Fade extends TimeRange {
  endOpacity: 0 | 1;
}

/** One token's animation. `moves` and `fades` are in time order. */
export interface Track {
  initialPose: Pose;
  moves: Move[];
  fades: Fade[];
}

/** A board's animation as plain data, so that a worklet can capture it. */
export interface Timeline {
  /** 0 for a single frame whose lines move nothing. */
  durationMs: number;
  /** The instant at which playback shows each frame exactly. */
  frameTimesMs: number[];
  tracksByItemId: Record<string, Track>;
}
