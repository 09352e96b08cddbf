import { collapseWhitespace, foldText } from '../text';
import { getPlayingLine } from './positions';

/** What a row holds, before it is checked. */
export interface RowParts {
  names: string[];
  numbers: string[];
  position?: string;
}

export type Column = 'name' | 'firstName' | 'lastName' | 'number' | 'position';

/** Header labels in English, Portuguese, Spanish, French and German. */
const HEADER_PATTERNS: Record<Column, RegExp> = {
  name: /^((full|player'?s?) ?)?names?$|^(players?|athlete|nome|nombre|nom|jogador|jugador|joueur|spieler)$/,
  firstName: /^((first|given) ?name|forename|first|prenom|vorname)$/,
  lastName: /^((last|family) ?name|surname|last|apelido|apellidos?|nachname)$/,
  number:
    /^(#|((shirt|squad|jersey|kit|player) ?)?(#|n[or°º]?|num|number)|shirt|jersey|numero|dorsal|nummer)$/,
  position: /^(pos|positions?|role|posicao|posicion|poste)$/,
};

const COLUMNS = Object.keys(HEADER_PATTERNS) as Column[];

/** "7", "#7", "7.", "No. 7", and "7.0" as a spreadsheet writes it. */
const NUMBER_CELL = /^(?:#|n[or°º]\.?)? ?'?\+?(\d+)(?:[.,]0*|\))?$/i;
const LEADING_NUMBER = /^(?:#|n[or°º]\.? ?)?\(?(\d+)(?:[ .:)–—-]+|(?=\p{L}))/iu;
const TRAILING_NUMBER = /(?:[ :–—-]+\(?|\()(?:#|n[or°º]\.? ?)?(\d+)\)?$/i;
const SUFFIX = /^(.+?)(?: ?\(([^()]+)\)| [–—-] (.+)| ([A-Z]{2,3}))$/;
const LEADING_SYMBOLS = /^[^\p{L}\d#("']+/u;
const TRAILING_SYMBOLS = /[^\p{L}\p{M}\d.)"']+$/u;
const LETTER = /\p{L}/u;
const EMPTY_MARKER = /^(n\/?a|null|none|[-–—?]+)$/i;

/** Removes invisible characters and uneven spacing, and composes accents. */
export function cleanCell(cell: string): string {
  const text = collapseWhitespace(
    cell.normalize('NFKC').replace(/[\0\u200b\u200e\u200f\u2060\u00ad]/g, ''),
  );
  return EMPTY_MARKER.test(text) ? '' : text;
}

export function findColumn(cell: string): Column | undefined {
  const label = foldText(cell)
    .replace(/[._:*"-]+/g, ' ')
    .trim();
  return COLUMNS.find(column => HEADER_PATTERNS[column].test(label));
}

/** Takes a known position off the end of `text`, as in "Ana Silva (GK)". */
function splitPosition(text: string): [rest: string, position?: string] {
  const [, rest = text, ...suffixes] = SUFFIX.exec(text) ?? [];
  const position = suffixes.find(suffix => getPlayingLine(suffix));
  // "(C)" marks the captain.
  return position ? [rest, position === 'C' ? undefined : position] : [text];
}

/** Reads a cell that may hold everything about a player: "7 Ana Silva", "Ana Silva (7) - GK". */
function readTextCell(cell: string): RowParts {
  const trimSymbols = (text: string) =>
    text.replace(LEADING_SYMBOLS, '').replace(TRAILING_SYMBOLS, '');
  const [numberedName, lastPosition] = splitPosition(trimSymbols(cell));
  const numbers = [LEADING_NUMBER, TRAILING_NUMBER].flatMap(
    pattern => pattern.exec(numberedName)?.[1] ?? [],
  );
  const [name, position = lastPosition] = splitPosition(
    trimSymbols(
      numberedName.replace(LEADING_NUMBER, '').replace(TRAILING_NUMBER, ''),
    ),
  );
  return { names: [name], numbers, position };
}

/** Reads a row that has no header, by what each cell looks like. Dates, phone numbers and emails are ignored. */
export function readCells(cells: readonly string[]): RowParts {
  const parts: RowParts = { names: [], numbers: [] };
  for (const cell of cells) {
    const number = NUMBER_CELL.exec(cell)?.[1];
    if (number) {
      parts.numbers.push(number);
    } else if (getPlayingLine(cell) && !parts.position) {
      parts.position = cell;
    } else if (LETTER.test(cell) && !cell.includes('@')) {
      const { names, numbers, position } = readTextCell(cell);
      parts.names.push(...names);
      parts.numbers.push(...numbers);
      parts.position ??= position;
    }
  }
  return parts;
}

/** Reads a row by the header's `columns`. Columns that the header does not name are ignored. */
export function readColumns(
  cells: readonly string[],
  columns: readonly (Column | undefined)[],
): RowParts {
  const getCell = (column: Column) => cells[columns.indexOf(column)] ?? '';
  const nameCell = [getCell('firstName'), getCell('name'), getCell('lastName')]
    .filter(Boolean)
    .join(' ');
  const parts = readTextCell(nameCell);
  const numberCell = getCell('number');
  return {
    names: parts.names.filter(name => LETTER.test(name)),
    numbers: numberCell
      ? [NUMBER_CELL.exec(numberCell)?.[1] ?? numberCell]
      : parts.numbers,
    position: getCell('position') || parts.position,
  };
}
