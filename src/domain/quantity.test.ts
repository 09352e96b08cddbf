import { parseQuantity } from './quantity';

test.each([
  [' 12 ', undefined, 12],
  ['30 s', 's', 30],
  ['45sec', 's', 45],
  ['1:30', 's', 90],
  ['2 min', 's', 120],
  ["20'", 'min', 20],
  ['25 metres', 'm', 25],
])('%j in unit %s is %d', (text, unit, expected) => {
  expect(parseQuantity(text, unit)).toBe(expected);
});

test.each(['', '1.5', '1,5', '-3', '1:75', 'ten', '1e3'])(
  '%j is not a whole number of seconds',
  text => {
    expect(parseQuantity(text, 's')).toBeUndefined();
  },
);
