import { fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../../../test/TestApp';

async function openPlans(app) {
  await app.launch();
  await app.navigate('Tabs', { screen: 'Plans' });
}

function listSessionTitles() {
  return screen
    .queryAllByRole('button', { name: /^Session \w+, / })
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}

test('upcoming sessions come first, then past ones', async () => {
  const app = new TestApp();
  app.club.createDocument('session', {
    title: 'Session past',
    date: '2020-01-01',
  });
  app.club.createDocument('session', {
    title: 'Session later',
    date: '2099-01-01',
  });
  app.club.createDocument('session', { title: 'Session today' });

  await openPlans(app);

  expect(listSessionTitles()).toEqual([
    'Session today',
    'Session later',
    'Session past',
  ]);
});

test('search finds a session by one of its exercises', async () => {
  const app = new TestApp();
  const exercise = app.club.createDocument('exercise', {
    title: 'Pressão alta',
  });
  app.club.createDocument('session', {
    title: 'Session A',
    exerciseIds: [exercise.id],
  });
  app.club.createDocument('session', { title: 'Session B' });
  await openPlans(app);

  fireEvent.changeText(screen.getByLabelText('Search sessions'), 'pressao');

  expect(listSessionTitles()).toEqual(['Session A']);
});

test('a new session that the app was killed on can be resumed', async () => {
  const app = new TestApp();
  await openPlans(app);
  fireEvent.press(screen.getByRole('button', { name: 'New session' }));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Pressing');

  await app.restart();
  await app.navigate('Tabs', { screen: 'Plans' });
  fireEvent.press(await screen.findByRole('button', { name: 'Resume' }));

  expect(await screen.findByDisplayValue('Pressing')).toBeOnTheScreen();
});

test('a viewer cannot start a session', async () => {
  await openPlans(new TestApp({ role: 'viewer' }));

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New session' })).toBeNull();
});
