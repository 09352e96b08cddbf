import { RequestError } from '../api/RequestError';
import { SyncScheduler } from './SyncScheduler';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startScheduler(synchronize) {
  const scheduler = new SyncScheduler(synchronize);
  scheduler.start();
  return scheduler;
}

/** Returns the seconds at which a sync that always fails was tried. */
async function listAttemptSeconds(error, durationSeconds) {
  const startMs = Date.now();
  const attemptSeconds = [];
  await startScheduler(async () => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    throw error;
  }).requestSync();
  await jest.advanceTimersByTimeAsync(durationSeconds * 1000);
  return attemptSeconds;
}

test('requests during a run are merged into one run that starts after it', async () => {
  const synchronize = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 100)),
  );
  const scheduler = startScheduler(synchronize);
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(10);
  void scheduler.requestSync();
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(10);
  expect(synchronize).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('the retry delay doubles up to a minute', async () => {
  expect(
    await listAttemptSeconds(new RequestError('no response'), 200),
  ).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('a retry waits for Retry-After', async () => {
  const response = {
    status: 429,
    data: { code: 'rate_limited' },
    headers: { 'retry-after': '30' },
  };
  expect(
    await listAttemptSeconds(new RequestError('429', response), 40),
  ).toEqual([0, 30]);
});

test('a stopped scheduler does not retry', async () => {
  const scheduler = startScheduler(() => Promise.reject(new Error('offline')));
  await scheduler.requestSync();
  scheduler.stop();
  expect(jest.getTimerCount()).toBe(0);
});
