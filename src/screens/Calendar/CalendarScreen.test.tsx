import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  getTimes,
  pressButton,
  pressByRole,
  setLocalTime,
} from '../../../test/calendarScreens';
import { TestApp } from '../../../test/TestApp';

beforeEach(() => setLocalTime('2027-01-12T09:00'));

async function openCalendar(app) {
  await app.launch();
  await app.navigate('Tabs', { screen: 'Calendar' });
}

function addEvent(app, start, fields = {}, durationMin = 60) {
  return app.club.createDocument('event', {
    ...getTimes(start, durationMin),
    ...fields,
  });
}

function swipe(translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('calendar-swipe'), [
      { translationX: 0 },
      { translationX },
    ]),
  );
}

function queryEventRow(title) {
  return screen.queryByRole('button', { name: new RegExp(`^${title}, `) });
}

test('a club with no events is offered its first', async () => {
  await openCalendar(new TestApp());

  await pressButton('Add your first event');

  expect(screen.getByRole('heading', { name: 'New event' })).toBeVisible();
});

test('choosing a day lists its events', async () => {
  const app = new TestApp();
  addEvent(app, '2027-01-14T18:00', { title: 'Pressing' });
  await openCalendar(app);

  await pressByRole('radio', 'Thursday 14 January, Training');

  expect(queryEventRow('Pressing')).toBeVisible();
});

test('an event past midnight shows its end on the second day', async () => {
  const app = new TestApp();
  addEvent(app, '2027-01-11T23:00', { title: 'Night game' }, 120);
  await openCalendar(app);

  expect(queryEventRow('Night game')).toHaveAccessibleName(/Until 01:00/);
});

test('a swipe to the left shows the next month', async () => {
  await openCalendar(new TestApp());

  await swipe(-200);

  expect(await screen.findByText(/^Feb(ruary)? 2027$/)).toBeVisible();
});

test('two swipes before a render turn two months', async () => {
  await openCalendar(new TestApp());
  const gesture = getByGestureTestId('calendar-swipe');
  const events = [{ translationX: 0 }, { translationX: -200 }];

  await act(async () => {
    fireGestureHandler(gesture, events);
    fireGestureHandler(gesture, events);
  });

  expect(await screen.findByText(/^Mar(ch)? 2027$/)).toBeVisible();
});

test('after a swipe the first day of the new month is selected', async () => {
  await openCalendar(new TestApp());

  await swipe(-200);

  expect(
    await screen.findByRole('radio', { checked: true }),
  ).toHaveAccessibleName(/1 February|February 1\b/);
});

test('a short swipe keeps the month', async () => {
  await openCalendar(new TestApp());

  await swipe(-20);

  expect(screen.getByText(/^Jan(uary)? 2027$/)).toBeVisible();
});

test('Today returns from another month', async () => {
  await openCalendar(new TestApp());
  await pressButton('Previous month');

  await pressButton('Today');

  expect(screen.getByRole('radio', { name: /today/ })).toBeChecked();
});

test('the selection follows today across midnight', async () => {
  const app = new TestApp();
  await openCalendar(app);

  setLocalTime('2027-01-13T00:01');
  await app.setAppState('active');

  expect(
    screen.getByRole('radio', { name: 'Wednesday 13 January, today' }),
  ).toBeChecked();
});

test('the week starts on the first weekday of the device', async () => {
  const app = new TestApp();
  app.services.locale.settings.firstDayOfWeek = 0;
  addEvent(app, '2027-01-10T10:00', { title: 'Sunday game' });
  await openCalendar(app);

  await pressByRole('tab', 'Week');

  expect(queryEventRow('Sunday game')).toBeVisible();
});

test.each([
  ['type', 'Game'],
  ['team', 'U17'],
])('a filter by %s hides the other events', async (_, option) => {
  const app = new TestApp();
  const team = app.club.createDocument('team', { name: 'U17' });
  addEvent(app, '2027-01-12T10:00', { title: 'Pressing', team: 'U15' });
  addEvent(app, '2027-01-12T12:00', {
    title: 'Derby',
    type: 'game',
    teamId: team.id,
  });
  await openCalendar(app);

  await pressButton('Filter, All events');
  await pressByRole('checkbox', option);
  await pressButton('Done');

  expect(await screen.findByText('1 event')).toBeVisible();
  expect(queryEventRow('Derby')).toBeVisible();
});

test('the chart shows intensity × minutes on the day of the training', async () => {
  const app = new TestApp();
  const exercise = app.club.createDocument('exercise', {
    durationMin: 20,
    intensity: 7,
  });
  const session = app.club.createDocument('session', {
    team: 'U15',
    exerciseIds: [exercise.id],
  });
  addEvent(app, '2027-01-14T18:00', { sessionId: session.id });
  await openCalendar(app);

  expect(screen.getByRole('img', { name: 'U15, 140: Thu 140' })).toBeVisible();
});

test('a game with a match day opens it', async () => {
  const app = new TestApp();
  const matchSetup = app.club.createDocument('matchSetup');
  addEvent(app, '2027-01-12T18:00', {
    title: 'Derby',
    type: 'game',
    matchSetupId: matchSetup.id,
  });
  await openCalendar(app);

  await pressButton(/^Derby, Game/);

  expect(screen.getByRole('heading', { name: 'Match day' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Event' })).toBeNull();
});

test('an event whose session was deleted says so', async () => {
  const app = new TestApp();
  const session = app.club.createDocument('session');
  addEvent(app, '2027-01-12T18:00', { sessionId: session.id });
  app.club.saveDocument({ ...session, deleted: true });
  await openCalendar(app);

  await pressButton(/Session deleted/);

  expect(screen.getByText('The linked session was deleted.')).toBeVisible();
});

test('a viewer cannot add an event', async () => {
  await openCalendar(new TestApp({ role: 'viewer' }));

  expect(screen.getByText('No events yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: /event$/ })).toBeNull();
});

test('adding an event in an expired club opens Subscription', async () => {
  const app = new TestApp();
  app.club.expireTrial();
  await openCalendar(app);

  await pressButton('New event');

  expect(screen.getByRole('heading', { name: 'Subscription' })).toBeVisible();
});
