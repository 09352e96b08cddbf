import fc from 'fast-check';
import {
  buildExercise,
  buildSession,
  resolveWithExercises,
} from '../../../test/sessionFixtures';
import { formatEntrySummary } from './entryText';

const rondo = buildExercise({ title: 'Rondo', intensity: 3 });
const game = buildExercise({
  title: 'Game',
  manualDurationMin: 20,
  intensity: 8,
});

function resolveEntries(...entries) {
  const session = buildSession({
    entries: entries.map((entry, index) => ({ id: String(index), ...entry })),
  });
  return resolveWithExercises([rondo, game], session);
}

test('the total is the sum of the exercises’ durations', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 600 })), durations => {
      const exercises = durations.map((manualDurationMin, index) =>
        buildExercise({ id: String(index), manualDurationMin }),
      );
      const expectedMin = durations.reduce((sum, value) => sum + value, 0);
      expect(resolveWithExercises(exercises).totalMin).toBe(expectedMin);
    }),
    { seed: 1 },
  );
});

test('each entry starts when the one before it ends', () => {
  const { entries } = resolveWithExercises([rondo, game, rondo]);

  expect(entries.map(entry => entry.startMin)).toEqual([0, 9, 29]);
});

test('planned load is the sum of intensity × minutes', () => {
  expect(resolveWithExercises([rondo, game]).plannedLoad).toBe(3 * 9 + 8 * 20);
});

test('an entry’s own minutes replace the exercise’s in the total and the load', () => {
  expect(
    resolveEntries({ exerciseId: rondo.id, durationMin: 5 }),
  ).toMatchObject({
    totalMin: 5,
    plannedLoad: 15,
  });
});

test('a text entry adds time but is not an exercise', () => {
  expect(resolveEntries({ title: 'Water', durationMin: 3 })).toMatchObject({
    totalMin: 3,
    exerciseCount: 0,
    plannedLoad: 0,
  });
});

test('a deleted exercise is removed and counts 0', () => {
  const resolved = resolveWithExercises([{ ...rondo, deleted: true }, game]);

  expect(resolved.entries[0]).toMatchObject({
    kind: 'removed',
    durationMin: 0,
  });
  expect(resolved).toMatchObject({ totalMin: 20, exerciseCount: 1 });
});

test('an unknown exercise counts 0 even with its own minutes', () => {
  expect(
    resolveEntries({ exerciseId: 'unknown', durationMin: 5 }).totalMin,
  ).toBe(0);
});

test.each([
  [{ exerciseId: rondo.id }, '3 × 4 · Light'],
  [{ exerciseId: rondo.id, durationMin: 5 }, 'Continuous · Light'],
  [{ exerciseId: game.id }, 'Continuous · Hard'],
])('the summary of %j is "%s"', (entry, expected) => {
  expect(formatEntrySummary(resolveEntries(entry).entries[0])).toBe(expected);
});
