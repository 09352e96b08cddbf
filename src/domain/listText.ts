import { collapseWhitespace } from './text';

/** A bullet, or a number such as "1." or "2)", followed by a space. "1.5 m apart" has neither. */
const LIST_MARKER = /^(?:[•◦▪·]\s*|[-*–—]\s+|\d{1,2}[.)]\s+)/;

/** Splits typed or pasted `text` into one item per line, without list markers or blank lines. */
export function parseListText(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map(line => collapseWhitespace(line).replace(LIST_MARKER, ''))
    .filter(line => line !== '');
}
