import type { Size } from '../surfaces/viewport';

/** Shapes are in screen points. An omitted `fill` or `stroke` is not painted. */
interface ShapePaint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  /** Dash and gap lengths. */
  dash?: readonly number[];
  opacity?: number;
}

export interface PathShape extends ShapePaint {
  kind: 'path';
  /** SVG path data. */
  d: string;
  /** Round when omitted. */
  lineCap?: 'butt';
}

export interface CircleShape extends ShapePaint {
  kind: 'circle';
  x: number;
  y: number;
  radius: number;
}

/** One line of bold text, centered on `x`, with its baseline at `y`. */
export interface TextShape {
  kind: 'text';
  x: number;
  y: number;
  text: string;
  fontSize: number;
  fill: string;
}

export type Shape = PathShape | CircleShape | TextShape;

export interface Drawing {
  size: Size;
  shapes: readonly Shape[];
}
