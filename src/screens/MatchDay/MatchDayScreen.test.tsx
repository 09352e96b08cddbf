import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  buildEmptyMatchDay,
  buildFilledMatchDay,
  PLAYERS,
} from '../../../test/matchDayFixtures';
import { TestApp } from '../../../test/TestApp';

function seedTeam(app) {
  const team = app.club.createDocument('team', {
    name: 'U9',
    size: 5,
    players: PLAYERS,
  });
  return { team: team.name, teamId: team.id };
}

async function openMatchDay(buildMatchDay, app = new TestApp()) {
  const matchDay = app.club.createDocument(
    'matchSetup',
    buildMatchDay(seedTeam(app)),
  );
  await app.launch();
  await app.navigate('MatchDay', { matchSetupId: matchDay.id });
  return app;
}

async function getSavedMatchDay(app) {
  await app.settle();
  return app.club
    .listDocuments('matchSetup')
    .find(({ opponent }) => opponent === 'Harbour Town');
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeName(name) {
  const input = await screen.findByLabelText('Player name');
  fireEvent.changeText(input, name);
  fireEvent(input, 'submitEditing');
}

describe('a new match day', () => {
  test('needs an opponent', async () => {
    const app = new TestApp();
    await app.launch();
    await app.navigate('MatchDay');
    await pressButton('Pick the line-up');
    expect(await screen.findByText('Enter the opponent.')).toBeVisible();
  });

  test('takes its date and team from the event, and links to it', async () => {
    const app = new TestApp();
    const { teamId } = seedTeam(app);
    const event = app.club.createDocument('event', { type: 'game' });
    await app.launch();
    await app.navigate('MatchDay', {
      eventId: event.id,
      date: '2027-03-06',
      teamId,
    });
    fireEvent.changeText(screen.getByLabelText('Opponent'), ' Harbour  Town ');
    await pressButton('Pick the line-up');
    await screen.findByLabelText('Goalkeeper: vacant');
    const matchDay = await getSavedMatchDay(app);
    expect(matchDay).toMatchObject({ date: '2027-03-06', teamId, teamSize: 5 });
    expect(app.club.listDocuments('event')).toMatchObject([
      { matchSetupId: matchDay.id },
    ]);
  });
});

test('"Fill from team" picks and saves the line-up', async () => {
  const app = await openMatchDay(buildEmptyMatchDay);
  await pressButton('Fill from team');
  expect((await getSavedMatchDay(app)).starters).toHaveLength(5);
});

test('Undo reverses "Fill from team"', async () => {
  const app = await openMatchDay(buildEmptyMatchDay);
  await pressButton('Fill from team');
  await pressButton('Undo');
  expect(await screen.findByLabelText('Goalkeeper: vacant')).toBeVisible();
  expect((await getSavedMatchDay(app)).starters).toEqual([]);
});

test('"Copy previous" takes the team’s last line-up', async () => {
  const app = new TestApp();
  const previous = app.club.createDocument(
    'matchSetup',
    buildFilledMatchDay({
      opponent: 'Oakwood',
      date: '2027-01-09',
      team: 'U9',
    }),
  );
  await openMatchDay(buildEmptyMatchDay, app);
  await pressButton('Copy previous');
  expect((await getSavedMatchDay(app)).starters).toEqual(previous.starters);
});

test('a typed name takes a vacant position', async () => {
  const app = await openMatchDay(buildEmptyMatchDay);
  await pressButton('Goalkeeper: vacant');
  await typeName('Trialist');
  expect((await getSavedMatchDay(app)).starters).toEqual(['Trialist']);
});

test('a name that is already listed is refused', async () => {
  await openMatchDay(buildFilledMatchDay);
  await pressButton('Add a substitute');
  await typeName('ana reis');
  expect(
    await screen.findByText(/^Ana Reis is already listed/),
  ).toBeOnTheScreen();
});

test('a starter can be marked as unavailable', async () => {
  const app = await openMatchDay(buildFilledMatchDay);
  await pressButton('Position 5: Eva Roth');
  await pressButton('Mark as unavailable');
  expect((await getSavedMatchDay(app)).unavailablePlayerIds).toEqual(['eva']);
});

test('a drag that ends on nobody changes nothing', async () => {
  const app = await openMatchDay(buildFilledMatchDay);
  const savedMatchDay = await getSavedMatchDay(app);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('seat-0'), [
      { state: State.ACTIVE },
      { y: 900 },
      { state: State.END, y: 900 },
    ]),
  );
  expect(await getSavedMatchDay(app)).toEqual(savedMatchDay);
});

test('a team of another sport does not change a saved match day’s sport', async () => {
  const app = new TestApp();
  app.club.createDocument('team', { name: 'Hoops', sport: 'basketball' });
  await openMatchDay(buildFilledMatchDay, app);
  await pressButton(/^Edit details/);
  await pressButton(/^Team/);
  fireEvent.press(await screen.findByRole('radio', { name: /^Hoops/ }));
  await pressButton('Save');
  await screen.findByRole('button', { name: /^Edit details.*Hoops/ });
  expect(await getSavedMatchDay(app)).toMatchObject({
    team: 'Hoops',
    sport: 'football',
  });
});

describe('notes', () => {
  async function typeNotes(app) {
    fireEvent.press(screen.getByRole('tab', { name: 'Notes' }));
    fireEvent.changeText(screen.getByLabelText('Match notes'), 'Press high');
    await app.settle();
  }

  test('are saved on leaving', async () => {
    const app = await openMatchDay(buildEmptyMatchDay);
    await typeNotes(app);
    await pressButton('Back');
    expect((await getSavedMatchDay(app)).notes).toBe('Press high');
  });

  test('survive the app being killed', async () => {
    const app = await openMatchDay(buildEmptyMatchDay);
    await typeNotes(app);
    await app.restart();
    await app.navigate('MatchDay', {
      matchSetupId: (await getSavedMatchDay(app)).id,
    });
    fireEvent.press(screen.getByRole('tab', { name: 'Notes' }));
    expect(screen.getByLabelText('Match notes')).toHaveDisplayValue(
      'Press high',
    );
  });
});

test('a viewer sees the line-up and no control that edits it', async () => {
  await openMatchDay(buildFilledMatchDay, new TestApp({ role: 'viewer' }));
  expect(screen.getByLabelText('Goalkeeper: Ana Reis')).toBeVisible();
  expect(
    screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel),
  ).toEqual(['Back', 'Export team sheet', 'Share']);
});

test('in an expired club, tapping a player opens Subscription', async () => {
  const app = new TestApp();
  app.club.expireTrial();
  await openMatchDay(buildFilledMatchDay, app);
  await pressButton('Goalkeeper: Ana Reis');
  expect(
    await screen.findByRole('heading', { name: 'Subscription' }),
  ).toBeVisible();
});

test('a match day deleted on another device says so', async () => {
  const app = await openMatchDay(buildFilledMatchDay);
  app.club.saveDocument({ ...(await getSavedMatchDay(app)), deleted: true });
  expect(await screen.findByText('This match day was deleted')).toBeVisible();
});
