import { isNoteEmpty, searchNotes, sortNotes } from './notes';

const oldPinned = {
  title: 'Kit',
  body: '',
  isPinned: true,
  updatedAt: '2027-01-01T10:00:00Z',
  checklist: [{ id: 'a', text: 'Spare bibs', isChecked: false }],
};
const older = {
  title: 'Parents',
  body: 'Café at nine',
  updatedAt: '2027-01-05T10:00:00Z',
};
const newest = {
  title: 'Pressing',
  body: '',
  updatedAt: '2027-01-09T10:00:00Z',
};
const notes = [older, newest, oldPinned];

test('pinned notes come first, then the most recent', () => {
  expect(sortNotes(notes)).toEqual([oldPinned, newest, older]);
});

test('search reads the text without accents', () => {
  expect(searchNotes(notes, 'cafe')).toEqual([older]);
});

test('search reads the checklist', () => {
  expect(searchNotes(notes, 'bibs')).toEqual([oldPinned]);
});

test('a note with only white space is empty', () => {
  expect(isNoteEmpty({ title: ' ', body: '\n', color: 'blue' })).toBe(true);
});

test('a note with only a sketch is not empty', () => {
  expect(
    isNoteEmpty({
      title: '',
      body: '',
      sketchFrame: { items: [{ type: 'cone' }] },
    }),
  ).toBe(false);
});
