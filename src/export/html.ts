import { escapeMarkup, renderSvgMarkup } from '../domain/shapes/svgMarkup';
import type { Drawing } from '../domain/shapes/types';

/** Markup that is safe to insert as it is. */
export interface Html {
  readonly markup: string;
}

/** `false` and `undefined` insert nothing, so that a part can be conditional. */
export type HtmlValue =
  Html | string | number | false | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === undefined) {
    return '';
  }
  if (typeof value !== 'object') {
    return escapeMarkup(String(value));
  }
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every inserted string, so a coach's text stays text. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  const parts = literals.map(
    (literal, index) => literal + renderValue(values[index]),
  );
  return { markup: parts.join('') };
}

/** Inlines `drawing` as vector graphics. */
export function renderDrawing(drawing: Drawing): Html {
  return { markup: renderSvgMarkup(drawing) };
}
