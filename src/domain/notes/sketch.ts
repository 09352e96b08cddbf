import type { Board, Note } from '../documents/types';

export function getSketchBoard({
  sport,
  surface,
  sketchFrame,
}: Note): Board | undefined {
  return sport && sketchFrame && { sport, surface, frames: [sketchFrame] };
}
