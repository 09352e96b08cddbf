import { foldText, getCopyTitle, MAX_TITLE_LENGTH, truncateText } from './text';

test('folding removes accents and strokes', () => {
  expect(foldText('Ødegaard Łukasz João')).toBe('odegaard lukasz joao');
});

test('truncating does not split an emoji', () => {
  expect(truncateText('ab🏀', 3)).toBe('ab');
});

test('the copy of the longest title stays within the limit', () => {
  expect(getCopyTitle('a'.repeat(MAX_TITLE_LENGTH))).toHaveLength(
    MAX_TITLE_LENGTH,
  );
});
