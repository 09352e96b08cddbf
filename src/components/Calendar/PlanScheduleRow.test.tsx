import { screen } from '@testing-library/react-native';
import {
  getTimes,
  pressButton,
  setLocalTime,
} from '../../../test/calendarScreens';
import { TestApp } from '../../../test/TestApp';

beforeEach(() => setLocalTime('2027-01-12T09:00'));

async function openSession(eventStarts) {
  const app = new TestApp();
  const session = app.club.createDocument('session', { date: '2027-01-14' });
  for (const start of eventStarts) {
    app.club.createDocument('event', {
      ...getTimes(start),
      sessionId: session.id,
    });
  }
  await app.launch();
  await app.navigate('SessionBuilder', { sessionId: session.id });
  return { app, session };
}

test('a session is added to the calendar from its own screen', async () => {
  const { app, session } = await openSession([]);

  await pressButton(/^Add to calendar/);
  await pressButton('Save');
  await app.settle();

  expect(app.club.listDocuments('event')).toMatchObject([
    { sessionId: session.id, ...getTimes('2027-01-14T18:00', 90) },
  ]);
});

test('the details of the event are one tap away', async () => {
  await openSession(['2027-01-14T18:00']);

  await pressButton(/18:00 – 19:00, Event details/);

  expect(screen.getByRole('heading', { name: 'Event' })).toBeVisible();
});

test('a session with several events shows the next one', async () => {
  await openSession([
    '2027-01-07T17:00',
    '2027-01-21T19:00',
    '2027-01-14T18:00',
  ]);

  expect(
    screen.getByRole('button', { name: /14 Jan · 18:00.*2 other dates/ }),
  ).toBeVisible();
});

test('an event on another day can be moved to the date of its session', async () => {
  const { app } = await openSession(['2027-01-13T18:00']);

  await pressButton('Move event');
  await app.settle();

  expect(app.club.listDocuments('event')).toMatchObject([
    getTimes('2027-01-14T18:00'),
  ]);
});

test('a session is linked to the training that is already on its date', async () => {
  const app = new TestApp();
  const session = app.club.createDocument('session', { date: '2027-01-14' });
  const event = app.club.createDocument('event', getTimes('2027-01-14T18:00'));
  await app.launch();
  await app.navigate('SessionBuilder', { sessionId: session.id });

  await pressButton(/^Link to/);
  await app.settle();

  expect(app.club.listDocuments('event')).toMatchObject([
    { id: event.id, sessionId: session.id },
  ]);
});
