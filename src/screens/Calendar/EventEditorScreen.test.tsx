import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatLocalTime } from '../../../test/calendarFixtures';
import {
  getTimes,
  pickDateTime,
  pressButton,
  pressByRole,
  setLocalTime,
} from '../../../test/calendarScreens';
import { TestApp } from '../../../test/TestApp';

const RECURRENCE_ID = '5d1c7a52-58a4-4d6b-9a56-0b6f0a0f3c11';

let app;

beforeEach(() => {
  setLocalTime('2027-01-12T09:00');
  app = new TestApp();
});

async function openEditor(params) {
  await app.launch();
  await app.navigate('EventEditor', params);
}

async function saveEvent() {
  await pressButton('Save');
  await app.settle();
}

function listEvents() {
  return app.club
    .listDocuments('event')
    .sort((first, second) => first.start.localeCompare(second.start));
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function chooseSession(role, name) {
  await pressButton(/^Session,/);
  await pressByRole(role, name);
  await waitFor(() =>
    expect(screen.queryByText('Choose or create')).not.toBeOnTheScreen(),
  );
}

function addSeries() {
  return ['05', '12', '19'].map(day =>
    app.club.createDocument('event', {
      ...getTimes(`2027-01-${day}T18:00`),
      location: 'Pitch 1',
      recurrenceId: RECURRENCE_ID,
    }),
  );
}

test('a new event reaches the server with what was entered', async () => {
  await openEditor({ date: '2027-01-14' });
  await pressByRole('radio', 'Meeting');
  typeText('Title', '  Staff  review ');
  typeText('Location', 'Clubhouse');

  await saveEvent();

  expect(listEvents()).toMatchObject([
    {
      type: 'meeting',
      title: 'Staff review',
      location: 'Clubhouse',
      ...getTimes('2027-01-14T18:00', 90),
    },
  ]);
});

test('an end before the start is refused beside the field', async () => {
  await openEditor();
  await pickDateTime('End time', '2027-01-12T17:00');

  await saveEvent();

  expect(screen.getByText('The end must be after the start.')).toBeVisible();
  expect(listEvents()).toEqual([]);
});

test('a later start keeps the duration', async () => {
  await openEditor();

  await pickDateTime('Start time', '2027-01-12T23:00');

  expect(screen.getByRole('button', { name: 'End time, 00:30' })).toBeVisible();
});

test('an overlap is named and allowed', async () => {
  app.club.createDocument('event', {
    ...getTimes('2027-01-12T18:30'),
    title: 'Futsal',
  });
  await openEditor();
  expect(screen.getByText('Overlaps “Futsal”.')).toBeVisible();

  await saveEvent();

  expect(listEvents()).toHaveLength(2);
});

test('closing with changes asks first', async () => {
  await openEditor();
  typeText('Title', 'Pressing');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an event with no title takes that of its session', async () => {
  const session = app.club.createDocument('session', { title: 'Pressing' });
  await openEditor();
  await chooseSession('radio', /^Pressing/);

  await saveEvent();

  expect(listEvents()).toMatchObject([{ sessionId: session.id }]);
  expect(
    screen.getByRole('button', { name: /^Pressing, Training/ }),
  ).toBeVisible();
});

test('a new event belongs to the club’s only team', async () => {
  const team = app.club.createDocument('team');
  await openEditor();

  await saveEvent();

  expect(listEvents()).toMatchObject([{ teamId: team.id }]);
});

test('a copy of the last session is linked, on the date of the event', async () => {
  const exercise = app.club.createDocument('exercise');
  app.club.createDocument('session', {
    date: '2027-01-07',
    exerciseIds: [exercise.id],
  });
  await openEditor({ date: '2027-01-14' });
  await chooseSession('button', /^Copy last session/);

  await saveEvent();

  expect(app.club.listDocuments('session')).toMatchObject([
    { date: '2027-01-07' },
    { date: '2027-01-14', id: listEvents()[0].sessionId },
  ]);
});

test('a match day is scheduled as a game on its own date', async () => {
  const { id } = app.club.createDocument('matchSetup', {
    opponent: 'Harbour Town',
    date: '2027-01-16',
  });
  await openEditor({ matchSetupId: id });

  await saveEvent();

  expect(listEvents()).toMatchObject([
    {
      type: 'game',
      matchSetupId: id,
      ...getTimes('2027-01-16T18:00', 90),
    },
  ]);
});

test('moving an event moves the date of its session', async () => {
  const session = app.club.createDocument('session', { date: '2027-01-12' });
  const event = app.club.createDocument('event', {
    ...getTimes('2027-01-12T18:00'),
    sessionId: session.id,
  });
  await openEditor({ eventId: event.id });
  await pickDateTime('Start date', '2027-01-15');

  await saveEvent();

  expect(app.club.listDocuments('session')[0].date).toBe('2027-01-15');
});

test('a weekly repeat creates an event on each chosen day', async () => {
  await openEditor();
  fireEvent(screen.getByLabelText('Repeat weekly'), 'valueChange', true);
  await pressByRole('checkbox', 'Thu');
  await pickDateTime('Until', '2027-01-19');

  await saveEvent();

  expect(listEvents().map(event => formatLocalTime(event.start))).toEqual([
    '2027-01-12T18:00',
    '2027-01-14T18:00',
    '2027-01-19T18:00',
  ]);
});

test.each([
  [/^This event only/, ['Pitch 1', 'Hall', 'Pitch 1']],
  [/^This and the following/, ['Pitch 1', 'Hall', 'Hall']],
])('a series edit with %s changes those events', async (scope, expected) => {
  await openEditor({ eventId: addSeries()[1].id });
  typeText('Location', 'Hall');
  await pressButton('Save');

  await pressButton(scope);

  await waitFor(() =>
    expect(listEvents().map(event => event.location)).toEqual(expected),
  );
});

test('an edit that crosses another device’s keeps both', async () => {
  const event = app.club.createDocument('event');
  await openEditor({ eventId: event.id });
  typeText('Title', 'Mine');
  app.club.saveDocument({ ...event, title: 'Theirs' });
  await app.settle();

  await saveEvent();

  expect(
    listEvents()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Mine', 'Theirs']);
});

test('saving brings back an event that was deleted while open', async () => {
  const event = app.club.createDocument('event');
  await openEditor({ eventId: event.id });
  typeText('Title', 'Mine');
  app.club.saveDocument({ ...event, deleted: true });
  await screen.findByText(/This event was deleted/);

  await saveEvent();

  expect(listEvents().filter(({ deleted }) => !deleted)).toMatchObject([
    { title: 'Mine' },
  ]);
});
