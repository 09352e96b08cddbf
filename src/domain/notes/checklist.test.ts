import { findChecklistError, splitChecklistItem } from './checklist';

const item = { id: 'first', text: '', isChecked: false };

function splitTexts(text) {
  return splitChecklistItem(item, text, () => 'next').map(part => part.text);
}

test('typing keeps a trailing space', () => {
  expect(splitTexts('Spare ')).toEqual(['Spare ']);
});

test('Return starts an empty item', () => {
  expect(splitTexts('Bibs\n')).toEqual(['Bibs', '']);
});

test('Return in an empty item adds none', () => {
  expect(splitTexts('\n')).toEqual(['']);
});

test('a pasted list gives one item a line', () => {
  expect(splitTexts('- Bibs\r\n\r\n- Balls\r\n')).toEqual(['Bibs', 'Balls']);
});

test('the item limit is named', () => {
  expect(findChecklistError(Array(101).fill(item))).toBe(
    'A checklist can have up to 100 items.',
  );
});

test('the length limit is named', () => {
  expect(findChecklistError([{ ...item, text: 'a'.repeat(201) }])).toBe(
    'An item can have up to 200 characters.',
  );
});
