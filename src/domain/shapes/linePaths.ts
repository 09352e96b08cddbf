import type { Point } from '../surfaces/geometry';
import type { LineNotation } from './notation';
import {
  formatCircle,
  formatPoint,
  formatPolygon,
  formatPolyline,
} from './pathData';

/** A quadratic Bezier curve in screen points, with the length to leave out at each end. */
export interface ScreenLine {
  start: Point;
  end: Point;
  control?: Point;
  startTrim?: number;
  endTrim?: number;
}

/** SVG path data: `stroke` is stroked and may be dashed; `head` is filled and stroked. */
export interface LinePaths {
  stroke: string;
  head: string;
}

/** The point at `distance` along a curve, `offset` to its side. */
type Locator = (distance: number, offset: number) => Point;

const SAMPLE_COUNT = 16;

function measureCurve({ start, end, control }: ScreenLine) {
  'worklet';
  const { x, y } = control ?? {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
  };
  const getPoint = (t: number) => ({
    x: (1 - t) ** 2 * start.x + 2 * t * (1 - t) * x + t ** 2 * end.x,
    y: (1 - t) ** 2 * start.y + 2 * t * (1 - t) * y + t ** 2 * end.y,
  });
  const sampleLengths: number[] = [];
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    const from = getPoint(index / SAMPLE_COUNT);
    const to = getPoint((index + 1) / SAMPLE_COUNT);
    sampleLengths.push(Math.hypot(to.x - from.x, to.y - from.y));
  }
  const findParameter = (distance: number) => {
    let remaining = distance;
    let t = 0;
    for (const sampleLength of sampleLengths) {
      if (remaining < sampleLength) {
        return t + remaining / (sampleLength || 1) / SAMPLE_COUNT;
      }
      remaining -= sampleLength;
      t += 1 / SAMPLE_COUNT;
    }
    return 1;
  };
  const locate: Locator = (distance, offset) => {
    const t = findParameter(distance);
    const point = getPoint(t);
    const angle = Math.atan2(
      (1 - t) * (y - start.y) + t * (end.y - y),
      (1 - t) * (x - start.x) + t * (end.x - x),
    );
    return {
      x: point.x - Math.sin(angle) * offset,
      y: point.y + Math.cos(angle) * offset,
    };
  };
  const length = sampleLengths.reduce((sum, value) => sum + value, 0);
  return { length, locate };
}

/** Follows the curve with a few quadratic pieces, each through three of its points. */
function formatParallel(
  locate: Locator,
  from: number,
  to: number,
  offset: number,
): string {
  'worklet';
  const pieceCount = 4;
  const step = (to - from) / pieceCount;
  let path = `M${formatPoint(locate(from, offset))}`;
  for (let index = 0; index < pieceCount; index += 1) {
    const start = locate(from + index * step, offset);
    const middle = locate(from + (index + 0.5) * step, offset);
    const end = locate(from + (index + 1) * step, offset);
    const control = {
      x: 2 * middle.x - (start.x + end.x) / 2,
      y: 2 * middle.y - (start.y + end.y) / 2,
    };
    path += `Q${formatPoint(control)} ${formatPoint(end)}`;
  }
  return path;
}

function formatOscillation(
  locate: Locator,
  from: number,
  to: number,
  unit: number,
  isSmooth: boolean,
): string {
  'worklet';
  const straightEnd = Math.min(unit * 0.25, to - from);
  const span = to - from - straightEnd;
  const peakCount = Math.round(span / (unit * 0.48));
  let path = `M${formatPoint(locate(from, 0))}`;
  for (let index = 0; index < peakCount; index += 1) {
    const side = index % 2 === 0 ? 1 : -1;
    const amplitude = unit * (isSmooth ? 0.42 : 0.25) * side;
    const peak = locate(from + ((index + 0.5) * span) / peakCount, amplitude);
    const crossing = locate(from + ((index + 1) * span) / peakCount, 0);
    path += `${isSmooth ? 'Q' : 'L'}${formatPoint(peak)} ${formatPoint(crossing)}`;
  }
  return `${path}L${formatPoint(locate(to, 0))}`;
}

function formatStroke(
  stroke: LineNotation['stroke'],
  locate: Locator,
  from: number,
  to: number,
  unit: number,
): string {
  'worklet';
  if (stroke === 'wavy' || stroke === 'zigzag') {
    return formatOscillation(locate, from, to, unit, stroke === 'wavy');
  }
  if (stroke === 'double') {
    return (
      formatParallel(locate, from, to, unit * 0.14) +
      formatParallel(locate, from, to, -unit * 0.14)
    );
  }
  return formatParallel(locate, from, to, 0);
}

function formatHead(
  { head, stroke }: LineNotation,
  locate: Locator,
  from: number,
  tip: number,
  unit: number,
): string {
  'worklet';
  const formatBar = (distance: number, halfWidth: number) =>
    formatPolyline([locate(distance, -halfWidth), locate(distance, halfWidth)]);
  if (head === 'bar') {
    return formatBar(tip, unit * 0.55);
  }
  if (head === 'dot') {
    return formatCircle(locate(tip, 0), unit * 0.2);
  }
  const halfWidth = unit * (stroke === 'double' ? 0.42 : 0.3);
  const arrow = formatPolygon([
    locate(tip, 0),
    locate(tip - unit * 0.7, halfWidth),
    locate(tip - unit * 0.54, 0),
    locate(tip - unit * 0.7, -halfWidth),
  ]);
  if (head === 'arrow') {
    return arrow;
  }
  const middle = (from + tip - unit * 0.7) / 2;
  return (
    arrow +
    formatBar(middle - unit * 0.16, unit * 0.36) +
    formatBar(middle + unit * 0.16, unit * 0.36)
  );
}

/** Draws `line` in `notation`, sized by the viewport's `tokenRadius`. */
export function buildLinePaths(
  line: ScreenLine,
  notation: LineNotation,
  tokenRadius: number,
): LinePaths {
  'worklet';
  const { length, locate } = measureCurve(line);
  if (length < 1) {
    return { stroke: 'M0 0', head: 'M0 0' };
  }
  const { startTrim = 0, endTrim = 0 } = line;
  // Between two close tokens the trims shrink, so that the head still shows.
  const spareLength = Math.max(0, length - tokenRadius * 0.7);
  const trimScale = Math.min(1, spareLength / (startTrim + endTrim || 1));
  const from = startTrim * trimScale;
  const tip = length - endTrim * trimScale;
  const hasArrow = notation.head !== 'bar' && notation.head !== 'dot';
  const strokeEnd = Math.max(from, tip - (hasArrow ? tokenRadius * 0.56 : 0));
  return {
    stroke: formatStroke(notation.stroke, locate, from, strokeEnd, tokenRadius),
    head: formatHead(notation, locate, from, tip, tokenRadius),
  };
}
