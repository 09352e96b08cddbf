import { formatCircle } from './pathData';
import type { PathShape, Shape } from './types';

/**
 * Joins the shapes that have the same paint into one path each, and drops text. Overlaps can
 * change order, so it suits only very small drawings, where it saves most of the SVG nodes.
 */
export function mergeShapes(shapes: readonly Shape[]): PathShape[] {
  const pathsByPaint = new Map<string, PathShape>();
  for (const shape of shapes) {
    if (shape.kind === 'text') {
      continue;
    }
    const { fill, stroke, strokeWidth, dash, opacity } = shape;
    const lineCap = shape.kind === 'path' ? shape.lineCap : undefined;
    const paint = { fill, stroke, strokeWidth, dash, opacity, lineCap };
    const key = Object.values(paint).join();
    const d =
      shape.kind === 'path' ? shape.d : formatCircle(shape, shape.radius);
    pathsByPaint.set(key, {
      kind: 'path',
      ...paint,
      d: (pathsByPaint.get(key)?.d ?? '') + d,
    });
  }
  return [...pathsByPaint.values()];
}
