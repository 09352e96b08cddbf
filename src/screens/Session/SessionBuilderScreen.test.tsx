import { fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../../../test/TestApp';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function findRow(title) {
  return screen.findByRole('button', {
    name: new RegExp(`^${title}, \\d+ min, starts`),
  });
}

/** Opens a saved session of Rondo and Game, each 10 minutes long. */
async function openSession({ role, fields, prepare } = {}) {
  const app = new TestApp({ role });
  const rondo = app.club.createDocument('exercise', {
    title: 'Rondo',
    intensity: 3,
  });
  const game = app.club.createDocument('exercise', {
    title: 'Game',
    intensity: 8,
  });
  const session = app.club.createDocument('session', {
    exerciseIds: [rondo.id, game.id],
    ...fields,
  });
  prepare?.(app);
  await app.launch();
  await app.navigate('SessionBuilder', { sessionId: session.id });
  return { app, rondo, game, session };
}

async function saveSession(app) {
  await pressButton('Save');
  await app.settle();
  return app.club.listDocuments('session')[0];
}

test('a session shows its total and its planned load', async () => {
  await openSession();

  expect(await screen.findByLabelText('Total, 20 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Planned load, 110')).toBeOnTheScreen();
});

test('an exercise that is deleted shows as removed and counts 0', async () => {
  const { app, game } = await openSession();

  app.club.saveDocument({ ...game, deleted: true });

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, 10 min')).toBeOnTheScreen();
});

test('an accessibility action moves a row', async () => {
  const { app, rondo, game } = await openSession();

  fireEvent(await findRow('Game'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect((await saveSession(app)).exerciseIds).toEqual([game.id, rondo.id]);
});

test('an entry’s own minutes change the total and not the exercise', async () => {
  const { app } = await openSession();

  fireEvent.press(await findRow('Rondo'));
  fireEvent.changeText(
    await screen.findByLabelText('Minutes in this session'),
    '4',
  );
  await pressButton('Done');

  expect((await saveSession(app)).entries[0].durationMin).toBe(4);
  expect(screen.getByLabelText('Total, 14 min')).toBeOnTheScreen();
  expect(app.club.listDocuments('exercise')[0].durationMin).toBe(10);
});

test('Undo puts a removed row back at its index', async () => {
  await openSession();
  fireEvent.press(await findRow('Rondo'));
  await pressButton('Remove from session');

  await pressButton('Undo');

  expect(
    await screen.findByRole('button', {
      name: /^Rondo, 10 min, starts at 0:00/,
    }),
  ).toBeOnTheScreen();
});

test('the picker adds an exercise that the session already has', async () => {
  const { app, rondo, game } = await openSession();

  await pressButton('Add exercise');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Rondo/ }));
  await pressButton('Add 1 exercise · 10 min');

  expect((await saveSession(app)).exerciseIds).toEqual([
    rondo.id,
    game.id,
    rondo.id,
  ]);
});

test('the picker’s search narrows its list', async () => {
  await openSession();
  await pressButton('Add exercise');

  fireEvent.changeText(await screen.findByLabelText('Search exercises'), 'gam');

  expect(
    await screen.findByRole('checkbox', { name: /^Game/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /^Rondo/ })).toBeNull();
});

test('a full session names its limit', async () => {
  const entries = Array.from({ length: 50 }, (_, index) => ({
    id: String(index),
    title: 'Talk',
  }));
  await openSession({ fields: { entries, exerciseIds: [] } });

  fireEvent.press(await screen.findByText('Add exercise'));

  expect(
    await screen.findByText(/up to 50 exercises and breaks/),
  ).toBeOnTheScreen();
});

test('a blank title is refused beside the field', async () => {
  const { app } = await openSession();

  fireEvent.changeText(await screen.findByLabelText('Title'), '  ');

  expect((await saveSession(app)).title).toBe('Wide overloads');
  expect(screen.getByText('Give the session a title.')).toBeOnTheScreen();
});

test('leaving with changes asks first', async () => {
  await openSession();
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Bring bibs');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('exporting saves the changes first', async () => {
  const { app } = await openSession();
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Pressing');

  await pressButton('Export PDF');
  await screen.findByTestId('pdf-view');

  expect(app.services.pdf.requests[0].html).toContain('Pressing');
});

test('a duplicate has the chosen date and the same exercises', async () => {
  const { app, session } = await openSession();

  await pressButton('More actions');
  await pressButton('Duplicate to another date');
  fireEvent(
    await screen.findByTestId('date-time-picker'),
    'confirm',
    new Date(2030, 2, 14),
  );
  await app.settle();

  expect(app.club.listDocuments('session')).toMatchObject([
    { date: session.date },
    { date: '2030-03-14', exerciseIds: session.exerciseIds },
  ]);
});

test('Share sends a link to the session', async () => {
  const { app, session } = await openSession();

  await pressButton('Share');

  expect(app.services.share.items).toMatchObject([
    { url: `${app.services.serverUrl}/open/session/${session.id}` },
  ]);
});

test('a new session is linked to the event that it was opened from', async () => {
  const app = new TestApp();
  const event = app.club.createDocument('event');
  await app.launch();
  await app.navigate('SessionBuilder', { eventId: event.id });

  const session = await saveSession(app);

  expect(app.club.listDocuments('event')[0].sessionId).toBe(session.id);
});

test('changes outlive a delete on another device', async () => {
  const { app, session } = await openSession();
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Bring bibs');
  app.club.saveDocument({ ...session, deleted: true });
  await screen.findByText(/Someone deleted this session/);

  await saveSession(app);

  expect(app.club.listDocuments('session')).toContainEqual(
    expect.objectContaining({ notes: 'Bring bibs', deleted: false }),
  );
});

test('a viewer has no edit controls', async () => {
  await openSession({ role: 'viewer' });
  await findRow('Rondo');

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(
    screen.queryByRole('button', {
      name: /Save|Edit$|Add exercise|More actions/,
    }),
  ).toBeNull();
});

test('Edit in an expired club opens Subscription', async () => {
  await openSession({ prepare: app => app.club.expireTrial() });

  await pressButton('Edit');

  expect(
    await screen.findByRole('heading', { name: 'Subscription' }),
  ).toBeOnTheScreen();
});
