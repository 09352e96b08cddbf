import type { Exercise, Player } from '../domain/documents/types';
import {
  createLineUpViewport,
  listLineUpItems,
} from '../domain/matchDay/lineUpDrawing';
import { getMatchTitle } from '../domain/matchDay/matchDayEdits';
import {
  listStarters,
  readSquad,
  type MatchDay,
  type Member,
} from '../domain/matchDay/squad';
import { buildFrameShapes } from '../domain/shapes/frameShapes';
import { ellipsize } from '../domain/shapes/textShapes';
import { SPORT_LABELS } from '../domain/sports';
import { renderDiagram, renderGrid } from './diagrams';
import { createFileName } from './fileName';
import { html, renderDrawing, type HtmlValue } from './html';
import {
  renderPage,
  renderTextSection,
  type PrintContext,
  type Printout,
} from './page';

/** These limits keep the sheet on one page, on A4 and on Letter. */
const BOARD_WIDTH = 360;
const MAX_DRAWN_SET_PIECE_COUNT = 4;
const MAX_SUB_ROW_COUNT = 9;
const MAX_LIST_LENGTH = 420;
const MAX_NOTES_LINE_COUNT = 10;
const NOTES_LINE_LENGTH = 105;

const STYLES = `
h1 { white-space: nowrap; overflow: hidden; text-overflow: ellipsis; max-width: 460px; }
.sheet { table-layout: fixed; }
.sheet > .diagram { width: 49%; padding: 14px 18px 0 0; }
.players { table-layout: fixed; }
.players td { padding: 1px 0; border-bottom: 1px solid #DDE0E6; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
.players .number { width: 28px; font-weight: 700; }
.players .position { width: 28%; text-align: right; }
.section { margin-top: 10px; }
.names { font-size: 10px; }
.set-pieces { table-layout: fixed; }
.set-pieces > * { padding-right: 6px; }
.set-pieces figcaption { font-size: 10px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
`;

export interface TeamSheet {
  matchDay: MatchDay;
  /** The team's roster, or none for typed names. */
  players: readonly Player[];
  setPieces: readonly Exercise[];
}

function renderNames(names: readonly string[]): HtmlValue {
  const text = ellipsize(names.join(', '), MAX_LIST_LENGTH);
  return names.length > 0 && html`<p class="names">${text}</p>`;
}

/** A table of the first `rowCount` members. The rest follow as a line of names. */
function renderMembers(
  heading: string,
  members: readonly Member[],
  rowCount = members.length,
): HtmlValue {
  const rows = members.slice(0, rowCount).map(
    ({ number, name, position }) =>
      html`<tr>
        <td class="number">${number}</td>
        <td><bdi>${name}</bdi></td>
        <td class="position secondary">${position}</td>
      </tr>`,
  );
  return (
    members.length > 0 &&
    html`<div class="section">
      <h3>${heading} (${members.length})</h3>
      <table class="players">
        ${rows}
      </table>
      ${renderNames(members.slice(rowCount).map(({ name }) => name))}
    </div>`
  );
}

function renderSetPieces(setPieces: readonly Exercise[]): HtmlValue {
  const figures = setPieces.slice(0, MAX_DRAWN_SET_PIECE_COUNT).map(
    setPiece =>
      html`<figure>
        ${renderDiagram(setPiece)}
        <figcaption>${setPiece.title}</figcaption>
      </figure>`,
  );
  const otherTitles = setPieces
    .slice(MAX_DRAWN_SET_PIECE_COUNT)
    .map(({ title }) => title);
  return (
    setPieces.length > 0 &&
    html`<div class="section">
      <h3>Set pieces</h3>
      ${renderGrid(figures, MAX_DRAWN_SET_PIECE_COUNT, 'set-pieces')}
      ${renderNames(otherTitles)}
    </div>`
  );
}

/** Cuts `notes` to the lines that the page has room for, and says so. */
function shortenNotes(notes: string): string {
  const keptParagraphs: string[] = [];
  let freeLineCount = MAX_NOTES_LINE_COUNT;
  for (const paragraph of notes.split('\n').filter(line => line.trim())) {
    const lineCount = Math.ceil(paragraph.length / NOTES_LINE_LENGTH);
    if (lineCount > freeLineCount) {
      const start =
        freeLineCount > 0
          ? [ellipsize(paragraph, freeLineCount * NOTES_LINE_LENGTH)]
          : [];
      return [
        ...keptParagraphs,
        ...start,
        'The notes continue in the app.',
      ].join('\n');
    }
    keptParagraphs.push(paragraph);
    freeLineCount -= lineCount;
  }
  return keptParagraphs.join('\n');
}

export function renderTeamSheetPrintout(
  { matchDay, players, setPieces }: TeamSheet,
  context: PrintContext,
): Printout {
  const squad = readSquad(matchDay, players);
  const viewport = createLineUpViewport(matchDay, BOARD_WIDTH);
  const items = listLineUpItems(matchDay, squad);
  const shapes = buildFrameShapes(viewport, { items }, 'print');
  const title = getMatchTitle(matchDay);
  const { formationName, team, date, sport, notes } = matchDay;
  const page = {
    title,
    kindLabel: 'Team sheet',
    details: [context.formatDate(date, 'full'), team, SPORT_LABELS[sport]],
    figures: formationName
      ? [{ value: formationName, label: 'Formation' }]
      : [],
    styles: STYLES,
    body: html`<div class="row sheet">
        <div class="diagram">${renderDrawing({ size: viewport, shapes })}</div>
        <div>
          ${renderMembers('Starting line-up', listStarters(squad))}
          ${renderMembers('Substitutes', squad.subs, MAX_SUB_ROW_COUNT)}
          ${renderMembers('Unavailable', squad.unavailable, 0)}
        </div>
      </div>
      ${renderSetPieces(setPieces)}
      ${renderTextSection('Notes', shortenNotes(notes))}`,
  };
  return {
    html: renderPage(page, context),
    fileName: createFileName(title, date),
  };
}
