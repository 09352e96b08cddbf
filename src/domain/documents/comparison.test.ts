import { buildTestDocument } from '../../../test/documents';
import { createDateFormatter } from '../dateFormatter';
import { listFieldDifferences } from './comparison';
import { findDifferingFrameIndex } from './conflicts';
import { DOCUMENT_TYPES } from './guards';

const CONTEXT = {
  ...createDateFormatter('en-GB', true),
  getLinkedTitle: (_type, id) => `Title of ${id}`,
};

function listDifferences(type, firstFields, secondFields) {
  return listFieldDifferences(
    buildTestDocument(type, 'club', firstFields),
    buildTestDocument(type, 'club', secondFields),
    CONTEXT,
  );
}

function createBoard(...durations) {
  return {
    frames: durations.map((durationMs, index) => ({
      index,
      durationMs,
      items: [],
    })),
  };
}

test.each(DOCUMENT_TYPES)(
  'two versions of a %s with equal content have no differences',
  type => {
    expect(listDifferences(type, {}, { version: 2 })).toEqual([]);
  },
);

test('a field that only one version has is compared with empty text', () => {
  expect(listDifferences('event', {}, { notes: 'Bring bibs' })).toEqual([
    { label: 'Notes', first: '', second: 'Bring bibs' },
  ]);
});

test('a session’s exercises are listed in order by title', () => {
  expect(
    listDifferences(
      'session',
      { exerciseIds: ['a'] },
      { exerciseIds: ['b', 'a'] },
    ),
  ).toEqual([
    {
      label: 'Exercises',
      first: '1. Title of a',
      second: '1. Title of b\n2. Title of a',
    },
  ]);
});

test.each([
  ['equal boards', createBoard(500, 600), undefined],
  ['a changed second frame', createBoard(500, 700), 1],
  ['an added frame', createBoard(500, 600, 700), 2],
  [
    'another surface',
    { ...createBoard(500, 600), surface: { view: 'half' } },
    0,
  ],
])('the differing frame index is found for %s', (_name, board, expected) => {
  expect(findDifferingFrameIndex(createBoard(500, 600), board)).toBe(expected);
});
