import type { Board, Note } from '../documents/types';

type Sketch = Pick<Note, 'sport' | 'surface' | 'sketchFrame'>;

export function getSketchBoard({
  sport,
  surface,
  sketchFrame,
}: Sketch): Board | undefined {
  return sport && sketchFrame && { sport, surface, frames: [sketchFrame] };
}

export function toSketch({ sport, surface, frames }: Board): Sketch {
  return { sport, surface, sketchFrame: frames[0] };
}
