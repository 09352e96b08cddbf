import { fireEvent, screen } from '@testing-library/react-native';
import { PLAYERS } from '../../../test/matchDayFixtures';
import { TestApp } from '../../../test/TestApp';

async function openTeam(players = PLAYERS, app = new TestApp()) {
  const team = app.club.createDocument('team', { name: 'U9', players });
  await app.launch();
  await app.navigate('TeamEditor', { teamId: team.id });
  return app;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function previewList(text) {
  await pressButton('Paste a list');
  await typeInto('Player list', text);
  await pressButton('Preview');
}

async function saveAndListPlayers(app) {
  await pressButton('Save');
  await app.settle();
  return app.club.listDocuments('team')[0].players;
}

test.each([
  ['  ', 'Give the team a name.'],
  ['u9', 'The club already has a team with this name.'],
])('a new team named "%s" is refused', async (name, expectedError) => {
  const app = new TestApp();
  app.club.createDocument('team', { name: 'U9' });
  await app.launch();
  await app.navigate('TeamEditor');
  await typeInto('Team name', name);
  await pressButton('Save');
  expect(await screen.findByText(expectedError)).toBeVisible();
});

test('a pasted list is added without the lines that are unticked', async () => {
  const app = await openTeam([]);
  await previewList('7 Ana\n9 Bea');
  fireEvent.press(await screen.findByRole('checkbox', { name: '9, Bea' }));
  await pressButton('Add 1 player');
  await screen.findByText('1 player');
  expect(await saveAndListPlayers(app)).toMatchObject([
    { name: 'Ana', number: 7 },
  ]);
});

test('the preview points out an ambiguous line', async () => {
  await openTeam([]);
  await previewList('7 Ana\n2. Bea 9');
  expect(
    await screen.findByText(/^Line 2: More than one number/),
  ).toBeOnTheScreen();
});

test('a list that would pass 60 players cannot be confirmed', async () => {
  const players = Array.from({ length: 59 }, (_, index) => ({
    id: `${index}`,
    name: `Player ${index}`,
  }));
  await openTeam(players);
  await previewList('Ana\nBea');
  expect(
    await screen.findByRole('button', { name: 'Add 2 players' }),
  ).toBeDisabled();
});

test('a second player with the same name is refused', async () => {
  await openTeam();
  await pressButton('Add player');
  await typeInto('Name', 'ana reis');
  await pressButton('Add to team');
  expect(
    await screen.findByText(/^Another player has this name/),
  ).toBeOnTheScreen();
});

test('an edited player keeps their id', async () => {
  const app = await openTeam();
  await pressButton('Fay Cole');
  await typeInto('Number', '#8');
  await pressButton('Done');
  await screen.findByText('8', { includeHiddenElements: true });
  expect(await saveAndListPlayers(app)).toContainEqual({
    id: 'fay',
    name: 'Fay Cole',
    number: 8,
  });
});

test('leaving with unsaved changes asks first', async () => {
  await openTeam();
  await typeInto('Team name', 'U10');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a viewer sees the roster and no control that edits it', async () => {
  await openTeam(PLAYERS, new TestApp({ role: 'viewer' }));
  expect(screen.getByText('Ana Reis')).toBeVisible();
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('Edit in an expired club opens Subscription', async () => {
  const app = new TestApp();
  app.club.expireTrial();
  await openTeam(PLAYERS, app);

  await pressButton('Edit');

  expect(
    await screen.findByRole('heading', { name: 'Subscription' }),
  ).toBeOnTheScreen();
});
