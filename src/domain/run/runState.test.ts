import fc from 'fast-check';
import {
  buildExercise,
  buildSession,
  resolveWithExercises,
} from '../../../test/sessionFixtures';
import { calculateExerciseSeconds } from '../exercise/timing';
import { buildRunBlocks } from './runPlan';
import { listRunSignals } from './runSignals';
import {
  addMinute,
  advanceRun,
  getRemainingMs,
  getSessionRemainingMs,
  jumpToBlock,
  pauseRun,
  resumeRun,
  skipInterval,
  startRun,
} from './runState';

const rondo = buildExercise({ title: 'Rondo' });
const game = buildExercise({ title: 'Game', manualDurationMin: 10 });
const RONDO_MS = 525_000;

function startExercises(exercises, waitsBetweenBlocks = false) {
  const blocks = buildRunBlocks(resolveWithExercises(exercises).entries);
  return startRun({ sessionId: 'session', blocks, waitsBetweenBlocks }, 0);
}

const run = startExercises([rondo, game]);

const exercisesArbitrary = fc
  .array(
    fc.record({
      series: fc.integer({ min: 1, max: 4 }),
      reps: fc.integer({ min: 1, max: 5 }),
      workSec: fc.integer({ min: 1, max: 90 }),
      restSec: fc.integer({ min: 0, max: 30 }),
    }),
    { minLength: 1, maxLength: 20 },
  )
  .map(timings =>
    timings.map((timing, index) =>
      buildExercise({ id: String(index), ...timing }),
    ),
  );

describe('buildRunBlocks', () => {
  test('a manual duration is one countdown', () => {
    expect(run.blocks[1]).toMatchObject({
      isCountdown: true,
      series: 1,
      reps: 1,
      workSec: 600,
    });
  });

  test('an entry’s own minutes are one countdown', () => {
    const entries = [{ id: '1', exerciseId: rondo.id, durationMin: 2 }];
    const resolved = resolveWithExercises([rondo], buildSession({ entries }));

    expect(buildRunBlocks(resolved.entries)).toMatchObject([
      { isCountdown: true, workSec: 120 },
    ]);
  });

  test('a removed exercise is left out', () => {
    const { blocks } = startExercises([{ ...rondo, deleted: true }, game]);

    expect(blocks.map(block => block.title)).toEqual(['Game']);
  });
});

describe('advanceRun', () => {
  test('rest follows work', () => {
    expect(advanceRun(run, 30_000).interval).toEqual({
      blockIndex: 0,
      repIndex: 0,
      isRest: true,
    });
  });

  test('the next exercise follows the last repetition with no rest', () => {
    expect(advanceRun(run, RONDO_MS - 1).interval.isRest).toBe(false);
    expect(advanceRun(run, RONDO_MS).interval.blockIndex).toBe(1);
  });

  test('a run that waits between blocks pauses at the start of the next', () => {
    const now = RONDO_MS + 90_000;

    const waiting = advanceRun(startExercises([rondo, game], true), now);

    expect(waiting.interval.blockIndex).toBe(1);
    expect(getRemainingMs(waiting, now)).toBe(600_000);
  });

  test('a run finishes after the sum of its exercise times', () => {
    fc.assert(
      fc.property(exercisesArbitrary, exercises => {
        const expectedMs = exercises.reduce(
          (sum, exercise) => sum + calculateExerciseSeconds(exercise) * 1000,
          0,
        );
        expect(advanceRun(startExercises(exercises), Infinity).finishedAt).toBe(
          expectedMs,
        );
      }),
      { seed: 1 },
    );
  });

  test('the remaining time falls by the elapsed time, however long the gap', () => {
    fc.assert(
      fc.property(exercisesArbitrary, fc.nat(3_000_000), (exercises, now) => {
        const started = startExercises(exercises);
        const expectedMs = Math.max(0, getSessionRemainingMs(started, 0) - now);
        expect(getSessionRemainingMs(advanceRun(started, now), now)).toBe(
          expectedMs,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('controls', () => {
  test('time spent paused is not counted', () => {
    const paused = advanceRun(pauseRun(run, 10_000), 500_000);

    expect(getRemainingMs(resumeRun(paused, 500_000), 501_000)).toBe(19_000);
  });

  test('a skip starts the next interval in full', () => {
    expect(getRemainingMs(skipInterval(run, 4000), 4000)).toBe(15_000);
  });

  test('a skip while paused stays paused', () => {
    const skipped = skipInterval(pauseRun(run, 1000), 9000);

    expect(getRemainingMs(skipped, 60_000)).toBe(15_000);
  });

  test('a skip of the last interval finishes the run', () => {
    expect(skipInterval(jumpToBlock(run, 1, 0), 5000).finishedAt).toBe(5000);
  });

  test('an added minute extends only the current interval', () => {
    const extended = addMinute(run);

    expect(getRemainingMs(extended, 0)).toBe(90_000);
    expect(advanceRun(extended, 105_000).intervalMs).toBe(30_000);
  });

  test('a clock that is set back never shows more than the interval', () => {
    expect(getRemainingMs(run, -3_600_000)).toBe(30_000);
  });
});

describe('listRunSignals', () => {
  test('each change has a signal at its time', () => {
    expect(listRunSignals(run, 0, 25).slice(0, 2)).toEqual([
      { triggerAt: 30_000, title: 'Rest 15 s', body: 'Rondo' },
      {
        triggerAt: 45_000,
        title: 'Work 30 s',
        body: 'Series 1 of 3 · Rep 2 of 4',
      },
    ]);
  });

  test('past the limit, exercise changes and the finish are still signalled', () => {
    expect(
      listRunSignals(run, 0, 6)
        .slice(-2)
        .map(signal => signal.title),
    ).toEqual(['Now: Game', 'Session complete']);
  });

  test('the last work or rest signal within the limit asks to open the app', () => {
    expect(listRunSignals(run, 0, 6)[3].body).toContain('Open Chalkline');
  });

  test('a paused run has no signals', () => {
    expect(listRunSignals(pauseRun(run, 0), 0, 25)).toEqual([]);
  });

  test('signals never exceed the limit', () => {
    fc.assert(
      fc.property(exercisesArbitrary, exercises => {
        expect(
          listRunSignals(startExercises(exercises), 0, 25).length,
        ).toBeLessThanOrEqual(25);
      }),
      { seed: 1 },
    );
  });
});
