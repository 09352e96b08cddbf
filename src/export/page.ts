import type { DateFormatter } from '../domain/dateFormatter';
import { html, type Html, type HtmlValue } from './html';

export type PdfLayout = 'detailed' | 'compact';

/** What a printed page needs besides its document. */
export interface PrintContext {
  clubName: string;
  /** A data URI. */
  crestUri?: string;
  formatDate: DateFormatter['formatDate'];
}

/** A document that is ready for `PdfService.createPdf`. */
export interface Printout {
  html: string;
  fileName: string;
}

interface Page {
  title: string;
  /** The kind of document, shown after the club's name. */
  kindLabel: string;
  /** The line under the title. Empty values are skipped. */
  details: readonly (string | undefined)[];
  /** Large figures at the end of the header. */
  figures?: readonly { value: string | number; label: string }[];
  /** Style rules of this kind of document. */
  styles: string;
  body: HtmlValue;
}

/**
 * Widths are relative and rows are CSS tables, because iOS prints at a different scale than
 * Android, and WebKit does not keep flex containers on one page. Nothing relies on color.
 */
const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font: 11.5px/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: #0E1734; background: #FFF; word-break: break-word; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
h1, h2, h3, p, li, figcaption { unicode-bidi: plaintext; text-align: left; }
h1 { font-size: 23px; line-height: 1.15; letter-spacing: -0.3px; margin: 2px 0 3px; }
h2 { font-size: 15px; line-height: 1.25; }
h3, .overline { font-size: 9px; font-weight: 700; letter-spacing: 0.8px; text-transform: uppercase; color: #4B5464; }
h3 { margin-bottom: 3px; break-after: avoid; }
ul { padding-left: 14px; }
table { width: 100%; border-collapse: collapse; }
tr, .keep { break-inside: avoid; page-break-inside: avoid; }
.row { display: table; width: 100%; }
.row > * { display: table-cell; vertical-align: top; }
.secondary { color: #4B5464; }
.prose { white-space: pre-wrap; }
.section { margin-top: 14px; }
.diagram svg { display: block; width: 100%; height: auto; border: 1px solid #B8BEC9; border-radius: 5px; }
header { padding-bottom: 10px; border-bottom: 2px solid #0E1734; }
header.row > * { vertical-align: middle; }
.crest { width: 64px; }
.crest img { display: block; width: 52px; height: 52px; object-fit: contain; }
.figure { width: 1%; padding-left: 22px; white-space: nowrap; text-align: right; font-size: 10px; }
.figure b { display: block; font-size: 19px; line-height: 1.2; color: #0E1734; }
`;

export function joinDetails(details: readonly (string | false | undefined)[]) {
  return details.filter(Boolean).join(' · ');
}

/** A headed block of a coach's own text, with its line breaks. Blank text gives nothing. */
export function renderTextSection(heading: string, text: string): HtmlValue {
  return (
    text.trim() !== '' &&
    html`<div class="section">
      <h3>${heading}</h3>
      <p class="prose">${text.trim()}</p>
    </div>`
  );
}

function renderHeader(page: Page, { clubName, crestUri }: PrintContext): Html {
  const figures = (page.figures ?? []).map(
    ({ value, label }) =>
      html`<div class="figure secondary"><b>${value}</b>${label}</div>`,
  );
  return html`<header class="row">
    ${crestUri && html`<div class="crest"><img src="${crestUri}" alt="" /></div>`}
    <div>
      <p class="overline"><bdi>${clubName}</bdi> · ${page.kindLabel}</p>
      <h1>${page.title}</h1>
      <p class="secondary">${joinDetails(page.details)}</p>
    </div>
    ${figures}
  </header>`;
}

/** Returns a complete HTML document: the club's header, then `page.body`. */
export function renderPage(page: Page, context: PrintContext): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${page.title}</title>
        ${{ markup: `<style>${BASE_STYLES}${page.styles}</style>` }}
      </head>
      <body>
        ${renderHeader(page, context)} ${page.body}
      </body>
    </html>`.markup;
}
