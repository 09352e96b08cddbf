import fc from 'fast-check';
import {
  MAX_ROSTER_LINE_COUNT,
  MAX_ROSTER_TEXT_LENGTH,
  parseRoster,
} from './parseRoster';

const PLAYERS = [
  { name: 'João Conceição', number: 7 },
  { name: 'Zoë O’Neill-Brandt', number: 10 },
];

function listPlayers(text) {
  return parseRoster(text)
    .lines.filter(line => !line.isHeading)
    .map(line => line.player);
}

function listIssues(text) {
  return parseRoster(text)
    .lines.filter(line => line.issue)
    .map(({ lineNumber, issue }) => `${lineNumber}: ${issue}`);
}

describe.each([
  ['tabs', '7\tJoão Conceição\n10\tZoë O’Neill-Brandt'],
  ['commas', 'João Conceição, 7\nZoë O’Neill-Brandt, 10'],
  ['semicolons', '7;João Conceição;\r\n10;Zoë O’Neill-Brandt;\r\n'],
  ['quoted cells', '"7","João Conceição"\n"10","Zoë O’Neill-Brandt"'],
  ['"7 Name"', '7 João Conceição\n10 Zoë O’Neill-Brandt'],
  ['"Name 7"', 'João Conceição 7\nZoë O’Neill-Brandt 10'],
  ['mixed punctuation', '#7 - João Conceição\nZoë O’Neill-Brandt (10)'],
  ['bullets and emoji', '• 7. João Conceição ✅\n⚽️ 10) Zoë O’Neill-Brandt'],
  ['a code fence', '```csv\n7,João Conceição\n10,Zoë O’Neill-Brandt\n```'],
  ['a header', 'Player,No.\nJoão Conceição,7\nZoë O’Neill-Brandt,10'],
  [
    'a header typed with spaces',
    'No Name\n7 João Conceição\n10 Zoë O’Neill-Brandt',
  ],
  [
    'a Portuguese header',
    'Número;Nome\n7;João Conceição\n10;Zoë O’Neill-Brandt',
  ],
  [
    'split name columns',
    'Surname\tFirst name\t#\nConceição\tJoão\t7\nO’Neill-Brandt\tZoë\t10',
  ],
  [
    'unrelated columns',
    'Name,Age,Number,Parent\nJoão Conceição,14,7,Rui\nZoë O’Neill-Brandt,15,10,Kim',
  ],
  ['blank rows', '\n\n7,João Conceição\n,\n  \n10,Zoë O’Neill-Brandt\n'],
  [
    'decomposed accents and a byte-order mark',
    '\ufeff7 João Conceição\n10\u00a0Zoë O’Neill-Brandt'.normalize('NFD'),
  ],
  ['spreadsheet decimals', '7.0\tJoão Conceição\n10.0\tZoë O’Neill-Brandt'],
  ['full-width digits', '７ João Conceição\n１０ Zoë O’Neill-Brandt'],
  ['one line', '7 João Conceição, 10 Zoë O’Neill-Brandt'],
])('a list with %s', (_, text) => {
  test('gives the same roster', () => {
    expect(listPlayers(text)).toEqual(PLAYERS);
  });

  test('has nothing to point out', () => {
    expect(listIssues(text)).toEqual([]);
  });
});

test.each([
  'Riverside',
  'Riverside\nAway game',
  'U15 squad, spring 2027',
  'Under 15',
  'Saturday:',
])('the title "%s" is left out', title => {
  expect(
    listPlayers(`${title}\n7 João Conceição\n10 Zoë O’Neill-Brandt`),
  ).toEqual(PLAYERS);
});

test('anything above a header is left out', () => {
  expect(listPlayers('Riverside\n\nName\nAna')).toEqual([{ name: 'Ana' }]);
});

test('the first of a list of bare names is a player', () => {
  expect(listPlayers('Ana\nBea\nCris')).toHaveLength(3);
});

test.each([
  '1,Ana Silva,GK',
  'GK\tAna Silva\t1',
  '1 Ana Silva GK',
  '1 Ana Silva (GK)',
  'Ana Silva (1) - GK',
])('"%s" has a position', text => {
  expect(listPlayers(text)).toEqual([
    { name: 'Ana Silva', number: 1, position: 'GK' },
  ]);
});

test('a header makes any word a position', () => {
  expect(listPlayers('Name,Position\nAna,Libero')).toEqual([
    { name: 'Ana', position: 'Libero' },
  ]);
});

test('a surname that is also a position stays in the name', () => {
  expect(listPlayers('4 Neil Back')).toEqual([
    { name: 'Neil Back', number: 4 },
  ]);
});

test('a stray quotation mark does not swallow the next line', () => {
  expect(listPlayers('"JJ Okocha,10\nAna,7')).toHaveLength(2);
});

test.each([
  [
    'two numbers',
    '7 Ana\n\n2. Bea 9',
    '3: More than one number: 9 was read as the shirt number.',
  ],
  [
    'two texts',
    'Silva, Ana, 7',
    '1: “Silva” and “Ana” were read as one name. A header row can name the columns.',
  ],
  ['a repeated number', '7 Ana\n7 Bea', '2: Ana has number 7 too.'],
  [
    'a repeated name',
    '7 Inês\n9 ines',
    '2: Listed twice. If these are two players, add an initial.',
  ],
  ['no name', '7,Ana\n9,', '2: No name found.'],
  [
    'an impossible number',
    'Name,No\nAna,seven',
    '2: “seven” is not a shirt number from 0 to 999, so it was left out.',
  ],
  [
    'an overlong name',
    'A'.repeat(81),
    '1: A name can have up to 80 characters.',
  ],
])('a line with %s is pointed out', (_, text, expectedIssue) => {
  expect(listIssues(text)).toEqual([expectedIssue]);
});

test.each([
  ['lines', 'Ana\n'.repeat(MAX_ROSTER_LINE_COUNT + 1)],
  ['characters', 'a'.repeat(MAX_ROSTER_TEXT_LENGTH + 1)],
])('a list with too many %s is refused', (_, text) => {
  expect(parseRoster(text)).toEqual({
    lines: [],
    error: expect.stringContaining('too long'),
  });
});

test('any text gives players that the server accepts', () => {
  const anyPiece = fc.constantFrom(
    'Ana',
    'é',
    'GK',
    '7',
    '1000',
    'Name',
    ',',
    ';',
    '\t',
    '\n',
    '"',
    ' ',
    '(',
    '#',
    '\0',
  );
  fc.assert(
    fc.property(fc.string({ unit: anyPiece, maxLength: 40 }), text => {
      const players = parseRoster(text).lines.flatMap(
        line => line.player ?? [],
      );
      const invalidPlayers = players.filter(
        ({ name, number = 0, position = '' }) =>
          !/^.{1,80}$/.test(name) ||
          !(number >= 0 && number <= 999) ||
          position.length > 30,
      );
      expect(invalidPlayers).toEqual([]);
    }),
    { seed: 7, numRuns: 500 },
  );
});
