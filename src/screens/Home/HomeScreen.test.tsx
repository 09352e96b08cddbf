/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import {
  getTimes,
  pressButton,
  pressByRole,
  setLocalTime,
} from '../../../test/calendarScreens';
import { TestApp } from '../../../test/TestApp';

beforeEach(() => {
  setTimeZone('Europe/Lisbon');
  setLocalTime('2027-01-12T09:00');
});

function addEvent(app, start, fields = {}) {
  return app.club.createDocument('event', { ...getTimes(start), ...fields });
}

test('a new club sees its trial and is offered its first exercise', async () => {
  await new TestApp().launch();

  expect(screen.getByText('30 days left')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Create your first exercise' }),
  ).toBeVisible();
});

test('a viewer is not offered to create anything', async () => {
  await new TestApp({ role: 'viewer' }).launch();

  expect(screen.getByText('No exercises yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Create|Add a/ })).toBeNull();
});

test('an expired club is told that its content stays readable', async () => {
  const app = new TestApp();
  app.club.expireTrial();

  await app.launch();

  expect(screen.getByText(/The free trial has ended/)).toBeVisible();
});

test('a subscribed club sees no notice', async () => {
  const app = new TestApp();
  app.club.update({
    subscriptionStatus: 'active',
    subscriptionExpiresAt: '2028-01-12T00:00:00Z',
  });

  await app.launch();

  expect(screen.queryByText(/trial|subscription/)).toBeNull();
});

test('a cancelled subscription shows its last day', async () => {
  const app = new TestApp();
  app.club.update({
    subscriptionStatus: 'canceled',
    subscriptionExpiresAt: '2027-02-03T12:00:00Z',
  });

  await app.launch();

  expect(screen.getByText('The subscription ends on 3 Feb.')).toBeVisible();
});

test('the sport switcher shows the recent exercises of that sport only', async () => {
  const app = new TestApp();
  app.club.createDocument('exercise', { title: 'Rondo', sport: 'football' });
  app.club.createDocument('exercise', { title: 'Pivot', sport: 'futsal' });
  await app.launch();

  await pressByRole('radio', 'Futsal');

  expect(screen.getByText('Pivot')).toBeVisible();
  expect(screen.queryByText('Rondo')).toBeNull();
});

test('the session of the next training can be run', async () => {
  const app = new TestApp();
  const exercise = app.club.createDocument('exercise', { title: 'Rondo' });
  const session = app.club.createDocument('session', {
    exerciseIds: [exercise.id],
  });
  addEvent(app, '2027-01-12T18:00', { sessionId: session.id });
  await app.launch();

  await pressButton('Run session');

  expect(await screen.findByRole('button', { name: /^Start/ })).toBeVisible();
});

test('tomorrow’s event becomes today’s at midnight', async () => {
  const app = new TestApp();
  addEvent(app, '2027-01-13T18:00');
  await app.launch();
  expect(screen.getByText('Next up · Tomorrow 18:00')).toBeVisible();

  setLocalTime('2027-01-13T00:00');
  await app.setAppState('active');

  expect(screen.getByText('Next up · 18:00')).toBeVisible();
  expect(screen.queryByText('Nothing planned today')).toBeNull();
});

test('the date and the times follow a change of time zone', async () => {
  const app = new TestApp();
  addEvent(app, '2027-01-12T18:00');
  await app.launch();

  setTimeZone('Pacific/Auckland');
  app.services.locale.settings.timeZone = 'Pacific/Auckland';
  await app.setAppState('active');

  expect(screen.getByText('Next up · Tomorrow 07:00')).toBeVisible();
  expect(screen.getByText('Nothing planned today')).toBeVisible();
});

test('the sync status shows only while offline', async () => {
  const app = new TestApp();
  await app.launch();
  expect(screen.queryByRole('button', { name: /^Sync status/ })).toBeNull();

  await app.setOffline(true);

  expect(await screen.findByText('Offline')).toBeVisible();
});
