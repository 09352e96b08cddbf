import type { Exercise, Player } from '../domain/documents/types';
import {
  createLineUpViewport,
  listLineUpItems,
} from '../domain/matchDay/lineUpDrawing';
import { getMatchTitle } from '../domain/matchDay/matchDayEdits';
import {
  readSquad,
  type MatchDay,
  type Member,
} from '../domain/matchDay/squad';
import { buildFrameShapes } from '../domain/shapes/frameShapes';
import { ellipsize, estimateTextWidth } from '../domain/shapes/textShapes';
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
const MAX_LIST_LENGTH = 250;
const NOTES_LINE_COUNT = 18;
const NOTES_LINE_COUNT_UNDER_SET_PIECES = 8;
/** The width of the page's text, in multiples of the font size. */
const NOTES_LINE_WIDTH_EMS = 62;

const STYLES = `
h1 { white-space: nowrap; overflow: hidden; text-overflow: ellipsis; max-width: 460px; }
.sheet { table-layout: fixed; }
.formation { width: 48%; padding: 14px 18px 0 0; }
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

type ListedMember = Omit<Member, 'number'> & { number?: number | string };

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
  members: readonly ListedMember[],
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

/** Cuts `notes` to `maxLineCount` printed lines, and says so. */
function shortenNotes(notes: string, maxLineCount: number): string {
  const keptParagraphs: string[] = [];
  let freeLineCount = maxLineCount;
  for (const paragraph of notes.split('\n').filter(line => line.trim())) {
    const lineCount = Math.ceil(
      estimateTextWidth(paragraph, 1) / NOTES_LINE_WIDTH_EMS,
    );
    if (lineCount > freeLineCount) {
      const keptLength = Math.floor(
        (paragraph.length * freeLineCount) / lineCount,
      );
      const start = keptLength > 0 ? [ellipsize(paragraph, keptLength)] : [];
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
  // A starter with no shirt number is listed under their token's label.
  const starters = squad.positions.flatMap(({ token, member }) =>
    member
      ? [{ ...member, number: items.find(({ id }) => id === token.id)?.label }]
      : [],
  );
  const title = getMatchTitle(matchDay);
  const { formationName, team, date, sport, notes } = matchDay;
  const notesLineCount =
    setPieces.length > 0 ? NOTES_LINE_COUNT_UNDER_SET_PIECES : NOTES_LINE_COUNT;
  const page = {
    title,
    kindLabel: 'Team sheet',
    details: [context.formatDate(date, 'full'), team, SPORT_LABELS[sport]],
    figures: formationName
      ? [{ value: formationName, label: 'Formation' }]
      : [],
    styles: STYLES,
    body: html`<div class="row sheet">
        <div class="formation">
          <div class="diagram">
            ${renderDrawing({ size: viewport, shapes })}
          </div>
          ${renderMembers('Unavailable', squad.unavailable, 0)}
        </div>
        <div>
          ${renderMembers('Starting line-up', starters)}
          ${renderMembers('Substitutes', squad.subs, MAX_SUB_ROW_COUNT)}
        </div>
      </div>
      ${renderSetPieces(setPieces)}
      ${renderTextSection('Notes', shortenNotes(notes, notesLineCount))}`,
  };
  return {
    html: renderPage(page, context),
    fileName: createFileName(title, date),
  };
}
