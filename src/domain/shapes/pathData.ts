import type { Point } from '../surfaces/geometry';

export function roundCoordinate(value: number): number {
  'worklet';
  return Math.round(value * 100) / 100;
}

export function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function formatPolyline(points: readonly Point[]): string {
  'worklet';
  return `M${points.map(formatPoint).join('L')}`;
}

export function formatPolygon(points: readonly Point[]): string {
  'worklet';
  return `${formatPolyline(points)}Z`;
}

export function formatCircle(center: Point, radius: number): string {
  'worklet';
  const left = formatPoint({ x: center.x - radius, y: center.y });
  const right = formatPoint({ x: center.x + radius, y: center.y });
  const arc = `A${formatPoint({ x: radius, y: radius })} 0 0 0 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

export function formatRoundedRectangle(
  center: Point,
  width: number,
  height: number,
  cornerRadius: number,
): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const left = center.x - width / 2;
  const right = center.x + width / 2;
  const top = center.y - height / 2;
  const bottom = center.y + height / 2;
  const formatLine = (x: number, y: number) => `L${formatPoint({ x, y })}`;
  const formatCorner = (x: number, y: number) =>
    `A${formatPoint({ x: radius, y: radius })} 0 0 1 ${formatPoint({ x, y })}`;
  return [
    `M${formatPoint({ x: left + radius, y: top })}`,
    formatLine(right - radius, top),
    formatCorner(right, top + radius),
    formatLine(right, bottom - radius),
    formatCorner(right - radius, bottom),
    formatLine(left + radius, bottom),
    formatCorner(left, bottom - radius),
    formatLine(left, top + radius),
    formatCorner(left + radius, top),
    'Z',
  ].join('');
}
