import type { Figure } from '../figures';

export type MarkingColor = 'line' | 'faintLine' | 'area' | 'red' | 'blue';

/** Figures that share a paint, and so become one path. Lengths are meters. */
export interface MarkingLayer {
  figures: Figure[];
  fill?: MarkingColor;
  stroke?: MarkingColor;
  lineWidth?: number;
  dash?: readonly [dash: number, gap: number];
}
