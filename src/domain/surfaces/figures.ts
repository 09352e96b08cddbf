/**
 * A position in meters. With `arcRadius`, the outline reaches it along an arc of at most
 * 180°, turning from +x towards +y when the radius is positive.
 */
export type Vertex = readonly [x: number, y: number, arcRadius?: number];

/** One connected outline. It is closed when it ends on its first vertex. */
export type Figure = readonly Vertex[];

export function createSegment(
  x1: number,
  y1: number,
  x2: number,
  y2: number,
): Figure {
  return [
    [x1, y1],
    [x2, y2],
  ];
}

/** A segment across the surface at `x`, centered on the long axis. */
export function createCrossLine(x: number, length: number): Figure {
  return createSegment(x, -length / 2, x, length / 2);
}

/** A rectangle from `startX` to `endX`, centered on the long axis. */
export function createBox(startX: number, endX: number, width: number): Figure {
  const half = width / 2;
  return [
    [startX, -half],
    [endX, -half],
    [endX, half],
    [startX, half],
    [startX, -half],
  ];
}

export function createRoundedBox(
  length: number,
  width: number,
  radius: number,
): Figure {
  const half = width / 2;
  return [
    [radius, -half],
    [length - radius, -half],
    [length, radius - half, radius],
    [length, half - radius],
    [length - radius, half, radius],
    [radius, half],
    [0, half - radius, radius],
    [0, radius - half],
    [radius, -half, radius],
  ];
}

/** The half of a circle on the +x side of its center. */
export function createSemicircle(x: number, radius: number): Figure {
  return [
    [x, -radius],
    [x + radius, 0, radius],
    [x, radius, radius],
  ];
}

export function createCircle(x: number, y: number, radius: number): Figure {
  return [
    [x, y - radius],
    [x + radius, y, radius],
    [x, y + radius, radius],
    [x - radius, y, radius],
    [x, y - radius, radius],
  ];
}

/** Two quarter circles about (0, ±`postY`), joined by a straight segment. */
export function createGoalArc(postY: number, radius: number): Figure {
  return [
    [0, -postY - radius],
    [radius, -postY, radius],
    [radius, postY],
    [0, postY + radius, radius],
  ];
}

export function createCornerArc(width: number, radius: number): Figure {
  return [
    [radius, -width / 2],
    [0, radius - width / 2, radius],
  ];
}

/** `figures` and their reflections in the long axis. */
export function mirrorSides(...figures: Figure[]): Figure[] {
  const reflections = figures.map(figure =>
    figure.map(([x, y, radius]): Vertex => [x, -y, radius && -radius]),
  );
  return [...figures, ...reflections];
}

/** `figures` and their reflections in the halfway line. */
export function mirrorEnds(length: number, ...figures: Figure[]): Figure[] {
  const reflections = figures.map(figure =>
    figure.map(([x, y, radius]): Vertex => [length - x, y, radius && -radius]),
  );
  return [...figures, ...reflections];
}
