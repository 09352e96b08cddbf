import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getTimes,
  pressButton,
  pressByRole,
  setLocalTime,
} from '../../../test/calendarScreens';
import { TestApp } from '../../../test/TestApp';

const RECURRENCE_ID = '5d1c7a52-58a4-4d6b-9a56-0b6f0a0f3c11';

beforeEach(() => setLocalTime('2027-01-12T09:00'));

async function openDetails(app, event) {
  await app.launch();
  await app.navigate('EventDetails', { eventId: event.id });
}

function expectDeletedFlags(app, expected) {
  return waitFor(() =>
    expect(app.club.listDocuments('event').map(event => event.deleted)).toEqual(
      expected,
    ),
  );
}

async function deleteFromMiddleOfSeries(app, scope) {
  const series = ['05', '12', '19'].map(day =>
    app.club.createDocument('event', {
      ...getTimes(`2027-01-${day}T18:00`),
      recurrenceId: RECURRENCE_ID,
    }),
  );
  await openDetails(app, series[1]);
  await pressButton('Delete event');
  await pressButton(scope);
}

test.each([
  [/^This event only/, [false, true, false]],
  [/^This and the following/, [false, true, true]],
])('a delete with %s removes those events', async (scope, expected) => {
  const app = new TestApp();

  await deleteFromMiddleOfSeries(app, scope);

  await expectDeletedFlags(app, expected);
});

test('one Undo restores all the deleted events', async () => {
  const app = new TestApp();
  await deleteFromMiddleOfSeries(app, /^This and the following/);
  await expectDeletedFlags(app, [false, true, true]);

  await pressButton('Undo');

  await expectDeletedFlags(app, [false, false, false]);
});

test('"Copy last session" links a copy of the team’s own last session', async () => {
  const app = new TestApp();
  const exerciseIds = [app.club.createDocument('exercise').id];
  app.club.createDocument('session', {
    title: 'Pressing',
    team: 'U15',
    date: '2027-01-05',
    exerciseIds,
  });
  app.club.createDocument('session', {
    title: 'Finishing',
    team: 'U17',
    date: '2027-01-11',
    exerciseIds,
  });
  const event = app.club.createDocument('event', {
    ...getTimes('2027-01-14T18:00'),
    team: 'U15',
  });
  await openDetails(app, event);

  await pressButton(/^Copy last session/);
  await app.settle();

  expect(app.club.listDocuments('session')[2]).toMatchObject({
    id: app.club.listDocuments('event')[0].sessionId,
    title: 'Pressing',
    date: '2027-01-14',
    exerciseIds,
  });
});

test('a match day that is created from a game is linked to it', async () => {
  const app = new TestApp();
  const game = app.club.createDocument('event', {
    ...getTimes('2027-01-16T10:00'),
    type: 'game',
  });
  await openDetails(app, game);

  await pressButton('New match day');
  fireEvent.changeText(await screen.findByLabelText('Opponent'), 'Oakwood');
  await pressButton('Pick the line-up');
  await app.settle();

  expect(app.club.listDocuments('matchSetup')).toMatchObject([
    { id: app.club.listDocuments('event')[0].matchSetupId, date: '2027-01-16' },
  ]);
});

test('a viewer sees the event without its edit controls', async () => {
  const app = new TestApp({ role: 'viewer' });
  await openDetails(app, app.club.createDocument('event'));

  expect(screen.getByText('No session has been linked yet.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)/ })).toBeNull();
});

test('an event that is deleted while open says so', async () => {
  const app = new TestApp();
  const event = app.club.createDocument('event');
  await openDetails(app, event);

  app.club.saveDocument({ ...event, deleted: true });

  expect(await screen.findByText('This event was deleted')).toBeVisible();
});

test('an event with no title follows the renaming of its session', async () => {
  const app = new TestApp();
  const session = app.club.createDocument('session', { title: 'Pressing' });
  const event = app.club.createDocument('event', {
    ...getTimes('2027-01-14T18:00'),
    title: 'Training',
  });
  await openDetails(app, event);
  await pressButton('Choose a session');
  await pressByRole('radio', /^Pressing/);
  await screen.findByRole('heading', { name: 'Pressing' });

  app.club.saveDocument({ ...session, title: 'Finishing' });
  await app.settle();

  expect(screen.getByRole('heading', { name: 'Finishing' })).toBeVisible();
});

test('a deleted session is restored from its event', async () => {
  const app = new TestApp();
  const session = app.club.createDocument('session');
  app.club.saveDocument({ ...session, deleted: true });
  const event = app.club.createDocument('event', { sessionId: session.id });
  await openDetails(app, event);

  await pressButton('Restore');
  await app.settle();

  expect(app.club.listDocuments('session')).toMatchObject([{ deleted: false }]);
});
