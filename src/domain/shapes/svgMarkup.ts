import { roundCoordinate } from './pathData';
import type { CircleShape, Drawing, PathShape, Shape } from './types';

type Attributes = Record<string, string | number | undefined>;

const FONT_FAMILY = 'Archivo, Helvetica, Arial, sans-serif';

/** Makes `text` safe as element content or as a quoted attribute value, in SVG and HTML. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderElement(
  name: string,
  attributes: Attributes,
  content = '',
): string {
  const pairs = Object.entries(attributes).flatMap(([key, value]) => {
    if (value === undefined) {
      return [];
    }
    const text =
      typeof value === 'number' ? roundCoordinate(value) : escapeMarkup(value);
    return [`${key}="${text}"`];
  });
  return `<${name} ${pairs.join(' ')}>${content}</${name}>`;
}

function getPaintAttributes(shape: PathShape | CircleShape): Attributes {
  return {
    fill: shape.fill ?? 'none',
    stroke: shape.stroke,
    'stroke-width': shape.stroke && shape.strokeWidth,
    'stroke-dasharray': shape.dash?.join(' '),
    opacity: shape.opacity,
  };
}

function renderShape(shape: Shape): string {
  switch (shape.kind) {
    case 'path':
      return renderElement('path', {
        d: shape.d,
        'stroke-linecap': shape.lineCap,
        ...getPaintAttributes(shape),
      });
    case 'circle':
      return renderElement('circle', {
        cx: shape.x,
        cy: shape.y,
        r: shape.radius,
        ...getPaintAttributes(shape),
      });
    case 'text':
      return renderElement(
        'text',
        {
          x: shape.x,
          y: shape.y,
          fill: shape.fill,
          'font-size': shape.fontSize,
        },
        escapeMarkup(shape.text),
      );
  }
}

/** An `<svg>` element to inline in HTML. CSS can resize it. */
export function renderSvgMarkup({ size, shapes }: Drawing): string {
  return renderElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: size.width,
      height: size.height,
      viewBox: `0 0 ${size.width} ${size.height}`,
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
      'font-family': FONT_FAMILY,
      'font-weight': 700,
      'text-anchor': 'middle',
    },
    shapes.map(renderShape).join(''),
  );
}
