import {
  detailsFormSchema,
  parseDetailsFormValues,
  toDetailsFormValues,
} from './detailsForm';

const details = {
  title: 'Rondo',
  kind: 'exercise',
  description: 'Two touches.',
  objectives: ['Scan', 'Open up'],
  tags: ['Possession', 'Warm-up'],
  playerCount: 6,
};

function validateValues(overrides) {
  return detailsFormSchema.validateSync({
    ...toDetailsFormValues(details),
    ...overrides,
  });
}

test('details survive a round trip through the form', () => {
  expect(parseDetailsFormValues(validateValues({}))).toEqual(details);
});

test('a pasted title loses its line breaks and outer spaces', () => {
  expect(validateValues({ title: ' Rondo\n4 v 2 ' }).title).toBe('Rondo 4 v 2');
});

test('a blank title is refused', () => {
  expect(() => validateValues({ title: '  ' })).toThrow(
    'Give the exercise a title.',
  );
});

test('a long description is refused with its length', () => {
  expect(() => validateValues({ description: 'a'.repeat(2001) })).toThrow(
    'There are 2001.',
  );
});

test('too many objectives are refused with their count', () => {
  expect(() => validateValues({ objectivesText: 'Scan\n'.repeat(21) })).toThrow(
    'Use up to 20 objectives. There are 21.',
  );
});

test('a long tag is refused and quoted', () => {
  expect(() =>
    validateValues({ tagsText: 'Counter-pressing after losing the ball' }),
  ).toThrow('Shorten “Counter-pressing aft…”.');
});
