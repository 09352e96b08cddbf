import { fireEvent, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { TestApp } from '../../../test/TestApp';

const START_TIME = Date.now();

let clock;

beforeEach(() => {
  clock = jest.spyOn(Date, 'now').mockReturnValue(START_TIME);
  jest
    .spyOn(Vibration, 'vibrate')
    .mockImplementation(() => {})
    .mockClear();
});

afterEach(() => clock.mockRestore());

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function setElapsedSeconds(seconds) {
  clock.mockReturnValue(START_TIME + seconds * 1000);
}

/** Opens Rondo (2 × 2, 30 s of work and 15 s of rest), then Game (a manual 10 minutes). */
async function openRun() {
  const app = new TestApp({ role: 'viewer' });
  const exercises = [
    {
      title: 'Rondo',
      series: 2,
      reps: 2,
      workSec: 30,
      restSec: 15,
      durationMin: 3,
    },
    { title: 'Game', series: 4, manualDurationMin: 10 },
  ].map(content => app.club.createDocument('exercise', content));
  const session = app.club.createDocument('session', {
    exerciseIds: exercises.map(({ id }) => id),
  });
  await app.launch();
  await app.navigate('RunSession', { sessionId: session.id });
  return { app, session };
}

async function startRun() {
  const opened = await openRun();
  await pressButton('Start');
  await screen.findByText('0:30');
  return opened;
}

test('the timer counts down by itself', async () => {
  await startRun();

  setElapsedSeconds(7);

  expect(await screen.findByText('0:23')).toBeOnTheScreen();
});

test('the phone vibrates when work changes to rest', async () => {
  await startRun();

  setElapsedSeconds(30);
  await screen.findByText('Rest');

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('+1 min extends the timer', async () => {
  await startRun();

  await pressButton('+1 min');

  expect(screen.getByText('1:30')).toBeOnTheScreen();
});

test('a paused run keeps its time through a restart', async () => {
  const { app } = await startRun();
  setElapsedSeconds(10);
  await pressButton('Pause');

  setElapsedSeconds(500);
  await app.restart();

  expect(await screen.findByText('0:20')).toBeOnTheScreen();
});

test('a run resumes at the true time after a restart', async () => {
  const { app } = await startRun();

  setElapsedSeconds(100);
  await app.restart();

  expect(await screen.findByText('0:20')).toBeOnTheScreen();
  expect(screen.getByText('Series 2/2')).toBeOnTheScreen();
});

test('a manual duration is one countdown', async () => {
  await startRun();

  await pressButton(/^Up next: Game/);
  fireEvent.press(await screen.findByRole('radio', { name: /^Game/ }));

  expect(await screen.findByText('10:00')).toBeOnTheScreen();
  expect(screen.queryByText(/^Series/)).toBeNull();
});

test('the background has a notification for each change', async () => {
  const { app } = await startRun();

  await app.setAppState('background');

  const offsets = app.services.notifications.scheduled.runTimer.map(
    ({ triggerAt }) => (triggerAt - START_TIME) / 1000,
  );
  expect(offsets).toEqual([30, 45, 75, 90, 120, 135, 165, 765]);
});

test('the foreground has no notifications', async () => {
  const { app } = await startRun();
  await app.setAppState('background');

  await app.setAppState('active');

  expect(app.services.notifications.scheduled.runTimer).toEqual([]);
});

test('the screen is kept awake until the run finishes', async () => {
  const { app } = await startRun();
  expect(app.services.keepAwake.holderCount).toBe(1);

  setElapsedSeconds(765);
  await screen.findByText('Session complete');
  await app.settle();

  expect(app.services.keepAwake.holderCount).toBe(0);
});

test('an ended run does not resume', async () => {
  const { app } = await startRun();
  await pressButton('Close');
  await pressButton('End session');
  await screen.findByRole('tab', { name: 'Plans' });

  await app.restart();

  expect(screen.queryByText('0:30')).toBeNull();
});

test('a run that was paused hours ago does not resume', async () => {
  const { app } = await startRun();
  await pressButton('Pause');

  setElapsedSeconds(3 * 3600);
  await app.restart();

  expect(screen.queryByText('Paused')).toBeNull();
});

test('a delete on another device does not stop the timer', async () => {
  const { app, session } = await startRun();

  app.club.saveDocument({ ...session, deleted: true });
  await app.settle();

  expect(screen.getByText('0:30')).toBeOnTheScreen();
});

test('the timer starts when notifications are refused', async () => {
  const { app } = await openRun();
  app.services.notifications.promptAnswer = 'denied';

  await pressButton('Start');

  expect(await screen.findByText('0:30')).toBeOnTheScreen();
});
