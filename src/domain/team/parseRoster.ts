import Papa from 'papaparse';
import { foldText } from '../text';
import {
  findByName,
  MAX_PLAYER_NAME_LENGTH,
  MAX_POSITION_LENGTH,
  MAX_SHIRT_NUMBER,
  type PlayerFields,
} from './roster';
import {
  cleanCell,
  findColumn,
  readCells,
  readColumns,
  type Column,
  type RowParts,
} from './rosterCells';

export const MAX_ROSTER_TEXT_LENGTH = 30_000;
export const MAX_ROSTER_LINE_COUNT = 150;

/** One non-blank line of a pasted list, other than its header. */
export interface RosterLine {
  /** From 1, counting blank lines. */
  lineNumber: number;
  text: string;
  /** The best reading. Undefined when the line cannot be added. */
  player?: PlayerFields;
  /** What the coach should check, in their words. */
  issue?: string;
  /** The line is probably not a player, so it is left out unless the coach includes it. */
  isHeading?: boolean;
}

export interface ParsedRoster {
  lines: RosterLine[];
  /** Why nothing was read, in the coach's words. */
  error?: string;
}

interface Row {
  lineNumber: number;
  cells: string[];
}

const DELIMITERS = ['\t', ';', '|', ','];
/** Chat apps wrap a monospace list in these lines. */
const CODE_FENCE_PATTERN = /^```(csv|tsv|text)?$/gm;
const HEADING_PATTERN =
  /:$|^sep=|\b(a?fc|club|squad|roster|team|line-?up|season|players|total|coach(es)?|staff|exported|u-?\d+|under \d+|20\d\d)\b/;

/** The delimiter that most lines contain. Papa's own guess fails on a title row or a one-column list. */
function chooseDelimiter(text: string): string {
  const lines = text.replace(/"[^"\n]*"/g, '').split('\n');
  const countLines = (delimiter: string) =>
    lines.filter(line => line.includes(delimiter)).length;
  return DELIMITERS.reduce((best, delimiter) =>
    countLines(delimiter) > countLines(best) ? delimiter : best,
  );
}

function splitRows(text: string): Row[] {
  const config = { delimiter: chooseDelimiter(text), newline: '\n' as const };
  const result = Papa.parse<string[]>(text, config);
  // A stray quotation mark would swallow the following lines. Fast mode treats quotes as text.
  const { data } =
    result.errors.length > 0
      ? Papa.parse<string[]>(text, { ...config, fastMode: true })
      : result;
  const rows = data
    .map((cells, index) => ({
      lineNumber: index + 1,
      cells: cells.map(cleanCell),
    }))
    .filter(row => row.cells.some(Boolean));
  return rows.flatMap(row => splitSentence(row, rows.length));
}

/** A message may list everyone on one line: "Ana, Bea, Cris" or "7 Ana, 9 Bea". */
function splitSentence(row: Row, rowCount: number): Row[] {
  const players = row.cells.filter(Boolean).map(cell => readCells([cell]));
  const isSentence =
    rowCount <= 2 &&
    !findHeaderColumns(row) &&
    players.every(({ names }) => names.length === 1) &&
    (players.length > 2 || players.every(({ numbers }) => numbers.length > 0));
  return isSentence
    ? row.cells.filter(Boolean).map(cell => ({ ...row, cells: [cell] }))
    : [row];
}

/** The columns of a header row. A header typed with spaces, such as "No Name", has none. */
function findHeaderColumns({ cells }: Row): (Column | undefined)[] | undefined {
  const columns = cells.map(findColumn);
  if (columns.some(column => column?.toLowerCase().endsWith('name'))) {
    return columns.length > 1 ? columns : [];
  }
  const words = cells.join(' ').trim().split(/ +/);
  return words.length > 1 && words.every(findColumn) ? [] : undefined;
}

function checkParts({
  names,
  numbers,
  position,
}: RowParts): Pick<RosterLine, 'player' | 'issue'> {
  const name = names.join(' ');
  const numberText =
    numbers.filter(text => text.length <= 3).at(-1) ?? numbers[0];
  const isNumberValid =
    /^\d+$/.test(numberText ?? '') && Number(numberText) <= MAX_SHIRT_NUMBER;
  if (!name) {
    return { issue: 'No name found.' };
  }
  if (name.length > MAX_PLAYER_NAME_LENGTH) {
    return {
      issue: `A name can have up to ${MAX_PLAYER_NAME_LENGTH} characters.`,
    };
  }
  const isPositionValid = (position?.length ?? 0) <= MAX_POSITION_LENGTH;
  const player = {
    name,
    number: isNumberValid ? Number(numberText) : undefined,
    position: isPositionValid ? position : undefined,
  };
  const issues = [
    numberText !== undefined &&
      !isNumberValid &&
      `“${numberText}” is not a shirt number from 0 to ${MAX_SHIRT_NUMBER}, so it was left out.`,
    isNumberValid &&
      numbers.length > 1 &&
      `More than one number: ${numberText} was read as the shirt number.`,
    names.length > 1 &&
      `“${names.join('” and “')}” were read as one name. A header row can name the columns.`,
    /[\d#:<>=/[\]]/.test(name) && 'The name contains a number or a symbol.',
    !isPositionValid &&
      `A position can have up to ${MAX_POSITION_LENGTH} characters, so it was left out.`,
  ];
  return { player, issue: issues.find(issue => issue !== false) };
}

/** Points out a repeated shirt number, and rejects a repeated name. */
function checkRepeats(
  line: RosterLine,
  earlierLines: RosterLine[],
): RosterLine {
  const { player } = line;
  if (!player || line.isHeading) {
    return line;
  }
  const earlierPlayers = earlierLines.flatMap(earlier =>
    earlier.player && !earlier.isHeading ? [earlier.player] : [],
  );
  if (findByName(earlierPlayers, player.name)) {
    const issue = 'Listed twice. If these are two players, add an initial.';
    return { ...line, player: undefined, issue };
  }
  const holder = earlierPlayers.find(
    ({ number }) => number !== undefined && number === player.number,
  );
  return holder && !line.issue
    ? { ...line, issue: `${holder.name} has number ${player.number} too.` }
    : line;
}

/** Reads a list of players as pasted from a spreadsheet or a message. */
export function parseRoster(text: string): ParsedRoster {
  const rows =
    text.length > MAX_ROSTER_TEXT_LENGTH
      ? undefined
      : splitRows(
          text
            .replace(/\r\n?|[\u2028\u2029]/g, '\n')
            .replace(CODE_FENCE_PATTERN, ''),
        );
  if (!rows || rows.length > MAX_ROSTER_LINE_COUNT) {
    const error = `This list is too long. Paste one team at a time, in up to ${MAX_ROSTER_LINE_COUNT} lines.`;
    return { lines: [], error };
  }
  const header = rows.find(findHeaderColumns);
  const columns = (header && findHeaderColumns(header)) ?? [];
  const readings = rows
    .filter(row => !findHeaderColumns(row))
    .map(row => {
      const isUnderHeader = header && row.lineNumber > header.lineNumber;
      const cells = row.cells.filter(Boolean);
      const parts =
        isUnderHeader && columns.length > 0 && row.cells.length > 1
          ? readColumns(row.cells, columns)
          : readCells(cells);
      return { lineNumber: row.lineNumber, cells, parts };
    });
  const firstNumberedIndex = readings.findIndex(
    ({ parts }) => parts.numbers.length > 0,
  );
  const numberedRows = readings.slice(firstNumberedIndex);
  // In a list whose other lines all have numbers, the lines before the first number are its title.
  const titleCount =
    numberedRows.length >= 2 &&
    numberedRows.every(({ parts }) => parts.numbers.length > 0)
      ? firstNumberedIndex
      : 0;

  const lines: RosterLine[] = [];
  for (const { lineNumber, cells, parts } of readings) {
    const lineText = cells.join(', ');
    const isHeading = header
      ? lineNumber < header.lineNumber
      : lines.length < titleCount && cells.length === 1;
    const reading =
      isHeading || HEADING_PATTERN.test(foldText(cells[0] ?? ''))
        ? {
            player: checkParts(parts).player,
            issue: 'This looks like a heading, so it was left out.',
            isHeading: true,
          }
        : checkParts(parts);
    lines.push(checkRepeats({ lineNumber, text: lineText, ...reading }, lines));
  }
  return { lines };
}
