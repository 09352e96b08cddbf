import {
  calculateDurationMin,
  calculateExerciseSeconds,
  updateTiming,
} from './timing';

const timing = { series: 3, reps: 4, workSec: 30, restSec: 15 };

test('3 series of 4 repetitions with 30 s work and 15 s rest take 525 s', () => {
  expect(calculateExerciseSeconds(timing)).toBe(525);
});

test('a single repetition has no rest', () => {
  expect(calculateExerciseSeconds({ ...timing, series: 1, reps: 1 })).toBe(30);
});

test('the duration is rounded up to whole minutes', () => {
  expect(calculateDurationMin(timing)).toBe(9);
});

test('a whole number of minutes is not rounded further', () => {
  expect(calculateDurationMin({ ...timing, restSec: 0 })).toBe(6);
});

test('a manual duration overrides the computed one', () => {
  expect(updateTiming(timing, { manualDurationMin: 20 }).durationMin).toBe(20);
});

test('clearing the manual duration restores the computed one', () => {
  const manual = updateTiming(timing, { manualDurationMin: 20 });
  const cleared = updateTiming(manual, { manualDurationMin: undefined });
  expect(cleared.durationMin).toBe(9);
});
