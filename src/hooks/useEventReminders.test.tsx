import { act, screen, waitFor } from '@testing-library/react-native';
import { formatLocalTime } from '../../test/calendarFixtures';
import {
  getTimes,
  pressButton,
  pressByRole,
  setLocalTime,
} from '../../test/calendarScreens';
import { SeededClub, seedUser } from '../../test/SeededClub';
import { TestApp } from '../../test/TestApp';
import { MAX_PENDING_COUNTS } from '../services/notifications/selectSchedulable';

let app;

beforeEach(() => {
  setLocalTime('2027-01-12T09:00');
  app = new TestApp();
});

function addEvent(start, fields = {}, club = app.club) {
  return club.createDocument('event', { ...getTimes(start), ...fields });
}

function joinOtherClub() {
  const club = new SeededClub(app.server, seedUser(app.server), 'Harbour Town');
  club.setRole(app.user, 'viewer');
  return club;
}

function listReminders() {
  return app.services.notifications.scheduled.eventReminders;
}

function expectTriggerTimes(expected) {
  return waitFor(() =>
    expect(
      listReminders().map(({ triggerAt }) => formatLocalTime(triggerAt)),
    ).toEqual(expected),
  );
}

test('a reminder names the event, its time and its place', async () => {
  addEvent('2027-01-14T18:00', { title: 'Pressing', location: 'Pitch 2' });

  await app.launch();

  expect(listReminders()).toMatchObject([
    { title: 'Pressing', body: 'Training · Thu 14 Jan, 18:00 · Pitch 2' },
  ]);
});

test('the reminder of an event with no title names its plan', async () => {
  const session = app.club.createDocument('session', { title: 'Pressing' });
  addEvent('2027-01-14T18:00', { title: 'Training', sessionId: session.id });

  await app.launch();

  expect(listReminders()).toMatchObject([{ title: 'Pressing' }]);
});

test('permission is not asked while there is nothing to remind of', async () => {
  addEvent('2027-01-05T18:00');

  await app.launch();

  expect(app.services.notifications.permission).toBe('undetermined');
});

test('permission is asked for the first reminder', async () => {
  addEvent('2027-01-14T18:00');

  await app.launch();

  expect(app.services.notifications.permission).toBe('granted');
});

test('a failure to schedule is shown', async () => {
  jest
    .spyOn(app.services.notifications, 'replaceScheduled')
    .mockRejectedValue(new Error('trigger rejected'));

  await app.launch();

  expect(
    await screen.findByText(/Couldn’t set your reminders/),
  ).toBeOnTheScreen();
});

test('a reminder moves with an event that another device moved', async () => {
  const event = addEvent('2027-01-14T18:00');
  await app.launch();

  app.club.saveDocument({ ...event, ...getTimes('2027-01-15T10:00') });

  await expectTriggerTimes(['2027-01-15T09:00']);
});

test('no more reminders are handed over than the device may hold', async () => {
  const replaceScheduled = jest.spyOn(
    app.services.notifications,
    'replaceScheduled',
  );
  Array.from({ length: 70 }, () => addEvent('2027-01-14T18:00'));

  await app.launch();

  expect(replaceScheduled.mock.lastCall[1]).toHaveLength(
    MAX_PENDING_COUNTS.eventReminders,
  );
});

test.each([
  ['15 min before', ['2027-01-14T17:45']],
  ['Off', []],
])('the setting "%s" reschedules the reminders', async (option, expected) => {
  addEvent('2027-01-14T18:00');
  await app.launch();
  await app.navigate('Settings');

  await pressButton(/^Event reminders/);
  await pressByRole('radio', option);

  await expectTriggerTimes(expected);
});

test('Settings says when notifications are turned off', async () => {
  app.services.notifications.permission = 'denied';
  await app.launch();

  await app.navigate('Settings');

  expect(await screen.findByText('Notifications are turned off')).toBeVisible();
});

test('the reminders of a lost club are dropped', async () => {
  const club = joinOtherClub();
  addEvent('2027-01-14T18:00');
  addEvent('2027-01-15T18:00', {}, club);
  await app.launch();
  await expectTriggerTimes(['2027-01-14T17:00', '2027-01-15T17:00']);

  club.revoke(app.user);

  await expectTriggerTimes(['2027-01-14T17:00']);
});

test('signing out drops all reminders', async () => {
  addEvent('2027-01-14T18:00');
  await app.launch();
  await expectTriggerTimes(['2027-01-14T17:00']);
  await app.navigate('Settings');

  await pressButton('Sign out');

  await expectTriggerTimes([]);
});

test('closing the app keeps the reminders', async () => {
  addEvent('2027-01-14T18:00');
  await app.launch();

  screen.unmount();

  await expectTriggerTimes(['2027-01-14T17:00']);
});

test('a press opens the event, also one of another club', async () => {
  addEvent('2027-01-14T18:00', { title: 'Derby' }, joinOtherClub());
  await app.launch();

  await act(async () =>
    app.services.notifications.press('eventReminders', listReminders()[0].data),
  );

  expect(await screen.findByRole('heading', { name: 'Derby' })).toBeVisible();
});

test('a press that launched the app opens the event', async () => {
  const event = addEvent('2027-01-14T18:00', { title: 'Derby' });
  app.services.notifications.press('eventReminders', { eventId: event.id });

  await app.launch();

  expect(await screen.findByRole('heading', { name: 'Derby' })).toBeVisible();
});

test('"My teams" drops the reminders of other teams and keeps club-wide ones', async () => {
  const [own, other] = ['U15', 'U17'].map(name =>
    app.club.createDocument('team', { name }),
  );
  addEvent('2027-01-13T18:00', { teamId: own.id });
  addEvent('2027-01-14T18:00', { teamId: other.id });
  addEvent('2027-01-15T18:00');
  await app.launch();
  await app.navigate('Settings');

  await pressButton(/^My teams/);
  await pressByRole('checkbox', /^U15/);

  await expectTriggerTimes(['2027-01-13T17:00', '2027-01-15T17:00']);
});
