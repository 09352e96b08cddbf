import type { BoardItem } from '../documents/types';
import { projectPoint, type Viewport } from '../surfaces/viewport';
import { getItemColor, getSurfacePalette, type PaletteName } from './palette';
import { formatRoundedRectangle } from './pathData';
import { buildCenteredText, MIN_FONT_SIZE, ellipsize } from './textShapes';
import type { Shape } from './types';

export function buildZoneShapes(
  zone: BoardItem,
  viewport: Viewport,
  paletteName: PaletteName = 'screen',
): Shape[] {
  const { geometry, tokenRadius } = viewport;
  const { x2 = zone.x, y2 = zone.y, label } = zone;
  const start = projectPoint(viewport, zone);
  const end = projectPoint(viewport, { x: x2, y: y2 });
  const center = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  const width = Math.abs(end.x - start.x);
  const height = Math.abs(end.y - start.y);
  const d = formatRoundedRectangle(center, width, height, tokenRadius * 0.25);
  const { ink } = getSurfacePalette(geometry.kind, paletteName);
  const color = getItemColor(zone, ink, paletteName);
  const shapes: Shape[] = [
    { kind: 'path', d, fill: color, opacity: zone.color ? 0.26 : 0.13 },
    {
      kind: 'path',
      d,
      stroke: color,
      strokeWidth: Math.max(0.5, tokenRadius * 0.09),
      dash: [tokenRadius * 0.3, tokenRadius * 0.35],
      opacity: 0.75,
    },
  ];
  const fontSize = tokenRadius * 0.75;
  if (label && fontSize >= MIN_FONT_SIZE) {
    const maxLength = Math.max(2, Math.floor(width / (fontSize * 0.58)));
    const position = { x: center.x, y: center.y - height / 2 + fontSize };
    shapes.push(
      buildCenteredText(ellipsize(label, maxLength), position, fontSize, ink),
    );
  }
  return shapes;
}
