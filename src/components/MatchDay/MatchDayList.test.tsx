import { fireEvent, screen } from '@testing-library/react-native';
import { buildFilledMatchDay } from '../../../test/matchDayFixtures';
import { TestApp } from '../../../test/TestApp';

async function launchWithTwoTeams() {
  const app = new TestApp();
  const [older, younger] = ['U15', 'U9'].map(name =>
    app.club.createDocument('team', { name }),
  );
  app.club.createDocument('matchSetup', {
    opponent: 'Oakwood',
    teamId: older.id,
  });
  app.club.createDocument(
    'matchSetup',
    buildFilledMatchDay({ teamId: younger.id }),
  );
  await app.launch();
  return app;
}

function openList(app) {
  return app.navigate('Tabs', {
    screen: 'Plans',
    params: { section: 'matchDays' },
  });
}

async function listTitles() {
  return (await screen.findAllByText(/^vs /)).map(
    title => title.props.children,
  );
}

test('a search finds a match day by one of its players', async () => {
  await openList(await launchWithTwoTeams());
  fireEvent.changeText(
    screen.getByPlaceholderText('Search match days'),
    'roth',
  );
  expect(await listTitles()).toEqual(['vs Harbour Town']);
});

test('"My teams" hides the match days of other teams', async () => {
  const app = await launchWithTwoTeams();
  await app.navigate('Teams');
  fireEvent.press(screen.getByRole('button', { name: /^My teams/ }));
  fireEvent.press(await screen.findByRole('checkbox', { name: /^U15/ }));
  await openList(app);
  expect(await listTitles()).toEqual(['vs Oakwood']);
});
