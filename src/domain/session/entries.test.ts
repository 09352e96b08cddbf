import fc from 'fast-check';
import { buildSession } from '../../../test/sessionFixtures';
import {
  addExercises,
  getEntries,
  insertEntries,
  MAX_ENTRY_COUNT,
  moveEntry,
  removeEntry,
  updateEntry,
} from './entries';

const session = buildSession({ exerciseIds: ['a', 'b', 'c'] });

test('a session with only exerciseIds has one entry for each', () => {
  expect(getEntries(session).map(entry => entry.exerciseId)).toEqual([
    'a',
    'b',
    'c',
  ]);
});

test('the same exercise can be added twice', () => {
  expect(addExercises(session, ['a']).exerciseIds).toEqual([
    'a',
    'b',
    'c',
    'a',
  ]);
});

test('a text entry is not listed in exerciseIds', () => {
  const updated = insertEntries(session, [{ title: 'Water' }], 1);

  expect(getEntries(updated)[1].title).toBe('Water');
  expect(updated.exerciseIds).toEqual(['a', 'b', 'c']);
});

test('moving the third entry to index 0 reorders exerciseIds', () => {
  expect(moveEntry(session, 2, 0).exerciseIds).toEqual(['c', 'a', 'b']);
});

test('removing one of two entries of an exercise keeps the other', () => {
  const repeated = addExercises(session, ['a']);

  const updated = removeEntry(repeated, getEntries(repeated)[0].id);

  expect(updated.exerciseIds).toEqual(['b', 'c', 'a']);
});

test('an update changes only the entry with that id', () => {
  const repeated = buildSession({ exerciseIds: ['a', 'a'] });

  const updated = updateEntry(repeated, getEntries(repeated)[1].id, {
    durationMin: 5,
  });

  expect(getEntries(updated).map(entry => entry.durationMin)).toEqual([
    undefined,
    5,
  ]);
});

test('an entry past MAX_ENTRY_COUNT is refused', () => {
  const full = buildSession({ exerciseIds: Array(MAX_ENTRY_COUNT).fill('a') });

  expect(() => addExercises(full, ['a'])).toThrow('entry count 51 exceeds');
});

test('entry ids stay unique through any additions and removals', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat()), { maxLength: 40 }), removals => {
      let current = session;
      for (const removal of removals) {
        const entries = getEntries(current);
        current =
          removal === null || entries.length === 0
            ? addExercises(current, ['a'])
            : removeEntry(current, entries[removal % entries.length].id);
      }
      const ids = getEntries(current).map(entry => entry.id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1 },
  );
});
