import { createDateFormatter } from './dateFormatter';

const evening = new Date(2027, 0, 12, 18, 5);

test('a date key is formatted as that calendar day', () => {
  expect(
    createDateFormatter('en-GB', true).formatDate('2027-01-12', 'dayMonth'),
  ).toBe('12 Jan');
});

test('the 24-hour setting overrides the language', () => {
  expect(createDateFormatter('en-US', true).formatTime(evening)).toBe('18:05');
});

test('the 12-hour setting overrides the language', () => {
  expect(createDateFormatter('en-GB', false).formatTime(evening)).toMatch(
    /^6:05\spm$/,
  );
});
